import { screen } from '@testing-library/react-native';
import { selectDate, selectOption, selectTime } from '../support/pickerActions';
import { renderApp } from '../support/renderApp';
import { getCard, queryButton } from '../support/screenQueries';
import { listScheduled } from '../support/storeHelpers';
import { enterText, pressButton } from '../support/userActions';

// This file runs under the iOS and the Android preset.

async function openNamedPlantForm() {
  const app = await renderApp();
  await pressButton('Add your first plant');
  await enterText('Name', 'Tomato');
  return app;
}

it.each([
  ['Move', 'Fall bring-in', { moveType: 'bringIn' }],
  ['Coming from', 'Greenhouse', { origin: 'greenhouse' }],
  ['Light tolerance', 'Low', { lightTolerance: 'low' }],
  ['Frost sensitivity', 'Half-hardy', { frostSensitivity: 'halfHardy' }],
])('saves "%s: %s" in place of the value of the preset', async (title, label, expectedFields) => {
  const app = await openNamedPlantForm();

  await selectOption(title, label);
  await pressButton('Save plant');

  expect(app.getGarden().plants[0].plant).toMatchObject(expectedFields);
});

it('shows a future start date on the card, with nothing to mark', async () => {
  await openNamedPlantForm();

  await selectDate('Starts', '2027-05-20');
  await pressButton('Save plant');

  expect(getCard()).toHaveTextContent(/Starts on 20 May/);
  expect(screen.queryByRole('checkbox')).toBeNull();
});

it('does not ask for the day reached when the plant starts today', async () => {
  await openNamedPlantForm();

  expect(screen.queryByLabelText(/^Day reached: /)).toBeNull();
});

it('begins on the day reached when the start date is 4 days ago', async () => {
  await openNamedPlantForm();

  await selectDate('Starts', '2027-05-07');
  await selectOption('Day reached', 'Day 5');
  await pressButton('Save plant');

  expect(getCard()).toHaveTextContent(/Day 5 of 10/);
});

it('discards the day reached when the start date returns to today', async () => {
  await openNamedPlantForm();
  await selectDate('Starts', '2027-05-01');
  await selectOption('Day reached', 'Day 8');

  await selectDate('Starts', '2027-05-11');
  await pressButton('Save plant');

  expect(getCard()).toHaveTextContent(/Day 1 of 10/);
});

it('moves the reminder to the selected time', async () => {
  const app = await renderApp({ isPro: true, plants: [{}], uses24HourClock: false });
  await pressButton('Settings');

  await selectTime('Put out', '10:15');

  expect(queryButton('Put out: 10:15 AM')).toBeOnTheScreen();
  expect(listScheduled(app, 'putOutReminder')[0].dueAt).toBe(Date.parse('2027-05-11T10:15-07:00'));
});

it('refuses a put-out time after the bring-in time', async () => {
  await renderApp({ isPro: true });
  await pressButton('Settings');

  await selectTime('Put out', '19:00');

  expect(screen.getByText(/must be earlier than the bring-in time/)).toBeOnTheScreen();
  expect(queryButton('Put out: 09:00')).toBeOnTheScreen();
});
