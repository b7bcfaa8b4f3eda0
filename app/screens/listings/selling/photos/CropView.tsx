import { useContext, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Chip, ChipRow } from '../../../../components/ui/Chip';
import { Column } from '../../../../components/ui/Layout';
import { ScrollLockContext } from '../../../../contexts/scrollLock';
import type { DraftPhoto } from '../../../../domain/listings/draftTypes';
import {
  centredFrame,
  draggedFrame,
  WHOLE_PICTURE,
  type CropFrame,
  type FrameGrip,
  type Size,
} from '../../../../domain/media/photoGeometry';
import { themedStyles } from '../../../../hooks/useTheme';
import { useWords } from '../../../../hooks/useWords';
import { RADIUS, TOUCH_TARGET } from '../../../../utils/theme';
import { DraftPicture } from './DraftPicture';
import { DRAGGABLE } from './PhotoTile';

const STAGE_HEIGHT = 340;
const SHAPES = [
  ['square', 1],
  ['portrait', 4 / 5],
  ['landscape', 4 / 3],
] as const;
const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
] as const;

interface Props {
  photo: DraftPhoto;
  frame: CropFrame;
  onChange: (frame: CropFrame) => void;
}

/** A frame to drag over the photo. The shapes below it serve the keyboard and screen readers too. */
export function CropView({ photo, frame, onChange }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const [stageWidth, setStageWidth] = useState(0);
  const scale = Math.max(0, Math.min((stageWidth - TOUCH_TARGET) / photo.width, (STAGE_HEIGHT - TOUCH_TARGET) / photo.height));
  const shown = { width: photo.width * scale, height: photo.height * scale };
  const at = {
    left: frame.left * shown.width,
    right: frame.right * shown.width,
    top: frame.top * shown.height,
    bottom: frame.bottom * shown.height,
  };
  const box = { left: at.left, top: at.top, width: at.right - at.left, height: at.bottom - at.top };
  const shade = {
    borderLeftWidth: at.left,
    borderTopWidth: at.top,
    borderRightWidth: shown.width - at.right,
    borderBottomWidth: shown.height - at.bottom,
  };
  const withMargin = { width: shown.width + TOUCH_TARGET, height: shown.height + TOUCH_TARGET };
  const dragging = { frame, shown, onChange };

  return (
    <Column gap="xs">
      <View style={styles.stage} onLayout={event => setStageWidth(event.nativeEvent.layout.width)}>
        <View aria-hidden style={withMargin}>
          <View style={[styles.picture, shown]}>
            <DraftPicture photo={photo} size="medium" style={StyleSheet.absoluteFill} />
            <View style={[styles.shade, shade]} />
            <Grip {...dragging} grip="whole" style={[styles.frame, box]} />
          </View>
          {CORNERS.map(corner => {
            const place = { left: at[corner[0]], top: at[corner[1]] };
            return (
              <Grip {...dragging} key={corner.join()} grip={corner} testID={`crop-${corner.join('-')}`} style={[styles.corner, place]}>
                <View style={styles.knob} />
              </Grip>
            );
          })}
        </View>
      </View>
      <AppText variant="small" colour="muted">
        {t('selling.photos.cropHint')}
      </AppText>
      <ChipRow>
        <Chip label={t('selling.photos.shape.whole')} onPress={() => onChange(WHOLE_PICTURE)} />
        {SHAPES.map(([name, ratio]) => (
          <Chip key={name} label={t(`selling.photos.shape.${name}`)} onPress={() => onChange(centredFrame(ratio, photo))} />
        ))}
      </ChipRow>
    </Column>
  );
}

function Grip({ grip, frame, shown, onChange, style, ...props }: Omit<Props, 'photo'> & ViewProps & { grip: FrameGrip; shown: Size }) {
  const start = useRef({ frame, x: 0, y: 0 });
  const lockScroll = useContext(ScrollLockContext);
  useEffect(() => () => lockScroll(false), [lockScroll]);

  function begin({ nativeEvent }: GestureResponderEvent) {
    start.current = { frame, x: nativeEvent.pageX, y: nativeEvent.pageY };
    // iOS's scroll view yields to no responder inside it. Android's does, when told so by `true`.
    lockScroll(Platform.OS === 'ios');
    return true;
  }
  function follow({ nativeEvent }: GestureResponderEvent) {
    const from = start.current;
    onChange(draggedFrame(from.frame, grip, (nativeEvent.pageX - from.x) / shown.width, (nativeEvent.pageY - from.y) / shown.height));
  }

  return (
    <View
      {...props}
      style={[style, DRAGGABLE]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={follow}
      onResponderRelease={() => lockScroll(false)}
      onResponderTerminate={() => lockScroll(false)}
    />
  );
}

const useStyles = themedStyles(colours => ({
  stage: {
    height: STAGE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    backgroundColor: colours.photoBackdrop,
  },
  picture: { margin: TOUCH_TARGET / 2 },
  shade: { ...StyleSheet.absoluteFill, borderColor: colours.scrim },
  frame: { position: 'absolute', borderWidth: 2, borderColor: colours.onPhoto },
  corner: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  knob: { width: 18, height: 18, borderRadius: RADIUS.round, backgroundColor: colours.onPhoto },
}));
