import { useQuery } from '@tanstack/react-query';
import { useContext, useState } from 'react';
import { ScreenPlaceContext } from '../../../contexts/screenPlace';
import { workingCopyKey } from '../../../queries/ownListings';
import { findDraft } from '../../../services/listings/draftSync';
import { useDraftSync, useDraftStore } from './useDraftSync';

/** Keeps a draft or listing up to date while its screen is in front. In the shape that `QueryView` takes. */
export function useOpenedDraft(id: string | undefined) {
  const draftSync = useDraftSync();
  const { focused } = useContext(ScreenPlaceContext);
  const loaded = useDraftStore(state => state.loaded);
  const foundId = useDraftStore(state => (id ? findDraft(state.drafts, id)?.id : undefined));

  // A draft that loses its link to a listing, after a conflict or a deletion on another device, stays on screen.
  const [shownId, setShownId] = useState(foundId);
  if (foundId && foundId !== shownId) setShownId(foundId);
  const data = useDraftStore(state => (shownId && state.drafts[shownId] ? shownId : undefined));
  const listingId = useDraftStore(state => (data && state.drafts[data]?.listing?.id) ?? id);

  // The reply goes to the draft store, not the query cache.
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey: [...workingCopyKey(listingId), { hasEnded: shownId !== data }],
    queryFn: () => draftSync.open(data ?? id ?? '').then(() => null),
    enabled: focused && loaded && id !== undefined,
    staleTime: 0,
    gcTime: 0,
    retry: false,
  });
  return { data, error: data ? undefined : error, isPaused, isFetching, refetch };
}
