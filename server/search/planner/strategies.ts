// The ways to read a page of a list, cheapest first. Each gives the page, or nothing if it does not suit the list or came up short.
// All give the start of the same list, so a full page from any of them is right.
import { clausesOf, inCity } from '../filters';
import { meritParts } from './merit';
import type { Method, ReadRow } from './scanStatements';
import { isAllIndexed, type Selection } from './selection';
import { SORTING_SQL, placesFrom, rangeUpTo, recentRange, type Position, type ScannedRow, type Sorting } from './sorting';
import { isGuess, shareOf, type Statistics } from './statistics';

export interface Scan {
  viewerId: string | null;
  selection: Selection;
  sorting: Sorting;
  after?: Position;
  take: number;
}

export interface Attempt extends Omit<Scan, 'viewerId'> {
  statistics: Statistics;
  /** The share of all listings that the selection is thought to hold. A walk that comes up short lowers it. */
  share: number;
  /** The share of all listings in the ordered index that a walk would read. */
  shareWalked: number;
  read: (method: Method, parameters?: object) => Promise<ReadRow[]>;
  /** Another list for the same viewer. */
  other: (changes: Partial<Scan>) => Attempt;
}

type Strategy = (attempt: Attempt) => Promise<ScannedRow[] | undefined>;

// Sorting this many rows costs about what one more statement would.
const FEW = 200;
// Up to this many matches, one statement that ranks them all is quicker than one for each rank.
const RANKED_AT_ONCE = 500;
// How many times too high a guess often is, and may be once a whole tier has come up short.
const GUESS_ERROR = { usual: 4, worst: 50 };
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

/** The few pink Skechers, from the nearest city on: the token index is slow to find the little that common tokens share. */
const walkEveryCity: Strategy = async ({ statistics, selection, sorting, take, share, read }) => {
  if (sorting.by !== 'nearest' || !isAllIndexed(selection) || share * statistics.listings > FEW) return undefined;
  const rows = await read('walk', { window: Math.ceil(MARGIN * take) });
  return rows.length === take ? rows : read('walk', { window: null });
};

/** A rare word: its matches are fetched from the token index and sorted. */
const gatherFew: Strategy = async ({ statistics, selection, share, read }) =>
  selection.rare || share * statistics.listings <= FEW ? read('gather') : undefined;

function mayBeFew({ statistics, selection, share }: Attempt, error: number): boolean {
  const isUnsure = selection.prices || selection.discounted || isGuess(selection.match);
  const expected = share * statistics.listings;
  return !Number.isFinite(expected) || expected <= RANKED_AT_ONCE * (isUnsure ? error : 1);
}

/** All the matches are ranked at once, unless there turn out to be too many. */
const gatherIfFew: Strategy = async ({ read }) => {
  const rows = await read('gatherSome', { most: RANKED_AT_ONCE });
  return rows[0]?.gathered === RANKED_AT_ONCE ? undefined : rows;
};

const rankedFrom = (first: number, rows: ScannedRow[]) => rows.map(row => Object.assign(row, { merit: first + row.merit }));

/** The best matches of a common word: those of the first tier in the buyer's city nearly always fill the page. */
const partByPart: Strategy = async attempt => {
  const { statistics, selection, sorting, after, take, other } = attempt;
  const parts = sorting.by === 'merit' ? meritParts(selection, sorting, after?.[0] ?? 0) : undefined;
  if (!parts) return undefined;
  const rows: ScannedRow[] = [];
  let hasGathered = false;
  for (const [i, { first, tier, ...list }] of parts.entries()) {
    const part = other({ ...list, after: after && i === 0 ? [after[0] - first, after[1], after[2]] : undefined, take: take - rows.length });
    const isWorthGathering =
      i === 0
        ? part.share * statistics.listings < take && mayBeFew(attempt, GUESS_ERROR.usual)
        : tier !== parts[0]?.tier && mayBeFew(attempt, GUESS_ERROR.worst);
    if (isWorthGathering && !hasGathered) {
      const all = await gatherIfFew(attempt);
      if (all) return all;
      hasGathered = true;
    }
    if (rows.push(...rankedFrom(first, await readPage(part))) === take) break;
  }
  return rows;
};

