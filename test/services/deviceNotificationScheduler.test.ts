import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotificationScheduler } from '../../src/services/deviceNotificationScheduler';

jest.mock('expo-notifications');

const NOTIFICATION = {
  id: 'frostAlert:2027-05-14',
  title: 'Bring 3 plants in tonight',
  body: 'Low of 3°',
  dueAt: 1_810_335_600_000,
};
const removeSubscription = jest.fn();
let scheduler;

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.addNotificationResponseReceivedListener.mockReturnValue({
    remove: removeSubscription,
  });
  scheduler = createDeviceNotificationScheduler();
});

afterEach(() => jest.restoreAllMocks());

it('presents foreground notifications with a banner and sound', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedPermission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

it('schedules with the id as identifier and a date trigger', async () => {
  await scheduler.scheduleNotification(NOTIFICATION);

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'frostAlert:2027-05-14',
    content: { title: 'Bring 3 plants in tonight', body: 'Low of 3°', sound: true },
    trigger: { type: 'date', date: 1_810_335_600_000, channelId: 'plant-care' },
  });
});

it('creates the Android channel before scheduling', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await scheduler.scheduleNotification(NOTIFICATION);

  expect(Notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    Notifications.scheduleNotificationAsync.mock.invocationCallOrder[0]
  );
});

it('rejects when the system refuses a notification', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValue(new Error('native failure'));

  await expect(scheduler.scheduleNotification(NOTIFICATION)).rejects.toThrow('native failure');
});

it('lists the scheduled ids', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'timer' }]);

  expect(await scheduler.getScheduledIds()).toEqual(['timer']);
});

it('cancels by id', async () => {
  await scheduler.cancelNotification('timer');

  expect(Notifications.cancelScheduledNotificationAsync.mock.calls).toEqual([['timer']]);
});

it('clears scheduled and delivered notifications', async () => {
  await scheduler.clearNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

describe('addTapListener', () => {
  const listener = jest.fn();

  it('reports no tap after an ordinary launch', () => {
    Notifications.getLastNotificationResponse.mockReturnValue(null);

    scheduler.addTapListener(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the tap that launched the app only once', () => {
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: {} });
    Notifications.clearLastNotificationResponse.mockImplementation(() =>
      Notifications.getLastNotificationResponse.mockReturnValue(null)
    );

    scheduler.addTapListener(listener);
    scheduler.addTapListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports a tap while the app runs', () => {
    scheduler.addTapListener(listener);
    const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ notification: {} });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('returns a function that removes the subscription', () => {
    const removeListener = scheduler.addTapListener(listener);

    removeListener();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  });
});
