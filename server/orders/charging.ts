import type { Parsed } from '@marketplace/contract/api/index';
import { LIMITS } from '@marketplace/contract/limits';
import { awaitsPayment } from '@marketplace/contract/orders/orderStates';
import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { consumeByNumber } from '../core/dailyLimits';
import { RequestError, refuseProblems, refuseStale } from '../core/errors';
import { onlyOnce, type Attempt } from '../core/idempotency';
import { HOUR } from '../core/rateLimits';
import { theRow } from '../db/database';
import { listings } from '../db/tables/listings';
import { charges, orders, type ChargeRow, type OrderRow } from '../db/tables/orders';
import { payMethodsOf, type Charge, type ChargeOutcome, type MobileMoneyGateway } from '../gateways/mobileMoney';
import { visibleTo } from '../listings/visibility';
import { linePath } from './cart';
import { changeOrder, lockOrder, lockOrderDemands, announceOrder, sideIn } from './orderRows';
import { settleCharge } from './settling';
import { freeUnits } from './supply';

const GATEWAY_TIMEOUT_MS = 10_000;
const ASKED_AT_ONCE = 50;
const MINUTE_MS = 60_000;
export const CHARGE_LIFE_MS = 10 * MINUTE_MS;
/** How long an expired charge is still asked after, in case it succeeds late. */
export const LATE_WATCH_MS = 7 * 24 * 60 * MINUTE_MS;

type PayRequest = Parsed<'POST /orders/:id/pay', 'body'>;

const forGateway = ({ reference, operator, phone, startedAt }: ChargeRow, { totalMinor, currency }: OrderRow): Charge => ({
  ...{ reference, operator, phone, startedAt, currency },
  amountMinor: totalMinor,
});

async function refuseUnlessInStock(ctx: Context, order: OrderRow): Promise<void> {
  const demands = await lockOrderDemands(ctx, order.id);
  const free = await freeUnits(ctx, demands, and(visibleTo(order.buyerId, 'lookup'), eq(listings.state, 'live')));
  const short = demands.filter(({ listing, qty }) => free(listing.id) < qty);
  if (short.length === 0) return;
  const fields = Object.fromEntries(short.map(({ listing }) => [linePath({ listingId: listing.id }), 'out_of_stock'] as const));
  throw new RequestError('out_of_stock', { fields });
}

/** Holds the stock and records the attempt. Gives nothing if the order is paid, or a charge is already under way. */
const openCharge = (ctx: Context, userId: string, id: string, { operator, phone, version }: PayRequest): Promise<Charge | undefined> =>
  transaction(ctx, async tx => {
    const locked = await lockOrder(tx, id);
    const { order } = locked;
    if (sideIn(locked, userId) !== 'buyer') throw new RequestError('forbidden');
    if (order.status !== 'cancelled' && (order.payStatus === 'paid' || order.stockClaim === 'held')) return undefined;
    if (order.lapsed || (awaitsPayment(order) && order.lapsesAt && order.lapsesAt <= new Date())) throw new RequestError('order_lapsed');
    refuseStale(version, order.version);
    if (!awaitsPayment(order)) throw new RequestError('wrong_state');
    if (locked.shopSuspended) throw new RequestError('shop_suspended');
    if (!payMethodsOf(tx.mobileMoney).includes(operator)) refuseProblems({ operator: 'not_offered' });
    await consumeByNumber(tx, 'charges', userId, LIMITS.chargesPerBuyerPerHour, HOUR);
    await refuseUnlessInStock(tx, order);

    const now = new Date();
    const attempt = { orderId: id, operator, phone: phone ?? order.phone, startedAt: now, askAt: now };
    const charge = theRow(await tx.db.insert(charges).values(attempt).returning());
    await changeOrder(tx, locked, { stockClaim: 'held', payMethod: operator, payStatus: 'pending', paymentRef: charge.reference });
    await announceOrder(tx, locked);
    return forGateway(charge, order);
  });

const logSilence = (ctx: Context, { reference }: Charge, error: unknown) =>
  ctx.log.warn({ reference, cause: (error as Error).name }, 'no answer from the mobile money gateway');

/** The attempt is committed before the gateway hears of it, so no money can move that the database doesn't know to ask about. */
export async function startCharge(ctx: Context, userId: string, id: string, request: PayRequest, attempt?: Attempt): Promise<void> {
  let opened: Charge | undefined;
  async function open(within: Context) {
    opened = await openCharge(within, userId, id, request);
    return { reference: opened?.reference };
  }
  // A repeat that arrives after the charge was declined must not prompt the payer again.
  await (attempt ? onlyOnce(ctx, attempt, open) : open(ctx));
  const charge = opened;
  if (charge)
    await ctx.mobileMoney?.request(charge, AbortSignal.timeout(GATEWAY_TIMEOUT_MS)).catch(error => logSilence(ctx, charge, error));
}

/** At the next round while the payer is waiting; after expiry at intervals that grow with the charge's age. */
function nextAskAt(age: number): Date | null {
  return age > LATE_WATCH_MS ? null : new Date(Date.now() + (age < CHARGE_LIFE_MS ? 0 : age / 10));
}

async function followCharge(ctx: Context, gateway: MobileMoneyGateway | undefined, row: ChargeRow, order: OrderRow): Promise<void> {
  const charge = forGateway(row, order);
  const answer = await gateway?.outcomeOf(charge, AbortSignal.timeout(GATEWAY_TIMEOUT_MS)).catch(error => logSilence(ctx, charge, error));
  const outcome: ChargeOutcome = answer ?? 'pending';
  if (outcome !== 'pending') return settleCharge(ctx, row, outcome);

  const age = Date.now() - row.startedAt.getTime();
  if (row.state === 'pending' && age >= CHARGE_LIFE_MS) await settleCharge(ctx, row, 'expired');
  await ctx.db
    .update(charges)
    .set({ askAt: nextAskAt(age) })
    .where(and(eq(charges.reference, row.reference), inArray(charges.state, ['pending', 'expired'])));
}

/** Asks the gateway about every charge that is due. All that it needs is in the database, so it carries on after a restart. */
export async function followCharges(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ charge: charges, order: orders })
    .from(charges)
    .innerJoin(orders, eq(orders.id, charges.orderId))
    .where(and(sql`${charges.askAt} is not null`, lte(charges.askAt, new Date())))
    .orderBy(charges.askAt)
    .limit(ASKED_AT_ONCE);
  const results = await Promise.allSettled(due.map(({ charge, order }) => followCharge(ctx, ctx.mobileMoney, charge, order)));
  for (const result of results) if (result.status === 'rejected') throw result.reason;
}
