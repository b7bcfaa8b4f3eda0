import { remove as withoutLookalikes } from 'confusables';
import { fold, isAscii } from '../text';

/** What stands between a piece and the one before it. `touching` is the seam in "iPhone13", and `point` the one in "1,5". */
export type Seam = 'apart' | 'touching' | 'hyphen' | 'apostrophe' | 'point';

export interface Piece {
  /** A run of letters or a run of digits, folded. */
  text: string;
  seam: Seam;
}

// Longer runs are keyboard mashing or links, and would overflow an index entry.
const PIECE_MAX = 40;

function seamOf(gap: string, isInNumber: boolean): Seam {
  if (gap === ' ') return 'apart';
  if (isInNumber && /^[.,]$/.test(gap)) return 'point';
  if (gap === '') return 'touching';
  if (gap === "'") return 'apostrophe';
  return /^[-‐‑&.]$/.test(gap) ? 'hyphen' : 'apart';
}

const LINGALA_LETTERS: Record<string, string> = { ɛ: 'e', ɔ: 'o', ŋ: 'n' };

const plainLetters = (text: string): string =>
  // Before folding, which would turn "™" into letters and "´" into a space.
  fold(text.replace(/[’‘ʼ´]/g, "'").replace(/[™℠]/g, ' '))
    .toLowerCase()
    .replace(
      /(?![a-z])[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}]/gu,
      letter => LINGALA_LETTERS[letter] ?? withoutLookalikes(letter).toLowerCase()
    );

const plainText = (text: string): string =>
  (isAscii(text) ? fold(text) : plainLetters(text))
    .replaceAll('`', "'")
    .replace(/([a-z])0(?=[a-z]{2})|([a-z]{4})0\b/g, '$1$2o')
    // "S21+" is a model, and "8+256" is not.
    .replace(/((?:\b[a-z]|note ?)\d{1,2}|pro)(?:\+(?![\p{L}\p{N}])| \+$)/gu, '$1 plus');

/** Cuts a listing's text or a query into pieces. Nothing else survives, so no character is ever an operator. */
export function piecesOf(text: string): Piece[] {
  const plain = plainText(text);
  const pieces: Piece[] = [];
  let end = 0;
  for (const run of plain.match(/\p{L}+|\p{N}+/gu) ?? []) {
    const index = plain.indexOf(run, end);
    const text = run.length > PIECE_MAX ? [...run].slice(0, PIECE_MAX).join('') : run;
    const isInNumber = isNumber(text) && isNumber(pieces.at(-1)?.text ?? '');
    pieces.push({ text, seam: end === 0 ? 'apart' : seamOf(plain.slice(end, index), isInNumber) });
    end = index + run.length;
  }
  return pieces;
}

export const isNumber = (word: string): boolean => /^\p{N}/u.test(word);

/** One form for singular and plural. It only ever cuts the end, so the start of a word is also the start of its stem. */
export const stem = (word: string): string => (word.endsWith('s') || word.endsWith('x') ? word.replace(/(\p{L}{3})[sx]+$/u, '$1') : word);

export const stemsOf = (text: string): string[] => piecesOf(text).map(piece => stem(piece.text));

/** "A15" and "S 24" are model codes: the letter alone would be a small word, and the number alone another phone. */
export const isModelCode = (letter: Piece, digits: Piece): boolean =>
  letter.text.length === 1 && !isNumber(letter.text) && isNumber(digits.text);

/** The words under which a text is found: its pieces, and joined forms such as "tshirt", "jadore" and "a15". */
export function indexWords(text: string): string[] {
  const words = new Set<string>();
  let compound = '';
  piecesOf(text).forEach((piece, i, pieces) => {
    const before = pieces[i - 1];
    words.add(stem(piece.text));
    const joins = before && piece.seam !== 'apart' && !isNumber(piece.text) && !isNumber(before.text);
    compound = joins && compound.length < PIECE_MAX ? compound + piece.text : piece.text;
    if (joins) words.add(stem(before.text + piece.text)).add(stem(compound));
    if (before && isModelCode(before, piece)) words.add(before.text + piece.text);
    // "128G" is storage; "4G" is a network.
    if (before && piece.text === 'g' && /^(16|32|64|128|256|512)$/.test(before.text)) words.add('go');
  });
  return [...words];
}
