import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAppSelector, useAppStore } from '../../store/hooks';
import type { RootState } from '../../store/types';

/**
 * Like `useAppSelector`, but keeps its last value while the screen lacks focus. A visited tab stays
 * mounted, and would otherwise recompute and redraw its charts after every save on another tab.
 */
export function useFocusedSelector<Value>(selectValue: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  const store = useAppStore();
  const [lastValue, setLastValue] = useState(() => selectValue(store.getState()));
  const value = useAppSelector((state) => (isFocused ? selectValue(state) : lastValue));
  if (value !== lastValue) setLastValue(value);
  return value;
}
