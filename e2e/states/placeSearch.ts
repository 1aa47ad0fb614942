import type { Drivers } from '../support/fixtures';
import { suspendTimeouts } from '../support/timeouts';
import type { ScreenState } from './screenState';

async function searchPlaces({ app }: Drivers, query: string): Promise<void> {
  await app.tapControl('Get started');
  await app.tapControl('Search for a place');
  await app.fillField('Town or city', query);
}

export const PLACE_SEARCH_STATES: ScreenState[] = [
  {
    name: 'search-before-typing',
    runSteps: (drivers) => searchPlaces(drivers, ''),
    expected: 'Find the nearest large town',
  },
  {
    name: 'search-results',
    kind: 'main',
    runSteps: (drivers) => searchPlaces(drivers, 'Port'),
    expected: /^Oregon, /,
  },
  {
    name: 'search-many-results',
    runSteps: (drivers) => searchPlaces(drivers, 'USA'),
    expected: /^Show all \d+ places/,
  },
  {
    name: 'search-no-match',
    runSteps: (drivers) => searchPlaces(drivers, 'Zzyzx'),
    expected: 'No match for “Zzyzx”',
  },
  {
    name: 'search-searching',
    runSteps: async (drivers) => {
      await drivers.devPanel.selectOption('Search fault', 'slow');
      await suspendTimeouts(drivers.page);
      await searchPlaces(drivers, 'Portland');
    },
    expected: 'Searching…',
  },
  {
    name: 'search-failed',
    runSteps: async (drivers) => {
      await drivers.devPanel.selectOption('Search fault', 'unreachable');
      await searchPlaces(drivers, 'Portland');
    },
    expected: "The search didn't work",
  },
];
