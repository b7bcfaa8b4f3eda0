import { WEST_OFFSET_MS } from '@marketplace/contract/timeZones';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { dailyCounts } from '../db/tables/system';
import type { Context } from './context';

const KINSHASA_OFFSET = sql.raw(`interval '${WEST_OFFSET_MS} milliseconds'`);

/** The market's days are Kinshasa's. */
export const marketDay = (instant: SQLWrapper): SQL => sql`((${instant} + ${KINSHASA_OFFSET}) at time zone 'UTC')::date`;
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
