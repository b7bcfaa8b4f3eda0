import { and, eq, inArray } from 'drizzle-orm';
import { numberHashes } from '../accounts/numberHashes';
import { suspendedNumbers } from '../db/tables/reports';
import type { Context } from '../http/context';
import { Refusal } from '../http/refusal';

/** Deleting the account and signing in afresh does not end a suspension. */
export async function refuseSuspendedSignIn(ctx: Context, phone: string): Promise<void> {
  const isBarred = and(inArray(suspendedNumbers.hash, numberHashes(ctx, phone)), eq(suspendedNumbers.isSignIn, true));
  if (await ctx.db.$count(suspendedNumbers, isBarred)) throw new Refusal('shop_suspended');
}
