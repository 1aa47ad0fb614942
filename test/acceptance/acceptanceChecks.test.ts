import { screen, within } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '../../src/domain/dates';
import { launchStore } from '../support/launchStore';
import { selectOption } from '../support/pickerActions';
import { countRows } from '../support/readDatabase';
import { mountApp, renderApp } from '../support/renderApp';
import {
  getCard,
  getDoneCheckbox,
  listAccessibleNames,
  queryButton,
  queryHeading,
} from '../support/screenQueries';
import { advanceMinutes, resumeNextDay } from '../support/systemEvents';
import {
  enterText,
  openPlant,
  pressButton,
  pressControl,
  pressElement,
  pullToRefresh,
} from '../support/userActions';

it('1. gives a new Tomato a shaded first move that is adjusted for the weather', async () => {
  await renderApp({ place: null, forecast: 'overcast' });

  await pressButton('Get started');
  await pressButton('Use my location');
  await enterText('Name', 'Tomato');
  await selectOption('Frost sensitivity', 'Tender');
  await selectOption('Move', 'Spring set-out');
  await pressButton('Save plant');

  const card = within(getCard());
  expect(screen.getAllByText(/Day \d+ of/)).toHaveLength(1);
  expect(card.getByText(/Day 1 of 10/)).toBeOnTheScreen();
  expect(card.getByText('45 min')).toBeOnTheScreen();
  expect(card.getByText('Shade')).toBeOnTheScreen();
  expect(card.getByText('Bring in tonight: yes')).toBeOnTheScreen();
});

it('2. shows the Paywall when a free user adds a second plant', async () => {
  await renderApp({ plants: [{}] });

  await pressButton('Add a plant');

  expect(queryHeading('Sunstep Pro')).toBeOnTheScreen();
  expect(queryButton('Save plant')).toBeNull();
});

it('3. pauses a tender plant when a refresh brings a low of 1 °C', async () => {
  const app = await renderApp({ plants: [{ frostSensitivity: 'tender' }] });
  app.devSettings.setState({ forecast: 'frost' });

  await pullToRefresh();

  const card = within(getCard());
  expect(card.getByText('Paused')).toBeOnTheScreen();
  expect(card.getByText('0 min')).toBeOnTheScreen();
  expect(card.getByText('Indoors')).toBeOnTheScreen();
  expect(card.getByText(/^Frost risk, low of 1 °C/)).toBeOnTheScreen();
});

it('4. gives day 5 more minutes under 90% cloud than under 10%', async () => {
  const app = await renderApp({ forecast: 'overcast', plants: [{ currentDay: 5 }] });
  expect(screen.getByText(/Cloud 90%/)).toBeOnTheScreen();
  expect(within(getCard()).getByText('5 h')).toBeOnTheScreen();

  app.devSettings.setState({ forecast: 'bright' });
  await pullToRefresh();

  expect(screen.getByText(/Cloud 10%/)).toBeOnTheScreen();
  expect(within(getCard()).getByText('2 h 45 min')).toBeOnTheScreen();
});

it('5. advances from day 4 to day 5 on the day after it is marked done', async () => {
  const app = await renderApp({ isPro: true, plants: [{ currentDay: 4 }] });

  await pressElement(getDoneCheckbox());
  expect(getCard()).toHaveTextContent(/Day 4 of 10/);
  await resumeNextDay(app);

  expect(getCard()).toHaveTextContent(/Day 5 of 10/);
  await openPlant();
  expect(screen.getByText('Advanced to day 5')).toBeOnTheScreen();
});

it('6. drops back one day after 3 held days', async () => {
  const environment = await launchStore({ plants: [{ currentDay: 5 }] });
  environment.clock.advanceBy(3 * DAY_MS);

  await mountApp(environment);

  expect(getCard()).toHaveTextContent(/Day 4 of 10/);
});

it('7. lowers the tolerance and shortens the next move after a scorched log', async () => {
  const app = await renderApp({ isPro: true, plants: [{ currentDay: 5 }] });
  expect(within(getCard()).getByText('3 h 45 min')).toBeOnTheScreen();

  await openPlant();
  await pressButton('Done today');
  await pressButton('Log leaves');
  await pressControl('radio', /^Scorched/);
  await pressButton('Save leaf log');
  await pressButton('Back');
  await resumeNextDay(app);

  expect(app.getGarden().plants[0].plant.toleranceOffset).toBe(-1);
  expect(within(getCard()).getByText('3 h 15 min')).toBeOnTheScreen();
});

it('8. shows the moves and a "forecast from" banner offline with a 2-hour-old cache', async () => {
  const environment = await launchStore({ plants: [{}] });
  environment.clock.advanceBy(2 * HOUR_MS);
  environment.devSettings.setState({ forecastFault: 'unreachable' });

  await mountApp(environment);

  expect(screen.getByText(/forecast from 07:40$/)).toBeOnTheScreen();
  expect(within(getCard()).getByText('30 min')).toBeOnTheScreen();
});

it('9. offers place search when location is denied, and loads that forecast', async () => {
  await renderApp({ place: null, location: 'denied', forecast: 'table' });

  await pressButton('Get started');
  await pressButton('Use my location');
  await enterText('Town or city', 'zurich');
  await pressButton(/^Zürich/);
  await pressButton('Close');

  expect(screen.getByText('Zürich, Switzerland')).toBeOnTheScreen();
  expect(screen.getByText('Typical for May · updated 07:40')).toBeOnTheScreen();
});

it('10. sends one alert to bring 3 plants in at a low of 3 °C', async () => {
  const plants = [{ name: 'Tomato' }, { name: 'Basil' }, { name: 'Pepper' }];
  const app = await renderApp({ isPro: true, plants, now: '2027-05-11T15:00:00-07:00' });
  app.devSettings.setState({ forecast: 'low3' });

  await pullToRefresh();
  await advanceMinutes(app, 60);
  await pullToRefresh();

  expect(app.notifications.getDelivered()).toMatchObject([{ title: 'Bring 3 plants in tonight' }]);
});

it('11. shows a Pro user a plan with a row for each of 7 forecast days', async () => {
  await renderApp({ isPro: true, forecast: 'changeable', plants: [{}] });

  await openPlant();

  expect(listAccessibleNames('listitem')).toEqual([
    'Today, Day 1, Forecast, 20° / 13°, Shade, 30 minutes, Bring in tonight: yes',
    'Wednesday, Day 2, Forecast, 20° / 13°, Shade, 1 hour, Bring in tonight: yes',
    'Thursday, Day 3, Forecast, 20° / 13°, Partial, 2 hours 45 minutes, Bring in tonight: yes',
    'Friday, Day 4, Forecast, 11° / 1°, Frost, Paused, 0 minutes, Bring in tonight: yes',
    'Saturday, Day 4, Forecast, 20° / 3°, Partial, 3 hours, Bring in tonight: yes',
    'Sunday, Day 5, Forecast, 20° / 13°, Partial, 3 hours, Bring in tonight: yes',
    'Monday, Day 6, Forecast, 20° / 13°, Sun, 4 hours 45 minutes, Bring in tonight: yes',
  ]);
});

it('12. returns to empty onboarding after Delete all data', async () => {
  const app = await renderApp({ isPro: true, plants: [{}] });

  await pressButton('Settings');
  await pressButton('Delete all data');
  await pressButton('Delete everything');

  expect(queryButton('Get started')).toBeOnTheScreen();
  expect(await countRows(app.services.database)).toEqual({});
  expect(app.notifications.getScheduled()).toEqual([]);
});
