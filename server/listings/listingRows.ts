import { CHANGES } from '@marketplace/contract/changes';
import { isPublicState, listingStateAfter, type ListingAction, type ListingState } from '@marketplace/contract/listings/listingStates';
import { fitToSizes, lessSales, stockOf, type Sales, type Stock } from '@marketplace/contract/listings/stock';
import { and, eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { theRow } from '../db/database';
import { listings, revisions, type ListingRow, type RevisionRow } from '../db/tables/listings';
import { shops, type ShopRow } from '../db/tables/shops';
import { tokensOfChange } from '../search/indexing/tokens';
import { isListingShop } from './cards';

export interface LockedListing {
  listing: ListingRow;
  shop: ShopRow;
}

/** Every change to a listing starts here, inside a transaction. */
export async function lockListing(ctx: Context, id: string): Promise<LockedListing> {
  const rows = await ctx.db
    .select({ listing: listings, shop: shops })
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(eq(listings.id, id))
    .for('no key update', { of: listings });
  return found(rows[0]);
}

export async function lockOwnListing(ctx: Context, userId: string, id: string): Promise<LockedListing> {
  const locked = await lockListing(ctx, id);
  return found(locked.shop.ownerId === userId && !locked.listing.withdrawnAt ? locked : undefined);
}

export function stateAfter({ state }: ListingRow, action: ListingAction): ListingState {
  const next = listingStateAfter(state, action);
  if (!next) throw new RequestError('wrong_state');
  return next;
}

const STOCK_COLUMNS = ['stock', 'sizeStock', 'unitsSold', 'sizesSold'];

/** Writes the change and tells whoever shows this listing: public caches, the seller's devices, the moderators' queue. */
export async function changeListing(ctx: Context, { listing, shop }: LockedListing, set: Partial<ListingRow>): Promise<LockedListing> {
  const changed = theRow(
    await ctx.db
      .update(listings)
      .set({ ...set, updatedAt: new Date() })
      .where(eq(listings.id, listing.id))
      .returning()
  );
  const states = [listing.state, changed.state];
  const subject = { id: listing.id, shop };
  await announce(ctx, CHANGES.ownListing(subject));
  if (states.includes('pending')) await announce(ctx, CHANGES.moderation());
  if (states.some(isPublicState)) {
    const isOnlyStock = Object.keys(set).every(column => STOCK_COLUMNS.includes(column));
    if (isOnlyStock) await announce(ctx, CHANGES.stock(subject));
    else await announce(ctx, CHANGES.publishedListing(subject), { tokens: tokensOfChange(listing.tokens, changed.tokens) });
  }
  return { listing: changed, shop };
}

export const isRevision = (listingId: string, version: number) => and(eq(revisions.listingId, listingId), eq(revisions.version, version));

export async function revisionOf(ctx: Context, listingId: string, version: number): Promise<RevisionRow> {
  return theRow(await ctx.db.select().from(revisions).where(isRevision(listingId, version)));
}

/** The count typed into an unsubmitted revision less what has sold since, or else the listing's own. */
export function stockWith(listing: Pick<ListingRow, keyof Stock | keyof Sales>, revision: RevisionRow): Stock {
  const own = stockOf(listing);
  if (revision.submittedAt) return own;
  const { stock, sizeStock } = revision;
  return fitToSizes(stock === null ? own : lessSales({ stock, sizeStock }, revision, listing), revision.content);
}

/** Correcting a sold listing does not put it on sale. Submitting one unasked does, as does new `stock` for one that ran out. */
export const staysSold = ({ state, markedSold, soldOut }: Pick<ListingRow, 'state' | 'markedSold' | 'soldOut'>, stock: number): boolean =>
  (state === 'needs_fix' || state === 'pending') && (markedSold || (soldOut && stock === 0));
