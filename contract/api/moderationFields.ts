import { z } from 'zod';
import { CATEGORY_IDS } from '../catalogue/table';
import { LIMITS } from '../limits';
import { LISTING_STATES } from '../listings/listingStates';
import { FLAG_FILTERS } from '../moderation/flagKinds';
import { READY_NOTES } from '../moderation/readyNotes';
import { DEALINGS } from '../moderation/reporting';
import { user } from './accounts';
import { currency, id, line, note, pageQuery, problem, version } from './fields';
import { listingContent } from './listingFields';
import { listing } from './listings';
import { photo } from './media';
import { caseOutcome, namedTarget, proof, reportReason, sellerDecision } from './reports';
import { flag } from './screening';
import { shop } from './shops';

export const pendingListing = listing.extend({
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

export const loggedDecision = sellerDecision.omit({ canAnswer: true }).extend({
  message: z.string().nullable(),
  privateNote: z.string().nullable(),
  /** The message, or else the private note. */
  note: z.string().nullable(),
  caseId: z.string().nullable(),
  moderator: z.object({ id: z.string(), name: z.string() }),
});
export type LoggedDecision = z.output<typeof loggedDecision>;

export const shopRecord = shop.extend({
  liveListings: z.int(),
  removedListings: z.int(),
  openCases: z.int(),
  dismissedCases: z.int(),
  corrections: z.int(),
  suspensions: z.int(),
});
export type ShopRecord = z.output<typeof shopRecord>;

export const account = user.pick({ id: true, name: true, city: true, avatarUrl: true, role: true, shopId: true, createdAt: true }).extend({
  /** The last four digits of the sign-in number. */
  phoneEnding: z.string(),
  suspended: z.boolean(),
  /** The person's answer to their suspension awaits a decision. */
  answered: z.boolean(),
});
export type Account = z.output<typeof account>;

/** How a person's reports have ended. One whose sanction was reversed counts as neither upheld nor dismissed. */
const reportingRecord = z.object({ openReports: z.int(), upheldReports: z.int(), dismissedReports: z.int() });

export const accountRecord = account.extend({
  ...reportingRecord.shape,
  reportingStopped: z.boolean(),
  openOrders: z.int(),
  completedOrders: z.int(),
  cancelledOrders: z.int(),
  decisions: z.array(loggedDecision),
});
export type AccountRecord = z.output<typeof accountRecord>;

export const caseSummary = namedTarget.extend({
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

export const caseReport = z.object({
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

export const caseFile = caseSummary.extend({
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
export const notes = z.object({
  message: note.optional().describe('For the person whom the decision is about.'),
  privateNote: note.optional().describe('Only moderators read it.'),
  note: note.optional().describe('Stands for `message`, but with a dismissal or an approval for `privateNote`.'),
});
export type Notes = z.output<typeof notes>;

/** With a sanction. */
export const grounds = notes.extend({
  readyNote: z.enum(READY_NOTES).optional().describe('Goes before `message`, in the seller’s language.'),
  reason: reportReason.optional().describe('Otherwise that of `readyNote`, or the gravest that a reporter gave.'),
});
export type Grounds = z.output<typeof grounds>;

export const hasMessage = (body: Grounds) => body.message || body.note || body.readyNote;
export const messageRequired = { ...problem('required'), path: ['note'] };

export const listingDecision = grounds
  .extend({
    decision: z.enum(['approve', 'needs_fix', 'reject']),
    version,
    category: z.enum(CATEGORY_IDS).optional().describe('With an approval, corrects the category.'),
  })
  .refine(body => body.decision === 'approve' || hasMessage(body), messageRequired);

export const queueFilter = z.object({
  flag: z.enum(FLAG_FILTERS).optional(),
  category: z.enum(CATEGORY_IDS).optional(),
  shopId: id.optional(),
  q: line(LIMITS.queryMax).optional().describe('A listing’s reference, a shop’s number, or part of its name.'),
});
export type QueueFilter = z.output<typeof queueFilter>;

export const queueQuery = pageQuery.extend({ free: z.stringbool().optional().describe('Leaves out what a colleague has claimed.') });

export const caseDecision = grounds
  .extend({
    outcome: caseOutcome,
    version,
    /** Reports sent or changed since `version` stay open, and do not make it stale. */
    leaveNewer: z.boolean().optional(),
    /** Of the numbers that the reporters say they paid, those to mark as a scammer's. */
    markNumbers: z.array(z.string()).max(LIMITS.pageMax).optional(),
  })
  .refine(body => body.outcome !== 'needs_fix' || hasMessage(body), messageRequired);
