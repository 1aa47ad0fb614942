import type { LabelledPlace } from '../../domain/types/weather';
import { COUNTRIES_BY_CODE, createLabelledPlace, PLACE_ROWS } from './placeTable';
import regionAliases from './regionAliases.json';

/** Every term is a result of normalizeSearchText. */
export interface SearchEntry {
  place: LabelledPlace;
  nameTerms: string[];
  /** The region, the country, and the region followed by the country. */
  areaTerms: string[];
}

export interface SearchIndex {
  entries: SearchEntry[];
  /** The abbreviations and local names of all regions, such as "mi" and "bayern". */
  regionAliasTerms: Set<string>;
}

const ALIASES_BY_REGION: Readonly<Partial<Record<string, string[]>>> = regionAliases;

/** Maps a lower-case fragment of a name to its other common spelling. */
const ALTERNATE_SPELLINGS: Readonly<Record<string, string>> = {
  ä: 'ae',
  ö: 'oe',
  ü: 'ue',
  ø: 'oe',
  å: 'aa',
  st: 'saint',
  fort: 'ft',
};
const ALTERNATE_SPELLING_PATTERN = /[äöüøå]|^st(?=\.)|^fort(?= )/g;

/** Returns lower-case words without accents or punctuation, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʻ]/g, '') // Combining accents and apostrophes.
    .replace(/ø/g, 'o') // NFD does not decompose ø or ł.
    .replace(/ł/g, 'l')
    .replace(/\b([a-z])\./g, '$1') // Initials: "d.c." becomes "dc".
    .replace(/[\s.,;/()–-]+/g, ' ')
    .trim();
}

function listSearchTerms(names: string[]): string[] {
  const spellings = new Set<string>();
  for (const name of names) {
    const spelling = name.toLowerCase();
    spellings.add(spelling);
    spellings.add(spelling.replace(ALTERNATE_SPELLING_PATTERN, (key) => ALTERNATE_SPELLINGS[key]));
  }
  return [...spellings].map(normalizeSearchText);
}

function listAreaTerms(region: string, countryTerms: string[]): string[] {
  const regionTerms = listSearchTerms([region, ...(ALIASES_BY_REGION[region] ?? [])]);
  const combinedTerms = regionTerms.flatMap((regionTerm) =>
    countryTerms.map((countryTerm) => `${regionTerm} ${countryTerm}`)
  );
  return regionTerms.concat(countryTerms, combinedTerms);
}

export function buildSearchIndex(): SearchIndex {
  const termsByCountryCode = Object.fromEntries(
    Object.entries(COUNTRIES_BY_CODE).map(([countryCode, { name, aliases = [] }]) => [
      countryCode,
      listSearchTerms([countryCode, name, ...aliases]),
    ])
  );
  return {
    entries: PLACE_ROWS.map((row) => ({
      place: createLabelledPlace(row),
      nameTerms: listSearchTerms([row.name, ...(row.aliases ?? [])]),
      areaTerms: listAreaTerms(row.region, termsByCountryCode[row.countryCode]),
    })),
    regionAliasTerms: new Set(listSearchTerms(Object.values(regionAliases).flat())),
  };
}
