import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Endpoints } from './endpoint';
import { currency, listingId, minor, version } from './fields';
import { listing, ownListingsFilter } from './listings';

export const several = <Item extends z.ZodType>(item: Item) => z.array(item).min(1).max(LIMITS.listingsChangedAtOnce);
const byIds = z.object({ ids: several(listingId) });

/** Each listing is changed or skipped by itself. `code` is the error that a call about it alone would have given. */
export const bulkOutcome = z.object({
  done: z.array(listing.pick({ id: true, state: true })),
  skipped: z.array(z.object({ id: z.string(), code: z.string() })),
});
export type BulkOutcome = z.output<typeof bulkOutcome>;

/** What the seller asks today, before any promotion. `version` is the working copy's. */
const ownPrice = z.object({
  id: z.string(),
  version: z.int(),
  title: z.string(),
  priceMinor: z.int(),
  oldPriceMinor: z.int().nullable(),
  currency,
});
export type OwnPrice = z.output<typeof ownPrice>;

const bulkCall = { access: 'user', body: byIds, reply: bulkOutcome } as const;

/** Keeping a stall up to date. */
export const upkeepEndpoints = {
  'GET /me/listings/ids': {
    summary: 'The ids of the seller’s listings that match, as many as can be changed at once',
    access: 'user',
    query: ownListingsFilter,
    reply: z.object({ ids: z.array(z.string()), hasMore: z.boolean() }),
  },
  'GET /me/listings/prices': {
    summary: 'The prices of those among `ids` (with commas) that can be repriced: live or under review, with no unsubmitted changes',
    access: 'user',
    query: z.object({
      ids: z
        .string()
        .transform(text => text.split(','))
        .pipe(several(listingId)),
    }),
    reply: z.object({ items: z.array(ownPrice) }),
  },
  'POST /me/listings/prices': {
    ...bulkCall,
    summary: 'Submit new prices for several listings',
    body: z.object({ items: several(z.object({ id: listingId, version, priceMinor: minor, oldPriceMinor: minor.nullable() })) }),
  },
  'POST /me/listings/sold': { ...bulkCall, summary: 'Mark several listings as sold' },
  'POST /me/listings/deletions': { ...bulkCall, summary: 'Delete or withdraw several listings' },
} satisfies Endpoints;
