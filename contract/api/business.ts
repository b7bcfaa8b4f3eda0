import { z } from 'zod';
import { hasDayBegun, invoiceTotal, LEDGER_METHODS } from '../business/bookkeeping';
import { LIMITS } from '../limits';
import { LISTING_STATES } from '../listings/listingStates';
import { ORDER_SIDES } from '../orders/orderStates';
import type { Endpoints } from './endpoint';
import {
  byId,
  byListingId,
  checkAmount,
  currency,
  futureInstant,
  id,
  instant,
  line,
  listingId,
  minor,
  pageOf,
  pageQuery,
  problem,
} from './fields';
import { bySize, category, sizeCounts, stockCount } from './listingFields';
import { photo } from './media';

const totals = z.partialRecord(currency, z.number());
const method = z.enum(LEDGER_METHODS);
const label = (min = 0) => line(LIMITS.ledgerLabelMax, min);
const count = z.int().min(0).max(LIMITS.stockMax);

/** The shop as it was when the document was issued. */
const issuer = z.object({ name: z.string(), city: z.string(), phone: z.string().nullable() });
export type Issuer = z.output<typeof issuer>;

export const invoiceFields = z
  .object({
    customerName: label(1),
    currency,
    lines: z
      .array(z.object({ label: label(1), qty: count.min(1), unitMinor: minor }))
      .min(1)
      .max(LIMITS.invoiceLines),
    requestId: id.nullish(),
    orderId: id.nullish(),
  })
  .refine(({ requestId, orderId }) => !requestId || !orderId, { ...problem('invalid'), path: ['orderId'] })
  .superRefine((fields, context) => {
    // A single line may be free; the invoice may not.
    fields.lines.forEach(
      ({ unitMinor }, index) => unitMinor && checkAmount(context, ['lines', index, 'unitMinor'], unitMinor, fields.currency)
    );
    checkAmount(context, ['lines'], invoiceTotal(fields.lines), fields.currency);
  });

const begunDay = instant.refine(text => hasDayBegun(Date.parse(text)), problem('in_the_future'));

/** Why a payment is voided or an invoice cancelled. */
export const correctionFields = z.object({ note: label(1) });

export const paymentFields = z
  .object({
    invoiceId: id.nullish(),
    method,
    amountMinor: minor,
    currency,
    note: label().nullish(),
    payerName: label().nullish(),
    at: begunDay.optional(),
  })
  .superRefine((fields, context) => checkAmount(context, ['amountMinor'], fields.amountMinor, fields.currency));

const payment = z.object({
  id: z.string(),
  shopId: z.string(),
  receiptNo: z.string(),
  issuer,
  method,
  amountMinor: z.int(),
  currency,
  note: z.string().nullable(),
  invoiceId: z.string().nullable(),
  invoiceNumber: z.string().nullable(),
  customerName: z.string().nullable(),
  /** Who paid, if the seller named someone. */
  payerName: z.string().nullable(),
  /** What was still due on the invoice just after this payment. */
  balanceMinor: z.int().nullable(),
  at: z.string(),
  /** It keeps its number, and counts nowhere. */
  voided: z.boolean(),
  voidNote: z.string().nullable(),
});
export type LedgerPayment = z.output<typeof payment>;

const invoiceSummary = z.object({
  id: z.string(),
  shopId: z.string(),
  number: z.string(),
  customerName: z.string(),
  currency,
  totalMinor: z.int(),
  /** The whole total once the invoice's order is paid. */
  paidMinor: z.int(),
  dueMinor: z.int(),
  /** What may still be recorded. More than is due only when the money came through the order and has no receipt yet; none while the order awaits mobile money. */
  unreceiptedMinor: z.int(),
  status: z.enum(['unpaid', 'paid']),
  /** It or its order was cancelled, or its request closed, so nothing is due. */
  cancelled: z.boolean(),
  /** Set if the invoice itself was cancelled. */
  cancelNote: z.string().nullable(),
  requestId: z.string().nullable(),
  orderId: z.string().nullable(),
  createdAt: z.string(),
});
export type InvoiceSummary = z.output<typeof invoiceSummary>;

const invoice = invoiceSummary.extend({
  /** Which side the caller is on. */
  side: z.enum(ORDER_SIDES),
  issuer,
  lines: z.array(z.object({ label: z.string(), qty: z.int(), unitMinor: z.int() })),
  payments: z.array(payment),
  /** It was cancelled, and any request or order of its still awaits another. */
  replaceable: z.boolean(),
});
export type Invoice = z.output<typeof invoice>;

export const expenseFields = z
  .object({ amountMinor: minor, currency, category: line(LIMITS.nameMax, 1), note: label().nullish(), at: begunDay.optional() })
  .superRefine((fields, context) => checkAmount(context, ['amountMinor'], fields.amountMinor, fields.currency));

const expense = z.object({
  id: z.string(),
  amountMinor: z.int(),
  currency,
  category: z.string(),
  note: z.string().nullable(),
  at: z.string(),
});
export type Expense = z.output<typeof expense>;

