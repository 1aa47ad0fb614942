import { canStartTimer, getTimer } from '../domain/exposureTimer';
import { isPlantReadOnly } from '../domain/freeLimit';
import { isMarkable, isSuspended } from '../domain/moveOutcome';
import { isArchived } from '../domain/plantStatus';
import type { PlantState } from '../domain/types/garden';
import type { Settings } from '../domain/types/settings';
import type { Conditions, ForecastStatus, MergedWeather } from '../domain/types/weather';
import type { PlannerState } from './plannerState';

export function selectSettings({ garden }: PlannerState): Settings {
  return garden.settings;
}

export function selectIsOnboarded({ garden }: PlannerState): boolean {
  return garden.settings.place !== null;
}

export function selectIsPro({ garden }: PlannerState): boolean {
  return garden.settings.isPro;
}

export function selectTodayWeather({ garden }: PlannerState): MergedWeather | undefined {
  return garden.weatherByDate[garden.today];
}

/** Omits updatedAt, so that the result is shallowly equal after a refresh with the same weather. */
export function selectTodayConditions(state: PlannerState): Conditions | undefined {
  const weather = selectTodayWeather(state);
  if (!weather) return undefined;
  const { updatedAt, ...conditions } = weather;
  return conditions;
}

export function selectForecastStatus(state: PlannerState): ForecastStatus {
  const weather = selectTodayWeather(state);
  const hasFailed = state.refreshStatus === 'failed';
  if (weather) return hasFailed && weather.source !== 'manual' ? 'cached' : 'ready';
  if (!hasFailed) return 'loading';
  return state.garden.forecastDays.length > 0 ? 'unavailable' : 'waiting';
}

export function selectPlantState(
  { garden }: PlannerState,
  plantId: string
): PlantState | undefined {
  return garden.plants.find(({ plant }) => plant.id === plantId);
}

/** The plants that have a card on Today: all except those completed on an earlier date. */
export function selectTodayPlants({ garden }: PlannerState): PlantState[] {
  return garden.plants.filter(
    (state) => !isArchived(state) || state.plant.completedDate === garden.today
  );
}

/** The most recently added plant is first. */
export function selectCompletedPlants({ garden }: PlannerState): PlantState[] {
  return garden.plants.filter(({ plant }) => plant.status === 'complete').reverse();
}

function selectEditablePlants({ garden }: PlannerState): PlantState[] {
  return garden.plants.filter(({ plant }) => !isPlantReadOnly(garden, plant));
}

export function selectMarkablePlants(state: PlannerState): PlantState[] {
  return selectEditablePlants(state).filter(({ move }) => isMarkable(move));
}

export function selectPlantsToPutOut(state: PlannerState): PlantState[] {
  return selectEditablePlants(state).filter(({ move }) => canStartTimer(move));
}

export function selectUnmarkedPlants(state: PlannerState): PlantState[] {
  return selectEditablePlants(state).filter(({ unmarkedMove }) => unmarkedMove !== null);
}

/** True when at least two editable plants have a move that counts today, marked or not. */
export function selectHasSeveralMoves(state: PlannerState): boolean {
  return selectEditablePlants(state).filter(({ move }) => move && !isSuspended(move)).length > 1;
}

export function selectHasRunningTimer({ garden }: PlannerState): boolean {
  return garden.plants.some(({ move }) => getTimer(move) !== null);
}
