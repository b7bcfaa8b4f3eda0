import { writeFile } from 'node:fs/promises';
import { LIMITS } from '@marketplace/contract/limits';
import { sql } from 'drizzle-orm';
import { Outage } from '../db/outages';
import { WRITE_TEST_FILE, type FileStore } from '../gateways/fileStore';
import { withScratchFile } from '../gateways/scratchFile';
import type { Context } from './context';

// About what the four sizes of a heavy photo take.
const WRITE_TEST_BYTES = 1024 * 1024;
// Anyone may call /health, and must not be able to keep the disk busy.
const WRITE_TEST_EVERY_MS = 2000;

async function tryWriting(store: FileStore): Promise<void> {
  const bytes = Buffer.alloc(WRITE_TEST_BYTES);
  try {
    await withScratchFile(file => writeFile(file, bytes));
    await store.write(WRITE_TEST_FILE, bytes);
    await store.remove(WRITE_TEST_FILE);
  } catch (cause) {
    throw new Outage('Photos cannot be stored', { cause });
  }
}

/** Gives a check that soon rejects, unless the database answers and a photo could be stored. */
export function healthCheck(): (ctx: Context) => Promise<void> {
  let writeTest: Promise<void> | undefined;
  const forgetLater = () => setTimeout(() => (writeTest = undefined), WRITE_TEST_EVERY_MS).unref();

  return async ({ db, photoStore }) => {
    writeTest ??= tryWriting(photoStore).finally(forgetLater);
    let deadline: NodeJS.Timeout | undefined;
    const late = new Promise((_resolve, reject) => {
      deadline = setTimeout(reject, LIMITS.databaseSilenceSeconds * 1000, new Outage('The database or the disk does not answer'));
    });
    await Promise.race([Promise.all([db.execute(sql`select 1`), writeTest]), late]).finally(() => clearTimeout(deadline));
  };
}
