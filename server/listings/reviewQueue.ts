import { LIMITS } from '@marketplace/contract/limits';
import { and, asc, count, desc, eq, isNull, lt, ne, not, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { DAY, HOUR } from '../core/rateLimits';
import { theRow } from '../db/database';
import { listings, type ListingRow, type RevisionRow } from '../db/tables/listings';
import { listedPhotos } from '../db/tables/screening';
import { shops } from '../db/tables/shops';
import { isListingShop } from './cards';

/** For `listings` joined to `shops`. */
export const AWAITS_REVIEW = and(sql`${listings.state} = 'pending'`, isNull(listings.withdrawnAt), isNull(shops.suspendedAt));

/** Such an edit is in a list of its own, for every moderator but its seller. */
export const isPriceEditFor = (moderatorId: string) =>
  and(AWAITS_REVIEW, eq(listings.priceOnly, true), ne(shops.ownerId, moderatorId)) as SQL;

/** Queues a submitted revision's photos for the index in which copies are looked for, however soon the listing is decided. */
export async function listPhotos({ db }: Context, { listingId, content }: RevisionRow): Promise<void> {
  const rows = content.photos.map(({ key }) => ({ key, listingId, groupKey: key }));
  if (rows.length) await db.insert(listedPhotos).values(rows).onConflictDoNothing();
}

const TURN_MS = HOUR * 1000;
/** Edits take their turns so long ago that no new listing is ever before them. */
const HEAD_START_MS = 3650 * DAY * 1000;

/** Just after each waiting shop has had one turn, or `now` if that is later. */
async function endOfRound({ db }: Context, isInLane: SQL | undefined, now: number): Promise<number> {
  const placeOf = async (order: SQL, only?: SQL) => {
    const waiting = db.select({ at: listings.queuedAt }).from(listings).innerJoin(shops, isListingShop);
    return (
      (
        await waiting
          .where(and(AWAITS_REVIEW, isInLane, only))
          .orderBy(order)
          .limit(1)
      )[0]?.at.getTime() ?? 0
    );
  };
  const first = await placeOf(asc(listings.queuedAt));
  return Math.max(now, 1 + (await placeOf(desc(listings.queuedAt), lt(listings.queuedAt, new Date(first + TURN_MS)))));
}

/**
 * The time by which a submission is sorted in the moderators' queue. A shop's listings are an hour apart, so that shops take turns.
 * Edits do the same in a lane ahead. The time only sets the order: no submission waits for it.
 */
export async function placeInQueue(ctx: Context, listing: ListingRow): Promise<Date> {
  if (listing.priceOnly) return new Date(Date.now() - HEAD_START_MS);
  const { db } = ctx;
  // The lock keeps two submissions of one shop from counting the queue at once. Locking the shop's row instead would delay its buyers.
  await db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`review queue ${listing.shopId}`}, 0))`);
  const isAhead = lt(listings.queuedAt, new Date(Date.now() - HEAD_START_MS / 2));
  const lanes = { edits: and(isAhead, not(listings.priceOnly)), others: not(isAhead) };
  const lastIn = (lane: SQL | undefined) => sql`max(${listings.queuedAt}) filter (where ${lane})`.mapWith(listings.queuedAt);
  const { waiting, edits, editsAhead, lastPlaces } = theRow(
    await db
      .select({
        waiting: count(),
        edits: count(listings.publishedAt),
        editsAhead: sql`count(*) filter (where ${lanes.edits})`.mapWith(Number),
        lastPlaces: { edits: lastIn(lanes.edits), others: lastIn(lanes.others) },
      })
      .from(listings)
      .where(
        and(eq(listings.shopId, listing.shopId), eq(listings.state, 'pending'), isNull(listings.withdrawnAt), ne(listings.id, listing.id))
      )
  );
  const isJoining = !listing.publishedAt && listing.state !== 'pending';
  if (isJoining && waiting - edits >= LIMITS.newListingsAwaitingReview) throw new RequestError('review_queue_full');
  // Without the cap, one shop could keep every new listing waiting.
  const lane = listing.publishedAt && editsAhead < LIMITS.editsAheadPerShop ? 'edits' : 'others';
  const lastPlace: Date | null = lastPlaces[lane];
  const now = Date.now() - (lane === 'edits' ? HEAD_START_MS : 0);
  return new Date(Math.max(await endOfRound(ctx, lanes[lane], now), lastPlace ? lastPlace.getTime() + TURN_MS : 0));
}
