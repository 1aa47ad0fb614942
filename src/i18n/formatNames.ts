import { translate } from './translate';

const MAX_LISTED_NAME_COUNT = 3;

/** Returns "Tomato", "Tomato and Basil" or "Tomato, Basil, Mint and 4 more". */
export function formatNames(names: string[]): string {
  if (names.length <= 1) return names.join('');
  // A single remaining name is listed instead of "1 more".
  if (names.length > MAX_LISTED_NAME_COUNT + 1) {
    return translate('format.moreNames', {
      names: names.slice(0, MAX_LISTED_NAME_COUNT).join(', '),
      count: names.length - MAX_LISTED_NAME_COUNT,
    });
  }
  return translate('format.lastName', {
    names: names.slice(0, -1).join(', '),
    lastName: names[names.length - 1],
  });
}
