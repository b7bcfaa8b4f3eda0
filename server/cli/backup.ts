import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rename, stat, symlink } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as tar from 'tar';
import { SetupError } from '../db/setupError';
import { folderStore } from '../gateways/folderStore';
import { s3Store } from '../gateways/s3Store';
import { entriesOf, inScratchFolder, MEGABYTE, PHOTOS } from './backupFiles';
import { refuseUnfinishedCopy } from './bucketSettings';
import { copyPhotos } from './copyPhotos';
import { dumperFor } from './databaseDumps';
import { say, showProgress } from './progress';
import { configuredStorage, requireData, type Storage } from './storage';

/** Makes the photos readable at `folder`, so that a backup is the same wherever they are kept. */
async function gatherPhotos({ bucket, mediaFolder }: Storage, folder: string): Promise<void> {
  if (!bucket) return symlink(mediaFolder, folder, 'junction');
  await refuseUnfinishedCopy(bucket);
  await mkdir(folder);
  await copyPhotos(s3Store(bucket), folderStore(folder), 'Fetching photo files');
}

/**
 * The database is dumped first: a photo's files are written before its row, so each photo that the dump knows is there to copy.
 * The dump goes last in the archive, so that one cut short is never taken for a whole backup.
 */
export async function runBackup(target: string): Promise<void> {
  const storage = configuredStorage();
  const file = path.resolve(target);
  requireData(storage);
  if (existsSync(file)) throw new SetupError(`${file} already exists. Give the backup a new name.`);
  if (!storage.bucket && !existsSync(storage.mediaFolder))
    throw new SetupError(`There is no photo folder at ${storage.mediaFolder}. Set MEDIA_DIR.`);

  const dumper = dumperFor(storage);
  await mkdir(path.dirname(file), { recursive: true });
  await inScratchFolder(`${file}.partial-`, async scratch => {
    say('Copying the database…');
    await dumper.save(path.join(scratch, dumper.name));
    await gatherPhotos(storage, path.join(scratch, PHOTOS));

    const folders = (await entriesOf(path.join(scratch, PHOTOS))).map(name => `${PHOTOS}/${name}`);
    const toCount = new Set(folders);
    let done = 0;
    const onWriteEntry = (entry: tar.WriteEntry) =>
      toCount.has(entry.path.replace(/\/$/, '')) && showProgress('Copying the photo folders', ++done, folders.length);
    const archive = path.join(scratch, 'archive');
    await pipeline(
      tar.create({ cwd: scratch, portable: true, strict: true, onWriteEntry }, [...folders, dumper.name]),
      createWriteStream(archive, { mode: 0o600, flush: true })
    );
    await rename(archive, file);
  });
  say(`Backed up to ${file} (${Math.ceil((await stat(file)).size / MEGABYTE)} MB)`);
}
