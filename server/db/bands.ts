// A GIN index cannot answer ranges, so prices and times are indexed as numbered buckets, called bands, and a range is asked for as a list
// of them. Each rule is written twice: in SQL for the index, and in JavaScript for queries. Changing one needs a migration.
import type { Currency } from '@marketplace/contract/money';
import { sql } from 'drizzle-orm';

/**
 * Each value looked up slows a query, so aligned runs of 16, 8, 4 or 2 bands are indexed too. A long range then needs only a few values.
 */
const RUN_WIDTHS = [16, 8, 4, 2, 1];
const runsOf = (band: string): string[] => RUN_WIDTHS.map(width => `${band} / ${width} * 100 + ${width}`);
const arrayOf = (values: string[]) => sql.raw(`(array[${values.join(', ')}])`);

/** A few values of `PRICE_BANDS` or `TIME_BANDS` that cover these bands and no others. */
export function runsCovering(first: number, last: number): number[] {
  const values: number[] = [];
  for (let band = first; band <= last;) {
    const width = RUN_WIDTHS.find(run => band % run === 0 && band + run - 1 <= last) ?? 1;
    values.push((band / width) * 100 + width);
    band += width;
  }
  return values;
}

const DAY_SECONDS = 24 * 3600;
/** The day of publication. */
export const TIME_BANDS = arrayOf(runsOf(`floor(date_part('epoch', published_at at time zone 'UTC') / ${DAY_SECONDS})::int`));
export const timeBandOf = (ms: number): number => Math.floor(ms / 1000 / DAY_SECONDS);

const BANDS_PER_E = 6;
/** About the same worth in both currencies, so that a range of prices is much the same bands in each. */
const BAND_UNIT: Record<Currency, number> = { CDF: 300_000, USD: 100 };
const unit = `case currency when 'USD' then ${BAND_UNIT.USD} else ${BAND_UNIT.CDF} end`;
const BANDS_OF_ROW = ['price_minor', 'coalesce(old_price_minor, price_minor)'].map(
  price => `floor(ln(${price}::float8 / ${unit} + 1) * ${BANDS_PER_E})::int`
);
/** Where the price and the old price fall on a logarithmic scale. */
export const PRICE_BANDS = arrayOf(BANDS_OF_ROW.flatMap(runsOf));

// JavaScript and PostgreSQL may round a logarithm differently.
const SLACK = 1e-9;
/** The band of a price. At a band's edge `lean` picks the lower or the higher one, so that rounding never narrows a range. */
export const priceBandOf = (minor: number, currency: Currency, lean: -1 | 1): number =>
  Math.max(0, Math.floor(Math.log(minor / BAND_UNIT[currency] + 1) * BANDS_PER_E + lean * SLACK));
