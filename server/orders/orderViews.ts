import type { Page } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { Order } from '@marketplace/contract/api/orders';
import { and, eq, inArray, or } from 'drizzle-orm';
import { ACCOUNT_DELETED } from '../core/accountHold';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { pageByTime } from '../core/paging';
import { users } from '../db/tables/accounts';
import { INVOICE_STANDS, invoices } from '../db/tables/business';
import { charges, orderLines, orders, reviews, type OrderRow } from '../db/tables/orders';
import { shops } from '../db/tables/shops';
import { findOwnShop } from '../shops/queries';
import { removedAsScams, warningOf } from '../shops/warnings';
import { balanceOf } from './balance';
import { refundsDue, transfersOfOrders, transfersSeenBy } from './ledger/views';
import { isOrderShop } from './orderRows';

const selectOrders = (ctx: Context) =>
  ctx.db
    .select({
      order: orders,
      shop: shops,
      buyerName: users.name,
      buyerDeleted: ACCOUNT_DELETED,
      payerPhone: charges.phone,
      chargeState: charges.state,
      invoiceId: invoices.id,
      receiptedMinor: invoices.receiptedMinor,
    })
    .from(orders)
    .innerJoin(shops, isOrderShop)
    .innerJoin(users, eq(users.id, orders.buyerId))
    .leftJoin(charges, eq(charges.reference, orders.paymentRef))
    .leftJoin(invoices, and(eq(invoices.orderId, orders.id), INVOICE_STANDS));

type OrderView = Awaited<ReturnType<typeof selectOrders>>[number];

/** Fetches the lines of all these orders at once, and gives the function that presents each. */
async function presenter(ctx: Context, userId: string, views: OrderView[]): Promise<(view: OrderView) => Order> {
  const ids = views.map(({ order }) => order.id);
  const lines = await ctx.db
    .select({ line: orderLines, review: { stars: reviews.stars, text: reviews.text } })
    .from(orderLines)
    .leftJoin(
      reviews,
      and(eq(reviews.orderId, orderLines.orderId), eq(reviews.listingId, orderLines.listingId), eq(reviews.size, orderLines.size))
    )
    .where(inArray(orderLines.orderId, ids))
    .orderBy(orderLines.title, orderLines.listingId, orderLines.size);
  const scams = await removedAsScams(
    ctx,
    lines.map(({ line }) => line.listingId)
  );
  const transfersOf = await transfersOfOrders(ctx, ids);
  const sideOf = ({ buyerId }: OrderRow) => (buyerId === userId ? 'buyer' : 'seller');

  return ({ order, shop, buyerName, buyerDeleted, payerPhone, chargeState, invoiceId, receiptedMinor }) => ({
    ...order,
    ...balanceOf(order, receiptedMinor ?? 0),
    invoiceId,
    side: sideOf(order),
    payerPhone: sideOf(order) === 'buyer' ? payerPhone : null,
    buyerName,
    buyerDeleted,
    shopName: shop.name,
    shopPhone: shop.callPhone ?? shop.whatsappPhone,
    shopSuspended: shop.suspendedAt !== null,
    shopClosed: shop.closedAt !== null,
    warning: warningOf(
      shop,
      lines.some(({ line }) => line.orderId === order.id && scams.has(line.listingId))
    ),
    lines: lines.filter(({ line }) => line.orderId === order.id).map(({ line, review }) => ({ ...line, size: line.size || null, review })),
    charging: order.stockClaim === 'held',
    unanswered: order.payStatus === 'failed' && chargeState === 'expired',
    ...refundsDue(order, transfersOf(order)),
    transfers: transfersSeenBy(sideOf(order), transfersOf(order)),
    lapsesAt: (order.status === 'placed' && !order.paidAt && order.lapsesAt?.toISOString()) || null,
    createdAt: order.createdAt.toISOString(),
  });
}

export async function ordersSeenBy(ctx: Context, userId: string, ids: string[]): Promise<Order[]> {
  const views = await selectOrders(ctx).where(and(inArray(orders.id, ids), or(eq(orders.buyerId, userId), eq(shops.ownerId, userId))));
  const present = await presenter(ctx, userId, views);
  return ids.map(id => present(found(views.find(({ order }) => order.id === id))));
}

export const orderSeenBy = async (ctx: Context, userId: string, id: string): Promise<Order> =>
  found((await ordersSeenBy(ctx, userId, [id]))[0]);

export async function ordersOf(ctx: Context, userId: string, query: Parsed<'GET /orders', 'query'>): Promise<Page<Order>> {
  const pager = pageByTime('newest', orders.createdAt, orders.id, query);
  const isOwn = query.side === 'buyer' ? eq(orders.buyerId, userId) : eq(orders.shopId, (await findOwnShop(ctx, userId))?.id ?? '');
  const views = await selectOrders(ctx)
    .where(and(isOwn, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(views, ({ order }) => [order.createdAt, order.id], await presenter(ctx, userId, views));
}
