import type { Db } from '../../db/database';
import { clausesOf } from '../filters';
import { readRows, type Method } from './scanStatements';
import { excludedBy, parametersOf, type Selection } from './selection';
import { sortingValues, type ScannedRow, type Sorting } from './sorting';
import { statisticsOf, shareOf, shareSelected, type Statistics } from './statistics';
import { readPage, type Attempt, type Scan } from './strategies';

/** The share of all listings that the order's indexes pick out for the selection. Those by price hold only the category. */
function shareIndexed(statistics: Statistics, { indexed = {} }: Selection, sorting: Sorting): number {
  const held = Object.entries('cdfPerUsd' in sorting ? { category: indexed.category } : indexed);
  return shareOf(
    statistics,
    held.flatMap(([filter, value]) => (value ? clausesOf({ [filter]: [value] }) : []))
  );
}

function attemptAt(db: Db, statistics: Statistics, scan: Scan): Attempt {
  const { viewerId, selection, sorting, after, take } = scan;
  function read(method: Method, parameters?: object) {
    const access = method === 'walk' || method === 'sample' ? 'ordered' : 'tokens';
    const { shape, values } = parametersOf(statistics, viewerId, selection, access);
    // Object.assign is used because in Node 20 each field added after a spread is slow.
    return readRows(
      db,
      Object.assign(shape, { by: sorting.by, method }),
      Object.assign(values, sortingValues(sorting, after), { take }, parameters)
    );
  }
  return {
    statistics,
    selection,
    sorting,
    after,
    take,
    share: shareSelected(statistics, selection.match, excludedBy(selection)),
    shareWalked: shareIndexed(statistics, selection, sorting),
    read,
    other: changes => attemptAt(db, statistics, { ...scan, ...changes }),
  };
}

/** The next `take` cards, in about the same time however large the table. */
export const scanCards = async (db: Db, scan: Scan): Promise<ScannedRow[]> => readPage(attemptAt(db, await statisticsOf(db), scan));
