import { fold } from '@marketplace/contract/text';
import { useCallback } from 'react';
import { usePersonalValue } from '../usePersonalValue';

const MAX_SEARCHES = 8;

export function useRecentSearches() {
  const [stored, remember] = usePersonalValue<string[]>('recentSearches');
  const add = useCallback(
    (query: string | undefined) => {
      if (query) remember([query, ...(stored ?? []).filter(other => fold(other) !== fold(query))].slice(0, MAX_SEARCHES));
    },
    [stored, remember]
  );
  return { recent: stored ?? [], add, forget: () => remember([]) };
}
