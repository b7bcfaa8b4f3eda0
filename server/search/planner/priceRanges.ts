import { CURRENCY_IDS, MAX_MINOR, type Currency } from '@marketplace/contract/money';
import { priceBandOf } from '../../db/bands';

export type PriceRanges = Record<Currency, [min: number, max: number]>;

/** The price bands that these ranges touch. If they hold no price, the first is past the last. */
export function bandsTouched(ranges: PriceRanges): [first: number, last: number] {
  const spans = CURRENCY_IDS.flatMap(unit => {
    const [min, max] = [ranges[unit][0], Math.min(ranges[unit][1], MAX_MINOR[unit])];
    return min > max ? [] : { first: priceBandOf(min, unit, -1), last: priceBandOf(max, unit, 1) };
  });
  return [Math.min(...spans.map(span => span.first)), Math.max(...spans.map(span => span.last))];
}
