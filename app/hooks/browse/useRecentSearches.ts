import { fold } from '@marketplace/contract/text';
import { useCallback } from 'react';
import { useRemembered } from './useRemembered';

const KEPT = 8;

export function useRecentSearches() {
  const [stored, remember] = useRemembered<string[]>('recentSearches');
  const add = useCallback(
    (query: string | undefined) => {
      if (query) remember([query, ...(stored ?? []).filter(other => fold(other) !== fold(query))].slice(0, KEPT));
    },
    [stored, remember]
  );
  return { recent: stored ?? [], add, forget: () => remember([]) };
}
