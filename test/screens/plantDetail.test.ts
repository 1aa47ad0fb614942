import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp, runAndFlush } from '../support/renderApp';
import { queryButton } from '../support/screenQueries';
import { openPlant, pressButton } from '../support/userActions';

async function openDetail(options = {}) {
  await renderApp({ plants: [{ currentDay: 4 }], ...options });
  await openPlant();
}

it("shows today's move, the progress and the finish date", async () => {
  await openDetail();

  expect(screen.getByText('3 h')).toBeOnTheScreen();
  expect(screen.getByText('Day 4 of 10')).toBeOnTheScreen();
  expect(screen.getByText('Ready about 17 May')).toBeOnTheScreen();
});

it('shows the care tip for the weather', async () => {
  await openDetail({ forecast: 'windy' });

  expect(screen.getByText(/^Strong wind snaps soft stems/)).toBeOnTheScreen();
});

it.each([
  ['Done today', 'outside · done', 'Undo done'],
  ['Skip a day', 'outside · skipped', 'Undo skip'],
])('shows "%s" as "%s" until "%s"', async (buttonName, expectedText, undoButtonName) => {
  await openDetail();

  await pressButton(buttonName);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();

  await pressButton(undoButtonName);
  expect(screen.getByText('outside')).toBeOnTheScreen();
});

it('ignores the second tap of a double tap, which lands on "Undo done"', async () => {
  await openDetail();

  await runAndFlush(() => fireEvent.press(queryButton('Done today')));
  await pressButton('Undo done');

  expect(screen.getByText('outside · done')).toBeOnTheScreen();
});

it('offers no daily action while the plant is paused', async () => {
  await openDetail({ forecast: 'frost' });

  expect(queryButton(/Put out now|Done today/)).toBeNull();
  expect(queryButton('Skip a day')).toBeDisabled();
});

it.each([
  ['Restart', 'Day 1 of 10'],
  ['Cancel', 'Day 4 of 10'],
])('asks before a restart, where "%s" gives "%s"', async (answer, expectedText) => {
  await openDetail();

  await pressButton('Restart path');
  await pressButton(answer);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each(['Log leaves', 'Add a note', /^Next 7 days\./, /^Stage history\./])(
  'opens the Paywall when a free user presses %s',
  async (buttonName) => {
    await openDetail();

    await pressButton(buttonName);

    expect(queryButton('Unlock Pro for €4.99')).toBeOnTheScreen();
  }
);

it.each([
  [/Not started/, { startDate: '2027-05-13' }, 2],
  [/Finished/, { currentDay: 8 }, 4],
])('labels the plan rows outside the path as %s', async (rowName, plant, expectedRowCount) => {
  await openDetail({ isPro: true, plants: [plant] });

  expect(screen.getAllByRole('listitem', { name: rowName })).toHaveLength(expectedRowCount);
});
