import { CURRENCY_IDS, MAX_MINOR, type Currency } from '@marketplace/contract/money';
import { ANY_TIME_BAND, BANDS_PER_E, TIME_BAND_SECONDS } from '../../db/tables/listings';

export type PriceRanges = Record<Currency, [min: number, max: number]>;

// JavaScript and PostgreSQL may round a logarithm differently.
const SLACK = 1e-9;
const bandOf = (minor: number, slack: number): number => Math.floor(Math.log(minor + 1) * BANDS_PER_E + slack);

/** The values of `PRICE_BANDS` under which prices in these ranges are indexed. */
export function bandsOf(ranges: PriceRanges): number[] {
  return CURRENCY_IDS.flatMap(unit => {
    const [min, max] = [ranges[unit][0], Math.min(ranges[unit][1], MAX_MINOR[unit])];
    const first = bandOf(min, -SLACK);
    return Array.from({ length: min > max ? 0 : bandOf(max, SLACK) - first + 1 }, (_, i) => (first + i) * 2 + (unit === 'USD' ? 1 : 0));
  });
}

// Below 500 FC there is next to nothing, so one slice does.
const FIRST_EDGE = 50_000;
const SLICE_RATIO = 1.6;

/** A stretch of a list's order, and the bands that cover it. */
export interface Slice {
  /** In hundredths of a franc or in seconds; `high` belongs to the next slice. */
  low: number;
  high: number;
  bands: number[];
}

/** Every price, cut into slices from the cheapest up. */
export function priceSlices(cdfPerUsd: number): Slice[] {
  const slices: Slice[] = [];
  const dearest = Math.max(MAX_MINOR.CDF, MAX_MINOR.USD * cdfPerUsd);
  for (let low = 0, high = FIRST_EDGE; low <= dearest; low = high, high *= SLICE_RATIO)
    slices.push({ low, high, bands: bandsOf({ CDF: [low, high], USD: [low / cdfPerUsd, high / cdfPerUsd] }) });
  return slices;
}

const WEEKS_A_SLICE = [2, 3, 8, 16, 32];

/** All time before `beforeMs`, cut into ever longer slices from the latest back. */
export function timeSlices(beforeMs: number): Slice[] {
  let end = Math.floor(beforeMs / 1000 / TIME_BAND_SECONDS) + 1;
  const recent = WEEKS_A_SLICE.map(weeks => {
    end -= weeks;
    return {
      low: end * TIME_BAND_SECONDS,
      high: (end + weeks) * TIME_BAND_SECONDS,
      bands: Array.from({ length: weeks }, (_, i) => end + i),
    };
  });
  return [...recent, { low: 0, high: end * TIME_BAND_SECONDS, bands: [ANY_TIME_BAND] }];
}
