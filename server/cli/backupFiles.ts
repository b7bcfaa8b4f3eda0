import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { FORMER_SECRET_FILE, WRITE_TEST_FILE } from '../gateways/fileStore';
import { OWNER_FILE } from '../media/storeOwner';

/** The photos' folder inside a backup. */
export const PHOTOS = 'media';
export const MEGABYTE = 1024 * 1024;

// A folder that is a disk of its own always holds lost+found. A restored database is a new one, and claims its folder at its first start.
const NOT_PHOTOS = ['lost+found', WRITE_TEST_FILE, OWNER_FILE, FORMER_SECRET_FILE];
export const entriesOf = async (folder: string) => (await readdir(folder)).filter(name => !NOT_PHOTOS.includes(name));

export async function inScratchFolder(prefix: string, work: (folder: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(prefix);
  await work(folder).finally(() => rm(folder, { recursive: true }));
}
