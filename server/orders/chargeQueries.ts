import type { Operator } from '@marketplace/contract/orders/payMethods';
import { and, eq, lte, ne, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { countUses, HOUR } from '../core/rateLimits';
import { charges, orders, type ChargeRow, type OrderRow } from '../db/tables/orders';
import { PENDING, type CallOptions, type Charge } from '../gateways/mobileMoney/gateway';
import { CHARGE_LIFE_MS, settleCharge } from './settling';

const ASKED_AT_ONCE = 50;
/** How long an expired or failed charge is still asked after, in case it succeeds late. */
const LATE_WATCH_MS = 7 * 24 * HOUR * 1000;
/** Anyone who knows a charge's reference can fake its callback, and must not flood the operator that way. */
const CALLBACKS_HEEDED_PER_HOUR = 10;

export const forGateway = ({ reference, phone, startedAt }: ChargeRow, { totalMinor, currency }: OrderRow): Charge => ({
  ...{ reference, phone, startedAt, currency },
  amountMinor: totalMinor,
});

export const loggedCalls = (ctx: Context, signal: AbortSignal, about: { operator: Operator; reference?: string }): CallOptions => ({
  signal,
  report: ({ meaning, alarming, ...call }) =>
    ctx.log[alarming ? 'warn' : call.step === 'charge' ? 'info' : 'debug']({ ...about, ...call }, `mobile money: ${meaning}`),
});

const ageOf = ({ startedAt }: ChargeRow) => Date.now() - startedAt.getTime();

/** At the operator's pace while the payer is waiting; afterwards at intervals that grow with the charge's age. */
function nextAskAt(ctx: Context, charge: ChargeRow): Date | null {
  if (charge.state === 'pending') return new Date(Date.now() + (ctx.mobileMoney[charge.operator]?.queryEveryMs ?? 0));
  if (charge.state === 'paid' || ageOf(charge) >= LATE_WATCH_MS) return null;
  // A failure is seldom taken back, but a single query could go unanswered and lose that money for good.
  return new Date(Date.now() + (charge.state === 'failed' ? Math.max(ageOf(charge), CHARGE_LIFE_MS) : ageOf(charge) / 10));
}

async function queryCharge(ctx: Context, stopping: AbortSignal, charge: ChargeRow, order: OrderRow): Promise<void> {
  const { operator, reference } = charge;
  const gateway = ctx.mobileMoney[operator];
  const result = (await gateway?.query(forGateway(charge, order), loggedCalls(ctx, stopping, { operator, reference }))) ?? PENDING;
  if (result.outcome !== 'pending') await settleCharge(ctx, charge, result);
  else if (charge.state === 'pending' && ageOf(charge) >= CHARGE_LIFE_MS) await settleCharge(ctx, charge, { outcome: 'expired' });
}

/**
 * Starts a status query for every charge that is due, without waiting for them: one slow operator must not hold up the others.
 * All that it needs is in the database, so it carries on after a restart.
 */
export async function followCharges(ctx: Context): Promise<void> {
  const isDue = and(sql`${charges.askAt} is not null`, lte(charges.askAt, new Date()));
  const due = await ctx.db
    .select({ charge: charges, order: orders })
    .from(charges)
    .innerJoin(orders, eq(orders.id, charges.orderId))
    .where(isDue)
    .orderBy(charges.askAt)
    .limit(ASKED_AT_ONCE);
  for (const { charge, order } of due) {
    const claimed = await ctx.db
      .update(charges)
      .set({ askAt: nextAskAt(ctx, charge) })
      .where(and(eq(charges.reference, charge.reference), eq(charges.state, charge.state), isDue))
      .returning({ reference: charges.reference });
    if (claimed.length) ctx.tasks.start('query a charge', (outside, stopping) => queryCharge(outside, stopping, charge, order));
  }
}

/** All that a callback does. What it says is never believed. */
export async function querySoon(ctx: Context, operator: Operator, reference: string): Promise<void> {
  const isOpen = and(eq(charges.reference, reference), eq(charges.operator, operator), ne(charges.state, 'paid'));
  if (!(await ctx.db.$count(charges, isOpen))) return;
  const { count } = await countUses(ctx, `callbacks:${reference}`, HOUR);
  if (count <= CALLBACKS_HEEDED_PER_HOUR) await ctx.db.update(charges).set({ askAt: new Date() }).where(isOpen);
}
