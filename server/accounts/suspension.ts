import { and, eq, isNotNull } from 'drizzle-orm';
import type { Context } from '../core/context';
import { theRow } from '../db/database';
import { users, type UserRow } from '../db/tables/accounts';
import { numberHash } from './numberHashes';

/** Deleting the account and signing in afresh does not end its suspension. */
export async function inheritSuspension(ctx: Context, user: UserRow): Promise<UserRow> {
  const [earlier] = await ctx.db
    .select({ suspensionId: users.suspensionId, numberHash: users.numberHash })
    .from(users)
    .where(and(isNotNull(users.suspensionId), eq(users.numberHash, numberHash(ctx, user.phone))))
    .limit(1);
  return earlier ? theRow(await ctx.db.update(users).set(earlier).where(eq(users.id, user.id)).returning()) : user;
}
