jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock')
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
// jest-expo reports Expo Go, where importing expo-notifications logs a warning about remote push.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const { default: nativeModules } = jest.requireMock(
  'react-native/Libraries/BatchedBridge/NativeModules'
);
// The preset reports version 1000, for which React Navigation reads a deprecated API.
const [major, minor, patch] = jest
  .requireActual('react-native/package.json')
  .version.split('.')
  .map(Number);
nativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: { major, minor, patch },
});
// The date and time dialogs of Android.
nativeModules.RNCDatePicker = { open: jest.fn(), dismiss: jest.fn() };
nativeModules.RNCTimePicker = { open: jest.fn(), dismiss: jest.fn() };
nativeModules.RNCMaterialDatePicker = {};
nativeModules.RNCMaterialTimePicker = {};
