import type { PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed, Reply } from '@marketplace/contract/api/index';
import type { LedgerEntry, Transfer } from '@marketplace/contract/api/transfers';
import type { OrderSide } from '@marketplace/contract/orders/orderStates';
import { isRefundDue } from '@marketplace/contract/orders/transferStates';
import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { found } from '../../core/errors';
import { pageByTime } from '../../core/paging';
import { charges, orders, transfers, type OrderRow } from '../../db/tables/orders';
import { findOwnShop } from '../../shops/queries';
import { entriesWhere, PAYEE, presentEntry, selectEntries, STATE, sumEntries } from './entries';

type TransferRow = typeof transfers.$inferSelect;

/** What the seller held when the order was cancelled: its cash or deposit, or the mobile money that the site had passed on. */
function sellerRefundOf(order: OrderRow, entries: LedgerEntry[], sent: TransferRow | undefined): Transfer[] {
  const paidOut = order.status === 'cancelled' ? entries.find(({ payee }) => payee === 'seller') : undefined;
  const amountMinor = sent?.amountMinor ?? order.refundDueMinor + (paidOut?.amountMinor ?? 0);
  if (amountMinor === 0) return [];
  const progress = {
    state: sent?.state ?? ('due' as const),
    reference: sent?.reference ?? null,
    sentAt: sent?.sentAt.toISOString() ?? null,
  };
  return [
    { id: order.id, orderId: order.id, sender: 'seller', payee: 'buyer', amountMinor, currency: order.currency, phone: null, ...progress },
  ];
}

/** Fetches the transfers of all these orders at once, and gives the function that picks out each order's. */
export async function transfersOfOrders(ctx: Context, orderIds: string[]): Promise<(order: OrderRow) => Transfer[]> {
  const entries = await entriesWhere(ctx, inArray(charges.orderId, orderIds));
  const fromSellers = await ctx.db
    .select()
    .from(transfers)
    .where(and(inArray(transfers.orderId, orderIds), isNull(transfers.chargeReference), isNull(transfers.voidedAt)));
  return order => {
    const isOwn = ({ orderId }: { orderId: string }) => orderId === order.id;
    return [...entries.filter(isOwn), ...sellerRefundOf(order, entries.filter(isOwn), fromSellers.find(isOwn))];
  };
}

export const transfersOf = async (ctx: Context, order: OrderRow): Promise<Transfer[]> => (await transfersOfOrders(ctx, [order.id]))(order);

export function refundsDue(order: OrderRow, all: Transfer[]): { refundDue: boolean; refundDueMinor: number } {
  const due = all.filter(isRefundDue);
  const refundDueMinor = due.reduce((sum, { amountMinor, currency }) => sum + (currency === order.currency ? amountMinor : 0), 0);
  return { refundDue: due.length > 0, refundDueMinor };
}

/** A buyer sees only refunds. A seller is never told of a dispute, which would name the reporter. */
export const transfersSeenBy = (side: OrderSide, all: Transfer[]): Transfer[] =>
  all
    .filter(({ payee }) => side === 'seller' || payee === 'buyer')
    .map(transfer => ({
      ...transfer,
      state: transfer.state === 'disputed' ? 'held' : transfer.state,
      phone: transfer.payee === side ? transfer.phone : null,
    }));

async function pageOfEntries(ctx: Context, first: 'newest' | 'oldest', which: SQL | undefined, query: PageQuery) {
  const pager = pageByTime(first, charges.paidAt, charges.reference, query);
  const rows = await selectEntries(ctx, and(which, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(rows, ({ charge }) => [charge.paidAt, charge.reference], presentEntry);
}

export async function payoutsOf(ctx: Context, userId: string, query: PageQuery): Promise<Reply<'GET /me/payouts'>> {
  const isOwn = and(eq(orders.shopId, (await findOwnShop(ctx, userId))?.id ?? ''), eq(PAYEE, 'seller'));
  const { items, nextCursor } = await pageOfEntries(ctx, 'newest', isOwn, query);
  return { items: transfersSeenBy('seller', items), nextCursor, totals: (await sumEntries(ctx, isOwn)).totals };
}

export async function ledgerPage(ctx: Context, query: Parsed<'GET /moderation/ledger', 'query'>): Promise<Reply<'GET /moderation/ledger'>> {
  const { state } = query;
  const awaitsModerator = state === 'due' || state === 'disputed' || state === 'missing';
  return {
    ...(await pageOfEntries(ctx, awaitsModerator ? 'oldest' : 'newest', state && eq(STATE, state), query)),
    ...(await sumEntries(ctx)),
  };
}

export const ledgerEntry = async (ctx: Context, id: string): Promise<LedgerEntry> =>
  found((await entriesWhere(ctx, eq(charges.reference, id)))[0]);
