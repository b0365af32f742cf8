import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatPercent } from '../../domain/gear/resale';
import { useFocusedSelector } from '../../hooks/stats/useFocusedSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectGearSummary } from '../../store/gearSelectors';
import { radius, spacing } from '../../styles/metrics';
import { useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';
import { SecondaryText } from '../common/SecondaryText';
import { Figure } from './Figure';

/** The overall recovery rate, with the two amounts that it divides. */
export function RecoveryCard(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatPrice } = useFormatters();
  const summary = useFocusedSelector(selectGearSummary);
  const percent = summary.recoveryPercent;

  function describeRate(): string {
    if (summary.soldCount === 0) return t('stats.recovery.nothingSold');
    if (percent === null) return t('stats.recovery.costUnknown');
    return t('stats.recovery.summary', {
      recovered: formatPrice(summary.recoveredOfKnownCostCents),
      cost: formatPrice(summary.soldCostCents),
    });
  }

  return (
    <Card style={styles.card}>
      <Figure label={t('gear.recoveryRate')} value={formatPercent(percent)} />
      <View style={styles.details}>
        {percent !== null && (
          <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
            <View
              style={[
                styles.bar,
                { width: `${Math.min(percent, 100)}%`, backgroundColor: colors.primary },
              ]}
            />
          </View>
        )}
        <SecondaryText>{describeRate()}</SecondaryText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    padding: spacing.md,
  },
  details: { flexGrow: 1, flexBasis: 140, gap: 6 },
  bar: { height: 6, borderRadius: radius.pill },
});
