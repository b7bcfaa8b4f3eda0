import type { Order } from '@marketplace/contract/api/orders';
import { awaitsPayment, nextStatuses, type OrderStatus } from '@marketplace/contract/orders/orderStates';
import { useState } from 'react';
import { useMoveOrderMutation } from '../../queries/orders';

export function useOrderMoves(order: Order) {
  const [isAskingToCancel, setAskingToCancel] = useState(false);
  const params = { id: order.id };
  const moving = useMoveOrderMutation({ onSettled: () => setAskingToCancel(false) });
  const next = nextStatuses(order, order.side);

  return {
    advance: next.find(status => status !== 'cancelled' && status !== 'placed'),
    canCancel: next.includes('cancelled'),
    isUnpaid: awaitsPayment(order),
    isMoving: moving.isPending,
    move: (status: OrderStatus) => moving.mutate({ params, body: { status, version: order.version } }),
    isAskingToCancel,
    setAskingToCancel,
  };
}
