import { LIMITS } from '@marketplace/contract/limits';
import { and, count, eq, isNull, ne, sql } from 'drizzle-orm';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { HOUR } from '../core/rateLimits';
import { theRow } from '../db/database';
import { listings, type ListingRow } from '../db/tables/listings';

/**
 * The time by which a submission is sorted in the moderators' queue. It is now for a shop's first few, and an hour later for each
 * further few that the shop has waiting, so other shops pass a large batch. Nothing is held back: moderators reach it once it is first.
 */
export async function placeInQueue({ db }: Context, listing: ListingRow): Promise<Date> {
  // A shop's submissions count each other in turn. Nothing else takes this lock, and unlike the shop's row it delays no buyer.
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
