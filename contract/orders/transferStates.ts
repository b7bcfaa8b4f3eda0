import type { OrderSide, OrderStatus } from './orderStates';

/**
 * A transfer is money that one party holds for another, and sends outside the app. It is `held` or `disputed` until the order shows
 * whose it is, then `due`, then `sent`. The payee then says that it was `received`, or is `missing`.
 */
export const TRANSFER_STATES = ['held', 'disputed', 'due', 'sent', 'missing', 'received'] as const;
export type TransferState = (typeof TRANSFER_STATES)[number];

/** The states that a person can set. */
export const TRANSFER_MOVES = ['due', 'sent', 'missing', 'received'] as const;
export type TransferMove = (typeof TRANSFER_MOVES)[number];

/** The site holds mobile money, and the seller cash. */
export const SENDERS = ['site', 'seller'] as const;
export type Sender = (typeof SENDERS)[number];

interface Standing {
  sender: Sender;
  payee: OrderSide;
  state: TransferState;
}

/** For sender and payee, the states that each may set and where from. Back to `due` undoes a slip. */
const MOVES: Record<'sender' | 'payee', Partial<Record<TransferMove, TransferState[]>>> = {
  sender: { sent: ['due', 'missing'], due: ['sent', 'missing'] },
  payee: { received: ['sent', 'missing'], missing: ['sent', 'received'] },
};

/** The app's buttons and the server's guard both read this. `party` is `site` for a moderator. */
export function mayMoveTransfer(transfer: Standing, party: Sender | OrderSide, to: TransferMove, orderStatus: OrderStatus): boolean {
  const { sender, payee, state } = transfer;
  // A seller may hand cash back and never say so.
  if (party === payee && sender === 'seller' && state === 'due') return to === 'received';
  // Moderators settle a dispute for the seller by paying, once there is a delivery to pay for.
  if (party === sender && state === 'disputed') return to === 'sent' && orderStatus === 'delivered';
  const moves = party === sender ? MOVES.sender : party === payee ? MOVES.payee : {};
  return moves[to]?.includes(state) ?? false;
}

export const isUndecided = ({ state }: Pick<Standing, 'state'>): boolean => state === 'held' || state === 'disputed';

export const isRefundDue = ({ payee, state }: Standing): boolean => payee === 'buyer' && (state === 'due' || state === 'missing');
