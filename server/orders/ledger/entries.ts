import type { LedgerEntry, LedgerTotal } from '@marketplace/contract/api/transfers';
import { LIMITS } from '@marketplace/contract/limits';
import type { Currency } from '@marketplace/contract/money';
import type { OrderSide } from '@marketplace/contract/orders/orderStates';
import type { TransferState } from '@marketplace/contract/orders/transferStates';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { ACCOUNT_EXISTS } from '../../core/accountHold';
import type { Context } from '../../core/context';
import { users } from '../../db/tables/accounts';
import { charges, orderLines, orders, transfers } from '../../db/tables/orders';
import { reports } from '../../db/tables/reports';
import { shops } from '../../db/tables/shops';

// The ledger has one entry for each paid charge. Whose money it is follows from the order and is stored nowhere, so the two cannot
// disagree, and every payment is counted exactly once.

const PAYS_ITS_ORDER = sql`(${orders.payStatus} = 'paid' and ${orders.paymentRef} = ${charges.reference} and ${orders.status} <> 'cancelled')`;

const DELIVERED_AT = sql`(jsonb_path_query_first(${orders.history}, '$[*] ? (@.status == "delivered").at') #>> '{}')::timestamptz`;

export const deliveredDaysAgo = (days: number): SQL => sql`${DELIVERED_AT} <= now() - make_interval(days => ${days})`;

/** The order's shop is suspended, or its buyer has reported the shop or one of its items and has not been found wrong. */
export const IS_DISPUTED = sql`(${shops.suspendedAt} is not null or exists (
  select from ${reports}
  where ${reports.reporterId} = ${orders.buyerId}
    and (${reports.targetId} = ${orders.shopId}
      or ${reports.targetId} in (select ${orderLines.listingId} from ${orderLines} where ${orderLines.orderId} = ${orders.id}))
    and (${reports.outcome} is null or (${reports.outcome} <> 'dismiss' and ${reports.createdAt} >= ${orders.createdAt}))))`;

export const PAYEE = sql<OrderSide>`coalesce(${transfers.payee}, case when ${PAYS_ITS_ORDER} then 'seller' else 'buyer' end)`;

export const STATE = sql<TransferState>`case
  when ${transfers.state} is not null then ${transfers.state}
  when not ${PAYS_ITS_ORDER} or ${orders.status} = 'received' then 'due'
  when ${IS_DISPUTED} then 'disputed'
  when ${deliveredDaysAgo(LIMITS.payoutAfterDeliveryDays)} then 'due'
  else 'held' end`;

const IS_PAID = sql`${charges.state} = 'paid'`;
const isItsTransfer = and(eq(transfers.chargeReference, charges.reference), isNull(transfers.voidedAt));

const buyers = alias(users, 'buyers');
const recorders = alias(users, 'recorders');

/** `which` may name the charge, its order and shop, `PAYEE` and `STATE`. */
export const selectEntries = (ctx: Context, which?: SQL) =>
  ctx.db
    .select({
      charge: charges,
      payee: PAYEE,
      state: STATE,
      orderStatus: orders.status,
      shop: { id: shops.id, name: shops.name, suspendedAt: shops.suspendedAt },
      ownerPhone: sql<string | null>`case when ${ACCOUNT_EXISTS} then ${users.phone} end`,
      buyerName: buyers.name,
      reference: transfers.reference,
      sentAt: transfers.sentAt,
      recordedBy: recorders.name,
      voidedReferences: sql<string[]>`array(select voided.reference from ${transfers} voided
        where voided.order_id = ${charges.orderId} and voided.charge_reference = ${charges.reference} and voided.voided_at is not null
        order by voided.sent_at)`,
    })
    .from(charges)
    .innerJoin(orders, eq(orders.id, charges.orderId))
    .innerJoin(shops, eq(shops.id, orders.shopId))
    .innerJoin(users, eq(users.id, shops.ownerId))
    .innerJoin(buyers, eq(buyers.id, orders.buyerId))
    .leftJoin(transfers, isItsTransfer)
    .leftJoin(recorders, eq(recorders.id, transfers.recordedBy))
    .where(and(IS_PAID, which));

export type EntryRow = Awaited<ReturnType<typeof selectEntries>>[number];

export const presentEntry = ({ charge, shop, ownerPhone, sentAt, ...entry }: EntryRow): LedgerEntry => ({
  ...entry,
  id: charge.reference,
  orderId: charge.orderId,
  sender: 'site',
  amountMinor: charge.paidMinor as number,
  currency: charge.paidCurrency as Currency,
  phone: entry.payee === 'buyer' ? charge.phone : (ownerPhone ?? charge.sellerPhone),
  sentAt: sentAt?.toISOString() ?? null,
  shopId: shop.id,
  shopName: shop.name,
  shopSuspended: shop.suspendedAt !== null,
  operator: charge.operator,
  receipt: charge.receipt,
  collectedAt: (charge.paidAt as Date).toISOString(),
});

export const entriesWhere = async (ctx: Context, which?: SQL): Promise<LedgerEntry[]> =>
  (await selectEntries(ctx, which).orderBy(charges.paidAt, charges.reference)).map(presentEntry);

type Column = Exclude<keyof LedgerTotal, 'currency' | 'collectedMinor'>;

/** A transfer that the payee says is missing stays among those sent, until a moderator undoes it. */
function columnOf(state: TransferState, payee: OrderSide): Column {
  if (state === 'due') return payee === 'seller' ? 'dueToSellersMinor' : 'dueToBuyersMinor';
  return state === 'held' || state === 'disputed' ? 'heldMinor' : 'sentMinor';
}

export async function sumEntries(ctx: Context, which?: SQL) {
  const groups = await ctx.db
    .select({
      currency: sql<Currency>`${charges.paidCurrency}`,
      state: STATE,
      payee: PAYEE,
      minor: sql`sum(${charges.paidMinor})`.mapWith(Number),
      count: sql`count(*)`.mapWith(Number),
    })
    .from(charges)
    .innerJoin(orders, eq(orders.id, charges.orderId))
    .innerJoin(shops, eq(shops.id, orders.shopId))
    .leftJoin(transfers, isItsTransfer)
    .where(and(IS_PAID, which))
    .groupBy(sql`1, 2, 3`)
    .orderBy(sql`1`);

  const totals = new Map<Currency, LedgerTotal>();
  const counts: Partial<Record<TransferState, number>> = {};
  for (const { currency, state, payee, minor, count } of groups) {
    const total = totals.get(currency) ?? {
      currency,
      collectedMinor: 0,
      heldMinor: 0,
      dueToSellersMinor: 0,
      dueToBuyersMinor: 0,
      sentMinor: 0,
    };
    total.collectedMinor += minor;
    total[columnOf(state, payee)] += minor;
    totals.set(currency, total);
    counts[state] = (counts[state] ?? 0) + count;
  }
  return { totals: [...totals.values()], counts };
}
