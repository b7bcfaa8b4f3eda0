import { z } from 'zod';
import { CATEGORY_IDS } from '../catalogue/table';
import { LIMITS } from '../limits';
import { LISTING_STATES } from '../listings/listingStates';
import { FLAG_FILTERS } from '../moderation/flagKinds';
import { READY_NOTES } from '../moderation/readyNotes';
import { DEALINGS } from '../moderation/reporting';
import { user } from './accounts';
import type { Endpoints } from './endpoint';
import { byId, byListingId, currency, id, line, listingId, note, pageOf, pageQuery, problem, version } from './fields';
import { listingContent } from './listingFields';
import { listing } from './listings';
import { photo } from './media';
import { caseOutcome, namedTarget, proof, reportReason, sellerDecision } from './reports';
import { flag } from './screening';
import { shop } from './shops';

const pendingListing = listing.extend({
  submittedAt: z.string(),
  /** What buyers last saw, when this is an edit. */
  published: listingContent.nullable(),
  /** When this answers a request for a correction: the moderator's note, and what they had read, unless it has been cleared. */
  corrected: z.object({ note: z.string().nullable(), content: listingContent.nullable() }).nullable(),
  flags: z.array(flag),
  /** False until every check has finished: more flags may come. */
  screened: z.boolean(),
});
export type PendingListing = z.output<typeof pendingListing>;

const shopDetails = z.object({ name: z.string(), callPhone: z.string().nullable(), whatsappPhone: z.string().nullable() });

/** A target as it stood at one moment. */
const evidence = z.object({
  /** Null for a number or a review. */
  shop: shopDetails.extend({ avatarUrl: z.string().nullable() }).nullable(),
  /** Names and numbers that the shop had dropped shortly before. */
  formerly: z.array(shopDetails.extend({ until: z.string() })),
  listing: listingContent.extend({ version: z.int() }).nullable(),
  /** For a shop: what it had on show. */
  goods: z.array(z.object({ id: z.string(), title: z.string(), description: z.string(), priceMinor: z.int(), currency, photo })),
  services: z.array(z.object({ id: z.string(), title: z.string(), description: z.string(), pricesMinor: z.array(z.int()), currency })),
  review: z
    .object({ authorId: z.string(), authorName: z.string(), listingTitle: z.string(), stars: z.int(), text: z.string().nullable() })
    .optional(),
  /** For a number: the shops that show it. */
  shownBy: z.array(z.object({ id: z.string(), name: z.string() })).optional(),
});
export type Evidence = z.output<typeof evidence>;

const loggedDecision = sellerDecision.omit({ canAnswer: true }).extend({
  message: z.string().nullable(),
  privateNote: z.string().nullable(),
  /** The message, or else the private note. */
  note: z.string().nullable(),
  caseId: z.string().nullable(),
  moderator: z.object({ id: z.string(), name: z.string() }),
});
export type LoggedDecision = z.output<typeof loggedDecision>;

const shopRecord = shop.extend({
  liveListings: z.int(),
  removedListings: z.int(),
  openCases: z.int(),
  dismissedCases: z.int(),
  corrections: z.int(),
  suspensions: z.int(),
});
export type ShopRecord = z.output<typeof shopRecord>;

const account = user.pick({ id: true, name: true, city: true, avatarUrl: true, role: true, shopId: true, createdAt: true }).extend({
  /** The last four digits of the sign-in number. */
  phoneEnding: z.string(),
  suspended: z.boolean(),
  /** The person's answer to their suspension awaits a decision. */
  answered: z.boolean(),
});
export type Account = z.output<typeof account>;

/** How a person's reports have ended. One whose sanction was reversed counts as neither upheld nor dismissed. */
const reportingRecord = z.object({ openReports: z.int(), upheldReports: z.int(), dismissedReports: z.int() });

const accountRecord = account.extend({
  ...reportingRecord.shape,
  reportingStopped: z.boolean(),
  openOrders: z.int(),
  completedOrders: z.int(),
  cancelledOrders: z.int(),
  decisions: z.array(loggedDecision),
});
export type AccountRecord = z.output<typeof accountRecord>;

