// The ways to read a page of a list, cheapest first. Each gives the page, or nothing if it does not suit the list or came up short.
// All give the start of the same list, so a full page from any of them is right.
import { inCity } from '../filters';
import type { Method, ScannedRow } from './scanStatements';
import type { Selection } from './selection';
import { SORTING_SQL, rangeUpTo, recentRange, type Position, type Sorting } from './sorting';
import type { Statistics } from './statistics';

export interface Attempt {
  statistics: Statistics;
  selection: Selection;
  sorting: Sorting;
  after?: Position;
  take: number;
  /** The share of all listings that the selection is thought to hold. A walk that comes up short lowers it. */
  share: number;
  /** The share of all listings in the ordered index that a walk would read. */
  shareWalked: number;
  /** The selection is thought to hold so few listings that sorting them all is quickest. */
  isFew: boolean;
  read: (method: Method, parameters?: object) => Promise<ScannedRow[]>;
  /** Reads another list for the same viewer, from the same position. */
  readOther: (selection: Selection, sorting: Sorting) => Promise<ScannedRow[]>;
}

type Strategy = (attempt: Attempt) => Promise<ScannedRow[] | undefined>;

// An ordered index this short is walked to its end, so that a short page needs no second look.
const SHORT_INDEX = 2000;
// Estimates are rough, so a window or a range is chosen to hold this many times the rows wanted.
const MARGIN = 2.5;
// The largest window must be expected to hold this many times the rows wanted.
const WORTH_A_WALK = 1.5;
// With fewer matches than this, sampling their prices saves nothing.
const WORTH_A_SAMPLE = 800;
const SAMPLE = { window: 3000, take: 6, time: 'infinity' };

/** A small city's feed: most of a short index matches, so it is read to its end. */
const walkShortIndex: Strategy = async ({ statistics, selection, sorting, share, shareWalked, read }) => {
  const isMostOfIndex = sorting.by === 'newest' && !selection.rare && share * 2 >= shareWalked;
  return isMostOfIndex && shareWalked * statistics.listings <= SHORT_INDEX ? read('walk', { window: null }) : undefined;
};

/** A rare word: its matches are fetched from the token index and sorted. */
const gatherFew: Strategy = async ({ isFew, read }) => (isFew ? read('gather') : undefined);

/** The nearest begin with the newest of one city, which are quicker to find. */
const nearestCityFirst: Strategy = async ({ selection, sorting, after, take, readOther }) => {
  if (sorting.by !== 'nearest' || sorting.beyond || (after && after[0] !== 1)) return undefined;
  const rows = await readOther(inCity(selection, sorting.city), { by: 'newest' });
  return rows.length === take ? rows : undefined;
};

/** A common word: the list's first rows are tested one by one, in a window that grows if too few of them match. */
const walkWindows: Strategy = async attempt => {
  const { sorting, take, shareWalked, read } = attempt;
  const [perRow, mostPerRow] = SORTING_SQL[sorting.by].windowSizes;
  if (attempt.share * mostPerRow < shareWalked * WORTH_A_WALK) return undefined;
  for (let window = perRow * take; window <= mostPerRow * take;) {
    const rows = await read('walk', { window });
    if (rows.length === take) return rows;
    if (sorting.by === 'newest') attempt.share = Math.min(attempt.share, (shareWalked * (rows.length || 1)) / window);
    window = Math.ceil((window * MARGIN * take) / rows.length);
  }
};

/** A word too rare to walk and too common to sort: only its matches of the latest days are fetched. */
const gatherRecentDays: Strategy = async ({ statistics, sorting, after, take, share, read }) => {
  if (sorting.by !== 'newest') return undefined;
  let part = (MARGIN * take) / (share * statistics.listings);
  for (let range; (range = recentRange(statistics, after, part));) {
    const rows = await read('gatherRange', range);
    if (rows.length === take) return rows;
    part = (part * MARGIN * take) / (rows.length || 1);
  }
};

/**
 * A word sorted by price. There may be 100,000 phones and none among the cheapest things on sale, so a walk finds nothing. The newest
 * matches show where their prices start, and only the matches up to such a price are fetched.
 */
const gatherUpToSampledPrice: Strategy = async ({ statistics, sorting, after, take, share, read }) => {
  if (!('cdfPerUsd' in sorting) || share * statistics.listings <= WORTH_A_SAMPLE) return undefined;
  const sample = await read('sample', SAMPLE);
  // In a large catalogue each sampled row stands for hundreds, so the second is nearly always far enough.
  for (const last of [sample[1], sample[SAMPLE.take - 1]]) {
    const rows = last ? await read('gatherRange', rangeUpTo(sorting, after, last)) : [];
    if (rows.length === take) return rows;
  }
};

export const STRATEGIES = [walkShortIndex, gatherFew, nearestCityFirst, walkWindows, gatherRecentDays, gatherUpToSampledPrice];
