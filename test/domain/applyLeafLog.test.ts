import { applyLeafLog } from '../../src/domain/applyLeafLog';
import { PATHS } from '../../src/domain/paths';
import type { GardenUpdate } from '../../src/domain/types/garden';
import type { LeafCondition } from '../../src/domain/types/history';
import { MOVE_TYPES } from '../../src/domain/types/plant';
import {
  advanceDate,
  applyAction,
  buildGardenUpdate,
  getFirstState,
  listEvents,
  markMoves,
} from '../support/gardenUpdates';

function getMinutes(update: GardenUpdate) {
  return getFirstState(update).move!.minutesOutside;
}

function logConditions(initial: GardenUpdate, ...conditions: LeafCondition[]) {
  return conditions.reduce((update, condition) => {
    const leafLog = { plantId: 'tomato', date: update.garden.today, condition, note: null };
    return applyAction(update, (state) =>
      applyLeafLog(state, leafLog, state.move?.minutesOutside || null)
    );
  }, initial);
}

describe('a stress log', () => {
  it.each(['pale', 'scorched', 'wilted'] as const)(
    'of %s lowers toleranceOffset by 1',
    (condition) => {
      const update = logConditions(buildGardenUpdate(), condition);
      expect(getFirstState(update).plant.toleranceOffset).toBe(-1);
    }
  );

  it('records changes of toleranceOffset down to -2', () => {
    expect(listEvents(logConditions(buildGardenUpdate(), 'pale', 'pale', 'pale'))).toEqual([
      '2027-05-14 toleranceChanged -1',
      '2027-05-14 toleranceChanged -2',
    ]);
  });

  it('records the change of a completed plant on the date of the log', () => {
    const completed = advanceDate(markMoves(buildGardenUpdate({ currentDay: 10 }), 'done'), 5);
    expect(listEvents(logConditions(completed, 'pale'))).toContain(
      '2027-05-19 toleranceChanged -1'
    );
  });

  it.each([
    [1, 15],
    [5, 195],
    [10, 420],
  ])('caps the pending move of day %i at %i minutes', (currentDay, expectedMinutes) => {
    const update = logConditions(buildGardenUpdate({ currentDay }), 'scorched');
    expect(getMinutes(update)).toBe(expectedMinutes);
  });

  it('sets no cap for a plant that has had no minutes', () => {
    const update = logConditions(buildGardenUpdate({}, [{ lowC: 0 }]), 'wilted');
    expect(getFirstState(update).plant.recoveryCapMinutes).toBeNull();
  });

  it('keeps the cap when the move of the same date is done', () => {
    const logged = logConditions(buildGardenUpdate({ currentDay: 5 }), 'scorched');
    expect(getMinutes(advanceDate(markMoves(logged, 'done')))).toBe(195);
  });

  it('loses the cap once a later move is done', () => {
    const nextDate = advanceDate(logConditions(buildGardenUpdate({ currentDay: 5 }), 'scorched'));
    expect(getMinutes(advanceDate(markMoves(nextDate, 'done')))).toBe(255);
  });

  it('reopens a plant that was completed on the same date', () => {
    const completed = markMoves(buildGardenUpdate({ currentDay: 10 }), 'done');
    expect(getFirstState(logConditions(completed, 'scorched')).plant.status).toBe('active');
  });

  it.each(MOVE_TYPES)(
    'shortens the next %s move by 10%% or more on every day, in any weather',
    (moveType) => {
      const weathers = [10, 50, 90].flatMap((cloudPct) =>
        [4, 8].flatMap((uvIndexMax) =>
          [10, 40].map((maxWindKmh) => ({ cloudPct, uvIndexMax, maxWindKmh }))
        )
      );
      const plants = [-2, 0, 2].flatMap((toleranceOffset) =>
        Array.from({ length: PATHS[moveType].length }, (_, index) => ({
          moveType,
          toleranceOffset,
          currentDay: index + 1,
        }))
      );
      // An overcast, calm date gives the longest next move.
      const nextWeather = { date: '2027-05-15', cloudPct: 90 };

      for (const plant of plants) {
        for (const weather of weathers) {
          const done = markMoves(buildGardenUpdate(plant, [weather, nextWeather]), 'done');
          const nextMinutes = getMinutes(advanceDate(logConditions(done, 'scorched')));
          expect(nextMinutes).toBeLessThanOrEqual((getMinutes(done) * 9) / 10);
        }
      }
    }
  );
});

describe('healthy logs', () => {
  it.each([
    [2, 0],
    [3, 1],
    [5, 1],
    [6, 2],
    [9, 2],
  ])('%i in a row give a toleranceOffset of %i', (logCount, expectedOffset) => {
    const update = logConditions(buildGardenUpdate(), ...Array(logCount).fill('healthy'));
    expect(getFirstState(update).plant.toleranceOffset).toBe(expectedOffset);
  });

  it.each(['wilted', 'coldDamaged'] as const)('are counted from 0 after %s', (condition) => {
    const update = logConditions(buildGardenUpdate(), 'healthy', 'healthy', condition, 'healthy');
    expect(getFirstState(update).plant.healthyLogCount).toBe(1);
  });
});

describe('a cold-damaged log', () => {
  it('outlasts a warm night on its own date', () => {
    const logged = logConditions(buildGardenUpdate(), 'coldDamaged');
    expect(getFirstState(advanceDate(logged)).plant.isColdDamaged).toBe(true);
  });

  it.each([
    [12.9, true],
    [13, false],
  ])('followed by a low of %d °C leaves isColdDamaged %s', (lowC, expected) => {
    const initial = buildGardenUpdate({}, [{ date: '2027-05-15', lowC }]);
    const update = advanceDate(logConditions(initial, 'coldDamaged'), 2);
    expect(getFirstState(update).plant.isColdDamaged).toBe(expected);
  });
});
