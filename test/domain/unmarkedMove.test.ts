import * as fc from 'fast-check';
import { PATHS } from '../../src/domain/paths';
import { MOVE_TYPES } from '../../src/domain/types/plant';
import { confirmUnmarkedMove, dismissUnmarkedMove } from '../../src/domain/unmarkedMove';
import { buildMove, buildPlantState } from '../support/builders';
import {
  advanceDate,
  applyAction,
  buildGardenUpdate,
  getFirstState,
  listEvents,
  markMoves,
} from '../support/gardenUpdates';

describe('unmarkedMove', () => {
  it('is the pending move of yesterday only', () => {
    expect(getFirstState(advanceDate(buildGardenUpdate(), 3)).unmarkedMove?.date).toBe(
      '2027-05-16'
    );
  });

  it.each(['done', 'skipped'] as const)('is null after a %s move', (outcome) => {
    const update = advanceDate(markMoves(buildGardenUpdate(), outcome));
    expect(getFirstState(update).unmarkedMove).toBeNull();
  });

  it('is null after a paused move', () => {
    const update = advanceDate(buildGardenUpdate({}, [{ lowC: 0 }]));
    expect(getFirstState(update).unmarkedMove).toBeNull();
  });
});

describe('confirmUnmarkedMove', () => {
  it('advances once when it is applied twice', () => {
    const confirmed = applyAction(
      advanceDate(buildGardenUpdate({ currentDay: 4 })),
      confirmUnmarkedMove
    );
    expect(getFirstState(applyAction(confirmed, confirmUnmarkedMove)).plant.currentDay).toBe(5);
  });

  it('replaces the drop back that the unmarked move caused with an advance', () => {
    const regressed = advanceDate(buildGardenUpdate({ currentDay: 4, heldDayCount: 2 }));
    expect(listEvents(applyAction(regressed, confirmUnmarkedMove))).toEqual([
      '2027-05-15 advanced 5',
    ]);
  });

  it('saves the past move as done', () => {
    const { history } = applyAction(advanceDate(buildGardenUpdate()), confirmUnmarkedMove);
    expect(history).toContainEqual({
      type: 'savePastMove',
      move: expect.objectContaining({ date: '2027-05-14', outcome: 'done' }),
    });
  });

  it('records one completion when the last day was also done today', () => {
    const completed = markMoves(advanceDate(buildGardenUpdate({ currentDay: 10 })), 'done');
    expect(listEvents(applyAction(completed, confirmUnmarkedMove))).toEqual([
      '2027-05-14 completed 10',
    ]);
  });

  it('keeps the recovery cap of a stress log from today', () => {
    const state = {
      ...buildPlantState({ currentDay: 4, recoveryCapMinutes: 150 }, { hasStressLog: true }),
      unmarkedMove: buildMove({ date: '2027-05-13', pathDay: 4 }),
    };
    expect(confirmUnmarkedMove(state).state.plant.recoveryCapMinutes).toBe(150);
  });

  it('gives the same garden and events as marking the move on time', () => {
    const plants = fc
      .record({
        moveType: fc.constantFrom(...MOVE_TYPES),
        currentDay: fc.integer({ min: 1, max: 10 }),
        heldDayCount: fc.nat(2),
        recoveryCapMinutes: fc.constantFrom(null, 0, 120),
      })
      .filter(({ moveType, currentDay }) => currentDay <= PATHS[moveType].length);
    const nextLows = fc.constantFrom(0, 8, 15);
    const nextOutcomes = fc.constantFrom('pending', 'done', 'skipped');

    fc.assert(
      fc.property(plants, nextLows, nextOutcomes, (plant, lowC, nextOutcome) => {
        const initial = buildGardenUpdate(plant, [{ date: '2027-05-15', lowC }]);
        const onTime = markMoves(advanceDate(markMoves(initial, 'done')), nextOutcome);
        const late = applyAction(markMoves(advanceDate(initial), nextOutcome), confirmUnmarkedMove);
        expect(late.garden).toEqual(onTime.garden);
        expect(listEvents(late).sort()).toEqual(listEvents(onTime).sort());
      }),
      { seed: 1, numRuns: 300 }
    );
  });
});

describe('dismissUnmarkedMove', () => {
  it('clears only unmarkedMove', () => {
    const state = getFirstState(advanceDate(buildGardenUpdate({ currentDay: 4 })));
    expect(dismissUnmarkedMove(state)).toEqual({
      state: { ...state, unmarkedMove: null },
      history: [],
    });
  });
});
