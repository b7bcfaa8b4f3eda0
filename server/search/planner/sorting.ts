import { citiesByDistance, findCity } from '@marketplace/contract/cities';
import { communesByDistance } from '@marketplace/contract/communeCentres';
import { priceNow } from '@marketplace/contract/listings/pricing';
import { CURRENCY_IDS } from '@marketplace/contract/money';
import { and, sql, type SQL } from 'drizzle-orm';
import { PRICE_BANDS, runsCovering, TIME_BANDS, timeBandOf } from '../../db/bands';
import { opaqueParam } from '../../db/prepared';
import { listings } from '../../db/tables/listings';
import { asPublished, type CardRow } from '../../listings/cards';
import { priceNowSql } from '../../listings/offers';
import { meritValues, type MeritSorting } from './merit';
import { bandsTouched, type PriceRanges } from './priceRanges';
import { indexedSql, type SelectionShape } from './selection';
import { timeBack, type Statistics } from './statistics';

type PriceSorting = { by: 'price_asc' | 'price_desc'; cdfPerUsd: number };
/** With `beyond`, the city itself is left out. */
type PlaceSorting = { by: 'nearest'; city: string; beyond?: boolean } | { by: 'nearestCommune'; city: string; commune: string };
export type Sorting = { by: 'newest' } | MeritSorting | PlaceSorting | PriceSorting;

/** A card's row, with its rank if the list is sorted by merit. */
export type ScannedRow = CardRow & { merit: number };

/** Where a page ended: the sort's own figure (a rank by merit or place, a price in francs), the time of publication, and the id. */
export type Position = [figure: number, publishedAt: number, id: string];

interface SortingSql {
  orderBy: SQL;
  /** The first `window` rows past the position among those that ordered indexes can pick out, if any holds this order. */
  window?(shape: SelectionShape): SQL;
  /** For each row wanted: how many the first window holds, and the most that any window is worth. */
  windowSizes?: [first: number, most: number];
  /** Holds for rows past the position. */
  after: SQL;
  /** Holds for a first range of the order past the position, in a form that the token index can use. */
  inRange?: SQL;
}

const { id, publishedAt, city, commune, currency, priceMinor, oldPriceMinor, discountEndsAt } = listings;
const window = opaqueParam('window', 'int');

const rangeBands = opaqueParam('rangeBands', 'int[]');

const byTime = sql`${publishedAt} desc, ${id} desc`;
const isOlder = sql`(${publishedAt}, ${id}) < (${opaqueParam('time', 'timestamptz')}, ${opaqueParam('id', 'text')})`;

const newest: SortingSql = {
  orderBy: byTime,
  window: shape => sql`select * from ${listings} where ${indexedSql(shape)} and ${isOlder} order by ${byTime} limit ${window}`,
  windowSizes: [50, 50],
  after: isOlder,
  inRange: sql`${TIME_BANDS} && ${rangeBands}`,
};

const places = sql`${opaqueParam('places', 'text[]')}::text[]`;
const lastRank = opaqueParam('figure', 'int');

const byRank = (rank: SQL): SortingSql => ({
  orderBy: sql`${rank}, ${byTime}`,
  after: sql`${rank} > ${lastRank} or ${rank} = ${lastRank} and ${isOlder}`,
});

/** Place by place, and in each the newest first. */
function byPlace(column: SQL): SortingSql {
  const rank = sql`array_position(${places}, ${column})`;
  return {
    ...byRank(rank),
    windowSizes: [2, 20],
    window: shape => sql`
      select ${listings}.* from unnest(${places}) with ordinality as place (name, rank), lateral (
        select * from ${listings} where ${indexedSql(shape)} and ${column} = place.name
          and (${publishedAt}, ${id}) < (case when place.rank = ${lastRank} then ${opaqueParam('time', 'timestamptz')} else 'infinity' end, ${opaqueParam('id', 'text')})
        order by ${byTime} limit ${window}
      ) as ${listings}
      where place.rank >= ${lastRank} order by place.rank limit ${window}`,
  };
}

const francs = sql`(${priceNowSql} * case ${currency} when 'USD' then ${opaqueParam('rate', 'float8')} else 1 end)`;

/** No index can hold today's price in francs, so four that hold a stored price are merged: two currencies, discount over or not. */
function byPrice(direction: 'asc' | 'desc'): SortingSql {
  const [way, beyond] = [sql.raw(direction), sql.raw(direction === 'asc' ? '>' : '<')];
  const orderBy = sql`${francs} ${way}, ${id} ${way}`;
  const runs = (indexed: SQL) =>
    CURRENCY_IDS.flatMap(unit =>
      [priceMinor, oldPriceMinor].map(stored => {
        const applies =
          stored === priceMinor
            ? sql`${priceNowSql} = ${priceMinor}`
            : sql`${discountEndsAt} is not null and ${priceNowSql} <> ${priceMinor}`;
        const isPast = sql`(${stored}, ${id}) ${beyond} (${opaqueParam(`price${unit}`, 'bigint')}, ${opaqueParam(`id${unit}`, 'text')})`;
        const where = and(indexed, sql`${currency} = ${sql.raw(`'${unit}'`)}`, applies, isPast);
        return sql`(select * from ${listings} where ${where} order by ${stored} ${way}, ${id} ${way} limit ${window})`;
      })
    );
  return {
    orderBy,
    window: ({ category }) =>
      sql`select * from (${sql.join(runs(indexedSql({ category })), sql` union all `)}) as ${listings} order by ${orderBy} limit ${window}`,
    windowSizes: [2, 40],
    after: sql`(${francs}, ${id}) ${beyond} (${opaqueParam('figure', 'float8')}, ${opaqueParam('id', 'text')})`,
    inRange: sql`${PRICE_BANDS} && ${rangeBands} and ${opaqueParam('rangeEnd', 'float8')} ${beyond}= ${francs}`,
  };
}

