import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, lt, or } from 'drizzle-orm';
import type { Context } from '../core/context';
import { notices } from '../db/tables/notices';
import { daysAgo } from '../db/times';

/** Deletes old notices. Nothing is lost: the order, listing or decision that each one announced still shows the event. */
export async function clearOldNotices({ db }: Context): Promise<void> {
  const wasReadLongAgo = and(eq(notices.read, true), lt(notices.createdAt, daysAgo(LIMITS.readNoticeDays)));
  await db.delete(notices).where(or(wasReadLongAgo, lt(notices.createdAt, daysAgo(LIMITS.unreadNoticeDays))));
}
