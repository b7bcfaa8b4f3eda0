import type { Parsed, Reply } from '@marketplace/contract/api/index';
import type { Listing } from '@marketplace/contract/api/listings';
import { eq } from 'drizzle-orm';
import { transaction, type Context } from '../core/context';
import { found, RequestError, refuseStale } from '../core/errors';
import { listings } from '../db/tables/listings';
import type { DecisionRow } from '../db/tables/reports';
import { changeListing, lockListing, stateAfter, type LockedListing } from '../listings/listingRows';
import { presentRevision, selectListingViews } from '../listings/listingViews';
import { publishRevision } from '../listings/publishing';
import { notify } from '../notices/notify';
import { warnBuyers } from './buyerWarnings';
import { endTurn, lockCaseOf, refuseOwnShop } from './caseRows';
import { correctCategory } from './categoryCorrection';
import { namedListing } from './evidence';
import { groundsOf, logDecision, type LogEntry } from './log';
import { lockUnflagged } from './review';
import { removeListing } from './sanctions';
import { tellSeller } from './sellerDecisions';

type Decision = Parsed<'POST /moderation/listings/:id/decision', 'body'>;

const asSubmitted = async (ctx: Context, id: string): Promise<Listing> =>
  presentRevision(found((await selectListingViews(ctx, listings.submittedVersion).where(eq(listings.id, id)))[0]));

async function lockPending(ctx: Context, moderatorId: string, id: string, version: number): Promise<LockedListing> {
  const locked = await lockListing(ctx, id);
  const submittedVersion = found(locked.listing.submittedVersion);
  refuseOwnShop(locked.shop, moderatorId);
  if (locked.listing.state !== 'pending' || locked.listing.withdrawnAt || locked.shop.suspendedAt) throw new RequestError('wrong_state');
  refuseStale(version, submittedVersion);
  return locked;
}

const tellState = (ctx: Context, { listing: { id, state, modNote }, shop }: LockedListing, title: string) =>
  notify(ctx, shop.ownerId, { type: 'listing.state', id, title, state, modNote });

/** A removal with no report. It has a case all the same, for the seller's answer. */
async function reject(ctx: Context, moderatorId: string, id: string, { version, ...written }: Decision): Promise<Listing> {
  const submitted = await asSubmitted(ctx, id);
  const target = namedListing(submitted, submitted);
  // A case is always locked before its listing.
  const row = await lockCaseOf(ctx, target, 'other');
  const locked = await lockPending(ctx, moderatorId, id, version);
  const grounds = await groundsOf(written, 'remove', locked.shop);
  await removeListing(ctx, locked, row.id, grounds.message);
  const entry = { ...target, ...grounds, moderatorId, version, caseId: row.id, sellerTold: true };
  const decision = await logDecision(ctx, { ...entry, action: 'remove', formerState: 'pending' });
  await tellSeller(ctx, locked.shop, decision, 'removed');
  await warnBuyers(ctx, locked.shop, decision);
  await endTurn(ctx, { ...row, reason: grounds.reason ?? row.reason });
  return { ...(await asSubmitted(ctx, id)), modNote: grounds.message };
}

export const decideListing = (ctx: Context, moderatorId: string, id: string, sent: Decision): Promise<Listing> =>
  transaction(ctx, async tx => {
    const { decision: action, category } = sent;
    if (action === 'reject') return reject(tx, moderatorId, id, sent);
    let locked = await lockPending(tx, moderatorId, id, sent.version);
    if (action === 'approve' && category) locked = await correctCategory(tx, moderatorId, locked, category);

    const version = found(locked.listing.submittedVersion);
    const grounds = await groundsOf(sent, action, locked.shop);
    const changed =
      action === 'approve'
        ? await publishRevision(tx, locked, version)
        : await changeListing(tx, locked, { state: stateAfter(locked.listing, 'needs_fix'), modNote: grounds.message });
    const decided = await asSubmitted(tx, id);
    await logDecision(tx, { ...namedListing(decided, decided), ...grounds, moderatorId, action, version });
    await tellState(tx, changed, decided.title);
    return { ...decided, modNote: changed.listing.modNote };
  });

export const approveTogether = (
  ctx: Context,
  moderatorId: string,
  { items }: Parsed<'POST /moderation/approvals', 'body'>
): Promise<Reply<'POST /moderation/approvals'>> =>
  transaction(ctx, async tx => {
    const seen = new Map(items.map(({ id, version }) => [id, version]));
    const approved: string[] = [];
    for (const { id, version } of await lockUnflagged(tx, moderatorId, [...seen.keys()])) {
      if (version !== seen.get(id)) continue;
      await decideListing(tx, moderatorId, id, { decision: 'approve', version });
      approved.push(id);
    }
    return { approved, skipped: [...seen.keys()].filter(id => !approved.includes(id)) };
  });

/** Takes an approval back: the listing is hidden, and waits to be decided again. */
export async function returnToQueue(ctx: Context, entry: LogEntry): Promise<DecisionRow> {
  const locked = await lockListing(ctx, entry.targetId);
  const set = {
    state: stateAfter(locked.listing, 'take_back'),
    modNote: entry.message,
    queuedAt: locked.listing.submittedAt ?? new Date(),
  };
  await tellState(ctx, await changeListing(ctx, locked, set), entry.title);
  return logDecision(ctx, { ...entry, action: 'take_back' });
}
