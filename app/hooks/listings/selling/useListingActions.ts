import { isPublicState } from '@marketplace/contract/listings/listingStates';
import { useMutation } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useDuplicateMutation } from '../../../queries/ownListings';
import { log } from '../../../utils/log';
import { useShareLink } from '../../contact/useShareLink';
import { useGo } from '../../useGo';
import { useLatest } from '../../useLatest';
import { useWords } from '../../useWords';
import { useDraftSync } from './useDraftSync';
import type { OwnListingEntry } from './useMyListingsScreen';
import { useSoldMarking } from './useSoldMarking';

export type ListingAction = 'edit' | 'duplicate' | 'share' | 'markSold' | 'relist';
export type ActOnListing = (action: ListingAction | 'open' | 'delete', entry: OwnListingEntry) => void;

/** What a seller can do to a line of My listings. The swipe and the buttons both show this list. */
export function actionsFor({ state, listing }: OwnListingEntry, isSuspended: boolean): ListingAction[] {
  if (state === 'removed') return [];
  // A draft, or a listing of a suspended shop, can only be edited, since buyers cannot see it.
  if (!listing || isSuspended) return ['edit'];
  if (!isPublicState(state)) return ['edit', 'duplicate'];
  if (state === 'live') return ['edit', 'duplicate', 'share', 'markSold'];
  // With no stock left there is nothing to put back: the seller edits the quantity.
  return listing.stock > 0 ? ['edit', 'duplicate', 'share', 'relist'] : ['edit', 'duplicate', 'share'];
}

export const feelSwipe = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(log.warn);

export function useListingActions() {
  const draftSync = useDraftSync();
  const go = useGo();
  const { language } = useWords();
  const { shareListing } = useShareLink();
  const [toDelete, setToDelete] = useState<OwnListingEntry>();

  const { markSold, relist } = useSoldMarking();
  const duplicate = useDuplicateMutation({ onSuccess: ({ id }) => go.to('EditListing', { id }) });
  const deletion = useMutation({ mutationFn: draftSync.remove, onSuccess: () => setToDelete(undefined) });

  function open({ id, state }: OwnListingEntry) {
    if (state === 'removed') go.to('Decisions');
    else if (isPublicState(state)) go.to('Listing', { ref: id });
    else go.to('EditListing', { id });
  }

  function askToDelete(item: OwnListingEntry | undefined) {
    deletion.reset();
    setToDelete(item);
  }

  const act: ActOnListing = useLatest((action, entry) => {
    const params = { id: entry.id };
    const actions = {
      open: () => open(entry),
      edit: () => go.to('EditListing', params),
      duplicate: () => duplicate.isPending || duplicate.mutate({ params, body: { language } }),
      share: () => entry.listing && shareListing(entry.listing),
      markSold: () => markSold.mutate({ params }),
      relist: () => relist.mutate({ params }),
      delete: () => askToDelete(entry),
    };
    void actions[action]();
  });

  return { act, toDelete, askToDelete, deletion };
}
