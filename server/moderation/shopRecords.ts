import type { Page } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { ShopRecord } from '@marketplace/contract/api/moderationFields';
import type { Shop } from '@marketplace/contract/api/shops';
import { CHANGES } from '@marketplace/contract/changes';
import type { DecisionAction } from '@marketplace/contract/moderation/reporting';
import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import { users } from '../db/tables/accounts';
import { listings } from '../db/tables/listings';
import { cases, decisions } from '../db/tables/reports';
import { shops } from '../db/tables/shops';
import { isShopOwner, presentShop, shopProfileColumns, type ShopProfileRow } from '../shops/queries';
import { refuseOwnShop } from './caseRows';
import { namedShop } from './evidence';
import { logDecision, notesOf } from './log';
import { tellSeller } from './sellerDecisions';
import { isShopMatching, referenceIn } from './shopSearch';

export async function shopRecordOf({ db }: Context, shopId: string): Promise<ShopRecord> {
  const standing = (action: DecisionAction) =>
    db.$count(
      decisions,
      and(eq(decisions.shopId, shopId), eq(decisions.action, action), isNotNull(decisions.caseId), eq(decisions.reversed, false))
    );
  const [row] = await db
    .select({
      ...shopProfileColumns,
      liveListings: db.$count(listings, and(eq(listings.shopId, shopId), eq(listings.state, 'live'), isNull(listings.withdrawnAt))),
      openCases: db.$count(cases, and(eq(cases.shopId, shopId), isNotNull(cases.openedAt))),
      removedListings: standing('remove'),
      dismissedCases: standing('dismiss'),
      corrections: standing('needs_fix'),
      suspensions: db.$count(decisions, and(eq(decisions.shopId, shopId), eq(decisions.action, 'suspend'))),
    })
    .from(shops)
    .innerJoin(users, isShopOwner)
    .where(eq(shops.id, shopId));
  const { shop, owner, ...record } = found(row);
  return { ...presentShop({ shop, owner }), ...record };
}

const isShopOfListing = (typed: string) =>
  sql`${shops.id} = (select shop_id from ${listings} where ${listings.id} = ${referenceIn(typed)})`;

export async function findShops({ db }: Context, { q, ...query }: Parsed<'GET /moderation/shops', 'query'>): Promise<Page<Shop>> {
  const pager = pageByTime('newest', shops.createdAt, shops.id, query);
  const rows = await db
    .select(shopProfileColumns)
    .from(shops)
    .innerJoin(users, isShopOwner)
    .where(and(q ? or(isShopMatching(q), isShopOfListing(q)) : undefined, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(rows, ({ shop }) => [shop.createdAt, shop.id], presentShop);
}

export async function lockOthersShop({ db }: Context, moderatorId: string, shopId: string): Promise<ShopProfileRow> {
  const rows = await db
    .select(shopProfileColumns)
    .from(shops)
    .innerJoin(users, isShopOwner)
    .where(eq(shops.id, shopId))
    .for('no key update', { of: shops });
  const profile = found(rows[0]);
  refuseOwnShop(profile.shop, moderatorId);
  return profile;
}

type BadgeChange = Parsed<'PUT /moderation/shops/:id/badge', 'body'>;

export const setBadge = (
  ctx: Context,
  moderatorId: string,
  shopId: string,
  { verified, name, ...notes }: BadgeChange
): Promise<ShopRecord> =>
  transaction(ctx, async tx => {
    const profile = await lockOthersShop(tx, moderatorId, shopId);
    // The badge vouches for the name that the moderator checked.
    if (verified && name !== undefined && name !== profile.shop.name) throw new RequestError('stale_version');
    if (verified && profile.shop.suspendedAt) throw new RequestError('wrong_state');
    if (verified !== profile.shop.verified) {
      await tx.db.update(shops).set({ verified }).where(eq(shops.id, shopId));
      const action = verified ? 'verify' : 'unverify';
      const decision = await logDecision(tx, { ...namedShop(profile), ...notesOf(notes, action), moderatorId, action, sellerTold: true });
      await tellSeller(tx, profile.shop, decision);
      await announce(tx, CHANGES.shopStanding());
    }
    return shopRecordOf(tx, shopId);
  });
