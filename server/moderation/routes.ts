import type { Area } from '../http/area';
import { decideListing, pendingListings } from './review';

export const moderationArea: Area = {
  routes(route) {
    route('GET /moderation/listings', (ctx, { query }) => pendingListings(ctx, query));
    route('POST /moderation/listings/:id/decision', (ctx, { user, params, body }) => decideListing(ctx, user.id, params.id, body));
  },
};
