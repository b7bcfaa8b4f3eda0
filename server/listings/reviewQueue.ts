import { LIMITS } from '@marketplace/contract/limits';
import { and, count, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { HOUR } from '../core/rateLimits';
import { theRow } from '../db/database';
import { listings, type ListingRow } from '../db/tables/listings';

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
