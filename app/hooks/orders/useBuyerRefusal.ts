import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useApiMutation } from '../../queries/useApiMutation';
import { useApiQuery } from '../../queries/useApiQuery';
import { useWords } from '../useWords';

const REFUSED_BUYERS = '/me/refused-buyers';

export function useAcceptBuyer(id: string) {
  const { t } = useWords();
  const accepting = useApiMutation('DELETE /me/refused-buyers/:id', {
    refreshes: [REFUSED_BUYERS],
    onSuccess: () => showToast({ text: t('orders.refusal.accepted') }),
  });
  return { accept: () => accepting.mutate({ params: { id } }), isAccepting: accepting.isPending };
}

/** Refusing cancels orders, which accepting again does not bring back, so it asks first. */
export function useBuyerRefusal(id: string) {
  const { t } = useWords();
  const [isAsking, setAsking] = useState(false);
  const { data } = useApiQuery('GET /me/refused-buyers', { query: { id } });
  const refusing = useApiMutation('PUT /me/refused-buyers/:id', {
    refreshes: [REFUSED_BUYERS, '/orders', '/listings'],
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
