import { text } from 'node:stream/consumers';
import { desc, sql } from 'drizzle-orm';
import { z } from 'zod';
import { theRow, type Db } from '../db/database';
import { Outage } from '../db/outages';
import { SetupError } from '../db/setupError';
import { media } from '../db/tables/media';
import type { FileStore } from '../gateways/fileStore';
import { photoFile, photoKeyOf } from './photoFiles';

/** This file names the database that the photos belong to. An operator empties it to hand them to the next database that starts. */
export const OWNER_FILE = 'database-id';
const PHOTOS_SAMPLED = 20;

const ownerFormat = z.object({
  database: z.string(),
  /** Set if photos were there already. Some of those may be another database's, from before there was an owner. */
  adoptedAt: z.coerce.date().optional(),
});
type Owner = z.output<typeof ownerFormat>;

const MISMATCHES = {
  owner: `belongs to another database. Give each database a folder of its own. If this database was moved or restored, and the old one is no longer in use, delete the file "${OWNER_FILE}" in the folder.`,
  foreignPhotos: `holds photos, and none of this database's. Give each database a folder of its own. If this is the right one, make an empty file "${OWNER_FILE}" in it.`,
  noPhotos: `holds none of this database's photos. Check its path, and that its disk is mounted. If they are lost for good, make an empty file "${OWNER_FILE}" in it.`,
};
const mismatch = (kind: keyof typeof MISMATCHES) =>
  new SetupError(`The photo folder (MEDIA_DIR, S3_URL, or media in DATA_DIR) ${MISMATCHES[kind]}`);

/**
 * Identifies a database by PostgreSQL's own identifiers. An id stored in a table would be copied with it, and a copy must count as another
 * database. A standby has the same identity as its primary.
 */
async function identityOf(db: Db): Promise<string> {
  const { rows } = await db.execute<{ id: string }>(
    sql`select system_identifier || '/' || oid as id from pg_control_system(), pg_database where datname = current_database()`
  );
  return theRow(rows).id;
}

async function ownerText(store: FileStore): Promise<string | undefined> {
  const file = await store.read(OWNER_FILE);
  return file && (await text(file.body)).trim();
}

/** Rejects unless the store is this database's. */
export async function requireOwner(db: Db, store: FileStore): Promise<Owner> {
  const owner = await ownerText(store)
    .then((written = '') => ownerFormat.parse(JSON.parse(written)))
    .catch((error: NodeJS.ErrnoException) => (error.syscall || error instanceof Outage ? Promise.reject(error) : undefined));
  if (owner?.database !== (await identityOf(db))) throw mismatch('owner');
  return owner;
}

async function holdsPhotos(store: FileStore): Promise<boolean> {
  for await (const files of store.list()) if (files.some(({ name }) => photoKeyOf(name))) return true;
  return false;
}

async function requireOwnPhotos(db: Db, store: FileStore, hasPhotos: boolean): Promise<void> {
  const newest = await db.select({ key: media.key }).from(media).orderBy(desc(media.createdAt)).limit(PHOTOS_SAMPLED);
  for (const { key } of newest) {
    const file = await store.read(photoFile(key, 'thumb'));
    if (file) return void file.body.destroy();
  }
  if (hasPhotos) throw mismatch('foreignPhotos');
  if (newest.length) throw mismatch('noPhotos');
}

/** Two databases on one store would each clear the other's photos as strays. A store with no owner yet is judged by what it holds. */
export async function claimPhotoStore(db: Db, store: FileStore): Promise<void> {
  const written = await ownerText(store);
  if (written) return void (await requireOwner(db, store));
  const hasPhotos = await holdsPhotos(store);
  if (written === undefined) await requireOwnPhotos(db, store, hasPhotos);
  const owner: Owner = { database: await identityOf(db), adoptedAt: hasPhotos ? new Date() : undefined };
  await store.write(OWNER_FILE, Buffer.from(`${JSON.stringify(owner)}\n`));
}
