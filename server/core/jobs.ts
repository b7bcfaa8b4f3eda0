import { setTimeout as sleep } from 'node:timers/promises';
import { covers, type StalePath } from '@marketplace/contract/stalePaths';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { jobClaims } from '../db/tables/system';
import type { Context } from './context';

export interface Job {
  name: string;
  everySeconds: number;
  /** It also runs, in every process, soon after a change to this path. Such a job must claim its own pieces of work. */
  alsoWhenStale?: StalePath;
  /** A long run should end early once `stopping` is aborted. */
  run(ctx: Context, stopping: AbortSignal): Promise<void>;
}

const LONGEST_WAIT_SECONDS = 60;
/** Lets one run answer a burst of changes. */
const GATHERING_MS = 300;

const nextDue = ({ everySeconds }: Job) => sql`now() + make_interval(secs => ${everySeconds})`;

/** True if the job is due and this process may run it. When several processes ask at once, only one gets true. */
async function claim(ctx: Context, job: Job): Promise<boolean> {
  const dueAt = nextDue(job);
  const claimed = await ctx.db
    .insert(jobClaims)
    .values({ name: job.name, dueAt })
    .onConflictDoUpdate({ target: jobClaims.name, set: { dueAt }, setWhere: lte(jobClaims.dueAt, sql`now()`) })
    .returning();
  return claimed.length > 0;
}

/** A job is switched off by making it due later than it would ever make itself. */
const isSwitchedOn = async ({ db }: Context, job: Job): Promise<boolean> =>
  (await db.$count(jobClaims, and(eq(jobClaims.name, job.name), gt(jobClaims.dueAt, nextDue(job))))) === 0;

/** Gives a function that stops the jobs and waits for those under way. */
export function startJobs(ctx: Context, jobs: Job[]): () => Promise<void> {
  const stopping = new AbortController();
  const running = new Map<Job, Promise<void>>();
  const woken = new Set<Job>();

  async function attempt(job: Job) {
    do {
      try {
        if (woken.has(job)) await sleep(GATHERING_MS, undefined, { signal: stopping.signal });
        if (await (woken.delete(job) ? isSwitchedOn : claim)(ctx, job)) await job.run(ctx, stopping.signal);
      } catch (error) {
        if (!stopping.signal.aborted) ctx.log.error({ err: error, job: job.name }, 'job failed');
      }
    } while (woken.has(job) && !stopping.signal.aborted);
    running.delete(job);
  }
  const start = (job: Job) => running.has(job) || running.set(job, attempt(job));

  const timers = jobs.map(job => setInterval(() => start(job), Math.min(job.everySeconds / 2, LONGEST_WAIT_SECONDS) * 1000));
  ctx.signals.on('change', ({ stale }) => {
    for (const job of jobs) {
      if (!job.alsoWhenStale || !covers(Object.values(stale).flat(), job.alsoWhenStale)) continue;
      woken.add(job);
      start(job);
    }
  });
  return async () => {
    stopping.abort();
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
