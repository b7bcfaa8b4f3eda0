import { LIMITS } from '@marketplace/contract/limits';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, type ClientConfig } from 'pg';
import { MIGRATIONS, PLANNER_SETTINGS, theRow, type Database, type Db } from './database';
import { keepListening } from './listener';
import { BoundedPool } from './pool';
import { SetupError } from './setupError';

const MIGRATION_LOCK = 243;

// With the one that listens, these make the 11 connections that docs/operating.md allows a process.
const FOR_REQUESTS = {
  max: 8,
  statement_timeout: LIMITS.statementSeconds * 1000,
  connectionTimeoutMillis: LIMITS.statementSeconds * 1000,
  // A transaction whose connection was lost unnoticed would keep its locks.
  idle_in_transaction_session_timeout: 60_000,
};
const FOR_LONG_WORK = {
  max: 2,
  statement_timeout: LIMITS.jobStatementSeconds * 1000,
  connectionTimeoutMillis: LIMITS.jobStatementSeconds * 1000,
  idle_in_transaction_session_timeout: LIMITS.jobStatementSeconds * 1000,
};

const configFor = (connectionString: string): ClientConfig => ({
  connectionString,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
  options: Object.entries(PLANNER_SETTINGS)
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' '),
});

/** Any other encoding fails on the first name that it cannot hold, and in `normalize()`. */
async function requireUtf8(client: Client): Promise<void> {
  const encoding = theRow((await client.query<{ server_encoding: string }>('show server_encoding')).rows).server_encoding;
  if (encoding === 'UTF8') return;
  throw new SetupError(
    `DATABASE_URL leads to a database in ${encoding}, and it must be in UTF8. Make one with "createdb --encoding=UTF8 ` +
      '--locale=C.UTF-8 --template=template0", and move any data with "marketplace backup" and "marketplace restore".'
  );
}

/** Does some work on a connection of its own, with no migration. */
export async function withConnection<T>(connectionString: string, work: (client: Client) => Promise<T>): Promise<T> {
  const client = new Client(configFor(connectionString)).on('error', () => {});
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`DATABASE_URL does not lead to a working PostgreSQL (${error.message || error.code})`);
  });
  try {
    await requireUtf8(client);
    return await work(client);
  } finally {
    await client.end();
  }
}

const dbOn = (client: BoundedPool) => drizzle({ client, casing: 'snake_case' }) as unknown as Db;

export async function openPostgres(connectionString: string): Promise<Database> {
  await withConnection(connectionString, async client => {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), MIGRATIONS);
  });
  const config = configFor(connectionString);
  const pools = [new BoundedPool({ ...config, ...FOR_LONG_WORK }), new BoundedPool({ ...config, ...FOR_REQUESTS })] as const;
  let stopListening: (() => Promise<void>) | undefined;
  return {
    db: dbOn(pools[0]),
    forRequests: dbOn(pools[1]),
    async listen(...args) {
      stopListening = await keepListening(config, isSilent => pools.forEach(pool => pool.setSuspended(isSilent)), ...args);
    },
    async close() {
      // The listener goes last: it is what ends the wait for a database that hangs.
      await Promise.all(pools.map(pool => pool.end()));
      await stopListening?.();
    },
  };
}
