import type { Page } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { RefusedBuyer } from '@marketplace/contract/api/refusedBuyers';
import { CHANGES } from '@marketplace/contract/changes';
import { and, eq } from 'drizzle-orm';
import { numberHash } from '../accounts/numberHashes';
import { ACCOUNT_EXISTS } from '../core/accountHold';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { users } from '../db/tables/accounts';
import { serviceRequests } from '../db/tables/business';
import { orders, refusedBuyers } from '../db/tables/orders';
import { ownShop } from '../shops/queries';
import { lockCart } from './cart';
import { IS_UNCOMMITTED } from './orderRows';
import { cancelOrders } from './progress';

/** Only someone who has ordered or booked here can be refused, so the list reveals no stranger's name. */
export const refuseBuyer = (outside: Context, sellerId: string, buyerId: string): Promise<void> =>
  transaction(outside, async ctx => {
    const { db } = ctx;
    const { id: shopId } = await ownShop(ctx, sellerId);
    const isTheirOrder = and(eq(orders.shopId, shopId), eq(orders.buyerId, buyerId));
    const isTheirRequest = and(eq(serviceRequests.shopId, shopId), eq(serviceRequests.buyerId, buyerId));
    if (!(await db.$count(orders, isTheirOrder)) && !(await db.$count(serviceRequests, isTheirRequest)))
      throw new RequestError('not_found');

    // Waits for a checkout under way, whose order is then cancelled with the others.
    await lockCart(ctx, buyerId);
    const [buyer] = await db
      .select()
      .from(users)
      .where(and(eq(users.id, buyerId), ACCOUNT_EXISTS));
    await db
      .insert(refusedBuyers)
      .values({ shopId, buyerId, numberHash: numberHash(ctx, found(buyer).phone) })
      .onConflictDoNothing();
    await cancelOrders(ctx, and(isTheirOrder, IS_UNCOMMITTED), ['buyer']);
    await announce(ctx, CHANGES.refusedBuyer({ sellerId, buyerId }));
  });

export async function acceptBuyer(ctx: Context, sellerId: string, buyerId: string): Promise<void> {
  const shop = await ownShop(ctx, sellerId);
  const ended = await ctx.db
    .delete(refusedBuyers)
    .where(and(eq(refusedBuyers.shopId, shop.id), eq(refusedBuyers.buyerId, buyerId)))
    .returning();
  if (ended.length) await announce(ctx, CHANGES.refusedBuyer({ sellerId, buyerId }));
}

export async function refusedBuyersOf(
  ctx: Context,
  sellerId: string,
  query: Parsed<'GET /me/refused-buyers', 'query'>
): Promise<Page<RefusedBuyer>> {
  const shop = await ownShop(ctx, sellerId);
  const pager = pageByTime('newest', refusedBuyers.createdAt, refusedBuyers.buyerId, query);
  const rows = await ctx.db
    .select({ id: users.id, name: users.name, createdAt: refusedBuyers.createdAt })
    .from(refusedBuyers)
    .innerJoin(users, eq(users.id, refusedBuyers.buyerId))
    .where(and(eq(refusedBuyers.shopId, shop.id), query.id ? eq(users.id, query.id) : undefined, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    row => [row.createdAt, row.id],
    row => ({ ...row, createdAt: row.createdAt.toISOString() })
  );
}
