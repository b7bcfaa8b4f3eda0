import type { Issuer } from '@marketplace/contract/api/business';
import type { InvoiceLine, LedgerMethod } from '@marketplace/contract/business/bookkeeping';
import type { PricingMode, RequestKind, RequestStatus, ServicePackage } from '@marketplace/contract/business/serviceRules';
import type { Currency } from '@marketplace/contract/money';
import { isNull, sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { idColumn, instant, minorUnits, stamp } from '../columns';
import { userColumn, users } from './accounts';
import { listingColumn } from './listings';
import { orders } from './orders';
import { shopColumn } from './shops';

const currencyColumn = () => text().$type<Currency>().notNull();

export const services = pgTable(
  'services',
  {
    id: idColumn(),
    shopId: shopColumn(),
    title: text().notNull(),
    description: text().notNull(),
    pricingMode: text().$type<PricingMode>().notNull(),
    currency: currencyColumn(),
    priceMinor: minorUnits(),
    packages: jsonb().$type<ServicePackage[]>().notNull(),
    /** The seller deleted it. The row stays for requests and reports. */
    withdrawnAt: instant(),
    createdAt: stamp(),
    updatedAt: stamp(),
  },
  t => [index().on(t.shopId, t.createdAt, t.id)]
);
export type ServiceRow = typeof services.$inferSelect;

/** Title, package and price are kept as the client saw them. */
export const serviceRequests = pgTable(
  'service_requests',
  {
    id: idColumn(),
    serviceId: text()
      .notNull()
      .references(() => services.id),
    shopId: shopColumn(),
    buyerId: userColumn(),
    kind: text().$type<RequestKind>().notNull(),
    title: text().notNull(),
    slot: instant(),
    packageName: text(),
    priceMinor: minorUnits(),
    currency: currencyColumn(),
    message: text().notNull(),
    /** Where the client asked to be called. */
    phone: text(),
    status: text().$type<RequestStatus>().notNull().default('open'),
    createdAt: stamp(),
  },
  t => [index().on(t.shopId, t.createdAt, t.id), index().on(t.buyerId, t.createdAt, t.id)]
);
export type ServiceRequestRow = typeof serviceRequests.$inferSelect;

/** The last serial numbers that a shop has used. A sequence would leave a gap after a rollback; a row does not. */
export const bookCounters = pgTable('book_counters', {
  shopId: shopColumn().primaryKey(),
  invoices: integer().notNull().default(0),
  receipts: integer().notNull().default(0),
});

/** After issue, it can only be paid or cancelled. */
export const invoices = pgTable(
  'invoices',
  {
    id: idColumn(),
    shopId: shopColumn(),
    serial: integer().notNull(),
    issuer: jsonb().$type<Issuer>().notNull(),
    customerName: text().notNull(),
    /** The client of its request or order, who may open it. */
    buyerId: text().references(() => users.id),
    requestId: text().references(() => serviceRequests.id),
    orderId: text().references(() => orders.id),
    currency: currencyColumn(),
    lines: jsonb().$type<InvoiceLine[]>().notNull(),
    totalMinor: minorUnits().notNull(),
    /** The sum of its payments that are not void. */
    receiptedMinor: minorUnits().notNull().default(0),
    createdAt: stamp(),
    cancelledAt: instant(),
    cancelNote: text(),
  },
  t => [
    uniqueIndex().on(t.shopId, t.serial),
    uniqueIndex('invoices_one_for_a_request')
      .on(t.requestId)
      .where(sql`cancelled_at is null`),
    uniqueIndex('invoices_one_for_an_order')
      .on(t.orderId)
      .where(sql`cancelled_at is null`),
  ]
);
export type InvoiceRow = typeof invoices.$inferSelect;

/** A request or an order has one such invoice at most. */
export const INVOICE_STANDS = isNull(invoices.cancelledAt);

/** The seller's own record of money received. A row changes only by being voided. */
export const payments = pgTable(
  'payments',
  {
    id: idColumn(),
    shopId: shopColumn(),
    serial: integer().notNull(),
    issuer: jsonb().$type<Issuer>().notNull(),
    invoiceId: text().references(() => invoices.id),
    /** Copied from the invoice, so that revenue needs no join to it. */
    orderId: text().references(() => orders.id),
    method: text().$type<LedgerMethod>().notNull(),
    amountMinor: minorUnits().notNull(),
    currency: currencyColumn(),
    balanceMinor: minorUnits(),
    note: text(),
    payerName: text(),
    at: stamp(),
    voidedAt: instant(),
    voidNote: text(),
  },
  t => [
    uniqueIndex().on(t.shopId, t.serial),
    index('payments_of_invoice')
      .on(t.invoiceId)
      .where(sql`invoice_id is not null`),
  ]
);
export type PaymentRow = typeof payments.$inferSelect;

export const expenses = pgTable(
  'expenses',
  {
    id: idColumn(),
    shopId: shopColumn(),
    amountMinor: minorUnits().notNull(),
    currency: currencyColumn(),
    category: text().notNull(),
    note: text(),
    at: stamp(),
  },
  t => [index().on(t.shopId, t.at, t.id)]
);
export type ExpenseRow = typeof expenses.$inferSelect;

/** Running until `endsAt`. A row is deleted when it is stopped, or some time after its end. */
export const promotions = pgTable(
  'promotions',
  { id: idColumn(), shopId: shopColumn(), percent: integer().notNull(), endsAt: instant().notNull() },
  t => [index().on(t.shopId, t.endsAt, t.id), index().on(t.endsAt)]
);
export type PromotionRow = typeof promotions.$inferSelect;

/** A listing is in one promotion at most. */
export const promotedListings = pgTable(
  'promoted_listings',
  {
    listingId: listingColumn().primaryKey(),
    promotionId: text()
      .notNull()
      .references(() => promotions.id, { onDelete: 'cascade' }),
  },
  t => [index().on(t.promotionId)]
);
