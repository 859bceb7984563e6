const SHIPPED_UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  '@reduxjs',
  'react-redux',
  'immer',
  'i18n-js',
  'make-plural',
  'adhan',
  'p-limit',
  'yocto-queue',
];

const project = (displayName, preset, tests) => ({
  displayName,
  preset,
  // core/ and client/ lie outside the app, and take their packages from it as they do under Metro.
  modulePaths: ['<rootDir>/node_modules'],
  moduleNameMapper: { '^(adhan|moment|moment-hijri|moment-timezone|yup)$': '<rootDir>/node_modules/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  setupFiles: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${SHIPPED_UNTRANSPILED.join('|')})`,
    '/react-native-reanimated/plugin/',
  ],
  testMatch: [`<rootDir>/__tests__/${tests}`],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    // One project for iOS, since each compiles React Native for itself.
    project('ios', 'jest-expo/ios', '**/*.test.js'),
    project('android', 'jest-expo/android', 'live/**/*.test.js'),
  ],
};
