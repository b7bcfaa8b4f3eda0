import { DAY_FIGURES, type Overview } from '@marketplace/contract/api/staff';
import { and, desc, eq, sql, sum, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { marketDay, TODAY } from '../core/dailyCounts';
import type { Db } from '../db/database';
import { users } from '../db/tables/accounts';
import { taps } from '../db/tables/contact';
import { listings, revisions } from '../db/tables/listings';
import { orders } from '../db/tables/orders';
import { reports } from '../db/tables/reports';
import { dailyCounts } from '../db/tables/system';

const DAYS = sql.raw('30');
export const IS_RECENT_COUNT = sql`${dailyCounts.day} > ${TODAY} - ${DAYS}`;

const byDay = (when: PgColumn, figure = sql`count(*)`) => sql`
  select ${marketDay(when)} as day, ${figure}::int as figure from ${when.table}
  where ${when} > now() - make_interval(days => ${DAYS}) group by 1`;

const WAIT = sql`extract(epoch from ${revisions.approvedAt} - ${revisions.submittedAt}) / 60`;

const FIGURES: Record<(typeof DAY_FIGURES)[number] | 'waitMinutes', SQL> = {
  people: byDay(users.createdAt),
  listings: byDay(listings.publishedAt),
  contacts: byDay(taps.createdAt),
  orders: byDay(orders.createdAt),
  reports: byDay(reports.createdAt),
  texts: sql`select day, count as figure from ${dailyCounts} where name = 'texts'`,
  waitMinutes: byDay(revisions.approvedAt, sql`percentile_cont(0.5) within group (order by ${WAIT})`),
};

export async function recentDays(db: Db): Promise<Overview['days']> {
  const entries = Object.entries(FIGURES).map(([name, query]) => ({ name: sql.identifier(name), query }));
  const { rows } = await db.execute<{ day: string } & Record<keyof typeof FIGURES, number | null>>(sql`
    select day::text ${sql.join(entries.map(({ name }) => sql`, ${name}.figure as ${name}`))}
    from (select ${TODAY} - ago as day from generate_series(0, ${DAYS} - 1) as ago) as days
    ${sql.join(entries.map(({ name, query }) => sql` left join (${query}) as ${name} using (day)`))}
    order by days.day desc`);
  return rows.map(row => ({
    day: row.day,
    counts: Object.fromEntries(DAY_FIGURES.map(name => [name, row[name] ?? 0])) as Overview['days'][number]['counts'],
    waitMinutes: row.waitMinutes,
  }));
}

const SEARCHES_READ = 300;
const SEARCHES_SHOWN = 30;

export async function commonEmptySearches(db: Db): Promise<Overview['emptySearches']> {
  const count = sum(dailyCounts.count).mapWith(Number);
  const searches = await db
    .select({ words: dailyCounts.subject, count })
    .from(dailyCounts)
    .where(and(eq(dailyCounts.name, 'emptySearches'), IS_RECENT_COUNT))
    .groupBy(dailyCounts.subject)
    .orderBy(desc(count), dailyCounts.subject)
    .limit(SEARCHES_READ);
  // The app searches as people type, so "pirogue" brings "pir" and "pirog" with it.
  const isUnfinished = (one: (typeof searches)[number]) =>
    searches.some(other => other !== one && other.words.startsWith(one.words) && other.count >= one.count);
  return searches.filter(one => !isUnfinished(one)).slice(0, SEARCHES_SHOWN);
}
