import { addWeatherEntries, removeWeatherEntry } from '../../src/domain/weatherEntries';
import { buildGarden, buildWeatherEntry, TODAY } from '../support/builders';

const otherPlaceEntry = buildWeatherEntry({ latitude: 48.86, longitude: 2.35 });
const garden = buildGarden({ weatherEntries: [otherPlaceEntry, buildWeatherEntry()] });

describe('addWeatherEntries', () => {
  it('replaces only the entry for the same place and date', () => {
    const entry = buildWeatherEntry({ lowC: 1 });
    expect(addWeatherEntries(garden, [entry]).weatherEntries).toEqual([otherPlaceEntry, entry]);
  });

  it('discards entries that are over 7 days old', () => {
    const weatherEntries = ['2027-05-06', '2027-05-07'].map((date) => buildWeatherEntry({ date }));
    expect(addWeatherEntries(buildGarden({ weatherEntries }), []).weatherEntries).toMatchObject([
      { date: '2027-05-07' },
    ]);
  });
});

describe('removeWeatherEntry', () => {
  it('removes only the entry for the current place', () => {
    expect(removeWeatherEntry(garden, TODAY).weatherEntries).toEqual([otherPlaceEntry]);
  });
});
