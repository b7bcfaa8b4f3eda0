import type { Page, PageQuery } from '@marketplace/contract/api/fields';
import type { SellerDecision } from '@marketplace/contract/api/reports';
import type { ListingState } from '@marketplace/contract/listingStates';
import { isSanction } from '@marketplace/contract/reporting';
import { and, eq } from 'drizzle-orm';
import { decisions, type DecisionRow } from '../db/tables/reports';
import { shops, type ShopRow } from '../db/tables/shops';
import { transaction, type Context } from '../http/context';
import { pageByTime } from '../http/paging';
import { found, Refusal } from '../http/refusal';
import { markStale, notify } from '../notices/notify';
import { endTurn, lockCase } from './caseRows';
import { decisionFacts } from './log';

const canAnswer = (row: DecisionRow) => isSanction(row.action) && row.answer === null && !row.reversed;
const presentToSeller = (row: DecisionRow): SellerDecision => ({ ...decisionFacts(row), canAnswer: canAnswer(row) });

const selectTold = ({ db }: Context) => db.select({ decision: decisions }).from(decisions).innerJoin(shops, eq(shops.id, decisions.shopId));
const isToldTo = (sellerId: string) => and(eq(shops.ownerId, sellerId), eq(decisions.sellerTold, true));

/** `state` is the listing's, when the decision changed it. */
export async function tellSeller(ctx: Context, { id, ownerId }: ShopRow, decision: DecisionRow, state?: ListingState): Promise<void> {
  const { id: decisionId, targetId, title, action, message: note } = decision;
  const reason = decision.reason ?? undefined;
  await notify(
    ctx,
    ownerId,
    state
      ? { type: 'listing.state', id: targetId, title, state, modNote: note, decisionId, reason }
      : { type: 'shop.decision', decisionId, title, action, reason, note }
  );
  await markStale(ctx, ownerId, '/me', `/shops/${id}`);
}

export async function sellerDecisions(ctx: Context, sellerId: string, query: PageQuery): Promise<Page<SellerDecision>> {
  const pager = pageByTime('newest', decisions.createdAt, decisions.id, query);
  const rows = await selectTold(ctx)
    .where(and(isToldTo(sellerId), pager.after))
    .orderBy(...pager.order)
    .limit(pager.take);
  return pager.page(
    rows,
    ({ decision }) => [decision.createdAt, decision.id],
    ({ decision }) => presentToSeller(decision)
  );
}

export const answerDecision = (ctx: Context, sellerId: string, id: string, answer: string): Promise<SellerDecision> =>
  transaction(ctx, async tx => {
    const read = async () => found((await selectTold(tx).where(and(isToldTo(sellerId), eq(decisions.id, id))))[0]).decision;
    const { caseId } = await read();
    if (!caseId) throw new Refusal('wrong_state');
    const locked = await lockCase(tx, caseId);
    const decision = await read();
    // The same words again are a repeat of an answer whose reply was lost.
    if (decision.answer === answer) return presentToSeller(decision);
    if (!canAnswer(decision)) throw new Refusal(decision.answer === null ? 'wrong_state' : 'already_answered');
    await tx.db.update(decisions).set({ answer }).where(eq(decisions.id, id));
    await endTurn(tx, { ...locked, answered: true });
    await markStale(tx, sellerId, '/me/decisions');
    return presentToSeller({ ...decision, answer });
  });
