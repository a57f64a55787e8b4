const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const PRODUCT_FILES = ['index.ts', '{src,domain,functions}/**/*.{ts,tsx}'];
const PLAIN_NODE_FILES = ['{domain,src/db,src/sync,src/store,src/utils,src/constants}/**/*.ts'];

/** From the lowest layer to the highest. A file imports only from its own layer and lower ones. */
const LAYERS = [
  ['domain'],
  ['src/utils', 'src/constants'],
  ['src/db', 'src/sync', 'src/services'],
  ['src/store'],
  ['src/components', 'src/hooks'],
  ['src/app'],
];

const importZones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(index + 1).flat(),
    message: 'Imports point from routes towards domain/. See docs/architecture.md.',
  })),
  { target: 'functions', from: 'src', message: 'Functions share only domain/ with the app.' },
  { target: ['src', 'domain'], from: 'functions', message: 'Share code through domain/.' },
  {
    target: ['index.ts', 'src', 'domain', 'functions'],
    from: ['dev', 'test', 'bench', 'scripts'],
    message: 'The release must work with this directory deleted.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Locale' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ENTRY_POINT_MESSAGE = 'Hand the difference in through the entry point in dev/.';

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/lib', '**/expo-env.d.ts', '.cache', 'android', 'dist', 'ios']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and each one parses every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'max-lines': ['error', 300],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PRODUCT_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: ENTRY_POINT_MESSAGE }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: ENTRY_POINT_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['{src,domain,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES] },
  },
  {
    files: ['{src,domain}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^es-toolkit(/\\w+)?$',
              message: 'Metro bundles a whole index. Import a function, as es-toolkit/array/chunk.',
            },
          ],
        },
      ],
    },
  },
  {
    files: PLAIN_NODE_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|@?firebase|zustand$)',
              allowTypeImports: true,
              message: 'This directory runs in plain Node, for tests and benchmarks.',
            },
          ],
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(describe|it|test)$/][property.name=/^(only|skip|todo)$/]',
          message: 'Every test runs.',
        },
      ],
    },
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
