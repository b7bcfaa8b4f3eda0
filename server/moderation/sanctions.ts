import { CHANGES } from '@marketplace/contract/changes';
import type { ListingState } from '@marketplace/contract/listings/listingStates';
import type { ReportReason } from '@marketplace/contract/moderation/reporting';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { numberHash } from '../accounts/numberHashes';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { theRow } from '../db/database';
import { users } from '../db/tables/accounts';
import { services } from '../db/tables/business';
import { revisions } from '../db/tables/listings';
import { formerShopDetails, removedPhotos, suspendedNumbers, type DecisionRow } from '../db/tables/reports';
import { shops, type ShopRow } from '../db/tables/shops';
import { changeListing, stateAfter, type LockedListing } from '../listings/listingRows';
import { forgetRemoval, forgetSuspension, rememberRemoval, rememberSuspension } from '../screening/sanctionMarks';
import { warnBuyers } from './buyerWarnings';
import { refuseOwnShop } from './caseRows';
import { keepPhotos, namedShop, subjectOf } from './evidence';
import { logDecision } from './log';
import { tellSeller } from './sellerDecisions';

/** Remembers the photos and text of every version, since the one that was reported may have been replaced. */
export async function removeListing(ctx: Context, locked: LockedListing, caseId: string, modNote: string | null): Promise<void> {
  const listingId = locked.listing.id;
  await changeListing(ctx, locked, { state: stateAfter(locked.listing, 'remove'), modNote });
  const versions = await ctx.db
    .select({ content: revisions.content })
    .from(revisions)
    .where(and(eq(revisions.listingId, listingId), isNotNull(revisions.submittedAt)));
  const keys = [...new Set(versions.flatMap(({ content }) => content.photos.map(({ key }) => key)))];
  if (keys.length) await ctx.db.insert(removedPhotos).values(keys.map(key => ({ listingId, caseId, key })));
  await rememberRemoval(ctx, locked.listing);
  await keepPhotos(ctx, keys);
}

/** Gives the state that it is now in. Orders may have changed the stock meanwhile. */
export async function restoreListing(ctx: Context, locked: LockedListing, formerState: ListingState): Promise<ListingState> {
  const { id, stock, soldOut } = locked.listing;
  const followsStock = formerState === 'live' || (formerState === 'sold' && soldOut);
  const set = followsStock ? ({ state: stock > 0 ? 'live' : 'sold', soldOut: stock < 1 } as const) : { state: formerState };
  await changeListing(ctx, locked, { ...set, modNote: null });
  await ctx.db.delete(removedPhotos).where(eq(removedPhotos.listingId, id));
  await forgetRemoval(ctx, locked.listing);
  return set.state;
}

/** False if the shop was suspended already. */
export async function suspendShop(ctx: Context, shopId: string, reason: ReportReason | null): Promise<boolean> {
  const [shop] = await ctx.db
    .update(shops)
    .set({ suspendedAt: new Date(), suspendedFor: reason })
    .where(and(eq(shops.id, shopId), isNull(shops.suspendedAt)))
    .returning();
  if (!shop) return false;
  const owner = theRow(await ctx.db.select().from(users).where(eq(users.id, shop.ownerId)));
  const former = await ctx.db.select().from(formerShopDetails).where(eq(formerShopDetails.shopId, shopId));
  const shown = [shop, ...former].flatMap(details => [details.callPhone ?? [], details.whatsappPhone ?? []].flat());
  const signIn = shop.ownerNumberHash ?? numberHash(ctx, owner.phone);
  const hashes = new Set([signIn, ...shown.map(phone => numberHash(ctx, phone))]);
  const rows = [...hashes].map(hash => ({ shopId, hash, isSignIn: hash === signIn }));
  await ctx.db.insert(suspendedNumbers).values(rows);
  await rememberSuspension(ctx, shop);
  await announce(ctx, CHANGES.shopStanding());
  return true;
}

/** Suspends a shop because `cause` suspended its owner's account, or the shop that its owner had before. */
export async function suspendAlongWith(ctx: Context, cause: DecisionRow, shopId: string): Promise<void> {
  const { id: causeId, moderatorId, caseId, reason, message } = cause;
  const subject = await subjectOf(ctx, { targetType: 'shop', targetId: shopId });
  refuseOwnShop(subject.shop, moderatorId);
  if (!(await suspendShop(ctx, shopId, reason))) return;
  const decision = await logDecision(ctx, {
    ...namedShop(subject),
    causeId,
    moderatorId,
    caseId,
    reason,
    message,
    action: 'suspend',
    sellerTold: true,
  });
  await tellSeller(ctx, subject.shop, decision);
  await warnBuyers(ctx, subject.shop, decision);
}

export async function reinstateShop(ctx: Context, shopId: string): Promise<void> {
  await ctx.db.update(shops).set({ suspendedAt: null, suspendedFor: null }).where(eq(shops.id, shopId));
  await ctx.db.delete(suspendedNumbers).where(eq(suspendedNumbers.shopId, shopId));
  await forgetSuspension(ctx, shopId);
  await announce(ctx, CHANGES.shopStanding());
}

/** Call it once the shop is locked by its suspension, since its owner may have just opened another. */
export async function suspendSuccessor(ctx: Context, cause: DecisionRow, shopId: string): Promise<void> {
  const { successorId } = (await subjectOf(ctx, { targetType: 'shop', targetId: shopId })).shop;
  if (successorId) await suspendAlongWith(ctx, cause, successorId);
}

/** False if it was so already. */
export async function setServiceOffered(ctx: Context, shop: ShopRow, id: string, isOffered: boolean): Promise<boolean> {
  const changed = await ctx.db
    .update(services)
    .set({ withdrawnAt: isOffered ? null : new Date() })
    .where(and(eq(services.id, id), (isOffered ? isNotNull : isNull)(services.withdrawnAt)))
    .returning({ id: services.id });
  await announce(ctx, CHANGES.service(shop));
  return changed.length > 0;
}
