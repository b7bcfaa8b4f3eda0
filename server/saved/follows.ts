import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Shop } from '@marketplace/contract/api/shops';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, sql } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { users } from '../db/tables/accounts';
import { follows, shops } from '../db/tables/shops';
import { shopOpenTo } from '../listings/visibility';
import { isShopOwner, presentShop, shopProfileColumns } from '../shops/queries';

const seenBy = (userId: string) => and(eq(follows.userId, userId), shopOpenTo(userId, follows.shopId));

export async function followedIds(ctx: Context, userId: string): Promise<string[]> {
  return (await ctx.db.select({ id: follows.shopId }).from(follows).where(seenBy(userId))).map(({ id }) => id);
}

export async function followedShops(ctx: Context, userId: string, query: PageQuery): Promise<Page<Shop>> {
  const pager = pageByTime('newest', follows.createdAt, follows.shopId, query);
  const rows = await ctx.db
    .select({ ...shopProfileColumns, followedAt: follows.createdAt })
    .from(follows)
    .innerJoin(shops, eq(shops.id, follows.shopId))
    .innerJoin(users, isShopOwner)
    .where(and(seenBy(userId), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(rows, row => [row.followedAt, row.shop.id], presentShop);
}

async function countFollower(tx: Context, userId: string, shopId: string, change: 1 | -1): Promise<void> {
  await tx.db
    .update(shops)
    .set({ followerCount: sql`${shops.followerCount} + ${change}` })
    .where(eq(shops.id, shopId));
  await announce(tx, CHANGES.follow({ userId, shopId }));
}

export async function follow(ctx: Context, userId: string, shopId: string): Promise<void> {
  const [shop] = await ctx.db
    .select({ ownerId: shops.ownerId })
    .from(shops)
    .where(and(eq(shops.id, shopId), shopOpenTo(userId, sql`${shopId}`)));
  if (found(shop).ownerId === userId) throw new RequestError('own_shop');
  const followed = await followedIds(ctx, userId);
  if (followed.includes(shopId)) return;
  if (followed.length >= LIMITS.follows) throw new RequestError('follows_full');

  await transaction(ctx, async tx => {
    const added = await tx.db.insert(follows).values({ userId, shopId }).onConflictDoNothing().returning();
    if (added.length > 0) await countFollower(tx, userId, shopId, 1);
  });
}

export const unfollow = (ctx: Context, userId: string, shopId: string): Promise<void> =>
  transaction(ctx, async tx => {
    const removed = await tx.db
      .delete(follows)
      .where(and(eq(follows.userId, userId), eq(follows.shopId, shopId)))
      .returning();
    if (removed.length > 0) await countFollower(tx, userId, shopId, -1);
  });
