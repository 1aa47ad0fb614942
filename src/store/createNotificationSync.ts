import { Mutex } from 'async-mutex';
import isDeepEqual from 'fast-deep-equal';
import { DAY_MS } from '../domain/dates';
import type { ScheduledNotification, Services } from '../services/types';
import {
  deleteAlertRecord,
  readAlertRecords,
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
  // A sync reads the garden after it starts, so all calls before its start can share it.
  let queuedSync: Promise<void> | null = null;

  function reportFailure(cause: unknown): void {
    store.setState({ failure: { code: 'notificationFailed', cause } });
  }

  async function cancelNotification(id: string): Promise<void> {
    await notificationScheduler.cancelNotification(id);
    scheduledById.delete(id);
  }

  async function submitNotification({ notification, category }: DueNotification): Promise<void> {
    const { dueAt, ...message } = notification;
    if (dueAt > clock.getNow()) {
      await notificationScheduler.scheduleNotification(notification);
    } else if (category === 'alert') {
      await notificationScheduler.cancelNotification(message.id);
      await pushGateway.send(message);
    }
    if (category === 'alert') {
      await database.runExclusive((connection) => saveAlertRecord(connection, message.id, dueAt));
    }
    scheduledById.set(message.id, notification);
  }

  /** Reports a step that fails and continues, so that no failure blocks a later frost alert. */
  async function applyNotifications(notifications: DueNotification[]): Promise<void> {
    const scheduledIds = await notificationScheduler.getScheduledIds();
    const now = clock.getNow();
    const alertRecords = await database.runExclusive((connection) =>
      readAlertRecords(connection, now - SENT_ALERT_WINDOW_MS)
    );
    const dueNotifications = notifications.filter(
      ({ notification, category }) => category !== 'reminder' || notification.dueAt > now
    );
    const dueIds = dueNotifications.map(({ notification }) => notification.id);

    for (const id of scheduledIds) {
      if (!dueIds.includes(id)) await cancelNotification(id).catch(reportFailure);
    }

    for (const { id, dueAt } of alertRecords) {
      const isDelivered = dueAt <= now && !scheduledIds.includes(id);
      if (isDelivered || dueIds.includes(id)) continue;
      await database
        .runExclusive((connection) => deleteAlertRecord(connection, id))
        .catch(reportFailure);
    }

    for (const dueNotification of dueNotifications) {
      const { id } = dueNotification.notification;
      const isSent = alertRecords.some((record) => record.id === id && record.dueAt <= now);
      const isUnchanged =
        scheduledIds.includes(id) &&
        isDeepEqual(scheduledById.get(id), dueNotification.notification);
      if (!isSent && !isUnchanged) await submitNotification(dueNotification).catch(reportFailure);
    }
  }

  async function runSync(): Promise<void> {
    queuedSync = null;
    const notificationPermission = await notificationScheduler.getPermission();
    store.setState({ notificationPermission });
    const isGranted = notificationPermission === 'granted';
    await applyNotifications(isGranted ? listNotifications(store.getState().garden, clock) : []);
  }

  async function syncNotifications(): Promise<void> {
    // A garden that was not loaded is empty, so a sync would cancel every notification.
    if (store.getState().launchStatus !== 'ready') return;
    queuedSync ??= mutex.runExclusive(runSync).catch(reportFailure);
    await queuedSync;
  }

  return { syncNotifications, runExclusive: (task) => mutex.runExclusive(task) };
}
