import { setTimeout as sleep } from 'node:timers/promises';
import { CURRENCY_IDS } from '@marketplace/contract/money';
import { OPERATORS } from '@marketplace/contract/orders/payMethods';
import { eq } from 'drizzle-orm';
import { charges } from '../db/tables/orders';
import { followCharges } from '../orders/chargeQueries';
import { CHARGE_LIFE_MS } from '../orders/settling';

/** Replaces the demo's stand-in with gateways that answer what the test says, and `pending` until then. */
export function scriptMobileMoney(ctx) {
  const outcomes = new Map();
  const requests = [];
  for (const operator of OPERATORS) {
    ctx.mobileMoney[operator] = {
      ...{ currencies: CURRENCY_IDS, firstQueryMs: 0, queryEveryMs: 60_000 },
      request: async charge => (requests.push({ ...charge, operator }), { outcome: 'pending' }),
      query: async ({ reference }) => ({ outcome: outcomes.get(reference) ?? 'pending' }),
    };
  }

  async function follow(reference, change, state) {
    const isCharge = eq(charges.reference, reference);
    await ctx.db
      .update(charges)
      .set({ ...change, askAt: new Date(0) })
      .where(isCharge);
    await followCharges(ctx);
    while ((await ctx.db.select().from(charges).where(isCharge))[0].state !== state) await sleep(2);
  }

  return {
    requests,
    answer: (reference, outcome) => (outcomes.set(reference, outcome), follow(reference, {}, outcome)),
    expire: reference => follow(reference, { startedAt: new Date(Date.now() - CHARGE_LIFE_MS) }, 'expired'),
  };
}
