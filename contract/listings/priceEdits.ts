import { priceNow, type Offer } from './pricing';

export const offerOf = ({ priceMinor, oldPriceMinor, discountEndsAt }: Offer): Offer => ({ priceMinor, oldPriceMinor, discountEndsAt });

/**
 * Whether what buyers would pay is within `percent` of what they pay under the `reviewed` offer. A crossed-out price may rise no further
 * either: it would show a false discount, and is the price once that ends.
 */
export function isWithinBound(reviewed: Offer, asked: Offer, percent: number): boolean {
  const before = priceNow(reviewed).priceMinor;
  const highest = Math.max(before, reviewed.oldPriceMinor ?? 0);
  return (
    Math.abs(priceNow(asked).priceMinor - before) * 100 <= before * percent && (asked.oldPriceMinor ?? 0) * 100 <= highest * (100 + percent)
  );
}
