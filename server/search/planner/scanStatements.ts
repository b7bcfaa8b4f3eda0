import { and, sql, type SQL } from 'drizzle-orm';
import { preparedByShape, selectFields, opaqueParam } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { shops } from '../../db/tables/shops';
import { cardColumns, isListingShop } from '../../listings/cards';
import { MERIT } from './merit';
import { inPriceBands, matchedSql, selectedSql, visibleSql, type SelectionShape } from './selection';
import { SORTING_SQL, type ScannedRow, type Sorting } from './sorting';

/**
 * `walk` reads a window of an ordered index, and `sample` the newest listings whatever the order. `gather` takes every match from the
 * token index, `gatherRange` those in a first range of the order, and `gatherSome` any `most` of them.
 */
export type Method = 'walk' | 'sample' | 'gatherRange' | 'gatherSome' | 'gather';
type Shape = SelectionShape & { by: Sorting['by']; method: Method };

const cardFields = { ...cardColumns, verified: sql`(select ${shops.verified} from ${shops} where ${isListingShop})` };

// Each subquery takes the table's own name, so that the same conditions read either.
function sortedRows({ by, method, ...shape }: Shape): SQL {
  const { orderBy, window, after, inRange } = SORTING_SQL[by];
  const among = (rows: SQL | undefined, where: SQL | undefined) => sql`select * from (${rows}) as ${listings} where ${where}`;
  if (method === 'walk') return sql`${among(window?.(shape), selectedSql(shape))} order by ${orderBy}`;
  if (method === 'sample')
    return sql`${among(SORTING_SQL.newest.window?.(shape), and(selectedSql(shape), sql`(${after})`))} order by ${orderBy}`;

  // "offset 0" stops the planner from walking an ordered index instead, which could read the whole table for one match.
  const where = and(matchedSql(shape), inPriceBands(shape), method === 'gatherRange' ? inRange : undefined);
  const all = sql`select ctid as place, ${by === 'merit' ? MERIT : sql`0`} as merit, * from ${listings} where ${where} offset 0`;
  const some = sql`${among(all, and(sql`(${after})`, visibleSql(shape)))} limit ${opaqueParam('most', 'int')}`;
  const matches = method === 'gatherSome' ? sql`select count(*) over () as gathered, * from (${some}) as ${listings}` : among(all, after);
  // Only the matches' places are sorted. Rows are then fetched and checked one by one, in that order, until the page is full.
  return sql`
    select * from (select place, merit${method === 'gatherSome' ? sql`, gathered` : undefined} from (${matches}) as ${listings} order by ${orderBy} offset 0) as places,
      lateral (select * from ${listings} where ctid = place and ${visibleSql(shape)} offset 0) as ${listings}`;
}

/** `gatherSome` also tells how many it `gathered`. */
export type ReadRow = ScannedRow & { gathered: number };

export const readRows = preparedByShape((db, shape: Shape) =>
  selectFields<ReadRow>(
    db,
    { ...cardFields, merit: shape.by === 'merit' ? sql`merit` : sql`0`, gathered: shape.method === 'gatherSome' ? sql`gathered` : sql`0` },
    sql`from (${sortedRows(shape)} limit ${opaqueParam('take', 'int')}) as ${listings}`
  )
);
