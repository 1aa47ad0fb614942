const sharedConfig = {
  roots: ['<rootDir>/test'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/mockNativeModules.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/failOnConsoleOutput.ts'],
};

module.exports = {
  projects: [
    {
      ...sharedConfig,
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.{ts,tsx}', '!**/test/screens/android/**'],
    },
    {
      ...sharedConfig,
      preset: 'jest-expo/android',
      testMatch: [
        '**/test/acceptance/*.test.ts',
        '**/test/screens/android/*.test.ts',
        '**/test/screens/pickers.test.ts',
      ],
    },
  ],
  // The first render of a file also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
};
