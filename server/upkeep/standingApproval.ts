import { CHANGES } from '@marketplace/contract/changes';
import { LIMITS } from '@marketplace/contract/limits';
import { isWithinBound, offerOf } from '@marketplace/contract/listings/priceEdits';
import { and, eq, gt, inArray, isNull, not, type SQL } from 'drizzle-orm';
import { announce } from '../core/changes';
import type { Context } from '../core/context';
import { RequestError } from '../core/errors';
import { readSetting, writeSetting } from '../db/storedSettings';
import { users } from '../db/tables/accounts';
import { listings } from '../db/tables/listings';
import { IS_UNFLAGGED } from '../screening/flags';
import { IS_UP_TO_DATE } from '../screening/progress';
import { screenNow } from '../screening/screener';
import { approveEach, approvePriceEdit, selectPriceEdits, type PriceEditRow } from './priceEdits';

/** Its approvals are logged under the moderator who set it, so it lapses when they stop being one. */
export async function standingApprovalOf({ db }: Context) {
  const rule = await readSetting(db, 'standingApproval');
  if (!rule) return undefined;
  const isStillModerator = and(eq(users.id, rule.moderatorId), eq(users.role, 'moderator'), isNull(users.suspensionId));
  return (await db.$count(users, isStillModerator)) ? rule : undefined;
}

export async function setStandingApproval(ctx: Context, moderatorId: string, percent: number | null): Promise<void> {
  await writeSetting(ctx.db, 'standingApproval', percent ? { percent, moderatorId } : null);
  await announce(ctx, CHANGES.moderation());
}

/** The bound counts from what a person last approved, or small steps could take a price anywhere. */
const lastReviewed = ({ reviewedOffer, published }: PriceEditRow) => reviewedOffer ?? offerOf(published);

/** Approves the waiting price edits that the rule covers. It is woken by each submission, and follows the checks for flags. */
export async function applyStandingApproval(ctx: Context, stopping?: AbortSignal): Promise<void> {
  for (let after: string | undefined = ''; after !== undefined && !stopping?.aborted;) {
    const rule = await standingApprovalOf(ctx);
    if (!rule) return;
    const edits: PriceEditRow[] = await selectPriceEdits(ctx, rule.moderatorId, gt(listings.id, after))
      .orderBy(listings.id)
      .limit(LIMITS.listingsChangedAtOnce);
    await approveCovered(ctx, rule, edits);
    after = edits.at(-1)?.id;
  }
}

async function approveCovered(
  ctx: Context,
  { moderatorId, percent }: { moderatorId: string; percent: number },
  edits: PriceEditRow[]
): Promise<void> {
  const isInBound = (edit: PriceEditRow) => isWithinBound(lastReviewed(edit), edit.submitted, percent);
  const candidates = edits.filter(isInBound).map(({ id }) => id);
  if (candidates.length === 0) return;
  const idsWhere = async (within: Context, ids: string[], condition: SQL) =>
    (await selectPriceEdits(within, moderatorId, and(inArray(listings.id, ids), condition))).map(({ id }) => id);

  for (const id of await idsWhere(ctx, candidates, not(IS_UP_TO_DATE))) await screenNow(ctx, id);
  await approveEach(ctx, moderatorId, await idsWhere(ctx, candidates, IS_UNFLAGGED), async (tx, edit) => {
    // Again, now that it is locked: it may have been edited or reported meanwhile.
    if (!isInBound(edit) || (await idsWhere(tx, [edit.id], IS_UNFLAGGED)).length === 0) throw new RequestError('wrong_state');
    await approvePriceEdit(tx, moderatorId, edit, 'standing_approval');
    await tx.db
      .update(listings)
      .set({ reviewedOffer: lastReviewed(edit) })
      .where(eq(listings.id, edit.id));
  });
}
