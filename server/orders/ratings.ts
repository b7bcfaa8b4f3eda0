import { CHANGES } from '@marketplace/contract/changes';
import { and, count, desc, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Backfill } from '../core/backfills';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { theRow } from '../db/database';
import { listings } from '../db/tables/listings';
import { reviews } from '../db/tables/orders';
import { decisions } from '../db/tables/reports';
import { shops } from '../db/tables/shops';
import { lockListing } from '../listings/listingRows';

const BATCH = 20;

const IS_NOT_REMOVED = sql`not exists (
  select from ${decisions} where ${decisions.targetId} = ${reviews.id} and ${decisions.action} = 'remove_review' and not ${decisions.reversed})`;

/** Of the reviews of these listings, each buyer's latest that moderators have not removed. */
export const countedReviews = ({ db }: Context, ofListings: SQL) =>
  db
    .selectDistinctOn([reviews.buyerId], { id: reviews.id, stars: reviews.stars })
    .from(reviews)
    .innerJoin(listings, eq(listings.id, reviews.listingId))
    .where(and(ofListings, IS_NOT_REMOVED))
    .orderBy(reviews.buyerId, desc(reviews.createdAt), desc(reviews.id))
    .as('counted');

async function ratingOver(ctx: Context, ofListings: SQL) {
  const counted = countedReviews(ctx, ofListings);
  return theRow(
    await ctx.db.select({ ratingCount: count(), ratingSum: sql<number>`coalesce(sum(${counted.stars}), 0)::int` }).from(counted)
  );
}

/** Counts again the ratings of this review's listing and shop. Each is locked first, so that two reviews at once see each other. */
export async function recountRatingsWith(ctx: Context, reviewId: string): Promise<void> {
  const { db } = ctx;
  const { listingId } = theRow(await db.select().from(reviews).where(eq(reviews.id, reviewId)));
  const { shopId } = (await lockListing(ctx, listingId)).listing;
  await db.select({ id: shops.id }).from(shops).where(eq(shops.id, shopId)).for('no key update');
  await db
    .update(listings)
    .set(await ratingOver(ctx, eq(listings.id, listingId)))
    .where(eq(listings.id, listingId));
  await db
    .update(shops)
    .set(await ratingOver(ctx, eq(listings.shopId, shopId)))
    .where(eq(shops.id, shopId));
  await announce(ctx, CHANGES.review({ shopId }));
}

/** Release 0.1.0 counted every review, however many were one buyer's. */
export const ratingsBackfill: Backfill = {
  name: 'ratings',
  version: '1',
  count: ({ db }) => db.$count(reviews),
  read: ({ db }, afterId) => db.select({ id: reviews.id }).from(reviews).where(gt(reviews.id, afterId)).orderBy(reviews.id).limit(BATCH),
  async write(ctx, rows) {
    for (const { id } of rows) await recountRatingsWith(ctx, id);
  },
};
