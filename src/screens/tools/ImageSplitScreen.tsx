import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppBar } from '../../components/common/AppBar';
import { Screen } from '../../components/common/Screen';
import { SecondaryText } from '../../components/common/SecondaryText';
import { ChooseImagePrompt } from '../../components/split/ChooseImagePrompt';
import { SplitEditor } from '../../components/split/SplitEditor';
import { useSplitSource } from '../../hooks/split/useSplitSource';
import { spacing } from '../../styles/metrics';

export function ImageSplitScreen(): ReactNode {
  const { t } = useTranslation();
  const { source, sourceError, isOpening, chooseImage } = useSplitSource();

  if (source) {
    return (
      <SplitEditor
        key={source.previewUri}
        source={source}
        isPicking={isOpening}
        onChooseImage={chooseImage}
      />
    );
  }

  return (
    <Screen header={<AppBar title={t('split.title')} />}>
      {isOpening ? (
        <View style={styles.loading}>
          <ActivityIndicator size="large" />
          <SecondaryText variant="bodyMedium">{t('split.opening')}</SecondaryText>
        </View>
      ) : (
        <ChooseImagePrompt sourceError={sourceError} onChooseImage={chooseImage} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
