import { CITIES, citiesByDistance, findCity } from '@marketplace/contract/cities';
import { CURRENCY_IDS } from '@marketplace/contract/money';
import { priceNow } from '@marketplace/contract/pricing';
import { and, sql, type SQL } from 'drizzle-orm';
import { unseen } from '../../db/prepared';
import { listings, PRICE_BANDS, TIME_BANDS } from '../../db/tables/listings';
import { asPublished, type CardRow } from '../cards';
import { priceNowSql } from '../offers';
import { priceSlices, timeSlices, type Slice } from './bands';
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
  /** Holds for rows past the position. */
  after: SQL;
  /** For an order that can be cut into slices: holds for the rows of `slice`. */
  inSlice?: SQL;
}

const { id, publishedAt, city, currency, priceMinor, oldPriceMinor, discountEndsAt } = listings;
const window = unseen('window', 'int');

const byTime = sql`${publishedAt} desc, ${id} desc`;
const isOlder = sql`(${publishedAt}, ${id}) < (${unseen('time', 'timestamptz')}, ${unseen('id', 'text')})`;

const newest: OrderSql = {
  orderBy: byTime,
  window: shape => sql`select * from ${listings} where ${indexedSql(shape)} and ${isOlder} order by ${byTime} limit ${window}`,
  windowSizes: [20, 2000],
  after: isOlder,
  inSlice: sql`${TIME_BANDS} && slice.bands and (${publishedAt} >= to_timestamp(slice.low) and ${publishedAt} < to_timestamp(slice.high)) is true`,
};

const cities = sql`${unseen('cities', 'text[]')}::text[]`;
const lastRank = unseen('figure', 'int');
const rank = sql`array_position(${cities}, ${city})`;

const nearest: OrderSql = {
  orderBy: sql`${rank}, ${byTime}`,
  windowSizes: [20, 6000],
  after: sql`${rank} > ${lastRank} or ${rank} = ${lastRank} and ${isOlder}`,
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
  return {
    orderBy,
    window: ({ category }) =>
      sql`select * from (${sql.join(runs(indexedSql({ category })), sql` union all `)}) as ${listings} order by ${orderBy} limit ${window}`,
    windowSizes: [2, 800],
    after: sql`(${francs}, ${id}) ${beyond} (${unseen('figure', 'float8')}, ${unseen('id', 'text')})`,
    inSlice: sql`${PRICE_BANDS} && slice.bands and ${francs} >= slice.low and ${francs} < slice.high`,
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

// Another server's clock may be ahead of this one's.
const CLOCK_SLACK_MS = 24 * 3600 * 1000;

/** The slices that lie ahead, in the list's order. */
export function slicesFrom(order: Order, position: Position | undefined): Slice[] | undefined {
  const [figure, time = Infinity] = position ?? [];
  if (order.by === 'nearest') return undefined;
  if (order.by === 'newest') return timeSlices(Math.min(time, Date.now() + CLOCK_SLACK_MS));
  const slices = priceSlices(order.cdfPerUsd);
  if (order.by === 'price_asc') return slices.filter(({ high }) => high > (figure ?? 0));
  return slices.filter(({ low }) => low <= (figure ?? Infinity)).reverse();
}

export function positionOf(order: Order, cardRow: CardRow): Position {
  const row = asPublished(cardRow);
  const time = row.publishedAt?.getTime() ?? 0;
  if (order.by === 'newest') return [0, time, row.id];
  if (order.by === 'nearest') return [citiesFrom(order.city).indexOf(row.city) + 1, time, row.id];
  return [priceNow(row).priceMinor * (row.currency === 'USD' ? order.cdfPerUsd : 1), time, row.id];
}
