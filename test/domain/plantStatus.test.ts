import { updateStatus } from '../../src/domain/plantStatus';
import { buildPlantState } from '../support/builders';

describe('updateStatus', () => {
  it.each([
    ['setOut', 10, '2027-05-28'],
    ['newArrival', 7, '2027-05-28'],
    ['bringIn', 10, null],
    ['windowChange', 7, null],
  ] as const)(
    'completes %s when day %i is done, with aftercare until %s',
    (moveType, currentDay, aftercareEndDate) => {
      const { state } = updateStatus(
        buildPlantState({ moveType, currentDay }, { outcome: 'done' })
      );
      expect(state.plant).toMatchObject({
        status: 'complete',
        completedDate: '2027-05-14',
        aftercareEndDate,
      });
    }
  );

  it.each([
    ['active', { outcome: 'done', hasStressLog: true }, 'active'],
    ['active', { outcome: 'skipped' }, 'active'],
    ['active', { paused: true }, 'paused'],
    ['paused', { paused: false }, 'active'],
    ['paused', { reason: { code: 'noForecast' } }, 'paused'],
  ] as const)('takes the status %s with a last move of %j to %s', (status, move, expected) => {
    const { state } = updateStatus(buildPlantState({ currentDay: 10, status }, move));
    expect(state.plant.status).toBe(expected);
  });
});
