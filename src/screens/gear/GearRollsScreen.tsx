import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppBar } from '../../components/common/AppBar';
import { CardList } from '../../components/common/CardList';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { RollCard } from '../../components/film/RollCard';
import { getGearName } from '../../domain/gear/gear';
import { getGearRolls } from '../../domain/gear/gearUsage';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectGearById, selectRolls } from '../../store/selectors';
import { spacing } from '../../styles/metrics';

export function GearRollsScreen({ route }: StackScreenProps<'GearRolls'>): ReactNode {
  const { gearId } = route.params;
  const { t } = useTranslation();
  const gear = useAppSelector((state) => selectGearById(state, gearId));
  const rolls = useAppSelector(selectRolls);
  const { pastRolls } = useMemo(() => getGearRolls(rolls, gearId), [rolls, gearId]);

  return (
    <Screen header={<AppBar title={gear && getGearName(gear)} />}>
      {pastRolls.length === 0 ? (
        <EmptyState
          illustration="film"
          title={t('gear.detail.noPastRollsTitle')}
          message={t('gear.detail.noPastRollsMessage')}
        />
      ) : (
        <CardList
          items={pastRolls}
          getKey={(roll) => roll.id}
          renderItem={(roll) => <RollCard roll={roll} isCameraHidden={roll.cameraId === gearId} />}
          ListHeaderComponent={
            <View style={styles.heading}>
              <SectionLabel label={`${t('gear.detail.pastRolls')} (${pastRolls.length})`} />
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
