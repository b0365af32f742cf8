import { useMemo } from 'react';

import { rankCameras, type CameraChoice } from '../../domain/rolls/rankCameras';
import type { Roll } from '../../domain/rolls/roll';
import { useAppSelector } from '../../store/hooks';
import { selectGear, selectRolls } from '../../store/selectors';
import { useStackNavigation } from '../useStackNavigation';

export interface CameraChoices {
  choices: CameraChoice[];
  /** The camera of the route's `cameraId`, else the best ranked; undefined without a camera. */
  selectedChoice: CameraChoice | undefined;
  selectCamera: (cameraId: string) => void;
  addCamera: () => void;
}

/** Lists the cameras that `roll` can go into, apart from the one that it is in. */
export function useCameraChoices(
  roll: Roll,
  routeName: 'LoadRoll' | 'MoveRoll',
  cameraId: string | undefined,
): CameraChoices {
  const navigation = useStackNavigation();
  const gear = useAppSelector(selectGear);
  const rolls = useAppSelector(selectRolls);
  const currentCameraId = routeName === 'MoveRoll' ? roll.cameraId : null;
  const choices = useMemo(
    () =>
      rankCameras(roll.format, gear, rolls).filter(({ camera }) => camera.id !== currentCameraId),
    [currentCameraId, gear, roll.format, rolls],
  );

  return {
    choices,
    selectedChoice: choices.find(({ camera }) => camera.id === cameraId) ?? choices[0],
    selectCamera: (selectedId) => navigation.setParams({ cameraId: selectedId }),
    addCamera: () =>
      navigation.navigate('GearForm', {
        type: 'camera',
        // 120 film does not tell the camera's frame size.
        format: roll.format === '120' ? undefined : roll.format,
        returnTo: routeName,
      }),
  };
}
