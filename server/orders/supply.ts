import { totalOf, type SizeCounts } from '@marketplace/contract/listings/stock';
import { and, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { listings } from '../db/tables/listings';
import { lockListing, type LockedListing } from '../listings/listingRows';
import { shiftStock } from '../listings/stock';

export interface Units {
  listingId: string;
  size?: string | null;
  qty: number;
}

/** The units of a listing, by size, that payments in progress reserve. It is computed, not stored, so that it cannot drift. */
export const HELD_UNITS = sql<SizeCounts>`(
  select coalesce(jsonb_object_agg(size, qty), '{}') from (
    select order_lines.size, sum(order_lines.qty) as qty from order_lines join orders on orders.id = order_lines.order_id
    where orders.stock_claim = 'held' and order_lines.listing_id = listings.id group by order_lines.size
  ) as held)`;

export interface Demand extends LockedListing {
  /** Under '' for a listing that has no sizes. */
  units: SizeCounts;
}

/** Locks the listings in the order of their ids, so that two buyers of the same items cannot deadlock. */
export async function lockDemands(ctx: Context, lines: Units[]): Promise<Demand[]> {
  const demands: Demand[] = [];
  for (const id of [...new Set(lines.map(line => line.listingId))].sort()) {
    const units: SizeCounts = {};
    for (const { listingId, size, qty } of lines) if (listingId === id) units[size ?? ''] = (units[size ?? ''] ?? 0) + qty;
    demands.push({ ...(await lockListing(ctx, id)), units });
  }
  return demands;
}

export async function takeStock(ctx: Context, demands: Demand[]): Promise<void> {
  for (const demand of demands) await shiftStock(ctx, demand, demand.units, -1);
}

export async function returnStock(ctx: Context, demands: Demand[]): Promise<void> {
  for (const demand of demands) await shiftStock(ctx, demand, demand.units, 1);
}

/** What the locked listings cannot give: a size where each is counted, else the whole listing. One that fails `onSale` gives nothing. */
export async function shortages(
  ctx: Context,
  demands: Demand[],
  onSale: SQL | undefined,
  { despiteHolds = false } = {}
): Promise<{ listingId: string; size?: string }[]> {
  const ids = demands.map(({ listing }) => listing.id);
  const rows = await ctx.db
    .select({ id: listings.id, held: HELD_UNITS })
    .from(listings)
    .where(and(inArray(listings.id, ids), onSale));
  return demands.flatMap(({ listing: { id: listingId, stock, sizeStock }, units }) => {
    const row = rows.find(({ id }) => id === listingId);
    if (!row) return { listingId };
    const held = despiteHolds ? {} : row.held;
    if (!sizeStock) return stock - totalOf(held) < totalOf(units) ? { listingId } : [];
    return Object.entries(units).flatMap(([size, qty]) => ((sizeStock[size] ?? 0) - (held[size] ?? 0) < qty ? { listingId, size } : []));
  });
}
