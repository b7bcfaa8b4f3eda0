import { LIMITS } from '@marketplace/contract/limits';
import { and, eq, sql } from 'drizzle-orm';
import { keyedHash, transaction, type Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { DAY, consumeRateLimit } from '../core/rateLimits';
import { isFirstToday, personOf, type Visitor } from '../core/visitors';
import { listings } from '../db/tables/listings';
import { contactedShops, shops } from '../db/tables/shops';
import { isListingShop } from './cards';
import { visibleTo } from './visibility';

type Counter = 'views' | 'callTaps' | 'whatsappTaps';

/** Limits a guest's views and taps by IP address, since a guest can invent any number of device ids. */
function spendGuestVisit(ctx: Context, { address }: Visitor, listingId: string, counter: Counter): Promise<void> {
  const max = counter === 'views' ? LIMITS.guestViewsPerAddressPerDay : LIMITS.guestTapsPerAddressPerDay;
  return consumeRateLimit(ctx, `visits:${keyedHash(ctx, counter, address, listingId)}`, max, DAY);
}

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
    if (!userId) await spendGuestVisit(tx, visitor, listingId, counter);
    await tx.db
      .update(listings)
      .set({ [counter]: sql`${listings[counter]} + 1` })
      .where(eq(listings.id, listingId));
  }).catch((error: unknown) => {
    // Past the limit a guest goes uncounted and leaves no row, but their call must still go through.
    if (userId || !(error instanceof RequestError)) throw error;
  });
}
