import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { BlockedShop } from '@marketplace/contract/api/reports';
import { CHANGES } from '@marketplace/contract/changes';
import { and, eq, sql } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { pageByTime } from '../core/paging';
import { users } from '../db/tables/accounts';
import { blocks, follows, shops } from '../db/tables/shops';
import { avatarUrlOf } from '../media/photos';
import { isShopOwner } from '../shops/queries';
import { refuseOwnShop } from './caseRows';
import { subjectOf, type Subject } from './evidence';

async function blockOne(ctx: Context, userId: string, shopId: string): Promise<void> {
  await ctx.db.insert(blocks).values({ userId, shopId }).onConflictDoNothing();
  const ended = await ctx.db
    .delete(follows)
    .where(and(eq(follows.userId, userId), eq(follows.shopId, shopId)))
    .returning();
  if (ended.length === 0) return;
  await ctx.db
    .update(shops)
    .set({ followerCount: sql`${shops.followerCount} - 1` })
    .where(eq(shops.id, shopId));
  await announce(ctx, CHANGES.follow({ userId, shopId }));
}

/** Blocking a closed shop also blocks the one that its owner has opened since. */
export const blockShop = (ctx: Context, userId: string, shopId: string): Promise<void> =>
  transaction(ctx, async tx => {
    for (let id: string | null = shopId; id;) {
      const { shop }: Subject = await subjectOf(tx, { targetType: 'shop', targetId: id });
      refuseOwnShop(shop, userId);
      await blockOne(tx, userId, id);
      id = shop.successorId;
    }
    await announce(tx, CHANGES.block({ userId }));
  });

export async function unblockShop(ctx: Context, userId: string, shopId: string): Promise<void> {
  await ctx.db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.shopId, shopId)));
  await announce(ctx, CHANGES.block({ userId }));
}

export async function blockedShops({ db }: Context, userId: string, query: PageQuery): Promise<Page<BlockedShop>> {
  const pager = pageByTime('newest', blocks.createdAt, blocks.shopId, query);
  const rows = await db
    .select({ id: shops.id, name: shops.name, avatarKey: users.avatarKey, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(shops, eq(shops.id, blocks.shopId))
    .innerJoin(users, isShopOwner)
    .where(and(eq(blocks.userId, userId), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    row => [row.createdAt, row.id],
    ({ id, name, avatarKey, createdAt }) => ({ id, name, avatarUrl: avatarUrlOf(avatarKey), createdAt: createdAt.toISOString() })
  );
}
