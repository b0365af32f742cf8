import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFocusedSelector } from '../../hooks/stats/useFocusedSelector';
import { useFormatters } from '../../hooks/useFormatters';
import { selectShootingStats } from '../../store/statsSelectors';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { SecondaryText } from '../common/SecondaryText';
import { CardSection } from '../gear/CardSection';
import { Figure } from './Figure';

export function ShootingCards(): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { rollCount, sheetCount, costPerFrameCents } = useFocusedSelector(selectShootingStats);
  const period =
    sheetCount === 0
      ? t('stats.shooting.period')
      : t('stats.shooting.periodWithSheets', {
          sheets: t('common.sheetCount', { count: sheetCount }),
        });

  return (
    <CardSection label={t('stats.shooting.title')}>
      <View style={styles.row}>
        <Card style={styles.card}>
          <Figure label={t('stats.shooting.rollsShot')} value={String(rollCount)} />
          <SecondaryText>{period}</SecondaryText>
        </Card>
        <Card style={styles.card}>
          <Figure label={t('stats.shooting.costPerFrame')} value={formatPrice(costPerFrameCents)} />
          <SecondaryText>{t('stats.shooting.costCaption')}</SecondaryText>
        </Card>
      </View>
    </CardSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  card: { flex: 1, padding: spacing.md, gap: 2 },
});
