import { and, eq } from 'drizzle-orm';
import { suspendedNumbers } from '../db/tables/reports';
import { keyedHash, type Context } from '../http/context';
import { Refusal } from '../http/refusal';

export const numberHash = (ctx: Context, phone: string): string => keyedHash(ctx, 'suspended number', phone);

/** Deleting the account and signing in afresh does not end a suspension. */
export async function refuseSuspendedSignIn(ctx: Context, phone: string): Promise<void> {
  const isBarred = and(eq(suspendedNumbers.hash, numberHash(ctx, phone)), eq(suspendedNumbers.isSignIn, true));
  if (await ctx.db.$count(suspendedNumbers, isBarred)) throw new Refusal('shop_suspended');
}
