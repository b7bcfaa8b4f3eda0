import { z } from 'zod';
import { LIMITS } from '../limits';
import { CASE_OUTCOMES, DECISION_ACTIONS, DECISION_TARGET_TYPES, REPORT_REASONS, TARGET_TYPES, WARNINGS } from '../moderation/reporting';
import type { Endpoints } from './endpoint';
import { byId, byListingId, checkAmount, currency, id, listingId, minor, note, pageOf, pageQuery, paragraphs, version } from './fields';
import { phone } from './phoneField';
import { shop } from './shops';

export const reportReason = z.enum(REPORT_REASONS);
export const caseOutcome = z.enum(CASE_OUTCOMES);
export const decisionAction = z.enum(DECISION_ACTIONS);

export const target = z.object({ targetType: z.enum(TARGET_TYPES), targetId: z.string() });
export type Target = z.output<typeof target>;

/** What a list shows of a target: the listing's title and cover, or the shop's name and avatar. A number or a review has no `shopId`. */
export const namedTarget = target.extend({ shopId: z.string().nullable(), title: z.string(), pictureUrl: z.string().nullable() });
export type NamedTarget = z.output<typeof namedTarget>;

/** What a reporter may add afterwards. Only they and the moderators can open the screenshots. */
export const proof = z.object({
  paidMinor: z.int().nullable(),
  paidCurrency: currency.nullable(),
  paidPhone: z.string().nullable(),
  screenshotKeys: z.array(z.string()),
});
export type Proof = z.output<typeof proof>;

const newReport = z
  .object({
    targetType: z.enum(TARGET_TYPES),
    targetId: z.string().max(LIMITS.queryMax).describe('For `phone`, the number as typed.'),
    reason: reportReason,
    note: note.nullish(),
    version: version.optional(),
    /** For someone who called or messaged this seller as a guest, which the server could not note. */
    contacted: z.boolean().optional(),
    paidMinor: minor.nullish(),
    paidCurrency: currency.nullish(),
    paidPhone: phone.nullish(),
    screenshotKeys: z.array(id).max(LIMITS.screenshotsPerReport).optional(),
  })
  .superRefine(({ targetType, targetId, paidMinor, paidCurrency }, context) => {
    const [issue] = (targetType === 'phone' ? phone : id).safeParse(targetId).error?.issues ?? [];
    if (issue) context.addIssue({ ...issue, path: ['targetId'] });
    if (typeof paidMinor !== 'number') return;
    if (paidCurrency) checkAmount(context, ['paidMinor'], paidMinor, paidCurrency);
    else context.addIssue({ code: 'custom', message: 'required', path: ['paidCurrency'] });
  });

const report = namedTarget.extend({
  // Optional, since a repeat may be answered with a reply that release 0.1.0 stored.
  ...proof.partial().shape,
  id: z.string(),
  reporterId: z.string(),
  reason: reportReason,
  note: z.string().nullable(),
  status: z.enum(['open', 'resolved']),
  outcome: caseOutcome.nullable(),
  /** The removal or suspension was undone later. */
  reversed: z.boolean(),
  createdAt: z.string(),
});
export type Report = z.output<typeof report>;

/** An account is shown by its name and avatar, and has no `shopId`. */
const decisionTarget = namedTarget.extend({ targetType: z.enum(DECISION_TARGET_TYPES) });
export type DecisionTarget = z.output<typeof decisionTarget>;

/** Says nothing of the reports, their number or the moderator. */
export const sellerDecision = decisionTarget.extend({
  id: z.string(),
  action: decisionAction,
  reason: reportReason.nullable(),
  /** The moderator's message. */
  note: z.string().nullable(),
  answer: z.string().nullable(),
  answerPhotoKey: z.string().nullable(),
  canAnswer: z.boolean(),
  reversed: z.boolean(),
  createdAt: z.string(),
});
export type SellerDecision = z.output<typeof sellerDecision>;

const blockedShop = z.object({ id: z.string(), name: z.string(), avatarUrl: z.string().nullable(), createdAt: z.string() });
export type BlockedShop = z.output<typeof blockedShop>;

const byShopId = z.object({ shopId: id });

export const reportEndpoints = {
  'POST /reports': {
    summary:
      'Report a listing, at the version seen, a shop, a number, a review or a service. A repeat updates the open report, or gives the dismissed one if nothing is new',
    access: 'user',
    body: newReport,
    reply: report,
    creates: true,
  },
  'DELETE /reports/:id': { summary: 'Take back an open report', access: 'user', params: byId },
  'GET /me/reports': { summary: 'Own reports and their outcomes, newest first', access: 'user', query: pageQuery, reply: pageOf(report) },
  'GET /me/reports/open': {
    summary: 'Own reports that await a decision',
    access: 'user',
    reply: z.object({
      items: z.array(report.pick({ id: true, targetId: true, shopId: true, reason: true, note: true }).extend(proof.partial().shape)),
    }),
  },

  'POST /number-checks': {
    summary: 'Whether moderators upheld a scam against a number, or a shop shows it. `unknown` is no promise',
    access: 'user',
    body: z.object({ phone }),
    reply: z.object({ status: z.enum(['scam', 'shop', 'unknown']), shop: shop.optional() }),
  },
  'GET /listings/:id/warning': {
    summary: 'Whether a listing that is gone was taken down for a scam',
    access: 'public',
    params: byListingId,
    reply: z.object({ warning: z.enum(WARNINGS).nullable() }),
  },
  'GET /shops/:id/warning': {
    summary: 'Whether a shop is suspended, or `listingId` was removed as a scam',
    access: 'public',
    params: byId,
    query: z.object({ listingId: listingId.optional() }),
    reply: z.object({ warning: z.enum(WARNINGS).nullable() }),
  },

  'GET /me/blocks': {
    summary: 'Blocked shops; with `listingId`, only the one that sells it',
    access: 'user',
    query: pageQuery.extend({ listingId: listingId.optional() }),
    reply: pageOf(blockedShop),
  },
  'PUT /me/blocks/:shopId': { summary: 'Block a shop, and stop following it', access: 'user', params: byShopId },
  'DELETE /me/blocks/:shopId': { summary: 'Unblock a shop', access: 'user', params: byShopId },

  'GET /me/decisions': {
    summary: 'What moderators decided about the person’s shop or account, newest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(sellerDecision),
  },
  'POST /me/decisions/:id/answer': {
    summary: 'Answer a decision, once; a moderator looks at it again',
    access: 'user',
    params: byId,
    body: z.object({ answer: paragraphs(LIMITS.noteMax, 1), photoKey: id.optional() }),
    reply: sellerDecision,
  },
} satisfies Endpoints;
