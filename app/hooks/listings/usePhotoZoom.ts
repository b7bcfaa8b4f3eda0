import type { Photo } from '@marketplace/contract/api/media';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const WHOLE = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;
const STEP = 2.25;
const SWIPE_DISTANCE = 60;

/** Zooming and panning of a photo that fills the window. It needs reanimated, so only a deferred part may import it. */
export function usePhotoZoom(photo: Photo, onSwipe: (direction: 1 | -1) => void) {
  const { width, height } = useWindowDimensions();
  const view = useSharedValue(WHOLE);
  const fit = Math.min(width / photo.width, height / photo.height);
  const [shownWidth, shownHeight] = [photo.width * fit, photo.height * fit];

  useEffect(() => view.set(WHOLE), [view, photo.key]);

  /** Keeps the photo's edges from coming inside the window's. */
  const bounded = (scale: number, x: number, y: number) => {
    'worklet';
    const spareX = Math.max(0, (shownWidth * scale - width) / 2);
    const spareY = Math.max(0, (shownHeight * scale - height) / 2);
    return { scale, x: clamp(x, -spareX, spareX), y: clamp(y, -spareY, spareY) };
  };

  /** The point under the fingers stays under them. */
  const zoomed = (factor: number, atX: number, atY: number) => {
    'worklet';
    const { scale, x, y } = view.get();
    const next = clamp(scale * factor, 1, MAX_SCALE);
    const [fromCentreX, fromCentreY] = [atX - width / 2, atY - height / 2];
    return bounded(next, fromCentreX - ((fromCentreX - x) * next) / scale, fromCentreY - ((fromCentreY - y) * next) / scale);
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => view.set(zoomed(scaleChange, focalX, focalY)));
  const wasPinched = useSharedValue(false);
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => wasPinched.set(false))
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const { scale, x, y } = view.get();
      if (numberOfPointers > 1) wasPinched.set(true);
      view.set(bounded(scale, x + changeX, y + changeY));
    })
    .onEnd(({ translationX }) => {
      const isSwipe = view.get().scale === 1 && !wasPinched.get() && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 3)
    .onEnd(({ x, y }) => view.set(withTiming(view.get().scale > 1 ? WHOLE : zoomed(STEP, x, y))));

  const style = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const zoomBy = (factor: number) => () => view.set(withTiming(zoomed(factor, width / 2, height / 2)));

  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), style, zoomIn: zoomBy(STEP), zoomOut: zoomBy(1 / STEP) };
}
