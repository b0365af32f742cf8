const expoPreset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'color',
  'victory',
  'd3-',
  'internmap',
];

/** `.test.ts` files run in plain Node; `.test.tsx` files run with the React Native mocks. */
module.exports = {
  testTimeout: 120_000,
  // Each screen test file leaves hundreds of megabytes in its worker.
  workerIdleMemoryLimit: '600MB',
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.ts'],
      transform: expoPreset.transform,
    },
    {
      displayName: 'screens',
      preset: 'jest-expo',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/setUpScreenTests.ts'],
      // Jest ignores the "react-native" entry that Metro uses; the CommonJS build has no worklets.
      moduleNameMapper: {
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      transformIgnorePatterns: [
        `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
        ...expoPreset.transformIgnorePatterns.slice(1),
      ],
    },
  ],
};
