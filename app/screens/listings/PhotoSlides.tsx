import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import type { SlidesProps } from './photoSlidesProps';

const DRAG_FROM = 10;

const leaveVerticalScrolling = (gesture: CarouselPanGesture) => void gesture.activeOffsetX([-DRAG_FROM, DRAG_FROM]);

export function PhotoSlides({ photos, size, renderSlide, onMove, onReach, ref }: SlidesProps) {
  const carousel = useRef<CarouselRef>(null);
  useImperativeHandle(ref, () => ({ scrollTo: place => carousel.current?.scrollTo(place) }));
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <Carousel
        ref={carousel}
        data={photos}
        loop={false}
        scrollEnabled={photos.length > 1}
        itemSize={size.width}
        style={size}
        renderItem={({ item, index }) => renderSlide(item, index)}
        onConfigurePanGesture={leaveVerticalScrolling}
        onScrollStart={onMove}
        onSnapToItem={onReach}
      />
    </GestureHandlerRootView>
  );
}
