import { relaunchApp, renderApp } from '../support/renderApp';
import { getCard, queryButton } from '../support/screenQueries';
import { enterText, pressButton } from '../support/userActions';

const TYPICAL_JANUARY_DAY = { forecast: 'table', now: '2027-01-15T08:00:00-08:00' };

it('offers to finish a bring-in that typical cold pauses', async () => {
  await renderApp({ ...TYPICAL_JANUARY_DAY, plants: [{ name: 'Lemon', moveType: 'bringIn' }] });

  await pressButton('Finish path');

  expect(getCard('Lemon')).toHaveAccessibleName(/Path complete/);
});

it('does not offer to finish a read-only bring-in', async () => {
  const plants = [{}, { name: 'Lemon', moveType: 'bringIn' }];
  const app = await renderApp({ ...TYPICAL_JANUARY_DAY, isPro: true, plants });
  app.devSettings.setState({ purchaseRef: null });

  await relaunchApp(app);

  expect(getCard('Lemon')).toHaveAccessibleName(/Paused, Read-only/);
  expect(queryButton('Finish path')).toBeNull();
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
