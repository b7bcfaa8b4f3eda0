import type { Invoice, InvoiceSummary, LedgerPayment } from '@marketplace/contract/api/business';
import type { Page } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import { invoiceNumber, receiptNumber } from '@marketplace/contract/business/bookkeeping';
import { awaitsPayment } from '@marketplace/contract/orders/orderStates';
import { and, desc, eq, or } from 'drizzle-orm';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { pageFrom } from '../core/paging';
import { INVOICE_STANDS, invoices, payments, serviceRequests, type InvoiceRow, type PaymentRow } from '../db/tables/business';
import { orders } from '../db/tables/orders';
import { shops } from '../db/tables/shops';
import { ownShop } from '../shops/queries';
import { beforeSerial } from './books';

const selectInvoices = (ctx: Context) =>
  ctx.db
    .select({
      invoice: invoices,
      sellerId: shops.ownerId,
      order: { status: orders.status, payMethod: orders.payMethod, payStatus: orders.payStatus, paidAt: orders.paidAt },
      requestStatus: serviceRequests.status,
    })
    .from(invoices)
    .innerJoin(shops, eq(shops.id, invoices.shopId))
    .leftJoin(orders, eq(orders.id, invoices.orderId))
    .leftJoin(serviceRequests, eq(serviceRequests.id, invoices.requestId));

type InvoiceView = Awaited<ReturnType<typeof selectInvoices>>[number];

/** Whether an invoice is paid is computed when it is read, not stored, so it can never disagree with its order. */
export function summaryOf({ invoice, order, requestStatus }: InvoiceView): InvoiceSummary {
  const { totalMinor, receiptedMinor, cancelledAt } = invoice;
  const cancelled = cancelledAt !== null || order?.status === 'cancelled' || requestStatus === 'closed';
  const paidMinor = order?.paidAt && !cancelledAt ? totalMinor : receiptedMinor;
  // A charge is for the order's whole total, so a deposit would be paid twice.
  const awaitsCharge = order && awaitsPayment(order);
  return {
    ...invoice,
    number: invoiceNumber(invoice.serial),
    status: paidMinor === totalMinor ? 'paid' : 'unpaid',
    cancelled,
    paidMinor,
    dueMinor: cancelled ? 0 : totalMinor - paidMinor,
    unreceiptedMinor: cancelled || awaitsCharge ? 0 : totalMinor - receiptedMinor,
    createdAt: invoice.createdAt.toISOString(),
  };
}

export const presentPayment = (payment: PaymentRow, invoice?: Pick<InvoiceRow, 'serial' | 'customerName'> | null): LedgerPayment => ({
  ...payment,
  receiptNo: receiptNumber(payment.serial),
  invoiceNumber: invoice ? invoiceNumber(invoice.serial) : null,
  customerName: invoice?.customerName ?? null,
  at: payment.at.toISOString(),
  voided: payment.voidedAt !== null,
});

export async function shopInvoice(ctx: Context, shopId: string, id: string): Promise<InvoiceView> {
  return found((await selectInvoices(ctx).where(and(eq(invoices.id, id), eq(invoices.shopId, shopId))))[0]);
}

async function isReplaceable(ctx: Context, { invoice: { cancelledAt, orderId }, order, requestStatus }: InvoiceView): Promise<boolean> {
  if (!cancelledAt || order?.status === 'cancelled') return false;
  if (requestStatus) return requestStatus === 'open';
  return !orderId || !(await ctx.db.$count(invoices, and(eq(invoices.orderId, orderId), INVOICE_STANDS)));
}

export async function invoiceSeenBy(ctx: Context, userId: string, id: string): Promise<Invoice> {
  const isParty = or(eq(shops.ownerId, userId), eq(invoices.buyerId, userId));
  const view = found((await selectInvoices(ctx).where(and(eq(invoices.id, id), isParty)))[0]);
  const received = await ctx.db.select().from(payments).where(eq(payments.invoiceId, id)).orderBy(payments.serial);
  return {
    ...summaryOf(view),
    side: view.sellerId === userId ? 'seller' : 'buyer',
    issuer: view.invoice.issuer,
    lines: view.invoice.lines,
    payments: received.map(payment => presentPayment(payment, view.invoice)),
    replaceable: await isReplaceable(ctx, view),
  };
}

export async function invoicesOf(ctx: Context, userId: string, query: Parsed<'GET /invoices', 'query'>): Promise<Page<InvoiceSummary>> {
  const shop = await ownShop(ctx, userId);
  const views = await selectInvoices(ctx)
    .where(and(eq(invoices.shopId, shop.id), beforeSerial(invoices.serial, query)))
    .orderBy(desc(invoices.serial))
    .limit(query.limit + 1);
  return pageFrom(views, query.limit, ({ invoice }) => [invoice.serial], summaryOf);
}
