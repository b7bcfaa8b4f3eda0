import { ATTRIBUTE_PREFIX } from '@marketplace/contract/search/filters';
import type { Area } from '../http/area';
import { listingSeenBy } from '../listings/listingViews';
import { readChoices } from '../search/filters';
import { pricedComparables, priceGuideFor } from './priceGuide';

export const pricesArea: Area = {
  routes(route) {
    route('GET /listings/:id/price-guide', async (ctx, { viewerId, params }) => {
      const listing = await listingSeenBy(ctx, viewerId, params.id);
      return priceGuideFor(ctx.db, listing, listing.id);
    });

    route('GET /listings/:id/comparables', async (ctx, { viewerId, params }) => {
      const listing = await listingSeenBy(ctx, viewerId, params.id);
      return { items: (await pricedComparables(ctx.db, listing, listing.id, viewerId)).map(({ card }) => card), nextCursor: null };
    });

    route('GET /suggestions/price', (ctx, { query }) => {
      const { kind = null, brand = null, condition = null } = query;
      const stated = Object.entries(readChoices(query)).filter(([name]) => name.startsWith(ATTRIBUTE_PREFIX));
      const attributes = Object.fromEntries(stated.map(([name, values]) => [name.slice(ATTRIBUTE_PREFIX.length), values.join()]));
      return priceGuideFor(ctx.db, { ...query, kind, brand, condition, attributes }, query.except);
    });
  },
};
