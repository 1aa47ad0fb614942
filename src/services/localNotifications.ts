import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { translate } from '../i18n/translate';
import type { NotificationMessage, NotificationPermission } from './types';

export const CHANNEL_ID = 'plant-care';

/** Idempotent. An existing channel keeps the settings that the user changed. */
export async function createNotificationChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: translate('notifications.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  // The status field is unusable: Android 13 and later report 'denied' before the first prompt.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export async function submitNotification(
  { id, title, body }: NotificationMessage,
  trigger: Notifications.NotificationTriggerInput
): Promise<void> {
  // Android 12 and earlier grant permission at install, so PushGateway.register may not have run.
  await createNotificationChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger,
  });
}
