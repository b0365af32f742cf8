import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { AppBar } from '../components/common/AppBar';
import { EmptyState } from '../components/common/EmptyState';
import { NewerDatabaseError } from '../database/prepareDatabase';
import { darkTheme, lightTheme } from '../styles/theme';

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({ error, onRetry }: StartupErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const cause = error instanceof NewerDatabaseError ? 'newerVersion' : 'openFailed';

  return (
    <PaperProvider theme={theme}>
      <View style={[styles.screen, { backgroundColor: theme.colors.background }]}>
        <AppBar title={t('common.appName')} leading="none" />
        <EmptyState
          illustration="error"
          title={t(`startup.${cause}.title`)}
          message={t(`startup.${cause}.message`)}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
        />
      </View>
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
