import type { LoggedDecision, Notes } from '@marketplace/contract/api/moderationFields';
import { isPublicState, type ListingState } from '@marketplace/contract/listings/listingStates';
import { canReverse, isApproval, REVERSIBLE_ACTIONS } from '@marketplace/contract/moderation/reporting';
import { and, eq, inArray, or } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { theRow } from '../db/database';
import { decisions, type DecisionRow } from '../db/tables/reports';
import { lockListing } from '../listings/listingRows';
import { recountRatingsWith } from '../orders/ratings';
import { reinstateAccount } from './accountSuspensions';
import { warnBuyers } from './buyerWarnings';
import { endTurn, lockCase, refuseOwnShop } from './caseRows';
import { namedTargetOf, subjectOf } from './evidence';
import { returnToQueue } from './listingDecisions';
import { logDecision, notesOf, readLog, type LogEntry } from './log';
import { reinstateShop, restoreListing, setServiceOffered } from './sanctions';
import { tellSeller } from './sellerDecisions';

/** Gives the listing's new state, if it has one. */
async function restore(ctx: Context, { action, targetId, formerState, version }: DecisionRow): Promise<ListingState | undefined> {
  const locked = await lockListing(ctx, targetId);
  const { state, submittedVersion } = locked.listing;
  if (action === 'remove') return restoreListing(ctx, locked, found(formerState));
  if (state !== 'needs_fix') return undefined;
  // Only what was on show goes back without a review.
  return restoreListing(ctx, locked, formerState && isPublicState(formerState) && version === submittedVersion ? formerState : 'pending');
}

/** For a number, a review or a stop on reporting, which last only as long as their decision stands. */
async function undoForPerson(ctx: Context, { action, targetId, personId }: DecisionRow, entry: LogEntry): Promise<DecisionRow> {
  if (action === 'remove_review') await recountRatingsWith(ctx, targetId);
  const reversal = await logDecision(ctx, { ...entry, personId });
  if (personId) await tellSeller(ctx, { ownerId: personId }, reversal);
  return reversal;
}

async function undo(ctx: Context, undone: DecisionRow, entry: LogEntry): Promise<DecisionRow> {
  const { action, shopId, targetId, targetType } = undone;
  if (action === 'suspend_account') return reinstateAccount(ctx, undone, entry);
  if (!shopId) return undoForPerson(ctx, undone, entry);
  const { shop } = await subjectOf(ctx, { targetType: 'shop', targetId: shopId });
  refuseOwnShop(shop, entry.moderatorId);
  if (isApproval(action)) return returnToQueue(ctx, entry);

  const state = targetType === 'listing' ? await restore(ctx, undone) : undefined;
  if (action === 'suspend') await reinstateShop(ctx, shopId);
  if (action === 'remove_service' && undone.formerState && !shop.closedAt) await setServiceOffered(ctx, shop, targetId, true);
  const reversal = await logDecision(ctx, entry);
  await tellSeller(ctx, shop, reversal, state);
  await warnBuyers(ctx, shop, undone);
  return reversal;
}

/** Suspensions that were made together are undone together. */
export const reverseDecision = (ctx: Context, moderatorId: string, id: string, notes: Notes): Promise<LoggedDecision> =>
  transaction(ctx, async tx => {
    const { action, caseId, causeId } = found((await tx.db.select().from(decisions).where(eq(decisions.id, id)))[0]);
    if (!canReverse({ action, caseId })) throw new RequestError('wrong_state');
    const row = caseId && (await lockCase(tx, caseId));
    if (row && row.partyIds.includes(moderatorId)) throw new RequestError('own_shop');
    const madeTogether = or(eq(decisions.id, causeId ?? id), eq(decisions.causeId, causeId ?? id));
    const all = await tx.db
      .update(decisions)
      .set({ reversed: true })
      .where(and(madeTogether, inArray(decisions.action, [action, ...REVERSIBLE_ACTIONS]), eq(decisions.reversed, false)))
      .returning();
    if (all.length === 0) throw new RequestError('already_decided');

    const shared = { ...notesOf(notes, 'reverse'), moderatorId, caseId, action: 'reverse', sellerTold: true } as const;
    let reversalId = '';
    for (const undone of all) {
      const reversal = await undo(tx, undone, { ...namedTargetOf(undone), ...shared });
      if (undone.id === id) reversalId = reversal.id;
    }
    if (row) await endTurn(tx, { ...row, answered: row.answered && all.every(({ answer }) => answer === null) });
    return theRow((await readLog(tx, eq(decisions.id, reversalId), { limit: 1 })).items);
  });
