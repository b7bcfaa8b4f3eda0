import type { Invoice } from '@marketplace/contract/api/business';
import type { Parsed } from '@marketplace/contract/api/index';
import { invoiceTotal } from '@marketplace/contract/business/bookkeeping';
import { CHANGES } from '@marketplace/contract/changes';
import { and, eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { found, RequestError, refuseProblems } from '../core/errors';
import { theRow } from '../db/database';
import type { UserRow } from '../db/tables/accounts';
import { INVOICE_STANDS, invoices } from '../db/tables/business';
import { orders } from '../db/tables/orders';
import type { ShopRow } from '../db/tables/shops';
import { ownShop, refuseSuspended } from '../shops/queries';
import { issuerOf, lockBooks } from './books';
import { invoiceSeenBy } from './invoiceViews';
import { moveRequest, requestSeenBy } from './requests';

type InvoiceFields = Parsed<'POST /invoices', 'body'>;

/** Gives the client's id. A suspended shop keeps its books, but asks no client of the marketplace for money. */
async function answerRequest(ctx: Context, shop: ShopRow, requestId: string): Promise<string> {
  const view = await requestSeenBy(ctx, shop.ownerId, requestId);
  if (view.request.shopId !== shop.id) throw new RequestError('not_found');
  refuseSuspended(shop);
  if (view.invoiceId) throw new RequestError('already_invoiced');
  if (view.request.status !== 'open') throw new RequestError('wrong_state');
  await moveRequest(ctx, view, 'invoiced', 'seller');
  return view.request.buyerId;
}

/** Gives the buyer's id. The invoice stays within the order's total, so that the order's payment settles it and counts once. */
async function checkOrder(ctx: Context, shop: ShopRow, orderId: string, { currency, lines }: InvoiceFields): Promise<string> {
  const rows = await ctx.db
    .select()
    .from(orders)
    .where(and(eq(orders.id, orderId), eq(orders.shopId, shop.id)));
  const order = found(rows[0]);
  if (await ctx.db.$count(invoices, and(eq(invoices.orderId, orderId), INVOICE_STANDS))) throw new RequestError('already_invoiced');
  if (order.status === 'cancelled') throw new RequestError('wrong_state');
  if (currency !== order.currency) refuseProblems({ currency: 'amount_currency' });
  if (invoiceTotal(lines) > order.totalMinor) refuseProblems({ lines: 'over_order' });
  return order.buyerId;
}

/** Call it in a transaction: a refusal then gives the number back. */
export async function issueInvoice(ctx: Context, owner: UserRow, fields: InvoiceFields): Promise<Invoice> {
  const shop = await ownShop(ctx, owner.id);
  const { invoices: serial } = await lockBooks(ctx, shop.id, 'invoices');
  const { requestId, orderId, lines } = fields;
  const buyerId = requestId ? await answerRequest(ctx, shop, requestId) : orderId ? await checkOrder(ctx, shop, orderId, fields) : null;
  const { id } = theRow(
    await ctx.db
      .insert(invoices)
      .values({ ...fields, shopId: shop.id, serial, buyerId, issuer: issuerOf(shop, owner), totalMinor: invoiceTotal(lines) })
      .returning({ id: invoices.id })
  );
  await announce(ctx, CHANGES.books({ sellerId: owner.id, buyerId }));
  return invoiceSeenBy(ctx, owner.id, id);
}
