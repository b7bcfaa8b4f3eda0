import type { Cart } from '@marketplace/contract/api/orders';
import { findChoice } from '@marketplace/contract/catalogue/attributes';
import { offeredSizes } from '@marketplace/contract/catalogue/wording';
import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { and, eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { users } from '../db/tables/accounts';
import { listings, type ListingRow } from '../db/tables/listings';
import { cartLines, type CartLineRow } from '../db/tables/orders';
import { shops } from '../db/tables/shops';
import { asPublished, isListingShop } from '../listings/cards';
import { visibleTo } from '../listings/visibility';
import { checkBuyerAccepted } from '../shops/refusedBuyers';
import { cartOf, linesOf, termsOf } from './cartView';

type LineKey = { listingId: string; size?: string | null };

/** How a refusal's `fields` names a line. */
export const linePath = ({ listingId, size }: LineKey): string => ['lines', listingId, size].filter(Boolean).join('.');

/** Makes one person's devices change or check out the cart in turn. */
export async function lockCart(ctx: Context, userId: string): Promise<CartLineRow[]> {
  await ctx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');
  return ctx.db.select().from(cartLines).where(eq(cartLines.userId, userId));
}

function findSize(listing: ListingRow, typed: string | null | undefined): string | undefined {
  const { category, attributes } = asPublished(listing);
  const offered = offeredSizes(category, attributes);
  if (typed) return findChoice(offered, typed)?.id;
  return offered.length > 1 ? undefined : (offered[0]?.id ?? '');
}

/** Works whatever has become of the listing. Without `size` it removes every size. */
async function removeLine(ctx: Context, userId: string, { listingId, size }: LineKey): Promise<void> {
  const [listing] = size ? await ctx.db.select().from(listings).where(eq(listings.id, listingId)) : [];
  const stored = (listing?.publishedAt && findSize(listing, size)) ?? size ?? '';
  const isSize = size === undefined ? undefined : eq(cartLines.size, stored);
  await ctx.db.delete(cartLines).where(and(eq(cartLines.userId, userId), eq(cartLines.listingId, listingId), isSize));
}

async function writeLine(ctx: Context, userId: string, wanted: LineKey, qty: number, before: CartLineRow[]): Promise<Cart> {
  const { listingId } = wanted;
  const rows = await ctx.db
    .select({ listing: listings, ownerId: shops.ownerId })
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(and(eq(listings.id, listingId), visibleTo(userId, 'lookup')));
  const { listing, ownerId } = found(rows[0]);
  if (ownerId === userId) throw new RequestError('own_shop');
  await checkBuyerAccepted(ctx, listing.shopId, userId);
  const size = findSize(listing, wanted.size);
  if (size === undefined) throw new RequestError('invalid', { fields: { size: wanted.size ? 'unknown_value' : 'required' } });

  const set = { qty, seenTerms: termsOf(listing) };
  await ctx.db
    .insert(cartLines)
    .values({ userId, listingId, size, ...set })
    .onConflictDoUpdate({ target: [cartLines.userId, cartLines.listingId, cartLines.size], set });

  const cart = await cartOf(ctx, userId);
  const isThisLine = (line: LineKey) => linePath(line) === linePath({ listingId, size });
  // Asking for fewer is always allowed, also when it is still too many.
  if (qty <= (before.find(isThisLine)?.qty ?? 0)) return cart;
  if (linesOf(cart).length > LIMITS.cartLines) throw new RequestError('cart_full');
  const { problem, awayUntil } = linesOf(cart).find(isThisLine) ?? {};
  if (awayUntil) throw new RequestError('shop_away');
  if (problem) throw new RequestError('out_of_stock', { fields: { [linePath({ listingId, size })]: problem } });
  return cart;
}

export const setCartLine = (ctx: Context, userId: string, line: LineKey, qty: number): Promise<Cart> =>
  transaction(ctx, async tx => {
    const before = await lockCart(tx, userId);
    await announce(tx, CHANGES.cart({ userId }));
    if (qty > 0) return writeLine(tx, userId, line, qty, before);
    await removeLine(tx, userId, line);
    return cartOf(tx, userId);
  });
