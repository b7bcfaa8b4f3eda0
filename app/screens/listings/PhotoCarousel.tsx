import type { Photo } from '@marketplace/contract/api/media';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../components/ui/Touchable';
import { usePalette } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { PhotoSlides } from './PhotoSlides';
import type { SlidesHandle } from './photoSlidesProps';
import { PhotoSteps } from './PhotoSteps';
import { PhotoViewer } from './PhotoViewer';
import { WholePhoto } from './WholePhoto';

interface Props {
  photos: Photo[];
  width: number;
  height: number;
  /** As it was drawn before the carousel came. */
  firstPhoto: ReactNode;
}

export function PhotoCarousel({ photos, width, height, firstPhoto }: Props) {
  const { t } = useWords();
  const slides = useRef<SlidesHandle>(null);
  const [reached, setReached] = useState(0);
  const [hasMoved, setMoved] = useState(false);
  const [isEnlarged, setEnlarged] = useState(false);
  const total = photos.length;
  const current = Math.min(reached, total - 1);
  const size = { width, height };
  // Until it moves, the plain photo beneath shows through.
  const ground = { backgroundColor: usePalette()[hasMoved ? 'sunken' : 'transparent'] };

  function show(index: number) {
    setMoved(true);
    setReached(index);
    slides.current?.scrollTo({ index, animated: !isEnlarged });
  }

  const slide = (photo: Photo, index: number) => (
    <Touchable
      aria-label={t('listings.enlarge', { number: index + 1, total })}
      aria-hidden={index !== current}
      tabIndex={index === current ? 0 : -1}
      onPress={() => setEnlarged(true)}
      undimmed
      style={size}
    >
      {/* Data is dear: only the neighbours of the photo in view are downloaded. */}
      {index === 0 ? firstPhoto : Math.abs(index - current) <= 1 && <WholePhoto photo={photo} size="medium" />}
    </Touchable>
  );

  return (
    <View style={[size, ground]}>
      <PhotoSlides
        ref={slides}
        photos={photos}
        current={current}
        size={size}
        renderSlide={slide}
        onMove={() => setMoved(true)}
        onReach={setReached}
      />
      <PhotoSteps current={current} total={total} onStep={show} />
      {isEnlarged && <PhotoViewer photos={photos} current={current} onStep={show} onClose={() => setEnlarged(false)} />}
    </View>
  );
}
