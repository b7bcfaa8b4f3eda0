import type { ListingContent } from '@marketplace/contract/api/listingFields';
import type { SizeCounts } from '@marketplace/contract/listings/stock';
import type { Context } from '../core/context';
import { theRow } from '../db/database';
import { revisions, type ListingRow } from '../db/tables/listings';
import { learnWords } from '../search/indexing/knownWords';
import { recordPublication, recordRepricing } from './events';
import { changeListing, isRevision, stateAfter, type LockedListing } from './listingRows';
import { offerOnApproval } from './promotedOffers';
import { searchColumnsInStock } from './searchedSizes';

/** The fields that lists and search read from the listing's own row. */
export function publishedColumns(content: ListingContent, sizeStock: SizeCounts | null = null) {
  const { title, category, kind, attributes, condition, colour, priceMinor, currency, oldPriceMinor, deliveryFeeMinor, city, commune } =
    content;
  return {
    ...{ title, category, kind, attributes, condition, colour, priceMinor, currency, oldPriceMinor, deliveryFeeMinor, city, commune },
    brand: content.brand,
    colourGroup: content.colourGroup ?? null,
    deliveryMode: content.deliveryMode,
    discountEndsAt: content.discountEndsAt ? new Date(content.discountEndsAt) : null,
    cover: content.photos[0],
    ...searchColumnsInStock(content, sizeStock),
  } satisfies Partial<ListingRow>;
}

/** Shows buyers the submitted revision `version`. */
export async function publishRevision(ctx: Context, locked: LockedListing, version: number): Promise<LockedListing> {
  const { listing } = locked;
  const approvedState = stateAfter(listing, 'approve');
  const now = new Date();
  const { content } = theRow(await ctx.db.update(revisions).set({ approvedAt: now }).where(isRevision(listing.id, version)).returning());
  await (listing.publishedAt ? recordRepricing(ctx, [listing.id]) : recordPublication(ctx, listing.id));
  // A price brings no new word, and locking the words of many listings in one transaction could deadlock.
  if (!listing.priceOnly) await learnWords(ctx, [content]);
  // A payment begun before the edit may have taken the last unit meanwhile.
  const soldOut = listing.stock < 1 && !listing.markedSold;
  return changeListing(ctx, locked, {
    ...publishedColumns(content, listing.sizeStock),
    ...(await offerOnApproval(ctx, listing.id, content)),
    state: soldOut || listing.markedSold ? 'sold' : approvedState,
    soldOut,
    modNote: null,
    priceOnly: false,
    reviewedOffer: null,
    publishedVersion: version,
    publishedAt: listing.publishedAt ?? now,
  });
}
