import { screen } from '@testing-library/react-native';
import { launchStore } from '../support/launchStore';
import { mountApp } from '../support/renderApp';
import { getCard, listAccessibleNames, queryButton } from '../support/screenQueries';
import { openPlant, pressButton } from '../support/userActions';

// Pro has lapsed. Tomato is the oldest plant, so it stays editable.
beforeEach(async () => {
  const environment = await launchStore({ isPro: true, plants: [{}, { name: 'Basil' }] });
  environment.devSettings.setState({ purchaseRef: null });
  await mountApp(environment);
});

it('still shows the move of the extra plant', () => {
  expect(getCard('Basil')).toHaveAccessibleName(/30 minutes outside, Read-only/);
});

it('offers Done only for the oldest plant', () => {
  expect(listAccessibleNames('checkbox')).toEqual(['Mark Tomato done']);
  expect(queryButton('Mark all done')).toBeNull();
});

it('offers no change on Plant Detail', async () => {
  await openPlant('Basil');

  expect(screen.getByText('Read-only without Pro')).toBeOnTheScreen();
  expect(listAccessibleNames('button', /^(Edit|Put out|Done|Skip|Restart|Mark)/)).toEqual([]);
});

it('can delete the extra plant', async () => {
  await openPlant('Basil');

  await pressButton('Delete plant');
  await pressButton('Delete');

  expect(getCard('Tomato')).toBeOnTheScreen();
  expect(queryButton(/^Basil, /)).toBeNull();
});

it('makes the plant editable again after a purchase', async () => {
  await openPlant('Basil');

  await pressButton('See Pro');
  await pressButton(/^Unlock Pro/);

  expect(queryButton('Edit plant')).toBeOnTheScreen();
});
