// Packages that React Native resolves to ES modules or Flow sources.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@noble',
  '@react-navigation',
  '@reduxjs',
  'color',
  'd3-',
  'immer',
  'internmap',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  // *.test.js files run on node:test.
  testMatch: ['**/*.test.jsx'],
  testTimeout: 600_000,
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/dev/app/native/jestSetup.js',
  ],
  transform: {
    '\\.(jsx|mjs)$': 'babel-jest',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
  ],
};
