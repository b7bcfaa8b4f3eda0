import { useState } from 'react';
import { usePages } from '../api/usePages';
import { useAfterTyping } from '../browse/useAfterTyping';

/** The seller's published listings, narrowed by what they type. */
export function useStockList(state?: 'live') {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  const searchSoon = useAfterTyping(setQ);
  const pages = usePages('GET /me/stock', { query: { q: q.trim() || undefined, state }, keepPrevious: true, staleTime: 0 });

  function type(text: string) {
    setTyped(text);
    searchSoon(text);
  }
  return { pages, typed, type };
}
