import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GLANCES, useGlance } from '../hooks/browse/useGlance';
import { ItemGlance } from '../screens/item/ItemGlance';
import { COVERED } from './ScreenSlot';

/** Lays the glance at a tapped card over the screens. Its frame stays mounted, so that the first tap finds it ready. */
export function WithGlance({ children }: { children: ReactNode }) {
  const { card } = useGlance();
  if (!GLANCES) return children;
  return (
    <>
      <View style={[styles.screens, card && COVERED]}>{children}</View>
      <View aria-hidden style={card ? StyleSheet.absoluteFill : styles.unused}>
        <ItemGlance />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 }, unused: { display: 'none' } });
