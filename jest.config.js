// Packages that publish only ES modules, Flow or JSX, and so need a transform.
const ES_MODULE_PACKAGES = ['uuid', 'p-timeout', '@noble', '@faker-js'];
const SERVER_PACKAGES = [
  ...ES_MODULE_PACKAGES,
  'fontkit',
  'brotli',
  'dfa',
  'unicode-properties',
  'unicode-trie',
  'linebreak',
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
];
const APP_PACKAGES = [
  ...ES_MODULE_PACKAGES,
  '(@[^/]+/)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@?firebase',
  '@formatjs',
  '@notifee',
  'd3-[^/]+',
  'internmap',
];

function buildIgnorePatterns(transformedPackages) {
  return [`/node_modules/(?!(${transformedPackages.join('|')})/)`];
}

const commonOptions = { roots: ['<rootDir>/__tests__'] };

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 3,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...commonOptions,
      displayName: 'server',
      testMatch: ['<rootDir>/__tests__/{domain,rules,functions,scripts}/**/*.test.ts'],
      testEnvironmentOptions: { customExportConditions: ['node', 'module-sync'] },
      transform: { '\\.(ts|m?js)$': '<rootDir>/__tests__/support/esbuildTransformer.js' },
      transformIgnorePatterns: buildIgnorePatterns(SERVER_PACKAGES),
    },
    {
      ...commonOptions,
      displayName: 'app',
      testMatch: ['<rootDir>/__tests__/{app,acceptance,offline,platform}/**/*.test.{ts,tsx}'],
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      transform: {
        '\\.mjs$': 'babel-jest',
      },
      transformIgnorePatterns: buildIgnorePatterns(APP_PACKAGES),
    },
  ],
};
