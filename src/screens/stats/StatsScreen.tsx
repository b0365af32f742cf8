import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppBar } from '../../components/common/AppBar';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { InventoryCards } from '../../components/stats/InventoryCards';
import { RecordCards } from '../../components/stats/RecordCards';
import { RecoveryCard } from '../../components/stats/RecoveryCard';
import { ShootingCards } from '../../components/stats/ShootingCards';
import { SpendingCard } from '../../components/stats/SpendingCard';
import { TotalCards } from '../../components/stats/TotalCards';
import type { TabScreenProps } from '../../navigation/types';
import { useFocusedSelector } from '../../hooks/stats/useFocusedSelector';
import { selectHasStats } from '../../store/statsSelectors';
import { SCREEN_MARGIN, spacing } from '../../styles/metrics';

export function StatsScreen({ navigation }: TabScreenProps<'Stats'>): ReactNode {
  const { t } = useTranslation();
  const hasStats = useFocusedSelector(selectHasStats);
  const header = <AppBar leading="none" title={t('tabs.Stats')} />;

  if (!hasStats) {
    return (
      <Screen header={header}>
        <View style={styles.emptyTotals}>
          <TotalCards />
        </View>
        <EmptyState
          illustration="stats"
          title={t('stats.emptyTitle')}
          message={t('stats.emptyMessage')}
          action={{
            icon: 'plus',
            label: t('stats.addFilm'),
            onPress: () => navigation.navigate('FilmPicker'),
          }}
          secondaryAction={{ label: t('gear.add'), onPress: () => navigation.navigate('GearForm') }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable>
      <View style={styles.cards}>
        <TotalCards />
        <RecoveryCard />
        <SpendingCard />
        <InventoryCards />
      </View>
      <RecordCards />
      <ShootingCards />
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyTotals: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.md },
  cards: { gap: spacing.sm },
});
