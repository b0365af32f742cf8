import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticEffect } from './AppServices';

const PLAYER_BY_EFFECT: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playDeviceHaptic(effect: HapticEffect): void {
  // A device without a vibrator rejects; the feedback is optional.
  PLAYER_BY_EFFECT[effect]().catch(() => undefined);
}
