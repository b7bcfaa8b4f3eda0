import type { Area } from '../http/area';
import { visitorOf } from '../http/visitors';
import { countView } from '../listings/visits';
import { addFavourite, favouriteCards, favouriteIds, removeFavourite, updatingFavourites } from './favourites';
import { follow, followedIds, followedShops, unfollow } from './follows';

export const savedArea: Area = {
  routes(route) {
    route('GET /me/saved', async (ctx, { user }) => ({
      listingIds: await favouriteIds(ctx, user.id),
      shopIds: await followedIds(ctx, user.id),
    }));

    route('GET /me/favourites', async (ctx, { user, query }) => ({
      ...(await favouriteCards(ctx, user.id, query)),
      updating: query.cursor ? undefined : await updatingFavourites(ctx, user.id),
    }));
    route('PUT /me/favourites/:listingId', (ctx, { user, params }) => addFavourite(ctx, user.id, params.listingId));
    route('DELETE /me/favourites/:listingId', (ctx, { user, params }) => removeFavourite(ctx, user.id, params.listingId));

    route('GET /me/follows', (ctx, { user, query }) => followedShops(ctx, user.id, query));
    route('PUT /me/follows/:shopId', (ctx, { user, params }) => follow(ctx, user.id, params.shopId));
    route('DELETE /me/follows/:shopId', (ctx, { user, params }) => unfollow(ctx, user.id, params.shopId));

    route('POST /listings/:id/views', (ctx, call) => countView(ctx, { ...visitorOf(call), deviceId: call.body.deviceId }, call.params.id));
  },
};
