import { LIMITS } from '@marketplace/contract/limits';
import { and, asc, count, desc, eq, isNull, lt, max, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { HOUR } from '../core/rateLimits';
import { theRow } from '../db/database';
import { listings, type ListingRow, type RevisionRow } from '../db/tables/listings';
import { listedPhotos } from '../db/tables/screening';
import { shops } from '../db/tables/shops';
import { isListingShop } from './cards';

/** For `listings` joined to `shops`. */
export const AWAITS_REVIEW = and(sql`${listings.state} = 'pending'`, isNull(listings.withdrawnAt), isNull(shops.suspendedAt));

/** Queues a submitted revision's photos for the index in which copies are looked for, however soon the listing is decided. */
export async function listPhotos({ db }: Context, { listingId, content }: RevisionRow): Promise<void> {
  const rows = content.photos.map(({ key }) => ({ key, listingId, groupKey: key }));
  if (rows.length) await db.insert(listedPhotos).values(rows).onConflictDoNothing();
}

const TURN_MS = HOUR * 1000;

/** Just after each waiting shop has had one turn, or now if that is later. */
async function endOfRound({ db }: Context): Promise<number> {
  const placeOf = async (order: SQL, only?: SQL) => {
    const waiting = db.select({ at: listings.queuedAt }).from(listings).innerJoin(shops, isListingShop);
    return (await waiting.where(and(AWAITS_REVIEW, only)).orderBy(order).limit(1))[0]?.at.getTime() ?? 0;
  };
  const first = await placeOf(asc(listings.queuedAt));
  return Math.max(Date.now(), 1 + (await placeOf(desc(listings.queuedAt), lt(listings.queuedAt, new Date(first + TURN_MS)))));
}

/**
 * The time by which a submission is sorted in the moderators' queue. A shop's listings are an hour apart, so that shops take turns.
 * The time only sets the order: no submission waits for it.
 */
export async function placeInQueue(ctx: Context, listing: ListingRow): Promise<Date> {
  const { db } = ctx;
  // The lock keeps two submissions of one shop from counting the queue at once. Locking the shop's row instead would delay its buyers.
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`review queue ${listing.shopId}`}, 0))`);
  const { waiting, edits, lastPlace } = theRow(
    await db
      .select({ waiting: count(), edits: count(listings.publishedAt), lastPlace: max(listings.queuedAt) })
      .from(listings)
      .where(
        and(eq(listings.shopId, listing.shopId), eq(listings.state, 'pending'), isNull(listings.withdrawnAt), ne(listings.id, listing.id))
      )
  );
  const isJoining = !listing.publishedAt && listing.state !== 'pending';
  if (isJoining && waiting - edits >= LIMITS.newListingsAwaitingReview) throw new RequestError('review_queue_full');
  return new Date(Math.max(await endOfRound(ctx), lastPlace ? lastPlace.getTime() + TURN_MS : 0));
}
