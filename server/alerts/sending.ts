import type { AlertEvent } from '@marketplace/contract/api/alerts';
import { and, desc, eq, inArray, lt, lte, ne, not, notExists, or, sql, type SQL } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import type { Db } from '../db/database';
import { alertedPrices, alertPauses, mutedAlerts, pendingAlerts, savedSearches } from '../db/tables/alerts';
import { listings } from '../db/tables/listings';
import { follows, shops } from '../db/tables/shops';
import { asPublished, isListingShop } from '../listings/cards';
import { priceNowSql } from '../listings/offers';
import { visibleTo } from '../listings/visibility';
import { NOTICES_AT_ONCE, notifyAll } from '../notices/notify';

/** A topic's first alert goes out at once. Those that follow are grouped, into at most one notice in this time. */
const PAUSE = sql`interval '1 hour'`;

const IS_BELOW_KNOWN_PRICE = and(
  eq(alertedPrices.listingId, listings.id),
  eq(alertedPrices.currency, listings.currency),
  lt(priceNowSql, alertedPrices.priceMinor)
);

type Topic = Omit<typeof alertPauses.$inferSelect, 'endsAt'>;

const isAmong = (topics: Topic[]) => sql`(user_id, sort, subject_id) in (
  select * from jsonb_to_recordset(${JSON.stringify(topics)}::text::jsonb) as topic("userId" text, sort text, "subjectId" text))`;

/** Starts a pause for some topics that have news and none under way. Of two processes that try the same topic, one gets it. */
function claimTopics(db: Db) {
  const { userId, sort, subjectId } = pendingAlerts;
  const pause = db
    .select()
    .from(alertPauses)
    .where(and(eq(alertPauses.userId, userId), eq(alertPauses.sort, sort), eq(alertPauses.subjectId, subjectId)));
  const due = db
    .selectDistinctOn([userId, sort, subjectId], { userId, sort, subjectId, endsAt: sql<Date>`now() + ${PAUSE}`.as('ends_at') })
    .from(pendingAlerts)
    .where(notExists(pause))
    .orderBy(userId, sort, subjectId)
    .limit(NOTICES_AT_ONCE);
  return db.insert(alertPauses).select(due).onConflictDoNothing().returning();
}

/**
 * Removes the topics' pending alerts, and gives each topic's newest listing with their count. What has changed while they waited
 * holds: a sale, a block, a price that went back up, a removed search or a sort turned off.
 */
function takeNews(db: Db, topics: Topic[]) {
  const taken = db.$with('taken').as(db.delete(pendingAlerts).where(isAmong(topics)).returning());
  const { userId, sort, subjectId } = taken;
  const has = (table: typeof follows | typeof alertedPrices | typeof mutedAlerts, condition?: SQL) =>
    sql`exists (select from ${table} where ${and(eq(table.userId, userId), condition)})`;
  const isStillWanted = or(
    sql`${sort} = 'searches' and ${savedSearches.id} is not null`,
    sql`${sort} = 'shops' and ${has(follows, eq(follows.shopId, subjectId))}`,
    sql`${sort} = 'prices' and ${has(alertedPrices, IS_BELOW_KNOWN_PRICE)}`
  );
  return db
    .with(taken)
    .selectDistinctOn([userId, sort, subjectId], {
      ...{ userId, sort, subjectId, query: savedSearches.query, shopName: shops.name },
      ...{ listingId: listings.id, title: listings.title, priceMinor: priceNowSql, currency: listings.currency },
      listingIds: sql<string[]>`jsonb_agg(${listings.id}) over (partition by ${userId}, ${sort}, ${subjectId})`,
    })
    .from(taken)
    .innerJoin(listings, eq(listings.id, taken.listingId))
    .innerJoin(shops, isListingShop)
    .leftJoin(savedSearches, eq(savedSearches.id, subjectId))
    .where(
      and(isStillWanted, visibleTo(userId, 'browse'), ne(shops.ownerId, userId), sql`not ${has(mutedAlerts, eq(mutedAlerts.sort, sort))}`)
    )
    .orderBy(userId, sort, subjectId, desc(listings.publishedAt));
}

type News = Awaited<ReturnType<typeof takeNews>>[number];

function eventOf(news: News): AlertEvent {
  const { userId, sort, subjectId, query, shopName, listingIds, ...newest } = asPublished(news);
  const goods = { ...newest, count: listingIds.length };
  if (sort === 'searches') return { type: 'alert.search', searchId: subjectId, query: query ?? '', ...goods };
  return sort === 'shops' ? { type: 'alert.shop', shopId: subjectId, shopName, ...goods } : { type: 'alert.price', ...goods };
}

async function rememberPrices(ctx: Context, news: News): Promise<void> {
  await ctx.db
    .update(alertedPrices)
    .set({ priceMinor: priceNowSql })
    .from(listings)
    .where(and(eq(alertedPrices.userId, news.userId), inArray(listings.id, news.listingIds), IS_BELOW_KNOWN_PRICE));
}

/** Sends one notice for each of the next topics that are due. False when there were none. */
export const sendDueAlerts = (ctx: Context): Promise<boolean> =>
  transaction(ctx, async tx => {
    const topics = await claimTopics(tx.db);
    if (topics.length === 0) return false;
    const news = await takeNews(tx.db, topics);
    await notifyAll(
      tx,
      news.map(row => ({ userId: row.userId, event: eventOf(row) }))
    );
    for (const row of news) if (row.sort === 'prices') await rememberPrices(tx, row);
    // Where nothing was left to tell, the next alert is still the first.
    await tx.db.delete(alertPauses).where(and(isAmong(topics), not(isAmong(news))));
    return true;
  });

export async function endPauses({ db }: Context): Promise<void> {
  await db.delete(alertPauses).where(lte(alertPauses.endsAt, sql`now()`));
}
