import i18next, { type TFunction } from 'i18next';
import { DEFAULT_LANGUAGE, inEachLanguage, LOCALES, type Language } from './language';

void i18next.init({
  lng: DEFAULT_LANGUAGE,
  resources: inEachLanguage(language => ({ translation: { ...LOCALES[language].landing, ...LOCALES[language].server } })),
  initAsync: false,
  // React and `markup` escape text themselves.
  interpolation: { escapeValue: false },
});

/** `t` for one reader's language. The keys that it takes are declared by the app and by the server, each for its own words. */
export const translatorFor = (language: Language): TFunction => i18next.getFixedT(language);
