import { MINUTE_MS } from '../../src/domain/dates';
import { startTimer } from '../../src/domain/exposureTimer';
import { groupTimers } from '../../src/domain/groupTimers';
import { buildPlantState, NOW } from '../support/builders';
import { advanceDate, applyAction, buildGardenUpdate } from '../support/gardenUpdates';

function buildTimedState(name: string, delayMinutes: number) {
  return buildPlantState({ name }, { timerStartedAt: NOW + delayMinutes * MINUTE_MS });
}

describe('groupTimers', () => {
  it('returns no group without a timer', () => {
    expect(groupTimers([buildPlantState()])).toEqual([]);
  });

  it('groups timers that end less than 5 minutes after the earliest', () => {
    const states = [
      buildTimedState('Mint', 5),
      buildTimedState('Basil', 4),
      buildTimedState('Tomato', 0),
    ];
    expect(groupTimers(states)).toEqual([
      { dueAt: NOW + 30 * MINUTE_MS, plantNames: ['Tomato', 'Basil'] },
      { dueAt: NOW + 35 * MINUTE_MS, plantNames: ['Mint'] },
    ]);
  });

  it('keeps a timer when the date changes', () => {
    const started = applyAction(buildGardenUpdate(), (state) => startTimer(state, NOW));
    expect(groupTimers(advanceDate(started).garden.plants)).toEqual([
      { dueAt: NOW + 30 * MINUTE_MS, plantNames: ['Tomato'] },
    ]);
  });
});
