import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { getCard, queryButton, queryHeading } from '../support/screenQueries';
import {
  advanceTimers,
  doublePressButton,
  enterText,
  pressButton,
  pressControl,
} from '../support/userActions';

// The behaviour that every form shares.

const FORMS = [
  { title: 'Add a plant', path: ['Add a plant'], label: 'Name', text: 'Basil' },
  { title: 'Edit plant', path: [/^Tomato, /, 'Edit plant'], label: 'Name', text: 'Sungold' },
  { title: 'Enter weather', path: ['Enter weather'], label: "Tonight's low", text: '11' },
  { title: 'Add a note', path: [/^Tomato, /, 'Add a note'], label: 'Note', text: 'Fed today' },
  {
    title: 'Log leaves',
    path: [/^Tomato, /, 'Log leaves'],
    label: 'Note (optional)',
    text: 'New leaf',
    option: /^Healthy/,
  },
];

describe.each(FORMS)('$title', ({ title, path, label, text, option }) => {
  async function openForm() {
    const app = await renderApp({ isPro: true, plants: [{}] });
    for (const buttonName of path) await pressButton(buttonName);
    return app;
  }

  async function fillForm() {
    const app = await openForm();
    if (option) await pressControl('radio', option);
    await enterText(label, text);
    return app;
  }

  it('closes without a question when nothing changed', async () => {
    await openForm();

    await pressButton('Close');

    expect(queryHeading(title)).toBeNull();
  });

  it('keeps the input after "Keep editing"', async () => {
    await fillForm();

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });

  it('closes without a write after "Discard"', async () => {
    const { sqlDriver } = await fillForm();
    sqlDriver.executedStatements.length = 0;

    await pressButton('Close');
    await pressButton('Discard');

    expect(queryHeading(title)).toBeNull();
    expect(sqlDriver.executedStatements).not.toContain('COMMIT');
  });

  it('reports a failed save, and keeps the input for a second attempt', async () => {
    const { devSettings } = await fillForm();
    devSettings.setState({ databaseFault: 'failingWrites' });

    await pressButton(/^Save /);

    expect(screen.getByText(/^Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);

    devSettings.setState({ databaseFault: 'none' });
    await pressButton(/^Save /);

    expect(queryHeading(title)).toBeNull();
  });

  it('saves once after a double tap', async () => {
    const { sqlDriver } = await fillForm();
    sqlDriver.executedStatements.length = 0;

    await doublePressButton(/^Save /);

    expect(sqlDriver.executedStatements.filter((sql) => sql === 'COMMIT')).toHaveLength(1);
  });
});

it('is busy, and cannot be closed, until a slow save ends', async () => {
  const { devSettings } = await renderApp();
  await pressButton('Add a plant');
  await pressControl('radio', 'Tomato');
  devSettings.setState({ databaseFault: 'slowWrites' });

  await pressButton('Save plant');
  await pressButton('Close');
  expect(queryButton('Save plant')).toBeBusy();

  await advanceTimers(2_000);
  expect(getCard()).toBeOnTheScreen();
});

it('saves the plant and says so when its notifications cannot be scheduled', async () => {
  await renderApp({ isPro: true, isSchedulingFailing: true });
  await pressButton('Add a plant');
  await enterText('Name', 'Basil');

  await pressButton('Save plant');

  expect(getCard('Basil')).toBeOnTheScreen();
  expect(screen.getByText(/notifications couldn't be set/)).toBeOnTheScreen();
});
