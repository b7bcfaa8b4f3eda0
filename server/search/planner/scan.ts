import type { Db } from '../../db/database';
import { clausesOf } from '../filters';
import { readRows, type Method, type ScannedRow } from './scanStatements';
import { excludedBy, parametersOf, type Selection } from './selection';
import { sortingValues, type Sorting, type Position } from './sorting';
import { statisticsOf, shareOf, type Statistics } from './statistics';
import { STRATEGIES, type Attempt } from './strategies';

export interface Scan {
  viewerId: string | null;
  selection: Selection;
  sorting: Sorting;
  after?: Position;
  take: number;
}

// Sorting this many rows costs about what one more statement would.
const FEW = 200;

/** The share of all listings that the selection is likely to hold, before its prices narrow it. */
function shareSelected(statistics: Statistics, selection: Selection): number {
  const { match } = selection;
  const share = shareOf(statistics, match);
  const shown = excludedBy(selection).map(clauses => shareOf(statistics, [...match, ...clauses]));
  return Math.max(share - Math.max(0, ...shown), share / 10);
}

/** The share of all listings that the order's indexes pick out for the selection. Those by price hold only the category. */
function shareIndexed(statistics: Statistics, { indexed = {} }: Selection, sorting: Sorting): number {
  const held = Object.entries('cdfPerUsd' in sorting ? { category: indexed.category } : indexed);
  return shareOf(
    statistics,
    held.flatMap(([filter, value]) => (value ? clausesOf({ [filter]: [value] }) : []))
  );
}

/** Whether it is quickest to fetch every match and sort them. */
export const isFew = (statistics: Statistics, selection: Selection): boolean =>
  !!selection.rare || shareSelected(statistics, selection) * statistics.listings <= FEW;

/** The next `take` cards, in about the same time however large the table. If no quicker way gives them, every match is sorted. */
export async function scanCards(db: Db, scan: Scan): Promise<ScannedRow[]> {
  const { viewerId, selection, sorting, after, take } = scan;
  const statistics = await statisticsOf(db);
  function read(method: Method, parameters?: object) {
    const { shape, values } = parametersOf(
      statistics,
      viewerId,
      selection,
      method === 'walk' || method === 'sample' ? 'ordered' : 'tokens'
    );
    return readRows(db, { ...shape, by: sorting.by, method }, { ...values, ...sortingValues(sorting, after), take, ...parameters });
  }
  const attempt: Attempt = {
    ...scan,
    statistics,
    share: shareSelected(statistics, selection),
    shareWalked: shareIndexed(statistics, selection, sorting),
    isFew: isFew(statistics, selection),
    read,
    readOther: (other, order) => scanCards(db, { ...scan, selection: other, sorting: order }),
  };
  for (const strategy of STRATEGIES) {
    const rows = await strategy(attempt);
    if (rows) return rows;
  }
  return read('gather');
}
