import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHOWS_PREVIEW, useListingPreview } from '../hooks/listings/useListingPreview';
import { ListingPreview } from '../screens/listings/ListingPreview';
import { COVERED } from './ScreenSlot';

/** Shows a tapped card's preview over the screens. The preview's frame stays mounted, so that even the first tap draws it quickly. */
export function WithListingPreview({ children }: { children: ReactNode }) {
  const { card } = useListingPreview();
  if (!SHOWS_PREVIEW) return children;
  return (
    <>
      <View style={[styles.screens, card && COVERED]}>{children}</View>
      <View aria-hidden style={card ? StyleSheet.absoluteFill : styles.unused}>
        <ListingPreview />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 }, unused: { display: 'none' } });
