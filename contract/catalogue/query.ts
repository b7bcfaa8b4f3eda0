import { figuresIn } from './figures';
import { goodsIn } from './goodsReading';
import { namesGoods, phrasesIn, type Phrase } from './lexicon';
import { figureMark, mentionMark, sizeMark } from './marks';
import { rightSpelling } from './rightSpelling';
import { modelName, titleModel } from './titleModel';
import { BRAND_SPELLINGS, OTHER_SPELLINGS } from './vocabulary/makers';
import { phrases } from './vocabulary/phrases';
import { COLOUR_WORDS, OTHER_LABELS, SAME_FIGURES, SIZE_LABELS, SMALL_WORDS, SYNONYMS, TALK } from './vocabulary/synonyms';
import { isModelCode, isNumber, piecesOf, stem, stemsOf, type Piece } from './words';

/** One word of a query. A listing must satisfy every term. */
export interface Term {
  /** As typed, folded. */
  typed: string;
  /** Its place among the query's pieces. */
  at: number;
  /** Satisfied by all the words of any one of these… */
  anyOf: string[][];
  /** …or by a word that starts with this. */
  prefix?: string;
}

// More words than any title holds narrow nothing further, and each one costs an index lookup.
const TERMS_MAX = 24;
const PHRASE_MAX = 3;

const smallWords = new Set(phrases(SMALL_WORDS));
const sizeLabels = phrases(SIZE_LABELS);
const talk = [TALK, SIZE_LABELS, OTHER_LABELS].flatMap(phrases).map(stemsOf);
const talkWords = new Set(talk.filter(phrase => phrase.length === 1).flat());
const sameFigures = SAME_FIGURES.map(line => figuresIn(piecesOf(line)).map(figureMark));

const synonymLines = [
  ...SYNONYMS,
  ...Object.values(COLOUR_WORDS),
  ...Object.entries({ ...BRAND_SPELLINGS, ...OTHER_SPELLINGS }).map(([name, spellings]) => `${name}, ${spellings}`),
].map(line => phrases(line).map(phrase => stemsOf(phrase).filter(word => !smallWords.has(word))));

const synonyms = new Map(synonymLines.flatMap(line => line.map(words => [words.join(' '), line] as const)));

export const isSmallWord = (word: string): boolean => smallWords.has(word);

/** Whether the catalogue's own vocabulary holds this word, which is then never a typing slip. */
export const isVocabulary = (word: string): boolean =>
  synonyms.has(stem(word)) || smallWords.has(word) || talkWords.has(stem(word)) || !!rightSpelling(word);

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

/** "T-shirt", "mac book" and any label of the catalogue may each be written as one word. */
function joinedForms(pieces: Piece[], at: number): string[] {
  const forms: string[] = [];
  for (let start = Math.max(0, at - PHRASE_MAX + 1); start <= at; start++) {
    for (let end = Math.max(at + 1, start + 2); end <= Math.min(start + PHRASE_MAX, pieces.length); end++) {
      const words = pieces.slice(start, end).map(({ text }) => text);
      if (!words.some(isNumber) && stem(words.join('')) !== stem(words.slice(0, -1).join(''))) forms.push(stem(words.join('')));
    }
  }
  return forms;
}

/** A term for each piece, but one for "a15", and none for the "s" of "Levi's". */
function wordTerms(pieces: Piece[]): Term[] {
  return pieces.flatMap((piece, at) => {
    const [before, after] = [pieces[at - 1], pieces[at + 1]];
    if (before && piece.seam === 'touching' && isModelCode(before, piece)) return [];
    if (piece.seam === 'apostrophe' && piece.text === 's') return [];
    const isCode = after?.seam === 'touching' && isModelCode(piece, after);
    const typed = isCode ? piece.text + after.text : piece.text;
    return { typed, at, anyOf: (isCode ? [typed] : [...formsOf(typed), ...joinedForms(pieces, at)]).map(word => [word]) };
  });
}

type Span = Pick<Phrase, 'start' | 'end'>;
export const termsIn = (terms: Term[], { start, end }: Span): Term[] => terms.filter(({ at }) => at >= start && at < end);

/** Talk, labels and small words go, unless they are all there is. Inside a name, such as "La vie est belle", nothing is talk. */
function meaningful(all: Term[], words: string[], found: Phrase[]): Term[] {
  const named = found.filter(({ senses }) => senses.some(({ role }) => role !== 'hint')).flatMap(phrase => termsIn(all, phrase));
  const said = words.flatMap((first, start) =>
    talk
      .filter(phrase => phrase[0] === first && phrase.every((word, i) => words[start + i] === word))
      .flatMap(phrase => termsIn(all, { start, end: start + phrase.length }))
  );
  const large = all.filter(term => !smallWords.has(term.typed) || isSize(words, term));
  return [large.filter(term => named.includes(term) || !said.includes(term)), large].find(terms => terms.length > 0) ?? all;
}

export const isSize = (words: string[], { typed, at }: Term): boolean =>
  sizeLabels.includes(words[at - 1] ?? '') && /^(?:\d{2}|x{0,2}[sl]|m)$/.test(typed);

