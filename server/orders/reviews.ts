import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { Review } from '@marketplace/contract/api/orders';
import { isSameItem } from '@marketplace/contract/orders/sameItem';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { found, RequestError, refuseProblems } from '../core/errors';
import { pageByTime } from '../core/paging';
import { users, type UserRow } from '../db/tables/accounts';
import { listings, revisions } from '../db/tables/listings';
import { orderLines, reviews, type ReviewRow } from '../db/tables/orders';
import { listingSeenBy } from '../listings/listingViews';
import { lockOrder, announceOrder, sideIn } from './orderRows';
import { countedReviews, recountRatingsWith } from './ratings';

/** Reviews are public, so they carry only the first word of the buyer's name. */
const presentReview = (review: ReviewRow, name: string): Review => ({
  ...review,
  buyerName: name.replace(/ .*/, ''),
  createdAt: review.createdAt.toISOString(),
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
  await recountRatingsWith(ctx, review.id);
  await announceOrder(ctx, locked);
  return presentReview(review, buyer.name);
}

export async function reviewsOf(ctx: Context, viewerId: string | null, listingId: string, query: PageQuery): Promise<Page<Review>> {
  const listing = await listingSeenBy(ctx, viewerId, listingId);
  const pager = pageByTime('newest', reviews.createdAt, reviews.id, query);
  const counted = countedReviews(ctx, eq(listings.id, listing.id));
  const rows = await ctx.db
    .select({ review: reviews, name: users.name, ordered: revisions.content })
    .from(reviews)
    .innerJoin(counted, eq(counted.id, reviews.id))
    .innerJoin(
      orderLines,
      and(eq(orderLines.orderId, reviews.orderId), eq(orderLines.listingId, reviews.listingId), eq(orderLines.size, reviews.size))
    )
    .leftJoin(revisions, and(eq(revisions.listingId, reviews.listingId), eq(revisions.version, orderLines.version)))
    .innerJoin(users, eq(users.id, reviews.buyerId))
    .where(pager.after)
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    ({ review }) => [review.createdAt, review.id],
    ({ review, name, ordered }) => ({
      ...presentReview(review, name),
      ...(ordered && !isSameItem(ordered, listing) && { aboutTitle: ordered.title }),
    })
  );
}
