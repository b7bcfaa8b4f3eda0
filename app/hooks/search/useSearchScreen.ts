import { useEffect, useEffectEvent, useRef } from 'react';
import { useOpenCard } from '../listings/useOpenCard';
import { useResults } from './useResults';

export function useSearchScreen() {
  const results = useResults();
  const openCard = useOpenCard();
  const { referenced } = results;

  // A reference from a message opens its listing, once: Back must stay on the results.
  const opened = useRef<string>(undefined);
  const open = useEffectEvent(() => referenced && openCard(referenced));
  useEffect(() => {
    if (referenced?.id !== opened.current) open();
    opened.current = referenced?.id;
  }, [referenced?.id]);

  return results;
}
