const { availableParallelism } = require('node:os');

// Dependencies that Jest resolves to plain ES modules or TypeScript. esbuild converts them much faster than Babel does.
const ES_MODULE_PACKAGES = [
  '@?firebase',
  '@borewit',
  '@faker-js',
  '@formatjs',
  '@noble',
  '@react-navigation',
  '@tokenizer',
  'brotli',
  'd3-[^/]+',
  'dfa',
  'file-type',
  'fontkit',
  'internmap',
  'linebreak',
  'p-timeout',
  // Under Jest its own worklets run as ordinary functions. Code that calls its hooks still needs the Babel plugin.
  'react-native-reanimated',
  'standard-navigation',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'unicode-[^/]+',
  'uuid',
].join('|');

// Dependencies that contain Flow, JSX or worklets.
const REACT_NATIVE_PACKAGES = ['(@[^/]+/)?react-native[^/]*', '@notifee', '@react-native[^/]*'].join('|');

const ESBUILD_TRANSFORMER = '<rootDir>/__tests__/support/esbuildTransformer.js';

const commonOptions = {
  roots: ['<rootDir>/__tests__'],
  transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ES_MODULE_PACKAGES}|${REACT_NATIVE_PACKAGES})/)`],
};

module.exports = {
  testTimeout: 90_000,
  maxWorkers: Math.min(3, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonOptions,
      displayName: 'server',
      testMatch: ['<rootDir>/__tests__/{domain,rules,functions,scripts}/**/*.test.ts'],
      testEnvironmentOptions: { customExportConditions: ['node', 'module-sync'] },
      transform: { '\\.(ts|m?js)$': ESBUILD_TRANSFORMER },
    },
    {
      ...commonOptions,
      displayName: 'app',
      testMatch: ['<rootDir>/__tests__/{app,acceptance,offline,platform}/**/*.test.{ts,tsx}'],
      preset: '@react-native/jest-preset',
      testEnvironment: '<rootDir>/__tests__/support/AppEnvironment.js',
      setupFiles: ['<rootDir>/__tests__/support/setupApp.ts'],
      resolver: 'react-native-reanimated/jest/resolver',
      transform: { [`/node_modules/(${ES_MODULE_PACKAGES})/.*\\.(m?js|tsx?)$`]: ESBUILD_TRANSFORMER },
    },
  ],
};
