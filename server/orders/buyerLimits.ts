import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../core/context';
import { keyByNumber } from '../core/dailyLimits';
import { RequestError } from '../core/errors';
import { DAY, consumeRateLimit } from '../core/rateLimits';
import type { UserRow } from '../db/tables/accounts';
import { orderLines, orders } from '../db/tables/orders';
import { IS_UNCOMMITTED } from './orderRows';
import type { Units } from './supply';

/** A buyer is new until one of their orders has been delivered. Two accounts can stage that, so the others have limits too. */
const limitsFor = (isNew: boolean) =>
  isNew
    ? { listings: LIMITS.newBuyerListingsHeld, units: LIMITS.newBuyerUnitsHeld, inPeriod: LIMITS.newBuyerListingsPerMonth, days: 30 }
    : { listings: LIMITS.buyerListingsHeld, units: Infinity, inPeriod: LIMITS.buyerListingsPerDay, days: 1 };

const listingsIn = (lines: Units[]): number => new Set(lines.map(line => line.listingId)).size;

/**
 * Limits how much stock one buyer can reserve without paying. Call it with the cart locked. An unpaid mobile money order counts from the
 * start, since it can reserve its stock at any moment.
 */
export async function countOrdered(ctx: Context, buyer: UserRow, wanted: Units[]): Promise<void> {
  const isTheirs = eq(orders.buyerId, buyer.id);
  const isNew = !(await ctx.db.$count(orders, and(isTheirs, inArray(orders.status, ['delivered', 'received']))));
  const most = limitsFor(isNew);
  const held = await ctx.db
    .select({ listingId: orderLines.listingId, qty: orderLines.qty })
    .from(orderLines)
    .innerJoin(orders, eq(orders.id, orderLines.orderId))
    .where(and(isTheirs, IS_UNCOMMITTED));
  const lines = [...held, ...wanted];
  if (listingsIn(lines) > most.listings || lines.reduce((sum, { qty }) => sum + qty, 0) > most.units) throw new RequestError('order_limit');

  // Cancelling frees what is held but not this count, which also outlasts the account.
  const key = keyByNumber(ctx, `ordered in ${most.days} days`, buyer);
  await consumeRateLimit(ctx, key, most.inPeriod, most.days * DAY, { uses: listingsIn(wanted) }).catch((error: unknown) => {
    throw error instanceof RequestError ? new RequestError('order_limit', { retryAfter: error.reply.retryAfter }) : error;
  });
}
