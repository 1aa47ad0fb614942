import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { listAccessibleNames } from '../support/screenQueries';
import { enterText, openPlant, pressButton, pressControl } from '../support/userActions';

beforeEach(async () => {
  await renderApp({ isPro: true, plants: [{ currentDay: 4 }] });
  await openPlant();
  await pressButton('Log leaves');
});

it('offers five conditions, each with a line that helps recognise it', () => {
  expect(listAccessibleNames('radio')).toEqual([
    'Healthy, Firm and evenly coloured',
    'Pale or bleached, White, silvery or washed-out patches',
    'Scorched, Brown, crisp edges or papery spots',
    'Wilted, Limp or drooping, even in damp soil',
    'Cold-damaged, Dark, glassy or purple after a cold night',
  ]);
});

it.each([
  ['Healthy', /^Three healthy logs in a row/],
  ['Wilted', /^Shortens the next moves/],
  ['Cold-damaged', /until the low reaches 13 °C/],
])('says what %s will change', async (condition, expectedText) => {
  await pressControl('radio', condition);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('requires a condition', async () => {
  await pressButton('Save leaf log');

  expect(screen.getByText('Choose how the leaves look.')).toBeOnTheScreen();
});

it('refuses a note of 281 characters', async () => {
  await pressControl('radio', 'Healthy');
  await enterText('Note (optional)', 'a'.repeat(281));
  await pressButton('Save leaf log');

  expect(screen.getByText('281/280')).toBeOnTheScreen();
  expect(screen.getByText(/1 character too long/)).toBeOnTheScreen();
});

it('returns to Plant Detail with the entry and the shortened move', async () => {
  await pressControl('radio', 'Scorched');
  await enterText('Note (optional)', 'Two lower leaves');
  await pressButton('Save leaf log');

  expect(screen.getByText('Two lower leaves')).toBeOnTheScreen();
  expect(screen.getByText('2 h 30 min')).toBeOnTheScreen();
});
