import { sql, type SQL } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { AggregatorRegistry, collectDefaultMetrics, Gauge, Histogram } from 'prom-client';
import type { Context } from '../core/context';
import { TODAY } from '../core/dailyCounts';
import { listings } from '../db/tables/listings';
import { cases } from '../db/tables/reports';
import { dailyCounts } from '../db/tables/system';

const ageOf = (oldest: SQL) => sql`extract(epoch from now() - (${oldest}))`;

const FROM_DATABASE: Record<string, [help: string, value: SQL]> = {
  database_up: ['1 while the database answers', sql`1`],
  listings_waiting: ['Listings that await review', sql`select count(*) from ${listings} where state = 'pending'`],
  listing_wait_seconds: ['Age of the oldest of them', ageOf(sql`select min(submitted_at) from ${listings} where state = 'pending'`)],
  case_wait_seconds: ['Age of the oldest undecided case', ageOf(sql`select min(opened_at) from ${cases} where opened_at is not null`)],
  texts_today: ['Texts sent since midnight in Kinshasa', sql`select count from ${dailyCounts} where name = 'texts' and day = ${TODAY}`],
};

/** Measures this process. The first process adds up the figures of all: see cli/metricsPort.ts. */
export function collectMetrics(app: FastifyInstance, { db }: Context): void {
  // Making one is what has a worker answer the first process.
  new AggregatorRegistry();
  collectDefaultMetrics();

  const replies = new Histogram({
    name: 'marketplace_reply_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.25, 1, 5],
  });
  // The route's pattern, since its address could name a person.
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) =>
    replies.observe({ method, route: routeOptions.url ?? '', status: statusCode }, elapsedTime / 1000)
  );

  for (const [name, [help, value]] of Object.entries(FROM_DATABASE)) {
    new Gauge({
      name: `marketplace_${name}`,
      help,
      aggregator: 'min',
      // The other figures matter most when the database is down, so that gives 0 and not a failure.
      async collect() {
        const read = await db.execute<{ value: string | null }>(sql`select (${value}) as value`).catch(() => undefined);
        this.set(Number(read?.rows[0]?.value ?? 0));
      },
    });
  }
}
