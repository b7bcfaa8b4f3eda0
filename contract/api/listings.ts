import { z } from 'zod';
import { LANGUAGES } from '../language';
import { LIMITS } from '../limits';
import { LISTING_STATES } from '../listings/listingStates';
import type { UpdatingListing } from '../listings/updating';
import type { Endpoints } from './endpoint';
import { byListingId, currency, line, pageOf, pageQuery, version } from './fields';
import { attributes, bySize, category, colour, condition, listingContent, listingFields, sizeCounts } from './listingFields';
import { photo } from './media';
import { shop } from './shops';

const listingState = z.enum(LISTING_STATES);

/** A published listing in a list. Optional fields are left out when they don't apply, to save bytes. */
export const listingCard = z.object({
  id: z.string(),
  version: z.int(),
  shopId: z.string(),
  title: z.string(),
  category,
  /** The category's leading attributes only. */
  attributes,
  condition: condition.optional(),
  priceMinor: z.int(),
  currency,
  oldPriceMinor: z.int().optional(),
  discountEndsAt: z.string().optional(),
  city: z.string(),
  commune: z.string().optional(),
  photo,
  verified: z.literal(true).optional(),
  /** In a `varied` list: how many more of this shop's listings follow, and were left out. */
  moreFromShop: z.int().optional(),
  sold: z.literal(true).optional(),
  /** In a loose search: it is only close to what was asked. */
  approximate: z.literal(true).optional(),
});
export type ListingCard = z.output<typeof listingCard>;

export const listing = listingContent.extend({
  id: z.string(),
  /** The same as `id`: short enough to quote in a message. */
  ref: z.string(),
  /** Names the revision shown. */
  version: z.int(),
  state: listingState,
  photos: z.array(photo.extend({ order: z.int() })),
  stock: z.int(),
  /** Null unless the seller counts each size. */
  sizeStock: sizeCounts.nullable(),
  views: z.int(),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  shopId: z.string(),
  shop,
  publishedAt: z.string().nullable(),
  /** When the seller last said that it is still available, if they have since publishing it. */
  confirmedAt: z.string().nullable(),
  updatedAt: z.string(),
  /** The published colours of the same model, when there are others. Only `GET /listings/:id` is sure to give them. */
  colours: z.array(z.object({ id: z.string(), colour: colour.nullable(), photo, sold: z.literal(true).optional() })).optional(),
  /** For the owner and moderators only. */
  modNote: z.string().nullable().optional(),
  /** For the owner only: the version of the working copy, newer than `version` while it holds unsubmitted changes. */
  draftVersion: z.int().optional(),
  /** For the owner only: people who tapped Call or WhatsApp, each once a day. */
  taps: z.object({ call: z.int(), whatsapp: z.int() }).optional(),
  /** For the owner only: the working copy is newer than the last submission. */
  hasUnsubmittedChanges: z.boolean().optional(),
  /** For the owner only: what orders have taken from the stock and not given back. */
  unitsSold: z.int().optional(),
  sizesSold: sizeCounts.optional(),
  /** For the owner only: it was sold before it was sent for correction, and approval will not put it on sale. */
  staysSold: z.boolean().optional(),
  /** In the working copy only: the running promotion, which applies to whatever price is approved. */
  promotion: z.object({ percent: z.int(), endsAt: z.string() }).optional(),
});
export type Listing = z.output<typeof listing>;

export const updatingListing = z.object({ id: z.string(), shopId: z.string(), shopName: z.string() }) satisfies z.ZodType<UpdatingListing>;

export const listingDefaults = listingContent.pick({
  city: true,
  commune: true,
  currency: true,
  deliveryMode: true,
  deliveryFeeMinor: true,
});
export type ListingDefaults = z.output<typeof listingDefaults>;

/** `q` is words of a title, or a reference. */
export const ownListingsFilter = z.object({ state: listingState.optional(), q: line(LIMITS.queryMax).optional() });

const change = listingFields.extend({
  version: version.optional(),
  /** The listing's `unitsSold` when `stock` was counted; by default, now. What sells after that is taken off the count. */
  unitsSold: z.int32().min(0).optional(),
  /** The same, for `sizeStock`. */
  sizesSold: bySize(z.int32()).optional(),
});
const atVersion = z.object({ version: version.optional() });
const ownerCall = { access: 'user', params: byListingId, reply: listing } as const;

export const listingEndpoints = {
  'POST /listings': { summary: 'Start a draft', access: 'user', body: listingFields, reply: listing, creates: true },
  'GET /listings/:id': { summary: 'A listing, by id or reference', access: 'public', params: byListingId, reply: listing },
  'PATCH /listings/:id': { ...ownerCall, summary: 'Edit a listing; a published one returns to review', body: change },
  'DELETE /listings/:id': { summary: 'Delete a draft, or withdraw a listing', access: 'user', params: byListingId },
  'GET /listings/:id/draft': { ...ownerCall, summary: 'The owner’s working copy' },
  'PUT /listings/:id/draft': { ...ownerCall, summary: 'Save the working copy; what is published does not change', body: change },
  'DELETE /listings/:id/draft': { ...ownerCall, summary: 'Drop the changes made since the last submission' },
  'POST /listings/:id/submit': {
    ...ownerCall,
    summary: 'Send the working copy to review. Moderators’ ready-made notes come in the `language` last given',
    body: atVersion.extend({ language: z.enum(LANGUAGES).optional() }),
  },
  'POST /listings/:id/duplicate': {
    ...ownerCall,
    summary: 'Copy a listing as a new draft',
    body: z.object({ language: z.enum(LANGUAGES).default('en') }),
    creates: true,
  },
  'POST /listings/:id/sold': { ...ownerCall, summary: 'Mark a live listing as sold' },
  'DELETE /listings/:id/sold': { ...ownerCall, summary: 'Undo marking a listing as sold' },
  'GET /me/listing-defaults': {
    summary: 'Place, currency and delivery of the seller’s last submitted listing, for the next one',
    access: 'user',
    reply: listingDefaults,
  },
  'GET /me/listings': {
    summary: 'The seller’s listings in every state, last changed first',
    access: 'user',
    query: pageQuery.extend(ownListingsFilter.shape),
    reply: pageOf(listing).extend({ counts: z.record(listingState, z.int()) }),
  },
} satisfies Endpoints;
