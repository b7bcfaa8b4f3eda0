import type { FastifyInstance } from 'fastify';
import type { Backfill } from './backfills';
import type { Context } from './context';
import type { Route } from './routes';

export interface Job {
  name: string;
  everySeconds: number;
  run(ctx: Context): Promise<void>;
}

/** What one folder of the server adds to it. `app` is for what the API table cannot describe: pages and the socket. */
export interface Area {
  routes(route: Route, app: FastifyInstance, ctx: Context): void | Promise<void>;
  jobs?: Job[];
  backfills?: Backfill[];
}
