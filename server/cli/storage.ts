import { existsSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { Db } from '../db/database';
import { openPostgres } from '../db/postgres';
import { SetupError } from '../db/setupError';
import type { Bucket } from '../gateways/s3Store';
import { readBucketSettings } from './bucketSettings';
import { requireSettings } from './settings';

export interface Storage {
  /** Without one, the database is the embedded one in `databaseFolder`. */
  databaseUrl?: string;
  databaseFolder: string;
  mediaFolder: string;
  /** With one, the photos are there and not in `mediaFolder`. */
  bucket?: Bucket;
}

const optional = z.string().optional();

export function demoStorage(): Storage {
  const { DATABASE_URL, DATA_DIR = '.data/demo' } = requireSettings({ DATABASE_URL: optional, DATA_DIR: optional });
  return { databaseUrl: DATABASE_URL, databaseFolder: path.resolve(DATA_DIR, 'database'), mediaFolder: path.resolve(DATA_DIR, 'media') };
}

/** For the commands that work on either: the data of `serve` where its settings are given, else the demo's. */
export function configuredStorage(): Storage {
  const { MEDIA_DIR } = requireSettings({ MEDIA_DIR: optional });
  const storage = demoStorage();
  if (!storage.databaseUrl) return storage;
  const { bucket, problems } = readBucketSettings(process.env);
  if (problems.length) throw new SetupError(problems.join('\n'));
  return { ...storage, bucket, mediaFolder: MEDIA_DIR ? path.resolve(MEDIA_DIR) : storage.mediaFolder };
}

export function requireData({ databaseUrl, databaseFolder }: Storage): void {
  if (databaseUrl || existsSync(databaseFolder)) return;
  throw new SetupError(`There is no database in ${path.dirname(databaseFolder)}. Set DATABASE_URL, or DATA_DIR for a demo.`);
}

export async function withDatabase<T>(work: (db: Db) => Promise<T>): Promise<T> {
  const storage = configuredStorage();
  requireData(storage);
  const { databaseUrl, databaseFolder } = storage;
  const database = await (databaseUrl ? openPostgres(databaseUrl) : (await import('../db/embedded')).openEmbedded(databaseFolder));
  return work(database.db).finally(() => database.close());
}
