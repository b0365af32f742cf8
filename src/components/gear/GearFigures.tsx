import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Gear } from '../../domain/gear/gear';
import { computeRecoveryPercent, formatPercent } from '../../domain/gear/resale';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { Figure } from '../stats/Figure';

export function GearFigures({ gear, shotCount }: { gear: Gear; shotCount: number }): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const isSold = gear.status === 'sold';
  const shotLabel = t(gear.format === 'sheet' ? 'gear.detail.sheetsShot' : 'gear.detail.rollsShot');

  return (
    <Card style={[styles.row, styles.card]}>
      <Figure
        label={t('gear.detail.paid')}
        value={formatPrice(gear.purchasePriceCents)}
        style={styles.figure}
      />
      <View style={[styles.row, styles.pair]}>
        {isSold || gear.type === 'accessory' ? (
          <Figure
            label={t('gear.detail.soldFor')}
            value={formatPrice(gear.salePriceCents)}
            style={styles.figure}
          />
        ) : (
          <Figure label={shotLabel} value={String(shotCount)} style={styles.figure} />
        )}
        <Figure
          label={t('gear.recoveryRate')}
          value={formatPercent(computeRecoveryPercent(gear))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  figure: { flexGrow: 1 },
  // When one row is too narrow, the last two figures wrap together.
  pair: { flexGrow: 1, maxWidth: '100%' },
});
