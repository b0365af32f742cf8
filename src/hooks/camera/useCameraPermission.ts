import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { PermissionState } from '../../services/permissionState';
import { subscribeToForeground } from '../subscribeToForeground';

interface CameraPermission {
  status: 'checking' | 'notAsked' | 'denied' | 'granted';
  requestPermission: () => Promise<void>;
}

/** Reads the permission when mounted, and again on each return from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [permission, setPermission] = useState<PermissionState | null>(null);
  const [hasAsked, setHasAsked] = useState(false);

  useEffect(() => {
    function checkPermission(): void {
      camera.getPermission().then(setPermission, () => setPermission('askable'));
    }
    checkPermission();
    return subscribeToForeground(checkPermission);
  }, [camera]);

  async function requestPermission(): Promise<void> {
    setPermission(await camera.requestPermission().catch(() => 'blocked' as const));
    setHasAsked(true);
  }

  function getStatus(): CameraPermission['status'] {
    if (permission === null) return 'checking';
    if (permission === 'granted') return 'granted';
    // Android stays `askable` after the first refusal.
    return permission === 'askable' && !hasAsked ? 'notAsked' : 'denied';
  }

  return { status: getStatus(), requestPermission };
}
