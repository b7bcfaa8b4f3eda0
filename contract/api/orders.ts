import { z } from 'zod';
import { LIMITS } from '../limits';
import { WARNINGS } from '../moderation/reporting';
import { ORDER_SIDES, ORDER_STATUSES, PAY_STATUSES } from '../orders/orderStates';
import { OPERATORS, PAY_METHODS } from '../orders/payMethods';
import { TRANSFER_MOVES } from '../orders/transferStates';
import type { Endpoints } from './endpoint';
import { byId, byListingId, city, currency, id, line, listingId, note, pageOf, pageQuery, paragraphs, version } from './fields';
import { category, deliveryMode } from './listingFields';
import { photo } from './media';
import { phone } from './phoneField';
import { transfer } from './transfers';

export const orderStatus = z.enum(ORDER_STATUSES);
export const payStatus = z.enum(PAY_STATUSES);
export const orderSide = z.enum(ORDER_SIDES);
export const payMethod = z.enum(PAY_METHODS);

/** A size's id or label. */
const typedSize = line(LIMITS.nameMax).nullish();
const totalsByCurrency = z.partialRecord(currency, z.int().min(0));
const stars = z.int().min(1).max(5);

const itemLine = z.object({
  listingId: z.string(),
  /** The listing's revision, so that a report can point at what was bought. */
  version: z.int(),
  size: z.string().nullable(),
  title: z.string(),
  photo: photo.nullable(),
  category: category.nullable(),
  /** Null for what release 0.1.0 published, which is always delivered. */
  deliveryMode: deliveryMode.nullable(),
  priceMinor: z.int(),
  qty: z.int(),
});

const cartLine = itemLine.extend({
  /** The most that this line can hold, given the stock and the listing's other sizes in the cart. */
  maxQty: z.int(),
  /** Such a line is left out of the totals. It stops the checkout, unless it is updating or away and `expectedOrders` leaves it out. */
  problem: z.enum(['unavailable', 'out_of_stock', 'size_gone']).optional(),
  /** With `unavailable`: an edit awaits review. Until then the line has no title, photo or price. */
  updating: z.literal(true).optional(),
  /** With `unavailable`: when the shop is back. */
  awayUntil: z.string().optional(),
  /** The price or the delivery fee is no longer what it was when the buyer last set this line. */
  priceChanged: z.literal(true).optional(),
});
export type CartLine = z.output<typeof cartLine>;

/** What will be one order: one seller, one currency. */
const cartGroup = z.object({
  shopId: z.string(),
  shopName: z.string(),
  currency,
  lines: z.array(cartLine),
  deliveryFeeMinor: z.int(),
  totalMinor: z.int(),
});
export type CartGroup = z.output<typeof cartGroup>;

const cart = z.object({ groups: z.array(cartGroup), totals: totalsByCurrency });
export type Cart = z.output<typeof cart>;

const orderLine = itemLine.extend({ review: z.object({ stars, text: z.string().nullable() }).nullable() });
export type OrderLine = z.output<typeof orderLine>;

export const order = z.object({
  id: z.string(),
  version: z.int(),
  /** Which side the caller is on. */
  side: orderSide,
  buyerId: z.string(),
  buyerName: z.string(),
  buyerDeleted: z.boolean(),
  shopId: z.string(),
  shopName: z.string(),
  /** Null if the shop publishes no number. */
  shopPhone: z.string().nullable(),
  /** The seller can then only cancel. */
  shopSuspended: z.boolean(),
  /** Its owner has deleted their account. With this or a `warning`, the buyer can cancel at any step, or confirm receipt once it is shipped. */
  shopClosed: z.boolean(),
  warning: z.enum(WARNINGS).nullable(),
  lines: z.array(orderLine),
  deliveryFeeMinor: z.int(),
  totalMinor: z.int(),
  currency,
  /** Empty if every line is collection only. */
  address: z.string(),
  city: z.string(),
  phone: z.string(),
  payMethod,
  payStatus,
  /** The reference of the attempt that paid, or else of the latest one. */
  paymentRef: z.string().nullable(),
  /** The number of that attempt. Null for the seller. */
  payerPhone: z.string().nullable(),
  /** A charge awaits the payer's approval. */
  charging: z.boolean(),
  /** `payStatus` is `failed` only because the operator has not answered. The charge may still succeed. */
  unanswered: z.boolean(),
  invoiceId: z.string().nullable(),
  /** What the seller has recorded on the order's invoice, while the order itself is unpaid. */
  depositMinor: z.int(),
  /** What the buyer has still to pay. */
  dueMinor: z.int(),
  /** A refund has yet to be sent, or the buyer says that it did not arrive. */
  refundDue: z.boolean(),
  refundDueMinor: z.int(),
  /** Its refunds and, for the seller, the mobile money that the site passes on. */
  transfers: z.array(transfer),
  /** When it is cancelled unless confirmed (cash) or paid (mobile money) first; null once it is. */
  lapsesAt: z.string().nullable(),
  /** Cancelled by that deadline. */
  lapsed: z.boolean(),
  /** It became `received` because the buyer said nothing after its delivery. */
  receiptAssumed: z.boolean(),
  status: orderStatus,
  history: z.array(z.object({ status: orderStatus, at: z.string() })),
  createdAt: z.string(),
});
export type Order = z.output<typeof order>;

