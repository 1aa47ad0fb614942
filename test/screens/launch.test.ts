import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../../src/domain/dates';
import { launchStore } from '../support/launchStore';
import { queryRows } from '../support/readDatabase';
import { mountApp, renderApp } from '../support/renderApp';
import { getCard, queryButton, queryHeading } from '../support/screenQueries';
import { advanceTimers, enterText, pressButton } from '../support/userActions';

describe('a database that cannot be opened', () => {
  let app;

  beforeEach(async () => {
    const environment = await launchStore({ plants: [{}] });
    environment.devSettings.setState({ databaseFault: 'failingOpen' });
    app = await mountApp(environment);
  });

  it('shows the error screen again while Retry fails', async () => {
    await pressButton('Retry');

    expect(queryHeading("Couldn't open your garden")).toBeOnTheScreen();
  });

  it('opens with its plants when Retry succeeds after a cancelled erase', async () => {
    await pressButton('Erase and start again');
    await pressButton('Cancel');
    app.devSettings.setState({ databaseFault: 'none' });

    await pressButton('Retry');

    expect(getCard()).toBeOnTheScreen();
  });
});

describe('a database from a newer version', () => {
  beforeEach(async () => {
    const environment = await launchStore();
    await queryRows(environment.services.database, 'PRAGMA user_version = 999');
    await mountApp(environment);
  });

  it('asks for an update', () => {
    expect(queryHeading('Update Sunstep')).toBeOnTheScreen();
  });

  it('is erased after a confirmation', async () => {
    await pressButton('Erase and start again');
    await pressButton('Delete everything');

    expect(queryButton('Get started')).toBeOnTheScreen();
  });
});

it('shows the splash until the elapsed days are saved', async () => {
  const environment = await launchStore({ plants: [{}] });
  environment.devSettings.setState({ databaseFault: 'slowWrites', clockOffsetMs: DAY_MS });

  await mountApp(environment);
  expect(screen.getByLabelText('Sunstep')).toBeOnTheScreen();

  await advanceTimers(2_000);
  expect(queryHeading('Today')).toBeOnTheScreen();
});

it('restarts with the saved plants after a render error', async () => {
  const app = await renderApp({ isPro: true, plants: [{}] });
  jest.spyOn(app.services.placeSearch, 'findNearestPlace').mockImplementation(() => {
    throw new Error('Injected render error');
  });
  await pressButton('Add a plant');
  await enterText('Name', 'Basil');
  expect(queryHeading('Something went wrong')).toBeOnTheScreen();
  // React logs each error that a boundary catches.
  console.error.mockClear();

  await pressButton('Restart');

  expect(getCard()).toBeOnTheScreen();
});
