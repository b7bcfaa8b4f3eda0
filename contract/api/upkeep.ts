import { z } from 'zod';
import { serverNow } from '../clock';
import { LIMITS } from '../limits';
import type { Endpoints } from './endpoint';
import { currency, futureInstant, listingId, minor, pageOf, pageQuery, problem, version } from './fields';
import { listing, listingCard, ownListingsFilter } from './listings';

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

const unconfirmedListing = listingCard.extend({ confirmedAt: z.string() });
export type UnconfirmedListing = z.output<typeof unconfirmedListing>;

const DAY_MS = 24 * 3600 * 1000;
export const absenceFields = z.object({
  until: futureInstant.refine(text => Date.parse(text) <= serverNow() + LIMITS.awayDaysMax * DAY_MS, problem('too_big')),
});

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
  'GET /me/listings/unconfirmed': {
    summary: 'Live listings that the seller has not confirmed lately, longest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(unconfirmedListing).extend({ total: z.int() }),
  },
  'POST /me/listings/confirmations': { ...bulkCall, summary: 'Say that live listings are still available' },
  'PUT /me/absence': { summary: 'Take the shop’s goods out of lists and checkout until a time', access: 'user', body: absenceFields },
  'DELETE /me/absence': { summary: 'End the shop’s absence now', access: 'user' },
} satisfies Endpoints;
