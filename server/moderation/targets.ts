import type { Evidence } from '@marketplace/contract/api/moderationFields';
import type { NamedTarget, Target } from '@marketplace/contract/api/reports';
import { phoneText, readPhone } from '@marketplace/contract/phone';
import { eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { users } from '../db/tables/accounts';
import { listings, type ListingRow, type RevisionRow } from '../db/tables/listings';
import { reviews } from '../db/tables/orders';
import { shops } from '../db/tables/shops';
import { isListingShop } from '../listings/cards';
import { revisionOf } from '../listings/listingRows';
import { evidenceOf, namedListing, namedShop, subjectOf, type Subject } from './evidence';
import { shopsShowing } from './numberChecks';

/** Anything that can be reported, as it stands. */
export interface FoundTarget {
  target: NamedTarget;
  evidence: Evidence;
  /** There for a shop, a listing or a service. */
  subject?: Subject;
  /** Whose it is: the shop's owner, the review's author, or whoever has the number. */
  ownerId?: string;
  /** Everyone with a stake in a decision about it. */
  partyIds: string[];
}

const NO_SHOP = { shop: null, formerly: [], listing: null, goods: [], services: [] };

async function findNumber(ctx: Context, typed: string): Promise<FoundTarget> {
  const phone = readPhone(typed) ?? typed;
  const showing = (await shopsShowing(ctx, phone)).map(({ shop }) => shop);
  const holders = await ctx.db.select({ id: users.id }).from(users).where(eq(users.phone, phone));
  const partyIds = [...holders.map(({ id }) => id), ...showing.map(({ ownerId }) => ownerId)];
  return {
    target: { targetType: 'phone', targetId: phone, shopId: null, title: phoneText(phone), pictureUrl: null },
    evidence: { ...NO_SHOP, shownBy: showing.map(({ id, name }) => ({ id, name })) },
    ownerId: partyIds[0],
    partyIds,
  };
}

async function findReview({ db }: Context, id: string): Promise<FoundTarget> {
  const rows = await db
    .select({
      authorId: users.id,
      authorName: users.name,
      title: listings.title,
      stars: reviews.stars,
      text: reviews.text,
      sellerId: shops.ownerId,
    })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.buyerId))
    .innerJoin(listings, eq(listings.id, reviews.listingId))
    .innerJoin(shops, isListingShop)
    .where(eq(reviews.id, id));
  const { sellerId, title, ...written } = found(rows[0]);
  const review = { ...written, listingTitle: title ?? '' };
  return {
    target: { targetType: 'review', targetId: id, shopId: null, title: `${review.listingTitle} (${review.stars}/5)`, pictureUrl: null },
    evidence: { ...NO_SHOP, review },
    ownerId: review.authorId,
    partyIds: [review.authorId, sellerId],
  };
}

/** `chooseRevision` gives the one to show of a listing. */
export async function findTarget(
  ctx: Context,
  { targetType, targetId }: Target,
  chooseRevision = (listing: ListingRow): Promise<RevisionRow> => revisionOf(ctx, listing.id, found(listing.submittedVersion))
): Promise<FoundTarget> {
  if (targetType === 'phone') return findNumber(ctx, targetId);
  if (targetType === 'review') return findReview(ctx, targetId);
  const subject = await subjectOf(ctx, { targetType, targetId });
  const { listing, service, shop } = subject;
  const revision = listing && (await chooseRevision(listing));
  const target =
    listing && revision
      ? namedListing(listing, revision.content)
      : { ...namedShop(subject), targetType, targetId, title: service?.title ?? shop.name };
  return { target, evidence: await evidenceOf(ctx, subject, revision), subject, ownerId: shop.ownerId, partyIds: [shop.ownerId] };
}
