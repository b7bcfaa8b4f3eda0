import { PHOTO_SIZES, type PhotoSize } from '@marketplace/contract/references';
import type { FastifyReply } from 'fastify';
import type { Context } from '../core/context';
import { found } from '../core/errors';

const formatOf = (size: PhotoSize) =>
  size === 'share' ? { extension: 'jpg', type: 'image/jpeg' } : { extension: 'webp', type: 'image/webp' };

/** Its name in the store. */
export const photoFile = (key: string, size: PhotoSize): string => `${key.slice(0, 2)}/${key}-${size}.${formatOf(size).extension}`;

/** The photo key in a file's name, or nothing if the file is not one of the server's photos. */
export function photoKeyOf(name: string): string | undefined {
  const key = /^[0-9a-z]{2}\/([0-9a-z]+)-/.exec(name)?.[1];
  return key && PHOTO_SIZES.some(size => photoFile(key, size) === name) ? key : undefined;
}

export async function removePhotoFiles({ photoStore }: Context, key: string): Promise<void> {
  await Promise.all(PHOTO_SIZES.map(size => photoStore.remove(photoFile(key, size))));
}

/** The caller decides who may see it, and sets `cache-control`. */
export async function sendPhotoFile(ctx: Context, reply: FastifyReply, key: string, size: PhotoSize): Promise<FastifyReply> {
  const { body, length } = found(await ctx.photoStore.read(photoFile(key, size)));
  // The file's stream must be closed here, because a 304 reply never reads it.
  if (reply.raw.destroyed) body.destroy();
  else reply.raw.once('close', () => body.destroy());
  return reply
    .status(200)
    .type(formatOf(size).type)
    .headers({ 'content-length': length, etag: `"${key}-${size}"` })
    .send(body);
}
