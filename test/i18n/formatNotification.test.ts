import type { ColdNight } from '../../src/domain/summarizeColdNight';
import { formatNotification } from '../../src/i18n/formatNotification';
import { buildWeather } from '../support/builders';

function formatFrostAlert(overrides: Partial<ColdNight>) {
  const coldNight = {
    plantNames: ['Tomato'],
    aftercareNames: [],
    weather: buildWeather({ lowC: 3 }),
    ...overrides,
  };
  return formatNotification({ kind: 'frostAlert', coldNight }, 'celsius');
}

describe('formatNotification', () => {
  it.each([
    [['Tomato'], 'Bring 1 plant in tonight'],
    [['Tomato', 'Basil', 'Pepper'], 'Bring 3 plants in tonight'],
  ])('titles a frost alert for %j "%s"', (plantNames, expectedTitle) => {
    expect(formatFrostAlert({ plantNames }).title).toBe(expectedTitle);
  });

  it('offers to cover a plant in aftercare', () => {
    expect(formatFrostAlert({ aftercareNames: ['Tomato'] }).title).toBe(
      'Cover Tomato or bring it in tonight'
    );
  });

  it('states a forecast low', () => {
    expect(formatFrostAlert({}).body).toBe('Tomato. Low of 3\u00A0°C tonight.');
  });

  it.each([{ source: 'typical' }, { source: 'manual', isLowTypical: true }] as const)(
    'does not present the low of %j as a forecast',
    (overrides) => {
      const weather = buildWeather({ lowC: 11, ...overrides });
      expect(formatFrostAlert({ weather }).body).toBe('Tomato. Nights here can drop to 7° in May.');
    }
  );

  it('asks the gardener to open the app', () => {
    expect(formatNotification({ kind: 'openAppPrompt' }, 'celsius').body).toContain('Open Sunstep');
  });

  describe.each([
    "Tomato 'Gardener's Delight'",
    '100% basil',
    '%{count}',
    '{{names}}',
    '$&',
    '<b>Mint</b>',
    'トマト',
  ])('with a plant named %s', (name) => {
    const plantNames = [name, 'Kale'];

    it.each(['putOutReminder', 'bringInReminder', 'heatAlert', 'timer'] as const)(
      'keeps the name in a %s',
      (kind) => {
        expect(formatNotification({ kind, plantNames }, 'celsius').body).toContain(
          `${name} and Kale`
        );
      }
    );

    it('keeps the name in a frostAlert', () => {
      expect(formatFrostAlert({ plantNames, aftercareNames: plantNames }).title).toBe(
        `Cover ${name} and Kale or bring them in tonight`
      );
    });
  });
});
