import { createBundledPlaceSearch } from '../../../src/services/weather/bundledPlaceSearch';
import { createLabelledPlace, PLACE_ROWS } from '../../../src/services/weather/placeTable';

const placeSearch = createBundledPlaceSearch();

async function searchLabels(query) {
  const places = await placeSearch.searchPlaces(query);
  return places.map((place) => place.label);
}

describe('searchPlaces by name', () => {
  it.each([
    ['tromso', 'Tromsø, Norway'],
    ['lodz', 'Łódź, Poland'],
    ['ŁÓDŹ', 'Łódź, Poland'],
    [' ZURICH ', 'Zürich, Switzerland'],
    ['Zu\u0308rich', 'Zürich, Switzerland'],
    ['İstanbul', 'Istanbul, Türkiye'],
    ['sao   paulo', 'São Paulo, Brazil'],
    ['cluj napoca', 'Cluj-Napoca, Romania'],
    ['st john’s', "St. John's, Newfoundland and Labrador"],
    ['Chicago,', 'Chicago, Illinois'],
  ])('ignores case, accents, spaces and punctuation in "%s"', async (query, expectedLabel) => {
    expect(await searchLabels(query)).toEqual([expectedLabel]);
  });

  it.each([
    ['München', 'Munich, Germany'],
    ['munchen', 'Munich, Germany'],
    ['Muenchen', 'Munich, Germany'],
    ['Wien', 'Vienna, Austria'],
    ['København', 'Copenhagen, Denmark'],
    ['Praha', 'Prague, Czechia'],
    ['Zuerich', 'Zürich, Switzerland'],
    ['Київ', 'Kyiv, Ukraine'],
    ['東京', 'Tokyo, Japan'],
  ])('accepts the local spelling "%s"', async (query, expectedLabel) => {
    expect(await searchLabels(query)).toEqual([expectedLabel]);
  });

  it.each([
    ['NYC', 'New York, New York'],
    ['LA', 'Los Angeles, California'],
    ['L.A.', 'Los Angeles, California'],
    ['SF', 'San Francisco, California'],
    ['DC', 'Washington, District of Columbia'],
    ['St Louis', 'St. Louis, Missouri'],
    ['St.Louis', 'St. Louis, Missouri'],
    ['Saint Louis', 'St. Louis, Missouri'],
    ['Ft. Worth', 'Fort Worth, Texas'],
  ])('ranks the place abbreviated as "%s" first', async (query, expectedLabel) => {
    expect((await searchLabels(query))[0]).toBe(expectedLabel);
  });

  it.each([
    ['honol', 'Honolulu, Hawaii'],
    ['francisco', 'San Francisco, California'],
  ])('matches "%s" at the start of a word', async (query, expectedLabel) => {
    expect(await searchLabels(query)).toEqual([expectedLabel]);
  });

  it.each([
    ['Portland', ['Portland, Oregon', 'Portland, Maine']],
    ['London', ['London, United Kingdom', 'London, Ontario']],
    ['Birmingham', ['Birmingham, United Kingdom', 'Birmingham, Alabama']],
    ['Manchester', ['Manchester, United Kingdom', 'Manchester, New Hampshire']],
  ])('lists every %s, largest first', async (query, expectedLabels) => {
    expect(await searchLabels(query)).toEqual(expectedLabels);
  });

  it('ranks an exact name above a partial name', async () => {
    expect(await searchLabels('york')).toEqual(['York, United Kingdom', 'New York, New York']);
  });

  it.each(['Little Snoring', 'Giethoorn', 'Hampton', 'Ely', 'Chester', 'St Ives', 'Londonderry'])(
    'returns no results for %s, which is not in the table',
    async (query) => {
      expect(await searchLabels(query)).toEqual([]);
    }
  );

  it.each(['', '   ', ' , ', '.*', '🌱'])('returns no results for "%s"', async (query) => {
    expect(await searchLabels(query)).toEqual([]);
  });

  it('returns no results for a pasted paragraph', async () => {
    expect(await searchLabels('london '.repeat(1000))).toEqual([]);
  });
});

describe('searchPlaces by name and area', () => {
  it.each([
    ['portland, maine', 'Portland, Maine'],
    ['portland me', 'Portland, Maine'],
    ['portland,or', 'Portland, Oregon'],
    ['portland ore', 'Portland, Oregon'],
    ['Portland, ME, USA', 'Portland, Maine'],
    ['london uk', 'London, United Kingdom'],
    ['london england', 'London, United Kingdom'],
    ['london canada', 'London, Ontario'],
    ['paris france', 'Paris, France'],
    ['perth wa', 'Perth, Western Australia'],
    ['Washington, D.C.', 'Washington, District of Columbia'],
    ['salt lake, utah', 'Salt Lake City, Utah'],
    ['Wien, Österreich', 'Vienna, Austria'],
  ])('narrows "%s" to one place', async (query, expectedLabel) => {
    expect(await searchLabels(query)).toEqual([expectedLabel]);
  });

  it.each(['Paris, Texas', 'paris tx', 'Perth, Scotland', 'Melbourne FL', 'Charleston, Virginia'])(
    'returns no results for the contradicting area in "%s"',
    async (query) => {
      expect(await searchLabels(query)).toEqual([]);
    }
  );

  it.each(['Jackson, MI', 'Paris, IL'])(
    'does not read the state code in "%s" as a prefix of another region',
    async (query) => {
      expect(await searchLabels(query)).toEqual([]);
    }
  );

  it('does not complete a name that an area follows', async () => {
    expect(await searchLabels('Lee, England')).toEqual([]);
  });

  it('ranks every place first for its own label', async () => {
    const labels = PLACE_ROWS.map((row) => createLabelledPlace(row).label);

    const results = await Promise.all(labels.map(searchLabels));

    expect(results.map(([firstLabel]) => firstLabel)).toEqual(labels);
  });
});

describe('searchPlaces by area', () => {
  it.each(['Oregon', 'oreg', 'oregon, usa'])('lists the region for "%s"', async (query) => {
    expect(await searchLabels(query)).toEqual(['Portland, Oregon', 'Eugene, Oregon']);
  });

  it.each([
    ['USA', 'US'],
    ['UK', 'GB'],
    ['new zealand', 'NZ'],
    ['Deutschland', 'DE'],
  ])('lists the country for "%s"', async (query, countryCode) => {
    const expectedRows = PLACE_ROWS.filter((row) => row.countryCode === countryCode);

    expect(await placeSearch.searchPlaces(query)).toEqual(expectedRows.map(createLabelledPlace));
  });

  it('ranks an exact name above the region of that name', async () => {
    expect(await searchLabels('washington')).toEqual([
      'Washington, District of Columbia',
      'Seattle, Washington',
      'Spokane, Washington',
    ]);
  });

  it('ranks a complete country name above a partial place name', async () => {
    expect((await searchLabels('india'))[0]).toBe('Delhi, India');
  });

  it('ranks a partial place name above a two-letter code', async () => {
    expect((await searchLabels('ch'))[0]).toBe('Chicago, Illinois');
  });
});
