import type { ListingCard } from '@marketplace/contract/api/listings';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { afterNextFrame } from '../../utils/afterNextFrame';

/** The phone app answers a tap by sliding the screen in. */
export const SHOWS_PREVIEW = Platform.OS === 'web';

export const useListingPreview = create<{ card?: ListingCard }>(() => ({}));

/** Changing screens takes a slow phone's browser several frames, so a tap is first answered with what its card holds. */
export function previewThenOpen(card: ListingCard, open: () => void): void {
  if (!SHOWS_PREVIEW) return open();
  useListingPreview.setState({ card });
  afterNextFrame(() => {
    useListingPreview.setState({ card: undefined });
    open();
  });
}
