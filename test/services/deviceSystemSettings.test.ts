import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import { createDeviceSystemSettings } from '../../src/services/deviceSystemSettings';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

it.each([
  ['fahrenheit', 'fahrenheit'],
  ['celsius', 'celsius'],
  [null, 'celsius'],
])('maps temperatureUnit %s to %s', (temperatureUnit, expectedUnits) => {
  getLocales.mockReturnValue([{ temperatureUnit }]);

  expect(createDeviceSystemSettings().getUnits()).toBe(expectedUnits);
});

it.each([
  [false, false],
  [true, true],
  [null, true],
])('maps uses24hourClock %s to %s', (uses24hourClock, expected) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);

  expect(createDeviceSystemSettings().uses24HourClock()).toBe(expected);
});

it.each([
  ['android', 30, false],
  ['android', 31, true],
  ['ios', '31.0', false],
])('on %s %s sets hasExactAlarmSetting to %s', (os, version, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(createDeviceSystemSettings().hasExactAlarmSetting).toBe(expected);
});

it('opens the system settings of the app', async () => {
  await createDeviceSystemSettings().openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the exact alarm settings', async () => {
  await createDeviceSystemSettings().openExactAlarmSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
