/** `askable`: the system prompt can be shown. `blocked`: only the system settings can grant it. */
export type PermissionState = 'granted' | 'askable' | 'blocked';

/** Ignores `status`, which Android reports as "denied" before the first prompt. */
export function getPermissionState(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'askable' : 'blocked';
}
