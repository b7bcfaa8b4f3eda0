import type { Shop } from '@marketplace/contract/api/shops';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { Context } from '../core/context';
import { DAY, HOUR } from '../core/rateLimits';
import { users } from '../db/tables/accounts';

/** An app in use renews its session every few minutes. This writes once an hour at most. */
export async function noteActivity({ db }: Context, userId: string): Promise<void> {
  const isOutdated = or(isNull(users.activeAt), lt(users.activeAt, new Date(Date.now() - HOUR * 1000)));
  await db
    .update(users)
    .set({ activeAt: new Date() })
    .where(and(eq(users.id, userId), isOutdated));
}

/** Rough on purpose: nobody can follow a seller's comings and goings. */
export function lastActive(activeAt: Date | null): Shop['lastActive'] {
  if (!activeAt) return null;
  const days = (Date.now() - activeAt.getTime()) / (DAY * 1000);
  return days < 1 ? 'day' : days < 7 ? 'week' : days < 31 ? 'month' : 'earlier';
}
