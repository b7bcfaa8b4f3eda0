import { LIMITS } from '@marketplace/contract/limits';
import { and, count, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { HOUR } from '../core/rateLimits';
import { theRow } from '../db/database';
import { listings, type ListingRow, type RevisionRow } from '../db/tables/listings';
import { listedPhotos } from '../db/tables/screening';
import { shops } from '../db/tables/shops';

/** For `listings` joined to `shops`. */
export const AWAITS_REVIEW = and(sql`${listings.state} = 'pending'`, isNull(listings.withdrawnAt), isNull(shops.suspendedAt));

/** Queues a submitted revision's photos for the index in which copies are looked for, however soon the listing is decided. */
export async function listPhotos({ db }: Context, { listingId, content }: RevisionRow): Promise<void> {
  const rows = content.photos.map(({ key }) => ({ key, listingId, groupKey: key }));
  if (rows.length) await db.insert(listedPhotos).values(rows).onConflictDoNothing();
}

/**
 * The time by which a submission is sorted in the moderators' queue. A shop's first few get the current time, and each further few an hour
 * more, so that one shop's large batch does not delay other shops. The time only sets the order: no submission waits for it.
 */
export async function placeInQueue({ db }: Context, listing: ListingRow): Promise<Date> {
  // The lock keeps two submissions of one shop from counting the queue at once. Locking the shop's row instead would delay its buyers.
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`review queue ${listing.shopId}`}, 0))`);
  const { waiting, edits } = theRow(
    await db
      .select({ waiting: count(), edits: count(listings.publishedAt) })
      .from(listings)
      .where(
        and(eq(listings.shopId, listing.shopId), eq(listings.state, 'pending'), isNull(listings.withdrawnAt), ne(listings.id, listing.id))
      )
  );
  const isJoining = !listing.publishedAt && listing.state !== 'pending';
  if (isJoining && waiting - edits >= LIMITS.newListingsAwaitingReview) throw new RequestError('review_queue_full');
  return new Date(Date.now() + Math.floor(waiting / LIMITS.queuePlacesPerHour) * HOUR * 1000);
}
