import type { Drivers } from '../support/fixtures';
import { suspendTimeouts } from '../support/timeouts';
import { LONGEST_NAME, moveToJanuary, switchToFahrenheit, tapDetailAction } from './commonSteps';
import type { ScreenState } from './screenState';

async function fillForm({ app }: Drivers): Promise<void> {
  await app.tapControl('Add a plant');
  await app.tapControl('Tomato', 'radio');
}

async function typeName({ app }: Drivers, name: string): Promise<void> {
  await app.tapControl('Add a plant');
  await app.fillField('Name', name);
}

async function saveWithFault(drivers: Drivers, databaseFault: string): Promise<void> {
  await fillForm(drivers);
  await drivers.devPanel.selectOption('Database fault', databaseFault);
  await suspendTimeouts(drivers.page);
  await drivers.app.tapControl('Save plant');
}

/** Draws the menu of a select element inside the page, where a screenshot includes it. */
const IN_PAGE_MENU_CSS = 'select, ::picker(select) { appearance: base-select; }';

/** In a browser each picker is a select element, whose menu differs from the phone's. */
const PICKER_STATES = ['Move', 'Coming from', 'Light tolerance', 'Frost sensitivity'].map(
  (title): ScreenState => ({
    name: `add-plant-picker-${title.toLowerCase().replace(' ', '-')}`,
    garden: 'No plants',
    runSteps: async (drivers) => {
      await fillForm(drivers);
      await drivers.page.addStyleTag({ content: IN_PAGE_MENU_CSS });
      await drivers.app.tapControl(new RegExp(`^${title}: `), 'combobox');
    },
    expected: (page) => page.locator('select:open'),
  })
);

export const PLANT_FORM_STATES: ScreenState[] = [
  {
    name: 'add-plant-empty',
    garden: 'No plants',
    runSteps: ({ app }) => app.tapControl('Add a plant'),
    expected: '0/40',
  },
  {
    name: 'add-plant-filled',
    kind: 'main',
    garden: 'No plants',
    runSteps: fillForm,
    expected: '6/40',
  },
  {
    name: 'add-plant-long-name-fahrenheit',
    kind: 'main',
    garden: 'No plants',
    runSteps: async (drivers) => {
      await switchToFahrenheit(drivers);
      await typeName(drivers, LONGEST_NAME);
    },
    expected: '40/40',
  },
  ...PICKER_STATES,
  {
    name: 'add-plant-picker-past-start-date',
    garden: 'No plants',
    runSteps: async (drivers) => {
      await fillForm(drivers);
      await drivers.app.setStartDate('2027-05-07');
    },
    expected: 'Day reached',
  },
  {
    name: 'add-plant-season-advice',
    kind: 'warning',
    garden: 'No plants',
    runSteps: async (drivers) => {
      await moveToJanuary(drivers);
      await fillForm(drivers);
    },
    expected: /^Start on /,
  },
  {
    name: 'add-plant-name-missing',
    kind: 'warning',
    garden: 'No plants',
    runSteps: async ({ app }) => {
      await app.tapControl('Add a plant');
      await app.tapControl('Save plant');
    },
    expected: /^Give your plant a name/,
  },
  {
    name: 'add-plant-name-too-long',
    garden: 'No plants',
    runSteps: (drivers) => typeName(drivers, `${LONGEST_NAME}5`),
    expected: 'That is 1 character too long. The limit is 40.',
  },
  {
    name: 'add-plant-saving',
    garden: 'No plants',
    runSteps: (drivers) => saveWithFault(drivers, 'slow writes'),
    expected: (page) => page.getByRole('button', { name: 'Save plant', disabled: true }),
  },
  {
    name: 'add-plant-save-failed',
    kind: 'warning',
    garden: 'No plants',
    runSteps: (drivers) => saveWithFault(drivers, 'failing writes'),
    expected: /^Couldn't save that/,
  },
  {
    name: 'add-plant-discard-changes',
    garden: 'No plants',
    runSteps: async (drivers) => {
      await fillForm(drivers);
      await drivers.app.tapControl('Close');
    },
    expected: 'Discard your changes?',
  },
  {
    name: 'edit-plant',
    garden: 'One plant',
    runSteps: (drivers) => tapDetailAction(drivers, 'Edit plant'),
    expected: 'Delete plant',
  },
  {
    name: 'edit-plant-delete-confirmation',
    garden: 'One plant',
    runSteps: async (drivers) => {
      await tapDetailAction(drivers, 'Edit plant');
      await drivers.app.tapControl('Delete plant');
    },
    expected: 'Delete Tomato?',
  },
  {
    name: 'edit-plant-new-path-confirmation',
    garden: 'One plant',
    runSteps: async (drivers) => {
      await tapDetailAction(drivers, 'Edit plant');
      await drivers.app.getControl(/^Move: /, 'combobox').selectOption('Brighter window');
      await drivers.app.tapControl('Save plant');
    },
    expected: 'Start a new path?',
  },
];