export const checkoutFields = z.object({
  /** May be null if every line is collection only. */
  address: paragraphs(LIMITS.addressMax, 1).nullable(),
  city,
  phone,
  payMethod,
  /** The cart's `totals` as the buyer saw them. */
  expectedTotals: totalsByCurrency.optional(),
  /** The cart's `groups` as the buyer saw them, in any order. Unlike the totals, they show two changes that cancel out. */
  expectedOrders: z
    .array(z.object({ shopId: id, currency, totalMinor: z.int().min(0) }))
    .max(LIMITS.cartLines)
    .optional(),
});

const review = z.object({
  id: z.string(),
  listingId: z.string(),
  buyerName: z.string(),
  stars,
  text: z.string().nullable(),
  /** What the buyer had ordered, when the listing has since become something else. */
  aboutTitle: z.string().optional(),
  createdAt: z.string(),
});
export type Review = z.output<typeof review>;

export const reviewFields = z.object({ orderId: id, listingId, size: typedSize, stars, text: note.nullish() });

export const transferMove = z.object({
  state: z.enum(TRANSFER_MOVES),
  /** With `sent`. Cash has none. */
  reference: line(LIMITS.transferReferenceMax).nullish(),
});

const orderCall = { access: 'user', params: byId, reply: order } as const;

export const orderEndpoints = {
  'GET /cart': { summary: 'The cart, priced now and grouped as its orders will be', access: 'user', reply: cart },
  'PUT /cart/:listingId': {
    summary: 'Set the quantity of a listing in one size; 0 removes the line',
    access: 'user',
    params: z.object({ listingId }),
    body: z.object({ qty: z.int().min(0).max(LIMITS.stockMax), size: typedSize }),
    reply: cart,
  },
  'POST /orders': {
    summary: 'Check the whole cart out, as one order for each seller and currency',
    access: 'user',
    body: checkoutFields,
    reply: z.object({ orders: z.array(order) }),
    creates: true,
  },
  'GET /orders': {
    summary: 'Purchases, or with `side=seller` sales, newest first',
    access: 'user',
    query: pageQuery.extend({ side: orderSide.default('buyer') }),
    reply: pageOf(order),
  },
  'GET /orders/:id': { ...orderCall, summary: 'An order, for its buyer or its seller' },
  'POST /orders/:id/pay': {
    ...orderCall,
    summary: 'Charge the order’s number, or `phone`; while a charge is under way, no other starts',
    body: z.object({ operator: z.enum(OPERATORS), phone: phone.optional(), version: version.optional() }),
    takesKey: true,
    commitsItself: true,
  },
  'POST /orders/:id/cash': {
    ...orderCall,
    summary: 'Pay an unpaid mobile money order in cash on delivery instead; not while a charge is under way',
  },
  'POST /orders/:id/back-to-cart': {
    ...orderCall,
    summary: 'Cancel an unpaid mobile money order, and put what can still be bought of it in the cart',
    reply: cart,
  },
  'PATCH /orders/:id/status': {
    ...orderCall,
    summary: 'Advance or cancel an order',
    body: z.object({ status: orderStatus, version: version.optional() }),
  },
  'PATCH /orders/:id/transfers/:transferId': {
    ...orderCall,
    summary: 'As its sender, record a refund as `sent`, or as `due` again; as its payee, a transfer as `received` or `missing`',
    params: z.object({ id, transferId: id }),
    body: transferMove,
  },
  'POST /reviews': { summary: 'Review a line of a received order', access: 'user', body: reviewFields, reply: review, creates: true },
  'GET /listings/:id/reviews': {
    summary: 'A listing’s reviews, newest first',
    access: 'public',
    params: byListingId,
    query: pageQuery,
    reply: pageOf(review),
  },
} satisfies Endpoints;
