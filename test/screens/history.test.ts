import { screen } from '@testing-library/react-native';
import { launchStore } from '../support/launchStore';
import { mountApp, renderApp } from '../support/renderApp';
import { queryButton } from '../support/screenQueries';
import { resumeAfter } from '../support/storeHelpers';
import { enterText, openPlant, pressButton } from '../support/userActions';

function listTexts(pattern) {
  return screen.getAllByText(pattern).map(({ props }) => props.children);
}

describe('stage history with 5 events', () => {
  const EVENT_PATTERN = /^(Added at|Advanced to|Skipped) day/;

  beforeEach(async () => {
    const environment = await launchStore({ isPro: true, plants: [{}] });
    for (const outcome of ['done', 'skipped', 'done', 'done']) {
      await environment.actions.setOutcome(environment.getPlantIds(), outcome);
      await resumeAfter(environment);
    }
    await mountApp(environment);
    await openPlant();
  });

  it('shows the latest 4 on Plant Detail, newest first', () => {
    expect(listTexts(EVENT_PATTERN)).toEqual([
      'Advanced to day 4',
      'Advanced to day 3',
      'Skipped day 2',
      'Advanced to day 2',
    ]);
  });

  it('shows every event on its own screen', async () => {
    await pressButton('Show all history');

    expect(listTexts(EVENT_PATTERN)).toHaveLength(5);
    expect(screen.getByText('Added at day 1')).toBeOnTheScreen();
  });
});

describe('a list of 100 notes', () => {
  beforeEach(async () => {
    const environment = await launchStore({ isPro: true, plants: [{}] });
    for (let index = 1; index <= 100; index++) {
      await environment.actions.addNote(environment.getPlant().id, `Entry ${index}`);
    }
    await mountApp(environment);
    await openPlant();
    await pressButton('Show all notes');
  });

  it('renders only the first rows', () => {
    expect(listTexts(/^Entry/)).toHaveLength(10);
  });

  it('shows an edit on return to the list', async () => {
    await pressButton('Entry 93');
    await enterText('Note', 'Repotted');
    await pressButton('Save note');

    expect(queryButton('Repotted')).toBeOnTheScreen();
  });
});

it('offers Retry when the history cannot be read', async () => {
  const app = await renderApp({ isPro: true, plants: [{}] });
  jest
    .spyOn(app.services.database, 'runExclusive')
    .mockRejectedValueOnce(new Error('SQLITE_IOERR'));
  await openPlant();
  expect(screen.getByText(/^Couldn't load this plant's history/)).toBeOnTheScreen();

  await pressButton('Retry');

  expect(screen.getByText('Added at day 1')).toBeOnTheScreen();
});
