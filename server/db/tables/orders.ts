import type { Photo } from '@marketplace/contract/api/media';
import type { CategoryId } from '@marketplace/contract/catalogue/table';
import type { DeliveryMode } from '@marketplace/contract/listings/delivery';
import type { Currency } from '@marketplace/contract/money';
import type { OrderSide, OrderStatus, PayStatus } from '@marketplace/contract/orders/orderStates';
import type { Operator, PayMethod } from '@marketplace/contract/orders/payMethods';
import { REFERENCE_ALPHABET } from '@marketplace/contract/references';
import { sql } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, primaryKey, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { idColumn, instant, minorUnits, randomText, stamp } from '../columns';
import { userColumn } from './accounts';
import { listingColumn } from './listings';
import { shopColumn } from './shops';

/** Empty for an item without sizes, since it is part of a key. */
const sizeColumn = () => text().notNull().default('');

export const cartLines = pgTable(
  'cart_lines',
  {
    userId: userColumn(),
    listingId: listingColumn(),
    size: sizeColumn(),
    qty: integer().notNull(),
    /** Price, currency and delivery fee when the buyer last set the line, to point out a change. Never charged. */
    seenTerms: text().notNull(),
    createdAt: stamp(),
  },
  t => [primaryKey({ columns: [t.userId, t.listingId, t.size] }), index().on(t.listingId)]
);
export type CartLineRow = typeof cartLines.$inferSelect;

export const orders = pgTable(
  'orders',
  {
    /** Its start is the number that people read out, so it has no letters that are misread. */
    id: text()
      .primaryKey()
      .$defaultFn(() => randomText(REFERENCE_ALPHABET, 12)),
    version: integer().notNull().default(1),
    buyerId: userColumn(),
    shopId: shopColumn(),
    currency: text().$type<Currency>().notNull(),
    deliveryFeeMinor: minorUnits().notNull(),
    totalMinor: minorUnits().notNull(),
    address: text().notNull(),
    city: text().notNull(),
    phone: text().notNull(),
    status: text().$type<OrderStatus>().notNull().default('placed'),
    history: jsonb().$type<{ status: OrderStatus; at: string }[]>().notNull(),
    /** `held` keeps the units from other buyers while a charge is under way; `taken` has subtracted them from the listings. */
    stockClaim: text().$type<'none' | 'held' | 'taken'>().notNull(),
    payMethod: text().$type<PayMethod>().notNull(),
    payStatus: text().$type<PayStatus>().notNull(),
    paymentRef: text(),
    /** When the mobile money or the cash came in. It stays set on a cancelled order, whose total is then due back. */
    paidAt: instant(),
    /** The cash or deposit that the seller held when the order was cancelled. Mobile money is in the ledger. */
    refundDueMinor: minorUnits().notNull().default(0),
    /** When it is cancelled, if by then it is neither confirmed nor paid. */
    lapsesAt: instant(),
    /** Cancelled by that deadline, not by a person. */
    lapsed: boolean().notNull().default(false),
    /** Set to `received` by time, not by its buyer. */
    receiptAssumed: boolean().notNull().default(false),
    /** When to text the seller about it; null once they have seen it, or been texted. */
    remindAt: instant(),
    createdAt: stamp(),
  },
  t => [
    index().on(t.buyerId, t.createdAt, t.id),
    index().on(t.shopId, t.createdAt, t.id),
    index('orders_holding')
      .on(t.id)
      .where(sql`stock_claim = 'held'`),
    index('orders_to_lapse')
      .on(t.lapsesAt)
      .where(sql`status = 'placed' and paid_at is null`),
    index('orders_to_remind')
      .on(t.remindAt)
      .where(sql`remind_at is not null`),
    index('orders_delivered')
      .on(t.id)
      .where(sql`status = 'delivered'`),
  ]
);
export type OrderRow = typeof orders.$inferSelect;

const orderColumn = () =>
  text()
    .notNull()
    .references(() => orders.id);

