import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, exists, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '../core/context';
import { keyByNumber, spendDailyLimit } from '../core/dailyLimits';
import { RequestError } from '../core/errors';
import { DAY, consumeRateLimit } from '../core/rateLimits';
import type { UserRow } from '../db/tables/accounts';
import { listings } from '../db/tables/listings';
import { media } from '../db/tables/media';
import { decisions } from '../db/tables/reports';
import { shops } from '../db/tables/shops';

/** A suspended account uploads only for its one answer. */
async function refuseOnceAnswered({ db }: Context, suspensionId: string): Promise<void> {
  const awaitsAnswer = await db.$count(decisions, and(eq(decisions.id, suspensionId), isNull(decisions.answer)));
  if (!awaitsAnswer) throw new RequestError('account_suspended');
}

/**
 * Counts an upload before its bytes are read, and gives the key of that count.
 * Anyone can open a shop, so the full limit waits until a moderator has approved a listing.
 */
export async function countUpload(ctx: Context, user: UserRow): Promise<string> {
  if (user.suspensionId) await refuseOnceAnswered(ctx, user.suspensionId);
  const approved = ctx.db
    .select({ id: listings.id })
    .from(listings)
    .where(and(eq(listings.shopId, shops.id), isNotNull(listings.publishedAt)));
  const [shop] = await ctx.db
    .select({ hasApproved: exists(approved).mapWith(Boolean) })
    .from(shops)
    .where(eq(shops.ownerId, user.id));
  if (!shop || user.suspensionId) {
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