/** One such part is its confirmed listings, newest first, and then its others. */
const confirmedFirst: Strategy = async ({ selection, sorting, after, take, other }) => {
  if (sorting.by !== 'merit') return undefined;
  const merit = after?.[0] ?? 0;
  const confirmed = { is: merit === 0, since: sorting.confirmedSince };
  const rows = await readQuickly(other({ selection: { confirmed, ...selection }, sorting: { by: 'newest' } }));
  return rows?.length === take ? rankedFrom(merit, rows) : undefined;
};

/** A word's nearest matches. A large place is a list of its own, newest first, and small ones are fetched together. */
const placeByPlace: Strategy = async ({ statistics, selection, sorting, after, take, share, other }) => {
  if (!('city' in sorting) || isAllIndexed(selection) || !Number.isFinite(statistics.listings)) return undefined;
  const filter = sorting.by === 'nearest' ? 'city' : 'commune';
  const shareAround = filter === 'city' ? 1 : shareOf(statistics, clausesOf({ city: [sorting.city] }));
  const expectedIn = (place: string) => (share * statistics.listings * shareOf(statistics, clausesOf({ [filter]: [place] }))) / shareAround;
  const places = placesFrom(sorting)
    .slice(after ? Math.max(0, after[0] - 1) : 0)
    .filter(Boolean);
  const rows: ScannedRow[] = [];
  for (let wanted = MARGIN * take, from = after; places[0] && rows.length < take; wanted *= MARGIN, from = undefined) {
    const group: string[] = [];
    for (let expected = 0; places[0] && expected < wanted; group.push(...places.splice(0, 1))) {
      const more = expectedIn(places[0]);
      if (group.length > 0 && more > Math.max(FEW, wanted)) break;
      expected += more;
    }
    const [only = '', ...others] = group;
    const within = { ...selection, match: [...selection.match, ...clausesOf({ [filter]: group })] };
    const part = {
      after: from,
      take: take - rows.length,
      selection: filter === 'city' && others.length === 0 ? inCity(selection, only) : within,
    };
    rows.push(...(await (others.length > 0 ? other(part).read('gather') : readPage(other({ sorting: { by: 'newest' }, ...part })))));
  }
  // No token finds the listings that name no commune.
  return filter === 'city' || rows.length === take ? rows : undefined;
};

/** A common word: the list's first rows are tested one by one, in a window that grows if too few of them match. */
const walkWindows: Strategy = async attempt => {
  const { sorting, take, shareWalked, read } = attempt;
  const [perRow, mostPerRow] = SORTING_SQL[sorting.by].windowSizes ?? [0, 0];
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
  // In a large catalogue each sampled row stands for hundreds, so the first or second is nearly always far enough.
  const pagesPerRow = statistics.listings / SAMPLE.window / take;
  for (const last of [sample[pagesPerRow > 10 ? 0 : 1], sample[SAMPLE.take - 1]]) {
    const rows = last ? await read('gatherRange', rangeUpTo(sorting, after, last)) : [];
    if (rows.length === take) return rows;
  }
};

const STRATEGIES = [
  walkShortIndex,
  walkEveryCity,
  gatherFew,
  partByPart,
  confirmedFirst,
  placeByPlace,
  walkWindows,
  gatherRecentDays,
  gatherUpToSampledPrice,
];

const readQuickly: Strategy = async attempt => {
  for (const strategy of STRATEGIES) {
    const rows = await strategy(attempt);
    if (rows) return rows;
  }
};

/** If no quicker way gives the page, every match is sorted. */
export const readPage = async (attempt: Attempt): Promise<ScannedRow[]> => (await readQuickly(attempt)) ?? attempt.read('gather');
