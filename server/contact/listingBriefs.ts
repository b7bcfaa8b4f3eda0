import type { ListingBrief } from '@marketplace/contract/api/contact';
import { listings, type ListingRow } from '../db/tables/listings';
import { asPublished } from '../listings/cards';
import { offerNow } from '../listings/offers';

const { id, title, state, withdrawnAt, cover, priceMinor, currency, oldPriceMinor, discountEndsAt } = listings;
export const briefColumns = { id, title, state, withdrawnAt, cover, priceMinor, currency, oldPriceMinor, discountEndsAt };

export function presentBrief(briefRow: Pick<ListingRow, keyof typeof briefColumns>): ListingBrief {
  const row = asPublished(briefRow);
  const isGone = row.withdrawnAt !== null || row.state === 'removed';
  return {
    id: row.id,
    title: row.title,
    priceMinor: offerNow(row).priceMinor,
    currency: row.currency,
    photo: isGone ? null : row.cover,
    state: !isGone && (row.state === 'live' || row.state === 'sold') ? row.state : 'unlisted',
  };
}
