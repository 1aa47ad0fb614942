import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { selectOption } from '../support/pickerActions';
import { renderApp } from '../support/renderApp';
import { getCard, queryButton, queryHeading } from '../support/screenQueries';
import { enterText, openPlant, pressButton } from '../support/userActions';

beforeEach(async () => {
  await renderApp({ plants: [{ currentDay: 4 }] });
  await openPlant();
  await pressButton('Edit plant');
});

it('renames the plant and keeps its day', async () => {
  await enterText('Name', '100% <b>basil</b>');
  await pressButton('Save plant');

  expect(getCard('100% <b>basil</b>')).toHaveTextContent(/Day 4 of 10/);
});

it('refuses an empty name', async () => {
  await enterText('Name', '');
  await pressButton('Save plant');

  expect(screen.getByText(/^Give your plant a name/)).toBeOnTheScreen();
});

it('restarts the path after a change of move is confirmed', async () => {
  await selectOption('Move', 'New arrival');
  await pressButton('Save plant');
  await pressButton('Save and restart');

  expect(getCard()).toHaveAccessibleName(/New arrival, Day 1 of 7/);
});

it('stays on the form when the restart is cancelled', async () => {
  await selectOption('Move', 'Fall bring-in');
  await pressButton('Save plant');
  await pressButton('Cancel');

  expect(queryButton('Move: Fall bring-in')).toBeOnTheScreen();
});

it('deletes the plant after a confirmation, even with unsaved changes', async () => {
  await enterText('Name', 'Tom');
  await pressButton('Delete plant');
  await pressButton('Delete');

  expect(queryHeading('No plants yet')).toBeOnTheScreen();
  expect(screen.getByText('Tomato deleted')).toBeOnTheScreen();
});

it('keeps the plant when the deletion is cancelled', async () => {
  await pressButton('Delete plant');
  await pressButton('Cancel');
  await pressButton('Close');
  await pressButton('Back');

  expect(getCard()).toBeOnTheScreen();
});

it('dismisses the keyboard when a dialog opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Delete plant');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
