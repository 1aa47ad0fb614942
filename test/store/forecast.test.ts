import { HOUR_MS } from '../../src/domain/dates';
import { selectForecastStatus } from '../../src/store/selectors';
import { launchStore, PORTLAND, relaunchStore, waitUntilIdle } from '../support/launchStore';
import { changeForecast, deferNextResult, LONDON, resumeAfter } from '../support/storeHelpers';

const INDOOR_MOVE = { minutesOutside: 0, exposure: 'indoors', bringInTonight: true };

const getStatus = (app) => selectForecastStatus(app.store.getState());

let app;
let getForecast;

beforeEach(async () => {
  jest.useFakeTimers();
  app = await launchStore({ plants: [{ currentDay: 4 }] });
  getForecast = jest.spyOn(app.services.forecastProvider, 'getForecast');
});

afterEach(() => jest.useRealTimers());

async function relaunchAfter(durationMs, forecastFault) {
  app.clock.advanceBy(durationMs);
  app.devSettings.setState({ forecastFault });
  app = await relaunchStore(app);
}

describe('forecast cache', () => {
  it('pauses a tender plant after a refresh that brings frost', async () => {
    await changeForecast(app, 'frost');

    expect(app.getMove()).toMatchObject({
      ...INDOOR_MOVE,
      paused: true,
      reason: { code: 'frost' },
    });
  });

  it.each([
    [2, 'slow', 'ready'],
    [2, 'unreachable', 'cached'],
    [2, 'refusing', 'cached'],
    [24, 'unreachable', 'cached'],
  ])('gives the move at %i hours old when the provider is %s', async (ageHours, fault, status) => {
    await relaunchAfter(ageHours * HOUR_MS, fault);

    expect(getStatus(app)).toBe(status);
    expect(app.getMove().minutesOutside).toBe(180);
  });

  it.each([
    ['slow', 'loading'],
    ['unreachable', 'unavailable'],
  ])('keeps the plant in after 24 hours when the provider is %s', async (fault, status) => {
    await relaunchAfter(24 * HOUR_MS + 1, fault);

    expect(getStatus(app)).toBe(status);
    expect(app.getMove()).toMatchObject({ ...INDOOR_MOVE, reason: { code: 'noForecast' } });
  });

  it('expires while the app stays open', async () => {
    await relaunchAfter(23 * HOUR_MS, 'unreachable');

    app.clock.advanceBy(2 * HOUR_MS);
    await app.actions.handleClockTick();

    expect(getStatus(app)).toBe('unavailable');
  });

  it('waits for a forecast when the first request fails', async () => {
    app = await launchStore({ forecastFault: 'unreachable' });

    expect(getStatus(app)).toBe('waiting');
  });

  it('recovers on a retry', async () => {
    await relaunchAfter(25 * HOUR_MS, 'unreachable');
    app.devSettings.setState({ forecastFault: 'none' });

    await app.actions.refreshForecast();

    expect(getStatus(app)).toBe('ready');
    expect(app.getMove().minutesOutside).toBe(180);
  });

  it.each([
    ['a missing date', (days) => days.slice(0, 6)],
    ['a low that is not a number', (days) => days.with(3, { ...days[3], lowC: NaN })],
    ['a low above the high', (days) => days.with(0, { ...days[0], lowC: 25 })],
  ])('stays after a response with %s', async (_description, corruptDays) => {
    const { forecastDays } = app.getGarden();
    getForecast.mockResolvedValue({ status: 'ok', days: corruptDays(forecastDays) });

    await app.actions.refreshForecast();

    expect(getStatus(app)).toBe('cached');
    expect(app.getGarden().forecastDays).toBe(forecastDays);
  });
});

describe('forecast timeout', () => {
  it.each([
    [9_999, 'refreshing'],
    [10_000, 'failed'],
  ])('after %i ms gives the refresh status %s', async (durationMs, expectedStatus) => {
    await relaunchAfter(0, 'slow');

    await jest.advanceTimersByTimeAsync(durationMs);

    expect(app.store.getState().refreshStatus).toBe(expectedStatus);
  });

  it('discards a response that arrives after it', async () => {
    app.devSettings.setState({ forecast: 'overcast' });
    await relaunchAfter(0, 'slow');

    await jest.advanceTimersByTimeAsync(20_000);

    expect(app.getMove().minutesOutside).toBe(180);
  });
});

describe('refresh triggers', () => {
  it('refreshes a fresh cache at launch', async () => {
    await relaunchAfter(0, 'none');

    expect(getForecast).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['exactly 6 hours', 6 * HOUR_MS, 0],
    ['over 6 hours', 6 * HOUR_MS + 1, 1],
  ])('checks the age on a resume after %s', async (_description, durationMs, requestCount) => {
    await resumeAfter(app, durationMs);

    expect(getForecast).toHaveBeenCalledTimes(requestCount);
  });

  it('refreshes a fresh cache after the date changes', async () => {
    await resumeAfter(app, 16 * HOUR_MS);

    await resumeAfter(app, HOUR_MS);

    expect(app.getGarden().forecastDays.at(-1).date).toBe('2027-05-18');
  });

  it('refreshes a fresh cache after the time zone changes', async () => {
    app.clock.setTimeZone('America/Denver');

    await app.actions.handleForeground();

    expect(getForecast).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['handleClockTick', 0],
    ['handleForeground', 1],
  ])('after a failed refresh %s makes %i requests', async (actionName, requestCount) => {
    await relaunchAfter(7 * HOUR_MS, 'unreachable');
    getForecast.mockClear();

    await app.actions[actionName]();

    expect(getForecast).toHaveBeenCalledTimes(requestCount);
  });

  it('shares one request between overlapping refreshes', async () => {
    await Promise.all([app.actions.refreshForecast(), app.actions.refreshForecast()]);

    expect(getForecast).toHaveBeenCalledTimes(1);
  });
});

describe('change of place', () => {
  it('never shows the cache of the previous place, even after a relaunch', async () => {
    app.devSettings.setState({ forecastFault: 'unreachable' });

    await app.actions.selectPlace(LONDON, null);

    expect(app.getMove().reason.code).toBe('noForecast');
    expect(getStatus(await relaunchStore(app))).toBe('waiting');
  });

  it('keeps the cache when the device position maps to the same place', async () => {
    app.devSettings.setState({ forecastFault: 'unreachable' });

    await app.actions.selectPlace(PORTLAND, 6);

    expect(app.getGarden().settings.locationMode).toBe('device');
    expect(app.getMove().minutesOutside).toBe(180);
  });

  it.each([
    ['a response for the previous place', 'none', [LONDON]],
    ['a refusal for the previous place', 'refusing', [LONDON]],
    ['an outdated response after a return to the place', 'none', [LONDON, PORTLAND]],
  ])('discards %s', async (_description, forecastFault, places) => {
    app.devSettings.setState({ forecastFault });
    const resolveForecast = deferNextResult(app.services.forecastProvider, 'getForecast');
    void app.actions.refreshForecast();
    app.devSettings.setState({ forecast: 'frost', forecastFault: 'none' });
    for (const place of places) await app.actions.selectPlace(place, null);
    await waitUntilIdle();

    await resolveForecast();

    expect(getStatus(app)).toBe('ready');
    expect(app.getMove().reason.code).toBe('frost');
  });
});
