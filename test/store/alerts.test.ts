import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { launchStore, relaunchStore, waitUntilIdle } from '../support/launchStore';
import {
  changeForecast,
  getFailureCode,
  listDeliveredIds,
  listScheduled,
  resumeAfter,
} from '../support/storeHelpers';

const FROST_ALERT_ID = 'frostAlert:2027-05-11';
const EVENING = '2027-05-11T19:00:00-07:00';
const THREE_PLANTS = [{ name: 'Tomato' }, { name: 'Basil' }, { name: 'Pepper' }];

const launchBeforeColdNight = (options = {}) =>
  launchStore({ isPro: true, forecast: 'low3', plants: THREE_PLANTS, ...options });

describe('a scheduled alert', () => {
  it('counts three trays, and no window plant, 2 hours before the bring-in time', async () => {
    const plants = [...THREE_PLANTS, { moveType: 'windowChange' }];
    const app = await launchBeforeColdNight({ plants });

    expect(listScheduled(app, FROST_ALERT_ID)).toMatchObject([
      { title: 'Bring 3 plants in tonight', dueAt: Date.parse('2027-05-11T16:00:00-07:00') },
    ]);
  });

  it('says 2 after one of three plants is deleted', async () => {
    const app = await launchBeforeColdNight();

    await app.actions.deletePlant(app.getPlant().id);
    await waitUntilIdle();

    expect(listScheduled(app, FROST_ALERT_ID)[0].title).toBe('Bring 2 plants in tonight');
  });

  it('outlasts the put-out reminder when all plants are done early', async () => {
    const app = await launchBeforeColdNight();

    await app.actions.setOutcome(app.getPlantIds(), 'done');
    await resumeAfter(app, 9 * HOUR_MS);

    expect(listDeliveredIds(app)).toEqual([FROST_ALERT_ID]);
  });

  it('is cancelled when the forecast turns mild', async () => {
    const app = await launchBeforeColdNight();

    await changeForecast(app, 'mild');

    expect(listScheduled(app, 'frostAlert')).toEqual([]);
  });

  it('follows a change of units', async () => {
    const app = await launchBeforeColdNight();

    await app.actions.setUnits('fahrenheit');
    await waitUntilIdle();

    expect(listScheduled(app, FROST_ALERT_ID)[0].body).toMatch(/37\s?°F/);
  });

  it('warns of heat at the put-out time', async () => {
    const app = await launchStore({ isPro: true, forecast: 'heat', plants: [{}] });

    expect(listScheduled(app, 'heatAlert')[0].dueAt).toBe(Date.parse('2027-05-11T09:00:00-07:00'));
  });

  it('includes a plant that was completed yesterday', async () => {
    const app = await launchBeforeColdNight({ plants: [{ currentDay: 10 }] });
    await app.actions.setOutcome(app.getPlantIds(), 'done');

    await resumeAfter(app);

    expect(listScheduled(app, 'frostAlert')[0].title).toBe('Cover Tomato or bring it in tonight');
  });

  it('excludes a completed plant after its aftercare is ended', async () => {
    const app = await launchBeforeColdNight({ plants: [{}] });
    await app.actions.completePlant(app.getPlant().id);

    await app.actions.endAftercare(app.getPlant().id);
    await waitUntilIdle();

    expect(app.notifications.getScheduled()).toEqual([]);
  });

  it('is not blocked by an earlier notification that fails', async () => {
    const app = await launchBeforeColdNight({ forecast: 'heat' });
    jest
      .spyOn(app.services.notificationScheduler, 'scheduleNotification')
      .mockRejectedValueOnce(new Error('dueAt must be in the future'));

    await changeForecast(app, 'low3');

    expect(listScheduled(app, 'frostAlert')).toHaveLength(7);
    expect(getFailureCode(app)).toBe('notificationFailed');
  });

  it('is not blocked by a full disk', async () => {
    const app = await launchBeforeColdNight();
    await app.services.notificationScheduler.clearNotifications();
    app.devSettings.setState({ databaseFault: 'failingWrites' });

    await app.actions.syncNotifications();

    expect(listScheduled(app, 'frostAlert')).toHaveLength(7);
  });

  it('is not repeated when the bring-in time moves after its delivery', async () => {
    const app = await launchBeforeColdNight();
    await resumeAfter(app, 9 * HOUR_MS);

    await app.actions.setReminderTime('bringInTime', '21:00');
    await waitUntilIdle();

    expect(listScheduled(app, FROST_ALERT_ID)).toEqual([]);
  });
});

describe('a late alert', () => {
  it('is sent once, with no missed reminder, when the app opens five times', async () => {
    const app = await launchBeforeColdNight({ now: EVENING });

    for (let launchCount = 1; launchCount < 5; launchCount += 1) await relaunchStore(app);

    expect(listDeliveredIds(app)).toEqual([FROST_ALERT_ID]);
  });

  it('is not sent after the scheduled alert was delivered', async () => {
    const app = await launchBeforeColdNight();
    app.clock.setNow(EVENING);

    await relaunchStore(app);

    expect(app.pushGateway.sentMessages).toEqual([]);
  });

  it('is not repeated after the clock is set back', async () => {
    const app = await launchBeforeColdNight({ now: EVENING });

    await resumeAfter(app, -MINUTE_MS);

    expect(app.pushGateway.sentMessages).toHaveLength(1);
  });

  it.each([
    ['the app cancelled', false],
    ['the system discarded', true],
  ])('replaces a scheduled alert that %s', async (_description, isDiscarded) => {
    const app = await launchBeforeColdNight();
    if (isDiscarded) await app.services.notificationScheduler.clearNotifications();
    await changeForecast(app, 'mild');
    app.clock.setNow(EVENING);

    await changeForecast(app, 'frost');

    expect(app.pushGateway.sentMessages).toMatchObject([{ title: 'Bring 3 plants in tonight' }]);
  });

  it('is sent by the next check after it failed', async () => {
    const app = await launchBeforeColdNight({ now: EVENING, isSchedulingFailing: true });
    app.devSettings.setState({ isSchedulingFailing: false });

    await app.actions.syncNotifications();

    expect(listDeliveredIds(app)).toEqual([FROST_ALERT_ID]);
  });
});
