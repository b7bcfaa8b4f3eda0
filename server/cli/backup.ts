import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm, stat, symlink } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import * as tar from 'tar';
import { SetupError } from '../db/setupError';
import { FORMER_SECRET_FILE, WRITE_TEST_FILE } from '../gateways/fileStore';
import { OWNER_FILE } from '../media/storeOwner';
import { dumperFor } from './databaseDumps';
import { say, showProgress } from './progress';
import { configuredStorage, requireData } from './storage';

const PHOTOS = 'media';
const MEGABYTE = 1024 * 1024;

// A folder that is a disk of its own always holds lost+found. A restored database is a new one, and claims its folder at its first start.
const NOT_PHOTOS = ['lost+found', WRITE_TEST_FILE, OWNER_FILE, FORMER_SECRET_FILE];
const entriesOf = async (folder: string) => (await readdir(folder)).filter(name => !NOT_PHOTOS.includes(name));

async function inScratchFolder(prefix: string, work: (folder: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(prefix);
  await work(folder).finally(() => rm(folder, { recursive: true }));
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
  if (!existsSync(storage.mediaFolder)) throw new SetupError(`There is no photo folder at ${storage.mediaFolder}. Set MEDIA_DIR.`);

  const dumper = dumperFor(storage);
  await mkdir(path.dirname(file), { recursive: true });
  await inScratchFolder(`${file}.partial-`, async scratch => {
    say('Copying the database…');
    await dumper.save(path.join(scratch, dumper.name));
    await symlink(storage.mediaFolder, path.join(scratch, PHOTOS), 'junction');

    const folders = (await entriesOf(storage.mediaFolder)).map(name => `${PHOTOS}/${name}`);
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

async function unpack(file: string, folder: string): Promise<void> {
  const total = Math.ceil((await stat(file)).size / MEGABYTE);
  let done = 0;
  const source = createReadStream(file, { highWaterMark: MEGABYTE });
  source.on('data', () => showProgress('Unpacking, in MB', ++done, total));
  await pipeline(source, tar.extract({ cwd: folder, strict: true, preserveOwner: false }));
}

export async function runRestore(file: string): Promise<void> {
  const storage = configuredStorage();
  const { mediaFolder } = storage;
  const dumper = dumperFor(storage);
  if (!existsSync(file)) throw new SetupError(`There is no backup at ${path.resolve(file)}.`);
  if (!(await dumper.isEmpty()))
    throw new SetupError('The database already holds data, and a restore overwrites nothing. Give it an empty one.');
  await mkdir(mediaFolder, { recursive: true });
  const isInUse = existsSync(path.join(mediaFolder, OWNER_FILE)) || (await entriesOf(mediaFolder)).length > 0;
  if (isInUse) throw new SetupError(`${mediaFolder} is not empty, and a restore overwrites nothing.`);

  await inScratchFolder(path.join(mediaFolder, 'restoring-'), async scratch => {
    await unpack(file, scratch).catch((error: Error) => {
      throw new SetupError(`${file} could not be unpacked (${error.message}).`);
    });
    if (!existsSync(path.join(scratch, dumper.name))) {
      throw new SetupError(`${file} holds no ${dumper.name}: it is cut short, or was made from the other kind of database.`);
    }
    say('Restoring the database…');
    await dumper.load(path.join(scratch, dumper.name));
    const photos = path.join(scratch, PHOTOS);
    for (const name of existsSync(photos) ? await readdir(photos) : []) await rename(path.join(photos, name), path.join(mediaFolder, name));
  });
  say('Restored.');
}
