import type { PageQuery } from '@marketplace/contract/api/fields';
import type { Reply } from '@marketplace/contract/api/index';
import { CHANGES } from '@marketplace/contract/changes';
import { and, eq, exists, gt, isNull, sql, type SQLWrapper } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { listings } from '../db/tables/listings';
import { shops } from '../db/tables/shops';
import { cardColumns, isListingShop, presentCard } from '../listings/cards';
import { CONFIRMATION_PERIOD, LAST_CONFIRMED } from '../listings/confirmation';
import { lockOwnListing } from '../listings/listingRows';
import { shopOpenTo } from '../listings/visibility';
import { notify } from '../notices/notify';
import { tokensOfChange } from '../search/indexing/tokens';
import { findOwnShop } from '../shops/queries';

const SHOPS_AT_ONCE = 100;

const isUnconfirmedIn = (shopId: string | SQLWrapper) =>
  and(
    eq(listings.shopId, shopId),
    sql`${listings.state} = 'live' and ${LAST_CONFIRMED} <= now() - ${CONFIRMATION_PERIOD}`,
    isNull(listings.withdrawnAt)
  );

export async function unconfirmedListings(ctx: Context, userId: string, query: PageQuery): Promise<Reply<'GET /me/listings/unconfirmed'>> {
  const isDue = isUnconfirmedIn((await findOwnShop(ctx, userId))?.id ?? '');
  const pager = pageByTime('oldest', LAST_CONFIRMED, listings.id, query);
  const rows = await ctx.db
    .select({ ...cardColumns, lastConfirmed: LAST_CONFIRMED })
    .from(listings)
    .innerJoin(shops, isListingShop)
    .where(and(isDue, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  const page = pager.page(
    rows,
    row => [row.lastConfirmed, row.id],
    row => ({ ...presentCard(row), confirmedAt: row.lastConfirmed.toISOString() })
  );
  return { ...page, total: await ctx.db.$count(listings, isDue) };
}

/** Not through `changeListing`: no card changes, so the feed's cache stays, and so does the listing's place in My listings. */
export async function confirmListing(ctx: Context, userId: string, id: string): Promise<void> {
  const { listing, shop } = await lockOwnListing(ctx, userId, id);
  if (listing.state !== 'live') throw new RequestError('wrong_state');
  await ctx.db.update(listings).set({ confirmedAt: new Date() }).where(eq(listings.id, id));
  await announce(ctx, CHANGES.confirmation({ id, shop }), { tokens: tokensOfChange(listing.tokens) });
}

/** A seller is asked at most once a period, and never again about the same listings alone. */
function isDueForQuestion({ db }: Context) {
  const lastAsked = sql`coalesce(${shops.availabilityAskedAt}, '-infinity')`;
  const fellDueSince = and(isUnconfirmedIn(shops.id), sql`${LAST_CONFIRMED} + ${CONFIRMATION_PERIOD} > ${lastAsked}`);
  return and(
    shopOpenTo(null, shops.id, 'browse'),
    sql`${lastAsked} <= now() - ${CONFIRMATION_PERIOD}`,
    exists(db.select({ id: listings.id }).from(listings).where(fellDueSince))
  );
}

const askShop = (ctx: Context, id: string): Promise<void> =>
  transaction(ctx, async tx => {
    const [shop] = await tx.db
      .update(shops)
      .set({ availabilityAskedAt: sql`now()` })
      .where(and(eq(shops.id, id), isDueForQuestion(tx)))
      .returning({ ownerId: shops.ownerId });
    if (shop) await notify(tx, shop.ownerId, { type: 'listings.unconfirmed', count: await tx.db.$count(listings, isUnconfirmedIn(id)) });
  });

/** Sends each seller one notice for all of their older listings. */
export async function askAboutAvailability(ctx: Context, stopping?: AbortSignal): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined && !stopping?.aborted;) {
    const due: { id: string }[] = await ctx.db
      .select({ id: shops.id })
      .from(shops)
      .where(and(gt(shops.id, after), isDueForQuestion(ctx)))
      .orderBy(shops.id)
      .limit(SHOPS_AT_ONCE);
    for (const { id } of due) await askShop(ctx, id);
    after = due.at(-1)?.id;
  }
}
