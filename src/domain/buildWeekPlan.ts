import { addCalendarDays, listDates, type LocalDate } from './dates';
import { PLAN_DAY_COUNT } from './paths';
import { projectPlant } from './projectPlant';
import type { PlantState } from './types/garden';
import type { DailyMove } from './types/move';
import type { MergedWeather, WeatherByDate } from './types/weather';

export interface PlanDay {
  date: LocalDate;
  weather: MergedWeather | undefined;
  /** Null before the start and after the finish. */
  move: DailyMove | null;
  isComplete: boolean;
}

export interface WeekPlan {
  days: PlanDay[];
  /** Null when the plant has started and no planned date advances it. */
  finishDate: LocalDate | null;
}

/** Dates after the plan are assumed to have no pause. */
function estimateFinishDate(states: PlantState[]): LocalDate | null {
  const { plant, move } = states[states.length - 1];
  if (plant.completedDate) return plant.completedDate;

  const laterDayCount = plant.pathLength - plant.currentDay;
  if (!move) return addCalendarDays(plant.startDate, laterDayCount);
  if (!states.some((state) => state.move?.outcome === 'done')) return null;
  return addCalendarDays(move.date, move.outcome === 'done' ? laterDayCount : laterDayCount + 1);
}

/** Projects today and the next 6 dates, assuming that each pending move is done. */
export function buildWeekPlan(
  state: PlantState,
  today: LocalDate,
  weatherByDate: WeatherByDate
): WeekPlan {
  const dates = listDates(today, PLAN_DAY_COUNT);
  const states = projectPlant(state, dates, weatherByDate, 'done');
  return {
    days: dates.map((date, index) => ({
      date,
      weather: weatherByDate[date],
      move: states[index].move,
      isComplete: states[index].plant.status === 'complete',
    })),
    finishDate: estimateFinishDate(states),
  };
}
