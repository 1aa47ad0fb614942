import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { listAccessibleNames, queryButton, queryHeading } from '../support/screenQueries';
import { advanceTimers, enterText, pressButton } from '../support/userActions';

async function openLocationScreen(options = {}) {
  const app = await renderApp({ place: null, ...options });
  await pressButton('Get started');
  return app;
}

async function searchPlaces(query, options = {}) {
  const app = await openLocationScreen(options);
  await pressButton('Search for a place');
  await enterText('Town or city', query);
  return app;
}

it('opens with the purpose and the disclaimer', async () => {
  await renderApp({ place: null });

  expect(screen.getByText(/^Know how long each plant goes out/)).toBeOnTheScreen();
  expect(screen.getByText(/rule-of-thumb guidance/)).toBeOnTheScreen();
});

describe('device location', () => {
  it('leads to Add Plant, which names the nearest place and its distance', async () => {
    await openLocationScreen();

    await pressButton('Use my location');

    expect(queryHeading('Add a plant')).toBeOnTheScreen();
    expect(screen.getByText(/Portland, Oregon, 6 km from you/)).toBeOnTheScreen();
  });

  it('is busy while it locates the device', async () => {
    await openLocationScreen({ location: 'timeout' });

    await pressButton('Use my location');

    expect(queryButton('Finding you…')).toBeBusy();
  });

  it.each([
    ['denied', 'Location is off for Sunstep'],
    ['timeout', "Couldn't find your location"],
  ])('opens the search with the cause after the result %s', async (location, expectedText) => {
    await openLocationScreen({ location });

    await pressButton('Use my location');
    await advanceTimers(10_000);

    expect(queryHeading('Choose a place')).toBeOnTheScreen();
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['Use Edmonton', 'Add a plant'],
    ['Pick another place', 'Choose a place'],
  ])('asks about a distant place, where "%s" leads to "%s"', async (answer, expectedHeading) => {
    await openLocationScreen({ location: 'remote' });
    await pressButton('Use my location');
    expect(screen.getByText(/^Edmonton, Alberta is 1473 km from you/)).toBeOnTheScreen();

    await pressButton(answer);

    expect(queryHeading(expectedHeading)).toBeOnTheScreen();
  });
});

describe('place search', () => {
  it('labels places that share a name', async () => {
    await searchPlaces('Portland');

    expect(listAccessibleNames('button', /^Portland, /)).toEqual([
      'Portland, Oregon, United States',
      'Portland, Maine, United States',
    ]);
  });

  it('suggests the nearest large town when nothing matches', async () => {
    await searchPlaces(' Little Snoring ');

    expect(queryHeading('No match for “Little Snoring”')).toBeOnTheScreen();
    expect(screen.getByText(/Try the nearest large town/)).toBeOnTheScreen();
  });

  it('shows progress until a slow search times out', async () => {
    await searchPlaces('Leeds', { searchFault: 'slow' });
    expect(screen.getByText('Searching…')).toBeOnTheScreen();

    await advanceTimers(10_000);

    expect(queryHeading("The search didn't work")).toBeOnTheScreen();
  });

  it('retries a failed search with the typed query', async () => {
    const app = await searchPlaces('tromso', { searchFault: 'unreachable' });
    app.devSettings.setState({ searchFault: 'none' });

    await pressButton('Retry');

    expect(queryButton(/^Tromsø, /)).toBeOnTheScreen();
  });
});
