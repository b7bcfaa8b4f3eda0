import { listingWords } from '@marketplace/contract/catalogue/listingWords';
import type { Term } from '@marketplace/contract/catalogue/query';
import { withTitleRead } from '@marketplace/contract/catalogue/titleReading';
import { filterValuesOf, valueKey, type Filterable } from '@marketplace/contract/search/filters';

// A listing's `tokens` column holds three kinds, so that one index answers words and filters together:
// "robe" is a word found anywhere, "^robe" a word of the title, and "=city:goma" a filter value. Among its words are marks, such as
// "@robe": see contract/catalogue/marks.ts.
const TITLE_MARK = '^';
const TAG_MARK = '=';

export const tagOf = (filter: string, value: string): string => `${TAG_MARK}${filter}:${valueKey(filter, value)}`;

// Tokens hold no quote or backslash: their words are runs of letters and digits.
const quoted = (token: string): string => `'${token}'`;

export function tokenVector(listing: Filterable, read = withTitleRead(listing)): string {
  const { title, all } = listingWords(listing, read);
  const tags = filterValuesOf(read).map(([filter, value]) => tagOf(filter, value));
  return [...all, ...title.map(word => TITLE_MARK + word), ...tags].map(quoted).join(' ');
}

export const tokensIn = (vector: string | null): string[] => (vector ? vector.slice(1, -1).split("' '") : []);

/** The words among a vector's tokens, marks included. */
export const wordsIn = (vector: string): string[] => tokensIn(vector).filter(token => token[0] !== TITLE_MARK && token[0] !== TAG_MARK);

// PostgreSQL refuses a notification of 8,000 bytes, and the stale paths travel in it too.
const SIGNAL_MAX_BYTES = 6500;

export const fitsInSignal = (tokens: string[]): boolean => Buffer.byteLength(JSON.stringify(tokens)) <= SIGNAL_MAX_BYTES;

/** What caches are told about listings that had or now have these vectors. Nothing, if it is too long to send. */
export function tokensOfChange(...vectors: (string | null)[]): string[] | undefined {
  const tokens = [...new Set(vectors.flatMap(tokensIn))].filter(token => !token.startsWith(TITLE_MARK));
  return fitsInSignal(tokens) ? tokens : undefined;
}

/** One condition on a listing's tokens: all those of any one group, or one that starts with the prefix. */
export interface Clause extends Pick<Term, 'anyOf' | 'prefix'> {
  /** For estimates: most listings that meet the other clauses meet this one, as most that say "robe" are dresses. */
  isImplied?: boolean;
  /** A clause that is met whenever this one is. */
  narrows?: Clause;
}

export const inTitle = (terms: Clause[]): Clause[] =>
  terms.map(term => ({
    anyOf: term.anyOf.map(tokens => tokens.map(token => TITLE_MARK + token)),
    prefix: term.prefix && TITLE_MARK + term.prefix,
    narrows: term,
  }));

/** All these clauses, but for those that one of `more` makes needless. */
export const narrowed = (clauses: Clause[], more: Clause[]): Clause[] => [
  ...clauses.filter(clause => !more.some(({ narrows }) => narrows === clause)),
  ...more,
];

const alternatives = ({ anyOf, prefix }: Clause): string[] => [
  ...anyOf.map(tokens => tokens.map(quoted).join('&')),
  ...(prefix ? [`${quoted(prefix)}:*`] : []),
];

/** The tsquery that holds when every clause is met. */
export const tsqueryOf = (clauses: Clause[] = []): string => clauses.map(clause => `(${alternatives(clause).join('|')})`).join('&');
