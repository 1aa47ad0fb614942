import type { Drivers } from '../support/fixtures';
import { suspendTimeouts } from '../support/timeouts';
import type { ScreenState } from './screenState';

async function tapSettingsRow({ app }: Drivers, rowName: string): Promise<void> {
  await app.tapControl('Settings');
  await app.tapControl(rowName);
}

async function restorePurchase(drivers: Drivers): Promise<void> {
  await suspendTimeouts(drivers.page);
  await tapSettingsRow(drivers, 'Restore purchase');
}

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'settings-free',
    kind: 'main',
    garden: 'No plants',
    runSteps: ({ app }) => app.tapControl('Settings'),
    expected: 'All your plants, alerts and more',
  },
  {
    name: 'settings-pro',
    kind: 'main',
    garden: 'New to Pro',
    runSteps: ({ app }) => app.tapControl('Settings'),
    expected: 'Unlocked. Thank you!',
  },
  {
    name: 'settings-notifications-denied',
    kind: 'warning',
    garden: 'New to Pro',
    runSteps: async ({ app, devPanel }) => {
      await devPanel.selectOption('Notification permission', 'denied');
      await app.tapControl('Settings');
    },
    expected: 'Notifications are off for Sunstep',
  },
  {
    name: 'settings-location-denied',
    kind: 'warning',
    garden: 'No plants',
    runSteps: async ({ app, devPanel }) => {
      await devPanel.selectOption('Location', 'denied');
      await app.tapControl('Settings');
      await app.tapControl('Use my location', 'switch');
    },
    expected: 'Location is off for Sunstep',
  },
  {
    name: 'settings-restore-found',
    garden: 'New to Pro',
    runSteps: restorePurchase,
    expected: 'Your Pro purchase is restored.',
  },
  {
    name: 'settings-restore-found-nothing',
    garden: 'No plants',
    runSteps: restorePurchase,
    expected: 'The store has no Pro purchase for this account.',
  },
  {
    name: 'settings-restore-failed',
    garden: 'No plants',
    runSteps: async (drivers) => {
      await drivers.devPanel.selectOption('Purchase outcome', 'unreachable');
      await restorePurchase(drivers);
    },
    expected: /^Couldn't reach the store/,
  },
  {
    name: 'settings-delete-confirmation',
    kind: 'warning',
    garden: 'No plants',
    runSteps: (drivers) => tapSettingsRow(drivers, 'Delete all data'),
    expected: 'Delete all data?',
  },
  {
    name: 'settings-guidance',
    kind: 'main',
    garden: 'No plants',
    runSteps: (drivers) => tapSettingsRow(drivers, 'About the guidance'),
    expected: 'Typical is not a forecast',
  },
];
