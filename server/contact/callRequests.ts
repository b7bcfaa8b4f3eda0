import type { CallRequest } from '@marketplace/contract/api/contact';
import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { keyByNumber } from '../core/dailyLimits';
import { found, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { consumeRateLimit, DAY } from '../core/rateLimits';
import { users, type UserRow } from '../db/tables/accounts';
import { callRequests } from '../db/tables/contact';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { daysAgo } from '../db/times';
import { isListingShop } from '../listings/cards';
import { shopOpenTo, visibleTo } from '../listings/visibility';
import { notify } from '../notices/notify';
import { findOwnShop } from '../shops/queries';
import { checkBuyerAccepted } from '../shops/refusedBuyers';
import { briefColumns, presentBrief } from './listingBriefs';

/** Asking again within a day changes nothing, so a repeat after a lost reply neither counts nor tells the seller twice. */
export async function requestCall(ctx: Context, user: UserRow, listingId: string): Promise<void> {
  if (user.suspensionId) throw new RequestError('account_suspended');
  const [row] = await ctx.db
    .select({ listing: briefColumns, shop: shops })
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(and(eq(listings.id, listingId), visibleTo(user.id, 'lookup')));
  const { listing, shop } = found(row);
  if (shop.ownerId === user.id) throw new RequestError('own_shop');
  // A shop that shows no number has chosen not to deal by phone.
  if (listing.state !== 'live' || !(shop.callPhone || shop.whatsappPhone)) throw new RequestError('wrong_state');
  await checkBuyerAccepted(ctx, shop.id, user.id);

  const [made] = await ctx.db
    .insert(callRequests)
    .values({ userId: user.id, shopId: shop.id, listingId })
    .onConflictDoUpdate({
      target: [callRequests.listingId, callRequests.userId],
      set: { createdAt: new Date() },
      setWhere: lt(callRequests.createdAt, daysAgo(1)),
    })
    .returning();
  if (!made) return;
  await consumeRateLimit(ctx, keyByNumber(ctx, 'call-requests', user), LIMITS.callRequestsPerDay, DAY);
  await consumeRateLimit(ctx, keyByNumber(ctx, `call-requests to ${shop.id}`, user), LIMITS.callRequestsPerShopPerDay, DAY);
  await notify(ctx, shop.ownerId, { type: 'call.requested', listingId, title: presentBrief(listing).title });
  await announce(ctx, CHANGES.callRequest(shop));
}

export async function withdrawCallRequest(ctx: Context, userId: string, listingId: string): Promise<void> {
  const [request] = await ctx.db
    .delete(callRequests)
    .where(and(eq(callRequests.userId, userId), eq(callRequests.listingId, listingId)))
    .returning();
  const [shop] = request ? await ctx.db.select().from(shops).where(eq(shops.id, request.shopId)) : [];
  if (shop) await announce(ctx, CHANGES.callRequest(shop));
}

export async function clearCallRequest(ctx: Context, sellerId: string, id: string): Promise<void> {
  const shop = found(await findOwnShop(ctx, sellerId));
  const [request] = await ctx.db
    .delete(callRequests)
    .where(and(eq(callRequests.id, id), eq(callRequests.shopId, shop.id)))
    .returning();
  found(request);
  await announce(ctx, CHANGES.callRequest(shop));
}

/** A number is withheld once its owner has blocked the shop, or either of them is suspended. */
export async function waitingCallRequests(ctx: Context, sellerId: string, query: PageQuery): Promise<Page<CallRequest>> {
  const { id, userId, shopId, createdAt } = callRequests;
  const pager = pageByTime('newest', createdAt, id, query);
  const shop = await findOwnShop(ctx, sellerId);
  const isStanding = and(gt(createdAt, daysAgo(LIMITS.callRequestDays)), isNull(users.suspensionId), shopOpenTo(userId, shopId));
  const rows = await ctx.db
    .select({ id, createdAt, name: users.name, phone: users.phone, listing: briefColumns })
    .from(callRequests)
    .innerJoin(users, eq(users.id, userId))
    .innerJoin(listings, eq(listings.id, callRequests.listingId))
    .where(and(eq(shopId, shop?.id ?? ''), isStanding, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    row => [row.createdAt, row.id],
    row => ({ ...row, createdAt: row.createdAt.toISOString(), listing: presentBrief(row.listing) })
  );
}
