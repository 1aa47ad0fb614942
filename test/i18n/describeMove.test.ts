import { describeMove } from '../../src/i18n/describeMove';
import type { Display } from '../../src/i18n/DisplayContext';
import { buildCompletedPlantState, buildPlantState, NOW, TODAY } from '../support/builders';

const display: Display = {
  today: TODAY,
  units: 'celsius',
  timeZone: 'UTC',
  uses24HourClock: true,
  getNow: () => NOW,
  toLocalDateTime: () => ({ date: TODAY, time: '08:00' }),
};

describe('describeMove', () => {
  it.each([
    ['3 h 45 min', buildPlantState({ currentDay: 5 })],
    ['Starts on 18 May', buildPlantState({ startDate: '2027-05-18' }, null)],
    ['Path complete', buildCompletedPlantState()],
  ])('has the headline "%s"', (expected, state) => {
    expect(describeMove(state, 'ready', display).headline).toBe(expected);
  });

  it.each([
    ['outside · done', buildPlantState({}, { outcome: 'done' })],
    ['in the bright spot', buildPlantState({ moveType: 'windowChange' })],
  ])('has the qualifier "%s"', (expected, state) => {
    expect(describeMove(state, 'ready', display).qualifier).toBe(expected);
  });

  it.each([
    ['loading', 'Getting the weather…'],
    ['waiting', 'Waiting for forecast'],
    ['unavailable', 'Forecast unavailable'],
  ] as const)('shows the forecast status %s as "%s"', (forecastStatus, expected) => {
    const state = buildPlantState({}, { reason: { code: 'noForecast' } });
    expect(describeMove(state, forecastStatus, display).headline).toBe(expected);
  });

  it('keeps the minutes of a done move when the forecast expires', () => {
    const state = buildPlantState({}, { outcome: 'done', reason: { code: 'noForecast' } });
    expect(describeMove(state, 'unavailable', display).headline).toBe('30 min');
  });
});
