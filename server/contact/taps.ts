import type { ReceivedTap, SentTap } from '@marketplace/contract/api/contact';
import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import { keyedHash, type Context } from '../core/context';
import { found } from '../core/errors';
import { pageByTime } from '../core/paging';
import { consumeRateLimit, DAY } from '../core/rateLimits';
import type { Visitor } from '../core/visitors';
import { users } from '../db/tables/accounts';
import { taps } from '../db/tables/contact';
import { listings } from '../db/tables/listings';
import { contactedShops, shops } from '../db/tables/shops';
import { shopOpenTo } from '../listings/visibility';
import { countVisit, shopOfListing, visitedShopColumns, type Visit } from '../listings/visits';
import { findOwnShop, isShopOwner } from '../shops/queries';
import { briefColumns, presentBrief } from './listingBriefs';

type Tap = SentTap & Visitor & { isBeforeApp?: boolean };

function timeOf({ at }: Tap): Date {
  const now = Date.now();
  return new Date(at ? Math.min(now, Math.max(Date.parse(at), now - LIMITS.lateTapDays * DAY * 1000)) : now);
}

/** A buyer who calls again in the afternoon is shown to the seller again, and still counts once. */
async function recordTap(ctx: Context, tap: Tap, shop: Visit['shop'], listingId: string | null): Promise<void> {
  const { viewerId: userId, channel, isBeforeApp = false } = tap;
  const visit: Visit = { visitor: { ...tap, isBeforeApp }, shop, listingId, counter: `${channel}Taps`, at: timeOf(tap) };
  await countVisit(ctx, visit, {
    againAfterSeconds: LIMITS.repeatedTapMinutes * 60,
    async write(tx) {
      if (userId) {
        await consumeRateLimit(tx, `taps:${keyedHash(tx, userId, shop.id)}`, LIMITS.tapsPerAccountPerShopPerDay, DAY);
        await tx.db.insert(contactedShops).values({ userId, shopId: shop.id }).onConflictDoNothing();
      }
      await tx.db.insert(taps).values({ shopId: shop.id, listingId, channel, createdAt: visit.at });
      await announce(tx, CHANGES.tap(shop));
    },
  });
}

export const tapListing = async (ctx: Context, listingId: string, tap: Tap): Promise<void> =>
  recordTap(ctx, tap, await shopOfListing(ctx, tap.viewerId, listingId), listingId);

export async function tapShop(ctx: Context, shopId: string, tap: Tap): Promise<void> {
  const [shop] = await ctx.db
    .select(visitedShopColumns)
    .from(shops)
    .innerJoin(users, isShopOwner)
    .where(and(eq(shops.id, shopId), shopOpenTo(tap.viewerId, shops.id)));
  await recordTap(ctx, tap, found(shop), null);
}

export async function receivedTaps(ctx: Context, userId: string, query: PageQuery): Promise<Page<ReceivedTap>> {
  const pager = pageByTime('newest', taps.createdAt, taps.id, query);
  const shop = await findOwnShop(ctx, userId);
  const rows = await ctx.db
    .select({ id: taps.id, channel: taps.channel, createdAt: taps.createdAt, listing: briefColumns })
    .from(taps)
    .leftJoin(listings, eq(listings.id, taps.listingId))
    .where(and(eq(taps.shopId, shop?.id ?? ''), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    row => [row.createdAt, row.id],
    row => ({ ...row, createdAt: row.createdAt.toISOString(), listing: row.listing && presentBrief(row.listing) })
  );
}
