import type { Photo } from '@marketplace/contract/api/media';
import { mdiClose, mdiMagnifyMinusOutline, mdiMagnifyPlusOutline } from '@mdi/js';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../components/Layout';
import { usePhotoZoom } from '../../hooks/browse/usePhotoZoom';
import { themedStyles } from '../../hooks/useTheme';
import { useWords } from '../../hooks/useWords';
import { OverPhotoButton, PhotoSteps } from './PhotoSteps';
import { WholePhoto } from './WholePhoto';

interface Props {
  photos: Photo[];
  current: number;
  onStep: (index: number) => void;
  onClose: () => void;
}

/** One photo on the whole screen: pinch or double-tap to zoom, swipe for the next, and buttons for the same. */
export function PhotoViewer({ photos, current, onStep, onClose }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const photo = photos[current]!;
  const zoom = usePhotoZoom(photo, direction => photos[current + direction] && onStep(current + direction));
  const label = t('browse.item.photo', { number: current + 1, total: photos.length });
  const clearOfBars = { marginTop: top, marginBottom: bottom };

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose} aria-label={label}>
      <GestureHandlerRootView style={styles.backdrop}>
        <GestureDetector gesture={zoom.gesture}>
          <View collapsable={false} style={StyleSheet.absoluteFill}>
            <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>
              <WholePhoto photo={photo} size="full" held="medium" label={label} />
            </Animated.View>
          </View>
        </GestureDetector>
        <View style={[styles.controls, clearOfBars]} onAccessibilityEscape={onClose}>
          <Row gap="none" padding="xs" style={styles.bar}>
            <OverPhotoButton icon={mdiClose} label={t('common.close')} onPress={onClose} style={styles.close} />
            <OverPhotoButton icon={mdiMagnifyMinusOutline} label={t('browse.item.zoomOut')} onPress={zoom.zoomOut} />
            <OverPhotoButton icon={mdiMagnifyPlusOutline} label={t('browse.item.zoomIn')} onPress={zoom.zoomIn} />
          </Row>
          <PhotoSteps current={current} total={photos.length} onStep={onStep} />
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(colours => ({
  backdrop: { flex: 1, overflow: 'hidden', backgroundColor: colours.photoBackdrop },
  controls: { flex: 1, pointerEvents: 'box-none' },
  bar: { pointerEvents: 'box-none' },
  close: { marginRight: 'auto' },
}));
