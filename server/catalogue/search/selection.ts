import { CURRENCY_IDS, type Currency } from '@marketplace/contract/money';
import { and, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import { unseen } from '../../db/prepared';
import { listings, PRICE_BANDS } from '../../db/tables/listings';
import { isDiscountedSql, priceNowSql } from '../offers';
import { visibleTo } from '../visibility';
import { bandsOf, type PriceRanges } from './bands';

/** Which live listings a list holds. */
export interface Selection {
  /** Words and filter values, as tsquery text. */
  match: string;
  /** What an earlier stage has shown, likewise. It is kept apart because a negation slows the index down. */
  unless?: string;
  /** These two repeat what `match` says, because they have indexes in the order of the list. */
  city?: string;
  category?: string;
  discounted?: boolean;
  prices?: PriceRanges;
  /** Known to match few listings. */
  rare?: boolean;
  /** With `rare`, from the start of a list: what matches this tsquery text comes first, so that one statement reads two stages. */
  ahead?: string;
}

export function selectionShape(viewerId: string | null, { match, unless, ahead, city, category, discounted, prices }: Selection) {
  return {
    viewer: !!viewerId,
    match: !!match,
    unless: !!unless,
    ahead: !!ahead,
    city: !!city,
    category: !!category,
    discounted: !!discounted,
    prices: !!prices,
  };
}
export type SelectionShape = ReturnType<typeof selectionShape>;

export function selectionValues(
  viewerId: string | null,
  { match, unless, ahead, city, category, prices }: Selection
): Record<string, unknown> {
  const [minCDF, maxCDF] = prices?.CDF ?? [];
  const [minUSD, maxUSD] = prices?.USD ?? [];
  return { viewerId, match, unless, ahead, city, category, minCDF, maxCDF, minUSD, maxUSD, bands: prices && bandsOf(prices) };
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

/** The whole selection, with who may see what. */
export const selectedSql = (shape: SelectionShape): SQL =>
  and(
    shape.match ? sql`${listings.tokens} @@ ${unseen('match', 'tsquery')}` : undefined,
    shape.unless ? sql`not ${listings.tokens} @@ ${unseen('unless', 'tsquery')}` : undefined,
    shape.discounted ? isDiscountedSql : undefined,
    shape.prices ? or(...CURRENCY_IDS.map(inPriceRange)) : undefined,
    visibleTo(shape.viewer ? unseen('viewerId', 'text') : null, 'browse')
  ) as SQL;
