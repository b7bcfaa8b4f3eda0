import { LIMITS } from '@marketplace/contract/limits';
import { t } from 'i18next';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useApproveTogetherMutation, useClaimBatchMutation } from '../../queries/moderation';
import { useQueueFilter } from './useQueueFilter';

/** A grid of unflagged listings. It takes no live updates, so what is approved is what was on the screen. */
export function useBatch() {
  const { category, q } = useQueueFilter();
  const [asideIds, setAsideIds] = useState<string[]>([]);
  const [decidedIds, setDecidedIds] = useState<string[]>([]);
  const claiming = useClaimBatchMutation({ onSuccess: () => setDecidedIds([]) });
  const loadNext = () => claiming.mutate({ body: { category, q, except: asideIds.slice(-LIMITS.pageMax) } });
  const loadFirst = useEffectEvent(loadNext);
  useEffect(() => loadFirst(), []);

  const approving = useApproveTogetherMutation({
    onSuccess({ approved, skipped }) {
      const news = [
        t('moderation.batch.approved', { count: approved.length }),
        skipped.length > 0 && t('moderation.batch.skipped', { count: skipped.length }),
      ];
      showToast({ text: news.filter(Boolean).join(' '), tone: 'success' });
      loadNext();
    },
  });

  const listings = claiming.data?.items.filter(({ id }) => !decidedIds.includes(id));
  const items = (listings ?? []).flatMap(({ id, version }) => (asideIds.includes(id) ? [] : { id, version }));
  return {
    listings,
    error: claiming.error,
    loadNext,
    count: items.length,
    isApproving: approving.isPending,
    approve: () => (items.length ? approving.mutate({ body: { items } }) : loadNext()),
    isAside: (id: string) => asideIds.includes(id),
    toggle: useCallback((id: string) => setAsideIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id])), []),
    drop: useCallback((id: string) => setDecidedIds(ids => [...ids, id]), []),
  };
}
