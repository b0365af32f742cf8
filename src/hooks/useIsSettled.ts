import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** Returns false for one double-tap interval after mounting and after each change of `value`. */
export function useIsSettled(value?: unknown, isInitiallySettled = false): boolean {
  const [settled, setSettled] = useState<{ value: unknown } | null>(
    isInitiallySettled ? { value } : null,
  );

  useEffect(() => {
    const timer = setTimeout(() => setSettled({ value }), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return settled !== null && settled.value === value;
}
