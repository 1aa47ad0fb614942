import { renderApp } from '../support/renderApp';
import { getCard } from '../support/screenQueries';
import { enterText, pressButton } from '../support/userActions';

const TYPICAL_JANUARY_DAY = { forecast: 'table', now: '2027-01-15T08:00:00-08:00' };

it('offers to finish a bring-in that typical cold pauses', async () => {
  await renderApp({ ...TYPICAL_JANUARY_DAY, plants: [{ name: 'Lemon', moveType: 'bringIn' }] });

  await pressButton('Finish path');

  expect(getCard('Lemon')).toHaveAccessibleName(/Path complete/);
});

it('still calls the sky typical when only the low was entered', async () => {
  await renderApp({
    ...TYPICAL_JANUARY_DAY,
    plants: [{ name: 'Kale', frostSensitivity: 'hardy' }],
  });

  await pressButton('Enter weather');
  await enterText("Tonight's low", '5');
  await pressButton('Save weather');

  expect(getCard('Kale')).toHaveAccessibleName(/Usually overcast/);
});
