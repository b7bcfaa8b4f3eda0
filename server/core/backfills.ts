import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { backfills } from '../db/tables/system';
import { transaction, type Context } from './context';

/** A pass over stored rows that is too long for a migration. It runs in the background, once for each `version`. */
export interface Backfill<Row extends { id: string } = { id: string }> {
  name: string;
  version: string;
  /** How many rows there are, for the log. */
  count(ctx: Context): Promise<number>;
  /** The next few rows in order of id; none at the end. Slow work belongs here, where no transaction is open. */
  read(ctx: Context, afterId: string): Promise<Row[]>;
  /** Commits with the saved position, so each row is written once. The rows may have changed since `read`. */
  write(ctx: Context, rows: Row[]): Promise<void>;
  /** Commits with the mark that the pass is over. */
  finish?(ctx: Context): Promise<void>;
}

/** How long a process stands aside after a failure, or when another is doing the work. */
const RETRY_MS = 5000;
const LOG_EVERY_MS = 10_000;
// Shorter than PostgreSQL's wait before it looks for a deadlock, so that the backfill gives way and the user's request goes through.
const LOCK_TIMEOUT = sql`set local lock_timeout = '250ms'`;
const LOCK_NOT_AVAILABLE = '55P03';

const isUnfinished = ({ name, version }: Backfill) =>
  and(eq(backfills.name, name), eq(backfills.version, version), isNull(backfills.finishedAt));

/** Starts from the first row unless this version has already begun. The version that started last wins. */
async function register(db: Db, { name, version }: Backfill): Promise<void> {
  await db
    .insert(backfills)
    .values({ name, version })
    .onConflictDoUpdate({
      target: backfills.name,
      set: { version, position: '', rowsDone: 0, finishedAt: null },
      setWhere: ne(backfills.version, version),
    });
}

/** Marks a backfill as done without running it, for code that has just written every row in its current form. */
export async function skipBackfill(db: Db, backfill: Backfill): Promise<void> {
  await register(db, backfill);
  await db.update(backfills).set({ finishedAt: new Date() }).where(isUnfinished(backfill));
}

type Progress = typeof backfills.$inferSelect;

/** Does the batch that follows `from`. Of several processes that try the same batch, one moves the position; the others get nothing. */
async function advance(ctx: Context, backfill: Backfill, from: Progress): Promise<Progress | undefined> {
  const rows = await backfill.read(ctx, from.position);
  const last = rows.at(-1);
  return transaction(ctx, async tx => {
    const [progress] = await tx.db
      .update(backfills)
      .set(last ? { position: last.id, rowsDone: from.rowsDone + rows.length } : { finishedAt: new Date() })
      .where(and(isUnfinished(backfill), eq(backfills.position, from.position)))
      .returning();
    if (!progress) return undefined;
    await tx.db.execute(LOCK_TIMEOUT);
    await (last ? backfill.write(tx, rows) : backfill.finish?.(tx));
    return progress;
  });
}

function progressLog(ctx: Context, backfill: Backfill) {
  const about = { backfill: backfill.name, version: backfill.version };
  let total: number | undefined;
  let loggedAt = 0;
  return async ({ rowsDone: done, finishedAt }: Progress) => {
    if (done === 0) return;
    if (finishedAt) return ctx.log.info({ ...about, done }, 'backfill finished');
    if (Date.now() < loggedAt + LOG_EVERY_MS) return;
    loggedAt = Date.now();
    total ??= await backfill.count(ctx);
    ctx.log.info({ ...about, done, total: Math.max(total, done) }, 'backfill under way');
  };
}

async function runBackfill(ctx: Context, backfill: Backfill, signal: AbortSignal): Promise<void> {
  const log = progressLog(ctx, backfill);
  while (!signal.aborted) {
    let pauseMs = RETRY_MS;
    try {
      const startedAt = performance.now();
      const [from] = await ctx.db.select().from(backfills).where(isUnfinished(backfill));
      if (!from) return;
      const progress = await advance(ctx, backfill, from);
      if (progress) {
        // Pauses for as long as the batch took, which leaves at least half of this process's time for requests.
        pauseMs = performance.now() - startedAt;
        await log(progress);
      }
    } catch (error) {
      const gaveWay = (error as { cause?: { code?: string } }).cause?.code === LOCK_NOT_AVAILABLE;
      if (!gaveWay) ctx.log.error({ err: error, backfill: backfill.name }, 'backfill failed, and will try again');
    }
    await sleep(pauseMs, undefined, { signal }).catch(() => {});
  }
}

/** Gives a function that stops the backfills after their current batch. They resume from there at the next start. */
export async function startBackfills(ctx: Context, all: Backfill[]): Promise<() => Promise<void>> {
  for (const backfill of all) await register(ctx.db, backfill);
  const stopping = new AbortController();
  const running = Promise.all(all.map(backfill => runBackfill(ctx, backfill, stopping.signal)));
  return async () => {
    stopping.abort();
    await running;
  };
}
