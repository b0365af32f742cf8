import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { PermissionState } from '../../services/permissionState';
import { useAppDispatch } from '../../store/hooks';
import { notificationPermissionChanged } from '../../store/reminderListener';
import { subscribeToForeground } from '../subscribeToForeground';

interface NotificationPermission {
  /** Null until the first read completes. */
  permission: PermissionState | null;
  requestPermission: () => Promise<void>;
}

/** Reads the permission on focus and on each return from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const dispatch = useAppDispatch();
  const { notifications } = useServices();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  // A failed call counts as blocked, which offers the system settings.
  const storePermission = useCallback(
    (result: Promise<PermissionState>) =>
      result.then(setPermission, () => setPermission('blocked')),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      const checkPermission = (): void => void storePermission(notifications.getPermission());
      checkPermission();
      return subscribeToForeground(checkPermission);
    }, [notifications, storePermission]),
  );

  async function requestPermission(): Promise<void> {
    await storePermission(notifications.requestPermission());
    dispatch(notificationPermissionChanged());
  }

  return { permission, requestPermission };
}