const caseSummary = namedTarget.extend({
  id: z.string(),
  version: z.int(),
  status: z.enum(['open', 'resolved']),
  /** The gravest one given. */
  reason: reportReason,
  reporterCount: z.int(),
  /** Of those, how many had contacted or ordered from the seller. */
  dealtCount: z.int(),
  /** Of those, how many by a tap or an order that the server saw. */
  provenCount: z.int(),
  /** The seller's answer awaits a decision. */
  answered: z.boolean(),
  openedAt: z.string().nullable(),
});
export type CaseSummary = z.output<typeof caseSummary>;

const caseReport = z.object({
  id: z.string(),
  ...proof.shape,
  reporter: reportingRecord.extend({ id: z.string(), name: z.string(), createdAt: z.string(), sellsSameGoods: z.boolean() }),
  reason: reportReason,
  note: z.string().nullable(),
  dealing: z.enum(DEALINGS),
  /** The server saw the tap or the order. Otherwise `dealing` is the reporter's own word. */
  dealingProven: z.boolean(),
  status: z.enum(['open', 'resolved']),
  evidence,
  createdAt: z.string(),
});
export type CaseReport = z.output<typeof caseReport>;

const caseFile = caseSummary.extend({
  /** The open ones first, and of those the ones with a note. `GET /moderation/cases/:id/reports` pages through all. */
  reports: z.array(caseReport),
  reportCount: z.int(),
  /** The version made by the latest decision, reversal or answer. No decision can rest on an older one. */
  turnVersion: z.int(),
  now: evidence,
  listingState: z.enum([...LISTING_STATES, 'withdrawn']).nullable(),
  shop: shopRecord.nullable(),
  decisions: z.array(loggedDecision),
});
export type CaseFile = z.output<typeof caseFile>;

/** What a moderator writes with a decision. */
const notes = z.object({
  message: note.optional().describe('For the person whom the decision is about.'),
  privateNote: note.optional().describe('Only moderators read it.'),
  note: note.optional().describe('Stands for `message`, but with a dismissal or an approval for `privateNote`.'),
});
export type Notes = z.output<typeof notes>;

/** With a sanction. */
const grounds = notes.extend({
  readyNote: z.enum(READY_NOTES).optional().describe('Goes before `message`, in the seller’s language.'),
  reason: reportReason.optional().describe('Otherwise that of `readyNote`, or the gravest that a reporter gave.'),
});
export type Grounds = z.output<typeof grounds>;

const hasMessage = (body: Grounds) => body.message || body.note || body.readyNote;
const messageRequired = { ...problem('required'), path: ['note'] };

const listingDecision = grounds
  .extend({
    decision: z.enum(['approve', 'needs_fix', 'reject']),
    version,
    category: z.enum(CATEGORY_IDS).optional().describe('With an approval, corrects the category.'),
  })
  .refine(body => body.decision === 'approve' || hasMessage(body), messageRequired);

const queueFilter = z.object({
  flag: z.enum(FLAG_FILTERS).optional(),
  category: z.enum(CATEGORY_IDS).optional(),
  shopId: id.optional(),
  q: line(LIMITS.queryMax).optional().describe('A listing’s reference, a shop’s number, or part of its name.'),
});
export type QueueFilter = z.output<typeof queueFilter>;

const queueQuery = pageQuery.extend({ free: z.stringbool().optional().describe('Leaves out what a colleague has claimed.') });

const caseDecision = grounds
  .extend({
    outcome: caseOutcome,
    version,
    /** Reports sent or changed since `version` stay open, and do not make it stale. */
    leaveNewer: z.boolean().optional(),
    /** Of the numbers that the reporters say they paid, those to mark as a scammer's. */
    markNumbers: z.array(z.string()).max(LIMITS.pageMax).optional(),
  })
  .refine(body => body.outcome !== 'needs_fix' || hasMessage(body), messageRequired);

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
