import type { Shop } from '@marketplace/contract/api/shops';
import { eq } from 'drizzle-orm';
import { lastActive } from '../accounts/activity';
import type { Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { users } from '../db/tables/accounts';
import { shops, type ShopRow } from '../db/tables/shops';
import { avatarUrlOf } from '../media/photos';

/** Select these from `shops` joined to `users` on `isShopOwner`. */
export const shopProfileColumns = { shop: shops, owner: { city: users.city, avatarKey: users.avatarKey, activeAt: users.activeAt } };
export const isShopOwner = eq(users.id, shops.ownerId);

export interface ShopProfileRow {
  shop: ShopRow;
  owner: { city: string; avatarKey: string | null; activeAt: Date | null };
}

export const ratingOf = ({ ratingSum, ratingCount }: { ratingSum: number; ratingCount: number }) => ({
  ratingAvg: ratingCount ? Math.round((ratingSum * 100) / ratingCount) / 100 : 0,
  ratingCount,
});

export const presentShop = ({ shop, owner }: ShopProfileRow): Shop => ({
  id: shop.id,
  ownerId: shop.ownerId,
  name: shop.name,
  handle: shop.handle,
  handleChosen: shop.handleChosen,
  city: owner.city,
  description: shop.description,
  stall: shop.stall,
  hours: shop.hours,
  lastActive: lastActive(owner.activeAt),
  avatarUrl: avatarUrlOf(owner.avatarKey),
  verified: shop.verified,
  sample: shop.sample,
  suspended: shop.suspendedAt !== null,
  awayUntil: shop.awayUntil?.toISOString(),
  followerCount: shop.followerCount,
  ...ratingOf(shop),
  hasCallPhone: shop.callPhone !== null,
  hasWhatsappPhone: shop.whatsappPhone !== null,
  createdAt: shop.createdAt.toISOString(),
});

/** A suspended shop is there for its owner only, and a closed one for nobody. */
export async function shopSeenBy(ctx: Context, viewerId: string | null, shopId: string): Promise<Shop> {
  const [row] = await ctx.db.select(shopProfileColumns).from(shops).innerJoin(users, isShopOwner).where(eq(shops.id, shopId));
  return presentShop(found(row && !row.shop.closedAt && (!row.shop.suspendedAt || row.shop.ownerId === viewerId) ? row : undefined));
}

export async function findOwnShop(ctx: Context, userId: string): Promise<ShopRow | undefined> {
  return (await ctx.db.select().from(shops).where(eq(shops.ownerId, userId)))[0];
}

export async function ownShop(ctx: Context, userId: string): Promise<ShopRow> {
  const shop = await findOwnShop(ctx, userId);
  if (!shop) throw new RequestError('shop_required');
  return shop;
}

export function refuseSuspended(shop: ShopRow): void {
  if (shop.suspendedAt) throw new RequestError('shop_suspended');
}
