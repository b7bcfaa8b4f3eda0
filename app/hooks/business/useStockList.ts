import { useState } from 'react';
import { useStockQuery } from '../../queries/stock';
import { useDebouncedCallback } from '../useDebouncedCallback';

/** The seller's published listings, narrowed by what they type. */
export function useStockList(state?: 'live') {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  const searchSoon = useDebouncedCallback(setQ);
  const pages = useStockQuery({ q: q.trim() || undefined, state });

  function type(text: string) {
    setTyped(text);
    searchSoon(text);
  }
  return { pages, typed, type };
}
