import type { Area } from '../http/area';
import { recordPhoto, type StoredPhoto } from './photos';
import { receivePhoto } from './uploads';

/** Uploads only. Who may open a photo depends on listings, orders and reports: see moderation/photoAccess.ts. */
export const mediaArea: Area = {
  routes(route) {
    route(
      'POST /media',
      (ctx, { user }, photo: StoredPhoto) => recordPhoto(ctx, user.id, photo),
      (ctx, { user, request }) => receivePhoto(ctx, user, request)
    );
  },
};
