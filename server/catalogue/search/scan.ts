import type { Db } from '../../db/database';
import { censusOf, shareOf, type Census } from './census';
import { needsOf } from './filters';
import { ORDER_SQL, orderValues, recentStretch, stretchUpTo, type Order, type Position } from './orders';
import type { PriceRanges } from './priceRanges';
import { readRows, type Method, type ScannedRow } from './scanStatements';
import { parametersOf, type Selection } from './selection';

export interface Scan {
  viewerId: string | null;
  selection: Selection;
  order: Order;
  after?: Position;
  take: number;
}

// Sorting this many rows costs about what one more statement would.
const FEW = 200;
// An ordered index this short is walked to its end, so that a short page needs no second look.
const SHORT_INDEX = 2000;
// Estimates are rough, so a window or a stretch is chosen to hold this many times the rows wanted.
const MARGIN = 2.5;
const WORTH_A_WALK = 1.5;
const WORTH_A_SAMPLE = 800;
const SAMPLE = { window: 3000, take: 6, time: 'infinity' };

/** The share of all listings that the selection is likely to hold, before its prices narrow it. */
function shareSelected(census: Census, { match, unless = [] }: Selection): number {
  const share = shareOf(census, match);
  return unless.length > 0 ? Math.max(share - shareOf(census, [...match, ...unless]), share / 10) : share;
}

/** The share of all listings that the selection's ordered index holds. */
const shareIndexed = (census: Census, { city, category }: Selection): number =>
  shareOf(census, needsOf({ ...(city && { city: [city] }), ...(category && { category: [category] }) }));

/** Whether it is quickest to fetch every match and sort them. */
export const isFew = (census: Census, selection: Selection): boolean =>
  !!selection.rare || shareSelected(census, selection) * census.listings <= FEW;

/**
 * The next `take` cards, in about the same time however large the table. What is common is found by walking a window of rows in the
 * list's own order; what is rare, by gathering every match from the token index and sorting; what lies between, by gathering the
 * matches of a first stretch of the order. Each way gives the start of the same list, so a full page from any of them is right.
 */
export async function scanCards(db: Db, { viewerId, selection, order, after, take }: Scan): Promise<ScannedRow[]> {
  const census = await censusOf(db);
  function read(method: Method, more?: Record<string, unknown> & { prices?: PriceRanges }) {
    const { shape, values } = parametersOf(
      census,
      viewerId,
      selection,
      method === 'walk' || method === 'sample' ? undefined : (more?.prices ?? selection.prices)
    );
    return readRows(db, Object.assign(shape, { by: order.by, method }), Object.assign(values, orderValues(order, after), { take }, more));
  }
  const shareWalked = shareIndexed(census, selection);
  let share = shareSelected(census, selection);
  const isMostOfIndex = order.by === 'newest' && !selection.rare && share * 2 >= shareWalked;
  if (isMostOfIndex && shareWalked * census.listings <= SHORT_INDEX) return read('walk', { window: null });
  if (isFew(census, selection)) return read('gather');

  const [perRow, mostPerRow] = ORDER_SQL[order.by].windowSizes;
  let window = share * mostPerRow >= shareWalked * WORTH_A_WALK ? perRow * take : Infinity;
  while (window <= mostPerRow * take) {
    const rows = await read('walk', { window });
    if (rows.length === take) return rows;
    if (order.by === 'newest') share = Math.min(share, (shareWalked * (rows.length || 1)) / window);
    window = Math.ceil((window * MARGIN * take) / rows.length);
  }

  if (order.by === 'newest') {
    let part = (MARGIN * take) / (share * census.listings);
    for (let stretch; (stretch = recentStretch(census, after, part));) {
      const rows = await read('gatherStretch', stretch);
      if (rows.length === take) return rows;
      part = (part * MARGIN * take) / (rows.length || 1);
    }
  } else if (order.by !== 'nearest' && share * census.listings > WORTH_A_SAMPLE) {
    // Words go with prices: there may be 100,000 phones, and none among the cheapest things on sale. The newest show where they start.
    const sample = await read('sample', SAMPLE);
    // In a large catalogue each sampled row stands for hundreds, so the second is nearly always far enough.
    for (const last of [sample[1], sample[SAMPLE.take - 1]]) {
      const rows = last ? await read('gatherStretch', stretchUpTo(order, after, last)) : [];
      if (rows.length === take) return rows;
    }
  }
  return read('gather');
}
