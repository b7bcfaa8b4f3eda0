import type { Parsed } from '@marketplace/contract/api/index';
import type { Grounds, ShopRecord } from '@marketplace/contract/api/moderationFields';
import { CHANGES } from '@marketplace/contract/changes';
import { eq } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { users } from '../db/tables/accounts';
import { shops } from '../db/tables/shops';
import { rememberDetails } from '../shops/formerDetails';
import { proposeHandle } from '../shops/handles';
import { imitationCheck } from '../shops/names';
import { nameWordsOf } from '../shops/nameSearch';
import type { ShopProfileRow } from '../shops/queries';
import { warnBuyers } from './buyerWarnings';
import { endTurn, lockCaseOf, refuseOwnShop } from './caseRows';
import { keepPhotos, namedShop, subjectOf } from './evidence';
import { groundsOf, logDecision, notesOf } from './log';
import { makeConfidential } from './proof';
import { suspendShop, suspendSuccessor } from './sanctions';
import { tellSeller } from './sellerDecisions';
import { lockOthersShop, shopRecordOf } from './shopRecords';

/** With no report. It has a case all the same, for the seller's answer. */
export const suspendUnreported = (outside: Context, moderatorId: string, shopId: string, written: Grounds): Promise<ShopRecord> =>
  transaction(outside, async ctx => {
    const subject = await subjectOf(ctx, { targetType: 'shop', targetId: shopId });
    refuseOwnShop(subject.shop, moderatorId);
    const grounds = await groundsOf(written, 'suspend', subject.shop);
    const row = await lockCaseOf(ctx, namedShop(subject), grounds.reason ?? 'other');
    if (await suspendShop(ctx, shopId, grounds.reason)) {
      const decision = await logDecision(ctx, {
        ...namedShop(subject),
        ...grounds,
        moderatorId,
        caseId: row.id,
        action: 'suspend',
        sellerTold: true,
      });
      await tellSeller(ctx, subject.shop, decision);
      await warnBuyers(ctx, subject.shop, decision);
      await suspendSuccessor(ctx, decision, shopId);
      await endTurn(ctx, row);
    }
    return shopRecordOf(ctx, shopId);
  });

/** Each gives false if there was nothing to reset. */
const RESETS = {
  async name(ctx: Context, { shop }: ShopProfileRow) {
    const name = `Boutique ${shop.id.slice(0, 5).toUpperCase()}`;
    if (name === shop.name && !shop.handleChosen) return false;
    await rememberDetails(ctx, shop, { name });
    await ctx.db
      .update(shops)
      .set({ name, nameWords: nameWordsOf(name), handleChosen: false, verified: false })
      .where(eq(shops.id, shop.id));
    // Its address spells the name out, on its page and on every picture that it shares.
    await proposeHandle(ctx, { ...shop, name }, await imitationCheck(ctx));
    await announce(ctx, CHANGES.shopDetails(shop));
    await announce(ctx, CHANGES.shopStanding());
    return true;
  },
  async avatar(ctx: Context, { shop, owner: { avatarKey } }: ShopProfileRow) {
    if (!avatarKey) return false;
    // The log goes on showing it.
    await keepPhotos(ctx, [avatarKey]);
    await makeConfidential(ctx, shop.ownerId, [avatarKey], 'part');
    await ctx.db.update(users).set({ avatarKey: null }).where(eq(users.id, shop.ownerId));
    await announce(ctx, CHANGES.profile({ userId: shop.ownerId }));
    return true;
  },
};

export const resetShop = (
  outside: Context,
  moderatorId: string,
  shopId: string,
  { part, ...notes }: Parsed<'POST /moderation/shops/:id/reset', 'body'>
): Promise<ShopRecord> =>
  transaction(outside, async ctx => {
    const profile = await lockOthersShop(ctx, moderatorId, shopId);
    if (await RESETS[part](ctx, profile)) {
      const action = `reset_${part}` as const;
      const decision = await logDecision(ctx, { ...namedShop(profile), ...notesOf(notes, action), moderatorId, action, sellerTold: true });
      await tellSeller(ctx, profile.shop, decision);
    }
    return shopRecordOf(ctx, shopId);
  });
