import { and, eq, sql } from 'drizzle-orm';
import { listings } from '../db/tables/listings';
import { contactedShops, shops } from '../db/tables/shops';
import { transaction, type Context } from '../http/context';
import { found } from '../http/refusal';
import { isFirstToday, personOf, type Visitor } from '../http/visitors';
import { isListingShop } from './cards';
import { visibleTo } from './visibility';

type Counter = 'views' | 'callTaps' | 'whatsappTaps';

/** Counts once a person a day and never the owner, so the app may send the same one again after losing the network. */
export async function countVisit(ctx: Context, visitor: Visitor, listingId: string, counter: Counter, deviceId?: string): Promise<void> {
  const [shop] = await ctx.db
    .select({ id: shops.id, ownerId: shops.ownerId })
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(and(eq(listings.id, listingId), visibleTo(visitor.viewerId, 'lookup')));
  const { id: shopId, ownerId } = found(shop);
  const { viewerId: userId } = visitor;
  if (ownerId === userId) return;
  if (userId && counter !== 'views') await ctx.db.insert(contactedShops).values({ userId, shopId }).onConflictDoNothing();

  await transaction(ctx, async tx => {
    if (!(await isFirstToday(tx, counter, personOf(visitor, deviceId), listingId))) return;
    await tx.db
      .update(listings)
      .set({ [counter]: sql`${listings[counter]} + 1` })
      .where(eq(listings.id, listingId));
  });
}
