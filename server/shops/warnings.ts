import type { Warning } from '@marketplace/contract/moderation/reporting';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { listings } from '../db/tables/listings';
import { decisions } from '../db/tables/reports';
import { shops, type ShopRow } from '../db/tables/shops';

/** Which of these listings a moderator has removed as scams, and not restored. */
export async function removedAsScams({ db }: Context, listingIds: string[]): Promise<Set<string>> {
  const isRemoval = and(eq(decisions.action, 'remove'), eq(decisions.reason, 'scam'), eq(decisions.reversed, false));
  const rows = await db
    .select({ id: decisions.targetId })
    .from(decisions)
    .where(and(inArray(decisions.targetId, listingIds), isRemoval));
  return new Set(rows.map(({ id }) => id));
}

/** What someone who has dealt with this shop must know, the gravest first. */
export function warningOf(shop: Pick<ShopRow, 'suspendedAt' | 'suspendedFor'>, isAboutScamListing: boolean): Warning | null {
  if (shop.suspendedAt && shop.suspendedFor === 'scam') return 'shop_scam';
  if (isAboutScamListing) return 'listing_scam';
  return shop.suspendedAt && 'shop_suspended';
}

export async function warningAbout(ctx: Context, shopId: string, listingId: string | undefined): Promise<Warning | null> {
  const shop = found((await ctx.db.select().from(shops).where(eq(shops.id, shopId)))[0]);
  return warningOf(shop, listingId !== undefined && (await removedAsScams(ctx, [listingId])).has(listingId));
}

/** For the link of a listing that was once published: it was removed as a scam, or its shop was suspended for one. */
export async function scamWarningAbout(ctx: Context, listingId: string): Promise<Warning | null> {
  const [listing] = await ctx.db
    .select({ shopId: listings.shopId })
    .from(listings)
    .where(and(eq(listings.id, listingId), isNotNull(listings.publishedAt)));
  const warning = listing ? await warningAbout(ctx, listing.shopId, listingId) : null;
  return warning === 'shop_suspended' ? null : warning;
}
