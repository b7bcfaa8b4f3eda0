import { BRAND_SPELLINGS, OTHER_SPELLINGS } from './vocabulary/makers';
import { phrases } from './vocabulary/phrases';
import { COLOUR_WORDS, SMALL_WORDS, SYNONYMS } from './vocabulary/synonyms';
import { isModelCode, isNumber, piecesOf, stem, stemsOf, type Piece } from './words';

/** One word of a query. A listing must satisfy every term. */
export interface Term {
  /** As typed, folded. */
  typed: string;
  /** Satisfied by all the words of any one of these… */
  anyOf: string[][];
  /** …or by a word that starts with this. */
  prefix?: string;
}

// More words than any title holds narrow nothing further, and each one costs an index lookup.
const TERMS_MAX = 24;
const PHRASE_MAX = 3;

const smallWords = new Set(phrases(SMALL_WORDS));

const synonymLines = [
  ...SYNONYMS,
  ...Object.values(COLOUR_WORDS),
  ...Object.entries({ ...BRAND_SPELLINGS, ...OTHER_SPELLINGS }).map(([brand, spellings]) => `${brand}, ${spellings}`),
].map(line => phrases(line).map(phrase => stemsOf(phrase).filter(word => !smallWords.has(word))));

const synonyms = new Map(synonymLines.flatMap(line => line.map(words => [words.join(' '), line] as const)));

export const isSmallWord = (word: string): boolean => smallWords.has(word);

/** Whether the catalogue's own vocabulary holds this word, which is then never a typing slip. */
export const isVocabulary = (word: string): boolean => synonyms.has(stem(word)) || smallWords.has(word);

// Plurals that do more than add a letter, both ways: cheval and chevaux, battery and batteries, watch and watches.
const IRREGULAR: [RegExp, string][] = [
  [/(?<=...)al$/, 'aux'],
  [/(?<=..[^e])aux$/, 'al'],
  [/(?<=...[^aeo])y$/, 'ies'],
  [/(?<=...)ies$/, 'y'],
  [/(?<=..)(ss|x|tch|sh)$/, '$1es'],
  [/(?<=..)(ss|x|tch|sh)es$/, '$1'],
];

const formsOf = (word: string): string[] =>
  [word, ...IRREGULAR.flatMap(([ending, other]) => (ending.test(word) ? word.replace(ending, other) : []))].map(stem);

/** "T-shirt", "j'adore" and "mac book" may each be written as one word. */
const mayJoin = (first: Piece, second: Piece): boolean =>
  !isNumber(first.text) &&
  !isNumber(second.text) &&
  stem(first.text + second.text) !== stem(first.text) &&
  (second.seam !== 'apart' || first.text.length === 1 || second.text.length === 1 || first.text.length + second.text.length <= 5);

/** Binds "a15" into one piece, and drops the "s" of "Levi's". */
function bindPieces(pieces: Piece[]): Piece[] {
  return pieces.flatMap((piece, i) => {
    const [before, after] = [pieces[i - 1], pieces[i + 1]];
    if (before && piece.seam === 'touching' && isModelCode(before, piece)) return [];
    if (after?.seam === 'touching' && isModelCode(piece, after)) return { ...piece, text: piece.text + after.text };
    return piece.seam === 'apostrophe' && piece.text === 's' ? [] : piece;
  });
}

/** Not one letter ("taille S") nor anything with digits: "iphone 12" must not find "128 Go". */
const isOpenWord = ({ text }: Piece): boolean => /^\p{L}{2,}$/u.test(text);

/** A short number after a word names a model, unlike the tail of a code such as "PTH-28" or "GL7". */
const isWholeNumber = ({ text, seam }: Piece, before: Piece | undefined): boolean =>
  /^\p{N}{1,2}$/u.test(text) &&
  (seam === 'apart' || (!!before && /^\p{L}{4,}$/u.test(before.text)) || (seam === 'touching' && before?.text.length === 3));

/** The same word again, which whatever satisfies `earlier` satisfies too. Its neighbours may have made it ask for something else. */
const repeats = (term: Term, earlier: Term): boolean =>
  term.typed === earlier.typed && earlier.anyOf.every(words => term.anyOf.some(same => same.join() === words.join()));

const withoutRepeats = (terms: Term[]): Term[] => terms.filter((term, i) => !terms.slice(0, i).some(earlier => repeats(term, earlier)));

/**
 * Reads a query with the same folding as a listing. Its last word is also a prefix; with `unfinished`, which is for a second try,
 * so is a last letter, code or long number.
 */
export function queryTerms(text: string, { unfinished = false } = {}): Term[] {
  const pieces = bindPieces(piecesOf(text));
  const last = pieces.at(-1);
  const all = pieces.map((piece, i): Term => {
    const [before, after] = [pieces[i - 1], pieces[i + 1]];
    const words = formsOf(piece.text);
    if (before && mayJoin(before, piece)) words.push(stem(before.text + piece.text));
    if (after && mayJoin(piece, after)) words.push(stem(piece.text + after.text));
    const isOpen = piece === last && (isOpenWord(piece) || (unfinished && !isWholeNumber(piece, before)));
    return { typed: piece.text, anyOf: words.map(word => [word]), ...(isOpen && { prefix: piece.text }) };
  });

  const meaningful = all.filter(term => !smallWords.has(term.typed));
  const terms = meaningful.length > 0 ? meaningful : all;
  for (let start = 0; start < terms.length; start++) {
    for (let end = start + 1; end <= Math.min(start + PHRASE_MAX, terms.length); end++) {
      const span = terms.slice(start, end);
      const line = synonyms.get(span.map(term => stem(term.typed)).join(' '));
      if (line) for (const term of span) term.anyOf.push(...line);
    }
  }
  const tidied = terms.map(term => ({ ...term, anyOf: [...new Map(term.anyOf.map(words => [words.join(' '), words])).values()] }));
  return withoutRepeats(tidied).slice(0, TERMS_MAX);
}

/** The same test that the database makes, for a listing whose words are at hand. */
export function satisfies(words: ReadonlySet<string>, { anyOf, prefix }: Pick<Term, 'anyOf' | 'prefix'>): boolean {
  if (anyOf.some(all => all.every(word => words.has(word)))) return true;
  if (prefix) for (const word of words) if (word.startsWith(prefix)) return true;
  return false;
}
