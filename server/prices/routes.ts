import type { Area } from '../http/area';
import { listingSeenBy } from '../listings/listingViews';
import { priceGuideFor } from './priceGuide';

export const pricesArea: Area = {
  routes(route) {
    route('GET /listings/:id/price-guide', async (ctx, { viewerId, params }) => {
      const listing = await listingSeenBy(ctx, viewerId, params.id);
      return priceGuideFor(ctx.db, listing, listing.id);
    });
  },
};
