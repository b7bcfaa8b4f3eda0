export interface Offer {
  priceMinor: number;
  oldPriceMinor?: number | null;
  discountEndsAt?: string | Date | null;
}

export interface PriceNow {
  priceMinor: number;
  discount: { oldPriceMinor: number; percent: number; endsAt: number | null } | null;
}

/** Rounds half up in integers: floating point makes 14 of 10,000 to 8,550. */
export const discountPercent = (oldMinor: number, minor: number): number =>
  Math.floor(((oldMinor - minor) * 200 + oldMinor) / (oldMinor * 2));

/** What an item costs at `now`. Once a discount has ended, the old price is the price again. */
export function priceNow({ priceMinor, oldPriceMinor, discountEndsAt }: Offer, now: number = Date.now()): PriceNow {
  if (!oldPriceMinor || oldPriceMinor <= priceMinor) return { priceMinor, discount: null };
  const endsAt = discountEndsAt ? new Date(discountEndsAt).getTime() : null;
  if (endsAt !== null && endsAt <= now) return { priceMinor: oldPriceMinor, discount: null };
  return { priceMinor, discount: { oldPriceMinor, percent: discountPercent(oldPriceMinor, priceMinor), endsAt } };
}

export const discountBadge = (percent: number): string => `−${percent}%`;
