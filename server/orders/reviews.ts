import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { Review } from '@marketplace/contract/api/orders';
import { CHANGES } from '@marketplace/contract/changes';
import { and, eq, sql } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { found, RequestError, refuseProblems } from '../core/errors';
import { pageByTime } from '../core/paging';
import { users, type UserRow } from '../db/tables/accounts';
import { listings } from '../db/tables/listings';
import { orderLines, reviews, type ReviewRow } from '../db/tables/orders';
import { shops } from '../db/tables/shops';
import { listingSeenBy } from '../listings/listingViews';
import { lockOrder, announceOrder, sideIn } from './orderRows';

/** Reviews are public, so they carry only the first word of the buyer's name. */
const presentReview = (review: ReviewRow, name: string): Review => ({
  ...review,
  buyerName: name.replace(/ .*/, ''),
  createdAt: review.createdAt.toISOString(),
});

const withRating = (table: typeof listings | typeof shops, stars: number) => ({
  ratingSum: sql`${table.ratingSum} + ${stars}`,
  ratingCount: sql`${table.ratingCount} + 1`,
});

/** Inside the route's transaction. `size` is needed only where the order has the listing in several. */
export async function addReview(ctx: Context, buyer: UserRow, fields: Parsed<'POST /reviews', 'body'>): Promise<Review> {
  const { orderId, listingId, size, stars, text } = fields;
  const locked = await lockOrder(ctx, orderId);
  if (sideIn(locked, buyer.id) !== 'buyer') throw new RequestError('forbidden');
  if (locked.order.status !== 'received') throw new RequestError('wrong_state');
  const isSize = size === undefined ? undefined : eq(orderLines.size, size ?? '');
  const lines = await ctx.db
    .select({ size: orderLines.size })
    .from(orderLines)
    .where(and(eq(orderLines.orderId, orderId), eq(orderLines.listingId, listingId), isSize));
  if (lines.length > 1) refuseProblems({ size: 'required' });

  const [review] = await ctx.db
    .insert(reviews)
    .values({ orderId, listingId, size: found(lines[0]).size, buyerId: buyer.id, stars, text: text || null })
    .onConflictDoNothing()
    .returning();
  if (!review) throw new RequestError('already_reviewed');
  await ctx.db.update(listings).set(withRating(listings, stars)).where(eq(listings.id, listingId));
  await ctx.db.update(shops).set(withRating(shops, stars)).where(eq(shops.id, locked.order.shopId));
  await announce(ctx, CHANGES.review({ shopId: locked.order.shopId }));
  await announceOrder(ctx, locked);
  return presentReview(review, buyer.name);
}

export async function reviewsOf(ctx: Context, viewerId: string | null, listingId: string, query: PageQuery): Promise<Page<Review>> {
  const listing = await listingSeenBy(ctx, viewerId, listingId);
  const pager = pageByTime('newest', reviews.createdAt, reviews.id, query);
  const rows = await ctx.db
    .select({ review: reviews, name: users.name })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.buyerId))
    .where(and(eq(reviews.listingId, listing.id), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    ({ review }) => [review.createdAt, review.id],
    ({ review, name }) => presentReview(review, name)
  );
}
