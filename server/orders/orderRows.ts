import type { OrderSummary } from '@marketplace/contract/api/notices';
import { CHANGES } from '@marketplace/contract/changes';
import { isCollected } from '@marketplace/contract/listings/delivery';
import { ORDER_SIDES, wasNotDelivered, type OrderSide, type OrderStatus } from '@marketplace/contract/orders/orderStates';
import { isRefundDue } from '@marketplace/contract/orders/transferStates';
import { desc, eq, sql } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { theRow } from '../db/database';
import { orderLines, orders, type OrderRow } from '../db/tables/orders';
import { shops } from '../db/tables/shops';
import { notify } from '../notices/notify';
import { transfersOf } from './ledger/views';
import { lockDemands, type Demand } from './supply';

export interface LockedOrder {
  order: OrderRow;
  /** Each side's user id. */
  people: Record<OrderSide, string>;
  shopSuspended: boolean;
}

/** The seller has not confirmed it and the buyer has not paid. Written as the `orders_to_lapse` index is. */
export const IS_UNCOMMITTED = sql`${orders.status} = 'placed' and ${orders.paidAt} is null`;

export const isOrderShop = eq(shops.id, orders.shopId);

/** Every change to an order or its charges starts here, inside a transaction. Its listings are locked after it, never before. */
export async function lockOrder(ctx: Context, id: string): Promise<LockedOrder> {
  const rows = await ctx.db
    .select({ order: orders, seller: shops.ownerId, suspendedAt: shops.suspendedAt })
    .from(orders)
    .innerJoin(shops, isOrderShop)
    .where(eq(orders.id, id))
    .for('no key update', { of: orders });
  const { order, seller, suspendedAt } = found(rows[0]);
  return { order, people: { buyer: order.buyerId, seller }, shopSuspended: suspendedAt !== null };
}

export const sideIn = ({ people }: LockedOrder, userId: string): OrderSide => found(ORDER_SIDES.find(side => people[side] === userId));

export async function lockOrderDemands(ctx: Context, orderId: string): Promise<Demand[]> {
  return lockDemands(ctx, await ctx.db.select().from(orderLines).where(eq(orderLines.orderId, orderId)));
}

export async function changeOrder(ctx: Context, { order, ...rest }: LockedOrder, set: Partial<OrderRow>): Promise<LockedOrder> {
  const changed = await ctx.db
    .update(orders)
    .set({ ...set, version: order.version + 1 })
    .where(eq(orders.id, order.id))
    .returning();
  return { ...rest, order: theRow(changed) };
}

export const withStatus = ({ history }: OrderRow, status: OrderStatus) => ({
  status,
  history: [...history, { status, at: new Date().toISOString() }],
});

export const announceOrder = (ctx: Context, { people }: LockedOrder): Promise<void> =>
  announce(ctx, CHANGES.order({ buyerId: people.buyer, sellerId: people.seller }));

/** What a notice says of the order, so that it is recognised without its number. */
export async function summarise(ctx: Context, { id, totalMinor, currency }: OrderRow): Promise<OrderSummary> {
  const lines = await ctx.db
    .select({ title: orderLines.title, shopName: shops.name, deliveryMode: orderLines.deliveryMode })
    .from(orderLines)
    .innerJoin(orders, eq(orders.id, orderLines.orderId))
    .innerJoin(shops, isOrderShop)
    .where(eq(orders.id, id))
    .orderBy(desc(orderLines.priceMinor), orderLines.title);
  const { title, shopName } = theRow(lines);
  return {
    title,
    shopName,
    otherLines: lines.length - 1,
    amountMinor: totalMinor,
    currency,
    collected: isCollected({ lines }) || undefined,
  };
}

/** Sends a notice of the order as it now stands to the sides that did not make the change. */
export async function notifySides(
  ctx: Context,
  locked: LockedOrder,
  type: 'order.status' | 'order.payment',
  to: readonly OrderSide[],
  details: { unanswered?: true } = {}
): Promise<void> {
  const { id: orderId, status, payStatus, history, lapsed, receiptAssumed } = locked.order;
  const at = (type === 'order.status' && history.at(-1)?.at) || new Date().toISOString();
  const refundDue = (await transfersOf(ctx, locked.order)).some(isRefundDue);
  const news = {
    ...{ type, orderId, status, at, payStatus, refundDue },
    summary: await summarise(ctx, locked.order),
    ...details,
    ...(lapsed && { lapsed }),
    ...(receiptAssumed && { receiptAssumed }),
    ...(wasNotDelivered(locked.order) && { notDelivered: true as const }),
  };
  for (const side of to) await notify(ctx, locked.people[side], news);
  await announceOrder(ctx, locked);
}
