import type { Sent } from '@marketplace/contract/api/index';
import { LIMITS } from '@marketplace/contract/limits';
import { useState } from 'react';
import { showToast } from '../../contexts/toasts';
import { useOwnListingIdsLookup } from '../../queries/upkeep';
import { useLatest } from '../useLatest';
import { useWords } from '../useWords';

export type Selection = ReturnType<typeof useSelection>;

/** The listings ticked in My listings. They stay ticked from one search to the next. */
export function useSelection(filter: Sent<'GET /me/listings/ids', 'query'>) {
  const { t } = useWords();
  const [ticked, setTicked] = useState<string[]>();
  const lookup = useOwnListingIdsLookup();
  const ids = ticked ?? [];

  function add(more: string[], hasMore = false) {
    const max = LIMITS.listingsChangedAtOnce;
    if (hasMore || new Set([...ids, ...more]).size > max) showToast({ text: t('upkeep.selection.full', { max }) });
    setTicked(current => current && [...new Set([...current, ...more])].slice(0, max));
  }

  return {
    ids,
    isOn: ticked !== undefined,
    start: () => setTicked([]),
    stop: () => setTicked(undefined),
    toggle: useLatest((id: string) => (ids.includes(id) ? setTicked(ids.filter(other => other !== id)) : add([id]))),
    /** All that the list would show if it were scrolled to its end. */
    addAll: () => lookup.mutate(filter, { onSuccess: found => add(found.ids, found.hasMore) }),
    isAddingAll: lookup.isPending,
  };
}
