import { z } from 'zod';
import { REQUEST_KINDS, REQUEST_STATUSES } from '../business/serviceRules';
import { LISTING_STATES } from '../listings/listingStates';
import { CASE_OUTCOMES, DECISION_ACTIONS, REPORT_REASONS, TARGET_TYPES, WARNINGS } from '../moderation/reporting';
import { ORDER_STATUSES, PAY_STATUSES } from '../orders/orderStates';
import { alertEvents } from './alerts';
import type { Endpoints } from './endpoint';
import { currency, id, line, pageOf, pageQuery } from './fields';

const orderSummary = z.object({
  /** Of its dearest line. */
  title: z.string(),
  otherLines: z.int(),
  shopName: z.string(),
  amountMinor: z.int(),
  currency,
  /** Every line is collection only, so `shipped` means ready, and `delivered` handed over. */
  collected: z.literal(true).optional(),
});
export type OrderSummary = z.output<typeof orderSummary>;

/** Notices stored by release 0.1.0 have no summary. */
const aboutOrder = z.object({ orderId: z.string(), summary: orderSummary.optional() });

const orderNews = aboutOrder.extend({
  status: z.enum(ORDER_STATUSES),
  at: z.string(),
  payStatus: z.enum(PAY_STATUSES),
  refundDue: z.boolean(),
  /** Cancelled for not being confirmed or paid in time. */
  lapsed: z.literal(true).optional(),
  /** The operator has not said how the charge ended. */
  unanswered: z.literal(true).optional(),
  /** Cancelled after it was shipped. */
  notDelivered: z.literal(true).optional(),
  /** Received, since the buyer said nothing. */
  receiptAssumed: z.literal(true).optional(),
});

/** What a person is told. Each is stored as a notice, and sent over the WebSocket with its `noticeId`. */
export const noticeEvent = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('listing.state'),
    id: z.string(),
    title: z.string(),
    state: z.enum(LISTING_STATES),
    modNote: z.string().nullable(),
    /** Both are there when the state was decided in a case. */
    decisionId: z.string().optional(),
    reason: z.enum(REPORT_REASONS).optional(),
  }),
  z.object({
    type: z.literal('shop.decision'),
    decisionId: z.string(),
    title: z.string(),
    action: z.enum(DECISION_ACTIONS),
    reason: z.enum(REPORT_REASONS).optional(),
    note: z.string().nullable(),
  }),
  z.object({
    type: z.literal('shop.warning'),
    shopName: z.string(),
    warning: z.enum(WARNINGS),
    /** The decision was reversed. */
    lifted: z.boolean(),
    /** One of the two is there. */
    orderId: z.string().optional(),
    requestId: z.string().optional(),
  }),
  /** Who asks is read from `GET /me/call-requests`, so that no notice keeps their number. */
  z.object({ type: z.literal('call.requested'), listingId: z.string(), title: z.string() }),
  /** The seller of an order on its way has deleted their account. */
  aboutOrder.extend({ type: z.literal('shop.closed') }),
  z.object({
    type: z.literal('report.decided'),
    reportId: z.string(),
    title: z.string(),
    outcome: z.enum(CASE_OUTCOMES),
    targetType: z.enum(TARGET_TYPES).optional(),
  }),
  z.object({ type: z.literal('prices.approved'), count: z.int() }),
  /** Asks a seller whether their older listings are still available. */
  z.object({ type: z.literal('listings.unconfirmed'), count: z.int() }),
  orderNews.extend({ type: z.literal('order.status') }),
  orderNews.extend({ type: z.literal('order.payment') }),
  ...alertEvents,
  /** A payout or a refund was sent, or the buyer says that the seller's refund is missing. The summary's amount is the transfer's. */
  aboutOrder.extend({ type: z.literal('order.transfer'), state: z.enum(['sent', 'missing']) }),
  /** The seller voided one of the client's receipts, or cancelled their invoice. */
  z.object({
    type: z.literal('invoice.corrected'),
    invoiceId: z.string(),
    document: z.enum(['invoice', 'receipt']),
    number: z.string(),
    shopName: z.string(),
    note: z.string(),
  }),
  z.object({
    type: z.literal('request.status'),
    requestId: z.string(),
    title: z.string(),
    kind: z.enum(REQUEST_KINDS),
    status: z.enum(REQUEST_STATUSES),
    /** Closed because the other side's account was deleted or suspended. */
    accountGone: z.literal(true).optional(),
  }),
]);
export type NoticeEvent = z.output<typeof noticeEvent>;

/** Tells a person's other devices, or the moderators, that what they hold under these API paths is out of date. */
export interface StaleEvent {
  type: 'stale';
  paths: readonly string[];
}

export type SocketEvent = (NoticeEvent & { noticeId: string }) | StaleEvent;

export const notice = z.object({ id: z.string(), event: noticeEvent, read: z.boolean(), createdAt: z.string() });
export type Notice = z.output<typeof notice>;

export const noticeEndpoints = {
  'GET /me/notices': {
    summary: 'Stored notices, newest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(notice).extend({ unread: z.int() }),
  },
  'POST /me/notices/read': { summary: 'Mark a notice and all older ones as read', access: 'user', body: z.object({ upTo: id }) },
  'POST /devices': {
    summary: 'Register a push token',
    access: 'user',
    body: z.object({ pushToken: line(200, 1), platform: line(20, 1) }),
  },
} satisfies Endpoints;
