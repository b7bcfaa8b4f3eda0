import type { FastifyInstance } from 'fastify';
import type { Backfill } from '../core/backfills';
import type { Context } from '../core/context';
import type { Job } from '../core/jobs';
import type { Route } from './routes';

/** What one folder of the server adds to it. `app` is for what the API table cannot describe: pages and the socket. */
export interface Area {
  routes(route: Route, app: FastifyInstance, ctx: Context): void | Promise<void>;
  jobs?: Job[];
  backfills?: Backfill[];
}
