import type { Invoice, LedgerPayment } from '@marketplace/contract/api/business';
import { invoiceNumber, receiptNumber } from '@marketplace/contract/business/bookkeeping';
import { CHANGES } from '@marketplace/contract/changes';
import { and, eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { theRow } from '../db/database';
import { invoices, payments, serviceRequests, type InvoiceRow } from '../db/tables/business';
import type { ShopRow } from '../db/tables/shops';
import { notify } from '../notices/notify';
import { deadlineOf } from '../orders/lapsing';
import { changeOrder, lockOrder } from '../orders/orderRows';
import { refuseSuspended } from '../shops/queries';
import { lockBooks, shopHolding } from './books';
import { invoiceSeenBy, presentPayment, shopInvoice } from './invoiceViews';

// A wrong document is marked and kept, so the numbers have no gap. Both calls run in the route's transaction, and a repeat changes nothing.

interface Correction {
  document: 'invoice' | 'receipt';
  number: string;
  note: string;
}

async function announceCorrection(ctx: Context, shop: ShopRow, invoice: InvoiceRow | undefined, correction: Correction): Promise<void> {
  if (invoice?.buyerId) {
    await notify(ctx, invoice.buyerId, { type: 'invoice.corrected', invoiceId: invoice.id, shopName: shop.name, ...correction });
  }
  await announce(ctx, CHANGES.books({ sellerId: shop.ownerId, buyerId: invoice?.buyerId ?? null }));
}

/** A closed request stays closed. */
async function stepRequestBack(ctx: Context, id: string, from: 'paid' | 'invoiced'): Promise<void> {
  const status = from === 'paid' ? 'invoiced' : 'open';
  await ctx.db
    .update(serviceRequests)
    .set({ status })
    .where(and(eq(serviceRequests.id, id), eq(serviceRequests.status, from)));
}

/** A deposit that was never made is not owed back, and no longer keeps its order from lapsing. */
async function takeDepositBack(ctx: Context, orderId: string, amountMinor: number, leftMinor: number): Promise<void> {
  const locked = await lockOrder(ctx, orderId);
  const { status, paidAt, payMethod, refundDueMinor } = locked.order;
  if (paidAt) return;
  if (status === 'cancelled') await changeOrder(ctx, locked, { refundDueMinor: Math.max(0, refundDueMinor - amountMinor) });
  if (status === 'placed' && leftMinor === 0) await changeOrder(ctx, locked, { lapsesAt: deadlineOf(payMethod, new Date()) });
}

async function debitInvoice(ctx: Context, invoice: InvoiceRow, amountMinor: number): Promise<void> {
  const receiptedMinor = invoice.receiptedMinor - amountMinor;
  await ctx.db.update(invoices).set({ receiptedMinor }).where(eq(invoices.id, invoice.id));
  if (invoice.requestId) await stepRequestBack(ctx, invoice.requestId, 'paid');
  if (invoice.orderId) await takeDepositBack(ctx, invoice.orderId, amountMinor, receiptedMinor);
}

export async function voidPayment(ctx: Context, userId: string, id: string, note: string): Promise<LedgerPayment> {
  const shop = await shopHolding(ctx, userId);
  await lockBooks(ctx, shop.id);
  const isPayment = and(eq(payments.id, id), eq(payments.shopId, shop.id));
  const payment = found((await ctx.db.select().from(payments).where(isPayment))[0]);
  const invoice = payment.invoiceId ? (await shopInvoice(ctx, shop.id, payment.invoiceId)).invoice : undefined;
  if (payment.voidedAt) return presentPayment(payment, invoice);
  // A client's receipt is their proof against a suspended shop.
  if (invoice?.buyerId) refuseSuspended(shop);

  const voided = theRow(await ctx.db.update(payments).set({ voidedAt: new Date(), voidNote: note }).where(isPayment).returning());
  if (invoice) await debitInvoice(ctx, invoice, payment.amountMinor);
  await announceCorrection(ctx, shop, invoice, { document: 'receipt', number: receiptNumber(payment.serial), note });
  return presentPayment(voided, invoice);
}

export async function cancelInvoice(ctx: Context, userId: string, id: string, note: string): Promise<Invoice> {
  const shop = await shopHolding(ctx, userId);
  await lockBooks(ctx, shop.id);
  const { invoice } = await shopInvoice(ctx, shop.id, id);
  if (!invoice.cancelledAt) {
    if (invoice.receiptedMinor > 0) throw new RequestError('invoice_has_payments');
    await ctx.db.update(invoices).set({ cancelledAt: new Date(), cancelNote: note }).where(eq(invoices.id, id));
    if (invoice.requestId) await stepRequestBack(ctx, invoice.requestId, 'invoiced');
    await announceCorrection(ctx, shop, invoice, { document: 'invoice', number: invoiceNumber(invoice.serial), note });
  }
  return invoiceSeenBy(ctx, userId, id);
}
