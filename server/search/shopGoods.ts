import type { Page } from '@marketplace/contract/api/fields';
import type { Parsed, Reply } from '@marketplace/contract/api/index';
import type { ListingCard } from '@marketplace/contract/api/listings';
import { queryTerms } from '@marketplace/contract/catalogue/query';
import { findReference } from '@marketplace/contract/references';
import { and, count, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../core/context';
import { pageByTime } from '../core/paging';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { asPublished, cardColumns, isListingShop, presentCard } from '../listings/cards';
import { visibleTo } from '../listings/visibility';
import { shopSeenBy } from '../shops/queries';
import { tsqueryOf } from './indexing/tokens';

/** Given the shop's id, PostgreSQL checks that shop once. Otherwise it reads every shop to list those that are shut. */
const shownIn = (shopId: string, viewerId: string | null) =>
  and(eq(listings.shopId, shopId), visibleTo(viewerId, 'lookup', sql`${shopId}`));

/** The list follows the typing, so the last word may be unfinished. */
function matching(q: string): SQL | undefined {
  const words = tsqueryOf(queryTerms(q, { unfinished: true }));
  return or(eq(listings.id, findReference(q) ?? ''), words ? sql`${listings.tokens} @@ ${words}::tsquery` : undefined);
}

export async function shopListings(
  ctx: Context,
  viewerId: string | null,
  shopId: string,
  { q, category, kind, ...page }: Parsed<'GET /shops/:id/listings', 'query'>
): Promise<Page<ListingCard>> {
  const pager = pageByTime('newest', listings.publishedAt, listings.id, page);
  const isWanted = and(
    q ? matching(q) : undefined,
    category && eq(listings.category, category),
    kind ? eq(listings.kind, kind) : undefined
  );
  const rows = await ctx.db
    .select(cardColumns)
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(and(shownIn(shopId, viewerId), isWanted, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  // An absent or suspended shop is a 404, not an empty shop.
  if (rows.length === 0) await shopSeenBy(ctx, viewerId, shopId);
  return pager.page(rows, row => [row.publishedAt, row.id], presentCard);
}

export async function shopCategories(ctx: Context, viewerId: string | null, shopId: string): Promise<Reply<'GET /shops/:id/categories'>> {
  const { category, kind } = listings;
  const rows = await ctx.db
    .select({ category, kind, count: count() })
    .from(listings)
    .where(shownIn(shopId, viewerId))
    .groupBy(category, kind)
    .orderBy(desc(count()), category, kind);
  if (rows.length === 0) await shopSeenBy(ctx, viewerId, shopId);
  return { items: rows.map(asPublished) };
}
