import { CURRENCY_IDS, MAX_MINOR, type Currency } from '@marketplace/contract/money';
import { BAND_UNIT, BANDS_PER_E, TIME_BAND_SECONDS } from '../../db/tables/listings';

export type PriceRanges = Record<Currency, [min: number, max: number]>;

// JavaScript and PostgreSQL may round a logarithm differently.
const SLACK = 1e-9;
const bandOf = (minor: number, unit: Currency, slack: number): number =>
  Math.floor(Math.log(minor / BAND_UNIT[unit] + 1) * BANDS_PER_E + slack);

/** The values of `PRICE_BANDS` under which prices in these ranges are indexed. */
export function bandsOf(ranges: PriceRanges): number[] {
  return CURRENCY_IDS.flatMap(unit => {
    const [min, max] = [ranges[unit][0], Math.min(ranges[unit][1], MAX_MINOR[unit])];
    const first = bandOf(min, unit, -SLACK);
    return Array.from(
      { length: min > max ? 0 : bandOf(max, unit, SLACK) - first + 1 },
      (_, i) => (first + i) * 2 + (unit === 'USD' ? 1 : 0)
    );
  });
}

/** For prices in francs from `low` to `high`, whichever currency they are set in. */
export const bandsOfFrancs = (low: number, high: number, cdfPerUsd: number): number[] =>
  bandsOf({ CDF: [low, high], USD: [low / cdfPerUsd, high / cdfPerUsd] });

const weekOf = (ms: number): number => Math.floor(ms / 1000 / TIME_BAND_SECONDS);

/** The values of `TIME_BANDS` from one time to a later one. */
export const weeksBetween = (from: number, until: number): number[] =>
  Array.from({ length: weekOf(until) - weekOf(from) + 1 }, (_, back) => weekOf(until) - back);
