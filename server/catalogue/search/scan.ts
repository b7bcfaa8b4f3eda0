import { and, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { preparedByShape, selectFields, unseen } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { shops } from '../../db/tables/shops';
import { cardColumns, isListingShop, type CardRow } from '../cards';
import { ORDER_SQL, orderValues, recentStretch, stretchUpTo, type Order, type Position } from './orders';
import { inPriceBands, selectedSql, selectionShape, selectionValues, type Selection, type SelectionShape } from './selection';

type Method = 'walk' | 'sample' | 'gatherStretch' | 'gather';
type Shape = SelectionShape & { by: Order['by']; method: Method };

const cardFields = { ...cardColumns, verified: sql`(select ${shops.verified} from ${shops} where ${isListingShop})` };

/** `behind` is set on the rows that do not match the selection's `ahead`. */
export type ScannedRow = CardRow & { behind: boolean };
const isBehind = sql`not ${listings.tokens} @@ ${unseen('ahead', 'tsquery')}`;

// Each subquery takes the table's own name, so that the same conditions read either.
function rowsBy({ by, method, ...shape }: Shape): SQL {
  const { window, after, inStretch } = ORDER_SQL[by];
  const selected = selectedSql(shape);
  if (method === 'walk') return sql`select * from (${window(shape)}) as ${listings} where ${selected}`;
  if (method === 'sample') return sql`select * from (${ORDER_SQL.newest.window(shape)}) as ${listings} where ${selected} and ${after}`;
  // "is true" and "offset 0" stop the planner from walking an ordered index instead, which could read the whole table for one match.
  const where = and(selected, inPriceBands(shape), sql`(${after}) is true`, method === 'gatherStretch' ? inStretch : undefined);
  return sql`select * from ${listings} where ${where} offset 0`;
}

const readRows = preparedByShape((db, shape: Shape) => {
  const orderBy = sql.join([...(shape.ahead ? [isBehind] : []), ORDER_SQL[shape.by].orderBy], sql`, `);
  const page = sql`select * from (${rowsBy(shape)}) as ${listings} order by ${orderBy} limit ${unseen('take', 'int')}`;
  return selectFields<ScannedRow>(
    db,
    { ...cardFields, behind: shape.ahead ? isBehind : sql`false` },
    sql`from (${page}) as ${listings} order by ${orderBy}`
  );
});

const SAMPLE = { window: 3000, take: 4, time: 'infinity' };

export interface Scan {
  viewerId: string | null;
  selection: Selection;
  order: Order;
  after?: Position;
  take: number;
}

/**
 * The next `take` cards, in about the same time however large the table. What is common is found by walking a window of rows in the
 * list's own order; what is rare, by gathering every match from the token index and sorting; what lies between, by gathering the
 * matches of a first stretch of the order. Each way gives the start of the same list, so a full page from any of them is right.
 */
export async function scanCards(db: Db, { viewerId, selection, order, after, take }: Scan): Promise<ScannedRow[]> {
  const values = { ...selectionValues(viewerId, selection), ...orderValues(order, after), take };
  const read = (method: Method, more?: object) =>
    readRows(db, { ...selectionShape(viewerId, selection), by: order.by, method }, { ...values, ...more });

  if (selection.rare) return read('gather');

  const [perRow, widest] = ORDER_SQL[order.by].windowSizes;
  const first = await read('walk', { window: perRow * take });
  if (first.length === take) return first;
  const window = Math.ceil((2 * perRow * take * take) / first.length);
  const second = window <= widest ? await read('walk', { window }) : [];
  if (second.length === take) return second;

  async function stretches(): Promise<object[]> {
    if (order.by === 'newest') return [recentStretch(after)];
    if (order.by === 'nearest') return [];
    // Words go with prices: there may be 100,000 phones, and none among the cheapest things on sale. The newest show where they start.
    const sample = await read('sample', SAMPLE);
    // In a large catalogue each sampled row stands for hundreds, so the first is usually far enough.
    return [sample[0], sample[SAMPLE.take - 1]].flatMap(last => (last ? stretchUpTo(order, after, last) : []));
  }
  for (const stretch of await stretches()) {
    const rows = await read('gatherStretch', stretch);
    if (rows.length === take) return rows;
  }
  return read('gather');
}
