import type { Listing } from '@marketplace/contract/api/listings';
import { LISTING_STATES, type ListingState } from '@marketplace/contract/listings/listingStates';
import type { Currency } from '@marketplace/contract/money';
import { holdsWords } from '@marketplace/contract/text';
import { useMemo } from 'react';
import type { Draft, DraftPhoto } from '../../../domain/listings/draftTypes';
import { useOwnListingsQuery } from '../../../queries/ownListings';
import { findDraft } from '../../../services/listings/draftSync';
import { isBlank, isSynced, readForm } from '../../../services/listings/form';
import { useScreenParams } from '../../useGo';
import { useTypedSearch } from '../../useTypedSearch';
import { useDraftStore } from './useDraftSync';

/** A line of My listings: a listing on the server, or a draft that is ahead of it on this device. */
export interface OwnListingEntry {
  id: string;
  state: ListingState;
  title: string;
  priceMinor: number | null;
  currency: Currency;
  cover?: DraftPhoto;
  changedAt: string | number;
  listing?: Listing;
  /** Absent for a draft that the server does not have yet. */
  listingId?: string;
  mark?: 'onDevice' | 'conflict' | 'unsubmitted';
}

const CHIP_ORDER: ListingState[] = ['live', 'pending', 'needs_fix', 'draft', 'sold', 'removed'];

function entryOfDraft(draft: Draft): OwnListingEntry {
  const { id, form, editedAt, conflict } = draft;
  const { priceMinor, currency } = readForm(form).fields;
  const mark = conflict ? 'conflict' : isSynced(draft) ? undefined : 'onDevice';
  return {
    id,
    listingId: draft.listing?.id,
    state: 'draft',
    title: form.title.trim(),
    priceMinor,
    currency,
    cover: form.photos[0],
    changedAt: editedAt,
    mark,
  };
}

function entryOfListing(listing: Listing, draft: Draft | undefined): OwnListingEntry {
  const {
    id,
    state,
    title,
    priceMinor,
    currency,
    photos: [photo],
    updatedAt,
  } = listing;
  const cover = photo && { id: photo.key, width: photo.width, height: photo.height, onDevice: false, uploaded: photo };
  const hasChanges = state !== 'draft' && (listing.hasUnsubmittedChanges || (draft && !isSynced(draft)));
  const mark = draft?.conflict ? 'conflict' : hasChanges ? 'unsubmitted' : undefined;
  return { id, listingId: id, state, title, priceMinor, currency, cover, changedAt: updatedAt, listing, mark };
}

export function useMyListingsScreen() {
  const [params, setParams] = useScreenParams('MyListings');
  const state = LISTING_STATES.find(known => known === params.state);
  const { q, ...search } = useTypedSearch();
  const pages = useOwnListingsQuery({ state, q });
  const drafts = useDraftStore(draftStore => draftStore.drafts);

  const { items, unknownToServer } = useMemo(() => {
    const listed = (draft: Draft) => pages.items.some(listing => listing.id === draft.listing?.id);
    const unpublished = Object.values(drafts).filter(
      draft => (draft.listing?.state ?? 'draft') === 'draft' && draft.queued !== 'deletion' && !isBlank(draft)
    );
    const ahead = unpublished
      .filter(draft => !isSynced(draft) || (pages.isPaused && !listed(draft)))
      .sort((a, b) => b.editedAt - a.editedAt);
    const shownAhead = !state || state === 'draft' ? ahead.filter(({ form }) => holdsWords(form.title, q ?? '')) : [];
    const fromServer = pages.items.filter(
      listing =>
        (!state || listing.state === state) && !(listing.state === 'draft' && ahead.some(draft => draft.listing?.id === listing.id))
    );
    return {
      items: [...shownAhead.map(entryOfDraft), ...fromServer.map(listing => entryOfListing(listing, findDraft(drafts, listing.id)))],
      unknownToServer: unpublished.filter(draft => !draft.listing).length,
    };
  }, [drafts, pages.items, pages.isPaused, state, q]);

  const counts = pages.firstPage && { ...pages.firstPage.counts, draft: pages.firstPage.counts.draft + unknownToServer };
  return {
    state,
    q,
    search,
    choose: (chosen: ListingState | undefined) => setParams({ state: chosen }),
    // The counts of the list shown before stay on the chips while another loads; its rows do not.
    pages: { ...pages, items, data: pages.isPlaceholderData ? undefined : pages.data },
    total: counts && Object.values(counts).reduce((sum, count) => sum + count),
    chips: CHIP_ORDER.filter(one => one !== 'removed' || counts?.removed || state === one).map(one => ({
      state: one,
      count: counts?.[one],
    })),
  };
}
