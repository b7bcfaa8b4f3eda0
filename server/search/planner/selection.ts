import { CURRENCY_IDS, type Currency } from '@marketplace/contract/money';
import { nameKey } from '@marketplace/contract/text';
import { and, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { PRICE_BANDS, runsCovering } from '../../db/bands';
import { opaqueParam } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { LAST_CONFIRMED } from '../../listings/confirmation';
import { isDiscountedSql, priceNowSql } from '../../listings/offers';
import { visibleTo } from '../../listings/visibility';
import { tsqueryOf, type Clause } from '../indexing/tokens';
import { bandsTouched, type PriceRanges } from './priceRanges';
import { shareOfOne, type Statistics } from './statistics';

export type IndexedFilter = 'city' | 'category' | 'brand' | 'colour';

/** Which live listings a list holds. */
export interface Selection {
  /** Words and filter values. */
  match: Clause[];
  /** What an earlier stage has shown. It is kept apart because a negation slows the index down. */
  unless?: Clause[];
  /** The same for several stages. */
  unlessAny?: Clause[][];
  /** Repeats the filters of `match` that the indexes by time hold. */
  indexed?: Partial<Record<IndexedFilter, string>>;
  discounted?: boolean;
  prices?: PriceRanges;
  /** Known to match few listings. */
  rare?: boolean;
  /** Only those that were, or were not, published or confirmed as still available since that time. */
  confirmed?: { is: boolean; since: number };
}

export const without = (selection: Selection, shown: Clause[][]): Selection => ({
  ...selection,
  unlessAny: [...(selection.unlessAny ?? []), ...shown],
});

/** The indexes by time hold all that it asks. */
export const isAllIndexed = ({ match, indexed = {}, prices }: Selection): boolean =>
  !prices && match.length === Object.values(indexed).filter(Boolean).length;

export const excludedBy = ({ unless = [], unlessAny = [] }: Selection): Clause[][] =>
  [unless, ...unlessAny].filter(clauses => clauses.length > 0);

export type SelectionShape = Record<
  'viewer' | 'also' | IndexedFilter | Exclude<keyof Selection, 'rare' | 'indexed' | 'unlessAny'>,
  boolean
>;

// The index reads much of a common token's entries just to rule out a few rows. So a clause this many times commoner than the rarest one
// is checked on the rows instead.
const COMMON_TIMES_RAREST = 200;
// Each clause costs a pass through its entries, and after the rarest few there are hardly any rows left to rule out.
const INDEXED_CLAUSES_MAX = 6;
// The index can skip through a word's entries but must read all of a prefix's, so a prefix counts as this much commoner than it is.
const PREFIX_WEIGHT = 50;

/** Parts the clauses into those asked of the token index (`match`) and those checked on each row that it gives (`also`). */
function splitForIndex(statistics: Statistics, clauses: Clause[]) {
  const weighed = clauses
    .map(clause => ({ clause, weight: shareOfOne(statistics, clause) * (clause.prefix ? PREFIX_WEIGHT : 1) }))
    .sort((a, b) => a.weight - b.weight);
  const heaviestIndexed = (weighed[0]?.weight ?? 0) * COMMON_TIMES_RAREST;
  const count = Math.min(weighed.filter(({ weight }) => weight <= heaviestIndexed).length, INDEXED_CLAUSES_MAX);
  const ordered = weighed.map(({ clause }) => clause);
  return { match: tsqueryOf(ordered.slice(0, count)), also: tsqueryOf(ordered.slice(count)) };
}

/** Where a statement finds its rows: in an index that holds the list's order, or in the token index. */
export type Access = 'ordered' | 'tokens';

/** What decides the text of a selection's SQL, and that SQL's parameters. */
export function parametersOf(statistics: Statistics, viewerId: string | null, selection: Selection, access: Access) {
  const { discounted, prices, confirmed } = selection;
  const { city, category, brand, colour } = (access === 'ordered' && selection.indexed) || {};
  const { match, also } =
    access === 'ordered' ? { match: tsqueryOf(selection.match), also: '' } : splitForIndex(statistics, selection.match);
  const unless = excludedBy(selection).map(tsqueryOf).join('|');
  const [minCDF, maxCDF] = prices?.CDF ?? [];
  const [minUSD, maxUSD] = prices?.USD ?? [];
  const shape: SelectionShape = {
    viewer: !!viewerId,
    match: !!match,
    also: !!also,
    unless: !!unless,
    confirmed: !!confirmed,
    city: !!city,
    category: !!category,
    brand: !!brand,
    colour: !!colour,
    discounted: !!discounted,
    prices: !!prices,
  };
  const [brandKey, bands] = [brand && nameKey(brand), prices && runsCovering(...bandsTouched(prices))];
  const values = { viewerId, match, also, unless, city, category, brandKey, colour, minCDF, maxCDF, minUSD, maxUSD, bands };
  return {
    shape,
    values: Object.assign(values, confirmed && { confirmed: confirmed.is, confirmedSince: new Date(confirmed.since).toISOString() }),
  };
}

const isLive = sql`${listings.state} = 'live'`;

export const isConfirmed = sql`(${LAST_CONFIRMED} >= ${opaqueParam('confirmedSince', 'timestamptz')})`;

/** The part of the selection that the ordered indexes hold. */
export const indexedSql = (shape: Partial<SelectionShape>): SQL =>
  and(
    isLive,
    shape.city ? sql`${listings.city} = ${opaqueParam('city', 'text')}` : undefined,
    shape.category ? sql`${listings.category} = ${opaqueParam('category', 'text')}` : undefined,
    shape.brand ? sql`${listings.brandKey} = ${opaqueParam('brandKey', 'text')}` : undefined,
    shape.colour ? sql`${listings.colour} = ${opaqueParam('colour', 'text')}` : undefined,
    shape.discounted ? isNotNull(listings.oldPriceMinor) : undefined
  ) as SQL;

function inPriceRange(unit: Currency): SQL | undefined {
  const range = sql`between ${opaqueParam(`min${unit}`, 'bigint')} and ${opaqueParam(`max${unit}`, 'bigint')}`;
  return and(sql`${listings.currency} = ${sql.raw(`'${unit}'`)}`, sql`${priceNowSql} ${range}`);
}

/** Repeats the price ranges in a form that the token index can use. Only worth asking where that index is read. */
export const inPriceBands = (shape: SelectionShape): SQL | undefined =>
  shape.prices ? sql`${PRICE_BANDS} && ${opaqueParam('bands', 'int[]')}` : undefined;

/** The selection, whoever is asking. */
export const matchedSql = (shape: SelectionShape): SQL =>
  and(
    isLive,
    shape.match ? sql`${listings.tokens} @@ ${opaqueParam('match', 'tsquery')}` : undefined,
    // "is true" keeps it away from the index.
    shape.also ? sql`(${listings.tokens} @@ ${opaqueParam('also', 'tsquery')}) is true` : undefined,
    shape.unless ? sql`not ${listings.tokens} @@ ${opaqueParam('unless', 'tsquery')}` : undefined,
    shape.confirmed ? sql`${isConfirmed} = ${opaqueParam('confirmed', 'boolean')}` : undefined,
    shape.discounted ? isDiscountedSql : undefined,
    shape.prices ? or(...CURRENCY_IDS.map(inPriceRange)) : undefined
  ) as SQL;

export const visibleSql = (shape: SelectionShape): SQL => visibleTo(shape.viewer ? opaqueParam('viewerId', 'text') : null, 'browse');

export const selectedSql = (shape: SelectionShape): SQL => and(matchedSql(shape), visibleSql(shape)) as SQL;
