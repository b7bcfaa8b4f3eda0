import { listingWords, type Searchable } from '@marketplace/contract/catalogue/listingWords';
import type { Term } from '@marketplace/contract/catalogue/query';
import { nameKey } from '@marketplace/contract/text';

// A listing's `tokens` column holds three kinds, so that one index answers words and filters together:
// "robe" is a word found anywhere, "^robe" a word of the title, and "=city:goma" a filter value.
const TITLE_MARK = '^';

export type Filterable = Omit<Searchable, 'title' | 'description' | 'attributes'> & { attributes: Searchable['attributes'] | null };

const COLUMN_FILTERS = ['category', 'kind', 'brand', 'colour', 'condition', 'city', 'commune'] as const;

/** The filters that a listing answers to, by their names in the API. */
export function filterValues(listing: Partial<Filterable>): [string, string][] {
  const named: [string, string][] = [];
  for (const name of COLUMN_FILTERS) if (listing[name]) named.push([name, listing[name]]);
  for (const [name, values] of Object.entries(listing.attributes ?? {}))
    for (const value of Array.isArray(values) ? values : [values]) named.push([`attr.${name}`, String(value)]);
  return named;
}

/** "NIKE" and "Nike " are one brand, as are "3.1" and "31"; 1.5 and 15 inches are two sizes. */
export const tagOf = (filter: string, value: string): string =>
  `=${filter}:${filter !== 'brand' && /^[\d.]+$/.test(value) ? value : nameKey(value)}`;

// Tokens hold no quote or backslash: their words are runs of letters and digits.
const quoted = (token: string): string => `'${token}'`;

export function tokenVector(listing: Searchable): string {
  const { title, all } = listingWords(listing);
  const tags = filterValues(listing).map(([filter, value]) => tagOf(filter, value));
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
