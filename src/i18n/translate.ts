import { I18n } from 'i18n-js';
import { en } from './en';

interface PluralForms {
  one: string;
  other: string;
}

type LeafPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | PluralForms
    ? Key
    : `${Key}.${LeafPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = LeafPaths<typeof en>;

const i18n = new I18n({ en });

// The default replaces placeholders one after another, which rewrites a plant named "%{count}".
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

/** values.count selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
