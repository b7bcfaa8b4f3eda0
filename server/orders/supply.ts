import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { listings } from '../db/tables/listings';
import { orderLines, orders } from '../db/tables/orders';
import { lockListing, type LockedListing } from '../listings/listingRows';
import { shiftStock } from '../listings/stock';

export interface Units {
  listingId: string;
  qty: number;
}

/** Units of the listing that are reserved by payments in progress. It is computed, not stored, so that it cannot drift. */
export const heldUnitsSql = (ctx: Context) =>
  sql`(${ctx.db
    .select({ held: sql`coalesce(sum(${orderLines.qty}), 0)` })
    .from(orderLines)
    .innerJoin(orders, eq(orders.id, orderLines.orderId))
    .where(and(sql`${orders.stockClaim} = 'held'`, eq(orderLines.listingId, listings.id)))})`.mapWith(Number);

export interface Demand extends LockedListing {
  /** Over all sizes, which share one stock. */
  qty: number;
}

/** Locks the listings in the order of their ids, so that two buyers of the same items cannot deadlock. */
export async function lockDemands(ctx: Context, lines: Units[]): Promise<Demand[]> {
  const demands: Demand[] = [];
  for (const id of [...new Set(lines.map(line => line.listingId))].sort()) {
    const qty = lines.reduce((sum, line) => sum + (line.listingId === id ? line.qty : 0), 0);
    demands.push({ ...(await lockListing(ctx, id)), qty });
  }
  return demands;
}

export async function takeStock(ctx: Context, demands: Demand[]): Promise<void> {
  for (const demand of demands) await shiftStock(ctx, demand, -demand.qty);
}

export async function returnStock(ctx: Context, demands: Demand[]): Promise<void> {
  for (const demand of demands) await shiftStock(ctx, demand, demand.qty);
}

/** How many units each locked listing can give. One that fails `onSale` gives none. */
export async function freeUnits(
  ctx: Context,
  demands: Demand[],
  onSale: SQL | undefined,
  { despiteHolds = false } = {}
): Promise<(listingId: string) => number> {
  const ids = demands.map(({ listing }) => listing.id);
  const rows = await ctx.db
    .select({ id: listings.id, stock: listings.stock, held: heldUnitsSql(ctx) })
    .from(listings)
    .where(and(inArray(listings.id, ids), onSale));
  const free = new Map(rows.map(({ id, stock, held }) => [id, stock - (despiteHolds ? 0 : held)]));
  return listingId => free.get(listingId) ?? 0;
}
