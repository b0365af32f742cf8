import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFocusedSelector } from '../../hooks/stats/useFocusedSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectTotals } from '../../store/statsSelectors';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { Figure } from './Figure';

function AmountCard({ label, cents }: { label: string; cents: number }): ReactNode {
  const { formatPrice } = useFormatters();
  return (
    <Card style={styles.card}>
      <Figure label={label} value={formatPrice(cents)} />
    </Card>
  );
}

/** An amount is never shortened. When one row is too narrow, the last two cards wrap together. */
export function TotalCards(): ReactNode {
  const { t } = useTranslation();
  const totals = useFocusedSelector(selectTotals);
  return (
    <View style={styles.row}>
      <AmountCard label={t('stats.totalSpent')} cents={totals.spentCents} />
      <View style={[styles.row, styles.pair]}>
        <AmountCard label={t('stats.recovered')} cents={totals.recoveredCents} />
        <AmountCard label={t('stats.inStock')} cents={totals.inStockValueCents} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexGrow: 2, maxWidth: '100%' },
  card: { flexGrow: 1, minWidth: 100, padding: spacing.md },
});
