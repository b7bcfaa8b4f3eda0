import { randomInt } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { RequestError } from '../core/errors';

// Well under the second after which PostgreSQL ends a deadlock by failing either side.
const LOCK_WAIT_MS = 100;
const ATTEMPTS = 40;
const LOCK_NOT_AVAILABLE = '55P03';

const isLockTimeout = (error: unknown): boolean =>
  error instanceof Object && (('code' in error && error.code === LOCK_NOT_AVAILABLE) || isLockTimeout((error as Error).cause));

/**
 * A transaction that locks too many kinds of row to keep to everyone else's order of locks. When it meets a lock that is not soon
 * released it rolls back and starts again, so that it never leaves another request in a deadlock.
 */
export async function transactionWithLockRetry(ctx: Context, work: (ctx: Context) => Promise<void>): Promise<void> {
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    try {
      return await transaction(ctx, async tx => {
        await tx.db.execute(sql`select set_config('lock_timeout', ${String(LOCK_WAIT_MS)}, true)`);
        await work(tx);
      });
    } catch (error) {
      if (!isLockTimeout(error)) throw error;
      await sleep(randomInt(LOCK_WAIT_MS));
    }
  }
  throw new RequestError('unavailable');
}
