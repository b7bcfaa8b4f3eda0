import { and, eq, not, notLike } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../db/tables/accounts';
import { RequestError } from './errors';

/** A deleted account keeps its row, for other people's orders and reports, with this in place of its number. */
export const deletedPhone = (userId: string): string => `deleted:${userId}`;
export const ACCOUNT_EXISTS = notLike(users.phone, deletedPhone('%'));
export const ACCOUNT_DELETED = not(ACCOUNT_EXISTS).mapWith(Boolean);

/**
 * Locks the account until the transaction ends, and refuses one that is deleted. `key share` locks keep out only `update`, which a
 * deletion takes: so a write either commits before the deletion begins, or waits for it and is refused.
 */
export async function holdAccount(db: Db, userId: string, lock: 'key share' | 'update'): Promise<void> {
  const held = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), ACCOUNT_EXISTS))
    .for(lock);
  if (held.length === 0) throw new RequestError('signed_out');
}
