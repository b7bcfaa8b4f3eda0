import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';
import { MIGRATIONS, PLANNER_SETTINGS, type Database, type Db } from './database';

const MIGRATION_LOCK = 243;

async function migrateUnderLock(connectionString: string): Promise<void> {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK]);
    await migrate(drizzle({ client }), MIGRATIONS);
  } finally {
    await client.end();
  }
}

export async function openPostgres(connectionString: string): Promise<Database> {
  await migrateUnderLock(connectionString);
  const options = Object.entries(PLANNER_SETTINGS)
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const pool = new Pool({ connectionString, options });
  const listener = new Client({ connectionString });
  return {
    db: drizzle({ client: pool, casing: 'snake_case' }) as unknown as Db,
    async listen(channel, onPayload) {
      await listener.connect();
      listener.on('notification', ({ payload }) => payload && onPayload(payload));
      await listener.query(`listen ${listener.escapeIdentifier(channel)}`);
    },
    async close() {
      await Promise.all([pool.end(), listener.end()]);
    },
  };
}
