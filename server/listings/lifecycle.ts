import { CHANGES } from '@marketplace/contract/changes';
import { submitProblems } from '@marketplace/contract/listings/listingRules';
import { eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { refuseProblems, refuseStale } from '../core/errors';
import { listings, revisions } from '../db/tables/listings';
import { refuseSuspended } from '../shops/queries';
import { saveDraft, type ListingChange } from './drafts';
import { changeListing, isRevision, lockOwnListing, revisionOf, stateAfter, staysSold, stockWith, type LockedListing } from './listingRows';
import { changesOnlyPrice } from './priceOnly';
import { listPhotos, placeInQueue } from './reviewQueue';

async function sendToReview(ctx: Context, locked: LockedListing): Promise<void> {
  const { listing, shop } = locked;
  const state = stateAfter(listing, 'submit');
  refuseSuspended(shop);
  const working = await revisionOf(ctx, listing.id, listing.workingVersion);
  // Nothing new to review: this is a repeat of a submission whose reply was lost.
  if (working.submittedAt && listing.state !== 'needs_fix') return;

  const { stock, sizeStock } = stockWith(listing, working);
  const isSold = staysSold(listing, stock);
  refuseProblems(submitProblems({ ...working.content, stock }, isSold));
  const priceOnly = await changesOnlyPrice(ctx, listing, working.content);
  const queuedAt = await placeInQueue(ctx, { ...listing, priceOnly });
  await listPhotos(ctx, working);
  const submittedAt = new Date();
  if (!working.submittedAt) await ctx.db.update(revisions).set({ submittedAt }).where(isRevision(listing.id, working.version));
  const forSale = !isSold && { soldOut: false, markedSold: false };
  await changeListing(ctx, locked, {
    state,
    stock,
    sizeStock,
    submittedAt,
    queuedAt,
    priceOnly,
    submittedVersion: working.version,
    modNote: null,
    ...forSale,
  });
}

export const submitListing = (ctx: Context, userId: string, id: string, version?: number): Promise<void> =>
  transaction(ctx, async tx => {
    const locked = await lockOwnListing(tx, userId, id);
    refuseStale(version, locked.listing.workingVersion);
    await sendToReview(tx, locked);
  });

/** A save that others will see: a listing that is published or under review goes (back) to the moderators. */
export const editListing = (ctx: Context, userId: string, id: string, change: ListingChange): Promise<void> =>
  transaction(ctx, async tx => {
    const saved = await saveDraft(tx, userId, id, change);
    if (stateAfter(saved.listing, 'edit') === 'pending') await sendToReview(tx, saved);
  });

export const markSold = (ctx: Context, userId: string, id: string): Promise<void> =>
  transaction(ctx, async tx => {
    const locked = await lockOwnListing(tx, userId, id);
    await changeListing(tx, locked, { state: stateAfter(locked.listing, 'sell'), soldOut: false, markedSold: true });
  });

export const undoSold = (ctx: Context, userId: string, id: string): Promise<void> =>
  transaction(ctx, async tx => {
    const locked = await lockOwnListing(tx, userId, id);
    const state = stateAfter(locked.listing, 'relist');
    refuseSuspended(locked.shop);
    if (locked.listing.stock < 1) refuseProblems({ stock: 'too_small' });
    await changeListing(tx, locked, { state, markedSold: false });
  });

/** What was never submitted is deleted. Anything else is only hidden, since orders and reports may point at it. */
export const withdrawListing = (ctx: Context, userId: string, id: string): Promise<void> =>
  transaction(ctx, async tx => {
    const locked = await lockOwnListing(tx, userId, id);
    if (locked.listing.submittedVersion) return void (await changeListing(tx, locked, { withdrawnAt: new Date() }));
    await tx.db.delete(listings).where(eq(listings.id, id));
    await announce(tx, CHANGES.ownListing({ id, shop: locked.shop }));
  });
