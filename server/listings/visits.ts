import { ANYONE } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { dayIn } from '@marketplace/contract/timeZones';
import { and, eq, sql } from 'drizzle-orm';
import { keyedHash, signal, transaction, type Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { DAY, consumeRateLimit } from '../core/rateLimits';
import { isFirstVisit, type CountedVisitor } from '../core/visitors';
import { users } from '../db/tables/accounts';
import { dailyVisits } from '../db/tables/contact';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { isShopOwner } from '../shops/queries';
import { isListingShop } from './cards';
import { visibleTo } from './visibility';

/** A view or a tap. */
export interface Visit {
  visitor: CountedVisitor;
  shop: { id: string; ownerId: string; city: string };
  /** Null for the shop's own page. */
  listingId: string | null;
  counter: 'views' | 'callTaps' | 'whatsappTaps';
  at: Date;
}

export const visitedShopColumns = { id: shops.id, ownerId: shops.ownerId, city: users.city };

export async function shopOfListing({ db }: Context, viewerId: string | null, listingId: string): Promise<Visit['shop']> {
  const [shop] = await db
    .select(visitedShopColumns)
    .from(listings)
    .innerJoin(shops, isListingShop)
    .innerJoin(users, isShopOwner)
    .where(and(eq(listings.id, listingId), visibleTo(viewerId, 'lookup')));
  return found(shop);
}

const subjectOf = ({ counter, listingId, shop }: Visit): string => `${counter} ${listingId ?? shop.id}`;

const isFirstIn = (ctx: Context, visit: Visit, seconds: number): Promise<boolean> =>
  isFirstVisit(ctx, visit.visitor, subjectOf(visit), seconds);

/** Limits a guest's views and taps by IP address, since a guest can invent any number of device ids. */
function spendGuestVisit(ctx: Context, visit: Visit): Promise<void> {
  const max = visit.counter === 'views' ? LIMITS.guestViewsPerAddressPerDay : LIMITS.guestTapsPerAddressPerDay;
  return consumeRateLimit(ctx, `visits:${keyedHash(ctx, visit.visitor.address, subjectOf(visit))}`, max, DAY);
}

/** A cached listing's count of views may be half a minute behind, which would be noticed while it is this small. */
const VIEWS_SHOWN_AT_ONCE = 10;

async function addToListing(ctx: Context, id: string, counter: Visit['counter']): Promise<void> {
  const [counted] = await ctx.db
    .update(listings)
    .set({ [counter]: sql`${listings[counter]} + 1` })
    .where(eq(listings.id, id))
    .returning({ views: listings.views });
  // Not `announce`, after which the viewer's app would fetch the listing again.
  if (counter === 'views' && counted && counted.views <= VIEWS_SHOWN_AT_ONCE)
    await signal(ctx, 'change', { stale: { [ANYONE]: [`/listings/${id}`] } });
}

async function addToCounts(ctx: Context, { shop, listingId, counter, at }: Visit): Promise<void> {
  if (listingId) await addToListing(ctx, listingId, counter);
  await ctx.db
    .insert(dailyVisits)
    .values({ shopId: shop.id, day: dayIn(shop.city, at.getTime()), listingId, [counter]: 1 })
    .onConflictDoUpdate({
      target: [dailyVisits.shopId, dailyVisits.day, dailyVisits.listingId],
      set: { [counter]: sql`${dailyVisits[counter]} + 1` },
    });
}

/** A record of visits that takes the same person again sooner than the counts do. */
interface VisitLog {
  againAfterSeconds: number;
  write(tx: Context): Promise<void>;
}

/** Counts once a person a day and never the owner, so the app may send the same one again after losing the network. */
export async function countVisit(ctx: Context, visit: Visit, log?: VisitLog): Promise<void> {
  const { viewerId } = visit.visitor;
  if (viewerId === visit.shop.ownerId) return;
  await transaction(ctx, async tx => {
    const isCounted = await isFirstIn(tx, visit, DAY);
    const isLogged = log && (await isFirstIn(tx, visit, log.againAfterSeconds));
    if (!viewerId && (isCounted || isLogged)) await spendGuestVisit(tx, visit);
    if (isCounted) await addToCounts(tx, visit);
    if (isLogged) await log.write(tx);
  }).catch((error: unknown) => {
    // Past a limit a visit goes uncounted and leaves no row, but the call must still go through.
    if (!(error instanceof RequestError && error.reply.code === 'too_many')) throw error;
  });
}

export async function countView(ctx: Context, visitor: CountedVisitor, listingId: string): Promise<void> {
  const shop = await shopOfListing(ctx, visitor.viewerId, listingId);
  await countVisit(ctx, { visitor, shop, listingId, counter: 'views', at: new Date() });
}
