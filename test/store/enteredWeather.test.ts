import { DAY_MS } from '../../src/domain/dates';
import { selectForecastStatus, selectTodayWeather } from '../../src/store/selectors';
import { launchStore, PORTLAND, relaunchStore, waitUntilIdle } from '../support/launchStore';
import { enterWeather, listScheduled, LONDON, resumeAfter } from '../support/storeHelpers';

let app;

describe('the last set-out day with a typical low of 12 °C', () => {
  beforeEach(async () => {
    app = await launchStore({
      now: '2027-06-15T07:40:00-07:00',
      forecast: 'table',
      isPro: true,
      plants: [{ currentDay: 10 }],
    });
  });

  it('says bring in without an entry', () => {
    expect(selectTodayWeather(app.store.getState())).toMatchObject({ source: 'typical', lowC: 12 });
    expect(app.getMove().bringInTonight).toBe(true);
  });

  it('says the plant can stay out after an entered low of 12 °C', async () => {
    await enterWeather(app, { lowC: 12 });

    expect(app.getMove().bringInTonight).toBe(false);
  });

  it('keeps the margin when only the sky was entered', async () => {
    await enterWeather(app, { lowC: 12, isLowConfirmed: false, cloudPct: 90 });

    expect(app.getMove().bringInTonight).toBe(true);
  });

  it('pauses a tender plant after an entered low of 1 °C', async () => {
    await enterWeather(app, { lowC: 1 });

    expect(app.getMove()).toMatchObject({
      paused: true,
      minutesOutside: 0,
      reason: { code: 'frost', temperatureC: 1, isTypical: false },
    });
  });

  it('schedules the frost alert with an entered low of 1 °C', async () => {
    await enterWeather(app, { lowC: 1 });

    expect(listScheduled(app, 'frostAlert:2027-06-15')).toMatchObject([
      { title: 'Bring 1 plant in tonight', body: expect.stringMatching(/Low of 1\s?°C tonight/) },
    ]);
  });
});

describe('a weather entry', () => {
  beforeEach(async () => {
    app = await launchStore({ plants: [{ currentDay: 4 }] });
    await enterWeather(app, { lowC: -3 });
  });

  it('survives a relaunch and its refresh', async () => {
    const { store } = await relaunchStore(app);

    expect(selectTodayWeather(store.getState())).toMatchObject({ source: 'manual', lowC: -3 });
  });

  it('is replaced by a later entry for the same date', async () => {
    await enterWeather(app, { lowC: 3.5 });

    expect((await relaunchStore(app)).getGarden().weatherEntries).toMatchObject([{ lowC: 3.5 }]);
  });

  it('can be cleared', async () => {
    await app.actions.clearWeatherEntry('2027-05-11');

    expect((await relaunchStore(app)).getMove().minutesOutside).toBe(180);
  });

  it('does not apply to the next date', async () => {
    await resumeAfter(app);

    expect(app.getMove().paused).toBe(false);
  });

  it.each([
    ['does not apply to another place', [LONDON], false],
    ['applies again after a return to its place', [LONDON, PORTLAND], true],
  ])('%s', async (_description, places, expectedPaused) => {
    for (const place of places) await app.actions.selectPlace(place, null);
    await waitUntilIdle();

    expect(app.getMove().paused).toBe(expectedPaused);
  });

  it('pauses a date on which the app was not opened', async () => {
    await enterWeather(app, { date: '2027-05-12', isStorm: true });

    await resumeAfter(app, 2 * DAY_MS);

    expect(app.getPlant().heldDayCount).toBe(0);
  });
});

it('gives a move from an entry when the provider has failed', async () => {
  app = await launchStore({ forecastFault: 'unreachable', plants: [{}] });

  await enterWeather(app, { lowC: 12 });

  expect(selectForecastStatus(app.store.getState())).toBe('ready');
  expect(app.getMove().minutesOutside).toBe(30);
});
