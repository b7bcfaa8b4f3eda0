import { z } from 'zod';
import { CHANNELS } from '../contact/contactLinks';
import { QUESTION_IDS } from '../contact/contactMessage';
import { LIMITS } from '../limits';
import type { Endpoints } from './endpoint';
import { byId, byListingId, currency, id, instant, listingId, minor, pageOf, pageQuery } from './fields';
import { photo } from './media';

const numbers = z.object({ callPhone: z.string().nullable(), whatsappPhone: z.string().nullable() });

/** The only reply that holds a seller's numbers. They are in E.164; `written` has them grouped for reading. */
const shopNumbers = numbers.extend({ written: numbers });
export type ShopNumbers = z.output<typeof shopNumbers>;

const sentTap = z.object({
  channel: z.enum(CHANNELS),
  /** Tells apart the guests who share an address. */
  deviceId: id.optional(),
  /** For a tap that was made offline, and is sent late. */
  at: instant.optional(),
});
export type SentTap = z.output<typeof sentTap>;

/** Enough for a seller to recognise a listing, as buyers last saw it. */
const listingBrief = z.object({
  id: z.string(),
  title: z.string(),
  priceMinor: z.int(),
  currency,
  /** Null once it is deleted or removed. */
  photo: photo.nullable(),
  state: z.enum(['live', 'sold', 'unlisted']),
});
export type ListingBrief = z.output<typeof listingBrief>;

/** `listing` is null for a tap on the shop's own page. */
const receivedTap = z.object({ id: z.string(), channel: z.enum(CHANNELS), createdAt: z.string(), listing: listingBrief.nullable() });
export type ReceivedTap = z.output<typeof receivedTap>;

const callRequest = z.object({ id: z.string(), name: z.string(), phone: z.string(), createdAt: z.string(), listing: listingBrief });
export type CallRequest = z.output<typeof callRequest>;

const visitCounts = z.object({ views: z.int(), callTaps: z.int(), whatsappTaps: z.int() });
export type VisitCounts = z.output<typeof visitCounts>;
const visits = z.object({
  /** Every day of the period, oldest first, in the time of the shop's city. */
  days: z.array(visitCounts.extend({ day: z.string() })),
  /** The most tapped, then the most viewed. `listing` is null for the shop's own page. */
  listings: z.array(visitCounts.extend({ listing: listingBrief.nullable() })),
});
export type Visits = z.output<typeof visits>;

const fromListingPage = { access: 'public', params: z.object({ ref: listingId }) } as const;

export const contactEndpoints = {
  'GET /listings/:id/contact': {
    summary: 'The seller’s numbers; both are null once the item is sold',
    access: 'public',
    params: byListingId,
    reply: shopNumbers,
  },
  'GET /shops/:id/contact': { summary: 'A shop’s numbers', access: 'public', params: byId, reply: shopNumbers },
  'POST /listings/:id/taps': {
    summary: 'Count a tap on Call or WhatsApp, once a person a day',
    access: 'public',
    params: byListingId,
    body: sentTap,
  },
  'POST /shops/:id/taps': { summary: 'Count a tap on a shop’s own page', access: 'public', params: byId, body: sentTap },
  'GET /me/contacts': {
    summary: 'The taps on the seller’s listings and shop, newest first. Nothing names the buyer',
    access: 'user',
    query: pageQuery,
    reply: pageOf(receivedTap),
  },
  'GET /me/visits': {
    summary: 'The seller’s views and taps, by day and by listing',
    access: 'user',
    query: pageQuery.pick({ limit: true }).extend({ days: z.coerce.number<number>().int().min(1).max(LIMITS.tapDays).default(7) }),
    reply: visits,
  },
  'PUT /listings/:id/call-request': {
    summary: 'Ask to be called about a listing, which gives its seller one’s name and number',
    access: 'user',
    params: byListingId,
  },
  'DELETE /listings/:id/call-request': { summary: 'Take back a request to be called', access: 'user', params: byListingId },
  'GET /me/call-requests': {
    summary: 'The buyers who wait for the seller’s call, newest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(callRequest),
  },
  'DELETE /me/call-requests/:id': { summary: 'Clear a request that has been dealt with', access: 'user', params: byId },
  'GET /item/:ref/call': { ...fromListingPage, summary: 'Redirect to the dialer, for pages without JavaScript' },
  'GET /item/:ref/whatsapp': {
    ...fromListingPage,
    summary: 'Redirect to WhatsApp with the message, for pages without JavaScript',
    query: z.object({ ask: z.enum(QUESTION_IDS).optional(), size: id.optional(), offer: z.coerce.number<number>().pipe(minor).optional() }),
  },
  'GET /shop/:id/call': { summary: 'Redirect to the dialer, from a shop’s page', access: 'public', params: byId },
  'GET /shop/:id/whatsapp': { summary: 'Redirect to WhatsApp, from a shop’s page', access: 'public', params: byId },
} satisfies Endpoints;
