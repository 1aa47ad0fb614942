import { createBundledForecastProvider } from '../../../src/services/weather/bundledForecastProvider';

const provider = createBundledForecastProvider();
const chicagoSuburb = { latitude: 42.05, longitude: -87.69 };

describe('createBundledForecastProvider', () => {
  it('returns one typical day per requested date, in order', async () => {
    const dates = ['2027-12-31', '2028-01-01'];

    expect(await provider.getForecast({ ...chicagoSuburb, dates })).toMatchObject({
      status: 'ok',
      days: [
        { date: '2027-12-31', source: 'typical' },
        { date: '2028-01-01', source: 'typical' },
      ],
    });
  });

  it('uses the monthly means of the nearest place', async () => {
    expect(await provider.getForecast({ ...chicagoSuburb, dates: ['2027-05-16'] })).toMatchObject({
      days: [{ highC: 21, lowC: 10, cloudPct: 58, maxWindKmh: 27 }],
    });
  });
});
