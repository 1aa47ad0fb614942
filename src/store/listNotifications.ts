import { groupTimers } from '../domain/groupTimers';
import { planNotifications } from '../domain/planNotifications';
import type { Garden } from '../domain/types/garden';
import { formatNotification } from '../i18n/formatNotification';
import type { Clock, ScheduledNotification } from '../services/types';

export interface DueNotification {
  notification: ScheduledNotification;
  /**
   * Decides what happens once dueAt has passed: an alert is sent late, a reminder is dropped, and
   * a timer that the system has not delivered yet stays scheduled.
   */
  category: 'alert' | 'reminder' | 'timer';
}

/** Returns every planned notification and timer with its text and its instant. */
export function listNotifications(garden: Garden, clock: Clock): DueNotification[] {
  const { units } = garden.settings;
  const plannedNotifications = planNotifications(garden).map(
    ({ id, date, time, content }): DueNotification => ({
      notification: {
        id,
        dueAt: clock.toInstant({ date, time }),
        ...formatNotification(content, units),
      },
      category:
        content.kind === 'frostAlert' || content.kind === 'heatAlert' ? 'alert' : 'reminder',
    })
  );
  const timerNotifications = groupTimers(garden.plants).map(
    ({ dueAt, plantNames }): DueNotification => ({
      notification: {
        id: `timer:${dueAt}`,
        dueAt,
        ...formatNotification({ kind: 'timer', plantNames }, units),
      },
      category: 'timer',
    })
  );
  return [...timerNotifications, ...plannedNotifications].sort(
    (first, second) => first.notification.dueAt - second.notification.dueAt
  );
}
