import * as Notifications from 'expo-notifications';
import { CHANNEL_ID, getNotificationPermission, submitNotification } from './localNotifications';
import type { NotificationScheduler, ScheduledNotification } from './types';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android hides the banner when shouldPlaySound is false.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function getScheduledIds(): Promise<string[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  return submitNotification(notification, {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: notification.dueAt,
    channelId: CHANNEL_ID,
  });
}

async function clearNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

function addTapListener(listener: () => void): () => void {
  function handleTap(): void {
    // An uncleared response would reach the next listener as a tap that launched the app.
    Notifications.clearLastNotificationResponse();
    listener();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  if (Notifications.getLastNotificationResponse()) handleTap();
  return () => subscription.remove();
}

/** Also installs the handler that presents notifications while the app is in the foreground. */
export function createDeviceNotificationScheduler(): NotificationScheduler {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission: getNotificationPermission,
    getScheduledIds,
    scheduleNotification,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    clearNotifications,
    addTapListener,
  };
}