export const SORTING_SQL: Record<Sorting['by'], SortingSql> = {
  newest,
  merit: byRank(sql`merit`),
  nearest: byPlace(sql`${city}`),
  nearestCommune: byPlace(sql`coalesce(${commune}, '')`),
  price_asc: byPrice('asc'),
  price_desc: byPrice('desc'),
};

/** A listing that names no commune follows those of its city that do. */
export const placesFrom = (sorting: PlaceSorting): string[] =>
  sorting.by === 'nearest'
    ? citiesByDistance(findCity(sorting.city) ?? { lat: 0, lon: 0 })
        .map(place => place.id)
        .slice(sorting.beyond ? 1 : 0)
    : [...communesByDistance(sorting.city, sorting.commune), ''];

const ABOVE_ANY_RANK = 1000;
const ABOVE_ANY_PRICE = 1e30;
const startOf = ({ by }: Sorting): number => (by === 'price_desc' ? ABOVE_ANY_PRICE : 0);

/** The parameters of the order's SQL. Without a position, it starts before the first row. */
export function sortingValues(sorting: Sorting, position: Position | undefined): Record<string, unknown> {
  const [figure, time, lastId] = position ?? [startOf(sorting), 0, ''];
  const values = { figure, time: position ? new Date(time).toISOString() : 'infinity', id: lastId };
  if (sorting.by === 'newest') return values;
  const rank = { figure: Math.min(Math.floor(figure), ABOVE_ANY_RANK) };
  if (sorting.by === 'merit') return Object.assign(values, rank, meritValues(sorting));
  if ('city' in sorting) return Object.assign(values, rank, { places: placesFrom(sorting) });

  const [cdf, usd] = [1, sorting.cdfPerUsd].map(rate => {
    const price = Math.min(figure / rate, Number.MAX_SAFE_INTEGER);
    // Between two prices of this currency there is no tie for the id to break.
    return Math.round(price) * rate === figure ? [Math.round(price), lastId] : [Math.ceil(price), ''];
  });
  return { ...values, rate: sorting.cdfPerUsd, priceCDF: cdf?.[0], idCDF: cdf?.[1], priceUSD: usd?.[0], idUSD: usd?.[1] };
}

// Another server's clock may be ahead of this one's.
const CLOCK_SLACK_MS = 24 * 3600 * 1000;

// Past this many values, reading every match is quicker.
const RUNS_MAX = 16;

/** The parameters of `inRange`, for the newest first: the days that hold this share of the listings, if they are few. */
export function recentRange(statistics: Statistics, position: Position | undefined, share: number) {
  const until = Math.min(position?.[1] ?? Infinity, Date.now() + CLOCK_SLACK_MS);
  const from = timeBack(statistics, until, share);
  const rangeBands = from === undefined ? [] : runsCovering(timeBandOf(from), timeBandOf(until));
  return rangeBands.length > 0 && rangeBands.length <= RUNS_MAX ? { rangeBands } : undefined;
}

/** The same for a sort by price: as far as the price of `last`. */
export function rangeUpTo(sorting: PriceSorting, position: Position | undefined, last: ScannedRow) {
  const [start, [rangeEnd]] = [position?.[0] ?? startOf(sorting), positionOf(sorting, last)];
  const [low, high] = [Math.min(start, rangeEnd), Math.max(start, rangeEnd)];
  const prices: PriceRanges = { CDF: [low, high], USD: [low / sorting.cdfPerUsd, high / sorting.cdfPerUsd] };
  return { rangeEnd, rangeBands: runsCovering(...bandsTouched(prices)) };
}

export function positionOf(sorting: Sorting, cardRow: ScannedRow): Position {
  const row = asPublished(cardRow);
  const time = row.publishedAt?.getTime() ?? 0;
  if (sorting.by === 'newest') return [0, time, row.id];
  if (sorting.by === 'merit') return [row.merit, time, row.id];
  if ('city' in sorting) return [placesFrom(sorting).indexOf(sorting.by === 'nearest' ? row.city : (row.commune ?? '')) + 1, time, row.id];
  return [priceNow(row).priceMinor * (row.currency === 'USD' ? sorting.cdfPerUsd : 1), time, row.id];
}
