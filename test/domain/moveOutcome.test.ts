import { setOutcome } from '../../src/domain/moveOutcome';
import { buildPlantState } from '../support/builders';
import { buildGardenUpdate, listEvents, markMoves } from '../support/gardenUpdates';

describe('setOutcome', () => {
  it.each([
    ['is paused', { paused: true }],
    ['has no forecast', { reason: { code: 'noForecast' } }],
    ['was skipped', { outcome: 'skipped' }],
    ['does not exist', null],
  ] as const)('does not mark a move done that %s', (_description, move) => {
    const state = buildPlantState({}, move);
    expect(setOutcome(state, 'done').state).toBe(state);
  });

  it('records a repeated skip once', () => {
    const skipped = markMoves(buildGardenUpdate({ currentDay: 4 }), 'skipped');
    expect(listEvents(markMoves(skipped, 'skipped'))).toEqual(['2027-05-14 skipped 4']);
  });

  it.each(['done', 'skipped'] as const)('undoes %s on the last day completely', (outcome) => {
    const initial = buildGardenUpdate({ currentDay: 10 });
    const undone = markMoves(markMoves(initial, outcome), 'pending');
    expect(undone.garden).toEqual(initial.garden);
    expect(listEvents(undone)).toEqual([]);
  });
});
