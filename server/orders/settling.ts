import { awaitsPayment, ORDER_SIDES } from '@marketplace/contract/orders/orderStates';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { listings } from '../db/tables/listings';
import { charges, type ChargeRow } from '../db/tables/orders';
import { shopOpenTo } from '../listings/visibility';
import { notifySides, changeOrder, lockOrder, lockOrderDemands, announceOrder, withStatus, type LockedOrder } from './orderRows';
import { freeUnits, takeStock } from './supply';

/** An edit under review doesn't undo a sale that was being paid for; a withdrawal, a sale by hand, a removal or a suspension does. */
const CAN_STILL_BE_SUPPLIED = and(
  inArray(listings.state, ['live', 'pending', 'needs_fix']),
  isNull(listings.withdrawnAt),
  shopOpenTo(null, listings.shopId)
);

async function tryTakingStock(ctx: Context, { order }: LockedOrder): Promise<boolean> {
  const demands = await lockOrderDemands(ctx, order.id);
  // A held order comes before other holds, which matters when the seller has lowered the count below what is held.
  const free = await freeUnits(ctx, demands, CAN_STILL_BE_SUPPLIED, { despiteHolds: order.stockClaim === 'held' });
  if (demands.some(({ listing, qty }) => free(listing.id) < qty)) return false;
  await takeStock(ctx, demands);
  return true;
}

async function receiveMoney(ctx: Context, locked: LockedOrder, charge: ChargeRow): Promise<void> {
  const { order } = locked;
  const paid = !order.paidAt && {
    payStatus: 'paid' as const,
    paidAt: new Date(),
    payMethod: charge.operator,
    paymentRef: charge.reference,
  };
  const dueBack = { refundDueMinor: order.refundDueMinor + order.totalMinor };

  if (!awaitsPayment(order)) return notifySides(ctx, await changeOrder(ctx, locked, { ...paid, ...dueBack }), 'order.payment', ORDER_SIDES);
  if (await tryTakingStock(ctx, locked)) {
    return notifySides(ctx, await changeOrder(ctx, locked, { ...paid, stockClaim: 'taken' }), 'order.payment', ORDER_SIDES);
  }
  const cancelled = await changeOrder(ctx, locked, { ...paid, ...dueBack, ...withStatus(order, 'cancelled'), stockClaim: 'none' });
  await notifySides(ctx, cancelled, 'order.status', ORDER_SIDES);
}

/** Applies a charge's end once, however many processes report it. */
export const settleCharge = (ctx: Context, { orderId, reference }: ChargeRow, state: 'paid' | 'failed' | 'expired'): Promise<void> =>
  transaction(ctx, async tx => {
    const locked = await lockOrder(tx, orderId);
    const isThisCharge = eq(charges.reference, reference);
    const [charge] = await tx.db.select().from(charges).where(isThisCharge);
    if (!charge || charge.state === 'paid' || charge.state === 'failed' || charge.state === state) return;
    await tx.db
      .update(charges)
      .set({ state, ...(state !== 'expired' && { askAt: null }) })
      .where(isThisCharge);

    if (state === 'paid') return receiveMoney(tx, locked, charge);
    // The hold of an expired charge is long gone, and the order may have a newer one.
    if (charge.state === 'expired' || !awaitsPayment(locked.order)) return announceOrder(tx, locked);
    await notifySides(tx, await changeOrder(tx, locked, { payStatus: 'failed', stockClaim: 'none' }), 'order.payment', ['buyer']);
  });
