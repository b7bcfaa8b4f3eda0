import { plainNumberText } from '../text';

export const CODE_DIGITS = 6;
/** Too many to guess, so a long code needs no limit on guesses that a stranger could use up. */
export const LONG_CODE_DIGITS = 16;

/** What was typed or pasted, without the spaces, hyphens and invisible marks that come with a code. */
export const withoutSeparators = (typed: string): string => plainNumberText(typed).replace(/[\s-]/g, '');

/** The digits for a code field. Of a whole pasted SMS it keeps the code, and no other figure. */
export function codeDigitsIn(typed: string, digits: number): string {
  const text = withoutSeparators(typed);
  return new RegExp(`\\d{${digits}}`).exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, digits);
}

/** In fours, as on an airtime card. */
export const longCodeText = (code: string): string => code.replace(/(\d{4})(?=\d)/g, '$1 ');
