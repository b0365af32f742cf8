import { format } from 'node:util';

import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ loadAsync: () => Promise.resolve(), isLoaded: () => true }));

setUpTests();
configure({ asyncUtilTimeout: 3_000 });

// Animations then advance only inside act().
beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockClear();
});

// Messages are collected, because the app or React could catch an error thrown by the logger.
const consoleMessages: string[] = [];
for (const level of ['error', 'warn'] as const) {
  console[level] = (...values: unknown[]): void => {
    consoleMessages.push(`console.${level}: ${format(...values)}`);
  };
}

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected output:\n${messages.join('\n')}`);
});
