import type { Promotion } from '@marketplace/contract/api/business';
import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import { CHANGES } from '@marketplace/contract/changes';
import type { FieldProblems } from '@marketplace/contract/errors';
import { and, eq, inArray, isNull, not, sql, type SQLWrapper } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { found, RequestError, refuseProblems } from '../core/errors';
import { pageByTime } from '../core/paging';
import { theRow } from '../db/database';
import { promotedListings, promotions, type PromotionRow } from '../db/tables/business';
import { listings, revisions } from '../db/tables/listings';
import { shops, type ShopRow } from '../db/tables/shops';
import { recordRepricing } from '../listings/events';
import { isPromotionOfListing, isRunning, ownOffer, underPromotion, type OfferColumns } from '../listings/promotedOffers';
import { tokensOfChange } from '../search/indexing/tokens';
import { ownShop, refuseSuspended } from '../shops/queries';
import { lockBooks, shopHolding } from './books';

const TITLES_SHOWN = 3;

/** Locks listings in the order that checkout does, then reads what they say and which promotion each is in. */
async function lockPublished(ctx: Context, shopId: string, ids: string[] | SQLWrapper) {
  const chosen = and(eq(listings.shopId, shopId), inArray(listings.id, ids as string[]));
  await ctx.db
    .select({ id: listings.id })
    .from(listings)
    .where(chosen)
    .orderBy(sql`${listings.id} collate "C"`)
    .for('no key update');
  return ctx.db
    .select({
      id: listings.id,
      state: listings.state,
      withdrawnAt: listings.withdrawnAt,
      content: revisions.content,
      runningId: promotions.id,
    })
    .from(listings)
    .innerJoin(revisions, and(eq(revisions.listingId, listings.id), eq(revisions.version, listings.publishedVersion)))
    .leftJoin(promotedListings, eq(promotedListings.listingId, listings.id))
    .leftJoin(promotions, and(isPromotionOfListing, isRunning()))
    .where(chosen);
}

/** One statement for all the listings, where `changeListing` would take several for each. Their state is untouched. */
async function writeOffers(ctx: Context, shop: ShopRow, offers: (OfferColumns & { id: string })[]): Promise<void> {
  const changed = await ctx.db
    .update(listings)
    .set({ priceMinor: sql`offer."priceMinor"`, oldPriceMinor: sql`offer."oldPriceMinor"`, discountEndsAt: sql`offer."discountEndsAt"` })
    .from(
      sql`jsonb_to_recordset(${JSON.stringify(offers)}::jsonb)
        as offer(id text, "priceMinor" bigint, "oldPriceMinor" bigint, "discountEndsAt" timestamptz)`
    )
    .where(and(eq(listings.shopId, shop.id), sql`${listings.id} = offer.id`))
    .returning({ tokens: listings.tokens });
  await announce(ctx, CHANGES.promotion(shop), { tokens: tokensOfChange(...changed.map(row => row.tokens)) });
}

const presentPromotion = (promotion: PromotionRow, titles: string[]): Promotion => ({
  ...promotion,
  endsAt: promotion.endsAt.toISOString(),
  listingCount: titles.length,
  titles: titles.slice(0, TITLES_SHOWN),
});

/** All the listings join, or none: a refusal names each one that cannot, as `listingIds.<id>`. */
export async function startPromotion(ctx: Context, userId: string, fields: Parsed<'POST /promotions', 'body'>): Promise<Promotion> {
  const shop = await ownShop(ctx, userId);
  refuseSuspended(shop);
  await lockBooks(ctx, shop.id);
  const terms = { percent: fields.percent, endsAt: new Date(fields.endsAt) };
  const ids = [...new Set(fields.listingIds)];
  const rows = await lockPublished(ctx, shop.id, ids);

  const problems: FieldProblems = {};
  const offers = ids.flatMap(id => {
    const { state, withdrawnAt, runningId, content } = found(rows.find(row => row.id === id));
    const obstacle = state !== 'live' || withdrawnAt ? 'unavailable' : runningId ? 'in_promotion' : undefined;
    const result = obstacle ? ({ problem: obstacle } as const) : underPromotion(content, terms);
    if ('offer' in result) return { id, title: content.title, ...result.offer };
    problems[`listingIds.${id}`] = result.problem;
    return [];
  });
  refuseProblems(problems);

  const promotion = theRow(
    await ctx.db
      .insert(promotions)
      .values({ ...terms, shopId: shop.id })
      .returning()
  );
  await ctx.db
    .insert(promotedListings)
    .values(ids.map(listingId => ({ listingId, promotionId: promotion.id })))
    // Its last promotion has ended and has not been cleared away yet.
    .onConflictDoUpdate({ target: promotedListings.listingId, set: { promotionId: promotion.id } });
  await recordRepricing(ctx, ids);
  await writeOffers(ctx, shop, offers);
  return presentPromotion(promotion, offers.map(({ title }) => title).sort());
}

/** Gives each listing its own offer back. False if the shop has no such promotion. */
const endPromotion = (outside: Context, shop: ShopRow, id: string): Promise<boolean> =>
  transaction(outside, async ctx => {
    await lockBooks(ctx, shop.id);
    const members = ctx.db.select({ id: promotedListings.listingId }).from(promotedListings).where(eq(promotedListings.promotionId, id));
    const rows = await lockPublished(ctx, shop.id, members);
    const ended = await ctx.db
      .delete(promotions)
      .where(and(eq(promotions.id, id), eq(promotions.shopId, shop.id)))
      .returning();
    if (!ended.length) return false;
    const offers = rows.map(row => ({ id: row.id, ...ownOffer(row.content) }));
    await writeOffers(ctx, shop, offers);
    return true;
  });

export async function stopPromotion(ctx: Context, userId: string, id: string): Promise<void> {
  if (!(await endPromotion(ctx, await shopHolding(ctx, userId), id))) throw new RequestError('not_found');
}

/** The prices are back already. This returns the badge of a listing that has a discount of its own. */
export async function clearEndedPromotions(ctx: Context): Promise<void> {
  const ended = await ctx.db
    .select({ id: promotions.id, shop: shops })
    .from(promotions)
    .innerJoin(shops, eq(shops.id, promotions.shopId))
    .where(not(isRunning()));
  for (const { id, shop } of ended) await endPromotion(ctx, shop, id);
}

export async function runningPromotions(ctx: Context, userId: string, query: PageQuery): Promise<Page<Promotion>> {
  const shop = await ownShop(ctx, userId);
  const pager = pageByTime('oldest', promotions.endsAt, promotions.id, query);
  const titles = ctx.db
    .select({ title: listings.title })
    .from(promotedListings)
    .innerJoin(listings, eq(listings.id, promotedListings.listingId))
    .where(and(isPromotionOfListing, isNull(listings.withdrawnAt)))
    .orderBy(listings.title);
  const rows = await ctx.db
    .select({ promotion: promotions, titles: sql<string[]>`to_jsonb(array(${titles}))` })
    .from(promotions)
    .where(and(eq(promotions.shopId, shop.id), isRunning(), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    ({ promotion }) => [promotion.endsAt, promotion.id],
    row => presentPromotion(row.promotion, row.titles)
  );
}
