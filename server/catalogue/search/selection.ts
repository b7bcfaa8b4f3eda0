import { CURRENCY_IDS, type Currency } from '@marketplace/contract/money';
import { and, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { unseen } from '../../db/prepared';
import { listings, PRICE_BANDS } from '../../db/tables/listings';
import { isDiscountedSql, priceNowSql } from '../offers';
import { visibleTo } from '../visibility';
import { bandsOf, type PriceRanges } from './bands';
import { shareOfOne, type Census } from './census';
import { tsqueryOf, type Need } from './tokens';

/** Which live listings a list holds. */
export interface Selection {
  /** Words and filter values. */
  match: Need[];
  /** What an earlier stage has shown. It is kept apart because a negation slows the index down. */
  unless?: Need[];
  /** These two repeat what `match` says, because they have indexes in the order of the list. */
  city?: string;
  category?: string;
  discounted?: boolean;
  prices?: PriceRanges;
  /** Known to match few listings. */
  rare?: boolean;
  /** From the start of a list of few: what meets these comes first, so that one statement reads two stages. */
  ahead?: Need[];
}

export type SelectionShape = Record<'viewer' | 'also' | Exclude<keyof Selection, 'rare'>, boolean>;

// The index would decode much of so common a token's entries, only to rule out a few rows.
const CHECKED_ON_ROW_FROM = 0.25;

/** What decides the text of a selection's SQL, and that SQL's parameters. */
export function parametersOf(census: Census, viewerId: string | null, selection: Selection) {
  const { city, category, discounted, prices } = selection;
  const shares = selection.match.map(need => shareOfOne(census, need));
  const mostIndexed = Math.max(CHECKED_ON_ROW_FROM, Math.min(...shares));
  const match = tsqueryOf(selection.match.filter((_, i) => (shares[i] ?? 0) <= mostIndexed));
  const also = tsqueryOf(selection.match.filter((_, i) => (shares[i] ?? 0) > mostIndexed));
  const [unless, ahead] = [tsqueryOf(selection.unless), tsqueryOf(selection.ahead)];
  const [minCDF, maxCDF] = prices?.CDF ?? [];
  const [minUSD, maxUSD] = prices?.USD ?? [];
  const shape: SelectionShape = {
    viewer: !!viewerId,
    match: !!match,
    also: !!also,
    unless: !!unless,
    ahead: !!ahead,
    city: !!city,
    category: !!category,
    discounted: !!discounted,
    prices: !!prices,
  };
  const bands = prices && bandsOf(prices);
  return { shape, values: { viewerId, match, also, unless, ahead, city, category, minCDF, maxCDF, minUSD, maxUSD, bands } };
}

const isLive = sql`${listings.state} = 'live'`;

/** The part of the selection that the ordered indexes hold. */
export const indexedSql = (shape: Partial<SelectionShape>): SQL =>
  and(
    isLive,
    shape.city ? sql`${listings.city} = ${unseen('city', 'text')}` : undefined,
    shape.category ? sql`${listings.category} = ${unseen('category', 'text')}` : undefined,
    shape.discounted ? isNotNull(listings.oldPriceMinor) : undefined
  ) as SQL;

function inPriceRange(unit: Currency): SQL | undefined {
  const range = sql`between ${unseen(`min${unit}`, 'bigint')} and ${unseen(`max${unit}`, 'bigint')}`;
  return and(sql`${listings.currency} = ${sql.raw(`'${unit}'`)}`, sql`${priceNowSql} ${range}`);
}

/** Repeats the price ranges in a form that the token index can use. Only worth asking where that index is read. */
export const inPriceBands = (shape: SelectionShape): SQL | undefined =>
  shape.prices ? sql`${PRICE_BANDS} && ${unseen('bands', 'int[]')}` : undefined;

/** The selection, whoever is asking. */
export const matchedSql = (shape: SelectionShape): SQL =>
  and(
    isLive,
    shape.match ? sql`${listings.tokens} @@ ${unseen('match', 'tsquery')}` : undefined,
    // "is true" keeps it away from the index.
    shape.also ? sql`(${listings.tokens} @@ ${unseen('also', 'tsquery')}) is true` : undefined,
    shape.unless ? sql`not ${listings.tokens} @@ ${unseen('unless', 'tsquery')}` : undefined,
    shape.discounted ? isDiscountedSql : undefined,
    shape.prices ? or(...CURRENCY_IDS.map(inPriceRange)) : undefined
  ) as SQL;

export const visibleSql = (shape: SelectionShape): SQL => visibleTo(shape.viewer ? unseen('viewerId', 'text') : null, 'browse');

export const selectedSql = (shape: SelectionShape): SQL => and(matchedSql(shape), visibleSql(shape)) as SQL;
