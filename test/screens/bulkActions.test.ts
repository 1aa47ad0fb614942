import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { getDoneCheckbox, queryButton } from '../support/screenQueries';
import { doublePressButton, pressButton, pressElement } from '../support/userActions';

/** Frost pauses the 2 tender plants, and not the 10 hardy ones. */
function renderTwelvePlants() {
  const hardyPlants = Array(10).fill({ name: 'Kale', frostSensitivity: 'hardy' });
  return renderApp({ isPro: true, forecast: 'frost', plants: [{}, {}, ...hardyPlants] });
}

function countMoves(app, predicate) {
  return app.getGarden().plants.filter(({ move }) => predicate(move)).length;
}

describe.each([
  ['Mark all done', '10 plants marked done', (move) => move.outcome === 'done'],
  ['Put all out', 'Timers started for 10 plants', (move) => move.timerStartedAt !== null],
])('%s', (buttonName, expectedToast, isApplied) => {
  it('skips the 2 paused plants of 12', async () => {
    const app = await renderTwelvePlants();

    await pressButton(buttonName);

    expect(screen.getByText(expectedToast)).toBeOnTheScreen();
    expect(countMoves(app, isApplied)).toBe(10);
    expect(queryButton(buttonName)).toBeDisabled();
  });

  it('has one undo, also after a double tap', async () => {
    const app = await renderTwelvePlants();
    await doublePressButton(buttonName);

    await pressButton('Undo');

    expect(countMoves(app, isApplied)).toBe(0);
  });

  it('is not offered for one plant', async () => {
    await renderApp({ plants: [{}] });

    expect(queryButton(buttonName)).toBeNull();
  });
});

it('leaves a plant that was done earlier out of the undo', async () => {
  await renderApp({ isPro: true, plants: [{}, { name: 'Basil' }] });
  await pressElement(getDoneCheckbox('Basil'));

  await pressButton('Mark all done');
  await pressButton('Undo');

  expect(getDoneCheckbox('Basil')).toBeChecked();
  expect(getDoneCheckbox('Tomato')).not.toBeChecked();
});
