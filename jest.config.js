module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/mockNativeModules.ts',
  ],
  testTimeout: 60_000,
};
