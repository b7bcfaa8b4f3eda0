import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, inArray, isNotNull, isNull, ne, notExists, or, sql } from 'drizzle-orm';
import { numberHash } from '../accounts/numberHashes';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { expenses, invoices, payments, promotions, services } from '../db/tables/business';
import { callRequests, dailyVisits, taps } from '../db/tables/contact';
import { listings, revisions } from '../db/tables/listings';
import { orderLines, refusedBuyers } from '../db/tables/orders';
import { cases } from '../db/tables/reports';
import { blocks, follows, shops, type ShopRow } from '../db/tables/shops';
import { rememberDetails } from '../shops/formerDetails';
import { transactionWithLockRetry } from './lockRetry';
import { CLOSED_LONG_AGO, deletePhotosOf } from './unusedPhotos';

const NO_NUMBERS = { callPhone: null, whatsappPhone: null };

/**
 * Withdrawing a live listing rewrites all its index entries, so thousands at once would outlast a statement's time and hold up the shop's
 * buyers. This goes a batch at a time, and leaves the last batch, which is all of an ordinary shop, to `closeShop`.
 */
export async function withdrawInBatches(outside: Context, shopId: string): Promise<void> {
  const isLeft = and(eq(listings.shopId, shopId), isNull(listings.withdrawnAt));
  const left = (await outside.db.select({ id: listings.id }).from(listings).where(isLeft)).map(({ id }) => id);
  while (left.length > LIMITS.listingsWithdrawnAtOnce) {
    const batch = inArray(listings.id, left.splice(0, LIMITS.listingsWithdrawnAtOnce));
    await transactionWithLockRetry(outside, async ({ db }) => {
      await db.update(listings).set({ withdrawnAt: new Date() }).where(and(batch, isLeft));
    });
  }
}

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
  await announce(ctx, CHANGES.shopStanding());
}

/** Deletes all of a closed shop that nobody else has a part in or has seen: a cheated buyer may yet report what was published. */
export async function emptyShop({ db }: Context, { id }: ShopRow): Promise<void> {
  await db.update(shops).set({ description: '', stall: '', hours: null }).where(eq(shops.id, id));
  const isOfShop = eq(listings.shopId, id);
  const caseOfListing = db.select({ id: cases.id }).from(cases).where(eq(cases.targetId, listings.id));
  // A rejected listing stays as it was judged, for its case.
  await db.delete(listings).where(and(isOfShop, isNull(listings.publishedVersion), notExists(caseOfListing)));
  const published = sql`coalesce(${listings.publishedVersion}, ${listings.submittedVersion})`;
  const isEdited = or(ne(listings.workingVersion, published), ne(listings.submittedVersion, published));
  await db.update(listings).set({ workingVersion: published, submittedVersion: published }).where(and(isOfShop, isEdited));
  const kept = db.select({ id: listings.id }).from(listings).where(isOfShop);
  const shown = db.select({ version: listings.submittedVersion }).from(listings).where(eq(listings.id, revisions.listingId));
  await db.delete(revisions).where(and(inArray(revisions.listingId, kept), isNull(revisions.approvedAt), ne(revisions.version, shown)));

  const clientsInvoice = db
    .select({ one: sql`1` })
    .from(invoices)
    .where(and(eq(invoices.id, payments.invoiceId), isNotNull(invoices.buyerId)));
  await db.delete(payments).where(and(eq(payments.shopId, id), notExists(clientsInvoice)));
  await db.delete(invoices).where(and(eq(invoices.shopId, id), isNull(invoices.buyerId)));
  for (const table of [expenses, promotions, follows, refusedBuyers, taps, dailyVisits, callRequests])
    await db.delete(table).where(eq(table.shopId, id));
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
