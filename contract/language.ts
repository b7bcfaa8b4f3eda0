import * as folders from './locales';
import type { Locale } from './locales/types';

export type Language = keyof typeof folders;
export const LOCALES: Record<Language, Locale> = { ...folders };

export const DEFAULT_LANGUAGE = 'fr' satisfies Language;

const others = (Object.keys(LOCALES) as Language[]).filter(language => language !== DEFAULT_LANGUAGE).sort();
export const LANGUAGES: readonly [Language, ...Language[]] = [DEFAULT_LANGUAGE, ...others];

export const inEachLanguage = <Value>(valueIn: (language: Language) => Value) =>
  Object.fromEntries(LANGUAGES.map(language => [language, valueIn(language)])) as Record<Language, Value>;

/** The language of a device's or a browser's tag, such as "en-GB". French for any that has no folder. */
export function languageOf(tag: string | null | undefined): Language {
  const code = tag?.toLowerCase().split(/\W/)[0];
  return LANGUAGES.find(language => language === code) ?? DEFAULT_LANGUAGE;
}

/** The owner's setting. The entry points of the server and the app load it before anything else. */
export const PRODUCT_NAME: string = process.env.SITE_NAME?.trim() || 'Marché Congo';
