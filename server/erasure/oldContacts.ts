import { LIMITS } from '@marketplace/contract/limits';
import { and, isNotNull, lt } from 'drizzle-orm';
import type { Context } from '../core/context';
import { callRequests, dailyVisits, taps } from '../db/tables/contact';
import { daysAgo } from '../db/times';

export async function clearOldContacts({ db }: Context): Promise<void> {
  await db.delete(callRequests).where(lt(callRequests.createdAt, daysAgo(LIMITS.callRequestDays)));
  await db.delete(taps).where(lt(taps.createdAt, daysAgo(LIMITS.tapDays)));
  // A listing's totals are on its own row. The shop page's are the sum of its days, which therefore stay.
  await db.delete(dailyVisits).where(and(isNotNull(dailyVisits.listingId), lt(dailyVisits.day, daysAgo(LIMITS.tapDays))));
}
