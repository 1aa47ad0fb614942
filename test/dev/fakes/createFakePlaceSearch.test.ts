import { withTimeout } from '../../../src/services/withTimeout';
import { createTestEnvironment } from '../../support/createTestEnvironment';

beforeEach(() => jest.useFakeTimers());

it.each([
  ['slow', 'timed out'],
  ['unreachable', 'unreachable'],
  ['refusing', 'refused'],
])('fails a search when %s', async (searchFault, expectedMessage) => {
  const { placeSearch } = createTestEnvironment({ searchFault }).services;

  const result = withTimeout(placeSearch.searchPlaces('Portland'));

  await Promise.all([expect(result).rejects.toThrow(expectedMessage), jest.runAllTimersAsync()]);
});

it('searches the bundled table after the fault is cleared', async () => {
  const { services, devSettings } = createTestEnvironment({ searchFault: 'unreachable' });

  devSettings.setState({ searchFault: 'none' });

  const [bestMatch] = await services.placeSearch.searchPlaces('Portland');
  expect(bestMatch.name).toBe('Portland');
});
