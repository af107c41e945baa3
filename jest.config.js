const nodeBabelOptions = require('./dev/nodeBabelOptions');

const SCREEN_DIRECTORIES = 'screens|components|context|hooks|platform';
const SYSTEM_DIRECTORIES = 'system|e2e';
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@noble',
  '@litertjs',
].join('|');

const commonOptions = {
  roots: ['<rootDir>/__tests__'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES})/)`],
};

const nodeOptions = {
  ...commonOptions,
  testEnvironment: 'node',
  transform: {'\\.js$': ['babel-jest', nodeBabelOptions]},
};

const matchTestsIn = directories => [
  `<rootDir>/__tests__/@(${directories})/**/*.test.js`,
];

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'core',
      testMatch: matchTestsIn('*'),
      testPathIgnorePatterns: [
        `/__tests__/(${SCREEN_DIRECTORIES}|${SYSTEM_DIRECTORIES}|interop)/`,
      ],
    },
    {
      ...commonOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpScreens.js'],
      testMatch: matchTestsIn(SCREEN_DIRECTORIES),
    },
    {
      ...nodeOptions,
      displayName: 'system',
      testMatch: matchTestsIn(SYSTEM_DIRECTORIES),
    },
    {
      ...nodeOptions,
      displayName: 'interop',
      testMatch: matchTestsIn('interop'),
    },
  ],
};
