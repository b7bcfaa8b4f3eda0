import { languageOf, type Language } from '@marketplace/contract/language';
import { t as translate, type TFunction } from 'i18next';
import { createContext, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import type { PALETTES } from '../utils/theme';

export const SchemeContext = createContext<keyof typeof PALETTES>('light');
export const WordsContext = createContext<{ t: TFunction; language: Language }>({ t: translate, language: 'en' });

/** Follows the theme and the language once for the whole app. A subscription in each text and icon slows every screen. */
export function Presentation({ children }: { children: ReactNode }) {
  const { t, i18n } = useTranslation();
  const language = languageOf(i18n.language);
  const words = useMemo(() => ({ t, language }), [t, language]);
  return (
    <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <WordsContext value={words}>{children}</WordsContext>
    </SchemeContext>
  );
}
