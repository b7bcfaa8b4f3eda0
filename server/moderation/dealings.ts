import type { Dealing } from '@marketplace/contract/moderation/reporting';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../core/context';
import { orders } from '../db/tables/orders';
import { contactedShops } from '../db/tables/shops';

export async function dealingOf({ db }: Context, buyerId: string, shopId: string, saysContacted: boolean): Promise<Dealing> {
  if (await db.$count(orders, and(eq(orders.buyerId, buyerId), eq(orders.shopId, shopId)))) return 'ordered';
  if (saysContacted) return 'contacted';
  return (await db.$count(contactedShops, and(eq(contactedShops.userId, buyerId), eq(contactedShops.shopId, shopId))))
    ? 'contacted'
    : 'none';
}
