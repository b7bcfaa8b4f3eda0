import type { Order } from '@marketplace/contract/api/orders';
import { awaitsPayment, nextStatuses, type OrderStatus } from '@marketplace/contract/orders/orderStates';
import { useState } from 'react';
import { useServices } from '../../contexts/services';
import { useApiMutation } from '../../queries/useApiMutation';
import { replyKey } from '../../services/api/queries';

export function useOrderMoves(order: Order) {
  const { queryClient, refresh } = useServices();
  const [isAskingToCancel, setAskingToCancel] = useState(false);
  const params = { id: order.id };
  const moving = useApiMutation('PATCH /orders/:id/status', {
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
