import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { getCard } from '../support/screenQueries';
import { returnToForeground } from '../support/systemEvents';
import { enterText, pressButton } from '../support/userActions';

const OVERNIGHT_WARNING = 'Keep Tomato in or covered until morning';

async function saveFrostLow() {
  await enterText("Tonight's low", '-2');
  await pressButton('Save weather');
}

let app;

beforeEach(async () => {
  app = await renderApp({ now: '2027-05-11T23:00:00-07:00', plants: [{}] });
  await pressButton('Enter weather');
});

it('keeps the warning for an entered frost after midnight', async () => {
  await saveFrostLow();

  app.clock.setNow('2027-05-12T00:05:00-07:00');
  await returnToForeground();

  expect(screen.getByText(OVERNIGHT_WARNING)).toBeOnTheScreen();
});

it('drops the warning for an entered frost at 06:00', async () => {
  await saveFrostLow();

  app.clock.setNow('2027-05-12T06:00:00-07:00');
  await returnToForeground();

  expect(screen.queryByText(OVERNIGHT_WARNING)).toBeNull();
});

it('enters weather for the new date when the form stayed open overnight', async () => {
  app.clock.setNow('2027-05-12T07:00:00-07:00');
  await returnToForeground();

  await saveFrostLow();

  expect(getCard('Tomato')).toHaveAccessibleName(/Paused/);
});
