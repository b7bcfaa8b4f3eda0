import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { Parsed } from '@marketplace/contract/api/index';
import type { SellerDecision } from '@marketplace/contract/api/reports';
import { CHANGES } from '@marketplace/contract/changes';
import type { ListingState } from '@marketplace/contract/listings/listingStates';
import { isSanction } from '@marketplace/contract/moderation/reporting';
import { and, eq, or } from 'drizzle-orm';
import { announce } from '../core/changes';
import { transaction, type Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { pageByTime } from '../core/paging';
import type { UserRow } from '../db/tables/accounts';
import { decisions, type DecisionRow } from '../db/tables/reports';
import type { ShopRow } from '../db/tables/shops';
import { notify } from '../notices/notify';
import { findOwnShop } from '../shops/queries';
import { endTurn, lockCase } from './caseRows';
import { decisionFacts, isAboutAccount } from './log';
import { makeConfidential } from './proof';

// A shop that was suspended with its account has no case: the answer goes to the account's suspension.
const canAnswer = (row: DecisionRow) =>
  isSanction(row.action) && (row.caseId !== null || row.action === 'suspend_account') && row.answer === null && !row.reversed;
const presentToSeller = (row: DecisionRow): SellerDecision => ({ ...decisionFacts(row), canAnswer: canAnswer(row) });

async function isToldTo(ctx: Context, user: UserRow) {
  const shop = await findOwnShop(ctx, user.id);
  return and(
    eq(decisions.sellerTold, true),
    or(isAboutAccount(user), eq(decisions.personId, user.id), shop && eq(decisions.shopId, shop.id))
  );
}

/** `state` is the listing's, when the decision changed it. */
export async function tellSeller(
  ctx: Context,
  { ownerId }: Pick<ShopRow, 'ownerId'>,
  decision: DecisionRow,
  state?: ListingState
): Promise<void> {
  const { id: decisionId, targetId, title, action, message: note } = decision;
  const reason = decision.reason ?? undefined;
  await notify(
    ctx,
    ownerId,
    state
      ? { type: 'listing.state', id: targetId, title, state, modNote: note, decisionId, reason }
      : { type: 'shop.decision', decisionId, title, action, reason, note }
  );
  await announce(ctx, CHANGES.decision({ userId: ownerId }));
}

export async function sellerDecisions(ctx: Context, user: UserRow, query: PageQuery): Promise<Page<SellerDecision>> {
  const pager = pageByTime('newest', decisions.createdAt, decisions.id, query);
  const isTold = await isToldTo(ctx, user);
  const rows = await ctx.db
    .select()
    .from(decisions)
    .where(and(isTold, pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(rows, row => [row.createdAt, row.id], presentToSeller);
}

export const answerDecision = (
  ctx: Context,
  user: UserRow,
  id: string,
  { answer, photoKey }: Parsed<'POST /me/decisions/:id/answer', 'body'>
): Promise<SellerDecision> =>
  transaction(ctx, async tx => {
    const isThis = and(await isToldTo(tx, user), eq(decisions.id, id));
    const select = () => tx.db.select().from(decisions).where(isThis);
    const { caseId } = found((await select())[0]);
    const locked = caseId && (await lockCase(tx, caseId));
    const decision = found((await select().for('no key update'))[0]);
    // The same words again are a repeat of an answer whose reply was lost.
    if (decision.answer === answer) return presentToSeller(decision);
    if (!canAnswer(decision)) throw new RequestError(decision.answer === null ? 'wrong_state' : 'already_answered');
    if (photoKey) await makeConfidential(tx, user.id, [photoKey], 'photoKey');
    const answered = { answer, answerPhotoKey: photoKey ?? null };
    await tx.db.update(decisions).set(answered).where(eq(decisions.id, id));
    if (locked) await endTurn(tx, { ...locked, answered: true });
    else await announce(tx, CHANGES.moderation());
    await announce(tx, CHANGES.decision({ userId: user.id }));
    return presentToSeller({ ...decision, ...answered });
  });
