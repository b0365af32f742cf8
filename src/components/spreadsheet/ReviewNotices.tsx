import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { SpreadsheetReview } from '../../hooks/spreadsheet/useSpreadsheetReview';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { ChoiceChips } from '../common/ChoiceChips';
import { Notice } from '../common/Notice';
import { SecondaryText } from '../common/SecondaryText';

/** What concerns the whole file: the order of its dates, and its ignored columns. */
export function ReviewNotices({ review }: { review: SpreadsheetReview }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { ambiguousDate, ignoredColumns, options, changeOptions } = review;
  if (!ambiguousDate && ignoredColumns.length === 0) return null;

  return (
    <View style={styles.notices}>
      {ambiguousDate?.dateCandidates && (
        <Card style={styles.question}>
          <View>
            <Text role="heading" variant="titleMedium">
              {t('spreadsheet.review.dateQuestion', { text: ambiguousDate.text })}
            </Text>
            <SecondaryText>{t('spreadsheet.review.dateHint')}</SecondaryText>
          </View>
          <ChoiceChips
            layout={ambiguousDate.dateCandidates.length > 2 ? 'wrap' : 'fill'}
            options={ambiguousDate.dateCandidates.map(({ order, date }) => ({
              value: order,
              label: formatDate(date),
            }))}
            selectedValues={[options.dateOrder]}
            onPress={(dateOrder) => changeOptions({ dateOrder })}
          />
        </Card>
      )}
      {ignoredColumns.length > 0 && (
        <Notice
          tone="neutral"
          message={t('spreadsheet.review.ignoredColumns', {
            count: ignoredColumns.length,
            columns: ignoredColumns.join(t('common.listSeparator')),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingTop: spacing.md },
  question: { gap: spacing.md, padding: spacing.lg },
});
