import { Mutex } from 'async-mutex';
import isDeepEqual from 'fast-deep-equal';
import { DAY_MS } from '../domain/dates';
import type { ScheduledNotification, Services } from '../services/types';
import {
  deleteAlertRecord,
  readSentAlertIds,
  saveAlertRecord,
} from '../storage/repositories/alertRepository';
import { type DueNotification, listNotifications } from './listNotifications';
import type { StateStore } from './plannerState';

// Covers today's alerts after any change of time zone.
const SENT_ALERT_WINDOW_MS = 3 * DAY_MS;

export interface NotificationSync {
  /** Makes the scheduled notifications match the garden. Never rejects: it sets state.failure. */
  syncNotifications(): Promise<void>;
  /** Runs task while no sync is in progress. */
  runExclusive(task: () => Promise<void>): Promise<void>;
}

export function createNotificationSync(services: Services, store: StateStore): NotificationSync {
  const { clock, database, notificationScheduler, pushGateway } = services;
  const mutex = new Mutex();
  // The content scheduled since launch, so that an unchanged notification is not scheduled again.
  const scheduledById = new Map<string, ScheduledNotification>();

  async function cancelNotification(id: string): Promise<void> {
    await notificationScheduler.cancelNotification(id);
    scheduledById.delete(id);
    await database.runExclusive((connection) => deleteAlertRecord(connection, id));
  }

  async function scheduleNotification({ notification, category }: DueNotification): Promise<void> {
    const { id, dueAt } = notification;
    await notificationScheduler.scheduleNotification(notification);
    if (category === 'alert') {
      await database.runExclusive((connection) => saveAlertRecord(connection, id, dueAt));
    }
    scheduledById.set(id, notification);
  }

  async function sendLateAlert({ id, title, body }: ScheduledNotification): Promise<void> {
    await notificationScheduler.cancelNotification(id);
    await pushGateway.send({ id, title, body });
    await database.runExclusive((connection) => saveAlertRecord(connection, id, clock.getNow()));
  }

  async function applyNotifications(dueNotifications: DueNotification[]): Promise<void> {
    const scheduledIds = await notificationScheduler.getScheduledIds();
    const dueIds = dueNotifications.map(({ notification }) => notification.id);
    for (const id of scheduledIds) {
      if (!dueIds.includes(id)) await cancelNotification(id);
    }

    const now = clock.getNow();
    const sentAlertIds = await database.runExclusive((connection) =>
      readSentAlertIds(connection, now - SENT_ALERT_WINDOW_MS, now)
    );
    for (const dueNotification of dueNotifications) {
      const { notification, category } = dueNotification;
      const { id, dueAt } = notification;
      const isUnchanged =
        scheduledIds.includes(id) && isDeepEqual(scheduledById.get(id), notification);
      if (isUnchanged || sentAlertIds.includes(id)) continue;

      if (dueAt > now) await scheduleNotification(dueNotification);
      else if (category === 'alert') await sendLateAlert(notification);
      else if (category === 'reminder' && scheduledIds.includes(id)) await cancelNotification(id);
    }
  }

  async function syncNotifications(): Promise<void> {
    try {
      await mutex.runExclusive(async () => {
        const notificationPermission = await notificationScheduler.getPermission();
        store.setState({ notificationPermission });
        const isGranted = notificationPermission === 'granted';
        await applyNotifications(
          isGranted ? listNotifications(store.getState().garden, clock) : []
        );
      });
    } catch (cause) {
      store.setState({ failure: { code: 'notificationFailed', cause } });
    }
  }

  return { syncNotifications, runExclusive: (task) => mutex.runExclusive(task) };
}
