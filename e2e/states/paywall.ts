import type { Drivers } from '../support/fixtures';
import { suspendTimeouts } from '../support/timeouts';
import type { ScreenState } from './screenState';

const BUY_LABEL = 'Unlock Pro for €4.99';

async function requestPrice({ app, devPanel, page }: Drivers, outcome: string): Promise<void> {
  await devPanel.selectOption('Purchase outcome', outcome);
  await suspendTimeouts(page);
  await app.tapControl('Add a plant');
}

async function requestPurchase({ app, devPanel, page }: Drivers, outcome: string): Promise<void> {
  await app.tapControl('Add a plant');
  await app.expectText(BUY_LABEL);
  await devPanel.selectOption('Purchase outcome', outcome);
  await suspendTimeouts(page);
  await app.tapControl(BUY_LABEL);
}

export const PAYWALL_STATES: ScreenState[] = [
  {
    name: 'paywall-loading-price',
    garden: 'One plant',
    runSteps: (drivers) => requestPrice(drivers, 'slow'),
    expected: 'Getting the price…',
  },
  {
    name: 'paywall-ready',
    kind: 'main',
    garden: 'One plant',
    runSteps: ({ app }) => app.tapControl('Add a plant'),
    expected: BUY_LABEL,
  },
  {
    name: 'paywall-buying',
    garden: 'One plant',
    runSteps: (drivers) => requestPurchase(drivers, 'slow'),
    expected: 'Waiting for the store…',
  },
  {
    name: 'paywall-cancelled',
    garden: 'One plant',
    runSteps: (drivers) => requestPurchase(drivers, 'cancelled'),
    expected: /^Purchase cancelled/,
  },
  {
    name: 'paywall-failed',
    kind: 'warning',
    garden: 'One plant',
    runSteps: (drivers) => requestPurchase(drivers, 'failure'),
    expected: /^The purchase didn't go through/,
  },
  {
    name: 'paywall-store-unreachable',
    garden: 'One plant',
    runSteps: (drivers) => requestPrice(drivers, 'unreachable'),
    expected: /^Couldn't reach the store/,
  },
  {
    name: 'paywall-store-unavailable',
    kind: 'main',
    garden: 'One plant',
    runSteps: (drivers) => requestPrice(drivers, 'unavailable'),
    expected: /^The store is unavailable/,
  },
];
