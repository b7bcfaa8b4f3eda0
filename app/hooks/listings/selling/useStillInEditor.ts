import { useContext, useEffect, useRef } from 'react';
import { ScreenPlaceContext } from '../../../contexts/screenPlace';
import { useDraftSync } from './useDraftSync';

/** Gives a function that says whether the seller has stayed with this draft, for a slow reply that would take them to another screen. */
export function useStillInEditor(id: string): () => boolean {
  const { store } = useDraftSync();
  const { focused } = useContext(ScreenPlaceContext);
  const isHere = useRef(focused);
  useEffect(() => {
    isHere.current = focused;
    // The editor also unmounts when its draft is submitted or deleted, which does not count as the seller leaving.
    return () => void (isHere.current &&= !(id in store.getState().drafts));
  }, [focused, id, store]);
  return () => isHere.current;
}
