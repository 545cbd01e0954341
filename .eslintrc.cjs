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

const APP = [DEV, PLATFORM, SERVER];

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  globals: {TextEncoder: 'readonly'},
  parserOptions: {ecmaVersion: 'latest'},
  ignorePatterns: ['dist', 'build', 'android', 'ios', '!.*.cjs', '!.ci'],
  rules: {
    curly: 'error',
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
    restrictImports(['./index.js', 'web/**', 'server/src/**'], [DEV]),
    restrictImports(
      ['server/src/modules/*/repository.js'],
      [
        DEV,
        {
          group: ['**/service.js', '**/routes.js'],
          message: 'Imports go from routes to service to repository.',
        },
      ],
    ),
    restrictImports(
      ['domain/**'],
      [
        DEV,
        SERVER,
        {
          group: ['**/src/**', 'node:*', 'react*'],
          message: 'domain/ performs no I/O and does not import the app.',
        },
      ],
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