const stockItem = z.object({
  id: z.string(),
  title: z.string(),
  photo,
  state: z.enum(LISTING_STATES),
  stock: z.int(),
  sizeStock: sizeCounts.nullable(),
  category: category.nullable(),
  /** The ids of the sizes that can be counted. */
  sizes: z.array(z.string()),
  /** What it costs now. */
  priceMinor: z.int(),
  currency,
  promoted: z.boolean(),
});
export type StockItem = z.output<typeof stockItem>;

/** `seenStock` is the count that was on screen. Only the difference is applied, so a sale made meanwhile stands. */
export const stockCountFields = z.object({ stock: count, seenStock: z.int32().min(0) });
/** The same for each size. Without `seenSizeStock`, the counts are taken as they are. */
export const sizeCountFields = z.object({ sizeStock: bySize(stockCount), seenSizeStock: bySize(z.int32().min(0)).nullish() });

export const promotionFields = z.object({
  percent: z.int().min(1).max(LIMITS.promotionPercentMax),
  endsAt: futureInstant,
  listingIds: z.array(listingId).min(1).max(LIMITS.listingsPerPromotion),
});

const promotion = z.object({
  id: z.string(),
  percent: z.int(),
  endsAt: z.string(),
  listingCount: z.int(),
  /** Of the first few listings. */
  titles: z.array(z.string()),
});
export type Promotion = z.output<typeof promotion>;

const businessFigures = z.object({
  views: z.int(),
  contactTaps: z.int(),
  /** Orders that are neither cancelled nor waiting for their mobile money. */
  sales: z.int(),
  /** Placed, confirmed or shipped. */
  openOrders: z.int(),
  openRequests: z.int(),
  followers: z.int(),
  activePromotions: z.int(),
  revenue: totals,
  expenses: totals,
});
export type BusinessFigures = z.output<typeof businessFigures>;

const access = 'user';

export const businessEndpoints = {
  'GET /me/business': { summary: 'The shop’s figures since it opened', access, reply: businessFigures },

  'POST /invoices': { summary: 'Issue an invoice', access, body: invoiceFields, reply: invoice, creates: true },
  'GET /invoices': {
    summary: 'The shop’s invoices, newest first',
    access,
    query: pageQuery,
    reply: pageOf(invoiceSummary),
  },
  'GET /invoices/:id': {
    summary: 'An invoice, for its seller or the client of its request or order',
    access,
    params: byId,
    reply: invoice,
  },
  'POST /invoices/:id/cancel': {
    summary: 'Cancel an invoice whose payments are all void. It keeps its number, and its request or order can have another',
    access,
    params: byId,
    body: correctionFields,
    reply: invoice,
  },

  'POST /payments': { summary: 'Record money received, and issue its receipt', access, body: paymentFields, reply: payment, creates: true },
  'GET /payments': { summary: 'The shop’s recorded payments, newest first', access, query: pageQuery, reply: pageOf(payment) },
  'POST /payments/:id/void': {
    summary: 'Void a payment recorded by mistake. It keeps its number, and its amount is due again',
    access,
    params: byId,
    body: correctionFields,
    reply: payment,
  },

  'POST /expenses': { summary: 'Record an expense', access, body: expenseFields, reply: expense, creates: true },
  'GET /expenses': {
    summary: 'The shop’s expenses, latest date first',
    access,
    query: pageQuery,
    reply: pageOf(expense).extend({ totals }),
  },
  'DELETE /expenses/:id': { summary: 'Delete an expense', access, params: byId },

  'GET /me/stock': {
    summary: 'The shop’s published listings with their counts, newest first',
    access,
    query: pageQuery.extend({ q: line(LIMITS.queryMax).optional(), state: z.enum(['live', 'sold']).optional() }),
    reply: pageOf(stockItem),
  },
  'POST /me/stock/:id/counts': {
    summary: 'Correct a listing’s stock, without a review',
    access,
    params: byListingId,
    body: stockCountFields,
    reply: z.object({ stock: z.int(), state: z.enum(LISTING_STATES) }),
    creates: true,
  },
  'POST /me/stock/:id/size-counts': {
    summary: 'Count some or all of a listing’s sizes, without a review',
    access,
    params: byListingId,
    body: sizeCountFields,
    reply: z.object({ stock: z.int(), sizeStock: sizeCounts.nullable(), state: z.enum(LISTING_STATES) }),
    creates: true,
  },

  'POST /promotions': {
    summary: 'Discount listings until a date, without a review',
    access,
    body: promotionFields,
    reply: promotion,
    creates: true,
  },
  'GET /promotions': { summary: 'The shop’s running promotions, soonest end first', access, query: pageQuery, reply: pageOf(promotion) },
  'DELETE /promotions/:id': { summary: 'Stop a promotion and bring the prices back', access, params: byId },
} satisfies Endpoints;
