const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const PRODUCT_FILES = [
  'index.ts',
  'AppRoot.tsx',
  '{app,components,contexts,services}/**/*.{ts,tsx}',
];

/** Each layer imports only from the layers after it. */
const LAYERS = ['app', 'components', 'contexts', 'services'];

const DEVICE_MODULES = {
  group: [
    '@react-native-async-storage/async-storage',
    'expo-crypto',
    'expo-document-picker',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-localization',
    'expo-print',
    'expo-sharing',
  ],
  message: 'Only services/device imports this module. Use the member of Services.',
};
const NETWORK_MESSAGE = 'The app makes no network call.';
const NETWORK_MODULES = { group: ['expo/fetch', 'expo-web-browser'], message: NETWORK_MESSAGE };
const REACT_MODULES = {
  regex: '^react(-native|-redux)?$',
  message: 'services/ is plain TypeScript.',
};
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'sendBeacon',
];
const HERMES_MESSAGE = 'Hermes does not have it.';

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'coverage',
    'screenshots',
    'test-results',
  ]),
  expoConfig,
  {
    // tsc checks these, and the rules parse every imported package again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: '.', from: ['dev', 'test'], message: 'A release holds no dev or test code.' },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: layer,
              from: LAYERS.slice(0, index + 1),
              message: `Imports point one way: ${LAYERS.join(' → ')}.`,
            })),
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        { name: 'Worker', message: HERMES_MESSAGE },
        { name: '__DEV__', message: 'The entry point supplies what differs in development.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['globalThis', 'global', 'window'].flatMap((object) =>
          NETWORK_GLOBALS.map((property) => ({ object, property, message: NETWORK_MESSAGE })),
        ),
        ...NETWORK_METHODS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        {
          object: 'router',
          property: 'push',
          message: 'A double tap would open the screen twice. Use router.navigate.',
        },
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        {
          property: 'localeCompare',
          message: 'It is slow on Hermes. Use services/text/naturalOrder.',
        },
      ],
    },
  },
  restrictImports(PRODUCT_FILES, [NETWORK_MODULES, DEVICE_MODULES]),
  restrictImports(['services/**'], [NETWORK_MODULES, DEVICE_MODULES, REACT_MODULES]),
  restrictImports(['services/device/**'], [NETWORK_MODULES]),
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
);
