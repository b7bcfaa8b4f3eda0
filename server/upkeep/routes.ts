import { countSizes } from '../business/stockCounts';
import { HOUR } from '../core/rateLimits';
import type { Area } from '../http/area';
import { changeEach } from '../listings/bulkChanges';
import { markSold, withdrawListing } from '../listings/lifecycle';
import { ownedBy } from '../listings/listingViews';
import { ownListingIds } from '../listings/ownListings';
import { comeBack, endAbsences, goAway } from './absence';
import { askAboutAvailability, confirmListing, unconfirmedListings } from './availability';
import { approvePriceEdits, priceEdits } from './priceEdits';
import { ownPrices, repriceListings } from './repricing';
import { applyStandingApproval, setStandingApproval, standingApprovalOf } from './standingApproval';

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

    route('GET /me/listings/unconfirmed', (ctx, { user, query }) => unconfirmedListings(ctx, user.id, query));
    route('POST /me/listings/confirmations', (ctx, { user, body }) =>
      changeEach(ctx, body.ids, ownedBy(user.id), (tx, id) => confirmListing(tx, user.id, id))
    );
    route('POST /me/stock/:id/size-counts', (ctx, { user, params, body }) => countSizes(ctx, user.id, params.id, body));
    route('PUT /me/absence', (ctx, { user, body }) => goAway(ctx, user.id, new Date(body.until)));
    route('DELETE /me/absence', (ctx, { user }) => comeBack(ctx, user.id));

    route('GET /moderation/price-edits', (ctx, { user, query }) => priceEdits(ctx, user.id, query));
    route('POST /moderation/price-edits/approvals', (ctx, { user, body }) => approvePriceEdits(ctx, user.id, body.items));
    route('GET /moderation/standing-approval', async ctx => ({ percent: (await standingApprovalOf(ctx))?.percent ?? null }));
    route('PUT /moderation/standing-approval', async (ctx, { user, body }) => {
      await setStandingApproval(ctx, user.id, body.percent);
      return body;
    });
  },
  jobs: [
    { name: 'apply the standing approval', everySeconds: 60, alsoWhenStale: '/moderation/price-edits', run: applyStandingApproval },
    { name: 'end absences', everySeconds: 60, run: endAbsences },
    { name: 'ask about availability', everySeconds: 6 * HOUR, run: askAboutAvailability },
  ],
};
