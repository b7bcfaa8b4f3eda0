import { useImperativeHandle, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import type { SlidesProps } from './photoSlidesProps';

/** The browser's own snapping scroll: see docs/adr/carousel-on-the-website.md. */
export function PhotoSlides({ photos, current, size, renderSlide, onMove, onReach, ref }: SlidesProps) {
  const scroller = useRef<ScrollView>(null);
  // At once: on its way, an animated scroll would report the photo that it is leaving.
  useImperativeHandle(ref, () => ({ scrollTo: ({ index }) => scroller.current?.scrollTo({ x: index * size.width, animated: false }) }));

  // A closing viewer gives the focus back to the photo that opened it, and the browser would scroll back there.
  const focusCurrent = () => (scroller.current?.getScrollableNode() as HTMLElement).querySelector<HTMLElement>('[tabindex="0"]')?.focus();

  return (
    <ScrollView
      ref={scroller}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        onMove();
        onReach(Math.round(nativeEvent.contentOffset.x / size.width));
      }}
      style={size}
    >
      {photos.map((photo, index) => (
        <View key={index} onFocus={index === current ? undefined : focusCurrent}>
          {renderSlide(photo, index)}
        </View>
      ))}
    </ScrollView>
  );
}
