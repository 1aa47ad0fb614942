import type { Drivers } from '../support/fixtures';
import { switchToFahrenheit } from './commonSteps';
import type { ScreenState } from './screenState';

async function typeLow({ app }: Drivers, lowText: string): Promise<void> {
  await app.tapControl('Enter weather');
  await app.fillField("Tonight's low", lowText);
}

export const ENTER_WEATHER_STATES: ScreenState[] = [
  {
    name: 'weather-typical',
    garden: 'One plant',
    runSteps: ({ app }) => app.tapControl('Enter weather'),
    expected: / · Typical$/,
  },
  {
    name: 'weather-entered',
    kind: 'main',
    garden: 'New to Pro',
    runSteps: async (drivers) => {
      await typeLow(drivers, '-3');
      await drivers.app.fillField("Today's high", '9');
      await drivers.app.tapControl('Save weather');
      await drivers.app.tapControl('Change weather');
    },
    expected: 'Tomato and Basil will stay indoors.',
  },
  {
    name: 'weather-104-fahrenheit',
    kind: 'main',
    garden: 'One plant',
    runSteps: async (drivers) => {
      await switchToFahrenheit(drivers);
      await typeLow(drivers, '78');
      await drivers.app.fillField("Today's high", '104');
    },
    expected: 'Tomato will stay indoors.',
  },
  {
    name: 'weather-low-above-high',
    kind: 'warning',
    garden: 'One plant',
    runSteps: (drivers) => typeLow(drivers, '30'),
    expected: /^The low is above the high/,
  },
  {
    name: 'weather-out-of-range',
    garden: 'One plant',
    runSteps: (drivers) => typeLow(drivers, '-75'),
    expected: /^Enter a temperature between /,
  },
];
