import { isDeepStrictEqual } from 'node:util';
import { stockBySize, totalOf, withSizesLeft, type Sales, type SizeCounts, type Stock } from '@marketplace/contract/listings/stock';
import { and, isNull } from 'drizzle-orm';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { revisions, type ListingRow } from '../db/tables/listings';
import { asPublished } from './cards';
import { changeListing, isRevision, revisionOf, stateAfter, type LockedListing } from './listingRows';
import { searchColumnsInStock } from './searchedSizes';

/** The new search columns, if a size has run out or come back. */
async function followSizes(ctx: Context, listing: ListingRow, sizeStock: SizeCounts | null) {
  const { id, attributes, publishedVersion } = asPublished(listing);
  if (isDeepStrictEqual(withSizesLeft(attributes, listing.sizeStock), withSizesLeft(attributes, sizeStock))) return undefined;
  return searchColumnsInStock((await revisionOf(ctx, id, publishedVersion)).content, sizeStock);
}

/** A live listing that reaches 0 is sold, and only one that sold out this way comes back with new stock. */
async function writeStock(ctx: Context, locked: LockedListing, counts: Stock & Sales): Promise<LockedListing> {
  const { listing } = locked;
  const { stock, sizeStock } = counts;
  if (Math.min(stock, ...Object.values(sizeStock ?? {})) < 0) throw new RequestError('out_of_stock');
  const sellsOut = stock === 0 && listing.state === 'live';
  const comesBack = stock > 0 && listing.state === 'sold' && listing.soldOut;
  return changeListing(ctx, locked, {
    ...counts,
    ...(await followSizes(ctx, listing, sizeStock)),
    ...(sellsOut && { state: stateAfter(listing, 'sell'), soldOut: true }),
    ...(comesBack && { state: stateAfter(listing, 'relist'), soldOut: false }),
  });
}

/** Takes an order's units (-1) or gives them back (1). Those of a size that the seller has since dropped have nowhere to return to. */
export function shiftStock(ctx: Context, locked: LockedListing, units: SizeCounts, sign: 1 | -1): Promise<LockedListing> {
  const { stock, sizeStock, unitsSold } = locked.listing;
  const delta = sign * totalOf(units);
  const sizesSold = { ...locked.listing.sizesSold };
  for (const [id, qty] of Object.entries(units)) if (id) sizesSold[id] = (sizesSold[id] ?? 0) - sign * qty;
  const left = sizeStock
    ? stockBySize(Object.keys(sizeStock), id => (sizeStock[id] ?? 0) + sign * (units[id] ?? 0))
    : { stock: stock + delta, sizeStock };
  return writeStock(ctx, locked, { ...left, unitsSold: unitsSold - delta, sizesSold });
}

/** The seller's newest count, which also replaces one left unsubmitted in the editor. */
export async function recountStock(ctx: Context, locked: LockedListing, count: Stock): Promise<LockedListing> {
  const { id, workingVersion } = locked.listing;
  await ctx.db
    .update(revisions)
    .set({ stock: null, sizeStock: null })
    .where(and(isRevision(id, workingVersion), isNull(revisions.submittedAt)));
  return writeStock(ctx, locked, count);
}
