import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Platform } from 'react-native';
import type { SystemSettings } from './types';

const ANDROID_12_API_LEVEL = 31;
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

export function createDeviceSystemSettings(): SystemSettings {
  return {
    getUnits: () => getLocales()[0].temperatureUnit ?? 'celsius',
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
    openAppSettings: () => Linking.openSettings(),
    hasExactAlarmSetting: Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL,
    openExactAlarmSettings: () => Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION),
  };
}
