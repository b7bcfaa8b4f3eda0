import type { Photo } from '@marketplace/contract/api/media';
import { photoPath } from '@marketplace/contract/references';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { newId } from '../db/columns';
import { Outage } from '../db/outages';
import { media } from '../db/tables/media';
import { photoFile, removePhotoFiles } from './photoFiles';
import { renderDrawing, type Renditions } from './pictures';

export const avatarUrlOf = (key: string | null): string | null => key && photoPath(key, 'thumb');

/** The files reach the store before the row exists, so a stored key always has its pictures. A failure leaves none of them. */
export async function storePhoto(ctx: Context, { files, ...facts }: Renditions): Promise<Photo> {
  const key = newId();
  const writes = await Promise.allSettled(files.map(({ size, bytes }) => ctx.photoStore.write(photoFile(key, size), bytes)));
  const failed = writes.find(write => write.status === 'rejected');
  if (!failed) return { key, ...facts };
  await Promise.allSettled([removePhotoFiles(ctx, key)]);
  throw new Outage('Photos cannot be stored', { cause: failed.reason });
}

/** For a picture that the server drew itself. */
export const writePhotoFiles = async (ctx: Context, drawing: Buffer): Promise<Photo> => storePhoto(ctx, await renderDrawing(drawing));

export async function recordPhoto(ctx: Context, ownerId: string, photo: Photo, { confidential = false } = {}): Promise<Photo> {
  await ctx.db.insert(media).values({ ...photo, ownerId, confidential });
  return photo;
}

/** The photos in the order of `keys`. A key that is not this person's upload is a problem at `field`. */
export async function ownPhotos(ctx: Context, ownerId: string, keys: string[], field: string): Promise<Photo[]> {
  const { key, width, height, placeholder } = media;
  const isWanted = and(eq(media.ownerId, ownerId), inArray(key, keys));
  // Clearing `unusedSince` first stops `clearUnusedPhotos` from deleting a photo that is about to be used.
  await ctx.db
    .update(media)
    .set({ unusedSince: null })
    .where(and(isWanted, isNotNull(media.unusedSince)));
  const rows = await ctx.db.select({ key, width, height, placeholder }).from(media).where(isWanted);
  return keys.map(wanted => {
    const photo = rows.find(row => row.key === wanted);
    if (!photo) throw new RequestError('invalid', { fields: { [field]: 'photo_not_yours' } });
    return photo;
  });
}
