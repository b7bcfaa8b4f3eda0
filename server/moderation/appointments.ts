import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { users } from '../db/tables/accounts';

/** The number need not have signed in yet. No API call reaches this. */
export async function appointModerator(db: Db, phone: string): Promise<void> {
  const role = 'moderator';
  await db.insert(users).values({ phone, role }).onConflictDoUpdate({ target: users.phone, set: { role } });
}

/** False if the number was not a moderator's. Rights are read on every call, so they end at once. */
export async function dismissModerator(db: Db, phone: string): Promise<boolean> {
  const changed = await db
    .update(users)
    .set({ role: 'user' })
    .where(and(eq(users.phone, phone), eq(users.role, 'moderator')))
    .returning({ id: users.id });
  return changed.length > 0;
}
