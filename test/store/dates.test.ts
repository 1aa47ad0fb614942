import { DAY_MS } from '../../src/domain/dates';
import { launchStore, relaunchStore } from '../support/launchStore';
import { queryRows } from '../support/readDatabase';
import { changeForecast, readEventKinds, resumeAfter } from '../support/storeHelpers';

const launchOnDay4 = (options = {}) => launchStore({ plants: [{ currentDay: 4 }], ...options });

const readMoves = (app) =>
  queryRows(app.services.database, 'SELECT date, outcome FROM daily_moves ORDER BY date');

async function launchWithDay4Done(options = {}) {
  const app = await launchOnDay4(options);
  await app.actions.setOutcome(app.getPlantIds(), 'done');
  return app;
}

describe('a done move', () => {
  it('is recorded for the local date', async () => {
    const app = await launchWithDay4Done({
      now: '2027-11-22T18:00:00-10:00',
      timeZone: 'Pacific/Honolulu',
    });

    expect(await readMoves(app)).toEqual([{ date: '2027-11-22', outcome: 'done' }]);
  });

  it.each(['handleForeground', 'handleClockTick', 'launchApp'])(
    'advances the plant once when %s runs twice after midnight',
    async (actionName) => {
      const app = await launchWithDay4Done();
      app.clock.setNow('2027-05-12T00:00:00-07:00');

      await Promise.all([app.actions[actionName](), app.actions[actionName]()]);

      expect(app.getMove()).toMatchObject({ pathDay: 5, minutesOutside: 225, outcome: 'pending' });
      expect(await readEventKinds(app)).toEqual(['started', 'advanced']);
    }
  );

  it('cannot be undone on the next date', async () => {
    const app = await launchWithDay4Done();
    app.clock.advanceBy(DAY_MS);

    await app.actions.setOutcome(app.getPlantIds(), 'pending');

    expect(app.getPlant().currentDay).toBe(5);
  });
});

describe('a time zone change that moves the date back', () => {
  let app;

  beforeEach(async () => {
    app = await launchWithDay4Done({ now: '2027-05-11T01:00:00+01:00', timeZone: 'Europe/London' });
    app.clock.setTimeZone('America/Chicago');
    await resumeAfter(app, 0);
  });

  it.each([
    ['2027-05-10', 0],
    ['2027-05-11', DAY_MS],
  ])('adds no advance, hold or row on %s', async (expectedDate, durationMs) => {
    await resumeAfter(app, durationMs);

    expect(app.getGarden().today).toBe(expectedDate);
    expect(app.getPlant()).toMatchObject({ currentDay: 4, heldDayCount: 0 });
    expect(await readMoves(app)).toEqual([{ date: '2027-05-11', outcome: 'done' }]);
  });

  it('advances once the done date has ended in the new time zone', async () => {
    await resumeAfter(app, 2 * DAY_MS);

    expect(app.getPlant()).toMatchObject({ currentDay: 5, heldDayCount: 0 });
  });
});

describe('elapsed dates', () => {
  it('finds yesterday on the date after the clocks go forward', async () => {
    const app = await launchOnDay4({
      now: '2027-10-03T01:00:00+10:00',
      timeZone: 'Australia/Melbourne',
    });
    app.clock.setNow('2027-10-04T00:30:00+11:00');

    await app.actions.handleForeground();

    expect(app.getGarden().plants[0].unmarkedMove.date).toBe('2027-10-03');
  });

  it.each([
    [2, 4, 2],
    [3, 3, 0],
    [7, 2, 1],
    [365, 1, 2],
  ])(
    'after %i dates away gives day %i with %i held',
    async (dayCount, currentDay, heldDayCount) => {
      const app = await launchOnDay4();
      app.clock.advanceBy(dayCount * DAY_MS);

      const relaunchedApp = await relaunchStore(app);

      expect(relaunchedApp.getPlant()).toMatchObject({ currentDay, heldDayCount });
    }
  );

  it('does not count dates before the plant was added', async () => {
    const app = await launchStore({ plants: [{ startDate: '2027-05-07', currentDay: 5 }] });

    await resumeAfter(app);

    expect(app.getPlant()).toMatchObject({ currentDay: 5, heldDayCount: 1 });
  });

  it('does not count dates before the start date', async () => {
    const app = await launchStore({ plants: [{ startDate: '2027-05-13' }] });

    await resumeAfter(app, 2 * DAY_MS);

    expect(app.getPlant().heldDayCount).toBe(0);
    expect(app.getMove().minutesOutside).toBe(30);
  });

  it('does not count unopened dates that the cached forecast pauses', async () => {
    const app = await launchOnDay4({ forecast: 'frost' });

    await resumeAfter(app, 4 * DAY_MS);

    expect(app.getPlant()).toMatchObject({ currentDay: 4, heldDayCount: 0, status: 'paused' });
  });

  it('does not count a date that showed no forecast', async () => {
    const app = await launchOnDay4({ forecastFault: 'unreachable' });

    await resumeAfter(app);

    expect(app.getPlant().heldDayCount).toBe(0);
  });

  it('records a pause of several dates once', async () => {
    const app = await launchOnDay4({ forecast: 'frost' });
    await resumeAfter(app, 2 * DAY_MS);

    await changeForecast(app, 'mild');

    expect(await readEventKinds(app)).toEqual(['started', 'paused', 'resumed']);
  });

  it('replaces outdated moves with the error screen when they cannot be saved', async () => {
    const app = await launchWithDay4Done();
    app.devSettings.setState({ databaseFault: 'failingWrites' });

    await resumeAfter(app);

    expect(app.store.getState().launchStatus).toBe('failed');
  });
});
