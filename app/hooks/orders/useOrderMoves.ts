import type { Order } from '@marketplace/contract/api/orders';
import { awaitsPayment, nextStatuses, type OrderStatus } from '@marketplace/contract/orderStates';
import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { replyKey } from '../../services/api/queries';
import { useWrite } from '../api/useWrite';

export function useOrderMoves(order: Order) {
  const { queryClient, refresh } = useServices();
  const [isAskingToCancel, setAskingToCancel] = useState(false);
  const params = { id: order.id };
  const moving = useWrite('PATCH /orders/:id/status', {
    refreshes: ['/orders', '/listings'],
    onSuccess: moved => queryClient.setQueryData(replyKey('GET /orders/:id', { params }), moved),
    onError: () => void refresh(['/orders']),
    onSettled: () => setAskingToCancel(false),
  });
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
