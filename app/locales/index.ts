import './pluralRules';
import '@marketplace/contract/translator';
import { languageOf, LOCALES, type Language } from '@marketplace/contract/language';
import type * as deferred from '@marketplace/contract/locales/en/deferred/index';
import type * as landing from '@marketplace/contract/locales/en/landing/index';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLocale } from './deviceLocale';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof landing & typeof deferred };
  }
}

export const currentLanguage = (): Language => languageOf(i18next.language);

const hasDeferredWords = new Set<Language>();
let needsDeferredWords = false;
let latestSwitch = 0;

async function addDeferredWords(language: Language): Promise<void> {
  if (hasDeferredWords.has(language)) return;
  i18next.addResourceBundle(language, 'translation', await LOCALES[language].deferred(), true);
  hasDeferredWords.add(language);
}

/** On the website these are a download of their own, in the reader's language alone. */
export function loadDeferredWords(): Promise<void> {
  needsDeferredWords = true;
  return addDeferredWords(currentLanguage());
}

/** Null follows the device. Gives false if a later switch overtook this one, and fails if its words cannot be downloaded. */
export async function switchLanguage(choice: Language | null): Promise<boolean> {
  const language = choice ?? languageOf(deviceLocale());
  const thisSwitch = ++latestSwitch;
  if (needsDeferredWords) await addDeferredWords(language);
  if (thisSwitch !== latestSwitch) return false;
  await i18next.changeLanguage(language);
  return true;
}

initReactI18next.init(i18next);
void switchLanguage(null);
