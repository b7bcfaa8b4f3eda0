import type { Warning } from '../moderation/reporting';
import type { PayMethod } from './payMethods';

export const ORDER_STEPS = ['placed', 'confirmed', 'shipped', 'delivered', 'received'] as const;
export const ORDER_STATUSES = [...ORDER_STEPS, 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const PAY_STATUSES = ['pending', 'paid', 'failed', 'cod_due', 'cod_collected'] as const;
export type PayStatus = (typeof PAY_STATUSES)[number];

export const ORDER_SIDES = ['buyer', 'seller'] as const;
export type OrderSide = (typeof ORDER_SIDES)[number];

type Moves = Record<OrderSide, Partial<Record<OrderStatus, OrderStatus[]>>>;

/** For each side, the statuses that it may set and where from. The app's buttons and the server's guard both read this. */
const MOVES: Moves = {
  seller: { confirmed: ['placed'], shipped: ['confirmed'], delivered: ['shipped'], cancelled: ['placed', 'confirmed', 'shipped'] },
  buyer: { received: ['delivered'], cancelled: ['placed'] },
};

/** The steps of a seller who is in doubt or has gone are only their word: the buyer says how the order ends. */
const MOVES_IN_DOUBT: Moves = {
  seller: { cancelled: MOVES.seller.cancelled },
  buyer: { received: ['shipped', 'delivered'], cancelled: ['placed', 'confirmed', 'shipped', 'delivered'] },
};

interface Progress {
  status: OrderStatus;
  payMethod: PayMethod;
  payStatus: PayStatus;
}

interface SellerStanding {
  shopSuspended?: boolean;
  shopClosed?: boolean;
  warning?: Warning | null;
}

/** Any doubt frees the buyer, but only a suspension stops the seller. */
const isInDoubt = ({ shopSuspended, shopClosed, warning }: SellerStanding, side: OrderSide) =>
  shopSuspended || (side === 'buyer' && (shopClosed || warning));

export const awaitsPayment = ({ status, payMethod, payStatus }: Progress): boolean =>
  status === 'placed' && payMethod !== 'cod' && payStatus !== 'paid';

export const mayEverSet = (side: OrderSide, status: OrderStatus): boolean => status in MOVES[side];

/** An unpaid mobile money order can only be cancelled. */
export const nextStatuses = (order: Progress & SellerStanding, side: OrderSide): OrderStatus[] => {
  const moves = (isInDoubt(order, side) ? MOVES_IN_DOUBT : MOVES)[side];
  return ORDER_STATUSES.filter(next => moves[next]?.includes(order.status) && (next === 'cancelled' || !awaitsPayment(order)));
};

/** Cancelled on its way, as when it is refused at the door. */
export const wasNotDelivered = ({ status, history }: { status: OrderStatus; history: { status: OrderStatus }[] }): boolean =>
  status === 'cancelled' && history.at(-2)?.status === 'shipped';

/** Short enough to read out on a call. */
export const ORDER_NUMBER_LENGTH = 6;
export const orderNumber = (orderId: string): string => orderId.slice(0, ORDER_NUMBER_LENGTH);
