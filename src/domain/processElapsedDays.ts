import { closeDate, HELD_DAY_LIMIT } from './closeDate';
import { countDaysBetween, type Instant, listDates, type LocalDate } from './dates';
import { isPlantReadOnly } from './freeLimit';
import { mergeWeather } from './mergeWeather';
import { isMarkable } from './moveOutcome';
import { isArchived } from './plantStatus';
import { recalculateMove } from './recalculateMove';
import type { Garden, GardenUpdate, PlantState, PlantUpdate } from './types/garden';
import type { HistoryChange } from './types/history';
import type { WeatherByDate } from './types/weather';
import { updatePlants } from './updatePlants';

/** True when closing any multiple of HELD_DAY_LIMIT dates would change only plant.openDate. */
function isInSteadyState(
  { plant, move }: PlantState,
  weatherByDate: WeatherByDate,
  isReadOnly: boolean
): boolean {
  const isHeldOnFirstDay = plant.currentDay === 1 && plant.startDate <= plant.openDate;
  if (move || !(isReadOnly || isHeldOnFirstDay)) return false;
  return Object.keys(weatherByDate).every((date) => date < plant.openDate);
}

function processPlantDates(
  initialState: PlantState,
  dates: LocalDate[],
  weatherByDate: WeatherByDate,
  isReadOnly: boolean
): PlantUpdate {
  const history: HistoryChange[] = [];
  let state = initialState;

  for (const [index, nextDate] of dates.entries()) {
    if (isArchived(state)) break;
    if (nextDate <= state.plant.openDate) continue;

    const hasWholeCyclesLeft = (dates.length - index) % HELD_DAY_LIMIT === 0;
    if (hasWholeCyclesLeft && isInSteadyState(state, weatherByDate, isReadOnly)) {
      const plant = { ...state.plant, openDate: dates[dates.length - 1] };
      return { state: { plant, move: null, unmarkedMove: null }, history };
    }

    // A date without a move was not opened, so its cached weather decides whether it was paused.
    const weather = weatherByDate[state.plant.openDate];
    if (!state.move && weather) {
      const opened = recalculateMove(state, weather);
      history.push(...opened.history);
      state = opened.state;
    }

    const unmarkedMove = !isReadOnly && isMarkable(state.move) ? state.move : null;
    const closed = closeDate(state, { weather, nextDate, isReadOnly });
    history.push(...closed.history);
    state = { ...closed.state, unmarkedMove };
  }
  return { state, history };
}

/** Closes each plant's unprocessed dates before today, in order. No date is processed twice. */
export function processElapsedDays(garden: Garden, today: LocalDate, now: Instant): GardenUpdate {
  const firstDate = garden.plants
    .filter((state) => !isArchived(state))
    .reduce(
      (earliest, { plant }) => (plant.openDate < earliest ? plant.openDate : earliest),
      today
    );
  const dates = listDates(firstDate, countDaysBetween(firstDate, today) + 1);

  // Past dates use the cache regardless of its age.
  const weatherByDate = mergeWeather(
    garden.forecastDays,
    garden.weatherEntries,
    garden.settings.place
  );
  return updatePlants({ ...garden, today }, now, (state) =>
    processPlantDates(state, dates, weatherByDate, isPlantReadOnly(garden, state.plant))
  );
}
