import type { Photo } from '@marketplace/contract/api/media';
import { mdiMagnifyMinusOutline, mdiMagnifyPlusOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Row } from '../../components/ui/Layout';
import { usePhotoZoom } from '../../hooks/listings/usePhotoZoom';
import { useWords } from '../../hooks/useWords';
import { OverPhotoButton } from './PhotoSteps';

interface Props {
  photo: Photo;
  onSwipe: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** The viewer's gestures and zoom buttons, around its picture. */
export function ZoomablePhoto({ photo, onSwipe, children }: Props) {
  const { t } = useWords();
  const { top } = useSafeAreaInsets();
  const zoom = usePhotoZoom(photo, onSwipe);
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <Row gap="none" padding="xs" style={[styles.buttons, { top }]}>
        <OverPhotoButton icon={mdiMagnifyMinusOutline} label={t('listings.zoomOut')} repeats onPress={zoom.zoomOut} />
        <OverPhotoButton icon={mdiMagnifyPlusOutline} label={t('listings.zoomIn')} repeats onPress={zoom.zoomIn} />
      </Row>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ buttons: { position: 'absolute', right: 0 } });
