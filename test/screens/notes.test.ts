import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { queryButton } from '../support/screenQueries';
import { enterText, openPlant, pressButton } from '../support/userActions';

async function saveNote(text) {
  await enterText('Note', text);
  await pressButton('Save note');
}

beforeEach(async () => {
  await renderApp({ isPro: true, plants: [{}] });
  await openPlant();
  await pressButton('Add a note');
});

it('shows a saved note on Plant Detail as typed', async () => {
  await saveNote("50% shade, <b>Anna's</b> %{count} トマト");

  expect(queryButton("50% shade, <b>Anna's</b> %{count} トマト")).toBeOnTheScreen();
});

it.each([
  ['spaces only', '  ', /^Write something first/],
  ['1001 characters', 'a'.repeat(1001), 'That is 1 character too long. The limit is 1000.'],
])('refuses %s and keeps the text', async (_, text, expectedMessage) => {
  await saveNote(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveProp('value', text);
});

it('edits a note', async () => {
  await saveNote('By the shed');

  await pressButton('By the shed');
  await saveNote('By the wall');

  expect(screen.getByText(/^By the/)).toHaveTextContent('By the wall');
});

it('deletes a note after a confirmation', async () => {
  await saveNote('Sown in March');

  await pressButton('Sown in March');
  await pressButton('Delete note');
  await pressButton('Delete');

  expect(screen.getByText(/^No notes yet/)).toBeOnTheScreen();
});
