import { lte, sql } from 'drizzle-orm';
import { jobClaims } from '../db/tables/system';
import type { Context } from './context';

export interface Job {
  name: string;
  everySeconds: number;
  run(ctx: Context): Promise<void>;
}

const LONGEST_WAIT_SECONDS = 60;

/** True if the job is due and this process may run it. When several processes ask at once, only one gets true. */
async function claim(ctx: Context, { name, everySeconds }: Job): Promise<boolean> {
  const dueAt = sql`now() + make_interval(secs => ${everySeconds})`;
  const claimed = await ctx.db
    .insert(jobClaims)
    .values({ name, dueAt })
    .onConflictDoUpdate({ target: jobClaims.name, set: { dueAt }, setWhere: lte(jobClaims.dueAt, sql`now()`) })
    .returning();
  return claimed.length > 0;
}

/** Gives a function that stops the jobs and waits for those under way. */
export function startJobs(ctx: Context, jobs: Job[]): () => Promise<void> {
  const running = new Map<Job, Promise<void>>();
  const attempt = async (job: Job) => {
    try {
      if (await claim(ctx, job)) await job.run(ctx);
    } catch (error) {
      ctx.log.error({ err: error, job: job.name }, 'job failed');
    }
    running.delete(job);
  };
  const timers = jobs.map(job =>
    setInterval(() => running.has(job) || running.set(job, attempt(job)), Math.min(job.everySeconds / 2, LONGEST_WAIT_SECONDS) * 1000)
  );
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
