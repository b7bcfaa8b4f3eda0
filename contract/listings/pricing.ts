import { serverNow } from '../clock';

export interface Offer {
  priceMinor: number;
  oldPriceMinor?: number | null;
  discountEndsAt?: string | Date | null;
}

export interface PriceNow {
  priceMinor: number;
  discount: { oldPriceMinor: number; percent: number; endsAt: number | null } | null;
}

/** Rounds half up using integers. In floating point, 10,000 reduced to 8,550 (14.5%) would round to 14%. */
export const discountPercent = (oldMinor: number, minor: number): number =>
  Math.floor(((oldMinor - minor) * 200 + oldMinor) / (oldMinor * 2));

/** "−100%" would say that the item is free. */
const HIGHEST_PERCENT = 99;

/** What an item costs at `now`. Once a discount has ended, the old price is the price again. One that rounds to 0% is no deal. */
export function priceNow({ priceMinor, oldPriceMinor, discountEndsAt }: Offer, now: number = serverNow()): PriceNow {
  if (!oldPriceMinor || oldPriceMinor <= priceMinor) return { priceMinor, discount: null };
  const endsAt = discountEndsAt ? new Date(discountEndsAt).getTime() : null;
  if (endsAt !== null && endsAt <= now) return { priceMinor: oldPriceMinor, discount: null };
  const percent = Math.min(discountPercent(oldPriceMinor, priceMinor), HIGHEST_PERCENT);
  return { priceMinor, discount: percent > 0 ? { oldPriceMinor, percent, endsAt } : null };
}

export const discountBadge = (percent: number): string => `−${percent}%`;
