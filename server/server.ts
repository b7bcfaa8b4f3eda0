import type { FastifyInstance } from 'fastify';
import { AREAS } from './areas';
import { startBackfills } from './core/backfills';
import type { Context } from './core/context';
import { startJobs } from './core/jobs';
import { taskRunner } from './core/tasks';
import type { Database } from './db/database';
import { openSignals } from './db/signals';
import { limitByAddress } from './http/addressLimits';
import { createFramework } from './http/framework';
import { routeMaker } from './http/routes';

export interface ServerParts extends Omit<Context, 'db' | 'signals' | 'log' | 'tasks' | 'afterCommit'> {
  database: Database;
  logLevel: string;
  /** Only these may say, in X-Forwarded-For, whom a request is from. */
  trustedProxies?: string[];
}

export interface Marketplace {
  app: FastifyInstance;
  ctx: Context;
}

/** The whole server, ready to listen. Closing `app` stops its background work and closes the database. */
export async function buildServer({ database, logLevel, trustedProxies, ...parts }: ServerParts): Promise<Marketplace> {
  const app = await createFramework(logLevel, trustedProxies);
  const tasks = taskRunner(() => background);
  const background: Context = { ...parts, db: database.db, signals: await openSignals(database), log: app.log, tasks };
  const ctx = { ...background, db: database.forRequests ?? database.db };

  await limitByAddress(app, ctx);
  const route = routeMaker(app, ctx);
  for (const area of AREAS) await area.routes(route, app, ctx);

  const stopBackfills = await startBackfills(
    background,
    AREAS.flatMap(area => area.backfills ?? [])
  );
  const stopJobs = startJobs(
    background,
    AREAS.flatMap(area => area.jobs ?? [])
  );
  app.addHook('onClose', async () => {
    await Promise.all([stopJobs(), stopBackfills()]);
    await tasks.stop();
    await database.close();
  });
  return { app, ctx };
}
