import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { isPhoneTilted } from '../../domain/rangefinder/estimateDistance';

/** Follows the accelerometer while `isActive`, and keeps its last result otherwise. */
export function useIsPhoneTilted(isActive: boolean): boolean {
  const { sensors } = useServices();
  const [isTilted, setIsTilted] = useState(false);

  useEffect(() => {
    if (!isActive) return undefined;
    return sensors.subscribeToGravity((gravity) => setIsTilted(isPhoneTilted(gravity)));
  }, [isActive, sensors]);

  return isTilted;
}
