import { CHANGES } from '@marketplace/contract/changes';
import { nextStatuses } from '@marketplace/contract/orders/orderStates';
import { and, eq, inArray, notInArray, or, sql } from 'drizzle-orm';
import { closeRequests } from '../business/requests';
import { deletedPhone, holdAccount } from '../core/accountHold';
import { announce } from '../core/changes';
import { signal, type Context } from '../core/context';
import { phoneCodes, sessions, users, type UserRow } from '../db/tables/accounts';
import { alertedPrices, alertPauses, mutedAlerts, pendingAlerts, savedSearches } from '../db/tables/alerts';
import { serviceRequests } from '../db/tables/business';
import { callRequests } from '../db/tables/contact';
import { favourites } from '../db/tables/listings';
import { devices, notices } from '../db/tables/notices';
import { cartLines, orders, type OrderRow } from '../db/tables/orders';
import { blocks, contactedShops, follows, shops } from '../db/tables/shops';
import { idempotencyKeys } from '../db/tables/system';
import { notify } from '../notices/notify';
import { keepPayoutNumber } from '../orders/ledger/moves';
import { summarise } from '../orders/orderRows';
import { moveOrder } from '../orders/progress';
import { findOwnShop } from '../shops/queries';
import { transactionWithLockRetry } from './lockRetry';
import { closeShop, emptyShop, withdrawInBatches } from './shopClosing';
import { deletePhotosOf } from './unusedPhotos';

/** Nobody else can end this order now. */
async function handOverToBuyer(ctx: Context, order: OrderRow, sellerId: string): Promise<void> {
  const { id, buyerId } = order;
  await notify(ctx, buyerId, { type: 'shop.closed', orderId: id, summary: await summarise(ctx, order) });
  await announce(ctx, CHANGES.order({ buyerId, sellerId }));
}

/** Ends the person's bookings and the orders that they could have cancelled, so that nobody waits for them. An order already on its way is left to arrive. */
async function endDealings(ctx: Context, userId: string, shopId = ''): Promise<void> {
  const underWay = await ctx.db
    .select()
    .from(orders)
    .where(and(or(eq(orders.buyerId, userId), eq(orders.shopId, shopId)), notInArray(orders.status, ['received', 'cancelled'])))
    .for('no key update');
  for (const order of underWay) {
    const mayCancel = nextStatuses(order, order.buyerId === userId ? 'buyer' : 'seller').includes('cancelled');
    if (mayCancel && order.status !== 'shipped') await moveOrder(ctx, userId, order.id, { status: 'cancelled' });
    else if (order.shopId === shopId) await handOverToBuyer(ctx, order, userId);
  }
  await closeRequests(ctx, userId, or(eq(serviceRequests.buyerId, userId), eq(serviceRequests.shopId, shopId)));
}

async function forgetPerson(ctx: Context, { id, phone }: UserRow): Promise<void> {
  const { db } = ctx;
  const followed = db.select({ id: follows.shopId }).from(follows).where(eq(follows.userId, id));
  await db
    .update(shops)
    .set({ followerCount: sql`${shops.followerCount} - 1` })
    .where(inArray(shops.id, followed));
  // Before the notices: this waits for an alert that is being sent.
  for (const table of [pendingAlerts, alertPauses, savedSearches, alertedPrices, mutedAlerts]) {
    await db.delete(table).where(eq(table.userId, id));
  }
  for (const table of [follows, blocks, contactedShops, callRequests, favourites, cartLines, notices, devices, idempotencyKeys]) {
    await db.delete(table).where(eq(table.userId, id));
  }
  await db.update(serviceRequests).set({ phone: null }).where(eq(serviceRequests.buyerId, id));
  await db.delete(phoneCodes).where(eq(phoneCodes.phone, phone));
  for (const session of await db.delete(sessions).where(eq(sessions.userId, id)).returning()) {
    await signal(ctx, 'signedOut', { sessionId: session.id });
  }
  // Orders, reviews and reports point at the row. The number is free to start a new account.
  await db
    .update(users)
    .set({ phone: deletedPhone(id), name: '', city: '', avatarKey: null, activeAt: null, role: 'user' })
    .where(eq(users.id, id));
}

export async function deleteAccount(writing: Context, user: UserRow): Promise<void> {
  // This write takes the account for itself, in place of the hold that other writes share, and leaves its app nothing to refetch.
  const outside = { ...writing, writerId: undefined, onChange: undefined };
  const ownShop = await findOwnShop(outside, user.id);
  if (ownShop) await withdrawInBatches(outside, ownShop.id);
  await transactionWithLockRetry(outside, async ctx => {
    await holdAccount(ctx.db, user.id, 'update');
    const shop = await findOwnShop(ctx, user.id);
    if (shop) await closeShop(ctx, shop, user.phone);
    await endDealings(ctx, user.id, shop?.id);
    if (shop) await keepPayoutNumber(ctx, shop.id, user.phone);
    if (shop) await emptyShop(ctx, shop);
    await forgetPerson(ctx, user);
    await announce(ctx, CHANGES.accountDeleted());
  });
  await deletePhotosOf(outside, user.id);
}
