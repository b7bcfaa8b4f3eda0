import { LIMITS } from '@marketplace/contract/limits';
import { DAY, spendAllowance } from '../http/allowances';
import type { Area } from '../http/area';
import { sendPhotoFile } from './photoFiles';
import { recordPhoto, type StoredPhoto } from './photos';
import { receivePhoto } from './uploads';

export const mediaArea: Area = {
  routes(route) {
    route(
      'POST /media',
      (ctx, { user }, photo: StoredPhoto) => recordPhoto(ctx, user.id, photo),
      async (ctx, { user, request }) => {
        await spendAllowance(ctx, `photos:${user.id}`, LIMITS.photosPerUserPerDay, DAY);
        return receivePhoto(ctx, request);
      }
    );

    route('GET /media/:key/:size', async (ctx, { params, reply }) =>
      sendPhotoFile(ctx, reply.header('cache-control', 'public, max-age=31536000, immutable'), params.key, params.size)
    );
  },
};
