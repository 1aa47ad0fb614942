import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from '../support/renderApp';
import { getCard } from '../support/screenQueries';
import { resumeNextDay } from '../support/systemEvents';
import { doublePressButton, pressButton } from '../support/userActions';

let app;

beforeEach(async () => {
  app = await renderApp({ isPro: true, plants: [{ currentDay: 4 }, { name: 'Basil' }] });
  await resumeNextDay(app);
});

it('asks one question for all unmarked plants', () => {
  expect(screen.getByText("Did you do yesterday's moves?")).toBeOnTheScreen();
  expect(screen.getByText("Tomato and Basil weren't marked done.")).toBeOnTheScreen();
});

it.each([
  ['Yes, done', /Day 5 of/, /Day 2 of/],
  ['No', /Day 4 of/, /Day 1 of/],
])('shows after "%s" the days %s and %s', async (answer, expectedTomatoDay, expectedBasilDay) => {
  await doublePressButton(answer);

  expect(getCard('Tomato')).toHaveTextContent(expectedTomatoDay);
  expect(getCard('Basil')).toHaveTextContent(expectedBasilDay);
});

it.each(['Yes, done', 'No'])('does not ask again after "%s" and a relaunch', async (answer) => {
  await pressButton(answer);

  await relaunchApp(app);

  expect(screen.queryByText(/^Did you do/)).toBeNull();
});

it('reverses the drop back that the missed entry caused', async () => {
  await resumeNextDay(app);
  await resumeNextDay(app);
  expect(getCard()).toHaveTextContent(/Day 3 of/);

  await pressButton('Yes, done');

  expect(getCard()).toHaveTextContent(/Day 5 of/);
});
