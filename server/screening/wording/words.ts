import { fold } from '@marketplace/contract/text';
import { remove as unstyle } from 'confusables';
import unhomoglyph from 'unhomoglyph';
import { LONGEST_WORD, singular, type Speller } from './speller';

/** What separates a word from the one before it. */
export type Pause = 'none' | 'comma' | 'stop';

export interface Word {
  /** In its known spelling if it has one, else folded. */
  text: string;
  /** Where it stands in the text as written. */
  start: number;
  end: number;
  pause: Pause;
}

const LINGALA_LETTERS: Record<string, string> = { ɛ: 'e', ɔ: 'o', ε: 'e' };
const FLAG_LETTER_A = 0x1f1e6;

function plainCharacter(character: string): string {
  if (/\p{Default_Ignorable_Code_Point}/u.test(character)) return '';
  if (/\p{Regional_Indicator}/u.test(character)) return String.fromCharCode((character.codePointAt(0) ?? 0) - FLAG_LETTER_A + 97);
  if (/[’‘ʼ´`]/.test(character)) return "'";
  const folded = fold(character);
  if (/^[\0-\x7f€]*$/.test(folded)) return folded;
  const latin = LINGALA_LETTERS[folded] ?? [unhomoglyph(character), unstyle(character)].map(fold).find(text => /^[a-z]+$/.test(text));
  return latin ?? folded;
}

/** The text in plain lower-case letters, with the place in `text` at which each of them starts. */
function plainText(text: string): { plain: string; places: number[] } {
  let plain = '';
  const places: number[] = [];
  for (const { 0: character, index } of text.matchAll(/[^]/gu)) {
    plain += character < '\x80' ? character.toLowerCase() : plainCharacter(character);
    while (places.length < plain.length) places.push(index);
  }
  return { plain, places: [...places, text.length] };
}

interface Span {
  text: string;
  start: number;
  end: number;
}

const spansOf = (text: string, pattern: RegExp, offset = 0): Span[] =>
  [...text.matchAll(pattern)].map(({ 0: run, index }) => ({ text: run, start: offset + index, end: offset + index + run.length }));

/** Letters and digits, with the signs that can stand for a letter. */
const CHUNK = /[\p{L}\d@$€%]+(?:[*!|]+[\p{L}\d@$€]+)*/gu;
const PIECE = /\p{L}+|\d+|[$€%]/gu;

/** The words of a phrase that is spelt right. */
export const plainWords = (phrase: string): string[] => spansOf(plainText(phrase).plain, PIECE).map(({ text }) => singular(text));

const SHORTEST_JOINED = 6;
const MOST_PARTS = 5;
const FEWEST_SPACED_LETTERS = 3;

/** "PAYEZDABORD". Short parts would make a sentence of any long word, so only spaced-out letters may be cut into those. */
function wordsWithin({ text, start, end }: Span, speller: Speller, isSpacedOut = false): Span[] | undefined {
  const parts = text.length >= SHORTEST_JOINED || isSpacedOut ? speller.split(text) : undefined;
  if (!parts) return undefined;
  const lengths = parts.map(part => part.length);
  const isLikely = text.length >= 3.5 * parts.length && Math.max(...lengths) >= 5 && (parts.length > 2 || Math.min(...lengths) > 2);
  if (!isLikely && !isSpacedOut) return undefined;
  return parts.map(part => ({ text: singular(part), start, end }));
}

function readChunk(chunk: Span, speller: Speller): Span[] {
  const pieces = spansOf(chunk.text, PIECE, chunk.start);
  const letterCount = chunk.text.replace(/\P{L}/gu, '').length;
  const isMostlyLetters = letterCount >= 2 && 2 * letterCount >= chunk.text.length;
  const word = speller.exact(chunk.text) ?? (isMostlyLetters ? speller.loose(chunk.text) : undefined);
  if (word) return [{ ...chunk, text: word }];
  if (pieces[0]?.text !== chunk.text) return pieces.flatMap(piece => readChunk(piece, speller));
  return wordsWithin(chunk, speller) ?? [{ ...chunk, text: singular(chunk.text) }];
}

const joined = (chunks: Span[]): Span => ({
  text: chunks.map(({ text }) => text).join(''),
  start: chunks[0]?.start ?? 0,
  end: chunks.at(-1)?.end ?? 0,
});

/** "a c o m p t e" and "A.K.47". The longest known word wins, and letters that make none are passed over. */
function readSpacedOut(letters: Span[], speller: Speller): Span[] {
  const all = joined(letters);
  const misspelt = speller.loose(all.text);
  const whole = wordsWithin(all, speller, true) ?? (misspelt && [{ ...all, text: misspelt }]);
  if (whole) return whole;
  const words: Span[] = [];
  for (let from = 0; from < letters.length;) {
    let count = Math.min(letters.length - from, LONGEST_WORD);
    while (count > 1 && !speller.exact(all.text.slice(from, from + count))) count--;
    const run = joined(letters.slice(from, from + count));
    words.push({ ...run, text: singular(run.text) });
    from += count;
  }
  return words;
}

/** "tra-ma-dol" and "acom pte", but not "il y a compte", whose parts are words and stand apart. */
function readBroken(chunks: Span[], plain: string, speller: Speller): { word: Span; count: number } | undefined {
  for (let count = chunks.length; count > 1; count--) {
    const parts = chunks.slice(0, count);
    const run = joined(parts);
    const word = run.text.length >= SHORTEST_JOINED && speller.exact(run.text);
    if (!word || parts.at(-1)?.text === 's') continue;
    const isApart = /[\s']/.test(plain.slice(run.start, run.end));
    if (!isApart || !parts.every(({ text }) => speller.exact(text))) return { word: { ...run, text: word }, count };
  }
  return undefined;
}

function pauseOf(gap: string): Pause {
  if (/[!?;\n]|\.\s/.test(gap)) return 'stop';
  return /[,.()•]|\s[-–—]\s/.test(gap) ? 'comma' : 'none';
}

/** Cuts a text into words, undoing what hides a known word from a plain search. */
export function readWords(text: string, speller: Speller): Word[] {
  const { plain, places } = plainText(text);
  const chunks = spansOf(plain, CHUNK);
  const spans: Span[] = [];
  for (let at = 0; at < chunks.length;) {
    let end = at;
    while (chunks[end]?.text.length === 1) end++;
    const letters = chunks.slice(at, end);
    if (letters.filter(letter => /\p{L}/u.test(letter.text)).length >= FEWEST_SPACED_LETTERS) {
      spans.push(...readSpacedOut(letters, speller));
      at = end;
      continue;
    }
    const next = chunks.slice(at, at + MOST_PARTS);
    const broken = readBroken(next, plain, speller);
    spans.push(...(broken ? [broken.word] : readChunk(joined(next.slice(0, 1)), speller)));
    at += broken?.count ?? 1;
  }
  return spans.map((span, at) => ({
    text: span.text,
    start: places[span.start] ?? 0,
    end: places[span.end] ?? text.length,
    pause: at === 0 ? 'stop' : pauseOf(plain.slice(spans[at - 1]?.end, span.start)),
  }));
}
