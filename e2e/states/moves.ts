import { suspendTimeouts } from '../support/timeouts';
import {
  changePlace,
  LONGEST_NAME,
  moveToJanuary,
  startTimer,
  switchToFahrenheit,
} from './commonSteps';
import type { ScreenState } from './screenState';

interface MoveState extends ScreenState {
  /** The plant that is in this state. The default is Tomato. */
  plantName?: string;
}

/** The states that both Today and Plant Detail show. The steps end on Today. */
export const MOVE_STATES: MoveState[] = [
  {
    name: 'one-plant',
    kind: 'main',
    garden: 'One plant',
    expected: /Day\s4\sof\s10/,
  },
  {
    name: 'done',
    garden: 'One plant',
    runSteps: ({ app }) => app.tapControl('Mark Tomato done', 'checkbox'),
    expected: 'outside · done',
  },
  {
    name: 'skipped',
    garden: 'One plant',
    runSteps: async ({ app }) => {
      await app.openPlant('Tomato');
      await app.tapControl('Skip a day');
      await app.tapControl('Back');
    },
    expected: 'outside · skipped',
  },
  {
    name: 'paused-frost',
    kind: 'warning',
    garden: 'New to Pro',
    runSteps: ({ devPanel }) => devPanel.selectOption('Forecast', 'frost'),
    expected: /^Frost risk, low of 1\s°C/,
  },
  {
    name: 'paused-cold',
    garden: 'One plant',
    runSteps: ({ devPanel }) => devPanel.selectOption('Forecast', 'cold day'),
    expected: /^Too cold, high of only 8\s°C/,
  },
  {
    name: 'paused-heat',
    garden: 'One plant',
    runSteps: ({ devPanel }) => devPanel.selectOption('Forecast', 'heat'),
    expected: /^Too hot, high of 35\s°C/,
  },
  {
    name: 'paused-storm',
    garden: 'One plant',
    runSteps: async ({ app }) => {
      await app.tapControl('Enter weather');
      await app.tapControl('Storm', 'radio');
      await app.tapControl('Save weather');
    },
    expected: 'Storm: stay indoors today.',
  },
  {
    name: 'long-name-104-fahrenheit',
    kind: 'main',
    garden: 'New to Pro',
    plantName: LONGEST_NAME,
    runSteps: async (drivers) => {
      const { app } = drivers;
      await switchToFahrenheit(drivers);
      await app.openPlant('Tomato');
      await app.tapControl('Edit plant');
      await app.fillField('Name', LONGEST_NAME);
      await app.tapControl('Save plant');
      await app.tapControl('Enter weather');
      await app.fillField("Today's high", '104');
      await app.fillField("Tonight's low", '78');
      await app.tapControl('Save weather');
    },
    expected: /^Too hot, high of 104\s°F/,
  },
  {
    name: 'starts-later',
    garden: 'No plants',
    runSteps: async ({ app }) => {
      await app.tapControl('Add a plant');
      await app.tapControl('Tomato', 'radio');
      await app.setStartDate('2027-05-20');
      await app.tapControl('Save plant');
    },
    expected: /^Starts on /,
  },
  {
    name: 'completed-today',
    garden: 'Last day',
    runSteps: ({ app }) => app.tapControl('Mark Tomato done', 'checkbox'),
    expected: /^(Path complete|Ready for the garden)$/,
  },
  {
    name: 'read-only',
    kind: 'warning',
    garden: 'New to Pro',
    plantName: 'Basil',
    runSteps: ({ devPanel }) => devPanel.tapButton('Lapse Pro'),
    expected: 'Read-only',
  },
  {
    name: 'loading',
    garden: 'One plant',
    runSteps: async (drivers) => {
      await drivers.devPanel.selectOption('Forecast fault', 'slow');
      await suspendTimeouts(drivers.page);
      await changePlace(drivers);
    },
    expected: 'Getting the weather…',
  },
  {
    name: 'waiting-for-forecast',
    garden: 'One plant',
    runSteps: async (drivers) => {
      await drivers.devPanel.selectOption('Forecast fault', 'unreachable');
      await changePlace(drivers);
    },
    expected: 'Waiting for forecast',
  },
  {
    name: 'forecast-from',
    kind: 'warning',
    garden: 'One plant',
    runSteps: async ({ devPanel }) => {
      await devPanel.selectOption('Forecast fault', 'unreachable');
      await devPanel.tapButton('Refresh');
    },
    expected: /^Showing the forecast from /,
  },
  {
    name: 'forecast-unavailable',
    kind: 'warning',
    garden: 'One plant',
    runSteps: async ({ devPanel }) => {
      await devPanel.selectOption('Forecast fault', 'unreachable');
      await devPanel.tapButton('+1 day');
      await devPanel.tapButton('+1 day');
    },
    expected: 'Forecast unavailable',
  },
  {
    name: 'timer-running',
    kind: 'main',
    garden: 'One plant',
    runSteps: startTimer,
    expected: /^Back inside at /,
  },
  {
    name: 'timer-overdue',
    kind: 'warning',
    garden: 'New to Pro',
    runSteps: async (drivers) => {
      await startTimer(drivers);
      await drivers.devPanel.tapButton('+1 hour');
    },
    expected: /^Time's up: due back at /,
  },
  {
    name: 'timer-without-notifications',
    garden: 'One plant',
    runSteps: async (drivers) => {
      await drivers.devPanel.selectOption('Notification permission', 'denied');
      await startTimer(drivers);
    },
    expected: 'Notifications are off',
  },
  {
    name: 'typical-night-note',
    kind: 'warning',
    garden: 'No plants',
    runSteps: async ({ app, devPanel }) => {
      await devPanel.tapButton('+30 days');
      await app.tapControl('Add a plant');
      await app.tapControl('Tomato', 'radio');
      await app.setStartDate('2027-06-01');
      await app.getControl(/^Day reached: /, 'combobox').selectOption('Day 10');
      await app.tapControl('Save plant');
    },
    expected: "Enter tonight's low",
  },
  {
    name: 'season-advice',
    kind: 'warning',
    garden: 'No plants',
    runSteps: async (drivers) => {
      await moveToJanuary(drivers);
      await drivers.app.addPreset('Tomato');
    },
    expected: /^Here it can usually start around /,
  },
];
