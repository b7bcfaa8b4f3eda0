import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, rename, stat } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as tar from 'tar';
import { SetupError } from '../db/setupError';
import { folderStore } from '../gateways/folderStore';
import { s3Store, type Bucket } from '../gateways/s3Store';
import { OWNER_FILE } from '../media/storeOwner';
import { entriesOf, inScratchFolder, MEGABYTE, PHOTOS } from './backupFiles';
import { tryBucket, UNFINISHED_FILE } from './bucketSettings';
import { copyPhotos, lengthsIn } from './copyPhotos';
import { dumperFor } from './databaseDumps';
import { say, showProgress } from './progress';
import { configuredStorage } from './storage';

/** Where the photos go, once it is known to hold none. */
interface Destination {
  /** The backup is unpacked inside this folder. */
  workFolder: string;
  take(photos: string, loadDatabase: () => Promise<void>): Promise<void>;
}

const notEmpty = (place: string) => new SetupError(`${place} is not empty, and a restore overwrites nothing.`);

async function emptyFolder(folder: string): Promise<Destination> {
  await mkdir(folder, { recursive: true });
  if (existsSync(path.join(folder, OWNER_FILE)) || (await entriesOf(folder)).length > 0) throw notEmpty(folder);
  return {
    workFolder: folder,
    async take(photos, loadDatabase) {
      await loadDatabase();
      for (const name of existsSync(photos) ? await readdir(photos) : []) await rename(path.join(photos, name), path.join(folder, name));
    },
  };
}

async function emptyBucket(bucket: Bucket): Promise<Destination> {
  await tryBucket(bucket);
  const store = s3Store(bucket);
  const isResumed = await store.read(UNFINISHED_FILE);
  if ((await store.read(OWNER_FILE)) || (!isResumed && (await lengthsIn(store)).size > 0)) throw notEmpty(bucket.url.href);
  return {
    workFolder: process.cwd(),
    // The photos go first: if the network fails, the database is still empty and the command can be run again.
    async take(photos, loadDatabase) {
      await store.write(UNFINISHED_FILE, Buffer.from('restore'));
      await copyPhotos(folderStore(photos), store, 'Copying photo files');
      await loadDatabase();
      await store.remove(UNFINISHED_FILE);
    },
  };
}

async function unpack(file: string, folder: string): Promise<void> {
  const total = Math.ceil((await stat(file)).size / MEGABYTE);
  let done = 0;
  const source = createReadStream(file, { highWaterMark: MEGABYTE });
  source.on('data', () => showProgress('Unpacking, in MB', ++done, total));
  // `sync`, or files would still be landing in the folder while it is removed after an error.
  await pipeline(source, tar.extract({ cwd: folder, sync: true, strict: true, preserveOwner: false }));
}

export async function runRestore(file: string): Promise<void> {
  const storage = configuredStorage();
  const dumper = dumperFor(storage);
  if (!existsSync(file)) throw new SetupError(`There is no backup at ${path.resolve(file)}.`);
  if (!(await dumper.isEmpty()))
    throw new SetupError('The database already holds data, and a restore overwrites nothing. Give it an empty one.');
  const destination = await (storage.bucket ? emptyBucket(storage.bucket) : emptyFolder(storage.mediaFolder));

  await inScratchFolder(path.join(destination.workFolder, 'restoring-'), async scratch => {
    await unpack(file, scratch).catch((error: Error) => {
      throw new SetupError(`${file} could not be unpacked (${error.message}).`);
    });
    if (!existsSync(path.join(scratch, dumper.name))) {
      throw new SetupError(`${file} holds no ${dumper.name}: it is cut short, or was made from the other kind of database.`);
    }
    await destination.take(path.join(scratch, PHOTOS), async () => {
      say('Restoring the database…');
      await dumper.load(path.join(scratch, dumper.name));
    });
  });
  say('Restored.');
}
