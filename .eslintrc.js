const DOMAIN_DIRECTORIES = ['services', 'utils', 'assets'];
const UI_DIRECTORIES = [
  'components',
  'hooks',
  'context',
  'theme',
  'locales',
  'store',
  'repositories/errors.js',
  ...DOMAIN_DIRECTORIES,
];

// What each directory may import besides its own files and npm packages.
const ALLOWED_IMPORTS = {
  navigation: ['screens', ...UI_DIRECTORIES],
  screens: UI_DIRECTORIES,
  components: UI_DIRECTORIES,
  hooks: UI_DIRECTORIES,
  context: UI_DIRECTORIES,
  theme: ['assets'],
  locales: [],
  store: ['repositories/errors.js', ...DOMAIN_DIRECTORIES],
  repositories: DOMAIN_DIRECTORIES,
  services: DOMAIN_DIRECTORIES,
  device: ['utils'],
  utils: [],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedPaths]) => ({
    target: directory,
    from: '.',
    except: [
      ...new Set([directory, ...allowedPaths]),
      'node_modules',
      'package.json',
    ],
    message: `ALLOWED_IMPORTS in .eslintrc.js lists what ${directory}/ may import.`,
  })),
  { target: 'App.js', from: ['device', 'dev', 'test'] },
  { target: 'index.js', from: ['dev', 'test'] },
  { target: 'dev', from: ['device', 'test'] },
];

const ASYNC_STORAGE = '@react-native-async-storage/async-storage';
const DEVICE_LIBRARIES = [
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-file-access',
  'react-native-fs',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-notify-kit',
  'react-native-share',
];

const DEVICE_MESSAGE = 'Use deviceServices; only device/ imports this.';
const HERMES_MESSAGE = 'Hermes does not support this API.';
const FONT_WEIGHT_MESSAGE =
  'fontWeight makes Android use the system font; set fontFamily instead.';

const restrictDeviceImports = libraries => [
  'error',
  {
    patterns: [{ group: libraries, message: DEVICE_MESSAGE }],
    paths: [
      {
        name: 'react-native',
        importNames: ['Alert', 'Linking'],
        message: DEVICE_MESSAGE,
      },
    ],
  },
];

const restrictGlobals = (message, names) =>
  names.map(name => ({ name, message }));

// Node and the browser preview accept all of these, so only lint catches them.
const PHONE_RUNTIME_RULES = {
  'no-console': 'error',
  'no-restricted-globals': [
    'error',
    ...restrictGlobals(HERMES_MESSAGE, [
      'crypto',
      'structuredClone',
      'TextDecoder',
    ]),
    ...restrictGlobals('App code has no DOM.', [
      'alert',
      'document',
      'navigator',
      'window',
    ]),
    ...restrictGlobals('The app makes no network call.', [
      'fetch',
      'WebSocket',
      'XMLHttpRequest',
    ]),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { property: 'formatToParts' },
      { object: 'Object', property: 'groupBy' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Intl', property: 'ListFormat' },
      { object: 'Intl', property: 'Locale' },
      { object: 'Intl', property: 'PluralRules' },
      { object: 'Intl', property: 'RelativeTimeFormat' },
      { object: 'Intl', property: 'Segmenter' },
    ].map(api => ({ ...api, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Property[key.name="fontWeight"]',
      message: FONT_WEIGHT_MESSAGE,
    },
    {
      selector: 'JSXAttribute[name.name="fontWeight"]',
      message: FONT_WEIGHT_MESSAGE,
    },
  ],
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['/android', '/ios', '/build', '/coverage', '!.eslintrc.js'],
  settings: { 'import/ignore': ['node_modules', '\\.json$'] },
  rules: {
    'import/default': 'error',
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    'import/no-restricted-paths': [
      'error',
      { basePath: __dirname, zones: IMPORT_ZONES },
    ],
    'no-restricted-imports': restrictDeviceImports([
      ASYNC_STORAGE,
      ...DEVICE_LIBRARIES,
    ]),
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
  },
  overrides: [
    {
      files: [
        './App.js',
        './index.js',
        ...Object.keys(ALLOWED_IMPORTS).map(directory => `${directory}/**`),
      ],
      rules: PHONE_RUNTIME_RULES,
    },
    {
      files: ['services/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: ['react', 'react-*', '@react-*/*'],
                message: 'services/ imports no React, Redux or storage.',
              },
            ],
          },
        ],
      },
    },
    {
      files: ['device/**', 'test/**'],
      rules: { 'no-restricted-imports': 'off' },
    },
    {
      files: ['dev/**'],
      env: { browser: true, node: true },
      rules: {
        'no-restricted-imports': restrictDeviceImports(DEVICE_LIBRARIES),
      },
    },
    {
      files: ['test/**'],
      extends: 'plugin:jest/recommended',
      env: { node: true },
      globals: { setTimeZone: 'readonly' },
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect', 'expect*'] },
        ],
        // Contract suites export the tests that several files share.
        'jest/no-export': 'off',
      },
    },
    {
      // Callbacks of page.evaluate run in the browser.
      files: ['test/browser/**'],
      env: { browser: true },
    },
  ],
};
