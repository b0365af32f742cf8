import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import type { SkippedRow } from '../../domain/spreadsheet/importTypes';
import { spacing } from '../../styles/metrics';
import { joinFacts } from '../../utils/text';
import { Card } from '../common/Card';
import { SecondaryText } from '../common/SecondaryText';

export function SkippedRowCard({ row }: { row: SkippedRow }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text variant="titleSmall">
        {joinFacts([
          t('spreadsheet.review.row', { rowNumber: row.rowNumber }),
          t(`spreadsheet.skipReasons.${row.reason}`),
        ])}
      </Text>
      <SecondaryText numberOfLines={1}>{row.text}</SecondaryText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
