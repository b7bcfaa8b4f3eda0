import type { LedgerPayment } from '@marketplace/contract/api/business';
import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import { CHANGES } from '@marketplace/contract/changes';
import { awaitsPayment } from '@marketplace/contract/orders/orderStates';
import { and, desc, eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { RequestError, refuseProblems } from '../core/errors';
import { pageFrom } from '../core/paging';
import { theRow } from '../db/database';
import type { UserRow } from '../db/tables/accounts';
import { invoices, payments } from '../db/tables/business';
import { orders } from '../db/tables/orders';
import type { ShopRow } from '../db/tables/shops';
import { lockOrder } from '../orders/orderRows';
import { ownShop } from '../shops/queries';
import { beforeSerial, issuerOf, lockBooks } from './books';
import { presentPayment, shopInvoice, summaryOf } from './invoiceViews';
import { moveRequest, requestSeenBy } from './requests';

type PaymentFields = Parsed<'POST /payments', 'body'>;

async function creditInvoice(ctx: Context, shop: ShopRow, invoiceId: string, { amountMinor, currency }: PaymentFields) {
  const { orderId } = (await shopInvoice(ctx, shop.id, invoiceId)).invoice;
  // The order is held before its standing is read, so that a cancellation either stops this payment or owes it back.
  const locked = orderId ? await lockOrder(ctx, orderId) : undefined;
  const view = await shopInvoice(ctx, shop.id, invoiceId);
  const { cancelled, unreceiptedMinor } = summaryOf(view);
  if (cancelled) throw new RequestError('wrong_state');
  if (locked && awaitsPayment(locked.order)) throw new RequestError('unpaid_order');
  if (currency !== view.invoice.currency) refuseProblems({ currency: 'amount_currency' });
  if (amountMinor > unreceiptedMinor) refuseProblems({ amountMinor: 'over_due' });

  const invoice = { ...view.invoice, receiptedMinor: view.invoice.receiptedMinor + amountMinor };
  await ctx.db.update(invoices).set({ receiptedMinor: invoice.receiptedMinor }).where(eq(invoices.id, invoiceId));
  const { dueMinor } = summaryOf({ ...view, invoice });
  if (invoice.requestId && dueMinor === 0)
    await moveRequest(ctx, await requestSeenBy(ctx, shop.ownerId, invoice.requestId), 'paid', 'seller');
  // A seller who takes a deposit has accepted the order.
  if (locked) await ctx.db.update(orders).set({ lapsesAt: null }).where(eq(orders.id, locked.order.id));
  return { invoice, dueMinor };
}

/** Call it in a transaction: a refusal then gives the receipt number back. */
export async function recordPayment(ctx: Context, owner: UserRow, fields: PaymentFields): Promise<LedgerPayment> {
  const shop = await ownShop(ctx, owner.id);
  const { receipts: serial } = await lockBooks(ctx, shop.id, 'receipts');
  const credited = fields.invoiceId ? await creditInvoice(ctx, shop, fields.invoiceId, fields) : undefined;
  const origin = { shopId: shop.id, serial, issuer: issuerOf(shop, owner), orderId: credited?.invoice.orderId };
  const typed = { note: fields.note || null, payerName: fields.payerName || null, at: fields.at ? new Date(fields.at) : undefined };
  const payment = theRow(
    await ctx.db
      .insert(payments)
      .values({ ...fields, ...origin, ...typed, balanceMinor: credited?.dueMinor })
      .returning()
  );
  await announce(ctx, CHANGES.books({ sellerId: owner.id, buyerId: credited?.invoice.buyerId ?? null }));
  return presentPayment(payment, credited?.invoice);
}

export async function paymentsOf(ctx: Context, userId: string, query: PageQuery): Promise<Page<LedgerPayment>> {
  const shop = await ownShop(ctx, userId);
  const rows = await ctx.db
    .select({ payment: payments, invoice: { serial: invoices.serial, customerName: invoices.customerName } })
    .from(payments)
    .leftJoin(invoices, eq(invoices.id, payments.invoiceId))
    .where(and(eq(payments.shopId, shop.id), beforeSerial(payments.serial, query)))
    .orderBy(desc(payments.serial))
    .limit(query.limit + 1);
  return pageFrom(
    rows,
    query.limit,
    ({ payment }) => [payment.serial],
    ({ payment, invoice }) => presentPayment(payment, invoice)
  );
}
