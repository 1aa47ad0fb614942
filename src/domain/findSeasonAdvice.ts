import { calculateTypicalWeather } from './calculateTypicalWeather';
import { listDates, type LocalDate } from './dates';
import { PATHS } from './paths';
import type { PlantDetails } from './types/plant';
import type { Place, WeatherDay } from './types/weather';
import { BRING_IN_THRESHOLDS_C, findPauseCode } from './weatherRules';

const YEAR_DAY_COUNT = 365;
const LONGEST_PATH_LENGTH = Math.max(...Object.values(PATHS).map((path) => path.length));

export type SeasonTraits = Pick<PlantDetails, 'moveType' | 'frostSensitivity'>;

export type SeasonAdvice =
  | { kind: 'inSeason' | 'neverCold' | 'alreadyCold' | 'alwaysHot' | 'neverWarm' }
  | { kind: 'setOutStart' | 'bringInStart' | 'mildestStart'; date: LocalDate };

/** Returns typical weather from today for a year, plus enough days to finish a path. */
export function buildTypicalYear(place: Place, today: LocalDate): WeatherDay[] {
  const dates = listDates(today, YEAR_DAY_COUNT + LONGEST_PATH_LENGTH);
  return dates.map((date) => calculateTypicalWeather(place, date));
}

function isTypicallyCold(traits: SeasonTraits, day: WeatherDay): boolean {
  return day.lowC < BRING_IN_THRESHOLDS_C[traits.frostSensitivity];
}

/** The path must end before the first date whose typical low is under the threshold. */
function findBringInAdvice(traits: SeasonTraits, typicalYear: WeatherDay[]): SeasonAdvice {
  const firstColdIndex = typicalYear.findIndex((day) => isTypicallyCold(traits, day));
  if (firstColdIndex === -1) return { kind: 'neverCold' };
  if (firstColdIndex === 0) return { kind: 'alreadyCold' };

  const startIndex = firstColdIndex - PATHS.bringIn.length;
  if (startIndex <= 0) return { kind: 'inSeason' };
  return { kind: 'bringInStart', date: typicalYear[startIndex].date };
}

/** For a place whose nights never stay warm: the first unpaused date within 1 °C of the best low. */
function findMildestStart(traits: SeasonTraits, typicalYear: WeatherDay[]): SeasonAdvice {
  const bestLowC = Math.max(...typicalYear.map((day) => day.lowC));
  const mildestDay = typicalYear.find(
    (day) => day.lowC >= bestLowC - 1 && !findPauseCode(traits, day)
  );
  if (!mildestDay || mildestDay === typicalYear[0]) return { kind: 'neverWarm' };
  return { kind: 'mildestStart', date: mildestDay.date };
}

/** The whole path must have no typical pause and no typical low under the threshold. */
function findSetOutAdvice(traits: SeasonTraits, typicalYear: WeatherDay[]): SeasonAdvice {
  const pathLength = PATHS[traits.moveType].length;
  let suitableDayCount = 0;

  for (const [index, day] of typicalYear.entries()) {
    const isSuitable = !isTypicallyCold(traits, day) && !findPauseCode(traits, day);
    suitableDayCount = isSuitable ? suitableDayCount + 1 : 0;
    if (suitableDayCount < pathLength) continue;

    const startIndex = index - pathLength + 1;
    if (startIndex === 0) return { kind: 'inSeason' };
    return { kind: 'setOutStart', date: typicalYear[startIndex].date };
  }

  const hasHeatPause = typicalYear.some((day) => findPauseCode(traits, day) === 'heat');
  return hasHeatPause ? { kind: 'alwaysHot' } : findMildestStart(traits, typicalYear);
}

/** Returns when the plant's path usually begins. typicalYear comes from buildTypicalYear. */
export function findSeasonAdvice(traits: SeasonTraits, typicalYear: WeatherDay[]): SeasonAdvice {
  if (traits.moveType === 'windowChange') return { kind: 'inSeason' };
  if (traits.moveType === 'bringIn') return findBringInAdvice(traits, typicalYear);
  return findSetOutAdvice(traits, typicalYear);
}
