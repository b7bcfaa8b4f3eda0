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
    // The end of its draft closes the editor too, and is not the seller leaving.
    return () => void (isHere.current &&= !(id in store.getState().drafts));
  }, [focused, id, store]);
  return () => isHere.current;
}
