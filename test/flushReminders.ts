import { setImmediate } from 'node:timers/promises';

/** Waits for the reminder reconciliation, which follows a commit and uses no timers. */
export function flushReminders(): Promise<void> {
  return setImmediate();
}
