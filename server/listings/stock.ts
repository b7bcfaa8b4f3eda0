import { and, isNull } from 'drizzle-orm';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { revisions } from '../db/tables/listings';
import { changeListing, isRevision, stateAfter, type LockedListing } from './listingRows';

/** A live listing that reaches 0 is sold, and only one that sold out this way comes back with new stock. */
function writeStock(ctx: Context, locked: LockedListing, stock: number, unitsSold: number): Promise<LockedListing> {
  const { listing } = locked;
  if (stock < 0) throw new RequestError('out_of_stock');
  const sellsOut = stock === 0 && listing.state === 'live';
  const comesBack = stock > 0 && listing.state === 'sold' && listing.soldOut;
  return changeListing(ctx, locked, {
    stock,
    unitsSold,
    ...(sellsOut && { state: stateAfter(listing, 'sell'), soldOut: true }),
    ...(comesBack && { state: stateAfter(listing, 'relist'), soldOut: false }),
  });
}

/** Takes units for an order or, with a positive `delta`, gives them back. */
export const shiftStock = (ctx: Context, locked: LockedListing, delta: number): Promise<LockedListing> =>
  writeStock(ctx, locked, locked.listing.stock + delta, locked.listing.unitsSold - delta);

/** The seller's newest count, which also replaces one left unsubmitted in the editor. */
export async function recountStock(ctx: Context, locked: LockedListing, stock: number): Promise<LockedListing> {
  const { id, workingVersion, unitsSold } = locked.listing;
  await ctx.db
    .update(revisions)
    .set({ stock: null })
    .where(and(isRevision(id, workingVersion), isNull(revisions.submittedAt)));
  return writeStock(ctx, locked, stock, unitsSold);
}
