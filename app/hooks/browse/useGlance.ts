import type { ListingCard } from '@marketplace/contract/api/listings';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { afterNextFrame } from '../../utils/afterNextFrame';

/** The phone app answers a tap by sliding the screen in. */
export const GLANCES = Platform.OS === 'web';

export const useGlance = create<{ card?: ListingCard }>(() => ({}));

/** Changing screens takes a slow phone's browser several frames, so a tap is first answered with what its card holds. */
export function glanceThenOpen(card: ListingCard, open: () => void): void {
  if (!GLANCES) return open();
  useGlance.setState({ card });
  afterNextFrame(() => {
    useGlance.setState({ card: undefined });
    open();
  });
}
