import { matchSorter, rankings } from 'match-sorter';
import plantPresets from './plantPresets.json';
import type { PlantPreset } from './types/plant';

const MAX_RESULT_COUNT = 12;
/** A shorter query matches only at the start of a word. */
const MIN_SUBSTRING_QUERY_LENGTH = 4;

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'‘’]/g;
const WORD_SEPARATORS = /[\s\-–—_.,:;!?#&+/()[\]"“”]+/g;

/** A term is a normalized name or alias, in the singular or the plural. */
interface IndexEntry {
  preset: PlantPreset;
  terms: string[];
  unspacedTerms: string[];
}

/** Ordered by popularity. The traits are model-labelled rules of thumb for young or potted plants. */
const PRESETS = plantPresets as PlantPreset[];
const SEARCH_INDEX = PRESETS.map(buildIndexEntry);

/** Returns at most 12 suggestions, best match first. A blank `query` gives the most popular. */
export function searchPlantPresets(query: string): PlantPreset[] {
  const normalizedQuery = normalizeName(query);
  if (normalizedQuery === '') return PRESETS.slice(0, MAX_RESULT_COUNT);

  const matches = new Set([
    ...findExactMatches(normalizedQuery),
    ...findPartialMatches(normalizedQuery),
    ...findEmbeddedMatches(normalizedQuery),
  ]);
  return [...matches].slice(0, MAX_RESULT_COUNT).map((entry) => entry.preset);
}

/**
 * Returns the preset whose name or alias equals the whole of `name`, ignoring case, spaces,
 * punctuation, accents and plurals. Returns null for every partial match.
 */
export function findPlantPreset(name: string): PlantPreset | null {
  return findExactMatches(normalizeName(name))[0]?.preset ?? null;
}

/** True when `name` contains the name or an alias of `preset` as whole words. */
export function containsPresetName(name: string, preset: PlantPreset): boolean {
  return findEmbeddedMatches(normalizeName(name)).some((entry) => entry.preset === preset);
}

function findExactMatches(query: string): IndexEntry[] {
  const unspacedQuery = removeSpaces(query);
  return SEARCH_INDEX.filter((entry) => entry.unspacedTerms.includes(unspacedQuery));
}

/** Returns the entries with a term that contains `query`, by rank and then by popularity. */
function findPartialMatches(query: string): IndexEntry[] {
  const substring = query.length < MIN_SUBSTRING_QUERY_LENGTH ? ` ${query}` : query;
  // matchSorter normalizes every term on every call, so it receives only the candidates.
  const candidates = SEARCH_INDEX.filter(({ terms }) =>
    terms.some((term) => ` ${term}`.includes(substring))
  );
  return matchSorter(candidates, query, {
    keys: ['terms'],
    threshold: rankings.CONTAINS,
    baseSort: (first, second) => first.index - second.index,
  });
}

/** Returns the entries with a term that `query` contains as whole words, longest term first. */
function findEmbeddedMatches(query: string): IndexEntry[] {
  const paddedQuery = ` ${query} `;
  const matches = SEARCH_INDEX.flatMap((entry) =>
    entry.terms.filter((term) => paddedQuery.includes(` ${term} `)).map((term) => ({ entry, term }))
  );
  return matches
    .sort((first, second) => second.term.length - first.term.length)
    .map((match) => match.entry);
}

function buildIndexEntry(preset: PlantPreset): IndexEntry {
  const names = [preset.name, ...preset.aliases].map(normalizeName);
  const terms = [...names, ...names.flatMap(buildPlurals)];
  return { preset, terms, unspacedTerms: terms.map(removeSpaces) };
}

/** A `name` that ends in "o" or "i" has two candidates: "avocados" but "tomatoes". */
function buildPlurals(name: string): string[] {
  if (/[^aeiou]y$/.test(name)) return [`${name.slice(0, -1)}ies`];
  if (/(s|x|ch|sh)$/.test(name)) return [`${name}es`];
  if (/[io]$/.test(name)) return [`${name}s`, `${name}es`];
  return [`${name}s`];
}

function normalizeName(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_APOSTROPHES, '')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}

function removeSpaces(text: string): string {
  return text.replace(/ /g, '');
}
