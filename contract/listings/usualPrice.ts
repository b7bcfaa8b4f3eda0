import type { PriceGuide, UsualPrice } from '../api/prices';
import type { Language } from '../language';
import { priceText } from '../money';

/** The usual price, if the guide has one. */
export function usualPriceIn({ count, lowMinor, typicalMinor, highMinor, currency }: PriceGuide): UsualPrice | undefined {
  return lowMinor && typicalMinor && highMinor && currency ? { count, lowMinor, typicalMinor, highMinor, currency } : undefined;
}

/** Measured from both the median and the range's end, so that goods whose prices vary widely have more room. */
export function farFromUsual(priceMinor: number, { lowMinor, typicalMinor, highMinor }: UsualPrice): 'below' | 'above' | undefined {
  if (priceMinor <= typicalMinor * 0.5 && priceMinor <= lowMinor * 0.6) return 'below';
  return priceMinor >= typicalMinor * 4 && priceMinor >= highMinor * 3 ? 'above' : undefined;
}

export const rangeText = ({ lowMinor, highMinor, currency }: UsualPrice, language: Language): string =>
  [...new Set([lowMinor, highMinor])].map(minor => priceText(minor, currency, language)).join('\u00A0– ');
