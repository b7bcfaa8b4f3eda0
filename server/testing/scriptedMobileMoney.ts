import { OPERATORS } from '@marketplace/contract/orders/payMethods';
import { eq } from 'drizzle-orm';
import { charges } from '../db/tables/orders';
import { CHARGE_LIFE_MS, followCharges } from '../orders/charging';

/** Replaces the demo's stand-in with a gateway that answers what the test says, and `pending` until then. */
export function scriptMobileMoney(ctx) {
  const outcomes = new Map();
  const requests = [];
  ctx.mobileMoney = {
    operators: OPERATORS,
    request: async charge => void requests.push(charge),
    outcomeOf: async ({ reference }) => outcomes.get(reference) ?? 'pending',
  };

  async function follow(reference, change, state) {
    const isCharge = eq(charges.reference, reference);
    // The server's own job runs alongside, and may put the charge off between these two steps.
    do {
      await ctx.db
        .update(charges)
        .set({ ...change, askAt: new Date(0) })
        .where(isCharge);
      await followCharges(ctx);
    } while ((await ctx.db.select().from(charges).where(isCharge))[0].state !== state);
  }

  return {
    requests,
    answer: (reference, outcome) => (outcomes.set(reference, outcome), follow(reference, {}, outcome)),
    expire: reference => follow(reference, { startedAt: new Date(Date.now() - CHARGE_LIFE_MS) }, 'expired'),
  };
}
