import type { ListingContent } from '@marketplace/contract/api/listingFields';
import { promotedOffer, type PromotionTerms } from '@marketplace/contract/business/promotions';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { promotedListings, promotions } from '../db/tables/business';
import type { ListingRow } from '../db/tables/listings';

export type OfferColumns = Pick<ListingRow, 'priceMinor' | 'oldPriceMinor' | 'discountEndsAt'>;

export const isRunning = (): SQL => gt(promotions.endsAt, new Date());
export const isPromotionOfListing = eq(promotions.id, promotedListings.promotionId);

/** The price that the seller set in the revision, without any promotion. */
export const ownOffer = ({ priceMinor, oldPriceMinor, discountEndsAt }: ListingContent): OfferColumns => ({
  priceMinor,
  oldPriceMinor,
  discountEndsAt: discountEndsAt ? new Date(discountEndsAt) : null,
});

/** For a revision that passed submission, and so has a price. */
export const underPromotion = (content: ListingContent, terms: PromotionTerms) =>
  promotedOffer({ ...content, priceMinor: content.priceMinor as number }, terms);

export async function promotionOf(ctx: Context, listingId: string): Promise<PromotionTerms | undefined> {
  const [terms] = await ctx.db
    .select({ percent: promotions.percent, endsAt: promotions.endsAt })
    .from(promotedListings)
    .innerJoin(promotions, isPromotionOfListing)
    .where(and(eq(promotedListings.listingId, listingId), isRunning()));
  return terms;
}

/** A running promotion applies to a newly approved revision too. A revision that cannot take it leaves the promotion. */
export async function offerOnApproval(ctx: Context, listingId: string, content: ListingContent): Promise<OfferColumns> {
  const terms = await promotionOf(ctx, listingId);
  if (!terms) return ownOffer(content);
  const result = underPromotion(content, terms);
  if ('offer' in result) return result.offer;
  await ctx.db.delete(promotedListings).where(eq(promotedListings.listingId, listingId));
  return ownOffer(content);
}
