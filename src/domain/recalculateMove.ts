import isDeepEqual from 'fast-deep-equal';
import { calculateDailyMove } from './calculateDailyMove';
import { isArchived, updateStatus } from './plantStatus';
import type { PlantState, PlantUpdate } from './types/garden';
import type { DailyMove } from './types/move';
import type { MergedWeather } from './types/weather';

function buildMove(state: PlantState, weather: MergedWeather | undefined): DailyMove | null {
  const { plant, move: previousMove } = state;
  const isDone = previousMove?.outcome === 'done';
  if (isArchived(state) || (plant.startDate > plant.openDate && !isDone)) return null;

  const move: DailyMove = {
    id: `${plant.id}:${plant.openDate}`,
    plantId: plant.id,
    date: plant.openDate,
    pathDay: plant.currentDay,
    forecastId: weather?.forecastId ?? null,
    outcome: previousMove?.outcome ?? 'pending',
    hasStressLog: previousMove?.hasStressLog ?? false,
    timerStartedAt: previousMove?.timerStartedAt ?? null,
    ...calculateDailyMove(plant, weather),
  };
  if (!isDone || previousMove.pathDay !== move.pathDay) return move;

  // Done freezes the minutes and the exposure. bringInTonight follows the newest weather.
  const { minutesOutside, exposure } = previousMove;
  return { ...move, minutesOutside, exposure, paused: false };
}

/** Updates the move and the status. Returns the same state object when nothing changed. */
export function recalculateMove(
  state: PlantState,
  weather: MergedWeather | undefined
): PlantUpdate {
  const move = buildMove(state, weather);
  return updateStatus(isDeepEqual(move, state.move) ? state : { ...state, move });
}
