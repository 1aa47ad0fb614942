import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../src/domain/dates';
import { renderApp } from '../support/renderApp';
import { getCard, getDoneCheckbox, queryHeading } from '../support/screenQueries';
import { advanceMinutes, resumeNextDay, returnToForeground } from '../support/systemEvents';
import {
  enterText,
  openPlant,
  performAction,
  pressButton,
  pressElement,
} from '../support/userActions';

it('advances a done plant at local midnight while the app is open', async () => {
  const app = await renderApp({
    now: '2027-11-22T23:58:00-10:00',
    timeZone: 'Pacific/Honolulu',
    plants: [{ currentDay: 4 }],
  });
  await pressElement(getDoneCheckbox());

  await advanceMinutes(app, 1);
  expect(screen.getByText('Monday 22 November')).toBeOnTheScreen();

  await advanceMinutes(app, 1);
  expect(screen.getByText('Tuesday 23 November')).toBeOnTheScreen();
  expect(getCard()).toHaveTextContent(/Day 5 of 10/);
});

describe('a return to the foreground', () => {
  it.each([
    [5, 'Forecast · updated 07:40'],
    [7, 'Forecast · updated 14:40'],
  ])('after %i hours shows "%s"', async (hourCount, expectedText) => {
    const app = await renderApp();
    app.clock.advanceBy(hourCount * HOUR_MS);

    await returnToForeground();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps a done move in a time zone where it is still the day before', async () => {
    const londonNight = { now: '2027-05-11T01:00:00+01:00', timeZone: 'Europe/London' };
    const app = await renderApp({ ...londonNight, plants: [{ currentDay: 4 }] });
    await pressElement(getDoneCheckbox());
    app.clock.setTimeZone('America/Chicago');

    await returnToForeground();

    expect(getCard()).toHaveAccessibleName(/Day 4 of 10, 3 hours outside, done/);
  });

  it('updates the open Plant Detail on the next date', async () => {
    const app = await renderApp({ plants: [{}] });
    await openPlant();
    await pressButton('Done today');

    await resumeNextDay(app);

    expect(screen.getByText('Day 2 of 10')).toBeOnTheScreen();
  });
});

describe('a notification tap', () => {
  it('opens Today from a nested screen', async () => {
    const app = await renderApp();
    await pressButton('Settings');
    await pressButton('About the guidance');

    await performAction(app.notifications.tapNotification);

    expect(queryHeading('Today')).toBeOnTheScreen();
  });

  it('asks before it discards typed text', async () => {
    const app = await renderApp({ plants: [{}] });
    await openPlant();
    await pressButton('Edit plant');
    await enterText('Name', 'Sungold');

    await performAction(app.notifications.tapNotification);
    await pressButton('Discard');

    expect(getCard('Tomato')).toBeOnTheScreen();
  });
});
