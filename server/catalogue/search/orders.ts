import { CITIES, citiesByDistance, findCity } from '@marketplace/contract/cities';
import { CURRENCY_IDS } from '@marketplace/contract/money';
import { priceNow } from '@marketplace/contract/pricing';
import { and, sql, type SQL } from 'drizzle-orm';
import { PRICE_BANDS, runsCovering, TIME_BANDS, timeBandOf } from '../../db/bands';
import { unseen } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { asPublished, type CardRow } from '../cards';
import { priceNowSql } from '../offers';
import { timeBack, type Census } from './census';
import { bandsTouched, type PriceRanges } from './priceRanges';
import { indexedSql, type SelectionShape } from './selection';

type PriceOrder = { by: 'price_asc' | 'price_desc'; cdfPerUsd: number };
export type Order = { by: 'newest' } | { by: 'nearest'; city: string } | PriceOrder;

/** Where a page ended: the sort's own figure (a city's rank, a price in francs), the time of publication, and the id. */
export type Position = [figure: number, publishedAt: number, id: string];

interface OrderSql {
  orderBy: SQL;
  /** The first `window` rows past the position among those that ordered indexes can pick out. */
  window(shape: SelectionShape): SQL;
  /** For each row wanted: how many the first window holds, and the most that any window is worth. */
  windowSizes: [first: number, most: number];
  /** Holds for rows past the position. */
  after: SQL;
  /** Holds for a first stretch of the order past the position, in a form that the token index can use. */
  inStretch?: SQL;
}

const { id, publishedAt, city, currency, priceMinor, oldPriceMinor, discountEndsAt } = listings;
const window = unseen('window', 'int');

const stretchBands = unseen('stretchBands', 'int[]');

const byTime = sql`${publishedAt} desc, ${id} desc`;
const isOlder = sql`(${publishedAt}, ${id}) < (${unseen('time', 'timestamptz')}, ${unseen('id', 'text')})`;

const newest: OrderSql = {
  orderBy: byTime,
  window: shape => sql`select * from ${listings} where ${indexedSql(shape)} and ${isOlder} order by ${byTime} limit ${window}`,
  windowSizes: [50, 50],
  after: isOlder,
  inStretch: sql`${TIME_BANDS} && ${stretchBands}`,
};

const cities = sql`${unseen('cities', 'text[]')}::text[]`;
const lastRank = unseen('figure', 'int');
const rank = sql`array_position(${cities}, ${city})`;

const nearest: OrderSql = {
  orderBy: sql`${rank}, ${byTime}`,
  windowSizes: [20, 280],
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
    windowSizes: [2, 40],
    after: sql`(${francs}, ${id}) ${beyond} (${unseen('figure', 'float8')}, ${unseen('id', 'text')})`,
    inStretch: sql`${PRICE_BANDS} && ${stretchBands} and ${unseen('stretchEnd', 'float8')} ${beyond}= ${francs}`,
  };
}

export const ORDER_SQL: Record<Order['by'], OrderSql> = { newest, nearest, price_asc: byPrice('asc'), price_desc: byPrice('desc') };

const citiesFrom = (cityId: string): string[] => citiesByDistance(findCity(cityId) ?? { lat: 0, lon: 0 }).map(place => place.id);

const ABOVE_ANY_PRICE = 1e30;
const startOf = ({ by }: Order): number => (by === 'price_desc' ? ABOVE_ANY_PRICE : 0);

/** The parameters of the order's SQL. Without a position, it starts before the first row. */
export function orderValues(order: Order, position: Position | undefined): Record<string, unknown> {
  const [figure, time, lastId] = position ?? [startOf(order), 0, ''];
  const values = { figure, time: position ? new Date(time).toISOString() : 'infinity', id: lastId };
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

// Past this many values, reading every match is quicker.
const RUNS_MAX = 16;

/** The parameters of `inStretch`, for the newest first: the days that hold this share of the listings, if they are few. */
export function recentStretch(census: Census, position: Position | undefined, share: number) {
  const until = Math.min(position?.[1] ?? Infinity, Date.now() + CLOCK_SLACK_MS);
  const from = timeBack(census, until, share);
  const stretchBands = from === undefined ? [] : runsCovering(timeBandOf(from), timeBandOf(until));
  return stretchBands.length > 0 && stretchBands.length <= RUNS_MAX ? { stretchBands } : undefined;
}

/** The same for a sort by price: as far as the price of `last`. */
export function stretchUpTo(order: PriceOrder, position: Position | undefined, last: CardRow) {
  const [start, [stretchEnd]] = [position?.[0] ?? startOf(order), positionOf(order, last)];
  const [low, high] = [Math.min(start, stretchEnd), Math.max(start, stretchEnd)];
  const prices: PriceRanges = { CDF: [low, high], USD: [low / order.cdfPerUsd, high / order.cdfPerUsd] };
  return { prices, stretchEnd, stretchBands: runsCovering(...bandsTouched(prices)) };
}

export function positionOf(order: Order, cardRow: CardRow): Position {
  const row = asPublished(cardRow);
  const time = row.publishedAt?.getTime() ?? 0;
  if (order.by === 'newest') return [0, time, row.id];
  if (order.by === 'nearest') return [citiesFrom(order.city).indexOf(row.city) + 1, time, row.id];
  return [priceNow(row).priceMinor * (row.currency === 'USD' ? order.cdfPerUsd : 1), time, row.id];
}
