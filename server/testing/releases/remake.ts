import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { pg_trgm } from '@electric-sql/pglite/contrib/pg_trgm';
import { drizzle } from 'drizzle-orm/pglite';
import { migrate } from 'drizzle-orm/pglite/migrator';
import { MIGRATIONS } from '../../db/database';
import journal from '../../db/migrations/meta/_journal.json';

/** The data folder as that release left it: only its own migrations applied, then its rows and photos. */
export async function remake(release, folder) {
  const migrationsFolder = `${folder}-migrations`;
  await cp(MIGRATIONS.migrationsFolder, migrationsFolder, { recursive: true });
  await writeFile(
    `${migrationsFolder}/meta/_journal.json`,
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, release.migrations) })
  );
  await mkdir(folder);
  const client = await PGlite.create({ dataDir: `${folder}/database`, extensions: { pg_trgm } });
  await migrate(drizzle({ client }), { migrationsFolder });
  // Puts foreign keys off, so that tables load in any order.
  await client.exec('set session_replication_role = replica');
  for (const [table, rows] of Object.entries(release.tables).filter(([, some]) => some.length)) {
    const columns = Object.keys(JSON.parse(rows[0])).map(name => `"${name}"`);
    await client.query(
      `insert into ${table} (${columns}) select ${columns} from jsonb_populate_recordset(null::${table}, $1::text::jsonb)`,
      [`[${rows}]`]
    );
  }
  await client.close();
  for (const [name, bytes] of Object.entries(release.photos)) {
    await mkdir(path.dirname(`${folder}/media/${name}`), { recursive: true });
    await writeFile(`${folder}/media/${name}`, bytes, 'base64');
  }
}
