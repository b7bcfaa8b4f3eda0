import { useQuery } from '@tanstack/react-query';
import { useContext, useState } from 'react';
import { ScreenPlaceContext } from '../../contexts/screenPlace';
import { findDraft } from '../../services/drafts/desk';
import { useDesk, useShelf } from './useDesk';

/** Keeps a draft or listing up to date while its screen is in front. In the shape that `QueryView` takes. */
export function useOpenedDraft(id: string | undefined) {
  const desk = useDesk();
  const { focused } = useContext(ScreenPlaceContext);
  const loaded = useShelf(state => state.loaded);
  const foundId = useShelf(state => (id ? findDraft(state.drafts, id)?.id : undefined));

  // A draft that is set apart from its listing, after a conflict or a deletion elsewhere, stays on screen.
  const [shownId, setShownId] = useState(foundId);
  if (foundId && foundId !== shownId) setShownId(foundId);
  const data = useShelf(state => (shownId && state.drafts[shownId] ? shownId : undefined));
  const listingId = useShelf(state => (data && state.drafts[data]?.listing?.id) ?? id);

  // The desk keeps the reply. Under the listing's path, the query runs again when a sale, a promotion or a moderator changes it.
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey: [`/listings/${listingId}/draft`, { hasEnded: shownId !== data }],
    queryFn: () => desk.open(data ?? id ?? '').then(() => null),
    enabled: focused && loaded && id !== undefined,
    staleTime: 0,
    gcTime: 0,
    retry: false,
  });
  return { data, error: data ? undefined : error, isPaused, isFetching, refetch };
}
