import { and, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { preparedByShape, selectFields, unseen } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { shops } from '../../db/tables/shops';
import { cardColumns, isListingShop, type CardRow } from '../cards';
import { censusOf, shareOf, type Census } from './census';
import { needsOf } from './filters';
import { ORDER_SQL, orderValues, recentStretch, stretchUpTo, type Order, type Position } from './orders';
import { inPriceBands, matchedSql, parametersOf, selectedSql, visibleSql, type Selection, type SelectionShape } from './selection';

type Method = 'walk' | 'sample' | 'gatherStretch' | 'gather';
type Shape = SelectionShape & { by: Order['by']; method: Method };

const cardFields = { ...cardColumns, verified: sql`(select ${shops.verified} from ${shops} where ${isListingShop})` };

/** `behind` is set on the rows that do not match the selection's `ahead`. */
export type ScannedRow = CardRow & { behind: boolean };
const isBehind = sql`not ${listings.tokens} @@ ${unseen('ahead', 'tsquery')}`;

// Each subquery takes the table's own name, so that the same conditions read either.
function sortedRows({ by, method, ...shape }: Shape, orderBy: SQL): SQL {
  const { window, after, inStretch } = ORDER_SQL[by];
  const sorted = (rows: SQL, where: SQL | undefined) => sql`select * from (${rows}) as ${listings} where ${where} order by ${orderBy}`;
  if (method === 'walk') return sorted(window(shape), selectedSql(shape));
  if (method === 'sample') return sorted(ORDER_SQL.newest.window(shape), and(selectedSql(shape), sql`(${after})`));

  // "is true" and "offset 0" stop the planner from walking an ordered index instead, which could read the whole table for one match.
  const where = and(matchedSql(shape), inPriceBands(shape), sql`(${after}) is true`, method === 'gatherStretch' ? inStretch : undefined);
  const matches = sql`select ctid as place, * from ${listings} where ${where} offset 0`;
  // Only the matches' places are sorted. Rows are then fetched and checked one by one, in that order, until the page is full.
  return sql`
    select ${listings}.* from (select place from (${matches}) as ${listings} order by ${orderBy} offset 0) as places,
      lateral (select * from ${listings} where ctid = place and ${visibleSql(shape)} offset 0) as ${listings}`;
}

const readRows = preparedByShape((db, shape: Shape) => {
  const orderBy = sql.join([...(shape.ahead ? [isBehind] : []), ORDER_SQL[shape.by].orderBy], sql`, `);
  return selectFields<ScannedRow>(
    db,
    { ...cardFields, behind: shape.ahead ? isBehind : sql`false` },
    sql`from (${sortedRows(shape, orderBy)} limit ${unseen('take', 'int')}) as ${listings}`
  );
});

const SAMPLE = { window: 3000, take: 6, time: 'infinity' };

export interface Scan {
  viewerId: string | null;
  selection: Selection;
  order: Order;
  after?: Position;
  take: number;
}

// Sorting this many rows costs about what one more statement would.
const FEW = 200;
/** Every estimate is rough, so a stretch is chosen to hold this many times the rows wanted. */
const MARGIN = 2.5;
const WALK_MARGIN = 1.5;
const ONE_WEEK_AT_LEAST = 0.02;

/** The share of all listings that the selection is likely to hold, before its prices narrow it. */
function shareSelected(census: Census, { match, unless = [] }: Selection): number {
  const share = shareOf(census, match);
  return unless.length > 0 ? Math.max(share - shareOf(census, [...match, ...unless]), share / 10) : share;
}

/** Whether it is quickest to fetch every match and sort them. */
export const isFew = (census: Census, selection: Selection): boolean =>
  !!selection.rare || shareSelected(census, selection) * census.listings <= FEW;

/**
 * The next `take` cards, in about the same time however large the table. What is common is found by walking a window of rows in the
 * list's own order; what is rare, by gathering every match from the token index and sorting; what lies between, by gathering the
 * matches of a first stretch of the order. Each way gives the start of the same list, so a full page from any of them is right.
 */
export async function scanCards(db: Db, { viewerId, selection, order, after, take }: Scan): Promise<ScannedRow[]> {
  const census = await censusOf(db);
  const { shape, values } = parametersOf(census, viewerId, selection);
  Object.assign(values, orderValues(order, after), { take });
  const read = (method: Method, more?: object) =>
    readRows(db, Object.assign({ by: order.by, method }, shape), more ? Object.assign({}, values, more) : values);
  if (isFew(census, selection)) return read('gather');

  const { city, category } = selection;
  const shareWalked = shareOf(census, needsOf({ ...(city && { city: [city] }), ...(category && { category: [category] }) }));
  let share = shareSelected(census, selection);

  const [perRow, mostPerRow] = ORDER_SQL[order.by].windowSizes;
  let window = share * mostPerRow >= shareWalked * WALK_MARGIN ? perRow * take : Infinity;
  while (window <= mostPerRow * take) {
    const rows = await read('walk', { window });
    if (rows.length === take) return rows;
    if (order.by === 'newest') share = Math.min(share, (shareWalked * (rows.length || 1)) / window);
    window = Math.ceil((window * MARGIN * take) / rows.length);
  }

  if (order.by === 'newest') {
    let part = (MARGIN * take) / (share * census.listings);
    for (let stretch; (stretch = recentStretch(census, after, part));) {
      const rows = await read('gatherStretch', stretch);
      if (rows.length === take) return rows;
      part = (Math.max(part, ONE_WEEK_AT_LEAST) * MARGIN * take) / (rows.length || 1);
    }
  } else if (order.by !== 'nearest' && share * census.listings > SAMPLE.window) {
    // Words go with prices: there may be 100,000 phones, and none among the cheapest things on sale. The newest show where they start.
    const sample = await read('sample', SAMPLE);
    // In a large catalogue each sampled row stands for hundreds, so the second is nearly always far enough.
    for (const last of [sample[1], sample[SAMPLE.take - 1]]) {
      const rows = last ? await read('gatherStretch', stretchUpTo(order, after, last)) : [];
      if (rows.length === take) return rows;
    }
  }
  return read('gather');
}
