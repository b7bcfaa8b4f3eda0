import { amountProblem, SMALLEST_MINOR, type Currency } from '../money';
import { plainNumberText } from '../text';

export const REPRICE_PERCENT_MAX = 90;

// Rounding must move a price by less than both of these.
const SHARE_OF_CHANGE = 0.2;
const SHARE_OF_PRICE = 0.02;

/** Reads "10", "7,5" or "10 %". A sign, if one was typed, comes apart from the size. */
export function readPercent(typed: string): { size: number; sign?: 1 | -1 } | undefined {
  const [, sign, figure] = /^([-+−–])?(\d{1,3}(?:[.,]\d{1,2})?)%?$/.exec(plainNumberText(typed).replace(/\s/g, '')) ?? [];
  const size = Number(figure?.replace(',', '.'));
  if (!(size > 0 && size <= REPRICE_PERCENT_MAX)) return undefined;
  return sign ? { size, sign: sign === '+' ? 1 : -1 } : { size };
}

/** The roundest amount that is close to `percent` more, or less if it is negative: 15,000 FC and 7% give 16,000 FC. */
export function movedAmount(minor: number, currency: Currency, percent: number): number {
  const exact = (minor * (100 + percent)) / 100;
  const slack = Math.min(Math.abs(exact - minor) * SHARE_OF_CHANGE, exact * SHARE_OF_PRICE);
  const nearest = (step: number) => Math.round(exact / step) * step;
  let roundest = nearest(SMALLEST_MINOR[currency]);
  for (let unit = SMALLEST_MINOR[currency]; unit <= exact; unit *= 10) {
    for (const rounded of [nearest(unit * 5), nearest(unit * 10)]) if (Math.abs(rounded - exact) < slack) roundest = rounded;
  }
  return roundest;
}

export interface Prices {
  priceMinor: number;
  oldPriceMinor: number | null;
}

/** A crossed-out price moves too, so a deal stays one. Undefined if the price would not change, or could not be asked. */
export function repriced(own: Prices & { currency: Currency }, percent: number): Prices | undefined {
  const priceMinor = movedAmount(own.priceMinor, own.currency, percent);
  if (priceMinor === own.priceMinor || amountProblem(priceMinor, own.currency)) return undefined;
  const old = movedAmount(own.oldPriceMinor ?? 0, own.currency, percent);
  return { priceMinor, oldPriceMinor: old > priceMinor && !amountProblem(old, own.currency) ? old : null };
}
