const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only the layers after it. */
const LAYERS = ['navigation', 'screens', 'hooks', 'services', 'stores', 'domain', 'types'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths(LAYERS.slice(0, index + 1)),
  })),
  {
    target: toSourcePaths(['components', 'theme']),
    from: toSourcePaths(['navigation', 'screens', 'hooks', 'services', 'stores']),
  },
  { target: toSourcePaths(['services', 'stores', 'domain', 'types']), from: toSourcePaths(['components', 'contexts']) },
  {
    target: ['./src/!(adapters)/**', './src/*.tsx'],
    from: './src/adapters',
    message: 'Only entry points import adapters.',
  },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
];

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'indexedDB', '__DEV__'].map((name) => ({
  name,
  message: 'src/ is written for phones. Stand-ins belong in dev/.',
}));

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
  name,
  message: 'Only the film adapter uses the network.',
}));

const NETWORK_PROPERTIES = [
  'fetch',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'uploadAsync',
  'prefetch',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
].map((property) => ({ property, message: 'Only the film adapter uses the network.' }));

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

const HERMES_MISSING_GLOBALS = ['crypto', 'Iterator', 'Buffer'].map((name) => ({ name, message: HERMES_MESSAGE }));

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatRange' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter', 'Locale', 'DisplayNames'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

/** Matches a method call on an iterator, such as `map.values().filter(...)`. */
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]';

/** Props whose behaviour on a phone the preview does not show. */
const RESTRICTED_PROPS = Object.entries({
  'aria-live': 'VoiceOver ignores it. Use useAnnouncement.',
  adjustsFontSizeToFit: 'Phones shrink the text to 4 pt, while the preview ignores it.',
}).map(([name, message]) => ({ selector: `JSXAttribute[name.name="${name}"]`, message }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results', 'coverage']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**', 'index.ts', 'modules/**/*.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS, ...HERMES_MISSING_GLOBALS, ...NETWORK_GLOBALS],
      'no-restricted-imports': [
        'error',
        { paths: ['expo/fetch', 'react-dom', 'react-native-web'], patterns: ['node:*'] },
      ],
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES, ...NETWORK_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        ...RESTRICTED_PROPS,
      ],
    },
  },
  {
    files: ['src/adapters/tmdbFilmSource.ts'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_GLOBALS, ...HERMES_MISSING_GLOBALS] },
  },
]);
