import type { Language } from '@marketplace/contract/language';
import { changeLanguage } from 'i18next';
import { useEffect, useState } from 'react';
import { showFailure } from '../contexts/toasts';
import { deviceLanguage } from '../locales';
import { chosenLanguage } from '../repositories/preferences';

/** The language chosen in settings: null follows the device. */
export function useLanguageChoice(): [choice: Language | null | undefined, choose: (choice: Language | null) => void] {
  const [choice, setChoice] = useState<Language | null>();
  useEffect(() => void chosenLanguage.read().then(setChoice), []);

  function choose(language: Language | null) {
    setChoice(language);
    void changeLanguage(language ?? deviceLanguage());
    (language ? chosenLanguage.write(language) : chosenLanguage.clear()).catch(showFailure);
  }
  return [choice, choose];
}
