import { listingWords, type Searchable } from '@marketplace/contract/catalogue/listingWords';
import type { Term } from '@marketplace/contract/catalogue/query';
import { nameKey } from '@marketplace/contract/text';

// A listing's `tokens` column holds three kinds, so that one index answers words and filters together:
// "robe" is a word found anywhere, "^robe" a word of the title, and "=city:goma" a filter value.
const TITLE_MARK = '^';

export type Filterable = Omit<Searchable, 'title' | 'description' | 'attributes'> & { attributes: Searchable['attributes'] | null };

/** The filters that a listing answers to, by their names in the API. */
export function filterValues({ category, kind, brand, colour, condition, city, commune, attributes }: Filterable): [string, string][] {
  const named = [
    ...Object.entries({ category, kind, brand, colour, condition, city, commune }),
    ...Object.entries(attributes ?? {}).flatMap(([name, values]) => [values].flat().map(value => [`attr.${name}`, value] as const)),
  ];
  return named.flatMap(([name, value]) => (value === null ? [] : [[name, String(value)]]));
}

/** "NIKE" and "Nike " are one value; 1.5 and 15 are two. */
export const tagOf = (filter: string, value: string): string => `=${filter}:${/^[\d.]+$/.test(value) ? value : nameKey(value)}`;

// Tokens hold no quote or backslash: their words are runs of letters and digits.
const quoted = (token: string): string => `'${token}'`;

export function tokenVector(listing: Searchable): string {
  const { title, all } = listingWords(listing);
  const tags = filterValues(listing).map(([filter, value]) => tagOf(filter, value));
  return [...all, ...title.map(word => TITLE_MARK + word), ...tags].map(quoted).join(' ');
}

export const tokensIn = (vector: string | null): string[] => (vector ? vector.slice(1, -1).split("' '") : []);

// PostgreSQL refuses a notification of 8,000 bytes.
const SIGNAL_MAX_BYTES = 7000;

/** What caches are told about a listing that had one vector and now has the other. */
export function changeOf(before: string | null, after: string | null): { tokens: string[] } | null {
  const tokens = [...new Set([...tokensIn(before), ...tokensIn(after)])].filter(token => !token.startsWith(TITLE_MARK));
  return Buffer.byteLength(JSON.stringify(tokens)) > SIGNAL_MAX_BYTES ? null : { tokens };
}

// The rest writes tsquery text. An empty string asks for nothing.

const joined = (operator: string, parts: string[]): string => {
  const present = parts.filter(Boolean);
  return present.length > 1 ? `(${present.join(operator)})` : (present[0] ?? '');
};

export const allOf = (...parts: string[]): string => joined('&', parts);
export const anyTag = (tags: string[]): string => joined('|', tags.map(quoted));

function termsQuery(terms: Term[], mark: string): string {
  const alternatives = ({ anyOf, prefix }: Term) => [
    ...anyOf.map(words => allOf(...words.map(word => quoted(mark + word)))),
    prefix ? `${quoted(mark + prefix)}:*` : '',
  ];
  return allOf(...terms.map(term => joined('|', alternatives(term))));
}

export const anywhere = (terms: Term[]): string => termsQuery(terms, '');
export const inTitle = (terms: Term[]): string => termsQuery(terms, TITLE_MARK);
