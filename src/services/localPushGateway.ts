import * as Notifications from 'expo-notifications';
import {
  CHANNEL_ID,
  createNotificationChannel,
  getNotificationPermission,
  submitNotification,
} from './localNotifications';
import type { PushGateway } from './types';

/** Presents local notifications. It requests no push token and contacts no server. */
export function createLocalPushGateway(): PushGateway {
  return {
    register: async () => {
      // Android 13 and later show the permission prompt only after a channel exists.
      await createNotificationChannel();
      const permission = await getNotificationPermission();
      if (permission !== 'undetermined') return permission;

      const { granted } = await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted ? 'granted' : 'denied';
    },
    // A trigger without a type fires immediately.
    send: (message) => submitNotification(message, { channelId: CHANNEL_ID }),
  };
}
