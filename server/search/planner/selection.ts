import { CURRENCY_IDS, type Currency } from '@marketplace/contract/money';
import { nameKey } from '@marketplace/contract/text';
import { and, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { PRICE_BANDS, runsCovering, TIERED_TOKENS, tiersCovering } from '../../db/bands';
import { opaqueParam } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { isDiscountedSql, priceNowSql } from '../../listings/offers';
import { visibleTo } from '../../listings/visibility';
import { tsqueryBehind, tsqueryOf, type Clause } from '../indexing/tokens';
import { bandsTouched, type PriceRanges } from './priceRanges';
import { isNeutral, shareOfOne, type Statistics } from './statistics';

export type IndexedFilter = 'city' | 'category' | 'brand' | 'colour';

/** Which live listings a list holds. */
export interface Selection {
  /** Words and filter values. */
  match: Clause[];
  /** What an earlier stage has shown. It is kept apart because a negation slows the index down. */
  unless?: Clause[];
  /** Repeats the filters of `match` that the indexes by time hold. */
  indexed?: Partial<Record<IndexedFilter, string>>;
  discounted?: boolean;
  prices?: PriceRanges;
  /** Known to match few listings. */
  rare?: boolean;
  /** From the start of a list of few: what meets these comes first, so that one statement reads two stages. */
  ahead?: Clause[];
}

export type SelectionShape = Record<'viewer' | 'also' | 'tiered' | IndexedFilter | Exclude<keyof Selection, 'rare' | 'indexed'>, boolean>;

// The index would decode much of a far commoner token's entries only to rule out a few rows, so such a one is checked on the rows.
const COMMON_TIMES_RAREST = 200;
// Each clause costs a pass through its entries, and after the rarest few there are hardly any rows left to rule out.
const INDEXED_CLAUSES_MAX = 6;
// It cannot skip through a prefix's entries at all.
const PREFIX_WEIGHT = 50;
// Tiers pay where a clause has many matches, unless they multiply it into many tokens.
const TIERED_FROM_MATCHES = 2000;
const TIERED_TOKENS_MAX = 100;

/** Parts the clauses into those asked of the index with `within`'s tiers, those asked of it plainly, and those checked on each row. */
function queriesFor(statistics: Statistics, clauses: Clause[], within: PriceRanges | undefined) {
  const weighed = clauses
    .map(clause => ({ clause, weight: shareOfOne(statistics, clause) * (clause.prefix ? PREFIX_WEIGHT : 1) }))
    .sort((a, b) => a.weight - b.weight);
  const lightest = weighed[0]?.weight ?? 0;
  const heaviestIndexed = lightest * COMMON_TIMES_RAREST;
  const priced = within && lightest * statistics.listings > TIERED_FROM_MATCHES && weighed.find(({ clause }) => !isNeutral(clause));
  const tiers = priced ? tiersCovering(...bandsTouched(within)) : [];
  const tiered = priced && tiers.length * priced.clause.anyOf.length <= TIERED_TOKENS_MAX ? tsqueryBehind(tiers, priced.clause) : '';
  const others = weighed.filter(one => !tiered || one !== priced);
  const indexed = others.filter(({ weight }) => weight <= heaviestIndexed).slice(0, INDEXED_CLAUSES_MAX);
  return {
    tiered,
    match: tsqueryOf(indexed.map(({ clause }) => clause)),
    also: tsqueryOf(others.slice(indexed.length).map(({ clause }) => clause)),
  };
}

/** How a statement finds its rows: in an ordered index, or in the token index, looking no further than some prices. */
export type Access = 'ordered' | { within: PriceRanges | undefined };

/** What decides the text of a selection's SQL, and that SQL's parameters. */
export function parametersOf(statistics: Statistics, viewerId: string | null, selection: Selection, access: Access) {
  const { discounted, prices } = selection;
  const { city, category, brand, colour } = (access === 'ordered' && selection.indexed) || {};
  const { tiered, match, also } =
    access === 'ordered'
      ? { tiered: '', match: tsqueryOf(selection.match), also: '' }
      : queriesFor(statistics, selection.match, access.within);
  const [unless, ahead] = [tsqueryOf(selection.unless), tsqueryOf(selection.ahead)];
  const [minCDF, maxCDF] = prices?.CDF ?? [];
  const [minUSD, maxUSD] = prices?.USD ?? [];
  const shape: SelectionShape = {
    viewer: !!viewerId,
    match: !!match,
    also: !!also,
    tiered: !!tiered,
    unless: !!unless,
    ahead: !!ahead,
    city: !!city,
    category: !!category,
    brand: !!brand,
    colour: !!colour,
    discounted: !!discounted,
    prices: !!prices,
  };
  const [brandKey, bands] = [brand && nameKey(brand), prices && runsCovering(...bandsTouched(prices))];
  const values = { viewerId, match, also, tiered, unless, ahead, city, category, brandKey, colour, minCDF, maxCDF, minUSD, maxUSD, bands };
  return { shape, values };
}

const isLive = sql`${listings.state} = 'live'`;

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
    shape.tiered ? sql`${TIERED_TOKENS} @@ ${opaqueParam('tiered', 'tsquery')}` : undefined,
    // "is true" keeps it away from the index.
    shape.also ? sql`(${listings.tokens} @@ ${opaqueParam('also', 'tsquery')}) is true` : undefined,
    shape.unless ? sql`not ${listings.tokens} @@ ${opaqueParam('unless', 'tsquery')}` : undefined,
    shape.discounted ? isDiscountedSql : undefined,
    shape.prices ? or(...CURRENCY_IDS.map(inPriceRange)) : undefined
  ) as SQL;

export const visibleSql = (shape: SelectionShape): SQL => visibleTo(shape.viewer ? opaqueParam('viewerId', 'text') : null, 'browse');

export const selectedSql = (shape: SelectionShape): SQL => and(matchedSql(shape), visibleSql(shape)) as SQL;
