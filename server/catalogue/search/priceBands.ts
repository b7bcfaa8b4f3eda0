import { CURRENCY_IDS, MAX_MINOR, type Currency } from '@marketplace/contract/money';
import { BANDS_PER_E } from '../../db/tables/listings';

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

export interface PriceSlice {
  /** In hundredths of a franc; `high` belongs to the next slice. */
  low: number;
  high: number;
  bands: number[];
}

/** Every price, cut into slices from the cheapest up. */
export function priceSlices(cdfPerUsd: number): PriceSlice[] {
  const slices: PriceSlice[] = [];
  const dearest = Math.max(MAX_MINOR.CDF, MAX_MINOR.USD * cdfPerUsd);
  for (let low = 0, high = FIRST_EDGE; low <= dearest; low = high, high *= SLICE_RATIO)
    slices.push({ low, high, bands: bandsOf({ CDF: [low, high], USD: [low / cdfPerUsd, high / cdfPerUsd] }) });
  return slices;
}
