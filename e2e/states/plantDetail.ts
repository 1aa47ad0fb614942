import { completePathYesterday, tapDetailAction } from './commonSteps';
import { MOVE_STATES } from './moves';
import type { ScreenState } from './screenState';

const DETAIL_MOVE_STATES = MOVE_STATES.map(({ plantName = 'Tomato', ...state }): ScreenState => ({
  ...state,
  name: `detail-${state.name}`,
  runSteps: async (drivers) => {
    await state.runSteps?.(drivers);
    await drivers.app.openPlant(plantName);
  },
}));

export const PLANT_DETAIL_STATES: ScreenState[] = [
  ...DETAIL_MOVE_STATES,
  {
    name: 'detail-pro-locked',
    garden: 'Last day',
    runSteps: ({ app }) => app.openPlant('Tomato'),
    expected: 'See the week ahead, day by day.',
  },
  {
    name: 'detail-pro-empty',
    garden: 'New to Pro',
    runSteps: ({ app }) => app.openPlant('Basil'),
    expected: /^Nothing logged yet/,
  },
  {
    name: 'detail-pro-full',
    kind: 'main',
    garden: 'Long history',
    runSteps: async ({ app, devPanel }) => {
      await devPanel.selectOption('Forecast', 'changeable');
      await app.expectText(/^Forecast · updated/);
      await app.openPlant('Tomato');
    },
    expected: 'Show all notes',
  },
  {
    name: 'detail-window-move',
    garden: 'No plants',
    runSteps: async ({ app }) => {
      await app.tapControl('Add a plant');
      await app.fillField('Name', 'Snake plant');
      await app.tapControl('Save plant');
      await app.openPlant('Snake plant');
    },
    expected: 'Move it now',
  },
  {
    name: 'detail-restart-confirmation',
    garden: 'One plant',
    runSteps: (drivers) => tapDetailAction(drivers, 'Restart path'),
    expected: 'Restart from day 1?',
  },
  {
    name: 'detail-complete-confirmation',
    garden: 'One plant',
    runSteps: (drivers) => tapDetailAction(drivers, 'Mark complete'),
    expected: 'Finish the path now?',
  },
  {
    name: 'detail-completed-earlier',
    kind: 'main',
    garden: 'Last day',
    runSteps: async (drivers) => {
      await drivers.devPanel.selectOption('Forecast', 'mild');
      await completePathYesterday(drivers);
      await drivers.app.tapControl(/^Completed plants/);
      await drivers.app.openPlant('Tomato');
    },
    expected: 'Ready for the garden',
  },
  {
    name: 'detail-aftercare-warning',
    kind: 'warning',
    garden: 'One plant',
    runSteps: async (drivers) => {
      await drivers.devPanel.selectOption('Forecast', 'low of 3 °C');
      await tapDetailAction(drivers, 'Mark complete');
      await drivers.app.tapControl('Finish path');
    },
    expected: 'Cover Tomato or bring it in tonight',
  },
];
