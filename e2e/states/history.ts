import type { Drivers } from '../support/fixtures';
import { tapDetailAction } from './commonSteps';
import type { ScreenState } from './screenState';

const SENTENCE = 'The lower leaves have brown, papery edges. ';

async function selectScorched(drivers: Drivers): Promise<void> {
  await tapDetailAction(drivers, 'Log leaves');
  await drivers.app.tapControl(/^Scorched/, 'radio');
}

export const HISTORY_STATES: ScreenState[] = [
  {
    name: 'leaf-log-empty',
    garden: 'New to Pro',
    runSteps: (drivers) => tapDetailAction(drivers, 'Log leaves'),
    expected: 'How does Tomato look?',
  },
  {
    name: 'leaf-log-selected',
    kind: 'main',
    garden: 'New to Pro',
    runSteps: selectScorched,
    expected: /^Shortens the next moves/,
  },
  {
    name: 'leaf-log-too-long',
    garden: 'New to Pro',
    runSteps: async (drivers) => {
      await selectScorched(drivers);
      await drivers.app.fillField('Note (optional)', SENTENCE.repeat(7));
    },
    expected: /The limit is 280\.$/,
  },
  {
    name: 'note-empty',
    garden: 'New to Pro',
    runSteps: (drivers) => tapDetailAction(drivers, 'Add a note'),
    expected: '0/1000',
  },
  {
    name: 'note-too-long',
    garden: 'New to Pro',
    runSteps: async (drivers) => {
      await tapDetailAction(drivers, 'Add a note');
      await drivers.app.fillField('Note', SENTENCE.repeat(24));
    },
    expected: /The limit is 1000\.$/,
  },
  {
    name: 'note-edit',
    kind: 'main',
    garden: 'Long history',
    runSteps: (drivers) => tapDetailAction(drivers, /^Roots show/),
    expected: 'Edit note',
  },
  {
    name: 'note-delete-confirmation',
    garden: 'Long history',
    runSteps: async (drivers) => {
      await tapDetailAction(drivers, /^Roots show/);
      await drivers.app.tapControl('Delete note');
    },
    expected: 'Delete this note?',
  },
  {
    name: 'history-leaf-logs',
    kind: 'main',
    garden: 'Long history',
    runSteps: (drivers) => tapDetailAction(drivers, 'Show all leaf logs'),
    expected: 'Drooped by noon, fine after watering.',
  },
  {
    name: 'history-notes',
    garden: 'Long history',
    runSteps: (drivers) => tapDetailAction(drivers, 'Show all notes'),
    expected: 'Sungold, sown 20 March.',
  },
  {
    name: 'history-stages',
    garden: 'Long history',
    runSteps: (drivers) => tapDetailAction(drivers, 'Show all history'),
    expected: 'Added at day 1',
  },
];
