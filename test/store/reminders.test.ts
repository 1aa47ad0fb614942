import { HOUR_MS } from '../../src/domain/dates';
import { addSeedPlant, launchStore, relaunchStore, waitUntilIdle } from '../support/launchStore';
import { getFailureCode, listScheduled, resumeAfter } from '../support/storeHelpers';

const launchWithReminders = (options = {}) =>
  launchStore({ isPro: true, plants: [{}], ...options });

const listDueTimes = (app, idPrefix) =>
  listScheduled(app, idPrefix).map(({ dueAt }) => new Date(dueAt).toISOString());

describe('reminders', () => {
  it('groups 12 plants into two reminders a date and a last prompt to open the app', async () => {
    const app = await launchWithReminders({ plants: Array(12).fill({}) });

    expect(app.notifications.getScheduled()).toHaveLength(15);
    expect(listScheduled(app, 'openAppPrompt')).toMatchObject([{ id: 'openAppPrompt:2027-05-17' }]);
  });

  it.each([
    ['2027-03-14', '2027-03-13T12:00:00-08:00', '2027-03-14T16:00:00.000Z'],
    ['2027-11-07', '2027-11-06T12:00:00-07:00', '2027-11-07T17:00:00.000Z'],
  ])('stays at 09:00 local time when the clocks change on %s', async (date, now, expectedTime) => {
    const app = await launchWithReminders({ now });

    expect(listDueTimes(app, `putOutReminder:${date}`)).toEqual([expectedTime]);
  });

  it('moves to 09:00 in a new time zone', async () => {
    const app = await launchWithReminders();
    app.clock.setTimeZone('America/New_York');

    await resumeAfter(app, 0);

    expect(listDueTimes(app, 'putOutReminder:2027-05-12')).toEqual(['2027-05-12T13:00:00.000Z']);
  });

  it('follows a new reminder time', async () => {
    const app = await launchWithReminders();

    await app.actions.setReminderTime('putOutTime', '10:30');
    await waitUntilIdle();

    expect(listDueTimes(app, 'putOutReminder:2027-05-11')).toEqual(['2027-05-11T17:30:00.000Z']);
  });

  it.each([
    ['putOutTime', '18:00'],
    ['bringInTime', '08:00'],
  ])('refuses a %s of %s, which is out of order', async (field, time) => {
    const app = await launchWithReminders();

    expect(await app.actions.setReminderTime(field, time)).toBe(false);
    expect(getFailureCode(app)).toBe('reminderOrder');
  });

  it('leaves only the prompt to open the app when turned off', async () => {
    const app = await launchWithReminders();

    await app.actions.setNotificationToggle('reminders', false);
    await waitUntilIdle();

    expect(app.notifications.getScheduled()).toMatchObject([{ id: 'openAppPrompt:2027-05-17' }]);
  });

  it('does not schedule an unchanged reminder again', async () => {
    const app = await launchWithReminders();
    const scheduleSpy = jest.spyOn(app.services.notificationScheduler, 'scheduleNotification');

    await app.actions.syncNotifications();

    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it('cancels an overdue reminder that the system has not delivered', async () => {
    const app = await launchWithReminders();
    const scheduler = app.services.notificationScheduler;
    const scheduledIds = await scheduler.getScheduledIds();
    jest.spyOn(scheduler, 'getScheduledIds').mockResolvedValue(scheduledIds);
    const cancelSpy = jest.spyOn(scheduler, 'cancelNotification');

    await resumeAfter(app, 2 * HOUR_MS);

    expect(cancelSpy.mock.calls).toEqual([['putOutReminder:2027-05-11']]);
  });

  it('reports a scheduling failure and keeps the change that caused it', async () => {
    const app = await launchStore({ isPro: true, isSchedulingFailing: true });

    await addSeedPlant(app.store);
    const relaunchedApp = await relaunchStore(app);

    expect(getFailureCode(app)).toBe('notificationFailed');
    expect(relaunchedApp.getPlant().name).toBe('Tomato');
  });
});

describe('notification permission', () => {
  it('keeps reminders off when it is denied', async () => {
    const app = await launchWithReminders({ notificationPermission: 'denied' });

    expect(await app.actions.setNotificationToggle('reminders', true)).toBe(false);
    expect(app.getGarden().settings.reminders).toBe(false);
  });

  it('is read again on return to the foreground', async () => {
    const app = await launchWithReminders();
    app.devSettings.setState({ notificationPermission: 'denied' });

    await resumeAfter(app, 0);

    expect(app.store.getState().notificationPermission).toBe('denied');
    expect(app.notifications.getScheduled()).toEqual([]);
  });

  it('is not requested for a toggle that needs Pro', async () => {
    const app = await launchStore();

    await app.actions.setNotificationToggle('reminders', true);

    expect(app.pushGateway.registerCallCount).toBe(0);
  });

  it('reports a request that fails', async () => {
    const app = await launchStore();
    jest.spyOn(app.pushGateway, 'register').mockRejectedValue(new Error('Channel creation failed'));

    expect(await app.actions.requestNotificationPermission()).toBe(false);
    expect(getFailureCode(app)).toBe('notificationFailed');
  });

  it.each(['openAppSettings', 'openExactAlarmSettings'])('reports that %s failed', async (name) => {
    const app = await launchStore();
    app.systemSettings[name].mockRejectedValue(new Error('No activity handles the intent'));

    await app.actions[name]();

    expect(getFailureCode(app)).toBe('systemSettingsFailed');
  });
});
