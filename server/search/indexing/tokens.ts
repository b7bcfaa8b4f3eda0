import { listingWords } from '@marketplace/contract/catalogue/listingWords';
import type { Term } from '@marketplace/contract/catalogue/query';
import { withTitleRead } from '@marketplace/contract/catalogue/titleReading';
import { filterValuesOf, valueKey, type Filterable } from '@marketplace/contract/search/filters';

// A listing's `tokens` column holds three kinds, so that one index answers words and filters together:
// "robe" is a word found anywhere, "^robe" a word of the title, and "=city:goma" a filter value. Among its words are marks, such as
// "@robe": see contract/catalogue/marks.ts.
const TITLE_MARK = '^';

export const tagOf = (filter: string, value: string): string => `=${filter}:${valueKey(filter, value)}`;

// Tokens hold no quote or backslash: their words are runs of letters and digits.
const quoted = (token: string): string => `'${token}'`;

export function tokenVector(listing: Filterable, read = withTitleRead(listing)): string {
  const { title, all } = listingWords(listing, read);
  const tags = filterValuesOf(read).map(([filter, value]) => tagOf(filter, value));
  return [...all, ...title.map(word => TITLE_MARK + word), ...tags].map(quoted).join(' ');
}

export const tokensIn = (vector: string | null): string[] => (vector ? vector.slice(1, -1).split("' '") : []);

// PostgreSQL refuses a notification of 8,000 bytes, and the stale paths travel in it too.
const SIGNAL_MAX_BYTES = 6500;

/** What caches are told about a listing that had one vector and now has the other. Nothing, if it is too long to send. */
export function tokensOfChange(before: string | null, after: string | null): string[] | undefined {
  const tokens = [...new Set([...tokensIn(before), ...tokensIn(after)])].filter(token => !token.startsWith(TITLE_MARK));
  return Buffer.byteLength(JSON.stringify(tokens)) > SIGNAL_MAX_BYTES ? undefined : tokens;
}

/** One condition on a listing's tokens: all those of any one group, or one that starts with the prefix. */
export type Clause = Pick<Term, 'anyOf' | 'prefix'>;

const marked = (mark: string, { anyOf, prefix }: Clause): Clause => ({
  anyOf: anyOf.map(tokens => tokens.map(token => mark + token)),
  prefix: prefix && mark + prefix,
});

export const inTitle = (terms: Clause[]): Clause[] => terms.map(term => marked(TITLE_MARK, term));

const alternatives = ({ anyOf, prefix }: Clause): string[] => [
  ...anyOf.map(tokens => tokens.map(quoted).join('&')),
  ...(prefix ? [`${quoted(prefix)}:*`] : []),
];

/** The tsquery that holds when every clause is met. */
export const tsqueryOf = (clauses: Clause[] = []): string => clauses.map(clause => `(${alternatives(clause).join('|')})`).join('&');
