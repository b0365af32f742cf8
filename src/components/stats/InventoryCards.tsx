import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFocusedSelector } from '../../hooks/stats/useFocusedSelector';
import { selectFilmInventory, selectGearInventory } from '../../store/statsSelectors';
import { SegmentedControl } from '../common/SegmentedControl';
import { ChartCard } from './ChartCard';
import { DonutChart, type InventorySubject } from './DonutChart';

const SUBJECTS: readonly InventorySubject[] = ['film', 'gear'];

interface InventoryCardProps {
  title: string;
  defaultSubject: InventorySubject;
  charts: Record<InventorySubject, ReactNode>;
}

function InventoryCard({ title, defaultSubject, charts }: InventoryCardProps): ReactNode {
  const { t } = useTranslation();
  const [selectedSubject, setSelectedSubject] = useState<InventorySubject>();
  const subject = selectedSubject ?? defaultSubject;
  const options = SUBJECTS.map((value) => ({ value, label: t(`stats.categories.${value}`) }));

  return (
    <ChartCard
      title={title}
      accessory={
        <View style={styles.subjects}>
          <SegmentedControl
            label={title}
            options={options}
            value={subject}
            onChange={setSelectedSubject}
          />
        </View>
      }
    >
      {charts[subject]}
    </ChartCard>
  );
}

/** The make-up of the film in stock and of the owned gear, by brand and by type. */
export function InventoryCards(): ReactNode {
  const { t } = useTranslation();
  const film = useFocusedSelector(selectFilmInventory);
  const gear = useFocusedSelector(selectGearInventory);
  const hasOnlyGear = film.byBrand.totalCount === 0 && gear.byBrand.totalCount > 0;
  const defaultSubject = hasOnlyGear ? 'gear' : 'film';
  const getBrandLabel = (brand: string): string => brand || t('stats.breakdown.noBrand');

  return (
    <>
      <InventoryCard
        title={t('stats.breakdown.brand')}
        defaultSubject={defaultSubject}
        charts={{
          film: <DonutChart subject="film" breakdown={film.byBrand} getLabel={getBrandLabel} />,
          gear: <DonutChart subject="gear" breakdown={gear.byBrand} getLabel={getBrandLabel} />,
        }}
      />
      <InventoryCard
        title={t('stats.breakdown.type')}
        defaultSubject={defaultSubject}
        charts={{
          film: (
            <DonutChart
              subject="film"
              breakdown={film.byType}
              getLabel={(type) =>
                type === 'unknown' ? t('stats.breakdown.unknownType') : t(`filmKinds.${type}`)
              }
            />
          ),
          gear: (
            <DonutChart
              subject="gear"
              breakdown={gear.byType}
              getLabel={(type) => t(`gear.typeGroups.${type}`)}
            />
          ),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  subjects: { width: 132 },
});
