import { HOUR_MS } from '../../../src/domain/dates';
import { createTestEnvironment } from '../../support/createTestEnvironment';

const NOW = Date.parse('2027-05-11T14:40:00Z');
const MESSAGE = { id: 'frostAlert:2027-05-11', title: 'Bring 1 plant in tonight', body: 'Basil' };
const NOTIFICATION = { ...MESSAGE, dueAt: NOW + HOUR_MS };
let clock, devSettings, notifications, pushGateway, scheduler;

beforeEach(() => {
  ({ clock, devSettings, notifications, pushGateway } = createTestEnvironment());
  scheduler = notifications.notificationScheduler;
});

describe('a scheduled notification', () => {
  beforeEach(() => scheduler.scheduleNotification(NOTIFICATION));

  it('is pending before dueAt', async () => {
    clock.advanceBy(HOUR_MS - 1);

    expect(await scheduler.getScheduledIds()).toEqual(['frostAlert:2027-05-11']);
  });

  it('moves to the delivered list at dueAt', () => {
    devSettings.setState({ clockOffsetMs: HOUR_MS });

    expect(notifications.getScheduled()).toEqual([]);
    expect(notifications.getDelivered()).toEqual([NOTIFICATION]);
  });

  it('is replaced by one with the same id', async () => {
    await scheduler.scheduleNotification({ ...NOTIFICATION, body: 'Mint' });

    expect(notifications.getScheduled()).toMatchObject([{ body: 'Mint' }]);
  });

  it('is not delivered after a cancellation', async () => {
    await scheduler.cancelNotification(NOTIFICATION.id);
    clock.advanceBy(HOUR_MS);

    expect(notifications.getDelivered()).toEqual([]);
  });

  it('stays delivered after a late cancellation', async () => {
    clock.advanceBy(HOUR_MS);
    await scheduler.cancelNotification(NOTIFICATION.id);

    expect(notifications.getDelivered()).toEqual([NOTIFICATION]);
  });

  it('is cleared together with the delivered ones', async () => {
    await pushGateway.send(MESSAGE);

    await scheduler.clearNotifications();

    expect([...notifications.getScheduled(), ...notifications.getDelivered()]).toEqual([]);
  });
});

it('rejects a dueAt that is not in the future', async () => {
  await expect(scheduler.scheduleNotification({ ...MESSAGE, dueAt: NOW })).rejects.toThrow(
    RangeError
  );
});

it('rejects new notifications while isSchedulingFailing is true', async () => {
  devSettings.setState({ isSchedulingFailing: true });

  await expect(scheduler.scheduleNotification(NOTIFICATION)).rejects.toThrow('Cannot schedule');
  await expect(pushGateway.send(MESSAGE)).rejects.toThrow('Cannot schedule');
});

it('delivers a sent message immediately', async () => {
  await pushGateway.send(MESSAGE);

  expect(notifications.getDelivered()).toEqual([{ ...MESSAGE, dueAt: NOW }]);
});

it('records the calls to the push gateway', async () => {
  await pushGateway.register();
  await pushGateway.send(MESSAGE);

  expect(pushGateway).toMatchObject({ registerCallCount: 1, sentMessages: [MESSAGE] });
});

it('starts with an undetermined permission', async () => {
  expect(await scheduler.getPermission()).toBe('undetermined');
});

it.each([
  ['undetermined', 'granted'],
  ['denied', 'denied'],
])('registers a permission of %s as %s', async (notificationPermission, expectedPermission) => {
  devSettings.setState({ notificationPermission });

  expect(await pushGateway.register()).toBe(expectedPermission);
  expect(await scheduler.getPermission()).toBe(expectedPermission);
});

it('reports taps until the listener is removed', () => {
  const listener = jest.fn();
  const removeListener = scheduler.addTapListener(listener);

  notifications.tapNotification();
  removeListener();
  notifications.tapNotification();

  expect(listener).toHaveBeenCalledTimes(1);
});
