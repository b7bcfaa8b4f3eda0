import { and, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { preparedByShape, unseen } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { shops } from '../../db/tables/shops';
import { cardColumns, isListingShop, type CardRow } from '../cards';
import { ORDER_SQL, orderValues, slicesFrom, type Order, type Position } from './orders';
import { inPriceBands, selectedSql, selectionShape, selectionValues, type Selection, type SelectionShape } from './selection';

type Shape = SelectionShape & { by: Order['by']; method: 'walk' | 'gather' | 'gatherBySlice' };

// The subqueries below stand in for the table under its own name, which Drizzle's builder does not allow for bare columns.
const columns = Object.fromEntries(
  Object.entries(cardColumns).map(([name, column]) => [
    name,
    column === shops.verified ? sql`(select ${column} from ${shops} where ${isListingShop})` : sql`${column}`.mapWith(column),
  ])
);

const wanted = unseen('take', 'int');

function rowsBy({ by, method, ...shape }: Shape): SQL {
  const { orderBy, window, after, inSlice } = ORDER_SQL[by];
  if (method === 'walk') return sql`select * from (${window(shape)}) as ${listings} where ${selectedSql(shape)}`;

  // "is true" and "offset 0" stop the planner from walking an ordered index instead, which could read the whole table for one match.
  const where = and(selectedSql(shape), inPriceBands(shape), sql`(${after}) is true`);
  if (method === 'gather') return sql`select * from ${listings} where ${where} offset 0`;
  return sql`
    select ${listings}.*
    from rows from (json_to_recordset(${unseen('slices', 'text')}::json) as (low float8, high float8, bands int[])) with ordinality as slice,
      lateral (
        select * from (select * from ${listings} where ${where} and ${inSlice} offset 0) as ${listings} order by ${orderBy} limit ${wanted}
      ) as ${listings}
    order by slice.ordinality limit ${wanted}`;
}

const readRows = preparedByShape((db, shape: Shape) => {
  const { orderBy } = ORDER_SQL[shape.by];
  const page = sql`select * from (${rowsBy(shape)}) as ${listings} order by ${orderBy} limit ${wanted}`;
  return db
    .select({ listing: columns })
    .from(sql`(${page}) as ${listings}`)
    .orderBy(orderBy);
});

export interface Scan {
  viewerId: string | null;
  selection: Selection;
  order: Order;
  after?: Position;
  take: number;
}

/**
 * The next `take` cards, in about the same time however large the table. What is common is found by walking a window of rows in the
 * list's own order; what is rare, by gathering every match from the token index and sorting; what lies between, by gathering one
 * slice of the order after another until the page is full.
 */
export async function scanCards(db: Db, { viewerId, selection, order, after, take }: Scan): Promise<CardRow[]> {
  const values = { ...selectionValues(viewerId, selection), ...orderValues(order, after), take };
  const read = async (method: Shape['method'], more?: object) => {
    const rows = await readRows(db, { ...selectionShape(viewerId, selection), by: order.by, method }, { ...values, ...more });
    return rows.map(row => row.listing as CardRow);
  };

  if (selection.rare) return read('gather');

  const [perRow, widest] = ORDER_SQL[order.by].windowSizes;
  const first = await read('walk', { window: perRow * take });
  if (first.length === take) return first;
  const window = Math.ceil((2 * perRow * take * take) / first.length);
  const second = window <= widest ? await read('walk', { window }) : [];
  if (second.length === take) return second;
  const slices = slicesFrom(order, after);
  return slices ? read('gatherBySlice', { slices: JSON.stringify(slices) }) : read('gather');
}
