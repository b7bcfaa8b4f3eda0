// On iOS a Modal is a view controller. UIKit ignores a request to present or dismiss one while another is moving, and React Native
// does not notice, which leaves an invisible layer over the screen. So here an overlay is a plain view, drawn at the root.
import { FiberProvider, useContextBridge } from 'its-fine';
import { useEffect, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { Animated, Keyboard, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { LatePropsContext } from '../../contexts/lateProps';
import type { OverlayProps } from './overlayProps';

const FADE_MS = 200;

// In the order of opening, so that the latest is on top.
const useLayers = create<{ layers: [id: string, content: ReactNode][] }>(() => ({ layers: [] }));

export function Overlay({ children }: OverlayProps) {
  const id = useId();
  const Contexts = useContextBridge();
  // eslint-disable-next-line react-hooks/static-components -- The bridge is memoised.
  const content = <Contexts>{children}</Contexts>;

  useLayoutEffect(() => useLayers.setState(({ layers }) => ({ layers: [...new Map(layers).set(id, content)] })));
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => useLayers.setState(({ layers }) => ({ layers: layers.filter(([other]) => other !== id) }));
  }, [id]);
  return null;
}

function Layer({ isTop, children }: { isTop: boolean; children: ReactNode }) {
  const [fade] = useState(() => ({ opacity: new Animated.Value(0) }));
  useEffect(() => Animated.timing(fade.opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: true }).start(), [fade]);
  return (
    <Animated.View accessibilityViewIsModal={isTop} style={[StyleSheet.absoluteFill, fade]}>
      {children}
    </Animated.View>
  );
}

export function OverlayHost({ children }: { children: ReactNode }) {
  const { layers } = useLayers();
  return (
    <FiberProvider>
      {children}
      <LatePropsContext value>
        {layers.map(([id, content], index) => (
          <Layer key={id} isTop={index === layers.length - 1}>
            {content}
          </Layer>
        ))}
      </LatePropsContext>
    </FiberProvider>
  );
}
