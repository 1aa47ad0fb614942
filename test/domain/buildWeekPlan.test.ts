import { buildWeekPlan, type WeekPlan } from '../../src/domain/buildWeekPlan';
import type { PlantState } from '../../src/domain/types/garden';
import type { MergedWeather } from '../../src/domain/types/weather';
import { buildPlantState, buildWeatherByDate, TODAY } from '../support/builders';

function planWeek(state: PlantState, weatherOverrides: Partial<MergedWeather>[] = []) {
  return buildWeekPlan(state, TODAY, buildWeatherByDate(weatherOverrides));
}

function listPathDays({ days }: WeekPlan) {
  return days.map(({ move }) => move?.pathDay ?? null);
}

describe('buildWeekPlan', () => {
  const frost = { lowC: 0 };

  it('gives each of 7 dates the minutes for its weather', () => {
    const { days } = planWeek(buildPlantState(), [{}, { cloudPct: 10 }, { cloudPct: 90 }, frost]);
    expect(days.map(({ move }) => move?.minutesOutside)).toEqual([30, 60, 165, 0, 180, 225, 285]);
  });

  it('holds the day through a pause', () => {
    expect(listPathDays(planWeek(buildPlantState(), [{}, frost, frost]))).toEqual([
      1, 2, 2, 2, 3, 4, 5,
    ]);
  });

  it.each([{ outcome: 'skipped' }, { hasStressLog: true }] as const)(
    'repeats the day after a move with %j',
    (move) => {
      expect(listPathDays(planWeek(buildPlantState({}, move)))).toEqual([1, 1, 2, 3, 4, 5, 6]);
    }
  );

  it('has no move before the start', () => {
    const plan = planWeek(buildPlantState({ startDate: '2027-05-17' }, null));
    expect(listPathDays(plan)).toEqual([null, null, null, 1, 2, 3, 4]);
  });

  it('has no move after the finish', () => {
    const plan = planWeek(buildPlantState({ currentDay: 8 }));
    expect(listPathDays(plan)).toEqual([8, 9, 10, null, null, null, null]);
  });

  it.each([
    ['day 1', '2027-05-23', {}, []],
    ['day 8', '2027-05-16', { currentDay: 8 }, []],
    ['a pause today', '2027-05-24', {}, [frost]],
    ['a pause on the last date', '2027-05-24', {}, [...Array(6).fill({}), frost]],
    ['a later start', '2027-06-10', { startDate: '2027-06-01' }, []],
    ['a paused week', null, {}, Array(7).fill(frost)],
  ])('with %s has the finishDate %s', (_description, expectedDate, plant, weatherOverrides) => {
    expect(planWeek(buildPlantState(plant), weatherOverrides).finishDate).toBe(expectedDate);
  });
});
