import { requestForegroundPermissionsAsync } from 'expo-location';
import { requestPermissionsAsync } from 'expo-notifications';
import { openDatabaseAsync } from 'expo-sqlite';
import { createDeviceServices } from '../../src/services/createDeviceServices';

jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'UTC' }],
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB' }],
}));
jest.mock('expo-location');
jest.mock('expo-notifications');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('shows no permission prompt at launch', () => {
  createDeviceServices();

  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a failure to open the database to the first task', async () => {
  openDatabaseAsync.mockRejectedValue(new Error('SQLITE_CANTOPEN'));
  const { database } = createDeviceServices();

  await expect(database.runExclusive(jest.fn())).rejects.toThrow('SQLITE_CANTOPEN');
});

it('provides typical weather for a searched place', async () => {
  const { placeSearch, forecastProvider } = createDeviceServices();
  const [{ latitude, longitude }] = await placeSearch.searchPlaces('London');

  const response = await forecastProvider.getForecast({
    latitude,
    longitude,
    dates: ['2027-05-11'],
  });

  expect(response.days).toMatchObject([{ date: '2027-05-11', source: 'typical' }]);
});

it('cannot unlock Pro', async () => {
  expect(await createDeviceServices().purchaseGateway.purchasePro()).toEqual({
    status: 'unavailable',
  });
});
