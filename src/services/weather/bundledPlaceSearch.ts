import { matchSorter, rankings } from 'match-sorter';

import type { PlaceSearch } from '../types';
import { findNearestPlace } from './findNearestPlace';
import {
  buildSearchIndex,
  normalizeSearchText,
  type SearchEntry,
  type SearchIndex,
} from './searchIndex';

/** Exceeds every name with its region and country. Bounds the cost of pasted text. */
const MAX_QUERY_LENGTH = 100;
const AREA_CODE_LENGTH = 2;

/** Returns the entries in which query starts a word of the name, best match first. */
function findByName(entries: SearchEntry[], query: string): SearchEntry[] {
  return matchSorter(entries, query, {
    keys: ['nameTerms'],
    threshold: rankings.WORD_STARTS_WITH,
    baseSort: (first, second) => first.index - second.index,
  });
}

function findByArea(entries: SearchEntry[], area: string): SearchEntry[] {
  return entries.filter((entry) => entry.areaTerms.includes(area));
}

function findByAreaPrefix(entries: SearchEntry[], prefix: string): SearchEntry[] {
  return entries.filter((entry) => entry.areaTerms.some((term) => term.startsWith(prefix)));
}

/** Reads the whole query as one name, or as one region or country. */
function findUnqualifiedMatches(entries: SearchEntry[], query: string): SearchEntry[] {
  const nameMatches = findByName(entries, query);
  const areaMatches = findByArea(entries, query);
  if (areaMatches.length === 0) return [...nameMatches, ...findByAreaPrefix(entries, query)];
  // A code is usually the start of a name: "be" ranks Berlin above Belgium.
  if (query.length === AREA_CODE_LENGTH) return [...nameMatches, ...areaMatches];
  // A complete area outranks a partial name: "india" ranks Delhi above Indianapolis.
  const exactNameMatches = nameMatches.filter((entry) => entry.nameTerms.includes(query));
  return [...exactNameMatches, ...areaMatches, ...nameMatches];
}

/** name must match whole words. area can be a prefix, unless it is the alias of a region. */
function findByNameAndArea(index: SearchIndex, name: string, area: string): SearchEntry[] {
  const candidates = index.entries.filter((entry) =>
    entry.nameTerms.some((term) => ` ${term} `.includes(` ${name} `))
  );
  // "jackson mi" means Michigan, although "mi" is also a prefix of Mississippi.
  return index.regionAliasTerms.has(area)
    ? findByArea(candidates, area)
    : findByAreaPrefix(candidates, area);
}

/** Reads query as a name followed by a region or country, split at each word boundary. */
function findQualifiedMatches(index: SearchIndex, query: string): SearchEntry[] {
  const words = query.split(' ');
  const matches: SearchEntry[] = [];
  for (let splitIndex = words.length - 1; splitIndex > 0; splitIndex -= 1) {
    const name = words.slice(0, splitIndex).join(' ');
    const area = words.slice(splitIndex).join(' ');
    matches.push(...findByNameAndArea(index, name, area));
  }
  return matches;
}

export function createBundledPlaceSearch(): PlaceSearch {
  // Built by the first search, because most launches call only findNearestPlace.
  let index: SearchIndex | undefined;

  return {
    async searchPlaces(rawQuery) {
      const query = normalizeSearchText(rawQuery);
      if (query === '' || query.length > MAX_QUERY_LENGTH) return [];
      index ??= buildSearchIndex();
      const matches = new Set([
        ...findUnqualifiedMatches(index.entries, query),
        ...findQualifiedMatches(index, query),
      ]);
      return [...matches].map((entry) => entry.place);
    },
    findNearestPlace,
  };
}
