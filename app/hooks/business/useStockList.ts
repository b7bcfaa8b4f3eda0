import { useState } from 'react';
import { useApiInfiniteQuery } from '../../queries/useApiInfiniteQuery';
import { useDebouncedCallback } from '../useDebouncedCallback';

/** The seller's published listings, narrowed by what they type. */
export function useStockList(state?: 'live') {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  const searchSoon = useDebouncedCallback(setQ);
  const pages = useApiInfiniteQuery('GET /me/stock', { query: { q: q.trim() || undefined, state }, keepPrevious: true, staleTime: 0 });

  function type(text: string) {
    setTyped(text);
    searchSoon(text);
  }
  return { pages, typed, type };
}
