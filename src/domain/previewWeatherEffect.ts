import { needsColdProtection } from './aftercare';
import { countDaysBetween, type Instant, listDates, type LocalDate } from './dates';
import { isPlantReadOnly } from './freeLimit';
import { listPlantNames } from './plantLists';
import { projectPlant } from './projectPlant';
import { recalculateGarden } from './recalculateGarden';
import type { Garden } from './types/garden';
import type { WeatherEntry } from './types/weather';
import { addWeatherEntries } from './weatherEntries';

/** Plant names, grouped by what the weather does to them. No plant is in two groups. */
export interface WeatherEffect {
  paused: string[];
  broughtIn: string[];
  covered: string[];
  unaffected: string[];
}

/** Returns the effect on date if entries were saved and each move until then were done. */
export function previewWeatherEffect(
  savedGarden: Garden,
  entries: WeatherEntry[],
  date: LocalDate,
  now: Instant
): WeatherEffect {
  const { garden } = recalculateGarden(addWeatherEntries(savedGarden, entries), now);
  const { today, weatherByDate } = garden;
  // dates is empty when date is before today, so that no plant is listed.
  const dates = listDates(today, countDaysBetween(today, date) + 1);
  const states = garden.plants.flatMap((state) => {
    const assumption = isPlantReadOnly(garden, state.plant) ? 'readOnly' : 'done';
    return projectPlant(state, dates, weatherByDate, assumption).slice(-1);
  });

  const unpausedStates = states.filter(({ move }) => move && !move.paused);
  return {
    paused: listPlantNames(states.filter(({ move }) => move?.paused)),
    broughtIn: listPlantNames(unpausedStates.filter(({ move }) => move?.bringInTonight)),
    covered: listPlantNames(
      states.filter((state) => needsColdProtection(state, weatherByDate[date]))
    ),
    unaffected: listPlantNames(unpausedStates.filter(({ move }) => !move?.bringInTonight)),
  };
}
