import type { Area } from '../http/area';
import { changeEach } from '../listings/bulkChanges';
import { markSold, withdrawListing } from '../listings/lifecycle';
import { ownedBy } from '../listings/listingViews';
import { ownListingIds } from '../listings/ownListings';
import { ownPrices, repriceListings } from './repricing';

export const upkeepArea: Area = {
  routes(route) {
    route('GET /me/listings/ids', (ctx, { user, query }) => ownListingIds(ctx, user.id, query));
    route('GET /me/listings/prices', async (ctx, { user, query }) => ({ items: await ownPrices(ctx, user.id, query.ids) }));
    route('POST /me/listings/prices', (ctx, { user, body }) => repriceListings(ctx, user.id, body.items));
    route('POST /me/listings/sold', (ctx, { user, body }) =>
      changeEach(ctx, body.ids, ownedBy(user.id), (tx, id) => markSold(tx, user.id, id))
    );
    route('POST /me/listings/deletions', (ctx, { user, body }) =>
      changeEach(ctx, body.ids, ownedBy(user.id), (tx, id) => withdrawListing(tx, user.id, id))
    );
  },
};
