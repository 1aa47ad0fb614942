import { endAftercare, needsColdProtection } from '../../src/domain/aftercare';
import { completePlantEarly } from '../../src/domain/plantLifecycle';
import { buildCompletedPlantState, buildPlantState, buildWeather } from '../support/builders';

describe('needsColdProtection', () => {
  it.each([
    [{ lowC: 9.9 }, true],
    [{ lowC: 10 }, false],
    [{ lowC: 13, source: 'typical' }, true],
    [{ lowC: 3, date: '2027-05-27' }, true],
    [{ lowC: 3, date: '2027-05-28' }, false],
  ] as const)('for a tender plant completed on 13 May in %j is %s', (weather, expected) => {
    expect(needsColdProtection(buildCompletedPlantState(), buildWeather(weather))).toBe(expected);
  });

  it('is false after endAftercare', () => {
    const { state } = endAftercare(buildCompletedPlantState());
    expect(needsColdProtection(state, buildWeather({ lowC: 3 }))).toBe(false);
  });

  it('is false without weather', () => {
    expect(needsColdProtection(buildCompletedPlantState(), undefined)).toBe(false);
  });

  it.each([
    ['bringIn', 'manual', 1, true],
    ['bringIn', 'manual', 10, false],
    ['bringIn', 'typical', 9, true],
    ['bringIn', 'typical', 12, false],
    ['setOut', 'manual', 1, false],
  ] as const)(
    'before the start of %s with a %s low of %i °C is %s',
    (moveType, source, lowC, expected) => {
      const state = buildPlantState({ moveType, startDate: '2027-06-01' }, null);
      expect(needsColdProtection(state, buildWeather({ source, lowC }))).toBe(expected);
    }
  );

  it('is false for a bringIn plant that was completed before its start', () => {
    const { state } = completePlantEarly(
      buildPlantState({ moveType: 'bringIn', startDate: '2027-06-01' }, null)
    );
    expect(needsColdProtection(state, buildWeather({ lowC: 1 }))).toBe(false);
  });
});
