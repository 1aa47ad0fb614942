import { MINUTE_MS } from '../../src/domain/dates';
import { cancelTimer, getTimer, startTimer } from '../../src/domain/exposureTimer';
import { setOutcome } from '../../src/domain/moveOutcome';
import { recalculateMove } from '../../src/domain/recalculateMove';
import { buildPlantState, buildWeather, NOW } from '../support/builders';

const runningState = buildPlantState({ currentDay: 2 }, { timerStartedAt: NOW });

describe('startTimer', () => {
  it('times the minutes of the move', () => {
    const { state } = startTimer(buildPlantState({ currentDay: 2 }), NOW);
    expect(getTimer(state.move)).toEqual({ startedAt: NOW, endsAt: NOW + 75 * MINUTE_MS });
  });

  it.each([
    ['already has a timer', runningState],
    ['is paused', buildPlantState({}, { paused: true, minutesOutside: 0 })],
    ['is done', buildPlantState({}, { outcome: 'done' })],
    ['has 0 minutes', buildPlantState({ moveType: 'bringIn', currentDay: 10 })],
    ['can stay out', buildPlantState({ currentDay: 10 })],
    ['can stay in the window', buildPlantState({ moveType: 'windowChange', currentDay: 7 })],
    ['has no move', buildPlantState({}, null)],
  ])('ignores a plant that %s', (_description, state) => {
    expect(startTimer(state, NOW + MINUTE_MS).state).toBe(state);
  });
});

describe('getTimer', () => {
  it('returns null after cancelTimer', () => {
    expect(getTimer(cancelTimer(runningState).state.move)).toBeNull();
  });

  it.each(['done', 'skipped'] as const)('returns null once the move is %s', (outcome) => {
    expect(getTimer(setOutcome(runningState, outcome).state.move)).toBeNull();
  });

  it.each([
    [{ cloudPct: 10 }, 60],
    [{ highC: 35 }, 0],
  ])('follows a change to %j and ends after %i minutes', (weather, expectedMinutes) => {
    const { state } = recalculateMove(runningState, buildWeather(weather));
    expect(getTimer(state.move)?.endsAt).toBe(NOW + expectedMinutes * MINUTE_MS);
  });
});
