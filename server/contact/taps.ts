import type { Channel } from '@marketplace/contract/contactLinks';
import { and, eq, sql } from 'drizzle-orm';
import { isListingShop } from '../catalogue/cards';
import { visibleTo } from '../catalogue/visibility';
import { listings } from '../db/tables/listings';
import { contactedShops, shops } from '../db/tables/shops';
import { transaction, type Context } from '../http/context';
import { found } from '../http/refusal';
import { isFirstToday, personOf, type Visitor } from '../http/visitors';

const COUNTERS = { call: 'callTaps', whatsapp: 'whatsappTaps' } as const;

export interface Tap {
  channel: Channel;
  deviceId?: string;
}

/** Counts once a person a day, so the app may send the same tap again after losing the network. */
export async function countTap(ctx: Context, visitor: Visitor, listingId: string, { channel, deviceId }: Tap): Promise<void> {
  const [shop] = await ctx.db
    .select({ id: shops.id, ownerId: shops.ownerId })
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(and(eq(listings.id, listingId), visibleTo(visitor.viewerId, 'lookup')));
  const { id: shopId, ownerId } = found(shop);
  if (ownerId === visitor.viewerId) return;
  if (visitor.viewerId) await ctx.db.insert(contactedShops).values({ userId: visitor.viewerId, shopId }).onConflictDoNothing();

  const counter = COUNTERS[channel];
  await transaction(ctx, async tx => {
    if (!(await isFirstToday(tx, 'tap', personOf(visitor, deviceId), listingId, channel))) return;
    await tx.db
      .update(listings)
      .set({ [counter]: sql`${listings[counter]} + 1` })
      .where(eq(listings.id, listingId));
  });
}
