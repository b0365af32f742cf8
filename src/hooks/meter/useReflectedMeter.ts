import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { RelativePoint } from '../../domain/camera/captureGeometry';
import type { MeterReading } from '../../domain/exposure/meterReading';
import { meterCapture } from '../../services/camera/meterCapture';
import type { Camera } from '../camera/useCamera';

/** The phone's auto exposure needs this time to converge after the camera starts. */
const AUTO_EXPOSURE_DELAY_MS = 500;

export interface ReflectedMeter {
  reading: MeterReading | null;
  /** Null while the whole frame is metered. */
  spot: RelativePoint | null;
  isMeasuring: boolean;
  measureLight: (spot: RelativePoint | null) => Promise<void>;
}

/** Meters through the camera: once when it becomes ready, and then on request. */
export function useReflectedMeter(camera: Camera): ReflectedMeter {
  const services = useServices();
  const [reading, setReading] = useState<MeterReading | null>(null);
  const [spot, setSpot] = useState<RelativePoint | null>(null);
  const [isMeasuring, setIsMeasuring] = useState(false);
  // Of the requests that arrive during a capture, only the latest is measured.
  const pendingRequest = useRef<{ spot: RelativePoint | null } | null>(null);
  const isLocked = useRef(false);

  async function takeReading(requestedSpot: RelativePoint | null): Promise<MeterReading> {
    try {
      return await meterCapture(services.camera, await camera.capturePhoto(), requestedSpot);
    } catch {
      return { status: 'captureFailed' };
    }
  }

  async function measureLight(requestedSpot: RelativePoint | null): Promise<void> {
    setSpot(requestedSpot);
    pendingRequest.current = { spot: requestedSpot };
    if (isLocked.current) return;

    isLocked.current = true;
    setIsMeasuring(true);
    while (pendingRequest.current) {
      const request = pendingRequest.current;
      pendingRequest.current = null;
      setReading(await takeReading(request.spot));
    }
    isLocked.current = false;
    setIsMeasuring(false);
  }

  const needsFirstReading = camera.isReady && reading === null && !isMeasuring;
  const measureFrame = useEffectEvent(() => void measureLight(null));
  useEffect(() => {
    if (!needsFirstReading) return undefined;
    const timer = setTimeout(() => measureFrame(), AUTO_EXPOSURE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [needsFirstReading]);

  return { reading, spot, isMeasuring, measureLight };
}
