import type { BusinessFigures } from '@marketplace/contract/api/business';
import { and, eq, isNull, sql, sum, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../core/context';
import { theRow } from '../db/database';
import { payments, promotions, serviceRequests } from '../db/tables/business';
import { dailyVisits } from '../db/tables/contact';
import { listings } from '../db/tables/listings';
import { orders } from '../db/tables/orders';
import { isRunning } from '../listings/promotedOffers';
import { ownShop } from '../shops/queries';
import { totalsOf } from './books';
import { expenseTotals } from './expenses';

const added = (value: SQLWrapper) => sql`coalesce(sum(${value}), 0)`.mapWith(Number);
const counted = (condition: SQL) => sql`count(*) filter (where ${condition})`.mapWith(Number);

const isStanding = sql`${orders.status} <> 'cancelled'`;

const tapsOnShopPage = (ctx: Context, shopId: string) =>
  ctx.db
    .select({ taps: added(sql`${dailyVisits.callTaps} + ${dailyVisits.whatsappTaps}`) })
    .from(dailyVisits)
    .where(and(eq(dailyVisits.shopId, shopId), sql`${dailyVisits.listingId} is null`));

/** Views and taps over all of a shop's listings, including withdrawn ones, and the taps on its own page. */
const attentionTo = (ctx: Context, shopId: string) =>
  ctx.db
    .select({
      views: added(listings.views),
      contactTaps: sql`${added(listings.callTaps)} + ${added(listings.whatsappTaps)} + ${tapsOnShopPage(ctx, shopId)}`.mapWith(Number),
    })
    .from(listings)
    .where(eq(listings.shopId, shopId));

const ordersByCurrency = (ctx: Context, shopId: string) =>
  ctx.db
    .select({
      currency: orders.currency,
      minor: added(sql`case when ${orders.paidAt} is not null then ${orders.totalMinor} end`),
      sales: counted(sql`${orders.payMethod} = 'cod' or ${orders.paidAt} is not null`),
      open: counted(sql`${orders.status} in ('placed', 'confirmed', 'shipped')`),
    })
    .from(orders)
    .where(and(eq(orders.shopId, shopId), isStanding))
    .groupBy(orders.currency);

/** What is recorded against an order's invoice counts only until the order itself is paid, and never once it is cancelled. */
const paymentsBeyondOrders = (ctx: Context, shopId: string) =>
  ctx.db
    .select({ currency: payments.currency, minor: sum(payments.amountMinor).mapWith(Number) })
    .from(payments)
    .where(
      and(
        eq(payments.shopId, shopId),
        isNull(payments.voidedAt),
        sql`(${payments.orderId} is null or ${payments.orderId} in (
          select ${orders.id} from ${orders} where ${orders.shopId} = ${shopId} and ${orders.paidAt} is null and ${isStanding}))`
      )
    )
    .groupBy(payments.currency);

export async function figuresOf(ctx: Context, userId: string): Promise<BusinessFigures> {
  const shop = await ownShop(ctx, userId);
  const [attention, ordered, recorded, expenses, openRequests, activePromotions] = await Promise.all([
    attentionTo(ctx, shop.id),
    ordersByCurrency(ctx, shop.id),
    paymentsBeyondOrders(ctx, shop.id),
    expenseTotals(ctx, shop.id),
    ctx.db.$count(serviceRequests, and(eq(serviceRequests.shopId, shop.id), eq(serviceRequests.status, 'open'))),
    ctx.db.$count(promotions, and(eq(promotions.shopId, shop.id), isRunning())),
  ]);
  return {
    ...theRow(attention),
    sales: ordered.reduce((total, { sales }) => total + sales, 0),
    openOrders: ordered.reduce((total, { open }) => total + open, 0),
    followers: shop.followerCount,
    revenue: totalsOf([...ordered, ...recorded]),
    ...{ expenses, openRequests, activePromotions },
  };
}
