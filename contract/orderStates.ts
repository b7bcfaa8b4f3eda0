import type { PayMethod } from './payMethods';

export const ORDER_STEPS = ['placed', 'confirmed', 'shipped', 'delivered', 'received'] as const;
export const ORDER_STATUSES = [...ORDER_STEPS, 'cancelled'] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const PAY_STATUSES = ['pending', 'paid', 'failed', 'cod_due', 'cod_collected'] as const;
export type PayStatus = (typeof PAY_STATUSES)[number];

export const ORDER_SIDES = ['buyer', 'seller'] as const;
export type OrderSide = (typeof ORDER_SIDES)[number];

/** For each side, the statuses that it may set and where from. The app's buttons and the server's guard both read this. */
const MOVES: Record<OrderSide, Partial<Record<OrderStatus, OrderStatus[]>>> = {
  seller: { confirmed: ['placed'], shipped: ['confirmed'], delivered: ['shipped'], cancelled: ['placed', 'confirmed'] },
  buyer: { received: ['delivered'], cancelled: ['placed'] },
};

interface Progress {
  status: OrderStatus;
  payMethod: PayMethod;
  payStatus: PayStatus;
}

export const awaitsPayment = ({ status, payMethod, payStatus }: Progress): boolean =>
  status === 'placed' && payMethod !== 'cod' && payStatus !== 'paid';

export const mayEverSet = (side: OrderSide, status: OrderStatus): boolean => status in MOVES[side];

/** An unpaid mobile money order can only be cancelled. */
export const nextStatuses = (order: Progress, side: OrderSide): OrderStatus[] =>
  ORDER_STATUSES.filter(next => MOVES[side][next]?.includes(order.status) && (next === 'cancelled' || !awaitsPayment(order)));

/** Short enough to read out on a call. */
export const orderNumber = (orderId: string): string => orderId.slice(0, 6);
