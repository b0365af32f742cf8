import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '../../styles/metrics';
import { SecondaryText } from '../common/SecondaryText';
import { SectionLabel } from '../common/SectionLabel';
import { Illustration } from '../illustrations/Illustration';
import { ExampleTable } from './ExampleTable';

const ILLUSTRATION_HEIGHT_RATIO = 0.19;

export function ImportIntroduction(): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <>
      <View style={styles.summary}>
        <Illustration name="spreadsheet" size={Math.round(height * ILLUSTRATION_HEIGHT_RATIO)} />
        <Text role="heading" variant="headlineSmall" style={styles.text}>
          {t('spreadsheet.start.heading')}
        </Text>
        <SecondaryText variant="bodyMedium" style={styles.text}>
          {t('spreadsheet.start.message')}
        </SecondaryText>
      </View>
      <SectionLabel label={t('spreadsheet.start.example')} />
      <ExampleTable />
      <SecondaryText style={styles.hint}>{t('spreadsheet.start.columnHint')}</SecondaryText>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { textAlign: 'center', maxWidth: 320 },
  hint: { marginHorizontal: spacing.xs },
});
