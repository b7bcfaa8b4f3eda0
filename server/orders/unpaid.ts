import type { Cart } from '@marketplace/contract/api/orders';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { awaitsPayment } from '@marketplace/contract/orders/orderStates';
import { and, eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { listings } from '../db/tables/listings';
import { cartLines, orderLines, orders } from '../db/tables/orders';
import { linePath, lockCart } from './cart';
import { cartOf, linesOf, termsOf } from './cartView';
import { refuseUnlessInStock } from './charging';
import { deadlineOf, refuseLapsed } from './lapsing';
import { changeOrder, lockOrder, lockOrderDemands, notifySides, sideIn, type LockedOrder } from './orderRows';
import { cancelOrders } from './progress';
import { reminderTime } from './reminders';
import { takeStock } from './supply';

// The buyer's ways on from a mobile money order that has not been paid. Both run in the route's transaction. If an earlier charge
// succeeds after all, the ledger owes it back.

async function lockPurchase(ctx: Context, buyerId: string, id: string): Promise<LockedOrder> {
  const locked = await lockOrder(ctx, id);
  if (sideIn(locked, buyerId) !== 'buyer') throw new RequestError('forbidden');
  return locked;
}

function refuseUnlessUnpaid({ order }: LockedOrder): void {
  if (!awaitsPayment(order) || order.stockClaim === 'held') throw new RequestError('wrong_state');
}

export async function switchToCash(ctx: Context, buyerId: string, id: string): Promise<void> {
  const locked = await lockPurchase(ctx, buyerId, id);
  // A repeat of a call whose reply was lost.
  if (locked.order.payMethod === 'cod') return;
  refuseLapsed(locked.order);
  refuseUnlessUnpaid(locked);
  if (locked.shopSuspended) throw new RequestError('shop_suspended');
  await refuseUnlessInStock(ctx, locked.order);
  await takeStock(ctx, await lockOrderDemands(ctx, id));
  const switched = await changeOrder(ctx, locked, {
    payMethod: 'cod',
    payStatus: 'cod_due',
    paymentRef: null,
    stockClaim: 'taken',
    lapsesAt: deadlineOf('cod', new Date()),
    remindAt: reminderTime(),
  });
  await notifySides(ctx, switched, 'order.payment', ['seller']);
}

/** Lines that are in the cart already stay as they are. The others come back as far as they can still be bought. */
async function refillCart(ctx: Context, userId: string, orderId: string): Promise<void> {
  const ordered = await ctx.db
    .select({ line: orderLines, listing: listings })
    .from(orderLines)
    .innerJoin(listings, eq(listings.id, orderLines.listingId))
    .where(eq(orderLines.orderId, orderId));
  const added = await ctx.db
    .insert(cartLines)
    .values(ordered.map(({ line: { listingId, size, qty }, listing }) => ({ userId, listingId, size, qty, seenTerms: termsOf(listing) })))
    .onConflictDoNothing()
    .returning();
  const priced = linesOf(await cartOf(ctx, userId));
  for (const row of added) {
    const line = priced.find(one => linePath(one) === linePath(row));
    if (line && !line.problem) continue;
    const isRow = and(eq(cartLines.userId, userId), eq(cartLines.listingId, row.listingId), eq(cartLines.size, row.size));
    if (line?.problem === 'out_of_stock' && line.maxQty > 0) await ctx.db.update(cartLines).set({ qty: line.maxQty }).where(isRow);
    else await ctx.db.delete(cartLines).where(isRow);
  }
}

export async function returnToCart(ctx: Context, buyerId: string, id: string): Promise<Cart> {
  await lockCart(ctx, buyerId);
  const locked = await lockPurchase(ctx, buyerId, id);
  // A repeat of a call whose reply was lost.
  if (locked.order.status === 'cancelled') return cartOf(ctx, buyerId);
  refuseUnlessUnpaid(locked);
  await cancelOrders(ctx, eq(orders.id, id), ['seller']);
  await refillCart(ctx, buyerId, id);
  const cart = await cartOf(ctx, buyerId);
  if (linesOf(cart).length > LIMITS.cartLines) throw new RequestError('cart_full');
  await announce(ctx, CHANGES.cart({ userId: buyerId }));
  return cart;
}
