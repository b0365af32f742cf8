const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_FILES = ['App.tsx', 'index.ts', 'src/**/*.{ts,tsx}'];
const TEST_FILES = ['src/__tests__/**', 'test/**'];

const HERMES_MESSAGE = 'Hermes does not implement this.';

/** Restricts the imports of `files`. Each layer repeats the app-wide rules, which it overrides. */
function restrictImports(files, layerPatterns = []) {
  const paths = [
    {
      name: 'date-fns',
      message: 'Import from date-fns/<function>; Metro bundles the whole index.',
    },
    { name: '@expo/vector-icons', message: 'The index bundles every icon font.' },
  ];
  const patterns = [
    { regex: '^[./]+/(dev|test|scripts)/', message: 'The app must not import tooling.' },
    ...layerPatterns,
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths, patterns }] },
  };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'output/', 'android/', 'ios/', 'coverage/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // TypeScript checks these, and faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Deferred loading uses an inline require, because import() throws under jest-expo.
    files: ['src/navigation/**', 'src/services/textRecognizer/**', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto'].map((name) => ({ name, message: HERMES_MESSAGE })),
        ...['window', 'document', 'navigator'].map((name) => ({
          name,
          message: 'A phone has no DOM.',
        })),
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'The app is offline.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...[
          'PluralRules',
          'RelativeTimeFormat',
          'ListFormat',
          'Locale',
          'DisplayNames',
          'Segmenter',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
        { property: 'localeCompare', message: 'Use compareText, which reuses one collator.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]',
          message: 'Hermes has no iterator helpers.',
        },
        {
          selector: 'Property[key.name=/^(signDisplay|notation)$/]',
          message: 'Intl.NumberFormat lacks this option on iOS.',
        },
      ],
    },
  },
  restrictImports(APP_FILES),
  restrictImports(
    ['src/{domain,utils,catalog}/**/*.ts'],
    [
      { regex: '^(react|expo|@expo|@react|@reduxjs)', message: 'This layer is plain TypeScript.' },
      {
        regex:
          '\\./(store|database|services|components|screens|hooks|context|navigation|i18n)(/|$)',
        message: 'This layer must not depend on the layers above it.',
      },
    ],
  ),
  restrictImports(
    ['src/{store,database}/**/*.ts'],
    [
      {
        regex: '^(react-native|expo)|\\.\\./(components|screens|hooks|context|navigation)/',
        message: 'The store and the database run without a UI.',
      },
    ],
  ),
  restrictImports(
    ['src/{screens,components,hooks}/**/*.{ts,tsx}'],
    [
      {
        regex: '/database/(repositories|collectionStorage)|/createDevice',
        message: 'Use a thunk, or useServices().',
      },
    ],
  ),
]);
