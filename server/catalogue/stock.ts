import type { Context } from '../http/context';
import { Refusal } from '../http/refusal';
import { changeListing, stateAfter, type LockedListing } from './listingRows';

/** Adds or takes units. A live listing that reaches 0 is sold, and only one that sold out this way comes back with new stock. */
export function shiftStock(ctx: Context, locked: LockedListing, delta: number): Promise<LockedListing> {
  const { listing } = locked;
  const stock = listing.stock + delta;
  if (stock < 0) throw new Refusal('out_of_stock');
  const sellsOut = stock === 0 && listing.state === 'live';
  const comesBack = stock > 0 && listing.state === 'sold' && listing.soldOut;
  return changeListing(ctx, locked, {
    stock,
    ...(sellsOut && { state: stateAfter(listing, 'sell'), soldOut: true }),
    ...(comesBack && { state: stateAfter(listing, 'relist'), soldOut: false }),
  });
}
