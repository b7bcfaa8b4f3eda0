import './pluralRules';
import { languageOf, type Language } from '@marketplace/contract/language';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { deviceLocale } from './deviceLocale';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const deviceLanguage = (): Language => languageOf(deviceLocale());

void i18next.use(initReactI18next).init({
  lng: deviceLanguage(),
  resources: { en: { translation: en }, fr: { translation: fr } },
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});
