import type { Photo } from '@marketplace/contract/api/media';
import { mdiClose } from '@mdi/js';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '../../components/ui/Overlay';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { SPACE } from '../../utils/theme';
import { deferredPart } from '../deferred';
import { OverPhotoButton, PhotoSteps } from './PhotoSteps';
import { WholePhoto } from './WholePhoto';

const ZoomablePhoto = deferredPart(() => import('./ZoomablePhoto'), 'ZoomablePhoto');

interface Props {
  photos: Photo[];
  current: number;
  onStep: (index: number) => void;
  onClose: () => void;
}

/** One photo on the whole screen: pinch or double-tap to zoom, swipe for the next, and buttons for the same. It shows before the code that zooms has come. */
export function PhotoViewer({ photos, current, onStep, onClose }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const photo = photos[current]!;
  const label = t('listings.photo', { number: current + 1, total: photos.length });
  const picture = <WholePhoto photo={photo} size="full" held="medium" label={label} />;
  const clearOfBars = { marginTop: top, marginBottom: bottom };

  return (
    <Overlay label={label} onClose={onClose}>
      <View style={styles.backdrop} onAccessibilityEscape={onClose}>
        <ZoomablePhoto photo={photo} onSwipe={direction => photos[current + direction] && onStep(current + direction)} fallback={picture}>
          {picture}
        </ZoomablePhoto>
        <View style={[styles.controls, clearOfBars]}>
          <OverPhotoButton icon={mdiClose} label={t('common.close')} onPress={onClose} style={styles.close} />
          <PhotoSteps current={current} total={photos.length} onStep={onStep} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(colours => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colours.photoBackdrop },
  controls: { flex: 1, pointerEvents: 'box-none' },
  close: { margin: SPACE.xs },
}));
