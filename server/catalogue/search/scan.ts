import { and, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { preparedByShape, unseen } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { shops } from '../../db/tables/shops';
import { cardColumns, isListingShop, type CardRow } from '../cards';
import { ORDER_SQL, orderValues, type Order, type Position } from './orders';
import { indexedSql, selectedSql, selectionShape, selectionValues, type Selection, type SelectionShape } from './selection';

type Shape = SelectionShape & { by: Order['by']; method: 'walk' | 'gather' };

// The subqueries below stand in for the table under its own name, which Drizzle's builder does not allow for bare columns.
const columns = Object.fromEntries(
  Object.entries(cardColumns).map(([name, column]) => [
    name,
    column === shops.verified ? sql`(select ${column} from ${shops} where ${isListingShop})` : sql`${column}`.mapWith(column),
  ])
);

const readRows = preparedByShape((db, shape: Shape) => {
  const { orderBy, after, firstRows } = ORDER_SQL[shape.by];
  const selected = selectedSql(shape);
  // "offset 0" stops the planner from walking an ordered index instead, which could read the whole table for one rare match.
  const rows =
    shape.method === 'walk'
      ? sql`select * from (${firstRows(indexedSql(shape))}) as ${listings} where ${selected}`
      : sql`select * from ${listings} where ${and(selected, sql`(${after}) is true`)} offset 0`;
  const page = sql`select * from (${rows}) as ${listings} order by ${orderBy} limit ${unseen('take', 'int')}`;
  return db
    .select({ listing: columns })
    .from(sql`(${page}) as ${listings}`)
    .orderBy(orderBy);
});

const FIRST_WINDOW = 400;
const WIDEST_WINDOW = 12_000;

export interface Scan {
  viewerId: string | null;
  selection: Selection;
  order: Order;
  after?: Position;
  take: number;
}

/**
 * The next `take` cards, in about the same time however large the table. What is common is found by walking a window of rows in the
 * list's own order; what is rare, by gathering every match from the token index and sorting. The first window tells which it is.
 */
export async function scanCards(db: Db, { viewerId, selection, order, after, take }: Scan): Promise<CardRow[]> {
  const values = { ...selectionValues(viewerId, selection), ...orderValues(order, after), take };
  const read = async (method: Shape['method'], window?: number) => {
    const rows = await readRows(db, { ...selectionShape(viewerId, selection), by: order.by, method }, { ...values, window });
    return rows.map(row => row.listing as CardRow);
  };

  const first = await read('walk', FIRST_WINDOW);
  if (first.length === take) return first;
  const likelyWindow = Math.ceil((2 * FIRST_WINDOW * take) / first.length);
  const second = likelyWindow <= WIDEST_WINDOW ? await read('walk', likelyWindow) : [];
  return second.length === take ? second : read('gather');
}
