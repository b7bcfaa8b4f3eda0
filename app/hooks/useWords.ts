import { languageOf } from '@marketplace/contract/language';
import { useTranslation } from 'react-i18next';

/** `t` for the app's wording, and `language` for the contract's labels and formatters. */
export function useWords() {
  const { t, i18n } = useTranslation();
  return { t, language: languageOf(i18n.language) };
}
