import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SHOWS_PREVIEW, useListingPreview } from '../hooks/listings/useListingPreview';
import { ListingPreview } from '../screens/listings/ListingPreview';
import { COVERED } from './ScreenSlot';

/** Lays the preview at a tapped card over the screens. Its frame stays mounted, so that the first tap finds it ready. */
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