/** What was bought, as it was then. */
export const orderLines = pgTable(
  'order_lines',
  {
    orderId: orderColumn(),
    listingId: listingColumn(),
    size: sizeColumn(),
    version: integer().notNull(),
    title: text().notNull(),
    photo: jsonb().$type<Photo>(),
    /** This and `deliveryMode` are null in the orders of release 0.1.0. */
    category: text().$type<CategoryId>(),
    deliveryMode: text().$type<DeliveryMode>(),
    priceMinor: minorUnits().notNull(),
    qty: integer().notNull(),
  },
  t => [primaryKey({ columns: [t.orderId, t.listingId, t.size] }), index().on(t.listingId)]
);
export type OrderLineRow = typeof orderLines.$inferSelect;

/** One attempt to take an order's total by mobile money. */
export const charges = pgTable(
  'charges',
  {
    reference: idColumn(),
    orderId: orderColumn(),
    operator: text().$type<Operator>().notNull(),
    phone: text().notNull(),
    /** An `expired` or `failed` charge may still turn out `paid`. */
    state: text().$type<'pending' | 'paid' | 'failed' | 'expired'>().notNull().default('pending'),
    startedAt: stamp(),
    /** When to ask the gateway again; null once there is nothing left to ask. */
    askAt: instant(),
    // Set once it is paid: what reached the merchant account, and the operator's id for it.
    paidAt: instant(),
    paidMinor: minorUnits(),
    paidCurrency: text().$type<Currency>(),
    receipt: text(),
    /** Where to pay a seller who deleted their account while this money was theirs to come. */
    sellerPhone: text(),
  },
  t => [
    uniqueIndex('charges_one_under_way')
      .on(t.orderId)
      .where(sql`state = 'pending'`),
    index('charges_to_ask')
      .on(t.askAt)
      .where(sql`ask_at is not null`),
    index().on(t.orderId),
    index('charges_paid')
      .on(t.paidAt, t.reference)
      .where(sql`state = 'paid'`),
  ]
);
export type ChargeRow = typeof charges.$inferSelect;

/** Money that someone says they sent outside the app: the site passing a paid charge on, or a seller giving a refund. */
export const transfers = pgTable(
  'transfers',
  {
    id: idColumn(),
    orderId: orderColumn(),
    /** Null when the seller is the sender. */
    chargeReference: text().references(() => charges.reference),
    payee: text().$type<OrderSide>().notNull(),
    amountMinor: minorUnits().notNull(),
    reference: text(),
    /** `received` and `missing` are the payee's word. */
    state: text().$type<'sent' | 'received' | 'missing'>().notNull(),
    recordedBy: userColumn(),
    sentAt: stamp(),
    /** Undone, or replaced by another. */
    voidedAt: instant(),
  },
  t => [
    index().on(t.orderId),
    uniqueIndex('transfers_one_for_a_charge')
      .on(t.chargeReference)
      .where(sql`voided_at is null`),
    uniqueIndex('transfers_one_from_the_seller')
      .on(t.orderId)
      .where(sql`voided_at is null and charge_reference is null`),
  ]
);

export const reviews = pgTable(
  'reviews',
  {
    id: idColumn(),
    orderId: orderColumn(),
    listingId: listingColumn(),
    size: sizeColumn(),
    buyerId: userColumn(),
    stars: integer().notNull(),
    text: text(),
    createdAt: stamp(),
  },
  t => [uniqueIndex().on(t.orderId, t.listingId, t.size), index().on(t.listingId, t.createdAt, t.id)]
);
export type ReviewRow = typeof reviews.$inferSelect;

/** Buyers from whom a shop takes no order or booking. The hash of their number holds against a new account. */
export const refusedBuyers = pgTable(
  'refused_buyers',
  { shopId: shopColumn(), buyerId: userColumn(), numberHash: text().notNull(), createdAt: stamp() },
  t => [primaryKey({ columns: [t.shopId, t.buyerId] }), index().on(t.numberHash)]
);
