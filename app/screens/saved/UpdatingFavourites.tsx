import type { UpdatingListing } from '@marketplace/contract/listings/updating';
import { UpdatingNotice } from '../../components/listing/UpdatingNotice';

/** One notice a shop, since nothing tells its listings apart while they are being updated. */
export function UpdatingFavourites({ listings }: { listings: UpdatingListing[] }) {
  const shopNames = new Map(listings.map(({ shopId, shopName }) => [shopId, shopName]));
  return [...shopNames].map(([shopId, shopName]) => (
    <UpdatingNotice key={shopId} shopId={shopId} shopName={shopName} count={listings.filter(listing => listing.shopId === shopId).length} />
  ));
}
