import { suspendTimeouts } from '../support/timeouts';
import { completePathYesterday, moveToJanuary } from './commonSteps';
import { MOVE_STATES } from './moves';
import type { ScreenState } from './screenState';

export const TODAY_STATES: ScreenState[] = [
  ...MOVE_STATES.map((state) => ({ ...state, name: `today-${state.name}` })),
  { name: 'today-no-plants', kind: 'main', garden: 'No plants', expected: 'No plants yet' },
  { name: 'today-many-plants', kind: 'main', garden: 'Sample garden', expected: 'Snake plant' },
  {
    name: 'today-missed-entry',
    kind: 'warning',
    garden: 'New to Pro',
    runSteps: ({ devPanel }) => devPanel.tapButton('+1 day'),
    expected: "Did you do yesterday's moves?",
  },
  {
    name: 'today-frost-after-midnight',
    kind: 'warning',
    garden: 'One plant',
    runSteps: async ({ app, devPanel, page }) => {
      await app.tapControl('Enter weather');
      await app.fillField("Tonight's low", '-2');
      await app.tapControl('Save weather');
      await app.expectText('Paused');
      await page.clock.setSystemTime('2027-05-12T00:30:00-07:00');
      await devPanel.tapButton('Refresh');
    },
    expected: 'Keep Tomato in or covered until morning',
  },
  {
    name: 'today-bring-in-season-over',
    garden: 'No plants',
    runSteps: async (drivers) => {
      await moveToJanuary(drivers);
      await drivers.app.tapControl('Add a plant');
      await drivers.app.tapControl('Lemon', 'radio');
      await drivers.app.getControl(/^Move: /, 'combobox').selectOption('Fall bring-in');
      await drivers.app.tapControl('Save plant');
    },
    expected: /^Its outdoor season is over/,
  },
  {
    name: 'today-all-put-out',
    garden: 'New to Pro',
    runSteps: async ({ app, page }) => {
      await suspendTimeouts(page);
      await app.tapControl('Put all out');
    },
    expected: 'Timers started for 2 plants',
  },
  {
    name: 'today-all-marked-done',
    kind: 'main',
    garden: 'New to Pro',
    runSteps: async ({ app, page }) => {
      await suspendTimeouts(page);
      await app.tapControl('Mark all done');
    },
    expected: '2 plants marked done',
  },
  {
    name: 'today-completed-earlier',
    garden: 'Last day',
    runSteps: async (drivers) => {
      await drivers.devPanel.selectOption('Forecast', 'mild');
      await completePathYesterday(drivers);
    },
    expected: 'Watching the nights for 1 plant',
  },
  {
    name: 'today-aftercare-warning',
    kind: 'warning',
    garden: 'Last day',
    runSteps: async (drivers) => {
      await drivers.devPanel.selectOption('Forecast', 'low of 3 °C');
      await completePathYesterday(drivers);
    },
    expected: 'Cover Tomato or bring it in tonight',
  },
  {
    name: 'today-completed-plants-list',
    garden: 'Last day',
    runSteps: async (drivers) => {
      await completePathYesterday(drivers);
      await drivers.app.tapControl(/^Completed plants/);
    },
    expected: /^Completed on /,
  },
];
