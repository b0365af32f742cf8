import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { DoubleTapGuard } from '../../components/common/DoubleTapGuard';
import { Screen } from '../../components/common/Screen';
import { GearBanner } from '../../components/covers/GearCover';
import { RollCard } from '../../components/film/RollCard';
import { CardSection } from '../../components/gear/CardSection';
import { GearCard } from '../../components/gear/GearCard';
import { GearDetailFooter } from '../../components/gear/GearDetailFooter';
import { GearFigures } from '../../components/gear/GearFigures';
import { MarkSoldSheet } from '../../components/gear/MarkSoldSheet';
import { ModelReference } from '../../components/gear/ModelReference';
import { OwnershipRows } from '../../components/gear/OwnershipRows';
import { PastRolls } from '../../components/gear/PastRolls';
import { getGearName, type Gear } from '../../domain/gear/gear';
import { useGearActions } from '../../hooks/gear/useGearActions';
import { useGearDetail } from '../../hooks/gear/useGearDetail';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectGearById } from '../../store/selectors';

function GearDetail({ gear }: { gear: Gear }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { model, timeOwned, loadedRolls, pastRolls, gearWithSameMount } = useGearDetail(gear);
  const actions = useGearActions(gear, loadedRolls.length + pastRolls.length > 0);
  const isCamera = gear.type === 'camera';

  const barActions = [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => navigation.navigate('GearForm', { gearId: gear.id }),
    },
    { icon: 'trash-can-outline', label: t('common.delete'), onPress: actions.requestDeletion },
  ];

  return (
    <Screen
      isScrollable
      header={<AppBar title={getGearName(gear)} actions={barActions} />}
      footer={
        <DoubleTapGuard content={gear}>
          <GearDetailFooter
            gear={gear}
            onSell={actions.openSale}
            onRevertSale={actions.revertSale}
          />
        </DoubleTapGuard>
      }
    >
      <GearBanner gear={gear} />
      <GearFigures gear={gear} shotCount={pastRolls.length} />
      {loadedRolls.length > 0 && (
        <CardSection label={t(isCamera ? 'gear.detail.inCamera' : 'gear.detail.withLens')}>
          {loadedRolls.map((roll) => (
            <RollCard key={roll.id} roll={roll} isCameraHidden={isCamera} />
          ))}
        </CardSection>
      )}
      <OwnershipRows gear={gear} timeOwned={timeOwned} />
      {model && <ModelReference model={model} />}
      {gearWithSameMount.length > 0 && (
        <CardSection
          label={t(isCamera ? 'gear.detail.matchingLenses' : 'gear.detail.matchingCameras')}
        >
          {gearWithSameMount.map((item) => (
            <GearCard key={item.id} gear={item} />
          ))}
        </CardSection>
      )}
      {pastRolls.length > 0 && <PastRolls gear={gear} rolls={pastRolls} />}
      {actions.isSaleOpen && <MarkSoldSheet gear={gear} onDismiss={actions.closeSale} />}
    </Screen>
  );
}

export function GearDetailScreen({ navigation, route }: StackScreenProps<'GearDetail'>): ReactNode {
  const gear = useAppSelector((state) => selectGearById(state, route.params.gearId));
  const isDeleted = gear === undefined;

  // The stack can hold the same item twice: camera, lens, camera.
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );

  return gear ? <GearDetail gear={gear} /> : <Screen header={<AppBar />} />;
}
