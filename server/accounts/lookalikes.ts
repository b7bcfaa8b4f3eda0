import { DEFAULT_CALLING_CODE, readPhone } from '@marketplace/contract/phone';
import { fold } from '@marketplace/contract/text';
import { remove as unstyle } from 'confusables';
import unhomoglyph from 'unhomoglyph';

// Hangul fillers count as letters, and are among these.
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const NOT_IN_WORDS = /[^\p{L}\p{N}\p{M}]+/u;

export const withoutInvisible = (text: string): string => text.replace(INVISIBLE, '');

/** Unicode's table of confusables leaves out small capitals and boxed letters, which the second one has. */
const inLatin = (text: string): string => fold(unstyle(unhomoglyph(text.normalize('NFKC'))));

// Unicode's table is not blind to case: it takes I for l but not i, and m for rn but not M.
const skeletonOf = (word: string): string => inLatin(word).replace(/i/g, 'l').replace(/m/g, 'rn');

const wordsOf = (text: string): string[] => text.split(NOT_IN_WORDS).filter(Boolean);

/**
 * The words that a reader sees, in a form that is equal for texts that look alike, whatever their case, accents, alphabet or style.
 * There are two readings, since a symbol may be an ornament ("Mado 🇨🇩") or stand for a letter ("🅼🅰🅳🅾"). They are only for comparing.
 */
export function readingsOf(text: string): [string[], string[]] {
  const visible = withoutInvisible(text);
  return [wordsOf(skeletonOf(wordsOf(visible).join(' '))), wordsOf(skeletonOf(visible))];
}

/** The text as one string, equal for "Chez Mado", "CHEZ-MAD0" and "Сhеz Маdо" in Cyrillic. */
export const lookalikeKey = (text: string): string => readingsOf(text)[0].join('');

const DIGIT_RUN = /\d(?:[^\p{L}\d]{0,3}\d){8,}/gu;

/** The mobile numbers in a text, in E.164, however their digits are styled or spaced, and with O or l for a digit. */
export function phonesIn(text: string): string[] {
  const plain = fold(withoutInvisible(text)).replace(/(?<=\d[\s.-]?)[oil]+(?!\p{L})|(?<!\p{L})[oil]+(?=[\s.-]?\d)/gu, letters =>
    letters.replace(/o/g, '0').replace(/[il]/g, '1')
  );
  const phones = (plain.match(DIGIT_RUN) ?? []).flatMap(run => {
    const digits = run.replace(/\D/g, '');
    // A local number may be run together with other figures, or with a second number.
    const local = [...digits.matchAll(new RegExp(`(?:0|${DEFAULT_CALLING_CODE})([89]\\d{8})`, 'g'))].map(([, national = '']) => national);
    return [...local, digits, `+${digits}`].flatMap(candidate => readPhone(candidate) ?? []);
  });
  return [...new Set(phones)];
}
