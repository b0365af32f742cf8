import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { computeIncidentReading, type MeterReading } from '../../domain/exposure/meterReading';
import { useIsScreenVisible } from '../camera/useIsScreenVisible';

export interface IncidentMeter {
  isAvailable: boolean;
  lux: number | null;
  reading: MeterReading | null;
  /** A held reading stays while the phone is turned away from the light. */
  isHeld: boolean;
  toggleHold: () => void;
}

/** Follows the phone's light sensor while `isActive`. */
export function useIncidentMeter(isActive: boolean): IncidentMeter {
  const { sensors } = useServices();
  const isVisible = useIsScreenVisible();
  const [isAvailable, setIsAvailable] = useState(false);
  const [lux, setLux] = useState<number | null>(null);
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    sensors.hasLightSensor().then(setIsAvailable, () => setIsAvailable(false));
  }, [sensors]);

  const isListening = isActive && isVisible && !isHeld;
  useEffect(
    () => (isListening ? sensors.subscribeToIlluminance(setLux) : undefined),
    [isListening, sensors],
  );

  return {
    isAvailable,
    lux,
    reading: lux === null ? null : computeIncidentReading(lux),
    isHeld,
    toggleHold: () => setIsHeld(!isHeld),
  };
}
