import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, openAsBlob } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { withConnection } from '../db/postgres';
import { SetupError } from '../db/setupError';
import type { Storage } from './storage';

/** How one kind of database goes into a file and comes back. */
export interface Dumper {
  /** The file's name in a backup. */
  name: string;
  isEmpty(): Promise<boolean>;
  /** The database as it was at one moment, while the server goes on working. */
  save(file: string): Promise<void>;
  /** Restores the whole dump, or changes nothing. */
  load(file: string): Promise<void>;
}

async function runPostgresTool(tool: string, databaseUrl: string, args: string[]): Promise<void> {
  // The password is taken out of the URL, because other users of the machine can read a command line.
  const [, start, password, end] = /^([^/]+\/\/[^:@/]*):([^/]*)(@.*)$/.exec(databaseUrl) ?? [];
  const env = { ...process.env, ...(password && { PGPASSWORD: decodeURIComponent(password) }) };
  const dbname = password ? `${start}${end}` : databaseUrl;
  const child = spawn(tool, [`--dbname=${dbname}`, '--no-owner', '--no-privileges', '--no-comments', ...args], { env, stdio: 'inherit' });
  const [code] = await once(child, 'exit').catch(() => {
    throw new SetupError(`${tool} was not found. Install PostgreSQL's client programs (postgresql-client on Debian).`);
  });
  if (code !== 0) throw new SetupError(`${tool} failed, for the reason above.`);
}

const postgresDumper = (url: string): Dumper => ({
  name: 'postgres.dump',
  isEmpty: () => withConnection(url, async client => (await client.query('select from pg_stat_user_tables')).rowCount === 0),
  save: file => runPostgresTool('pg_dump', url, ['--format=custom', `--file=${file}`]),
  load: file => runPostgresTool('pg_restore', url, ['--single-transaction', file]),
});

const embeddedDumper = (folder: string): Dumper => ({
  name: 'embedded.tgz',
  isEmpty: async () => !existsSync(folder),
  async save(file) {
    const snapshot = await (await import('./snapshots')).takeSnapshot(folder);
    await writeFile(file, Buffer.from(await snapshot.arrayBuffer()));
  },
  async load(file) {
    await mkdir(path.dirname(folder), { recursive: true });
    await (await import('../db/embedded')).createEmbedded(folder, await openAsBlob(file, { type: 'application/gzip' }));
  },
});

export const dumperFor = ({ databaseUrl, databaseFolder }: Storage): Dumper =>
  databaseUrl ? postgresDumper(databaseUrl) : embeddedDumper(databaseFolder);
