import { listDates } from '../../../src/domain/dates';
import { withTimeout } from '../../../src/services/withTimeout';
import { createTestEnvironment } from '../../support/createTestEnvironment';

function requestForecast(settings, dates = ['2027-05-11']) {
  const { forecastProvider } = createTestEnvironment(settings).services;
  return forecastProvider.getForecast({ latitude: 45.52, longitude: -122.68, dates });
}

beforeEach(() => jest.useFakeTimers());

it.each([
  ['mild', 20, 13, 10, 50, 4],
  ['bright', 20, 13, 10, 10, 8],
  ['overcast', 20, 13, 10, 90, 2],
  ['windy', 20, 13, 40, 50, 4],
  ['low3', 20, 3, 10, 50, 4],
  ['frost', 11, 1, 10, 50, 4],
  ['coldDay', 8, 4, 10, 50, 4],
  ['heat', 35, 22, 10, 10, 9],
])('returns the %s day', async (forecast, highC, lowC, maxWindKmh, cloudPct, uvIndexMax) => {
  const { days } = await requestForecast({ forecast });

  expect(days).toMatchObject([
    { source: 'forecast', highC, lowC, maxWindKmh, cloudPct, uvIndexMax },
  ]);
});

it('returns typical weather for the table option', async () => {
  const { days } = await requestForecast({ forecast: 'table' });

  expect(days[0].source).toBe('typical');
});

it.each(['2027-05-11', '2027-05-13'])(
  'has the same single frost date in the changeable week from %s',
  async (startDate) => {
    const { days } = await requestForecast({ forecast: 'changeable' }, listDates(startDate, 7));

    expect(days.filter(({ lowC }) => lowC <= 2)).toMatchObject([{ date: '2027-05-14' }]);
  }
);

it('resolves to refused when refusing', async () => {
  expect(await requestForecast({ forecastFault: 'refusing' })).toEqual({ status: 'refused' });
});

it('rejects when unreachable', async () => {
  await expect(requestForecast({ forecastFault: 'unreachable' })).rejects.toThrow('unreachable');
});

it('exceeds the service timeout when slow', async () => {
  const response = withTimeout(requestForecast({ forecastFault: 'slow' }));

  await Promise.all([expect(response).rejects.toThrow('timed out'), jest.runAllTimersAsync()]);
});
