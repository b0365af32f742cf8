import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { getGearName, type Gear } from '../../domain/gear/gear';
import type { TimeOwned } from '../../domain/gear/ownership';
import { computeGainCents } from '../../domain/gear/resale';
import { useFormatters } from '../../hooks/useFormatters';
import { formatTimeOwned } from '../../i18n/gearText';
import { spacing } from '../../styles/metrics';
import { Card } from '../common/Card';
import { DetailRows } from '../common/DetailRows';
import { SectionLabel } from '../common/SectionLabel';

/** The app bar may truncate a longer name. */
const MAX_TITLE_LENGTH = 16;

interface OwnershipRowsProps {
  gear: Gear;
  timeOwned: TimeOwned | null;
}

/** What the user has recorded about an item. */
export function OwnershipRows({ gear, timeOwned }: OwnershipRowsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const name = getGearName(gear);
  const gainCents = computeGainCents(gear);
  const isLoss = gainCents !== null && gainCents < 0;

  return (
    <>
      <SectionLabel label={t('gear.detail.ownership')} />
      <DetailRows
        rows={[
          { label: t('gear.fields.name'), value: name.length > MAX_TITLE_LENGTH ? name : null },
          { label: t('gear.fields.purchasedAt'), value: formatDate(gear.purchasedAt) },
          { label: t('gear.fields.channel'), value: gear.channel },
          { label: t('gear.fields.soldAt'), value: gear.soldAt && formatDate(gear.soldAt) },
          {
            label: t(isLoss ? 'gear.detail.loss' : 'gear.detail.gain'),
            value: gainCents === null ? null : formatPrice(Math.abs(gainCents)),
          },
          { label: t('gear.detail.timeOwned'), value: timeOwned && formatTimeOwned(t, timeOwned) },
          {
            label: t('gear.fields.format'),
            value: gear.format && t(`gear.formats.${gear.format}`),
          },
          { label: t('gear.fields.mount'), value: gear.mount },
          { label: t('gear.fields.serialNumber'), value: gear.serialNumber },
        ]}
      />
      {gear.notes !== '' && (
        <>
          <SectionLabel label={t('gear.fields.notes')} />
          <Card style={styles.notes}>
            <Text selectable variant="bodyMedium">
              {gear.notes}
            </Text>
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: { padding: spacing.lg },
});
