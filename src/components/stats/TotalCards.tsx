import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFocusedSelector } from '../../hooks/stats/useFocusedSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectTotals } from '../../store/statsSelectors';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { Figure } from './Figure';

/** The cards wrap when they do not fit one row; an amount is never shortened. */
export function TotalCards(): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const totals = useFocusedSelector(selectTotals);
  const amounts = [
    { label: t('stats.totalSpent'), cents: totals.spentCents },
    { label: t('stats.recovered'), cents: totals.recoveredCents },
    { label: t('stats.inStock'), cents: totals.inStockValueCents },
  ];

  return (
    <View style={styles.row}>
      {amounts.map(({ label, cents }) => (
        <Card key={label} style={styles.card}>
          <Figure label={label} value={formatPrice(cents)} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1, minWidth: '30%', padding: spacing.md },
});
