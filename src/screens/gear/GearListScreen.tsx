import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { EmptyState } from '../../components/common/EmptyState';
import { KeyFigures } from '../../components/common/KeyFigures';
import { Screen } from '../../components/common/Screen';
import { GearResults } from '../../components/gear/GearResults';
import { GearToolbar } from '../../components/gear/GearToolbar';
import { formatPercent } from '../../domain/gear/resale';
import { useGearList } from '../../hooks/gear/useGearList';
import { useFormatters } from '../../hooks/useFormatters';
import type { TabScreenProps } from '../../navigation/types';
import { selectGearSummary } from '../../store/gearSelectors';
import { useAppSelector } from '../../store/hooks';

export function GearListScreen({ navigation }: TabScreenProps<'Gear'>): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { ownedCount, ownedCostCents, recoveryPercent } = useAppSelector(selectGearSummary);
  const list = useGearList();
  const openForm = (): void => navigation.navigate('GearForm', { type: list.type });

  const figures = [
    { label: t('gear.statuses.owned'), value: String(ownedCount) },
    { label: t('gear.list.cost'), value: formatPrice(ownedCostCents) },
  ];
  if (recoveryPercent !== null) {
    figures.push({ label: t('gear.recoveryRate'), value: formatPercent(recoveryPercent) });
  }

  return (
    <Screen
      header={
        <AppBar leading="none" title={t('tabs.Gear')}>
          <KeyFigures figures={figures} />
        </AppBar>
      }
    >
      {list.hasGear ? (
        <>
          <GearToolbar list={list} />
          <GearResults list={list} onAdd={openForm} />
        </>
      ) : (
        <EmptyState
          illustration="gear"
          title={t('gear.list.emptyTitle')}
          message={t('gear.list.emptyMessage')}
          action={{ icon: 'plus', label: t('gear.add'), onPress: openForm }}
        />
      )}
    </Screen>
  );
}
