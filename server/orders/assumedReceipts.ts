import { LIMITS } from '@marketplace/contract/limits';
import { ORDER_SIDES } from '@marketplace/contract/orders/orderStates';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { orders, transfers } from '../db/tables/orders';
import { shops } from '../db/tables/shops';
import { deliveredDaysAgo, IS_DISPUTED } from './ledger/entries';
import { changeOrder, isOrderShop, lockOrder, notifySides, withStatus } from './orderRows';

const ENDED_AT_ONCE = 500;

const SITE_HOLDS_ITS_MONEY = sql`(${orders.payStatus} = 'paid' and not exists (
  select from ${transfers} where ${transfers.chargeReference} = ${orders.paymentRef} and ${transfers.voidedAt} is null))`;

/** A dispute gives the buyer longer. While the site holds the money, time never decides one: a moderator does. */
const IS_OVERDUE = sql`${orders.status} = 'delivered' and ${deliveredDaysAgo(LIMITS.payoutAfterDeliveryDays)}
  and (not ${IS_DISPUTED} or (${deliveredDaysAgo(LIMITS.disputedDeliveryDays)} and not ${SITE_HOLDS_ITS_MONEY}))`;

const selectOverdue = (ctx: Context, which?: SQL) =>
  ctx.db.select({ id: orders.id }).from(orders).innerJoin(shops, isOrderShop).where(and(IS_OVERDUE, which)).limit(ENDED_AT_ONCE);

/** Ends, as received, the delivered orders whose buyers have said nothing. */
export async function assumeReceipts(ctx: Context): Promise<void> {
  for (const { id } of await selectOverdue(ctx)) {
    await transaction(ctx, async tx => {
      const locked = await lockOrder(tx, id);
      if ((await selectOverdue(tx, eq(orders.id, id))).length === 0) return;
      const ended = await changeOrder(tx, locked, { ...withStatus(locked.order, 'received'), receiptAssumed: true });
      await notifySides(tx, ended, 'order.status', ORDER_SIDES);
    });
  }
}
