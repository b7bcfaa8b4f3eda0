import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useAcceptBuyerMutation, useRefuseBuyerMutation, useRefusedBuyerQuery } from '../../queries/refusedBuyers';
import { useWords } from '../useWords';

export function useAcceptBuyer(id: string) {
  const { t } = useWords();
  const accepting = useAcceptBuyerMutation({ onSuccess: () => showToast({ text: t('orders.refusal.accepted') }) });
  return { accept: () => accepting.mutate({ params: { id } }), isAccepting: accepting.isPending };
}

/** Refusing cancels orders, which accepting again does not bring back, so it asks first. */
export function useBuyerRefusal(id: string) {
  const { t } = useWords();
  const [isAsking, setAsking] = useState(false);
  const { data } = useRefusedBuyerQuery(id);
  const refusing = useRefuseBuyerMutation({
    onSuccess: () => showToast({ text: t('orders.refusal.refused') }),
    onSettled: () => setAsking(false),
  });
  return {
    isRefused: Boolean(data?.items.length),
    isAsking,
    setAsking,
    isRefusing: refusing.isPending,
    refuse: () => refusing.mutate({ params: { id } }),
  };
}
