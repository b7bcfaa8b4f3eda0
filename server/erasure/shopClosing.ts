import { and, eq, inArray, isNotNull, isNull, notExists, sql } from 'drizzle-orm';
import { numberHash } from '../accounts/numberHashes';
import { signal, type Context } from '../core/context';
import { expenses, invoices, payments, promotions, services } from '../db/tables/business';
import { listings, revisions } from '../db/tables/listings';
import { orderLines, refusedBuyers } from '../db/tables/orders';
import { cases } from '../db/tables/reports';
import { blocks, follows, shops, type ShopRow } from '../db/tables/shops';
import { markStale, MODERATORS } from '../notices/notify';
import { rememberDetails } from '../shops/formerDetails';
import { CLOSED_LONG_AGO, deletePhotosOf } from './unusedPhotos';

const NO_NUMBERS = { callPhone: null, whatsappPhone: null };

/** Takes the shop and its offers from view. Its row and name stay, for other people's orders and invoices. */
export async function closeShop(ctx: Context, shop: ShopRow, ownerPhone: string): Promise<void> {
  const { id } = shop;
  const { db } = ctx;
  const now = new Date();
  await db
    .update(listings)
    .set({ withdrawnAt: now })
    .where(and(eq(listings.shopId, id), isNull(listings.withdrawnAt)));
  await db
    .update(services)
    .set({ withdrawnAt: now })
    .where(and(eq(services.shopId, id), isNull(services.withdrawnAt)));
  await rememberDetails(ctx, shop, NO_NUMBERS);
  await db
    .update(shops)
    .set({ closedAt: now, ownerNumberHash: numberHash(ctx, ownerPhone), ...NO_NUMBERS, verified: false, followerCount: 0 })
    .where(eq(shops.id, id));
  await signal(ctx, 'catalogue', null);
  await markStale(ctx, MODERATORS, '/moderation');
}

/** Deletes all of a closed shop that nobody else has a part in or has seen: a cheated buyer may yet report what was published. */
export async function emptyShop({ db }: Context, { id }: ShopRow): Promise<void> {
  const isOfShop = eq(listings.shopId, id);
  await db.delete(listings).where(and(isOfShop, isNull(listings.publishedVersion)));
  const published = sql`${listings.publishedVersion}`;
  await db.update(listings).set({ workingVersion: published, submittedVersion: published }).where(isOfShop);
  const kept = db.select({ id: listings.id }).from(listings).where(isOfShop);
  await db.delete(revisions).where(and(inArray(revisions.listingId, kept), isNull(revisions.approvedAt)));

  const clientsInvoice = db
    .select({ one: sql`1` })
    .from(invoices)
    .where(and(eq(invoices.id, payments.invoiceId), isNotNull(invoices.buyerId)));
  await db.delete(payments).where(and(eq(payments.shopId, id), notExists(clientsInvoice)));
  await db.delete(invoices).where(and(eq(invoices.shopId, id), isNull(invoices.buyerId)));
  for (const table of [expenses, promotions, follows, refusedBuyers]) await db.delete(table).where(eq(table.shopId, id));
}

/** Ends the time in which a closed shop's buyers can report what it published. A case still open puts that off until it is decided. */
export async function forgetClosedShops(ctx: Context): Promise<void> {
  const { db } = ctx;
  const one = { one: sql`1` };
  const openCase = db
    .select(one)
    .from(cases)
    .where(and(eq(cases.shopId, shops.id), isNotNull(cases.openedAt)));
  const ordered = db.select(one).from(orderLines).where(eq(orderLines.listingId, listings.id));
  const reported = db.select(one).from(cases).where(eq(cases.targetId, listings.id));
  const blocked = db.select(one).from(blocks).where(eq(blocks.shopId, shops.id));
  const due = await db
    .select()
    .from(shops)
    .where(and(CLOSED_LONG_AGO, isNotNull(shops.ownerNumberHash), notExists(openCase)));
  for (const { id, ownerId } of due) {
    await db.delete(listings).where(and(eq(listings.shopId, id), notExists(ordered), notExists(reported)));
    await deletePhotosOf(ctx, ownerId);
    // Last, so that a run cut short finds the shop again. A block follows the number for as long as it stands.
    await db
      .update(shops)
      .set({ ownerNumberHash: null })
      .where(and(eq(shops.id, id), notExists(blocked)));
  }
}
