import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, exists, isNotNull } from 'drizzle-orm';
import type { Context } from '../core/context';
import { keyByNumber, spendDailyLimit } from '../core/dailyLimits';
import { RequestError } from '../core/errors';
import { DAY, consumeRateLimit } from '../core/rateLimits';
import type { UserRow } from '../db/tables/accounts';
import { listings } from '../db/tables/listings';
import { media } from '../db/tables/media';
import { shops } from '../db/tables/shops';

/**
 * Counts an upload before its bytes are read, and gives the key of that count.
 * Anyone can open a shop, so the full limit waits until a moderator has approved a listing.
 */
export async function countUpload(ctx: Context, user: UserRow): Promise<string> {
  const approved = ctx.db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.shopId, shops.id), isNotNull(listings.publishedAt)));
  const [shop] = await ctx.db
    .select({ hasApproved: exists(approved).mapWith(Boolean) })
    .from(shops)
    .where(eq(shops.ownerId, user.id));
  if (!shop) {
    await spendDailyLimit(ctx, user, 'photosWithoutShopPerDay');
    return keyByNumber(ctx, 'photosWithoutShopPerDay', user);
  }
  if (!shop.hasApproved && (await ctx.db.$count(media, eq(media.ownerId, user.id))) >= LIMITS.photosBeforeApproval) {
    throw new RequestError('photos_await_approval');
  }
  const key = keyByNumber(ctx, 'photos', user);
  await consumeRateLimit(ctx, key, LIMITS.photosPerUserPerDay, DAY);
  return key;
}
