import { SERVICE_TIMEOUT_MS } from '../../src/services/types';
import type { Drivers } from '../support/fixtures';
import { suspendTimeouts } from '../support/timeouts';
import type { ScreenState } from './screenState';

async function requestLocation({ app, devPanel }: Drivers, outcome: string): Promise<void> {
  await devPanel.selectOption('Location', outcome);
  await app.tapControl('Get started');
  await app.tapControl('Use my location');
}

export const ONBOARDING_STATES: ScreenState[] = [
  { name: 'onboarding-purpose', kind: 'main', expected: /^This is general, rule-of-thumb/ },
  {
    name: 'onboarding-location-request',
    kind: 'main',
    runSteps: ({ app }) => app.tapControl('Get started'),
    expected: 'Where is your garden?',
  },
  {
    name: 'onboarding-locating',
    runSteps: async (drivers) => {
      await suspendTimeouts(drivers.page);
      await requestLocation(drivers, 'timeout');
    },
    expected: 'Finding you…',
  },
  {
    name: 'onboarding-location-denied',
    kind: 'warning',
    runSteps: (drivers) => requestLocation(drivers, 'denied'),
    expected: 'Location is off for Sunstep',
  },
  {
    name: 'onboarding-location-timed-out',
    runSteps: async (drivers) => {
      await requestLocation(drivers, 'timeout');
      await drivers.page.clock.fastForward(SERVICE_TIMEOUT_MS);
    },
    expected: "Couldn't find your location",
  },
  {
    name: 'onboarding-distant-place',
    kind: 'warning',
    runSteps: (drivers) => requestLocation(drivers, 'remote'),
    expected: 'The nearest place is far away',
  },
];
