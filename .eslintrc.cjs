const DEV = {
  group: ['**/dev/**'],
  message: 'Only tests and benchmarks import dev/.',
};
const PLATFORM = {
  group: ['**/platform/**'],
  message: 'Only entry points import src/platform/.',
};
const SERVER = {
  group: ['**/server/**'],
  message: 'The app and domain/ do not import the server.',
};
const AXIOS = {group: ['axios'], message: 'Only src/services/ imports axios.'};

function forbidLayers(...layers) {
  return {
    group: layers.map(layer => `**/${layer}/**`),
    message: 'Imports go from screens to hooks to redux to services.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: ['*.test.js', '*.test.jsx'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

const APP_IMPORT = {
  group: [
    '**/src/components/**',
    '**/src/hooks/**',
    '**/src/redux/**',
    '**/src/screens/**',
    '**/src/services/**',
    '**/src/utils/**',
  ],
  message: 'The server does not import the app.',
};
const APP = [DEV, PLATFORM, SERVER];
const SERVER_SIDE = [DEV, PLATFORM, APP_IMPORT];
const DOMAIN = [
  DEV,
  SERVER,
  {
    group: ['**/src/**', 'node:*', 'react*'],
    message: 'domain/ performs no I/O and does not import the app.',
  },
];

function forbidDomainLayers(...layers) {
  return {
    group: layers.map(layer => `../${layer}/**`),
    message: 'Imports go from features to scanning to ledger to common.',
  };
}

function forbidServerLayers(...names) {
  return {
    group: names.map(name => `**/${name}.js`),
    message: 'Imports go from routes to service to repository.',
  };
}

const LEDGER_TABLE_PATTERN =
  '/\\b(ledger_entries|stock_txns|stock_balances|stock_totals|stock_counts|item_valuations)\\b/';

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  globals: {atob: 'readonly', btoa: 'readonly', TextEncoder: 'readonly'},
  parserOptions: {ecmaVersion: 'latest'},
  ignorePatterns: ['dist', 'build', 'android', 'ios', '!.*.cjs', '!.ci'],
  rules: {
    curly: 'error',
    'no-bare-space': 'error',
    'no-directory-cycle': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
  },
  overrides: [
    {
      files: [
        '.ci/**',
        'server/**',
        'dev/**',
        'e2e/**',
        'bench/**',
        '*.test.js',
        '*.cjs',
      ],
      env: {node: true},
    },
    {
      files: ['web/**', 'src/platform/web/**', 'dev/**', 'e2e/**', 'bench/**'],
      env: {browser: true},
    },
    restrictImports(['./index.js', 'web/**'], [DEV, SERVER]),
    restrictImports(['server/**'], SERVER_SIDE),
    restrictImports(
      ['server/src/modules/**'],
      [...SERVER_SIDE, forbidServerLayers('routes')],
    ),
    restrictImports(
      [
        'server/src/modules/**/repository.js',
        'server/src/modules/ledger/queries/**',
      ],
      [...SERVER_SIDE, forbidServerLayers('routes', 'service')],
    ),
    {
      files: ['server/src/**'],
      excludedFiles: ['*.test.js', 'server/src/modules/ledger/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${LEDGER_TABLE_PATTERN}], TemplateElement[value.raw=${LEDGER_TABLE_PATTERN}]`,
            message: 'Only modules/ledger/ has SQL on ledger tables.',
          },
        ],
      },
    },
    {
      files: ['src/**/*.jsx'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'JSXOpeningElement[name.name=/^(ScrollView|FlatList|SectionList)$/]:not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
            message:
              'Set keyboardShouldPersistTaps. Without it, Android 7 to 10 drops taps while the scanner input has focus.',
          },
        ],
      },
    },
    restrictImports(['domain/**'], DOMAIN),
    restrictImports(
      ['domain/scanning/**'],
      [...DOMAIN, forbidDomainLayers('features')],
    ),
    restrictImports(
      ['domain/ledger/**'],
      [...DOMAIN, forbidDomainLayers('features', 'scanning')],
    ),
    restrictImports(
      ['domain/common/**'],
      [...DOMAIN, forbidDomainLayers('features', 'scanning', 'ledger')],
    ),
    restrictImports(['src/**'], [...APP, AXIOS]),
    restrictImports(
      ['src/components/**'],
      [...APP, AXIOS, forbidLayers('screens')],
    ),
    restrictImports(
      ['src/hooks/**'],
      [...APP, AXIOS, forbidLayers('screens', 'components')],
    ),
    restrictImports(
      ['src/redux/**'],
      [...APP, AXIOS, forbidLayers('screens', 'components', 'hooks')],
    ),
    restrictImports(
      ['src/services/**'],
      [...APP, forbidLayers('screens', 'components', 'hooks', 'redux')],
    ),
  ],
};
