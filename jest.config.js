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

/** By FILE_SYSTEM, which the volumes are then mounted with. fusefat loses a folder's files and a file's date in any rename. */
const LOGIC_TESTS = {
  own: '{engine,rules,saving,desktop,android}/*',
  exfat: '{mounted/*,engine/{filing,bin,deleting,folders}}',
  fat32: '{mounted/*,engine/deleting}',
};

module.exports = {
  globalSetup: './tests/support/prepareEngine.js',
  globalTeardown: './tests/support/removeEngine.js',
  testTimeout: 300000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      transformIgnorePatterns: ['node_modules/(?!mime/)'],
      testMatch: [`<rootDir>/tests/${LOGIC_TESTS[process.env.FILE_SYSTEM ?? 'own']}.test.js`],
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
