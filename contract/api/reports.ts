import { z } from 'zod';
import { LIMITS } from '../limits';
import { CASE_OUTCOMES, DECISION_ACTIONS, DECISION_TARGET_TYPES, REPORT_REASONS, TARGET_TYPES, WARNINGS } from '../moderation/reporting';
import type { Endpoints } from './endpoint';
import { byId, id, listingId, note, pageOf, pageQuery, paragraphs, version } from './fields';

export const reportReason = z.enum(REPORT_REASONS);
export const caseOutcome = z.enum(CASE_OUTCOMES);
export const decisionAction = z.enum(DECISION_ACTIONS);

export const target = z.object({ targetType: z.enum(TARGET_TYPES), targetId: z.string() });
export type Target = z.output<typeof target>;

/** What a list shows of a target: the listing's title and cover, or the shop's name and avatar. */
export const namedTarget = target.extend({ shopId: z.string(), title: z.string(), pictureUrl: z.string().nullable() });
export type NamedTarget = z.output<typeof namedTarget>;

const report = namedTarget.extend({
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
const decisionTarget = namedTarget.extend({ targetType: z.enum(DECISION_TARGET_TYPES), shopId: z.string().nullable() });
export type DecisionTarget = z.output<typeof decisionTarget>;

/** Says nothing of the reports, their number or the moderator. */
export const sellerDecision = decisionTarget.extend({
  id: z.string(),
  action: decisionAction,
  reason: reportReason.nullable(),
  /** The moderator's message. */
  note: z.string().nullable(),
  answer: z.string().nullable(),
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
    summary: 'Report a listing, at the version seen, or a shop; a repeat updates the open report',
    access: 'user',
    body: target.extend({
      targetId: id,
      reason: reportReason,
      note: note.nullish(),
      version: version.optional(),
      /** For someone who called or messaged this seller as a guest, which the server could not note. */
      contacted: z.boolean().optional(),
    }),
    reply: report,
    creates: true,
  },
  'DELETE /reports/:id': { summary: 'Take back an open report', access: 'user', params: byId },
  'GET /me/reports': { summary: 'Own reports and their outcomes, newest first', access: 'user', query: pageQuery, reply: pageOf(report) },
  'GET /me/reports/open': {
    summary: 'Own reports that await a decision',
    access: 'user',
    reply: z.object({ items: z.array(report.pick({ id: true, targetId: true, shopId: true, reason: true, note: true })) }),
  },

  'GET /shops/:id/warning': {
    summary: 'Whether a shop is suspended, or `listingId` was removed as a scam',
    access: 'public',
    params: byId,
    query: z.object({ listingId: listingId.optional() }),
    reply: z.object({ warning: z.enum(WARNINGS).nullable() }),
  },

  'GET /me/blocks': { summary: 'Blocked shops, latest first', access: 'user', query: pageQuery, reply: pageOf(blockedShop) },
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
    body: z.object({ answer: paragraphs(LIMITS.noteMax, 1) }),
    reply: sellerDecision,
  },
} satisfies Endpoints;
