import type { Parsed } from '@marketplace/contract/api/index';
import { awaitsPayment, mayEverSet, nextStatuses, type OrderSide, type OrderStatus } from '@marketplace/contract/orders/orderStates';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { RequestError, refuseStale } from '../core/errors';
import { INVOICE_STANDS, invoices } from '../db/tables/business';
import { orderLines, orders, type OrderRow } from '../db/tables/orders';
import { balanceOf } from './balance';
import { notifySides, changeOrder, lockOrder, lockOrderDemands, sideIn, withStatus } from './orderRows';
import { orderSeenBy } from './orderViews';
import { lockDemands, returnStock } from './supply';

/** What a new status means for the order's stock and money. */
async function consequences(ctx: Context, order: OrderRow, status: OrderStatus): Promise<Partial<OrderRow>> {
  const hasArrived = status === 'delivered' || status === 'received';
  if (hasArrived && order.payStatus === 'cod_due') return { payStatus: 'cod_collected', paidAt: new Date() };
  if (status !== 'cancelled') return {};
  if (order.stockClaim === 'taken') await returnStock(ctx, await lockOrderDemands(ctx, order.id));
  const [invoice] = await ctx.db
    .select({ receiptedMinor: invoices.receiptedMinor })
    .from(invoices)
    .where(and(eq(invoices.orderId, order.id), INVOICE_STANDS));
  // Mobile money went to the site, whose ledger now owes it back.
  const heldBySeller = order.payStatus === 'paid' ? 0 : balanceOf(order, invoice?.receiptedMinor ?? 0).paidMinor;
  return { stockClaim: 'none', refundDueMinor: heldBySeller };
}

/** Cancels, inside a transaction, the orders that meet `which` once they are locked. It is for the caller to choose ones that may be. */
export async function cancelOrders(
  ctx: Context,
  which: SQL | undefined,
  tell: readonly OrderSide[],
  set?: Partial<OrderRow>
): Promise<void> {
  const ids = (await ctx.db.select({ id: orders.id }).from(orders).where(which).orderBy(orders.id).for('no key update')).map(
    ({ id }) => id
  );
  // All their listings at once, in the order that a checkout takes them.
  await lockDemands(ctx, await ctx.db.select().from(orderLines).where(inArray(orderLines.orderId, ids)));
  for (const id of ids) {
    const locked = await lockOrder(ctx, id);
    const change = { ...withStatus(locked.order, 'cancelled'), ...(await consequences(ctx, locked.order, 'cancelled')), ...set };
    await notifySides(ctx, await changeOrder(ctx, locked, change), 'order.status', tell);
  }
}

export const moveOrder = (ctx: Context, userId: string, id: string, move: Parsed<'PATCH /orders/:id/status', 'body'>): Promise<void> =>
  transaction(ctx, async tx => {
    const { status, version } = move;
    const locked = await lockOrder(tx, id);
    const { order, shopSuspended } = locked;
    const side = sideIn(locked, userId);
    if (!mayEverSet(side, status)) throw new RequestError(status === 'placed' ? 'wrong_state' : 'forbidden');
    // A repeat of a change whose reply was lost.
    if (order.status === status) return;
    refuseStale(version, order.version);
    if (!nextStatuses(await orderSeenBy(tx, userId, id), side).includes(status)) {
      throw new RequestError(shopSuspended && side === 'seller' ? 'shop_suspended' : awaitsPayment(order) ? 'unpaid_order' : 'wrong_state');
    }

    const moved = await changeOrder(tx, locked, { ...withStatus(order, status), ...(await consequences(tx, order, status)) });
    await notifySides(tx, moved, 'order.status', [side === 'buyer' ? 'seller' : 'buyer']);
  });
