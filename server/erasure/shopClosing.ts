import { and, eq, isNotNull, isNull, notExists, sql } from 'drizzle-orm';
import { expenses, invoices, payments, promotions, services } from '../db/tables/business';
import { listings } from '../db/tables/listings';
import { orderLines } from '../db/tables/orders';
import { cases, formerShopDetails } from '../db/tables/reports';
import { follows, shops, type ShopRow } from '../db/tables/shops';
import { signal, type Context } from '../http/context';
import { markStale, MODERATORS } from '../notices/notify';
import { numberHash } from '../shops/suspendedNumbers';

/** Takes the shop and its offers from view. Its row and name stay, for other people's orders and invoices. */
export async function closeShop(ctx: Context, { id }: ShopRow, ownerPhone: string): Promise<void> {
  const { db } = ctx;
  const now = new Date();
  const isReported = (await db.$count(cases, and(eq(cases.shopId, id), isNotNull(cases.openedAt)))) > 0;
  await db
    .update(listings)
    .set({ withdrawnAt: now })
    .where(and(eq(listings.shopId, id), isNull(listings.withdrawnAt)));
  await db
    .update(services)
    .set({ withdrawnAt: now })
    .where(and(eq(services.shopId, id), isNull(services.withdrawnAt)));
  const ownerNumberHash = isReported ? numberHash(ctx, ownerPhone) : null;
  await db
    .update(shops)
    .set({ closedAt: now, ownerNumberHash, callPhone: null, whatsappPhone: null, verified: false, followerCount: 0 })
    .where(eq(shops.id, id));
  await signal(ctx, 'catalogue', null);
  await markStale(ctx, MODERATORS, '/moderation');
}

/** Deletes all of a closed shop that nobody else has a part in. */
export async function emptyShop({ db }: Context, { id }: ShopRow): Promise<void> {
  const ordered = db
    .select({ one: sql`1` })
    .from(orderLines)
    .where(eq(orderLines.listingId, listings.id));
  const reported = db
    .select({ one: sql`1` })
    .from(cases)
    .where(eq(cases.targetId, listings.id));
  await db.delete(listings).where(and(eq(listings.shopId, id), notExists(ordered), notExists(reported)));

  const clientsInvoice = db
    .select({ one: sql`1` })
    .from(invoices)
    .where(and(eq(invoices.id, payments.invoiceId), isNotNull(invoices.buyerId)));
  await db.delete(payments).where(and(eq(payments.shopId, id), notExists(clientsInvoice)));
  await db.delete(invoices).where(and(eq(invoices.shopId, id), isNull(invoices.buyerId)));
  for (const table of [expenses, promotions, follows, formerShopDetails]) await db.delete(table).where(eq(table.shopId, id));
}
