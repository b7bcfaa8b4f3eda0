import type { Language } from '@marketplace/contract/language';
import { deviceValue } from './storedValue';

/** Absent while the language follows the device. */
export const chosenLanguage = deviceValue<Language>('language');

export const hasLaunched = deviceValue<true>('launched');
