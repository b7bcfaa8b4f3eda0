import { isPublicState } from '@marketplace/contract/listings/listingStates';
import { mdiCheckCircleOutline, mdiContentCopy, mdiPencilOutline, mdiRestore, mdiShareVariantOutline } from '@mdi/js';
import { useMutation } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useDuplicateMutation } from '../../../queries/ownListings';
import { log } from '../../../utils/log';
import { useShareLink } from '../../contact/useShareLink';
import { useIsSuspended } from '../../moderation/reports/useIsSuspended';
import { useGo } from '../../useGo';
import { useWords } from '../../useWords';
import { useDraftSync } from './useDraftSync';
import type { OwnListingEntry } from './useMyListingsScreen';
import { useSoldMarking } from './useSoldMarking';

export interface ListingAction {
  name: 'edit' | 'duplicate' | 'share' | 'markSold' | 'relist';
  icon: string;
  run: () => void;
}

export type ListingActions = ReturnType<typeof useListingActions>;

export const feelSwipe = (): void => void impactAsync(ImpactFeedbackStyle.Light).catch(log.warn);

/** What a seller can do to a line of My listings. The swipe and the buttons both show this list. */
export function useListingActions() {
  const draftSync = useDraftSync();
  const go = useGo();
  const { language } = useWords();
  const { shareListing } = useShareLink();
  const isSuspended = useIsSuspended();
  const [toDelete, setToDelete] = useState<OwnListingEntry>();

  const { markSold, relist } = useSoldMarking();
  const duplicate = useDuplicateMutation({ onSuccess: ({ id }) => go.to('EditListing', { id }) });
  const deletion = useMutation({ mutationFn: draftSync.remove, onSuccess: () => setToDelete(undefined) });

  function actionsFor({ id, state, listing }: OwnListingEntry): ListingAction[] {
    if (state === 'removed') return [];
    const params = { id };
    const edit: ListingAction = { name: 'edit', icon: mdiPencilOutline, run: () => go.to('EditListing', params) };
    // A draft, or a listing of a suspended shop, can only be edited, since buyers cannot see it.
    if (!listing || isSuspended) return [edit];
    const copy: ListingAction = {
      name: 'duplicate',
      icon: mdiContentCopy,
      run: () => duplicate.isPending || duplicate.mutate({ params, body: { language } }),
    };
    if (!isPublicState(state)) return [edit, copy];
    const share: ListingAction = { name: 'share', icon: mdiShareVariantOutline, run: () => shareListing(listing) };
    if (state === 'live')
      return [edit, copy, share, { name: 'markSold', icon: mdiCheckCircleOutline, run: () => markSold.mutate({ params }) }];
    // With no stock left there is nothing to put back: the seller edits the quantity.
    return [
      edit,
      copy,
      share,
      ...(listing.stock > 0 ? [{ name: 'relist' as const, icon: mdiRestore, run: () => relist.mutate({ params }) }] : []),
    ];
  }

  function open({ id, state }: OwnListingEntry) {
    if (state === 'removed') go.to('Decisions');
    else if (isPublicState(state)) go.to('Listing', { ref: id });
    else go.to('EditListing', { id });
  }

  function askToDelete(item: OwnListingEntry | undefined) {
    deletion.reset();
    setToDelete(item);
  }

  return { actionsFor, open, toDelete, askToDelete, deletion };
}
