const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SOURCE_FILE_PATTERN = '\\.[jt]sx?$';
const ES_MODULE_PACKAGES = ['jose', 'fast-check', 'pure-rand', 'get-port'];
const NATIVE_SOURCE_PACKAGES = [
  ...ES_MODULE_PACKAGES,
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'firebase',
  '@firebase',
];

// React Native hoists an older babel-jest, so every project uses the one that jest-expo resolves.
const [babelJestPath] = iosPreset.transform[SOURCE_FILE_PATTERN];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(.cache|dist)/'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
  setupFilesAfterEnv: ['<rootDir>/test/setupFetch.ts'],
};

/** Logic tests in plain Node. Only types and module syntax are transformed. */
const unitProject = {
  ...sharedOptions,
  displayName: 'unit',
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(domain|dev|test)/(.*)$': '<rootDir>/$1/$2',
  },
  transform: {
    [SOURCE_FILE_PATTERN]: [
      babelJestPath,
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

/** Tests on React Native's renderer, compiled with React Compiler as the app is. */
function createNativeProject(displayName, preset, testMatch) {
  const [, babelOptions] = preset.transform[SOURCE_FILE_PATTERN];
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  return {
    ...sharedOptions,
    displayName,
    testMatch,
    preset: `jest-expo/${displayName}`,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      [SOURCE_FILE_PATTERN]: [babelJestPath, { ...babelOptions, caller }],
      '\\.mjs$': [babelJestPath, babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${NATIVE_SOURCE_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: [...sharedOptions.setupFilesAfterEnv, '<rootDir>/test/setupNative.ts'],
  };
}

module.exports = {
  // With an empty cache, the first test of a file compiles the routes that it renders.
  testTimeout: 240_000,
  projects: [
    unitProject,
    createNativeProject('android', androidPreset, ['**/*.test.tsx', '!**/*.ios.test.tsx']),
    createNativeProject('ios', iosPreset, [
      '<rootDir>/test/acceptance/**/*.test.tsx',
      '**/*.ios.test.tsx',
    ]),
  ],
};
