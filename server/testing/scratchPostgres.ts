import { Client } from 'pg';
import { newId } from '../db/columns';

const { TEST_DATABASE_URL } = process.env;

async function administer(statement) {
  const client = new Client({ connectionString: TEST_DATABASE_URL });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new database on the PostgreSQL at TEST_DATABASE_URL. */
export async function scratchPostgres(options = '') {
  const name = `test_${newId()}`;
  await administer(`create database ${name} ${options}`);
  return { name, url: new URL(`/${name}`, TEST_DATABASE_URL).href, drop: () => administer(`drop database ${name} with (force)`) };
}
