module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/{src,test/app}/**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@d11|@formatjs|@notifee|@shopify|standard-navigation))',
  ],
  clearMocks: true,
  testTimeout: 60_000,
};
