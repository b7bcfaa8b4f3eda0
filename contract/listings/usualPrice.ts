import type { PriceGuide, UsualPrice } from '../api/prices';
import type { Language } from '../language';
import { inFrancs, priceText, type Currency } from '../money';

/** The usual price, if the guide has one. */
export function usualPriceIn({ count, lowMinor, typicalMinor, highMinor, currency }: PriceGuide): UsualPrice | undefined {
  return lowMinor && typicalMinor && highMinor && currency ? { count, lowMinor, typicalMinor, highMinor, currency } : undefined;
}

/** Measured from both the median and the range's end, so that goods whose prices vary widely have more room. */
export function farFromUsual(priceMinor: number, { lowMinor, typicalMinor, highMinor }: UsualPrice): 'below' | 'above' | undefined {
  if (priceMinor <= typicalMinor * 0.5 && priceMinor <= lowMinor * 0.6) return 'below';
  return priceMinor >= typicalMinor * 4 && priceMinor >= highMinor * 3 ? 'above' : undefined;
}

/** Given a rate, a range in dollars is followed by the same in francs. */
export function rangeText({ lowMinor, highMinor, currency }: UsualPrice, language: Language, cdfPerUsd?: number): string {
  const ends = [...new Set([lowMinor, highMinor])];
  const range = (amounts: number[], unit: Currency) => amounts.map(minor => priceText(minor, unit, language)).join('\u00A0– ');
  if (currency === 'CDF' || !cdfPerUsd) return range(ends, currency);
  const francs = ends.map(minor => inFrancs(minor, currency, cdfPerUsd));
  return `${range(ends, currency)} (≈\u00A0${range(francs, 'CDF')})`;
}
