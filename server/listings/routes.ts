import { readPost } from '@marketplace/contract/listings/posts/postReading';
import { transaction, type Context } from '../core/context';
import type { Area } from '../http/area';
import { rememberLanguage } from '../shops/language';
import { createListing, discardChanges, duplicateListing, saveDraft } from './drafts';
import { editListing, markSold, submitListing, undoSold, withdrawListing } from './lifecycle';
import { listingSeenBy, workingCopy } from './listingViews';
import { listingDefaultsOf, ownListings } from './ownListings';

async function listingAfter(ctx: Context, userId: string, id: string, change: Promise<void>) {
  await change;
  return listingSeenBy(ctx, userId, id);
}

export const listingsArea: Area = {
  routes(route) {
    // GET /listings/:id is served with the other cached replies, in search/routes.ts.
    route('GET /me/listings', (ctx, { user, query }) => ownListings(ctx, user.id, query));
    route('GET /me/listing-defaults', (ctx, { user }) => listingDefaultsOf(ctx, user));
    route('POST /suggestions/listing', async (_ctx, { body }) => readPost(body.text));

    route('POST /listings', async (ctx, { user, body }) => workingCopy(ctx, user.id, await createListing(ctx, user.id, body)));
    route('POST /listings/:id/duplicate', async (ctx, { user, params, body }) =>
      workingCopy(ctx, user.id, await duplicateListing(ctx, user.id, params.id, body.language))
    );
    route('GET /listings/:id/draft', (ctx, { user, params }) => workingCopy(ctx, user.id, params.id));
    route('PUT /listings/:id/draft', (ctx, { user, params, body }) =>
      // Read back under the same lock, or the reply could name another device's version as this one's.
      transaction(ctx, async tx => {
        await saveDraft(tx, user.id, params.id, body);
        return workingCopy(tx, user.id, params.id);
      })
    );

    route('DELETE /listings/:id/draft', async (ctx, { user, params }) => {
      await discardChanges(ctx, user.id, params.id);
      return workingCopy(ctx, user.id, params.id);
    });

    route('PATCH /listings/:id', (ctx, { user, params: { id }, body }) =>
      listingAfter(ctx, user.id, id, editListing(ctx, user.id, id, body))
    );
    route('POST /listings/:id/submit', async (ctx, { user, params: { id }, body }) => {
      const submitted = await listingAfter(ctx, user.id, id, submitListing(ctx, user.id, id, body.version));
      if (body.language) await rememberLanguage(ctx, submitted.shopId, body.language);
      return submitted;
    });
    route('POST /listings/:id/sold', (ctx, { user, params: { id } }) => listingAfter(ctx, user.id, id, markSold(ctx, user.id, id)));
    route('DELETE /listings/:id/sold', (ctx, { user, params: { id } }) => listingAfter(ctx, user.id, id, undoSold(ctx, user.id, id)));
    route('DELETE /listings/:id', (ctx, { user, params }) => withdrawListing(ctx, user.id, params.id));
  },
};
