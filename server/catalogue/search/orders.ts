import { CITIES, citiesByDistance, findCity } from '@marketplace/contract/cities';
import { CURRENCY_IDS } from '@marketplace/contract/money';
import { priceNow } from '@marketplace/contract/pricing';
import { and, sql, type SQL } from 'drizzle-orm';
import { unseen } from '../../db/prepared';
import { listings, PRICE_BANDS } from '../../db/tables/listings';
import { asPublished, type CardRow } from '../cards';
import { priceNowSql } from '../offers';
import { priceSlices } from './priceBands';
import { indexedSql, type SelectionShape } from './selection';

export type Order = { by: 'newest' } | { by: 'nearest'; city: string } | { by: 'price_asc' | 'price_desc'; cdfPerUsd: number };

/** Where a page ended: the sort's own figure (a city's rank, a price in francs), the time of publication, and the id. */
export type Position = [figure: number, publishedAt: number, id: string];

interface OrderSql {
  orderBy: SQL;
  /** The first `window` rows past the position among those that ordered indexes can pick out. */
  window(shape: SelectionShape): SQL;
  /** How many rows the first window holds for each one wanted, and the most that any window is worth. */
  windowSizes: [perRow: number, most: number];
  /** The rows past the position that pass `where`, in no order, read from the token index. */
  gather(where: SQL): SQL;
  /** The same, but it may stop after the first `take`. It reads the index many times. */
  gatherFirst?(where: SQL): SQL;
}

// "offset 0" and "is true" stop the planner from walking an ordered index instead, which could read the whole table for one match.
const gatherPast = (after: SQL) => (where: SQL) => sql`select * from ${listings} where ${where} and (${after}) is true offset 0`;

const { id, publishedAt, city, currency, priceMinor, oldPriceMinor, discountEndsAt } = listings;
const window = unseen('window', 'int');

const byTime = sql`${publishedAt} desc, ${id} desc`;
const isOlder = sql`(${publishedAt}, ${id}) < (${unseen('time', 'timestamptz')}, ${unseen('id', 'text')})`;

const newest: OrderSql = {
  orderBy: byTime,
  window: shape => sql`select * from ${listings} where ${indexedSql(shape)} and ${isOlder} order by ${byTime} limit ${window}`,
  windowSizes: [40, 8000],
  gather: gatherPast(isOlder),
};

const cities = sql`${unseen('cities', 'text[]')}::text[]`;
const lastRank = unseen('figure', 'int');
const rank = sql`array_position(${cities}, ${city})`;

const nearest: OrderSql = {
  orderBy: sql`${rank}, ${byTime}`,
  windowSizes: [20, 6000],
  gather: gatherPast(sql`${rank} > ${lastRank} or ${rank} = ${lastRank} and ${isOlder}`),
  window: shape => sql`
    select ${listings}.* from unnest(${cities}) with ordinality as place (city, rank), lateral (
      select * from ${listings} where ${indexedSql(shape)} and ${city} = place.city
        and (${publishedAt}, ${id}) < (case when place.rank = ${lastRank} then ${unseen('time', 'timestamptz')} else 'infinity' end, ${unseen('id', 'text')})
      order by ${byTime} limit ${window}
    ) as ${listings}
    where place.rank >= ${lastRank} order by place.rank limit ${window}`,
};

const francs = sql`(${priceNowSql} * case ${currency} when 'USD' then ${unseen('rate', 'float8')} else 1 end)`;

