import { listDates, type LocalDate } from '../../domain/dates';
import { buildForecastDays } from '../../domain/forecastCache';
import { isSamePosition } from '../../domain/mergeWeather';
import { PLAN_DAY_COUNT } from '../../domain/paths';
import type { SavedPlace, Settings } from '../../domain/types/settings';
import type { ForecastDay, LabelledPlace, WeatherEntry } from '../../domain/types/weather';
import { addWeatherEntries, removeWeatherEntry } from '../../domain/weatherEntries';
import { withTimeout } from '../../services/withTimeout';
import type { ActionContext } from '../createActionContext';
import { getToday } from '../getToday';

export interface WeatherActions {
  /** Overlapping calls for the same place and date share one request. Never rejects. */
  refreshForecast(): Promise<void>;
  /** distanceKm is the distance from the device, or null for a place that was searched for. */
  selectPlace(place: LabelledPlace, distanceKm: number | null): Promise<boolean>;
  saveWeatherEntries(entries: WeatherEntry[]): Promise<boolean>;
  clearWeatherEntry(date: LocalDate): Promise<boolean>;
}

interface RefreshRequest {
  place: SavedPlace;
  date: LocalDate;
}

export function createWeatherActions(context: ActionContext): WeatherActions {
  const { store, runAction, commitUpdate } = context;
  const { clock, forecastProvider } = context.services;
  let activeRefresh: { request: RefreshRequest; completion: Promise<void> } | null = null;

  /** False after a later request, a change of place, or the deletion of all data. */
  function isCurrentRequest(request: RefreshRequest): boolean {
    return (
      activeRefresh?.request === request && store.getState().garden.settings.place === request.place
    );
  }

  async function fetchForecastDays({ place, date }: RefreshRequest): Promise<ForecastDay[]> {
    const { latitude, longitude } = place;
    const dates = listDates(date, PLAN_DAY_COUNT);
    const response = await withTimeout(
      forecastProvider.getForecast({ latitude, longitude, dates })
    );
    if (response.status === 'refused') throw new Error(`Forecast request for ${date} was refused`);
    return buildForecastDays(response.days, dates, place, clock.getNow());
  }

  function saveForecastDays(
    request: RefreshRequest,
    forecastDays: ForecastDay[]
  ): Promise<boolean> {
    return runAction(async (garden) => {
      if (!isCurrentRequest(request)) return;
      await commitUpdate({ garden: { ...garden, forecastDays }, history: [] });
    });
  }

  async function runRefresh(request: RefreshRequest): Promise<void> {
    store.setState({ refreshStatus: 'refreshing' });
    const isRefreshed = await fetchForecastDays(request).then(
      (forecastDays) => saveForecastDays(request, forecastDays),
      () => false
    );
    if (!isCurrentRequest(request)) return;
    activeRefresh = null;
    store.setState({ refreshStatus: isRefreshed ? 'idle' : 'failed' });
  }

  async function refreshForecast(): Promise<void> {
    const { place } = store.getState().garden.settings;
    if (!place) return;

    const date = getToday(clock);
    if (activeRefresh?.request.place !== place || activeRefresh.request.date !== date) {
      const request = { place, date };
      activeRefresh = { request, completion: runRefresh(request) };
    }
    await activeRefresh.completion;
  }

  async function selectPlace(
    { label, latitude, longitude }: LabelledPlace,
    distanceKm: number | null
  ): Promise<boolean> {
    const place = { placeName: label, latitude, longitude, distanceKm };
    const locationMode = distanceKm === null ? 'manual' : 'device';
    const isSaved = await runAction((garden) => {
      const settings: Settings = { ...garden.settings, place, locationMode };
      const forecastDays = isSamePosition(place, garden.settings.place) ? garden.forecastDays : [];
      return commitUpdate({ garden: { ...garden, settings, forecastDays }, history: [] });
    });
    if (isSaved) void refreshForecast();
    return isSaved;
  }

  return {
    refreshForecast,
    selectPlace,
    saveWeatherEntries: (entries) =>
      runAction((garden) =>
        commitUpdate({ garden: addWeatherEntries(garden, entries), history: [] })
      ),
    clearWeatherEntry: (date) =>
      runAction((garden) =>
        commitUpdate({ garden: removeWeatherEntry(garden, date), history: [] })
      ),
  };
}
