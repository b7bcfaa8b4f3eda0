import type { LoggedDecision, Notes } from '@marketplace/contract/api/moderation';
import { isReversible, REVERSIBLE_ACTIONS } from '@marketplace/contract/moderation/reporting';
import { and, eq, inArray, or } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { found, RequestError } from '../core/errors';
import { theRow } from '../db/database';
import { decisions, type DecisionRow } from '../db/tables/reports';
import { lockListing } from '../listings/listingRows';
import { reinstateAccount } from './accountSuspensions';
import { warnBuyers } from './buyerWarnings';
import { endTurn, lockCase, refuseOwnShop } from './caseRows';
import { namedTargetOf, subjectOf } from './evidence';
import { logDecision, notesOf, readLog, type LogEntry } from './log';
import { reinstateShop, restoreListing } from './sanctions';
import { tellSeller } from './sellerDecisions';

async function undo(ctx: Context, undone: DecisionRow, entry: LogEntry): Promise<DecisionRow> {
  if (!undone.shopId) return reinstateAccount(ctx, undone, entry);
  const { shop } = await subjectOf(ctx, { targetType: 'shop', targetId: undone.shopId });
  refuseOwnShop(shop, entry.moderatorId);
  const { formerState } = undone;
  const state = formerState ? await restoreListing(ctx, await lockListing(ctx, undone.targetId), formerState) : undefined;
  if (!formerState) await reinstateShop(ctx, shop.id);
  const reversal = await logDecision(ctx, entry);
  await tellSeller(ctx, shop, reversal, state);
  await warnBuyers(ctx, shop, undone);
  return reversal;
}

/** Suspensions that were made together are undone together. */
export const reverseDecision = (ctx: Context, moderatorId: string, id: string, notes: Notes): Promise<LoggedDecision> =>
  transaction(ctx, async tx => {
    const { action, caseId, causeId } = found((await tx.db.select().from(decisions).where(eq(decisions.id, id)))[0]);
    if (!isReversible(action)) throw new RequestError('wrong_state');
    const row = caseId && (await lockCase(tx, caseId));
    const madeTogether = or(eq(decisions.id, causeId ?? id), eq(decisions.causeId, causeId ?? id));
    const all = await tx.db
      .update(decisions)
      .set({ reversed: true })
      .where(and(madeTogether, inArray(decisions.action, REVERSIBLE_ACTIONS), eq(decisions.reversed, false)))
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
