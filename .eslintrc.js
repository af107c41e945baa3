const DEV_IMPORTS = {
  group: ['**/dev/**'],
  message: 'The app receives stand-ins through its services object.',
};
const DEVICE_IMPORTS = {
  group: [
    '**/specs/**',
    '**/platform/**',
    '@dr.pogodin/*',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/netinfo',
    'react-native-audio-api',
    'react-native-ble-plx',
    'react-native-device-info',
    'react-native-fast-tflite',
    'react-native-keychain',
    'react-native-notify-kit',
    'react-native-share',
    'react-native-vision-camera',
  ],
  message: 'Only src/platform imports device libraries; use a service.',
};
const UI_IMPORTS = {
  group: [
    'react',
    'react-*',
    '@react-*',
    '**/screens/**',
    '**/components/**',
    '**/context/**',
    '**/hooks/**',
  ],
  message: 'This layer runs without React and React Native.',
};
const RIDE_IMPORTS = {
  group: ['**/ride/**'],
  message: 'Imports point from ride to sessions.',
};
const SESSION_IMPORTS = {
  group: ['**/sessions/**', '**/ride/**'],
  message: 'Imports point from sessions to mumble, audio and storage.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', {patterns}],
});

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  // The parser crashes on the Flow syntax of specs/, which codegen checks instead.
  ignorePatterns: ['build/', 'coverage/', 'specs/'],
  rules: {
    'no-bitwise': 'off',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['src/**', 'App.js', 'index.js'],
      rules: {
        ...restrictImports(DEV_IMPORTS),
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'TextDecoder', 'WebAssembly', 'crypto'].map(name => ({
            name,
            message: 'Hermes does not provide it.',
          })),
        ],
      },
    },
    {
      files: ['src/**', 'App.js'],
      excludedFiles: ['src/platform/**'],
      rules: restrictImports(DEV_IMPORTS, DEVICE_IMPORTS),
    },
    {
      files: ['src/{ride,utils}/**'],
      rules: restrictImports(DEV_IMPORTS, DEVICE_IMPORTS, UI_IMPORTS),
    },
    {
      files: ['src/sessions/**'],
      rules: restrictImports(
        DEV_IMPORTS,
        DEVICE_IMPORTS,
        UI_IMPORTS,
        RIDE_IMPORTS,
      ),
    },
    {
      files: ['src/{mumble,audio,storage}/**'],
      rules: restrictImports(
        DEV_IMPORTS,
        DEVICE_IMPORTS,
        UI_IMPORTS,
        SESSION_IMPORTS,
      ),
    },
    {
      files: ['dev/**', 'bench/**', 'scripts/**', '__tests__/**'],
      env: {node: true, browser: true},
    },
    {
      files: ['*.mjs'],
      parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
    },
  ],
};
