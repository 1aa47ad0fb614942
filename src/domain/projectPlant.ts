import { closeDate } from './closeDate';
import type { LocalDate } from './dates';
import { setOutcome } from './moveOutcome';
import { updateStatus } from './plantStatus';
import { recalculateMove } from './recalculateMove';
import type { PlantState } from './types/garden';
import type { WeatherByDate } from './types/weather';

/** How each projected date ends. */
type Assumption = 'done' | 'unmarked' | 'readOnly';

/** Returns the plant's state at the end of each of dates, which are consecutive from today. */
export function projectPlant(
  initialState: PlantState,
  dates: LocalDate[],
  weatherByDate: WeatherByDate,
  assumption: Assumption
): PlantState[] {
  const isReadOnly = assumption === 'readOnly';
  const states: PlantState[] = [];
  let state = initialState;

  for (const date of dates) {
    if (date > state.plant.openDate) {
      const weather = weatherByDate[state.plant.openDate];
      state = closeDate(state, { weather, nextDate: date, isReadOnly }).state;
    }
    state = recalculateMove(state, weatherByDate[date]).state;
    if (assumption === 'done') state = updateStatus(setOutcome(state, 'done').state).state;
    states.push(state);
  }
  return states;
}
