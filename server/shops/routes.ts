import type { Area } from '../http/area';
import { shopSeenBy } from './queries';
import { changeShop, openShop } from './rules';

export const shopsArea: Area = {
  routes(route) {
    route('POST /shops', async (ctx, { user, body }) => shopSeenBy(ctx, user.id, (await openShop(ctx, user, body)).id));
    route('GET /shops/:id', (ctx, { viewerId, params }) => shopSeenBy(ctx, viewerId, params.id));
    route('PATCH /shops/:id', async (ctx, { user, params, body }) => {
      await changeShop(ctx, user, params.id, body);
      return shopSeenBy(ctx, user.id, params.id);
    });
  },
};
