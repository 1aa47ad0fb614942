import type { LabelledPlace, Place } from '../../domain/types/weather';
import countries from './countries.json';
import places from './places.json';

export interface PlaceRow extends Place {
  /** Local spellings and abbreviations of name. Used only by search. */
  aliases?: string[];
}

interface Country {
  name: string;
  aliases?: string[];
}

/** Grouped by country, major cities first. Search results of equal rank keep this order. */
export const PLACE_ROWS: readonly PlaceRow[] = places;

export const COUNTRIES_BY_CODE: Readonly<Record<string, Country>> = countries;

const REGION_LABEL_COUNTRY_CODES = ['US', 'CA', 'AU'];

export function createLabelledPlace({ aliases, ...place }: PlaceRow): LabelledPlace {
  const countryName = COUNTRIES_BY_CODE[place.countryCode].name;
  const area = REGION_LABEL_COUNTRY_CODES.includes(place.countryCode) ? place.region : countryName;
  const label = place.name === countryName ? place.name : `${place.name}, ${area}`;
  return { ...place, label, countryName };
}
