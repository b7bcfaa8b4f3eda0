import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byListingId, id, listingId, pageOf, pageQuery } from './fields';
import { updatingListing } from './listings';
import { cardPage } from './search';
import { shop } from './shops';

const savedIds = z.object({ listingIds: z.array(z.string()), shopIds: z.array(z.string()) });
export type SavedIds = z.output<typeof savedIds>;

/** The first page also names the favourites that are being updated, if there are any. */
const favouritePage = cardPage.extend({ updating: z.array(updatingListing).optional() });

const favouriteCall = { access: 'user', params: z.object({ listingId }) } as const;
const followCall = { access: 'user', params: z.object({ shopId: id }) } as const;

export const savedEndpoints = {
  'GET /me/saved': { summary: 'The ids of every favourite and followed shop', access: 'user', reply: savedIds },
  'GET /me/favourites': {
    summary: 'Saved listings, last saved first; sold ones stay',
    access: 'user',
    query: pageQuery,
    reply: favouritePage,
  },
  'PUT /me/favourites/:listingId': { ...favouriteCall, summary: 'Save a listing' },
  'DELETE /me/favourites/:listingId': { ...favouriteCall, summary: 'Remove a listing from favourites' },
  'GET /me/follows': { summary: 'Followed shops, last followed first', access: 'user', query: pageQuery, reply: pageOf(shop) },
  'PUT /me/follows/:shopId': { ...followCall, summary: 'Follow a shop' },
  'DELETE /me/follows/:shopId': { ...followCall, summary: 'Stop following a shop' },
  'POST /listings/:id/views': {
    summary: 'Count a view, once a person a day and never the owner’s',
    access: 'public',
    params: byListingId,
    /** `deviceId` tells apart the guests who share an address. */
    body: z.object({ deviceId: id.optional() }),
  },
} satisfies Endpoints;
