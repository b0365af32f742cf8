import { useState } from 'react';

import {
  applyCalibration,
  SCENE_EV100,
  type MeterReading,
  type MeterSource,
  type SceneName,
} from '../../domain/exposure/meterReading';
import { useCamera, type Camera } from '../camera/useCamera';
import { usePreference } from '../usePreference';
import { useIncidentMeter, type IncidentMeter } from './useIncidentMeter';
import { useReflectedMeter, type ReflectedMeter } from './useReflectedMeter';

export interface Metering {
  source: MeterSource;
  setSource: (source: MeterSource) => void;
  /** The reading of `source`; null before its first one. */
  reading: MeterReading | null;
  camera: Camera;
  reflected: ReflectedMeter;
  incident: IncidentMeter;
  scene: SceneName | null;
  chooseScene: (scene: SceneName | null) => void;
}

/** How much light there is: from the camera, the light sensor or a scene preset. */
export function useMetering(): Metering {
  const [source, setSource] = useState<MeterSource>('reflected');
  const [scene, setScene] = useState<SceneName | null>(null);
  const [calibrationEv] = usePreference('meterCalibrationEv');
  const camera = useCamera();
  const reflected = useReflectedMeter(camera);
  const incident = useIncidentMeter(source === 'incident');

  const readingBySource: Record<MeterSource, MeterReading | null> = {
    reflected: applyCalibration(reflected.reading, calibrationEv),
    incident: applyCalibration(incident.reading, calibrationEv),
    scene: scene && { status: 'measured', ev100: SCENE_EV100[scene] },
  };

  function chooseScene(nextScene: SceneName | null): void {
    setScene(nextScene);
    setSource('scene');
  }

  const reading = readingBySource[source];
  return { source, setSource, reading, camera, reflected, incident, scene, chooseScene };
}
