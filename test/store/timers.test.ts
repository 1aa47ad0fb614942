import { HOUR_MS, MINUTE_MS } from '../../src/domain/dates';
import { getTimer } from '../../src/domain/exposureTimer';
import { launchStore, relaunchStore, waitUntilIdle } from '../support/launchStore';
import { changeForecast, listScheduled, resumeAfter } from '../support/storeHelpers';

const STARTED_AT = Date.parse('2027-05-11T07:40:00-07:00');
const ENDS_AT = Date.parse('2027-05-11T10:40:00-07:00');

async function launchWithTimers(options = {}) {
  const app = await launchStore({ plants: [{ currentDay: 4 }], ...options });
  await app.actions.startTimers(app.getPlantIds());
  await waitUntilIdle();
  return app;
}

describe('an exposure timer', () => {
  it('notifies a free user when the minutes end', async () => {
    const app = await launchWithTimers();

    expect(app.notifications.getScheduled()).toMatchObject([{ dueAt: ENDS_AT }]);
  });

  it('has one notification for plants that are due together', async () => {
    const app = await launchWithTimers({ isPro: true, plants: [{}, {}, { currentDay: 4 }] });

    expect(listScheduled(app, 'timer').map(({ title }) => title)).toEqual([
      "Time's up for 2 plants",
      "Time's up for 1 plant",
    ]);
  });

  it.each([1, 4])('keeps its times after a relaunch %i hours later', async (hourCount) => {
    const app = await launchWithTimers();
    app.clock.advanceBy(hourCount * HOUR_MS);

    const { getMove } = await relaunchStore(app);

    expect(getTimer(getMove())).toEqual({ startedAt: STARTED_AT, endsAt: ENDS_AT });
  });

  it('notifies once across relaunches before and after its end', async () => {
    const app = await launchWithTimers();

    await relaunchStore(app);
    app.clock.advanceBy(4 * HOUR_MS);
    await relaunchStore(app);

    expect(app.notifications.getDelivered()).toMatchObject([{ dueAt: ENDS_AT }]);
  });

  it('keeps its start on a second tap', async () => {
    const app = await launchWithTimers();
    app.clock.advanceBy(MINUTE_MS);

    await app.actions.startTimers(app.getPlantIds());

    expect(app.getMove().timerStartedAt).toBe(STARTED_AT);
  });

  it('runs without notification permission', async () => {
    const app = await launchWithTimers({ notificationPermission: 'denied' });

    expect(app.getMove().timerStartedAt).toBe(STARTED_AT);
    expect(app.store.getState().failure).toBeNull();
  });

  it('ends earlier when the forecast turns bright', async () => {
    const app = await launchWithTimers();

    await changeForecast(app, 'bright');

    const dueAt = Date.parse('2027-05-11T09:40:00-07:00');
    expect(listScheduled(app, 'timer')).toMatchObject([{ dueAt }]);
  });

  it('keeps its notification past midnight', async () => {
    const app = await launchWithTimers({ now: '2027-05-11T23:00:00-07:00' });

    await resumeAfter(app, 2 * HOUR_MS);

    expect(listScheduled(app, 'timer')[0].dueAt).toBe(Date.parse('2027-05-12T02:00:00-07:00'));
  });

  it.each([
    ['cancel', (actions, id) => actions.cancelTimers([id])],
    ['done', (actions, id) => actions.setOutcome([id], 'done')],
    ['skip', (actions, id) => actions.setOutcome([id], 'skipped')],
    ['restart', (actions, id) => actions.restartPlant(id)],
    ['complete', (actions, id) => actions.completePlant(id)],
    ['delete', (actions, id) => actions.deletePlant(id)],
  ])('loses its notification on %s', async (_description, runAction) => {
    const app = await launchWithTimers();

    await runAction(app.actions, app.getPlant().id);
    await waitUntilIdle();

    expect(listScheduled(app, 'timer')).toEqual([]);
  });
});
