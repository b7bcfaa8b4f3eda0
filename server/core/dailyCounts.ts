import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { dailyCounts } from '../db/tables/system';
import type { Context } from './context';

/** The market's days are Kinshasa's, which is one hour ahead of UTC all year. */
export const marketDay = (instant: SQLWrapper): SQL => sql`((${instant} + interval '1 hour') at time zone 'UTC')::date`;
export const TODAY = marketDay(sql`now()`);

export async function countToday({ db }: Context, name: typeof dailyCounts.$inferInsert.name, subject = ''): Promise<void> {
  await db
    .insert(dailyCounts)
    .values({ day: TODAY, name, subject, count: 1 })
    .onConflictDoUpdate({
      target: [dailyCounts.name, dailyCounts.day, dailyCounts.subject],
      set: { count: sql`${dailyCounts.count} + 1` },
    });
}
