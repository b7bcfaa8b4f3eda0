import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Endpoints } from './endpoint';
import { byId, byListingId, id, line, listingId, pageOf, pageQuery, version } from './fields';
import { listing } from './listings';
import {
  account,
  accountRecord,
  caseDecision,
  caseFile,
  caseReport,
  caseSummary,
  grounds,
  hasMessage,
  listingDecision,
  loggedDecision,
  messageRequired,
  notes,
  pendingListing,
  queueFilter,
  queueQuery,
  shopRecord,
} from './moderationFields';
import { shop } from './shops';

const access = 'moderator';

export const moderationEndpoints = {
  'GET /moderation/waiting': {
    summary: 'How much awaits a decision',
    access,
    reply: z.object({
      listings: z.int(),
      prices: z.int().describe('Those of the listings that are price edits.'),
      cases: z.int(),
      accounts: z.int(),
    }),
  },
  'GET /moderation/listings': {
    summary: 'Pending listings, with shops taking turns',
    access,
    query: queueQuery.extend(queueFilter.shape).extend({ priceEdits: z.stringbool().optional().describe('False leaves them out.') }),
    reply: pageOf(pendingListing),
  },
  'GET /moderation/listings/:id': { summary: 'One pending listing', access, params: byListingId, reply: pendingListing },
  'POST /moderation/listings/:id/decision': {
    summary: 'Approve or reject the version seen, or ask for a correction',
    access,
    params: byListingId,
    body: listingDecision,
    reply: listing,
  },
  'POST /moderation/batches': {
    summary: 'Claim the next unflagged listings, in place of earlier claims',
    access,
    body: queueFilter.omit({ flag: true }).extend({ except: z.array(listingId).max(LIMITS.pageMax).default([]) }),
    reply: z.object({ items: z.array(pendingListing) }),
  },
  'POST /moderation/approvals': {
    summary: 'Approve unflagged listings, each at the version seen. One that has changed, or is flagged or decided, is skipped',
    access,
    body: z.object({
      items: z
        .array(z.object({ id: listingId, version }))
        .min(1)
        .max(LIMITS.listingsPerBatch),
    }),
    reply: z.object({ approved: z.array(z.string()), skipped: z.array(z.string()) }),
  },
  'POST /moderation/claims': {
    summary: 'Claim a pending listing or a case for a few minutes, in place of earlier claims. A claim bars no decision',
    access,
    body: z.object({ id }),
    reply: z.object({ heldByColleague: z.boolean() }),
  },

  'GET /moderation/cases': { summary: 'Open cases, most dangerous first', access, query: queueQuery, reply: pageOf(caseSummary) },
  'GET /moderation/cases/:id': { summary: 'A case, with its reports and their evidence', access, params: byId, reply: caseFile },
  'GET /moderation/cases/:id/reports': {
    summary: 'Every report of a case, newest first',
    access,
    params: byId,
    query: pageQuery,
    reply: pageOf(caseReport),
  },
  'POST /moderation/cases/:id/decision': {
    summary: 'Settle the version of a case that was seen',
    access,
    params: byId,
    body: caseDecision,
    reply: caseFile,
  },

  'GET /moderation/decisions': {
    summary: 'The log of decisions, newest first',
    access,
    query: pageQuery.extend({ shopId: id.optional() }),
    reply: pageOf(loggedDecision),
  },
  'POST /moderation/decisions/:id/reversal': {
    summary: 'Undo a sanction, which accepts any answer to it, or send an approved listing back to the queue',
    access,
    params: byId,
    body: notes.refine(hasMessage, messageRequired),
    reply: loggedDecision,
  },

  'GET /moderation/shops': {
    summary: 'Shops, newest first, by part of their name, a number of theirs or a listing’s reference',
    access,
    query: pageQuery.extend({ q: line(LIMITS.queryMax).optional() }),
    reply: pageOf(shop),
  },
  'GET /moderation/shops/:id': { summary: 'A shop and its record', access, params: byId, reply: shopRecord },
  'PUT /moderation/shops/:id/badge': {
    summary: 'Grant or withdraw the verified badge; a 409 if `name` is no longer the shop’s',
    access,
    params: byId,
    body: notes.extend({ verified: z.boolean(), name: line(LIMITS.nameMax).optional() }),
    reply: shopRecord,
  },
  'POST /moderation/shops/:id/suspension': {
    summary: 'Suspend a shop, with no report needed',
    access,
    params: byId,
    body: grounds,
    reply: shopRecord,
  },
  'POST /moderation/shops/:id/reset': {
    summary: 'Replace a shop’s name with a neutral one, or remove its avatar',
    access,
    params: byId,
    body: notes.extend({ part: z.enum(['name', 'avatar']) }),
    reply: shopRecord,
  },

  'GET /moderation/accounts': {
    summary: 'Accounts by phone number or order number; without `q`, those whose answer to a suspension is waiting',
    access,
    query: pageQuery.extend({ q: line(LIMITS.queryMax).optional() }),
    reply: pageOf(account),
  },
  'GET /moderation/accounts/:id': { summary: 'An account and its record as a buyer', access, params: byId, reply: accountRecord },
  'POST /moderation/accounts/:id/suspension': {
    summary: 'Suspend an account, with its shop, and cancel its open orders; or uphold that after its answer',
    access,
    params: byId,
    body: grounds,
    reply: accountRecord,
  },
  'POST /moderation/accounts/:id/dismissal': {
    summary: 'Dismiss all of one person’s open reports',
    access,
    params: byId,
    body: notes,
    reply: accountRecord,
  },
  'POST /moderation/accounts/:id/reporting-stop': {
    summary: 'Stop a person from reporting, until this is reversed',
    access,
    params: byId,
    body: notes,
    reply: accountRecord,
  },
} satisfies Endpoints;
