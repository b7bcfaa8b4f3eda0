import type { Parsed } from '@marketplace/contract/api/index';
import { LIMITS } from '@marketplace/contract/limits';
import { awaitsPayment } from '@marketplace/contract/orders/orderStates';
import { OPERATORS } from '@marketplace/contract/orders/payMethods';
import { and, eq } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { consumeByNumber } from '../core/dailyLimits';
import { RequestError, refuseStale } from '../core/errors';
import { onlyOnce, type Attempt } from '../core/idempotency';
import { HOUR } from '../core/rateLimits';
import { theRow } from '../db/database';
import { listings } from '../db/tables/listings';
import { charges, type OrderRow } from '../db/tables/orders';
import { visibleTo } from '../listings/visibility';
import { linePath } from './cart';
import { forGateway, loggedCalls } from './chargeQueries';
import { refuseLapsed } from './lapsing';
import { changeOrder, lockOrder, lockOrderDemands, announceOrder, sideIn } from './orderRows';
import { settleCharge } from './settling';
import { shortages } from './supply';

type PayRequest = Parsed<'POST /orders/:id/pay', 'body'>;

export async function refuseUnlessInStock(ctx: Context, order: OrderRow): Promise<void> {
  const demands = await lockOrderDemands(ctx, order.id);
  const short = await shortages(ctx, demands, and(visibleTo(order.buyerId, 'lookup'), eq(listings.state, 'live')));
  if (short.length === 0) return;
  const fields = Object.fromEntries(short.map(line => [linePath(line), 'out_of_stock'] as const));
  throw new RequestError('out_of_stock', { fields });
}

/** Holds the stock and records the attempt. Gives nothing if the order is paid, or a charge is already under way. */
const openCharge = (ctx: Context, userId: string, id: string, { operator, phone, version }: PayRequest) =>
  transaction(ctx, async tx => {
    const locked = await lockOrder(tx, id);
    const { order } = locked;
    if (sideIn(locked, userId) !== 'buyer') throw new RequestError('forbidden');
    if (order.status !== 'cancelled' && (order.payStatus === 'paid' || order.stockClaim === 'held')) return undefined;
    refuseLapsed(order);
    refuseStale(version, order.version);
    if (!awaitsPayment(order)) throw new RequestError('wrong_state');
    if (locked.shopSuspended) throw new RequestError('shop_suspended');
    const gateway = tx.mobileMoney[operator];
    if (!gateway?.currencies.includes(order.currency)) throw new RequestError('invalid', { fields: { operator: 'not_offered' } });
    await consumeByNumber(tx, 'charges', userId, LIMITS.chargesPerBuyerPerHour, HOUR);
    await refuseUnlessInStock(tx, order);

    const now = new Date();
    const attempt = {
      orderId: id,
      operator,
      phone: phone ?? order.phone,
      startedAt: now,
      askAt: new Date(now.getTime() + gateway.firstQueryMs),
    };
    const charge = theRow(await tx.db.insert(charges).values(attempt).returning());
    await changeOrder(tx, locked, { stockClaim: 'held', payMethod: operator, payStatus: 'pending', paymentRef: charge.reference });
    await announceOrder(tx, locked);
    return { charge, order, gateway };
  });

/** The attempt is committed before the gateway hears of it, so no money can move that the database doesn't know to ask about. */
export async function startCharge(ctx: Context, userId: string, id: string, request: PayRequest, attempt?: Attempt): Promise<void> {
  let opened: Awaited<ReturnType<typeof openCharge>>;
  async function open(within: Context) {
    opened = await openCharge(within, userId, id, request);
    return { reference: opened?.charge.reference };
  }
  // A repeat that arrives after the charge was declined must not prompt the payer again.
  await (attempt ? onlyOnce(ctx, attempt, open) : open(ctx));
  if (!opened) return;
  const { charge, order, gateway } = opened;
  // M-Pesa answers only once the payer has typed the PIN, so the buyer's request does not wait for it.
  ctx.tasks.start('request a charge', async (outside, stopping) => {
    const options = loggedCalls(outside, stopping, { operator: charge.operator, reference: charge.reference });
    const result = await gateway.request(forGateway(charge, order), options);
    if (result.outcome !== 'pending') await settleCharge(outside, charge, result);
  });
}

export function keepGatewaysReady(ctx: Context): void {
  for (const operator of OPERATORS) {
    ctx.tasks.start('keep a gateway ready', async (outside, stopping) =>
      outside.mobileMoney[operator]?.stayReady?.(loggedCalls(outside, stopping, { operator }))
    );
  }
}
