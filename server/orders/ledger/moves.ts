import type { Parsed } from '@marketplace/contract/api/index';
import type { Transfer } from '@marketplace/contract/api/transfers';
import { ORDER_SIDES, type OrderSide } from '@marketplace/contract/orders/orderStates';
import { isUndecided, mayMoveTransfer, type Sender, type TransferMove } from '@marketplace/contract/orders/transferStates';
import { and, eq, inArray, isNull, notInArray } from 'drizzle-orm';
import type { Context } from '../../core/context';
import { found, RequestError } from '../../core/errors';
import { charges, orders, transfers } from '../../db/tables/orders';
import { notify } from '../../notices/notify';
import { announceOrder, lockOrder, sideIn, summarise, type LockedOrder } from '../orderRows';
import { cancelOrders } from '../progress';
import { entriesWhere, PAYEE, STATE } from './entries';
import { ledgerEntry, transfersOf, transfersSeenBy } from './views';

interface Move {
  userId: string;
  party: Sender | OrderSide;
  to: TransferMove;
  reference?: string | null;
}

/** After a lost reply. Whatever the payee has since said of a transfer stands. */
const isRepeat = (transfer: Transfer, { to, reference }: Move): boolean =>
  to === 'sent' ? ['sent', 'received'].includes(transfer.state) && transfer.reference === (reference || null) : to === transfer.state;

async function moveTransfer(ctx: Context, locked: LockedOrder, transfer: Transfer, move: Move): Promise<void> {
  const { userId, party, to } = move;
  const { orderId, sender, payee, amountMinor, currency } = transfer;
  if (party !== (to === 'sent' || to === 'due' ? sender : payee)) throw new RequestError('forbidden');
  if (isRepeat(transfer, move)) return;
  if (!mayMoveTransfer(transfer, party, to, locked.order.status)) throw new RequestError('wrong_state');

  const chargeReference = sender === 'site' ? transfer.id : null;
  const isSameMoney = chargeReference ? eq(transfers.chargeReference, chargeReference) : isNull(transfers.chargeReference);
  const isItsRecord = and(eq(transfers.orderId, orderId), isSameMoney, isNull(transfers.voidedAt));
  await ctx.db
    .update(transfers)
    .set(to === 'sent' || to === 'due' ? { voidedAt: new Date() } : { state: to })
    .where(isItsRecord);
  if (to === 'sent' || (to === 'received' && transfer.state === 'due')) {
    const reference = (to === 'sent' && move.reference) || null;
    await ctx.db.insert(transfers).values({ orderId, chargeReference, payee, amountMinor, reference, state: to, recordedBy: userId });
  }

  if (to === 'sent' || (to === 'missing' && sender === 'seller')) {
    const summary = { ...(await summarise(ctx, locked.order)), amountMinor, currency };
    await notify(ctx, locked.people[to === 'sent' ? payee : 'seller'], { type: 'order.transfer', orderId, state: to, summary });
  }
  await announceOrder(ctx, locked);
}

export async function moveOwnTransfer(
  ctx: Context,
  userId: string,
  { id, transferId }: Parsed<'PATCH /orders/:id/transfers/:transferId', 'params'>,
  { state, reference }: Parsed<'PATCH /orders/:id/transfers/:transferId', 'body'>
): Promise<void> {
  const locked = await lockOrder(ctx, id);
  const party = sideIn(locked, userId);
  const transfer = found(transfersSeenBy(party, await transfersOf(ctx, locked.order)).find(one => one.id === transferId));
  await moveTransfer(ctx, locked, transfer, { userId, party, to: state, reference });
}

/** The entry as it stands once its order is locked, and the order's other transfers. */
async function lockEntry(ctx: Context, id: string) {
  const locked = await lockOrder(ctx, (await ledgerEntry(ctx, id)).orderId);
  const all = await transfersOf(ctx, locked.order);
  return { locked, all, entry: found(all.find(transfer => transfer.id === id)) };
}

/** Deciding whose money it is needs someone with no part in the order. Recording what is already due does not. */
function refuseOwnDecision({ people }: LockedOrder, moderatorId: string): void {
  if (ORDER_SIDES.some(side => people[side] === moderatorId)) throw new RequestError('forbidden');
}

export async function recordTransfer(
  ctx: Context,
  moderatorId: string,
  id: string,
  body: Parsed<'PUT /moderation/ledger/:id/transfer', 'body'>
) {
  const { locked, entry } = await lockEntry(ctx, id);
  if (entry.payee !== body.payee) throw new RequestError('stale_version');
  if (entry.state === 'disputed') refuseOwnDecision(locked, moderatorId);
  await moveTransfer(ctx, locked, entry, { userId: moderatorId, party: 'site', to: 'sent', reference: body.reference });
}

export async function undoTransfer(ctx: Context, moderatorId: string, id: string): Promise<void> {
  const { locked, all, entry } = await lockEntry(ctx, id);
  if (!entry.sentAt) return;
  // Once the seller has passed it back to the buyer, undoing it would have the site refund the buyer too.
  if (entry.payee === 'seller' && all.some(({ sender, sentAt }) => sender === 'seller' && sentAt)) throw new RequestError('wrong_state');
  await moveTransfer(ctx, locked, entry, { userId: moderatorId, party: 'site', to: 'due' });
}

/** The way out for a paid order that its seller never ends, or that a moderator finds for the buyer. */
export async function refundEntry(ctx: Context, moderatorId: string, id: string): Promise<void> {
  const { locked, entry } = await lockEntry(ctx, id);
  if (entry.payee === 'buyer') return;
  if (!isUndecided(entry)) throw new RequestError('wrong_state');
  refuseOwnDecision(locked, moderatorId);
  await cancelOrders(ctx, eq(orders.id, entry.orderId), ORDER_SIDES);
}

/** A seller who deletes their account is still owed their money, so each payment not yet sent to them keeps their number. */
export async function keepPayoutNumber(ctx: Context, shopId: string, sellerPhone: string): Promise<void> {
  const unsent = await entriesWhere(ctx, and(eq(orders.shopId, shopId), eq(PAYEE, 'seller'), notInArray(STATE, ['sent', 'received'])));
  const references = unsent.map(({ id }) => id);
  await ctx.db.update(charges).set({ sellerPhone }).where(inArray(charges.reference, references));
}
