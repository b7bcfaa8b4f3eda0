const LIGATURES: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss', ø: 'o' };

/** Most words are, and need none of Unicode's slow tables. */
export const isAscii = (text: string): boolean => !/[^ -~]/.test(text);

/** Lower case without accents, ligatures, styled letters or invisible marks, for comparing what people type. */
export const fold = (text: string): string =>
  isAscii(text)
    ? text.toLowerCase()
    : text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\p{M}\p{Cf}]/gu, '')
        .replace(/[œæßø]/g, letter => LIGATURES[letter] ?? letter);

/** A name reduced to its letters and digits: "Mbuji Mayi" and "MBUJI-MAYI " give the same key. */
export const nameKey = (text: string): string => fold(text).replace(/[^\p{L}\p{N}]+/gu, '');

// Joiners stay, because emoji are built with them. Direction overrides could disguise a text.
const INVISIBLE = /(?![\n\t\r])\p{Cc}|[\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/gu;

// Invisible characters between two accents don't end their stack.
const STACKED_ACCENTS = /([\p{Mn}\p{Me}]\p{Cf}*[\p{Mn}\p{Me}])(?:\p{Cf}*[\p{Mn}\p{Me}])+/gu;

/** Leaves a letter two accents, enough for Lingala's tones or a keycap emoji. A pile of them draws over the lines around it. */
export const withoutStackedAccents = (text: string): string => text.replace(STACKED_ACCENTS, '$1');

const visible = (text: string): string => withoutStackedAccents(text.replace(INVISIBLE, '').normalize('NFC'));

// Format characters, variation selectors, the frame of a keycap emoji, and the blanks that pass for letters or symbols.
const AROUND_DIGITS = /[\p{Cf}\p{M}\u115F\u1160\u2800]/gu;

/** A typed or pasted number with ordinary digits, and without what cannot be seen in it. Every reader of numbers starts here. */
export const plainNumberText = (typed: string): string => visible(typed).normalize('NFKC').replace(AROUND_DIGITS, '');

export const tidyLine = (text: string): string => visible(text).replace(/\s+/g, ' ').trim();

export const tidyParagraphs = (text: string): string => visible(text).replace(/\r\n?/g, '\n').trim();

const BLANK = /^[\s\p{Cf}\p{M}\u115F\u1160\u2800\u3164\uFFA0]*$/u;

/** Some characters draw nothing, yet count as letters or symbols. A text of only those is empty. */
export const emptyIfBlank = (text: string): string => (BLANK.test(text) ? '' : text);

export const characterCount = (text: string): number => [...text].length;

// Hermes has no Intl.Segmenter. This keeps flags, joined emoji, skin tones and combining marks whole.
const CHARACTER = /\p{Regional_Indicator}{2}|[^](?:[\p{M}\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;

/** Cuts a text to at most `max` code points, ellipsis included, between two whole characters. */
export function shorten(text: string, max: number): string {
  if (characterCount(text) <= max) return text;
  let kept = '';
  for (const character of text.match(CHARACTER) ?? []) {
    if (characterCount(kept + character) >= max) break;
    kept += character;
  }
  return `${kept.trimEnd()}…`;
}

// French sets its quotation marks apart with a space, where a line must not break.
export const withQuotesAttached = (text: string): string => text.replace(/« /g, '«\u00A0').replace(/ »/g, '\u00A0»');

/** Whether every typed word is somewhere in the text, whatever their case and accents. */
export function holdsWords(text: string, typed: string): boolean {
  const folded = fold(text);
  return fold(typed)
    .split(' ')
    .every(word => folded.includes(word));
}
