import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { BlockedShop } from '@marketplace/contract/api/reports';
import { and, eq, sql } from 'drizzle-orm';
import { signal, transaction, type Context } from '../core/context';
import { pageByTime } from '../core/paging';
import { users } from '../db/tables/accounts';
import { blocks, follows, shops } from '../db/tables/shops';
import { avatarUrlOf } from '../media/photos';
import { markStale } from '../notices/notify';
import { isShopOwner } from '../shops/queries';
import { refuseOwnShop } from './caseRows';
import { subjectOf, type Subject } from './evidence';
import { LISTING_PATHS } from './reports';

async function tellOwnDevices(ctx: Context, userId: string, ...paths: string[]): Promise<void> {
  await signal(ctx, 'viewer', { userId });
  await markStale(ctx, userId, '/me', '/cart', ...paths);
}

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
  await signal(ctx, 'catalogue', null);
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
    // The apps drop the shop from their long lists themselves, once `/me` names it.
    await tellOwnDevices(tx, userId, '/listings', '/shops');
  });

export async function unblockShop(ctx: Context, userId: string, shopId: string): Promise<void> {
  await ctx.db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.shopId, shopId)));
  await tellOwnDevices(ctx, userId, '/services', ...LISTING_PATHS);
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
