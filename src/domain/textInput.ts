export interface TextRule {
  maxLength: number;
  isRequired: boolean;
}

export type TextError = 'empty' | 'tooLong';

export const PLANT_NAME_RULE: TextRule = { maxLength: 40, isRequired: true };
export const LEAF_NOTE_RULE: TextRule = { maxLength: 280, isRequired: false };
export const NOTE_RULE: TextRule = { maxLength: 1000, isRequired: true };

/** Returns text as it is stored: trimmed, with composed accents, and without NUL characters. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').normalize('NFC').trim();
}

/** Counts the code points of the stored text, as SQLite's length() does. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export function validateText(text: string, rule: TextRule): TextError | null {
  const characterCount = countCharacters(text);
  if (characterCount === 0 && rule.isRequired) return 'empty';
  return characterCount > rule.maxLength ? 'tooLong' : null;
}
