import { CHANGES } from '@marketplace/contract/changes';
import type { Warning } from '@marketplace/contract/moderation/reporting';
import { and, eq, inArray, notInArray } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { serviceRequests } from '../db/tables/business';
import { orderLines, orders } from '../db/tables/orders';
import type { DecisionRow } from '../db/tables/reports';
import type { ShopRow } from '../db/tables/shops';
import { notify } from '../notices/notify';

function warningFrom({ action, reason }: DecisionRow): Warning | undefined {
  if (action === 'suspend') return reason === 'scam' ? 'shop_scam' : 'shop_suspended';
  if (action === 'remove' && reason === 'scam') return 'listing_scam';
}

/** Tells those with an open order or booking of a suspension or a removal as a scam, or that it has been reversed. */
export async function warnBuyers(ctx: Context, shop: ShopRow, decision: DecisionRow): Promise<void> {
  const { db } = ctx;
  const warning = warningFrom(decision);
  if (!warning) return;
  const isOfListing = decision.targetType === 'listing';
  const withListing = db.select({ id: orderLines.orderId }).from(orderLines).where(eq(orderLines.listingId, decision.targetId));
  const ordered = await db
    .select({ buyerId: orders.buyerId, orderId: orders.id })
    .from(orders)
    .where(
      and(
        eq(orders.shopId, shop.id),
        notInArray(orders.status, ['received', 'cancelled']),
        isOfListing ? inArray(orders.id, withListing) : undefined
      )
    );
  const booked = isOfListing
    ? []
    : await db
        .select({ buyerId: serviceRequests.buyerId, requestId: serviceRequests.id })
        .from(serviceRequests)
        .where(and(eq(serviceRequests.shopId, shop.id), inArray(serviceRequests.status, ['open', 'invoiced'])));
  for (const { buyerId, ...dealing } of [...ordered, ...booked]) {
    await notify(ctx, buyerId, { type: 'shop.warning', shopName: shop.name, warning, lifted: decision.reversed, ...dealing });
    await announce(ctx, CHANGES.warning({ userId: buyerId }));
  }
  await announce(ctx, CHANGES.warning({ userId: shop.ownerId }));
}
