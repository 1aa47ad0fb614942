import { recalculateMove } from '../../src/domain/recalculateMove';
import { buildPlantState, buildWeather } from '../support/builders';

describe('recalculateMove', () => {
  const arrival = { moveType: 'newArrival', currentDay: 3 } as const;

  it('follows new weather while the move is pending', () => {
    const { state } = recalculateMove(buildPlantState(arrival), buildWeather({ cloudPct: 90 }));
    expect(state.move?.minutesOutside).toBe(180);
  });

  it.each([{ cloudPct: 90 }, { lowC: 1 }])('freezes a done move in %j', (weather) => {
    const { state } = recalculateMove(
      buildPlantState(arrival, { outcome: 'done' }),
      buildWeather(weather)
    );
    expect(state.move).toMatchObject({ minutesOutside: 135, exposure: 'partial', paused: false });
  });

  it('brings a done plant in when the low drops', () => {
    const doneState = buildPlantState(arrival, { outcome: 'done', bringInTonight: false });
    const { state } = recalculateMove(doneState, buildWeather({ lowC: 6 }));
    expect(state.move?.bringInTonight).toBe(true);
  });

  it('gives no move before startDate', () => {
    const { state } = recalculateMove(buildPlantState({ startDate: '2027-05-15' }), buildWeather());
    expect(state.move).toBeNull();
  });
});
