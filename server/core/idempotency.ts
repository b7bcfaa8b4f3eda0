import { and, eq } from 'drizzle-orm';
import { idempotencyKeys } from '../db/tables/system';
import { transaction, type Context } from './context';
import { RequestError } from './errors';

export interface Attempt {
  userId: string;
  key: string;
  requestHashes: [string, string];
}

const rowOf = ({ userId, key }: Attempt) => and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));

export async function earlierReply(ctx: Context, attempt: Attempt): Promise<unknown> {
  const [earlier] = await ctx.db.select().from(idempotencyKeys).where(rowOf(attempt));
  if (earlier && !attempt.requestHashes.includes(earlier.requestHash)) throw new RequestError('key_reused');
  return earlier?.reply;
}

/**
 * Runs `work` once for an Idempotency-Key. The key is stored in the same transaction, so a failed attempt can be retried, and a
 * simultaneous one waits for the first.
 */
export const onlyOnce = (ctx: Context, attempt: Attempt, work: (ctx: Context) => Promise<unknown>): Promise<unknown> =>
  transaction(ctx, async tx => {
    const claimed = await tx.db
      .insert(idempotencyKeys)
      .values({ ...attempt, requestHash: attempt.requestHashes[0] })
      .onConflictDoNothing()
      .returning({ key: idempotencyKeys.key });
    if (claimed.length === 0) return earlierReply(tx, attempt);
    const reply = await work(tx);
    await tx.db.update(idempotencyKeys).set({ reply }).where(rowOf(attempt));
    return reply;
  });
