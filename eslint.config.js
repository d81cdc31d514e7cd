const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const BASE_LAYERS = ['domain', 'theme', 'types', 'constants'];

/** The other directories of src/ that each one may import. None lists `adapters`, which only entry points import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'hooks', 'components', 'contexts', 'services', 'stores', ...BASE_LAYERS],
  screens: ['hooks', 'components', 'contexts', 'services', 'stores', ...BASE_LAYERS],
  hooks: ['components', 'contexts', 'services', 'stores', ...BASE_LAYERS],
  adapters: ['components', 'contexts', ...BASE_LAYERS],
  components: ['contexts', ...BASE_LAYERS],
  contexts: ['services', ...BASE_LAYERS],
  services: ['stores', ...BASE_LAYERS],
  stores: BASE_LAYERS,
  domain: ['theme', 'types', 'constants'],
  theme: ['types', 'constants'],
  types: ['constants'],
  constants: ['types'],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers],
    message: `src/${layer} may import only ${allowedLayers.join(', ')}.`,
  })),
  { target: './src/*.{ts,tsx}', from: './src/adapters', message: 'Only entry points import adapters.' },
  {
    target: ['./src/!(adapters)/**', './src/*.{ts,tsx}'],
    from: './modules',
    message: 'Only adapters import native modules.',
  },
  {
    target: ['./src', './modules', './index.ts'],
    from: ['./dev', './test', './e2e', './bench', './scripts', './plugins'],
    message: 'The production bundle must not include tooling.',
  },
];

const PHONE_MESSAGE = 'src/ is written for phones. Stand-ins belong in dev/.';

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'indexedDB', '__DEV__'].map((name) => ({
  name,
  message: PHONE_MESSAGE,
}));

const NETWORK_MESSAGE = 'Only the film adapter uses the network.';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({
  name,
  message: NETWORK_MESSAGE,
}));

/** Functions and methods of the installed libraries that send a request. */
const NETWORK_FUNCTION_NAMES = [
  'fetch',
  'downloadAsync',
  'downloadFileAsync',
  'createDownloadResumable',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'uploadAsync',
  'prefetch',
  'getExpoPushTokenAsync',
  'getDevicePushTokenAsync',
];

const NETWORK_PROPERTIES = NETWORK_FUNCTION_NAMES.map((property) => ({ property, message: NETWORK_MESSAGE }));

const RESTRICTED_IMPORTS = [
  { group: ['node:*', 'react-dom', 'react-native-web'], message: PHONE_MESSAGE },
  {
    group: ['expo', 'expo-file-system', 'expo-notifications'],
    importNames: NETWORK_FUNCTION_NAMES,
    message: NETWORK_MESSAGE,
  },
];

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
  'MemberExpression[property.name!="next"] > CallExpression.object' +
  ':matches([arguments.length=0][callee.property.name=/^(keys|values|entries)$/], [callee.property.name="matchAll"])';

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
    ignores: ['test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**', 'index.ts', 'modules/**/*.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { globals: [...BROWSER_GLOBALS, ...HERMES_MISSING_GLOBALS, ...NETWORK_GLOBALS], checkGlobalObject: true },
      ],
      'no-restricted-imports': ['error', { patterns: RESTRICTED_IMPORTS }],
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
    rules: {
      'no-restricted-globals': [
        'error',
        { globals: [...BROWSER_GLOBALS, ...HERMES_MISSING_GLOBALS], checkGlobalObject: true },
      ],
    },
  },
]);
