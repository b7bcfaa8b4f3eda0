import { z } from 'zod';
import type { Endpoints } from './endpoint';
import { byListingId, note, pageOf, pageQuery, problem, version } from './fields';
import { listing } from './listings';

const pendingListing = listing.extend({ submittedAt: z.string() });
export type PendingListing = z.output<typeof pendingListing>;

export const listingDecision = z
  .object({ decision: z.enum(['approve', 'needs_fix']), version, note: note.optional() })
  .refine(body => body.decision === 'approve' || body.note, { ...problem('required'), path: ['note'] });

export const moderationEndpoints = {
  'GET /moderation/listings': {
    summary: 'Pending listings, oldest first',
    access: 'moderator',
    query: pageQuery,
    reply: pageOf(pendingListing),
  },
  'POST /moderation/listings/:id/decision': {
    summary: 'Approve the version seen, or ask for a correction',
    access: 'moderator',
    params: byListingId,
    body: listingDecision,
    reply: listing,
  },
} satisfies Endpoints;
