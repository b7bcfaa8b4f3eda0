import { sql } from 'drizzle-orm';

/** Copies every table aside, and gives the function that puts the copies back. */
export async function saveTables({ db, signals }) {
  const { rows } = await db.execute(sql`select tablename as name from pg_tables where schemaname = 'public'`);
  const run = statements => db.execute(sql.raw(`do $$ begin ${statements.join('; ')}; end $$`));
  await run(['create schema saved', ...rows.map(({ name }) => `create table saved."${name}" as table "${name}"`)]);
  return async () => {
    await run([
      // Turns foreign keys off, so that the order does not matter.
      'set local session_replication_role = replica',
      ...rows.flatMap(({ name }) => [`delete from "${name}"`, `insert into "${name}" table saved."${name}"`]),
    ]);
    signals.tellThisProcess('gap', null);
  };
}