function addSynonyms(terms: Term[], found: Phrase[]): void {
  for (let start = 0; start < terms.length; start++) {
    for (let end = start + 1; end <= Math.min(start + PHRASE_MAX, terms.length); end++) {
      const span = terms.slice(start, end);
      const line = synonyms.get(span.map(term => stem(term.typed)).join(' '));
      if (line) for (const term of span) term.anyOf.push(...line);
    }
  }
  for (const phrase of found) {
    const span = termsIn(terms, phrase);
    // "15 Pro Max" names an iPhone, but does not ask for any iPhone.
    if (span.some(({ typed }) => /\d/.test(typed))) continue;
    for (const { id } of goodsIn(phrase)) for (const term of span) term.anyOf.push([mentionMark(id)], id.split('-'));
  }
}

/** "16 Go" is not found by a 16 and a Go that are apart, and "12 000" is found by "12000". */
function bindFigures(terms: Term[], pieces: Piece[]): void {
  for (const figure of figuresIn(pieces)) {
    const span = termsIn(terms, figure);
    if (span[0]?.at !== figure.start) continue;
    const mark = figureMark(figure);
    const marks = (sameFigures.find(same => same.includes(mark)) ?? [mark]).map(one => [one]);
    for (const term of span) {
      if (figure.unit) Object.assign(term, { anyOf: marks, prefix: undefined });
      else if (span.length > 1 && Number.isInteger(figure.value)) term.anyOf.push([String(figure.value)]);
    }
  }
}

/** The 12 of "iPhone 12" is not that of a "12 MP" camera. */
function bindModelNumber(terms: Term[], text: string, words: string[], found: Phrase[]): void {
  const isOtherGoods = found.some(({ senses }) => senses.some(namesGoods) && !senses.some(({ category }) => category === 'phones'));
  const [line, number] = (!isOtherGoods && modelName(text) && titleModel('phones', text)?.split(' ')) || [];
  const term = terms.find(({ typed, at }) => typed === number && words[at - 1] === line);
  // A larger one is its memory, as in "iphone 128", and a letter may be the "à" of "à 15 kg".
  if (term && line?.[1] && Number(number) < 32) term.anyOf = [[figureMark({ value: Number(number) })]];
}

/** Not one letter ("taille S") nor anything with digits: "iphone 12" must not find "128 Go". */
const isOpenWord = (word: string): boolean => /^\p{L}{2,}$/u.test(word);

/** A short number after a word names a model, unlike the tail of a code such as "PTH-28" or "GL7". */
const isWholeNumber = ({ typed, at }: Term, pieces: Piece[]): boolean => {
  const [before = '', seam] = [pieces[at - 1]?.text, pieces[at]?.seam];
  return /^\p{N}{1,2}$/u.test(typed) && (seam === 'apart' || /^\p{L}{4,}$/u.test(before) || (seam === 'touching' && before.length === 3));
};

/** The same word again, unless it is now part of another figure. */
const repeats = (term: Term, earlier: Term): boolean => term.typed === earlier.typed && String(term.anyOf[0]) === String(earlier.anyOf[0]);

/**
 * Reads a query with the same folding and vocabulary as a title. Its last word is also a prefix, unless it is the name of some goods:
 * "télé" is not the start of "téléphone". `unfinished` is for a second try: then that name is a prefix too, as is a last letter, code or
 * long number, and a number may stand apart from its unit.
 */
export function queryTerms(text: string, { unfinished = false } = {}): Term[] {
  const pieces = piecesOf(text);
  const words = pieces.map(piece => stem(piece.text));
  const found = phrasesIn(words);
  const all = wordTerms(pieces);
  const last = all.at(-1);
  const endsInName = found.some(({ end, senses }) => end === words.length && senses.some(({ role }) => role === 'goods'));
  if (last && (unfinished ? !isWholeNumber(last, pieces) : isOpenWord(last.typed) && !endsInName)) last.prefix = last.typed;

  const terms = meaningful(all, words, found);
  addSynonyms(terms, found);
  if (!unfinished || all.filter(({ typed }) => isNumber(typed)).length === 1) bindModelNumber(terms, text, words, found);
  if (!unfinished) bindFigures(terms, pieces);
  return terms
    .map(term => (isSize(words, term) ? { ...term, anyOf: [[sizeMark(term.typed)]], prefix: undefined } : term))
    .map(term => ({ ...term, anyOf: [...new Map(term.anyOf.map(some => [some.join(' '), some])).values()] }))
    .filter((term, i, tidied) => !tidied.slice(0, i).some(earlier => repeats(term, earlier)))
    .slice(0, TERMS_MAX);
}

/** The same test that the database makes, for a listing whose words are at hand. */
export function satisfies(words: ReadonlySet<string>, { anyOf, prefix }: Pick<Term, 'anyOf' | 'prefix'>): boolean {
  if (anyOf.some(all => all.every(word => words.has(word)))) return true;
  if (prefix) for (const word of words) if (word.startsWith(prefix)) return true;
  return false;
}
