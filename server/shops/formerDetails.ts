import type { Context } from '../core/context';
import { formerShopDetails } from '../db/tables/reports';
import type { ShopRow } from '../db/tables/shops';

const DETAILS = ['name', 'callPhone', 'whatsappPhone'] as const;

/** Keeps the name and numbers that `change` replaces, as evidence for a report that comes afterwards. */
export async function rememberDetails(
  ctx: Context,
  shop: ShopRow,
  change: Partial<Pick<ShopRow, (typeof DETAILS)[number]>>
): Promise<void> {
  if (DETAILS.every(field => change[field] === undefined || change[field] === shop[field])) return;
  const { id: shopId, name, callPhone, whatsappPhone } = shop;
  await ctx.db.insert(formerShopDetails).values({ shopId, name, callPhone, whatsappPhone });
}
