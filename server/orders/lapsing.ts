import { LIMITS } from '@marketplace/contract/limits';
import { awaitsPayment, ORDER_SIDES } from '@marketplace/contract/orders/orderStates';
import type { PayMethod } from '@marketplace/contract/orders/payMethods';
import { and, eq, lte, ne } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { RequestError } from '../core/errors';
import { HOUR } from '../core/rateLimits';
import { orders, type OrderRow } from '../db/tables/orders';
import { IS_UNCOMMITTED } from './orderRows';
import { cancelOrders } from './progress';

const LAPSED_AT_ONCE = 500;

/** By when the seller must confirm a cash order, or the buyer pay any other. */
export const deadlineOf = (payMethod: PayMethod, placedAt: Date): Date =>
  new Date(placedAt.getTime() + (payMethod === 'cod' ? LIMITS.cashOrderHours : LIMITS.unpaidOrderHours) * HOUR * 1000);

/** An old price cannot be paid, even before the order has been cancelled. */
export function refuseLapsed(order: OrderRow): void {
  if (order.lapsed || (awaitsPayment(order) && order.lapsesAt && order.lapsesAt <= new Date())) throw new RequestError('order_lapsed');
}

/** Cancels the orders that are past their deadline. A charge begun in time is left to end first. */
export async function lapseOrders(ctx: Context): Promise<void> {
  const isDue = and(IS_UNCOMMITTED, lte(orders.lapsesAt, new Date()), ne(orders.stockClaim, 'held'));
  const due = await ctx.db.select({ id: orders.id }).from(orders).where(isDue).orderBy(orders.lapsesAt).limit(LAPSED_AT_ONCE);
  for (const { id } of due) await transaction(ctx, tx => cancelOrders(tx, and(eq(orders.id, id), isDue), ORDER_SIDES, { lapsed: true }));
}
