import { and, eq, inArray } from 'drizzle-orm';
import { numberHashes } from '../accounts/numberHashes';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { suspendedNumbers } from '../db/tables/reports';

/** Deleting the account and signing in afresh does not end a suspension. */
export async function refuseSuspendedSignIn(ctx: Context, phone: string): Promise<void> {
  const isBarred = and(inArray(suspendedNumbers.hash, numberHashes(ctx, phone)), eq(suspendedNumbers.isSignIn, true));
  if (await ctx.db.$count(suspendedNumbers, isBarred)) throw new RequestError('shop_suspended');
}
