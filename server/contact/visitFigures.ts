import type { Visits } from '@marketplace/contract/api/contact';
import { dayIn } from '@marketplace/contract/timeZones';
import { and, desc, eq, gte, inArray, sql, sum } from 'drizzle-orm';
import type { Context } from '../core/context';
import { DAY } from '../core/rateLimits';
import type { UserRow } from '../db/tables/accounts';
import { dailyVisits } from '../db/tables/contact';
import { listings } from '../db/tables/listings';
import { ownShop } from '../shops/queries';
import { briefColumns, presentBrief } from './listingBriefs';

const SUMS = {
  views: sum(dailyVisits.views).mapWith(Number),
  callTaps: sum(dailyVisits.callTaps).mapWith(Number),
  whatsappTaps: sum(dailyVisits.whatsappTaps).mapWith(Number),
};

export async function visitFigures(ctx: Context, user: UserRow, { days, limit }: { days: number; limit: number }): Promise<Visits> {
  const { db } = ctx;
  const now = Date.now();
  const dayOfPeriod = (index: number) => dayIn(user.city, now - (days - 1 - index) * DAY * 1000);
  const inPeriod = and(eq(dailyVisits.shopId, (await ownShop(ctx, user.id)).id), gte(dailyVisits.day, dayOfPeriod(0)));
  const [byDay, byListing] = await Promise.all([
    db
      .select({ day: dailyVisits.day, ...SUMS })
      .from(dailyVisits)
      .where(inPeriod)
      .groupBy(dailyVisits.day),
    db
      .select({ listingId: dailyVisits.listingId, ...SUMS })
      .from(dailyVisits)
      .where(inPeriod)
      .groupBy(dailyVisits.listingId)
      .orderBy(desc(sql`${SUMS.callTaps} + ${SUMS.whatsappTaps}`), desc(SUMS.views), dailyVisits.listingId)
      .limit(limit),
  ]);
  const ids = byListing.flatMap(row => row.listingId ?? []);
  const briefs = (await db.select(briefColumns).from(listings).where(inArray(listings.id, ids))).map(presentBrief);
  const period = Array.from({ length: days }, (_, index) => dayOfPeriod(index));
  return {
    days: period.map(day => byDay.find(row => row.day === day) ?? { day, views: 0, callTaps: 0, whatsappTaps: 0 }),
    listings: byListing.map(({ listingId, ...counts }) => ({ ...counts, listing: briefs.find(({ id }) => id === listingId) ?? null })),
  };
}
