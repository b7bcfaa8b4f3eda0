import { priceNow, type Offer } from '@marketplace/contract/listings/pricing';
import { sql } from 'drizzle-orm';
import { listings } from '../db/tables/listings';

const { priceMinor, oldPriceMinor, discountEndsAt } = listings;

/** The contract's `priceNow`, for filters and sorting. offers.test.ts holds the two together. */
export const priceNowSql =
  sql`(case when ${oldPriceMinor} > ${priceMinor} and ${discountEndsAt} <= now() then ${oldPriceMinor} else ${priceMinor} end)`.mapWith(
    Number
  );
/** A discount of under half a percent, one part in 200, rounds to 0% and is no deal. */
export const isDiscountedSql = sql<boolean>`((${oldPriceMinor} - ${priceMinor}) * 200 >= ${oldPriceMinor} and (${discountEndsAt} is null or ${discountEndsAt} > now()))`;

/** The price fields as buyers get them: a discount that has ended is gone. */
export function offerNow(offer: Offer): { priceMinor: number; oldPriceMinor?: number; discountEndsAt?: string } {
  const { priceMinor: price, discount } = priceNow(offer);
  return {
    priceMinor: price,
    oldPriceMinor: discount?.oldPriceMinor,
    discountEndsAt: discount?.endsAt ? new Date(discount.endsAt).toISOString() : undefined,
  };
}
