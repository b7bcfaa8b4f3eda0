import { serverNow } from '../clock';
import { priceNow, type Offer } from '../listings/pricing';
import { SMALLEST_MINOR, type Currency } from '../money';

export interface PromotionTerms {
  percent: number;
  endsAt: Date;
}

export interface PromotedOffer {
  priceMinor: number;
  oldPriceMinor: number;
  discountEndsAt: Date;
}

/**
 * Takes the percentage off today's price. The old price is set to what the item will cost when the promotion ends, so `priceNow` restores
 * it at that moment without any job running. An offer has one end date, so an item whose own discount ends later cannot take part.
 */
export function promotedOffer(
  own: Offer & { currency: Currency },
  { percent, endsAt }: PromotionTerms,
  now: number = serverNow()
): { offer: PromotedOffer } | { problem: 'discount_ends_later' | 'too_small' } {
  const afterwards = priceNow(own, endsAt.getTime());
  if (afterwards.priceMinor !== priceNow(own, Infinity).priceMinor) return { problem: 'discount_ends_later' };

  const today = priceNow(own, now).priceMinor;
  const step = SMALLEST_MINOR[own.currency];
  const priceMinor = Math.floor(((today / step) * (100 - percent) + 50) / 100) * step;
  if (priceMinor === 0 || priceMinor >= today) return { problem: 'too_small' };
  return { offer: { priceMinor, oldPriceMinor: afterwards.priceMinor, discountEndsAt: endsAt } };
}
