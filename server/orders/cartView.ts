import type { Cart, CartGroup, CartLine } from '@marketplace/contract/api/orders';
import { offeredSizes } from '@marketplace/contract/catalogue/wording';
import { priceNow } from '@marketplace/contract/listings/pricing';
import { totalOf } from '@marketplace/contract/listings/stock';
import { MAX_MINOR } from '@marketplace/contract/money';
import { orderTotals } from '@marketplace/contract/orders/orderTotals';
import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../core/context';
import { listings, type ListingRow } from '../db/tables/listings';
import { cartLines } from '../db/tables/orders';
import { shops } from '../db/tables/shops';
import { asPublished, isListingShop } from '../listings/cards';
import { isUpdatingFor, shopOpenTo, visibleTo } from '../listings/visibility';
import { shopsRefusing } from '../shops/refusedBuyers';
import { HELD_UNITS } from './supply';

export function termsOf(row: ListingRow): string {
  const listing = asPublished(row);
  return [priceNow(listing).priceMinor, listing.currency, listing.deliveryFeeMinor].join(' ');
}

/** Items that a moderator removed, and those of suspended or blocked shops, are not in the cart at all. */
const selectCartRows = (ctx: Context, userId: string) =>
  ctx.db
    .select({
      line: cartLines,
      listing: listings,
      shopName: shops.name,
      awayUntil: shops.awayUntil,
      updating: isUpdatingFor(userId).mapWith(Boolean),
      held: HELD_UNITS,
      visible: visibleTo(userId, 'lookup').mapWith(Boolean),
    })
    .from(cartLines)
    .innerJoin(listings, eq(listings.id, cartLines.listingId))
    .innerJoin(shops, isListingShop)
    .where(and(eq(cartLines.userId, userId), ne(listings.state, 'removed'), shopOpenTo(userId, listings.shopId)))
    .orderBy(cartLines.createdAt, cartLines.listingId, cartLines.size);

type CartRow = Awaited<ReturnType<typeof selectCartRows>>[number];

function problemOf({ line, listing, visible, awayUntil }: CartRow, maxQty: number): CartLine['problem'] {
  if (!visible || awayUntil || (listing.state === 'sold' && !listing.soldOut)) return 'unavailable';
  const { category, attributes } = asPublished(listing);
  const sizes = offeredSizes(category, attributes).map(({ id }) => id);
  if (!(sizes.length ? sizes : ['']).includes(line.size)) return 'size_gone';
  return line.qty > maxQty ? 'out_of_stock' : undefined;
}

/** Where sizes share one figure and it falls short, earlier lines are served first, so that only the excess is flagged. */
function freeUnits(row: CartRow, rows: CartRow[]): number {
  const { line, listing, held } = row;
  if (listing.sizeStock) return (listing.sizeStock[line.size] ?? 0) - (held[line.size] ?? 0);
  const leftAfter = (others: CartRow[]) =>
    others.reduce((left, other) => left - (other.listing.id === listing.id ? other.line.qty : 0), listing.stock - totalOf(held));
  return Math.max(leftAfter(rows.filter(other => other !== row)), Math.min(line.qty, leftAfter(rows.slice(0, rows.indexOf(row)))));
}

const WHILE_UPDATING = {
  updating: true,
  title: '',
  photo: null,
  category: null,
  deliveryMode: null,
  priceMinor: 0,
  maxQty: 0,
  priceChanged: undefined,
} as const;

function priceLine(row: CartRow, rows: CartRow[]) {
  const { line } = row;
  const listing = asPublished(row.listing);
  const { priceMinor } = priceNow(listing);
  // The cap on a line's amount keeps every total an exact integer.
  const maxQty = Math.max(0, Math.min(freeUnits(row, rows), Math.floor(MAX_MINOR[listing.currency] / priceMinor)));
  return {
    listingId: listing.id,
    version: listing.publishedVersion,
    size: line.size || null,
    title: listing.title,
    photo: listing.cover,
    priceMinor,
    category: listing.category,
    deliveryMode: listing.deliveryMode,
    deliveryFeeMinor: listing.deliveryFeeMinor,
    qty: line.qty,
    maxQty,
    problem: problemOf(row, maxQty),
    priceChanged: line.seenTerms !== termsOf(listing) || undefined,
    awayUntil: (row.visible && listing.state === 'live' && row.awayUntil?.toISOString()) || undefined,
    ...(row.updating && WHILE_UPDATING),
  };
}

async function cartRowsOf(ctx: Context, userId: string): Promise<CartRow[]> {
  const rows = await selectCartRows(ctx, userId);
  const refusing = rows.length ? await shopsRefusing(ctx, userId) : undefined;
  return rows.map(row => (refusing?.has(row.listing.shopId) ? { ...row, visible: false, updating: false } : row));
}

/** The cart at today's prices. Checkout places exactly these groups. */
export async function cartOf(ctx: Context, userId: string): Promise<Cart> {
  const rows = await cartRowsOf(ctx, userId);
  const groups: CartGroup[] = [];
  const totals: Cart['totals'] = {};
  for (const { listing, shopName } of rows) {
    const { shopId, currency } = asPublished(listing);
    if (groups.some(group => group.shopId === shopId && group.currency === currency)) continue;
    const lines = rows.filter(row => row.listing.shopId === shopId && row.listing.currency === currency).map(row => priceLine(row, rows));
    const group = { shopId, shopName, currency, lines, ...orderTotals(lines.filter(line => !line.problem)) };
    groups.push(group);
    if (group.totalMinor) totals[currency] = (totals[currency] ?? 0) + group.totalMinor;
  }
  return { groups, totals };
}

export const linesOf = ({ groups }: Cart): CartLine[] => groups.flatMap(group => group.lines);
