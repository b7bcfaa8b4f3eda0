import { z } from 'zod';
import { PHOTO_SIZES } from '../references';
import type { Endpoints } from './endpoint';
import { id } from './fields';

export const photo = z.object({
  key: z.string(),
  width: z.int(),
  height: z.int(),
  /** The picture's average colour as `#rrggbb`, shown until it has loaded. */
  placeholder: z.string(),
});
export type Photo = z.output<typeof photo>;

export const mediaEndpoints = {
  'POST /media': {
    summary: 'Upload a picture as the multipart field `file`',
    access: 'user',
    reply: photo,
    creates: true,
    whileSuspended: true,
  },
  'GET /media/:key/:size': {
    summary: 'A picture at one of its sizes; one that was taken down needs the token of someone who may still see it',
    access: 'public',
    params: z.object({ key: id, size: z.enum(PHOTO_SIZES) }),
  },
} satisfies Endpoints;
