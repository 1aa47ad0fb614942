import type { LocalTime } from '../../domain/dates';
import type { ActionContext } from '../createActionContext';
import { RefusalError } from '../refusals';

export type NotificationToggle = 'reminders' | 'frostAlerts' | 'heatAlerts';
export type ReminderTimeField = 'putOutTime' | 'bringInTime';

export interface NotificationActions {
  /** Runs the alert check, after any check that is in progress. */
  syncNotifications(): Promise<void>;
  /** Resolves to true when permission is granted. */
  requestNotificationPermission(): Promise<boolean>;
  /** The toggle stays off when permission is denied. */
  setNotificationToggle(toggle: NotificationToggle, isEnabled: boolean): Promise<boolean>;
  setReminderTime(field: ReminderTimeField, time: LocalTime): Promise<boolean>;
}

export function createNotificationActions(context: ActionContext): NotificationActions {
  const { services, store, runProAction, commitSettings } = context;
  const { syncNotifications } = context.notificationSync;

  async function requestNotificationPermission(): Promise<boolean> {
    try {
      const notificationPermission = await services.pushGateway.register();
      store.setState({ notificationPermission });
      if (notificationPermission === 'denied') return false;
      void syncNotifications();
      return true;
    } catch (cause) {
      store.setState({ failure: { code: 'notificationFailed', cause } });
      return false;
    }
  }

  async function setNotificationToggle(
    toggle: NotificationToggle,
    isEnabled: boolean
  ): Promise<boolean> {
    const needsPermission = isEnabled && store.getState().garden.settings.isPro;
    if (needsPermission && !(await requestNotificationPermission())) return false;
    return runProAction(() => commitSettings({ [toggle]: isEnabled }));
  }

  function setReminderTime(field: ReminderTimeField, time: LocalTime): Promise<boolean> {
    return runProAction((garden) => {
      const settings = { ...garden.settings, [field]: time };
      if (settings.putOutTime >= settings.bringInTime) throw new RefusalError('reminderOrder');
      return commitSettings(settings);
    });
  }

  return {
    syncNotifications,
    requestNotificationPermission,
    setNotificationToggle,
    setReminderTime,
  };
}
