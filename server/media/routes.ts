import type { Photo } from '@marketplace/contract/api/media';
import type { Area } from '../http/area';
import { recordPhoto } from './photos';
import { receivePhoto } from './uploads';

/** Uploads only. Who may open a photo depends on listings, orders and reports: see moderation/photoAccess.ts. */
export const mediaArea: Area = {
  routes(route) {
    route(
      'POST /media',
      (ctx, { user }, photo: Photo) => recordPhoto(ctx, user.id, photo, { confidential: user.suspensionId !== null }),
      (ctx, { user, request }) => receivePhoto(ctx, user, request)
    );
  },
};
