import { promotedOffer } from '@marketplace/contract/business/promotions';
import type { Offer } from '@marketplace/contract/listings/pricing';
import type { DraftFormState } from './useDraftForm';

export interface BuyersOffer {
  offer: Offer;
  /** The listing's running promotion. If it cannot apply to the typed price, the listing leaves it on approval. */
  promotion?: { percent: number; endsAt: Date; applies: boolean };
}

/** What buyers will be offered once the typed price is approved. */
export function buyersOffer({ draft, fields, now }: DraftFormState): BuyersOffer | undefined {
  const { priceMinor, oldPriceMinor, discountEndsAt, currency } = fields;
  if (!priceMinor) return undefined;
  const own = { priceMinor, oldPriceMinor, discountEndsAt, currency };
  const known = draft?.listing?.promotion;
  if (!known || Date.parse(known.endsAt) <= now) return { offer: own };

  const terms = { percent: known.percent, endsAt: new Date(known.endsAt) };
  const promoted = promotedOffer(own, terms, now);
  return { offer: 'offer' in promoted ? promoted.offer : own, promotion: { ...terms, applies: 'offer' in promoted } };
}
