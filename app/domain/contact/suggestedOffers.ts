import { amountProblem, type Currency } from '@marketplace/contract/money';

const SHARES_OF_PRICE = [0.95, 0.9, 0.8];

/** Round amounts a little under the price, as people would say them: two figures, then zeros. */
export function suggestedOffers(priceMinor: number, currency: Currency): number[] {
  const rounded = SHARES_OF_PRICE.map(share => Number((priceMinor * share).toPrecision(2)));
  return [...new Set(rounded)].filter(minor => minor < priceMinor && Number.isInteger(minor) && !amountProblem(minor, currency));
}
