// The expected dates and clock changes in the tests are those of Germany and Austria.
process.env.TZ = 'Europe/Berlin';

const ESM_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@rneui',
  '@shopify/flash-list',
  '@wuba',
  '@notifee',
  '@dr.pogodin',
  '@reduxjs/toolkit',
  'expo.*',
  'immer',
  'react-freeze',
  'react-redux',
  'nanoid',
  'standard-navigation',
  'react-error-boundary',
  'bwip-js',
  'echarts',
  'zrender',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: '<rootDir>/test/setup/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/environment.ts'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  // The first test that loads bwip-js or ECharts waits for Babel on a cold cache.
  testTimeout: 120000,
};
