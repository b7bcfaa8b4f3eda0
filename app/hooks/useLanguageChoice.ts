import type { Language } from '@marketplace/contract/language';
import { useEffect, useState } from 'react';
import { showFailure } from '../contexts/toasts';
import { switchLanguage } from '../locales';
import { chosenLanguage } from '../repositories/preferences';
import { CallFailure } from '../utils/failure';

/** The language chosen in settings: null follows the device. */
export function useLanguageChoice(): [choice: Language | null | undefined, choose: (choice: Language | null) => void] {
  const [choice, setChoice] = useState<Language | null>();
  useEffect(() => void chosenLanguage.read().then(setChoice), []);

  function choose(language: Language | null) {
    setChoice(language);
    switchLanguage(language).then(
      isInUse => {
        if (isInUse) (language ? chosenLanguage.write(language) : chosenLanguage.clear()).catch(showFailure);
      },
      () => {
        showFailure(new CallFailure('network'));
        void chosenLanguage.read().then(setChoice);
      }
    );
  }
  return [choice, choose];
}
