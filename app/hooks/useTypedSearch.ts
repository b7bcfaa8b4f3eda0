import { useState } from 'react';
import { useDebouncedCallback } from './useDebouncedCallback';

/** What is in a search box, and `q`, which follows it once the typing pauses. */
export function useTypedSearch() {
  const [typed, setTyped] = useState('');
  const [q, setQ] = useState('');
  const searchSoon = useDebouncedCallback(setQ);

  function type(text: string) {
    setTyped(text);
    searchSoon(text);
  }
  return { typed, type, q: q.trim() || undefined };
}
