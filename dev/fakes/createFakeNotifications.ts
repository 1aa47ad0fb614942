import type {
  Clock,
  NotificationPermission,
  NotificationScheduler,
  PushGateway,
  ScheduledNotification,
} from '../../src/services/types';
import type { DevSettingsStore } from '../devSettings';

export interface FakeNotifications {
  notificationScheduler: NotificationScheduler;
  pushGateway: PushGateway;
  /** Returns the notifications that are not yet due, earliest first. */
  getScheduled(): ScheduledNotification[];
  /** Returns every delivery in order, repeated ids included. A sent message is due when sent. */
  getDelivered(): ScheduledNotification[];
  tapNotification(): void;
}

export function createFakeNotifications(
  settingsStore: DevSettingsStore,
  clock: Clock
): FakeNotifications {
  let scheduled: ScheduledNotification[] = [];
  let delivered: ScheduledNotification[] = [];
  const tapListeners = new Set<() => void>();

  /** Runs before each access to the lists, because clock emits no event when it advances. */
  function deliverDueNotifications(): void {
    const now = clock.getNow();
    delivered = [...delivered, ...scheduled.filter(({ dueAt }) => dueAt <= now)];
    scheduled = scheduled.filter(({ dueAt }) => dueAt > now);
  }

  function getScheduled(): ScheduledNotification[] {
    deliverDueNotifications();
    return scheduled;
  }

  function getDelivered(): ScheduledNotification[] {
    deliverDueNotifications();
    return delivered;
  }

  function getPermission(): NotificationPermission {
    const { notificationPermission } = settingsStore.getState();
    return notificationPermission === 'device' ? 'undetermined' : notificationPermission;
  }

  function throwIfSchedulingFails(id: string): void {
    if (settingsStore.getState().isSchedulingFailing) {
      throw new Error(`Cannot schedule ${id}: isSchedulingFailing is true`);
    }
  }

  function removeScheduled(id: string): void {
    scheduled = getScheduled().filter((notification) => notification.id !== id);
  }

  const notificationScheduler: NotificationScheduler = {
    getPermission: async () => getPermission(),
    getScheduledIds: async () => getScheduled().map(({ id }) => id),
    scheduleNotification: async (notification) => {
      throwIfSchedulingFails(notification.id);
      const now = clock.getNow();
      if (notification.dueAt <= now) {
        throw new RangeError(`dueAt must be after ${now}, got ${notification.dueAt}`);
      }
      removeScheduled(notification.id);
      scheduled = [...scheduled, notification].sort((first, second) => first.dueAt - second.dueAt);
    },
    cancelNotification: async (id) => removeScheduled(id),
    clearNotifications: async () => {
      scheduled = [];
      delivered = [];
    },
    addTapListener: (listener) => {
      tapListeners.add(listener);
      return () => {
        tapListeners.delete(listener);
      };
    },
  };

  const pushGateway: PushGateway = {
    register: async () => {
      if (getPermission() === 'denied') return 'denied';
      settingsStore.setState({ notificationPermission: 'granted' });
      return 'granted';
    },
    send: async (message) => {
      throwIfSchedulingFails(message.id);
      delivered = [...getDelivered(), { ...message, dueAt: clock.getNow() }];
    },
  };

  return {
    notificationScheduler,
    pushGateway,
    getScheduled,
    getDelivered,
    tapNotification: () => tapListeners.forEach((listener) => listener()),
  };
}
