import type { DailyLimit } from '@marketplace/contract/limits';
import { eq, lte, sql } from 'drizzle-orm';
import { theRow } from '../db/database';
import { rateCounts } from '../db/tables/system';
import type { Context } from './context';
import { RequestError } from './errors';

export const HOUR = 3600;
export const DAY = 24 * HOUR;

interface Spending {
  uses?: number;
  /** The limit's name, which the 429 reply gives to the app. */
  limit?: DailyLimit;
}

/** Adds to a count that all processes share, and gives it with the end of its period. A rollback takes the uses back. */
export async function countUses(ctx: Context, key: string, seconds: number, uses = 1): Promise<{ count: number; resetsAt: Date }> {
  const lapsed = sql`${rateCounts.resetsAt} <= now()`;
  return theRow(
    await ctx.db
      .insert(rateCounts)
      .values({ key, count: uses, resetsAt: sql`now() + make_interval(secs => ${seconds})` })
      .onConflictDoUpdate({
        target: rateCounts.key,
        set: {
          count: sql`case when ${lapsed} then 0 else ${rateCounts.count} end + excluded.count`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${rateCounts.resetsAt} end`,
        },
      })
      .returning()
  );
}

/** Counts a use, and refuses those past `max` in the period. */
export async function consumeRateLimit(
  ctx: Context,
  key: string,
  max: number,
  seconds: number,
  { uses, limit }: Spending = {}
): Promise<void> {
  const { count, resetsAt } = await countUses(ctx, key, seconds, uses);
  if (count > max)
    throw new RequestError('too_many', { limit, retryAfter: Math.max(1, Math.ceil((resetsAt.getTime() - Date.now()) / 1000)) });
}

/** True for the first use of a key in the period, across processes. */
export async function isFirstUse(ctx: Context, key: string, seconds: number): Promise<boolean> {
  const resetsAt = sql`now() + make_interval(secs => ${seconds})`;
  const marked = await ctx.db
    .insert(rateCounts)
    .values({ key, count: 1, resetsAt })
    .onConflictDoUpdate({ target: rateCounts.key, set: { resetsAt }, setWhere: lte(rateCounts.resetsAt, sql`now()`) })
    .returning();
  return marked.length > 0;
}

/** Gives back one use of each. One row at a time, so that it never holds a count while it waits for another. */
export async function refundRateLimit(ctx: Context, ...keys: string[]): Promise<void> {
  const count = sql`greatest(${rateCounts.count} - 1, 0)`;
  for (const key of keys) await ctx.db.update(rateCounts).set({ count }).where(eq(rateCounts.key, key));
}

export async function resetRateLimit(ctx: Context, key: string): Promise<void> {
  await ctx.db.delete(rateCounts).where(eq(rateCounts.key, key));
}
