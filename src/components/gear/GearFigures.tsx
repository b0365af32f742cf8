import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
    <Card style={styles.card}>
      <Figure label={t('gear.detail.paid')} value={formatPrice(gear.purchasePriceCents)} />
      {isSold || gear.type === 'accessory' ? (
        <Figure label={t('gear.detail.soldFor')} value={formatPrice(gear.salePriceCents)} />
      ) : (
        <Figure label={shotLabel} value={String(shotCount)} />
      )}
      <Figure label={t('gear.recoveryRate')} value={formatPercent(computeRecoveryPercent(gear))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
