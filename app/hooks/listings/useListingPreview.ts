import type { ListingCard } from '@marketplace/contract/api/listings';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { afterNextFrame } from '../../utils/afterNextFrame';

/** Only the website needs the preview: the phone app responds to a tap at once by sliding the screen in. */
export const SHOWS_PREVIEW = Platform.OS === 'web';

export const useListingPreview = create<{ card?: ListingCard }>(() => ({}));

/** A slow phone's browser needs several frames to change screens, so the card's photo and price are shown first, as a preview. */
export function previewThenOpen(card: ListingCard, open: () => void): void {
  if (!SHOWS_PREVIEW) return open();
  useListingPreview.setState({ card });
  afterNextFrame(() => {
    useListingPreview.setState({ card: undefined });
    open();
  });
}
