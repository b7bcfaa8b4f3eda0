import { and, sql, type SQL } from 'drizzle-orm';
import { preparedByShape, selectFields, opaqueParam } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { shops } from '../../db/tables/shops';
import { cardColumns, isListingShop, type CardRow } from '../../listings/cards';
import { inPriceBands, isConfirmed, matchedSql, selectedSql, visibleSql, type SelectionShape } from './selection';
import { SORTING_SQL, type Sorting } from './sorting';

/**
 * `walk` reads a window of an ordered index, and `sample` the newest listings whatever the order. `gather` takes every match from the
 * token index, and `gatherRange` those in a first range of the order.
 */
export type Method = 'walk' | 'sample' | 'gatherRange' | 'gather';
type Shape = SelectionShape & { by: Sorting['by']; method: Method };

const cardFields = { ...cardColumns, verified: sql`(select ${shops.verified} from ${shops} where ${isListingShop})` };

/** `behind` counts the stages of the selection's `ahead` that come before the row's own. */
export type ScannedRow = CardRow & { behind: number };
const ahead = sql`(select ${opaqueParam('ahead', 'text[]')}::tsquery[])`;
const firstMet = sql`(select min(rank)::int - 1 from unnest(${ahead}) with ordinality as tier (test, rank) where ${listings.tokens} @@ test)`;
const behind = sql`2 * coalesce(${firstMet}, cardinality(${ahead})) + (not ${isConfirmed})::int`;

// Each subquery takes the table's own name, so that the same conditions read either.
function sortedRows({ by, method, ...shape }: Shape, orderBy: SQL): SQL {
  const { window, after, inRange } = SORTING_SQL[by];
  const sorted = (rows: SQL, where: SQL | undefined) => sql`select * from (${rows}) as ${listings} where ${where} order by ${orderBy}`;
  if (method === 'walk') return sorted(window(shape), selectedSql(shape));
  if (method === 'sample') return sorted(SORTING_SQL.newest.window(shape), and(selectedSql(shape), sql`(${after})`));

  // "is true" and "offset 0" stop the planner from walking an ordered index instead, which could read the whole table for one match.
  const where = and(matchedSql(shape), inPriceBands(shape), sql`(${after}) is true`, method === 'gatherRange' ? inRange : undefined);
  const matches = sql`select ctid as place, * from ${listings} where ${where} offset 0`;
  // Only the matches' places are sorted. Rows are then fetched and checked one by one, in that order, until the page is full.
  return sql`
    select ${listings}.* from (select place from (${matches}) as ${listings} order by ${orderBy} offset 0) as places,
      lateral (select * from ${listings} where ctid = place and ${visibleSql(shape)} offset 0) as ${listings}`;
}

export const readRows = preparedByShape((db, shape: Shape) => {
  const orderBy = sql.join([...(shape.ahead ? [behind] : []), SORTING_SQL[shape.by].orderBy], sql`, `);
  return selectFields<ScannedRow>(
    db,
    { ...cardFields, behind: shape.ahead ? behind : sql`0` },
    sql`from (${sortedRows(shape, orderBy)} limit ${opaqueParam('take', 'int')}) as ${listings}`
  );
});
