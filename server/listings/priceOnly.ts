import { isDeepStrictEqual } from 'node:util';
import type { ListingContent } from '@marketplace/contract/api/listingFields';
import { BLANK_LISTING } from '@marketplace/contract/listings/listingRules';
import type { Context } from '../core/context';
import type { ListingRow } from '../db/tables/listings';
import { revisionOf } from './listingRows';

// A revision stored by an earlier release lacks the fields added since.
const withoutPrices = (content: ListingContent) => ({
  ...BLANK_LISTING,
  ...content,
  priceMinor: null,
  oldPriceMinor: null,
  discountEndsAt: null,
});

/** False too for a listing that a moderator has taken off show, whose whole content is in question. */
export async function changesOnlyPrice(ctx: Context, listing: ListingRow, content: ListingContent): Promise<boolean> {
  const wasLive = listing.state === 'live' || (listing.state === 'pending' && listing.priceOnly);
  if (!wasLive || !listing.publishedVersion) return false;
  const published = await revisionOf(ctx, listing.id, listing.publishedVersion);
  return isDeepStrictEqual(withoutPrices(published.content), withoutPrices(content));
}
