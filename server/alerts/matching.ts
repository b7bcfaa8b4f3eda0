import { paramsOf } from '@marketplace/contract/alerts/savedQuery';
import { searchFilters } from '@marketplace/contract/api/search';
import { queryTerms, satisfies } from '@marketplace/contract/catalogue/query';
import type { Currency } from '@marketplace/contract/money';
import { check } from '@marketplace/contract/validation';
import { RequestError } from '../core/errors';
import { tagOf, type Clause } from '../search/indexing/tokens';
import type { Selection } from '../search/planner/selection';
import { selectionOf } from '../search/readings';

/** What a saved search asks for. It refuses what `GET /search` would. */
export function readSearch(query: string, cdfPerUsd?: number): Selection {
  const { value: filters, problems } = check(searchFilters, paramsOf(query));
  if (problems) throw new RequestError('invalid', { fields: problems });
  if (filters.q && queryTerms(filters.q).length === 0) throw new RequestError('invalid', { fields: { q: 'invalid' } });
  return selectionOf(filters, cdfPerUsd);
}

/** Nothing for a search whose kind or attribute has since left the catalogue. */
export function readStoredSearch(query: string, cdfPerUsd?: number): Selection | undefined {
  try {
    return readSearch(query, cdfPerUsd);
  } catch (error) {
    if (error instanceof RequestError) return undefined;
    throw error;
  }
}

/** The key of a search with no words or filter values. Every listing has it. */
const ANY = '';
const BROAD_TAGS = ['condition', 'city', 'category', 'colour', 'commune'].map(filter => tagOf(filter, ''));

/** A guess at how few listings have a token: broad filters rank lowest, and a long word is rarer than a short one. */
function rarity(token: string): number {
  const broad = BROAD_TAGS.findIndex(tag => token.startsWith(tag));
  return broad < 0 ? BROAD_TAGS.length + token.length : broad;
}

const rarestOf = <Item>(items: Item[], measure: (item: Item) => number) => items.toSorted((a, b) => measure(b) - measure(a))[0];

const keysOfClause = ({ anyOf, prefix }: Clause): string[] => [
  ...new Set([...anyOf.map(tokens => rarestOf(tokens, rarity) ?? ANY), ...(prefix ? [prefix] : [])]),
];

/** A search is filed under one of its clauses, so that a new listing is tried only against the few searches that share a key with it. */
export const keysOfSearch = ({ match }: Selection): string[] =>
  rarestOf(match.map(keysOfClause), keys => Math.min(...keys.map(rarity))) ?? [ANY];

/** Every start of every token, since a search's last word may be unfinished. */
export const keysOfListing = (tokens: Iterable<string>): Set<string> =>
  new Set([ANY, ...[...tokens].flatMap(token => [...token].map((_, i, letters) => letters.slice(0, i + 1).join('')))]);

export interface Candidate {
  tokens: ReadonlySet<string>;
  priceMinor: number;
  currency: Currency;
  isDiscounted: boolean;
}

/** The twin of search's SQL, for one listing at hand. alerts.test.ts holds the two together. */
export function isSelected({ match, discounted, prices }: Selection, { tokens, priceMinor, currency, isDiscounted }: Candidate): boolean {
  const [min, max] = prices?.[currency] ?? [0, Infinity];
  return priceMinor >= min && priceMinor <= max && (isDiscounted || !discounted) && match.every(clause => satisfies(tokens, clause));
}
