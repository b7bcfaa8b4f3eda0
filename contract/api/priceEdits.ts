import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Endpoints } from './endpoint';
import { currency, listingId, pageOf, pageQuery, version } from './fields';
import { photo } from './media';
import { bulkOutcome, several } from './upkeep';

/** What buyers pay before any promotion, and the price that is crossed out. */
const prices = z.object({ priceMinor: z.int(), oldPriceMinor: z.int().nullable() });

const priceEdit = z.object({
  id: z.string(),
  version: z.int(),
  title: z.string(),
  photo: photo.nullable(),
  shopName: z.string(),
  currency,
  before: prices,
  after: prices,
  flagged: z.boolean(),
  /** False until every check has finished: a flag may yet come. */
  screened: z.boolean(),
});
export type PriceEdit = z.output<typeof priceEdit>;

/** Null is off. */
export const standingApproval = z.object({ percent: z.int().min(1).max(LIMITS.standingApprovalPercentMax).nullable() });

const access = 'moderator';

export const priceEditEndpoints = {
  'GET /moderation/price-edits': {
    summary: 'Other people’s pending edits that change only a price, oldest first',
    access,
    query: pageQuery,
    reply: pageOf(priceEdit),
  },
  'POST /moderation/price-edits/approvals': {
    summary: 'Approve the versions seen of several price edits',
    access,
    body: z.object({ items: several(z.object({ id: listingId, version })) }),
    reply: bulkOutcome,
  },
  'GET /moderation/standing-approval': {
    summary: 'The bound within which a price edit is approved by itself',
    access,
    reply: standingApproval,
  },
  'PUT /moderation/standing-approval': {
    summary: 'Set that bound, or switch it off',
    access,
    body: standingApproval,
    reply: standingApproval,
  },
} satisfies Endpoints;
