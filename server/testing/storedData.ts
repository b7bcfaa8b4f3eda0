import path from 'node:path';
import { sql } from 'drizzle-orm';
import { openEmbedded } from '../db/embedded';
import { openPostgres } from '../db/postgres';

/** Opens the database of a demo that has stopped. */
export async function withStorage({ DATABASE_URL = undefined, DATA_DIR }, work) {
  const database = await (DATABASE_URL ? openPostgres(DATABASE_URL) : openEmbedded(path.join(DATA_DIR, 'database')));
  return work(database.db).finally(() => database.close());
}

/** By table, each row as JSON text. */
export async function everyRow(db) {
  const tables = {};
  for (const { tablename } of (await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`)).rows) {
    const { rows } = await db.execute(sql`select to_jsonb(t)::text as row from ${sql.identifier(tablename)} t order by 1`);
    tables[tablename] = rows.map(({ row }) => row);
  }
  return tables;
}
