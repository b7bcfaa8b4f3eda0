import type { Listing, ListingCard } from '@marketplace/contract/api/listings';
import type { Shop } from '@marketplace/contract/api/shops';
import type { ListingSnapshot } from '../../repositories/contactBook';

/** Whom to reach, and about what. Without an item, the message is about the shop. */
export interface ContactTarget {
  shopId: string;
  shopName?: string;
  item?: ListingSnapshot;
  /** As the buyer reads it. */
  size?: string;
  /** The shop's address, and which numbers it has, so that the right buttons show before the numbers arrive. */
  profile?: Pick<Shop, 'handle' | 'hasCallPhone' | 'hasWhatsappPhone'>;
  /** Sold, or not public. */
  closed?: boolean;
}

export const shopTarget = (shop: Shop): ContactTarget => ({ shopId: shop.id, shopName: shop.name, profile: shop });

/** The listing screen opens from a card, and has the whole listing a moment later. */
export function listingTarget(item: Listing | ListingCard, size?: string): ContactTarget & { item: ListingSnapshot } {
  const { id, version, shopId, title, priceMinor, currency, oldPriceMinor, discountEndsAt } = item;
  const snapshot = { id, version, shopId, title, priceMinor: priceMinor ?? 0, currency, oldPriceMinor, discountEndsAt };
  return 'state' in item
    ? { ...shopTarget(item.shop), size, item: { ...snapshot, photo: item.photos[0] }, closed: item.state !== 'live' }
    : { shopId, size, item: { ...snapshot, photo: item.photo }, closed: item.sold };
}
