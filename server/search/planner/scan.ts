import type { Db } from '../../db/database';
import { clausesOf } from '../filters';
import { readRows, type Method, type ScannedRow } from './scanStatements';
import { parametersOf, type Selection } from './selection';
import { SORTING_SQL, sortingValues, recentRange, rangeUpTo, type Sorting, type Position } from './sorting';
import { statisticsOf, shareOf, type Statistics } from './statistics';

export interface Scan {
  viewerId: string | null;
  selection: Selection;
  sorting: Sorting;
  after?: Position;
  take: number;
}

// Sorting this many rows costs about what one more statement would.
const FEW = 200;
// An ordered index this short is walked to its end, so that a short page needs no second look.
const SHORT_INDEX = 2000;
// Estimates are rough, so a window or a range is chosen to hold this many times the rows wanted.
const MARGIN = 2.5;
const WORTH_A_WALK = 1.5;
const WORTH_A_SAMPLE = 800;
const SAMPLE = { window: 3000, take: 6, time: 'infinity' };

/** The share of all listings that the selection is likely to hold, before its prices narrow it. */
function shareSelected(statistics: Statistics, { match, unless = [] }: Selection): number {
  const share = shareOf(statistics, match);
  return unless.length > 0 ? Math.max(share - shareOf(statistics, [...match, ...unless]), share / 10) : share;
}

/** The share of all listings that the order's indexes pick out for the selection. Those by price hold only the category. */
function shareIndexed(statistics: Statistics, { indexed = {} }: Selection, { by }: Sorting): number {
  const held = Object.entries(by === 'newest' || by === 'nearest' ? indexed : { category: indexed.category });
  return shareOf(
    statistics,
    held.flatMap(([filter, value]) => (value ? clausesOf({ [filter]: [value] }) : []))
  );
}

/** Whether it is quickest to fetch every match and sort them. */
export const isFew = (statistics: Statistics, selection: Selection): boolean =>
  !!selection.rare || shareSelected(statistics, selection) * statistics.listings <= FEW;

/**
 * The next `take` cards, in about the same time however large the table. What is common is found by walking a window of rows in the
 * list's own order; what is rare, by gathering every match from the token index and sorting; what lies between, by gathering the
 * matches of a first range of the order. Each way gives the start of the same list, so a full page from any of them is right.
 */
export async function scanCards(db: Db, { viewerId, selection, sorting, after, take }: Scan): Promise<ScannedRow[]> {
  const statistics = await statisticsOf(db);
  function read(method: Method, more?: Record<string, unknown>) {
    const access = method === 'walk' || method === 'sample' ? 'ordered' : 'tokens';
    const { shape, values } = parametersOf(statistics, viewerId, selection, access);
    return readRows(
      db,
      Object.assign(shape, { by: sorting.by, method }),
      Object.assign(values, sortingValues(sorting, after), { take }, more)
    );
  }
  const shareWalked = shareIndexed(statistics, selection, sorting);
  let share = shareSelected(statistics, selection);
  const isMostOfIndex = sorting.by === 'newest' && !selection.rare && share * 2 >= shareWalked;
  if (isMostOfIndex && shareWalked * statistics.listings <= SHORT_INDEX) return read('walk', { window: null });
  if (isFew(statistics, selection)) return read('gather');

  // The nearest start with the newest of one city, which are quicker to find.
  if (sorting.by === 'nearest' && (!after || after[0] === 1)) {
    const { city } = sorting;
    const inCity = { ...selection, match: [...selection.match, ...clausesOf({ city: [city] })], indexed: { ...selection.indexed, city } };
    const rows = await scanCards(db, { viewerId, selection: inCity, sorting: { by: 'newest' }, after, take });
    if (rows.length === take) return rows;
  }

  const [perRow, mostPerRow] = SORTING_SQL[sorting.by].windowSizes;
  let window = share * mostPerRow >= shareWalked * WORTH_A_WALK ? perRow * take : Infinity;
  while (window <= mostPerRow * take) {
    const rows = await read('walk', { window });
    if (rows.length === take) return rows;
    if (sorting.by === 'newest') share = Math.min(share, (shareWalked * (rows.length || 1)) / window);
    window = Math.ceil((window * MARGIN * take) / rows.length);
  }

  if (sorting.by === 'newest') {
    let part = (MARGIN * take) / (share * statistics.listings);
    for (let range; (range = recentRange(statistics, after, part));) {
      const rows = await read('gatherRange', range);
      if (rows.length === take) return rows;
      part = (part * MARGIN * take) / (rows.length || 1);
    }
  } else if (sorting.by !== 'nearest' && share * statistics.listings > WORTH_A_SAMPLE) {
    // Words go with prices: there may be 100,000 phones, and none among the cheapest things on sale. The newest show where they start.
    const sample = await read('sample', SAMPLE);
    // In a large catalogue each sampled row stands for hundreds, so the second is nearly always far enough.
    for (const last of [sample[1], sample[SAMPLE.take - 1]]) {
      const rows = last ? await read('gatherRange', rangeUpTo(sorting, after, last)) : [];
      if (rows.length === take) return rows;
    }
  }
  return read('gather');
}
