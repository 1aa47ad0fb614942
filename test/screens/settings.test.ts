import { screen } from '@testing-library/react-native';
import { relaunchApp, renderApp } from '../support/renderApp';
import { getCard, queryButton, queryHeading } from '../support/screenQueries';
import { listScheduled } from '../support/storeHelpers';
import { returnToForeground } from '../support/systemEvents';
import {
  doublePressButton,
  enterText,
  pressButton,
  pressControl,
  pressElement,
} from '../support/userActions';

async function openSettings(options = {}) {
  const app = await renderApp({ plants: [{}], ...options });
  await pressButton('Settings');
  return app;
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

describe('weather', () => {
  it('applies a change of units to Today', async () => {
    await openSettings();

    await pressControl('radio', '°F');
    await pressButton('Back');

    expect(screen.getByText('55° tonight')).toBeOnTheScreen();
  });

  it('returns from the search with the selected place', async () => {
    await openSettings();

    await pressButton(/^Portland/);
    await enterText('Town or city', 'lodz');
    await doublePressButton(/^Łódź/);

    expect(queryButton('Łódź, Poland, Chosen by you')).toBeOnTheScreen();
  });

  it('switches to the device location', async () => {
    await openSettings();

    await pressElement(getSwitch('Use my location'));

    expect(getSwitch('Use my location')).toBeChecked();
    expect(screen.getByText('6 km from you')).toBeOnTheScreen();
  });

  it('stays in manual mode, with the cause, when location is denied', async () => {
    await openSettings({ location: 'denied' });

    await pressElement(getSwitch('Use my location'));

    expect(screen.getByText('Location is off for Sunstep')).toBeOnTheScreen();
    expect(getSwitch('Use my location')).not.toBeChecked();
  });
});

describe('notifications', () => {
  it('opens the Paywall for a free user', async () => {
    await openSettings();

    await pressButton(/^Daily reminders/);

    expect(queryButton(/^Unlock Pro/)).toBeOnTheScreen();
  });

  it.each([
    ['Daily reminders', 'mild', 'putOutReminder'],
    ['Frost alerts', 'frost', 'frostAlert'],
    ['Heat alerts', 'heat', 'heatAlert'],
  ])('cancels "%s" when it is switched off', async (name, forecast, idPrefix) => {
    const app = await openSettings({ isPro: true, forecast });
    expect(listScheduled(app, idPrefix)).not.toEqual([]);

    await pressElement(getSwitch(name));

    expect(getSwitch(name)).not.toBeChecked();
    expect(listScheduled(app, idPrefix)).toEqual([]);
  });

  describe('without permission', () => {
    let app;

    beforeEach(async () => {
      app = await openSettings({ isPro: true, notificationPermission: 'denied' });
    });

    it('keeps reminders off', async () => {
      await pressElement(getSwitch('Daily reminders'));

      expect(getSwitch('Daily reminders')).not.toBeChecked();
    });

    it('links to the system settings', async () => {
      await pressButton('Open settings');

      expect(app.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
    });

    it('shows the banner until permission is granted in the system settings', async () => {
      expect(screen.getByText('Notifications are off for Sunstep')).toBeOnTheScreen();
      app.devSettings.setState({ notificationPermission: 'granted' });

      await returnToForeground();

      expect(screen.queryByText('Notifications are off for Sunstep')).toBeNull();
    });
  });
});

it.each([
  [{ purchaseRef: 'earlier-purchase' }, 'Your Pro purchase is restored.'],
  [{ purchaseRef: null }, /has no Pro purchase/],
  [{ purchaseOutcome: 'unreachable' }, /^Couldn't reach the store/],
])('reports the result of Restore purchase with %j', async (options, expectedText) => {
  await openSettings(options);

  await pressButton('Restore purchase');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('explains the guidance in the selected units', async () => {
  await openSettings({ units: 'fahrenheit' });

  await pressButton('About the guidance');

  expect(screen.getByText(/A high of 90 °F or more/)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  let app;

  beforeEach(async () => {
    app = await openSettings();
    await pressButton('Delete all data');
  });

  it('deletes nothing when it is cancelled', async () => {
    await pressButton('Cancel');
    await relaunchApp(app);

    expect(getCard()).toBeOnTheScreen();
  });

  it('stays on Settings, with a message, when the write fails', async () => {
    app.devSettings.setState({ databaseFault: 'failingWrites' });

    await pressButton('Delete everything');

    expect(queryHeading('Settings')).toBeOnTheScreen();
    expect(screen.getByText(/so nothing changed/)).toBeOnTheScreen();
  });

  it('reports on the Welcome screen that notifications could not be cleared', async () => {
    const { notificationScheduler } = app.services;
    jest.spyOn(notificationScheduler, 'clearNotifications').mockRejectedValue(new Error('Failed'));

    await pressButton('Delete everything');

    expect(screen.getByText(/some traces couldn't be cleared/)).toBeOnTheScreen();
  });
});
