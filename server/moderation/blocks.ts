import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { BlockedShop } from '@marketplace/contract/api/reports';
import { CHANGES } from '@marketplace/contract/changes';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { users } from '../db/tables/accounts';
import { listings } from '../db/tables/listings';
import { blocks, follows, shops } from '../db/tables/shops';
import { visibleTo } from '../listings/visibility';
import { avatarUrlOf } from '../media/photos';
import { follow } from '../saved/follows';
import { isShopOwner } from '../shops/queries';
import { refuseOwnShop } from './caseRows';
import { subjectOf, type Subject } from './evidence';

const isBlock = (userId: string, shopId: string) => and(eq(blocks.userId, userId), eq(blocks.shopId, shopId));

async function blockOne(ctx: Context, userId: string, shopId: string): Promise<void> {
  await ctx.db.insert(blocks).values({ userId, shopId }).onConflictDoNothing();
  const ended = await ctx.db
    .delete(follows)
    .where(and(eq(follows.userId, userId), eq(follows.shopId, shopId)))
    .returning();
  if (ended.length === 0) return;
  await ctx.db.update(blocks).set({ endedFollow: true }).where(isBlock(userId, shopId));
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
  const [block] = await ctx.db.delete(blocks).where(isBlock(userId, shopId)).returning();
  if (block?.endedFollow) {
    await follow(ctx, userId, shopId).catch((error: unknown) => {
      // The shop has gone meanwhile, or the person follows as many as they may. They are unblocking it all the same.
      if (!(error instanceof RequestError)) throw error;
    });
  }
  await announce(ctx, CHANGES.block({ userId }));
}

export async function blockedShops({ db }: Context, userId: string, query: PageQuery & { listingId?: string }): Promise<Page<BlockedShop>> {
  const sellerOf = (id: string) =>
    db
      .select({ id: listings.shopId })
      .from(listings)
      .where(and(eq(listings.id, id), visibleTo(null, 'lookup')));
  const pager = pageByTime('newest', blocks.createdAt, blocks.shopId, query);
  const rows = await db
    .select({ id: shops.id, name: shops.name, avatarKey: users.avatarKey, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(shops, eq(shops.id, blocks.shopId))
    .innerJoin(users, isShopOwner)
    .where(and(eq(blocks.userId, userId), query.listingId ? inArray(blocks.shopId, sellerOf(query.listingId)) : undefined, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    row => [row.createdAt, row.id],
    ({ id, name, avatarKey, createdAt }) => ({ id, name, avatarUrl: avatarUrlOf(avatarKey), createdAt: createdAt.toISOString() })
  );
}
