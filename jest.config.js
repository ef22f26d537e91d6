const UNTRANSPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  '@openspacelabs',
  'standard-navigation',
  'immer',
  'mime',
  'react-redux',
];

module.exports = {
  globalSetup: './tests/support/prepareEngine.js',
  globalTeardown: './tests/support/removeEngine.js',
  testTimeout: 120000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      transformIgnorePatterns: ['node_modules/(?!mime/)'],
      testMatch: ['<rootDir>/tests/{engine,rules,saving,desktop,android}/*.test.js'],
    },
    {
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      testMatch: ['<rootDir>/tests/screens/*.test.js'],
      setupFiles: ['<rootDir>/tests/support/setUpScreens.js'],
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED.join('|')})/)`],
    },
  ],
};
