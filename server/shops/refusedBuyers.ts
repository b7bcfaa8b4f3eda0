import { eq, inArray } from 'drizzle-orm';
import { numberHashes } from '../accounts/numberHashes';
import type { Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { users } from '../db/tables/accounts';
import { refusedBuyers } from '../db/tables/orders';

/** The shops that refused this account, or an earlier one with its number. */
export async function shopsRefusing(ctx: Context, buyerId: string): Promise<Set<string>> {
  const [buyer] = await ctx.db.select({ phone: users.phone }).from(users).where(eq(users.id, buyerId));
  const rows = await ctx.db
    .select({ shopId: refusedBuyers.shopId })
    .from(refusedBuyers)
    .where(inArray(refusedBuyers.numberHash, numberHashes(ctx, found(buyer).phone)));
  return new Set(rows.map(({ shopId }) => shopId));
}

export async function checkBuyerAccepted(ctx: Context, shopId: string, buyerId: string): Promise<void> {
  if ((await shopsRefusing(ctx, buyerId)).has(shopId)) throw new RequestError('buyer_refused');
}
