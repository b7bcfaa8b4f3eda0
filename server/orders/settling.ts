import { awaitsPayment, ORDER_SIDES } from '@marketplace/contract/orders/orderStates';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { listings } from '../db/tables/listings';
import { charges, type ChargeRow, type OrderRow } from '../db/tables/orders';
import type { ChargeResult } from '../gateways/mobileMoney/gateway';
import { shopOpenTo } from '../listings/visibility';
import { notifySides, changeOrder, lockOrder, lockOrderDemands, announceOrder, withStatus, type LockedOrder } from './orderRows';
import { reminderTime } from './reminders';
import { shortages, takeStock } from './supply';

export const CHARGE_LIFE_MS = 10 * 60_000;

/** An edit under review doesn't undo a sale that was being paid for; a withdrawal, a sale by hand, a removal or a suspension does. */
const CAN_STILL_BE_SUPPLIED = and(
  inArray(listings.state, ['live', 'pending', 'needs_fix']),
  isNull(listings.withdrawnAt),
  shopOpenTo(null, listings.shopId)
);

async function tryTakingStock(ctx: Context, { order }: LockedOrder): Promise<boolean> {
  const demands = await lockOrderDemands(ctx, order.id);
  // A held order comes before other holds, which matters when the seller has lowered the count below what is held.
  const short = await shortages(ctx, demands, CAN_STILL_BE_SUPPLIED, { despiteHolds: order.stockClaim === 'held' });
  if (short.length > 0) return false;
  await takeStock(ctx, demands);
  return true;
}

/** Money that does not pay its order is due back, which the ledger reads from the order as it is left here. */
async function receiveMoney(ctx: Context, locked: LockedOrder, charge: ChargeRow): Promise<void> {
  const { order } = locked;
  const isFirstPayment = !order.paidAt && order.payMethod !== 'cod';
  const paid = { payStatus: 'paid' as const, paidAt: new Date(), payMethod: charge.operator, paymentRef: charge.reference };

  if (!awaitsPayment(order))
    return notifySides(ctx, await changeOrder(ctx, locked, isFirstPayment ? paid : {}), 'order.payment', ORDER_SIDES);
  if (await tryTakingStock(ctx, locked)) {
    const sold = await changeOrder(ctx, locked, { ...paid, stockClaim: 'taken', remindAt: reminderTime() });
    return notifySides(ctx, sold, 'order.payment', ORDER_SIDES);
  }
  const cancelled = await changeOrder(ctx, locked, { ...paid, ...withStatus(order, 'cancelled'), stockClaim: 'none' });
  await notifySides(ctx, cancelled, 'order.status', ORDER_SIDES);
}

type ChargeEnd = Exclude<ChargeResult, { outcome: 'pending' }> | { outcome: 'expired' };

/** The states from which a charge can come to each end. Only a payment is final. */
const ENDS_FROM: Record<ChargeEnd['outcome'], ChargeRow['state'][]> = {
  expired: ['pending'],
  failed: ['pending', 'expired'],
  paid: ['pending', 'expired', 'failed'],
};

function recordOf(end: ChargeEnd, { totalMinor, currency }: OrderRow): Partial<ChargeRow> {
  if (end.outcome === 'expired') return { state: 'expired' };
  // An operator may take a failure back, so it is asked again.
  if (end.outcome === 'failed') return { state: 'failed', askAt: new Date(Date.now() + CHARGE_LIFE_MS) };
  const taken = end.taken ?? { amountMinor: totalMinor, currency };
  return {
    state: 'paid',
    askAt: null,
    paidAt: new Date(),
    paidMinor: taken.amountMinor,
    paidCurrency: taken.currency,
    receipt: end.receipt,
  };
}

/** Applies a charge's end once, however many processes report it. */
export const settleCharge = (ctx: Context, { orderId, reference }: ChargeRow, end: ChargeEnd): Promise<void> =>
  transaction(ctx, async tx => {
    const locked = await lockOrder(tx, orderId);
    const { order } = locked;
    const isThisCharge = eq(charges.reference, reference);
    const [charge] = await tx.db.select().from(charges).where(isThisCharge);
    if (!charge || !ENDS_FROM[end.outcome].includes(charge.state)) return;
    const record = recordOf(end, order);
    await tx.db.update(charges).set(record).where(isThisCharge);

    if (record.paidMinor === order.totalMinor && record.paidCurrency === order.currency) return receiveMoney(tx, locked, charge);
    if (end.outcome === 'paid') tx.log.error({ reference, ...end.taken }, 'mobile money: another amount was paid, and is due back');
    // The hold of a charge that had already ended is long gone, and the order may have a newer one.
    const releasesHold = charge.state === 'pending' && awaitsPayment(order);
    if (!releasesHold && end.outcome !== 'paid') return announceOrder(tx, locked);
    const changed = await changeOrder(tx, locked, releasesHold ? { payStatus: 'failed', stockClaim: 'none' } : {});
    await notifySides(tx, changed, 'order.payment', ['buyer'], end.outcome === 'expired' ? { unanswered: true } : {});
  });
