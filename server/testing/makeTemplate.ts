import { openPostgres } from '../db/postgres';
import { scratchPostgres } from './scratchPostgres';

/** The server tests' global set-up on PostgreSQL: one migrated database, for each test server to copy. */
export default async function makeTemplate() {
  if (!process.env.TEST_DATABASE_URL) return;
  const template = await scratchPostgres();
  await (await openPostgres(template.url)).close();
  process.env.TEST_DATABASE_TEMPLATE = template.name;
  globalThis.postgresTemplate = template;
}