/** No index can hold today's price in francs, so four that hold a stored price are merged: two currencies, discount over or not. */
function byPrice(direction: 'asc' | 'desc'): OrderSql {
  const [way, beyond] = [sql.raw(direction), sql.raw(direction === 'asc' ? '>' : '<')];
  const orderBy = sql`${francs} ${way}, ${id} ${way}`;
  const runs = (indexed: SQL) =>
    CURRENCY_IDS.flatMap(unit =>
      [priceMinor, oldPriceMinor].map(stored => {
        const applies =
          stored === priceMinor
            ? sql`${priceNowSql} = ${priceMinor}`
            : sql`${discountEndsAt} is not null and ${priceNowSql} <> ${priceMinor}`;
        const isPast = sql`(${stored}, ${id}) ${beyond} (${unseen(`price${unit}`, 'bigint')}, ${unseen(`id${unit}`, 'text')})`;
        const where = and(indexed, sql`${currency} = ${sql.raw(`'${unit}'`)}`, applies, isPast);
        return sql`(select * from ${listings} where ${where} order by ${stored} ${way}, ${id} ${way} limit ${window})`;
      })
    );
  const gather = gatherPast(sql`(${francs}, ${id}) ${beyond} (${unseen('figure', 'float8')}, ${unseen('id', 'text')})`);
  const [slices, take] = [unseen('slices', 'text'), unseen('take', 'int')];
  const inSlice = sql`${PRICE_BANDS} && slice.bands and ${francs} >= slice.low and ${francs} < slice.high`;
  return {
    orderBy,
    window: ({ category }) =>
      sql`select * from (${sql.join(runs(indexedSql({ category })), sql` union all `)}) as ${listings} order by ${orderBy} limit ${window}`,
    windowSizes: [2, 800],
    gather,
    // Words go with prices: there may be 100,000 phones, and none among the cheapest things on sale.
    gatherFirst: where => sql`
      select ${listings}.*
      from rows from (json_to_recordset(${slices}::json) as (low float8, high float8, bands int[])) with ordinality as slice,
        lateral (select * from (${gather(sql`${where} and ${inSlice}`)}) as ${listings} order by ${orderBy} limit ${take}) as ${listings}
      order by slice.ordinality limit ${take}`,
  };
}

export const ORDER_SQL: Record<Order['by'], OrderSql> = { newest, nearest, price_asc: byPrice('asc'), price_desc: byPrice('desc') };

const citiesFrom = (cityId: string): string[] => citiesByDistance(findCity(cityId) ?? { lat: 0, lon: 0 }).map(place => place.id);

const END_OF_TIME = Date.UTC(3000);
const ABOVE_ANY_PRICE = 1e30;

/** The parameters of the order's SQL. Without a position, it starts before the first row. */
export function orderValues(order: Order, position: Position | undefined): Record<string, unknown> {
  const [figure, time, lastId] = position ?? [order.by === 'price_desc' ? ABOVE_ANY_PRICE : 0, END_OF_TIME, ''];
  const values = { figure, time: new Date(time).toISOString(), id: lastId };
  if (order.by === 'newest') return values;
  if (order.by === 'nearest') return { ...values, figure: Math.min(Math.floor(figure), CITIES.length), cities: citiesFrom(order.city) };

  const [cdf, usd] = [1, order.cdfPerUsd].map(rate => {
    const price = Math.min(figure / rate, Number.MAX_SAFE_INTEGER);
    // Between two prices of this currency there is no tie for the id to break.
    return Math.round(price) * rate === figure ? [Math.round(price), lastId] : [Math.ceil(price), ''];
  });
  return { ...values, rate: order.cdfPerUsd, priceCDF: cdf?.[0], idCDF: cdf?.[1], priceUSD: usd?.[0], idUSD: usd?.[1] };
}

/** The further parameter of `gatherFirst`. */
export function slicesFrom(order: Order, position: Position | undefined): string | undefined {
  if (!('cdfPerUsd' in order)) return undefined;
  const slices = priceSlices(order.cdfPerUsd);
  const [figure] = position ?? [];
  const ahead =
    order.by === 'price_asc'
      ? slices.filter(({ high }) => high > (figure ?? 0))
      : slices.filter(({ low }) => low <= (figure ?? Infinity)).reverse();
  return JSON.stringify(ahead);
}

export function positionOf(order: Order, cardRow: CardRow): Position {
  const row = asPublished(cardRow);
  const time = row.publishedAt?.getTime() ?? 0;
  if (order.by === 'newest') return [0, time, row.id];
  if (order.by === 'nearest') return [citiesFrom(order.city).indexOf(row.city) + 1, time, row.id];
  return [priceNow(row).priceMinor * (row.currency === 'USD' ? order.cdfPerUsd : 1), time, row.id];
}
