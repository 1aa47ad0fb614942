import type { ForecastOption } from '../../dev/devSettings';
import { DAY_MS } from '../../src/domain/dates';
import type { WeatherEntry } from '../../src/domain/types/weather';
import { findNearestPlace } from '../../src/services/weather/findNearestPlace';
import { buildWeatherEntry } from './builders';
import { type LaunchedStore, waitUntilIdle } from './launchStore';

export const LONDON = findNearestPlace({ latitude: 51.51, longitude: -0.13 }).place;

/** Advances the clock while the app is in the background, and then returns to the foreground. */
export async function resumeAfter(app: LaunchedStore, durationMs = DAY_MS) {
  await waitUntilIdle();
  app.clock.advanceBy(durationMs);
  await app.actions.handleForeground();
  await waitUntilIdle();
}

export async function changeForecast(app: LaunchedStore, forecast: ForecastOption) {
  app.devSettings.setState({ forecast });
  await app.actions.refreshForecast();
  await waitUntilIdle();
}

/** Saves an entry for the current place. The date defaults to today. */
export async function enterWeather(app: LaunchedStore, overrides: Partial<WeatherEntry>) {
  const { today, settings } = app.getGarden();
  const { latitude, longitude } = settings.place;
  const entry = buildWeatherEntry({ date: today, latitude, longitude, ...overrides });
  const isSaved = await app.actions.saveWeatherEntries([entry]);
  await waitUntilIdle();
  return isSaved;
}

export async function expirePurchase(app: LaunchedStore) {
  app.devSettings.setState({ purchaseRef: null });
  await app.actions.restorePurchase();
  await waitUntilIdle();
}

/** Delays the result of the next call of service[methodName] until the returned function runs. */
export function deferNextResult(service, methodName: string) {
  const originalMethod = service[methodName];
  let resolveResult;
  service[methodName] = (...parameters) => {
    service[methodName] = originalMethod;
    const result = originalMethod(...parameters);
    return new Promise((resolve) => {
      resolveResult = () => resolve(result);
    });
  };
  return () => {
    resolveResult();
    return waitUntilIdle();
  };
}

export function getFailureCode(app: LaunchedStore) {
  return app.store.getState().failure?.code ?? null;
}

export function listScheduled(app: LaunchedStore, idPrefix: string) {
  return app.notifications.getScheduled().filter(({ id }) => id.startsWith(idPrefix));
}

export function listDeliveredIds(app: LaunchedStore) {
  return app.notifications.getDelivered().map(({ id }) => id);
}

/** Returns the event kinds of the first plant, oldest first. */
export async function readEventKinds(app: LaunchedStore) {
  const { stageEvents } = await app.actions.readHistory(app.getPlant().id);
  return stageEvents.map(({ kind }) => kind).reverse();
}
