import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool, type ClientConfig, type PoolClient } from 'pg';
import { MIGRATIONS, PLANNER_SETTINGS, type Database, type Db } from './database';
import { SetupError } from './setupError';

const MIGRATION_LOCK = 243;
const RELISTEN_MS = 1000;
// A new connection must parse and plan every prepared statement again.
const IDLE_CONNECTION_MS = 600_000;

const ignore = () => {};

const configFor = (connectionString: string): ClientConfig => ({
  connectionString,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
  options: Object.entries(PLANNER_SETTINGS)
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' '),
});

/** Does some work on a connection of its own, with no migration. */
export async function withConnection<T>(connectionString: string, work: (client: Client) => Promise<T>): Promise<T> {
  const client = new Client(configFor(connectionString)).on('error', ignore);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`DATABASE_URL does not lead to a working PostgreSQL (${error.message || error.code})`);
  });
  return work(client).finally(() => client.end());
}

function openPool(config: ClientConfig): Pool {
  const borrowed = new Set<PoolClient>();
  // A lost connection fails its own query, and the pool opens another when one is next needed.
  const pool = new Pool({ ...config, idleTimeoutMillis: IDLE_CONNECTION_MS }).on('error', ignore);
  pool.on('acquire', client => borrowed.add(client));
  pool.on('release', (_error, client) => borrowed.delete(client));
  pool.on('connect', client =>
    client.on('error', error => {
      if (!borrowed.has(client)) return;
      // Drizzle never gives a connection back if its BEGIN fails, so each outage would shrink the pool for good.
      client.release(error);
      client.release = ignore;
    })
  );
  return pool;
}

/** Listens until the function that it gives is called, through any number of lost connections. */
async function keepListening(config: ClientConfig, ...[channel, onPayload, onGap]: Parameters<Required<Database>['listen']>) {
  let client: Client;
  let retry: NodeJS.Timeout | undefined;
  let stopped = false;

  async function listen() {
    client = new Client(config).on('error', ignore);
    client.on('notification', ({ payload }) => payload && onPayload(payload));
    client.once('end', () => {
      if (!stopped) retry = setTimeout(() => listen().then(onGap, () => client.end()), RELISTEN_MS);
    });
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
  }
  await listen();

  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
}

export async function openPostgres(connectionString: string): Promise<Database> {
  await withConnection(connectionString, async client => {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), MIGRATIONS);
  });
  const config = configFor(connectionString);
  const pool = openPool(config);
  let stopListening: (() => Promise<void>) | undefined;
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }) as unknown as Db,
    async listen(...args) {
      stopListening = await keepListening(config, ...args);
    },
    async close() {
      await Promise.all([pool.end(), stopListening?.()]);
    },
  };
}
