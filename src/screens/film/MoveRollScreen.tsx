import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '../../components/common/AppBar';
import { AppButton } from '../../components/common/AppButton';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { CameraChoiceList } from '../../components/film/CameraChoiceList';
import { NoCameraState } from '../../components/film/NoCameraState';
import { RollCard } from '../../components/film/RollCard';
import { getGearName } from '../../domain/gear/gear';
import type { Roll } from '../../domain/rolls/roll';
import { useCameraChoices } from '../../hooks/film/useCameraChoices';
import { useMoveRoll } from '../../hooks/film/useMoveRoll';
import type { StackScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectRollById } from '../../store/selectors';
import { MissingRecordScreen } from '../MissingRecordScreen';

function MoveRoll({ roll, cameraId }: { roll: Roll; cameraId?: string }): ReactNode {
  const { t } = useTranslation();
  const cameraChoices = useCameraChoices(roll, 'MoveRoll', cameraId);
  const moveToCamera = useMoveRoll(roll);
  const camera = cameraChoices.selectedChoice?.camera;
  const isCameraGone = roll.stage === 'finished';
  const cameraGoneMessage = t('film.move.cameraGone', { camera: roll.cameraName });
  const header = <AppBar title={t('film.move.title')} />;

  if (!camera) {
    return (
      <Screen header={header}>
        <NoCameraState
          message={isCameraGone ? cameraGoneMessage : t('film.move.noOtherCamera')}
          onAddCamera={cameraChoices.addCamera}
        />
      </Screen>
    );
  }
  return (
    <Screen
      isScrollable
      header={header}
      footer={
        <AppButton
          label={t('film.move.submit', { camera: getGearName(camera) })}
          onPress={() => moveToCamera(camera)}
        />
      }
    >
      <RollCard roll={roll} isStatic />
      {isCameraGone && <Notice message={cameraGoneMessage} />}
      <CameraChoiceList {...cameraChoices} />
    </Screen>
  );
}

export function MoveRollScreen({ route }: StackScreenProps<'MoveRoll'>): ReactNode {
  const roll = useAppSelector((state) => selectRollById(state, route.params.rollId));
  return roll ? <MoveRoll roll={roll} cameraId={route.params.cameraId} /> : <MissingRecordScreen />;
}
