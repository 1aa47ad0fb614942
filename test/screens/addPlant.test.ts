import { screen } from '@testing-library/react-native';
import { selectOption } from '../support/pickerActions';
import { relaunchApp, renderApp } from '../support/renderApp';
import { getCard, queryButton } from '../support/screenQueries';
import { enterText, pressButton, pressControl } from '../support/userActions';

async function openAddPlant(options = {}) {
  const app = await renderApp(options);
  await pressButton('Add a plant');
  return app;
}

describe('name', () => {
  it.each([
    "Tomato 'Gardener's Delight'",
    '100% basil',
    '%{count}',
    '$& mint',
    '<b>Mint</b>',
    'トマト',
    `${'a'.repeat(39)}🌱`,
  ])('saves and shows %s as typed', async (name) => {
    await openAddPlant();

    await enterText('Name', name);
    await pressButton('Save plant');

    expect(screen.getByText(name)).toBeOnTheScreen();
    expect(screen.getByText(`${name} added`)).toBeOnTheScreen();
  });

  it.each([
    ['no text', '', /^Give your plant a name/],
    ['spaces only', '   ', /Spaces alone do not count/],
    ['41 characters', 'a'.repeat(41), 'That is 1 character too long. The limit is 40.'],
    ['emoji over the limit', `${'a'.repeat(40)}🌱🌱`, /2 characters too long/],
  ])('refuses %s with the cause, and keeps the text', async (_, name, expectedMessage) => {
    const app = await openAddPlant();

    await enterText('Name', name);
    await pressButton('Save plant');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveProp('value', name);
    expect(app.getGarden().plants).toEqual([]);
  });

  it('counts characters without a native limit that would cut them', async () => {
    await openAddPlant();

    await enterText('Name', 'a'.repeat(45));

    expect(screen.getByText('45/40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength');
  });
});

describe('presets', () => {
  it('adds a common plant in three taps, and keeps it after a relaunch', async () => {
    const app = await openAddPlant();
    await pressControl('radio', 'Tomato');
    await pressButton('Save plant');

    await relaunchApp(app);

    expect(getCard()).toHaveTextContent(/Spring set-out/);
  });

  it('fills the form from a suggestion for partly typed text', async () => {
    await openAddPlant();

    await enterText('Name', 'lett');
    await pressControl('radio', 'Lettuce');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lettuce');
    expect(queryButton('Light tolerance: Medium')).toBeOnTheScreen();
    expect(queryButton('Frost sensitivity: Half-hardy')).toBeOnTheScreen();
  });

  it('keeps a typed alias when its preset is tapped', async () => {
    await openAddPlant();

    await enterText('Name', 'Eggplant');
    await pressControl('radio', 'Aubergine');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Eggplant');
  });

  it('returns to cautious defaults when an unknown name replaces a hardy preset', async () => {
    await openAddPlant();
    await enterText('Name', 'kal');
    await pressControl('radio', 'Kale');

    await enterText('Name', 'Zzyzx');

    expect(screen.getByText(/cautious settings/)).toBeOnTheScreen();
    expect(queryButton('Light tolerance: Low')).toBeOnTheScreen();
    expect(queryButton('Frost sensitivity: Tender')).toBeOnTheScreen();
  });

  it('keeps the move of a tapped preset under a nickname', async () => {
    await openAddPlant();
    await enterText('Name', 'monst');
    await pressControl('radio', 'Monstera');

    await enterText('Name', 'Monty');

    expect(queryButton('Move: Brighter window')).toBeOnTheScreen();
  });

  it('steers a houseplant back to the window move', async () => {
    await openAddPlant();
    await enterText('Name', 'Monstera');
    await selectOption('Move', 'New arrival');

    await pressButton('Use Brighter window');

    expect(queryButton('Move: Brighter window')).toBeOnTheScreen();
  });
});

describe('season', () => {
  const JANUARY = { forecast: 'table', now: '2027-01-15T08:00:00-08:00' };

  it('offers the usual start date in January, and uses it with one tap', async () => {
    await openAddPlant(JANUARY);
    await pressControl('radio', 'Tomato');

    await pressButton('Start on 16 May');
    await pressButton('Save plant');

    expect(getCard()).toHaveTextContent(/Starts on 16 May/);
  });

  it('starts today by default, and names the usual date on the paused card', async () => {
    await openAddPlant(JANUARY);

    await pressControl('radio', 'Tomato');
    await pressButton('Save plant');

    expect(getCard()).toHaveTextContent(/Paused/);
    expect(screen.getByText(/usually start around 16 May/)).toBeOnTheScreen();
  });

  it('offers no date in season', async () => {
    await openAddPlant({ now: '2027-06-15T08:00:00-07:00' });

    await pressControl('radio', 'Tomato');

    expect(queryButton(/^Start on/)).toBeNull();
  });
});

it('opens one picker wheel at a time', async () => {
  await openAddPlant();

  await pressButton(/^Move: /);
  await pressButton(/^Coming from: /);

  expect(screen.getByRole('button', { expanded: true })).toHaveAccessibleName(
    'Coming from: Grow light'
  );
});
