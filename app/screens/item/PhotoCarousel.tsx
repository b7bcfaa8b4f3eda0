import type { Photo } from '@marketplace/contract/api/media';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { usePalette } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { PhotoSteps } from './PhotoSteps';
import { PhotoViewer } from './PhotoViewer';
import { WholePhoto } from './WholePhoto';

const DRAG_FROM = 10;

function leaveVerticalScrolling(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-DRAG_FROM, DRAG_FROM]);
  gesture.config.touchAction = 'pan-y';
}

interface Props {
  photos: Photo[];
  width: number;
  height: number;
  /** As it was drawn before the carousel came. */
  firstPhoto: ReactNode;
}

export function PhotoCarousel({ photos, width, height, firstPhoto }: Props) {
  const { t } = useWords();
  const carousel = useRef<CarouselRef>(null);
  const [reached, setReached] = useState(0);
  const [hasMoved, setMoved] = useState(false);
  const [isEnlarged, setEnlarged] = useState(false);
  // A mouse drag ends in a click, which must not open the viewer.
  const wasDragged = useRef(false);
  const total = photos.length;
  const current = Math.min(reached, total - 1);
  const size = { width, height };
  // Until it moves, the plain photo beneath shows through.
  const ground = { backgroundColor: usePalette()[hasMoved ? 'sunken' : 'transparent'] };

  function show(index: number) {
    setMoved(true);
    setReached(index);
    carousel.current?.scrollTo({ index, animated: !isEnlarged });
  }

  const slide = (photo: Photo, index: number) => (
    <Pressable
      role="button"
      aria-label={t('browse.item.enlarge', { number: index + 1, total })}
      aria-hidden={index !== current}
      tabIndex={index === current ? 0 : -1}
      onPressIn={() => (wasDragged.current = false)}
      onPress={() => wasDragged.current || setEnlarged(true)}
      style={size}
    >
      {/* Data is dear: only the neighbours of the photo in view are downloaded. */}
      {index === 0 ? firstPhoto : Math.abs(index - current) <= 1 && <WholePhoto photo={photo} size="medium" />}
    </Pressable>
  );

  return (
    <View style={[size, ground]}>
      <GestureHandlerRootView style={StyleSheet.absoluteFill}>
        <Carousel
          ref={carousel}
          data={photos}
          loop={false}
          scrollEnabled={total > 1}
          itemSize={width}
          style={size}
          renderItem={({ item, index }) => slide(item, index)}
          onConfigurePanGesture={leaveVerticalScrolling}
          onScrollStart={() => {
            wasDragged.current = true;
            setMoved(true);
          }}
          onSnapToItem={setReached}
        />
      </GestureHandlerRootView>
      <PhotoSteps current={current} total={total} onStep={show} />
      {isEnlarged && <PhotoViewer photos={photos} current={current} onStep={show} onClose={() => setEnlarged(false)} />}
    </View>
  );
}
