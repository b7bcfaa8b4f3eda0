import { useCallback, useContext, useEffect, useState } from 'react';
import { ScreenPlaceContext } from '../../contexts/screenPlace';
import { findDraft } from '../../services/drafts/desk';
import { useOnline } from '../useOnline';
import { useDesk, useShelf } from './useDesk';

/** Brings a draft or listing up to date whenever its screen comes to the front. In the shape that `QueryView` takes. */
export function useOpenedDraft(id: string | undefined) {
  const desk = useDesk();
  const online = useOnline();
  const { focused } = useContext(ScreenPlaceContext);
  const loaded = useShelf(state => state.loaded);
  const foundId = useShelf(state => (id ? findDraft(state.drafts, id)?.id : undefined));
  const [error, setError] = useState<unknown>();

  // A draft that is set apart from its listing, after a conflict or a deletion elsewhere, stays on screen.
  const [shownId, setShownId] = useState(foundId);
  if (foundId && foundId !== shownId) setShownId(foundId);
  const data = useShelf(state => (shownId && state.drafts[shownId] ? shownId : undefined));

  const open = useCallback(() => id && desk.open(id).catch(setError), [desk, id]);
  useEffect(() => void (focused && online && open()), [focused, online, open]);

  function refetch() {
    setError(undefined);
    void open();
  }
  return { data, error: data ? undefined : error, isPaused: loaded && !online, isFetching: false, refetch };
}
