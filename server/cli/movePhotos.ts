import { SetupError } from '../db/setupError';
import { FORMER_SECRET_FILE } from '../gateways/fileStore';
import { folderStore } from '../gateways/folderStore';
import { s3Store } from '../gateways/s3Store';
import { claimPhotoStore, OWNER_FILE, requireOwner } from '../media/storeOwner';
import { tryBucket, UNFINISHED_FILE } from './bucketSettings';
import { copyFile, copyPhotos } from './copyPhotos';
import { say } from './progress';
import { configuredStorage, withDatabase } from './storage';

/** The folder is left as it is, for the operator to delete once the bucket has proved itself. */
export async function runMovePhotos(): Promise<void> {
  const { bucket, mediaFolder } = configuredStorage();
  if (!bucket) throw new SetupError('Set DATABASE_URL, MEDIA_DIR, and S3_URL with its keys.');
  await tryBucket(bucket);
  const [folder, store] = [folderStore(mediaFolder), s3Store(bucket)];
  await withDatabase(async db => {
    await claimPhotoStore(db, folder);
    if (await store.read(OWNER_FILE)) await requireOwner(db, store);
  });

  await store.write(UNFINISHED_FILE, Buffer.from('move-photos'));
  for (const name of [OWNER_FILE, FORMER_SECRET_FILE]) await copyFile(folder, store, name);
  await copyPhotos(folder, store, 'Copying photo files');
  await store.remove(UNFINISHED_FILE);
  say(`The bucket holds every photo of ${mediaFolder}. Once the site runs from the bucket, you can delete that folder.`);
}
