import type { Issuer } from '@marketplace/contract/api/business';
import type { PageQuery } from '@marketplace/contract/api/fields';
import type { Totals } from '@marketplace/contract/business/bookkeeping';
import type { Currency } from '@marketplace/contract/money';
import { lt, sql, type Column, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Context } from '../core/context';
import { found } from '../core/errors';
import { readCursor } from '../core/paging';
import { theRow } from '../db/database';
import type { UserRow } from '../db/tables/accounts';
import { bookCounters } from '../db/tables/business';
import type { ShopRow } from '../db/tables/shops';
import { findOwnShop } from '../shops/queries';

type Counter = 'invoices' | 'receipts';

/**
 * Locks the shop's row of counters until the transaction ends, adds one to the counter named by `advance`, and returns them all. Every
 * change to invoices, payments and service requests takes this lock first, so what it reads afterwards cannot change under it.
 */
export async function lockBooks(ctx: Context, shopId: string, advance?: Counter): Promise<Record<Counter, number>> {
  const set = advance ? { [advance]: sql`${bookCounters[advance]} + 1` } : { shopId };
  return theRow(
    await ctx.db
      .insert(bookCounters)
      .values({ shopId, ...(advance && { [advance]: 1 }) })
      .onConflictDoUpdate({ target: bookCounters.shopId, set })
      .returning()
  );
}

/** The caller's shop, for a call about one of its invoices or other records. A caller with no shop gets a 404. */
export const shopHolding = async (ctx: Context, userId: string): Promise<ShopRow> => found(await findOwnShop(ctx, userId));

export const issuerOf = (shop: ShopRow, owner: UserRow): Issuer => ({
  name: shop.name,
  city: owner.city,
  phone: shop.callPhone ?? shop.whatsappPhone,
});

const serialCursor = z.tuple([z.int32()]);

/** The paging condition for a list sorted by serial number, highest first. */
export const beforeSerial = (serial: Column, { cursor }: PageQuery): SQL | undefined =>
  cursor ? lt(serial, readCursor(serialCursor, cursor)[0]) : undefined;

export function totalsOf(amounts: { currency: Currency; minor: number }[]): Totals {
  const totals: Totals = {};
  for (const { currency, minor } of amounts) if (minor) totals[currency] = (totals[currency] ?? 0) + minor;
  return totals;
}
