import { mdiAlertCircle, mdiCloudUploadOutline, mdiDragHorizontal } from '@mdi/js';
import { Platform, Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '../../../../components/ui/AppText';
import { Icon } from '../../../../components/ui/Icon';
import { Spinner } from '../../../../components/ui/Spinner';
import { Touchable } from '../../../../components/ui/Touchable';
import type { DraftPhoto } from '../../../../domain/listings/draftTypes';
import { useDraftStore } from '../../../../hooks/listings/selling/useDraftSync';
import { themedStyles } from '../../../../hooks/useTheme';
import { useWords } from '../../../../hooks/useWords';
import { RADIUS, SHADOW, SPACE } from '../../../../utils/theme';
import { DraftPicture } from './DraftPicture';

const TILE = 88;
const HANDLE = 36;

/** Keeps a browser from scrolling under a finger that drags. */
export const DRAGGABLE = Platform.select({ web: { touchAction: 'none', cursor: 'grab', userSelect: 'none' } as unknown as ViewStyle });

interface Props {
  photo: DraftPhoto;
  index: number;
  isLifted: boolean;
  onDrag: () => void;
  onOpen: () => void;
}

export function PhotoTile({ photo, index, isLifted, onDrag, onOpen }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const share = useDraftStore(({ uploads }) => uploads[photo.id]);
  const status = photo.refusal ? 'refused' : photo.uploaded ? undefined : share === undefined ? 'waiting' : 'sending';
  const name = [
    t('selling.photos.numbered', { number: index + 1 }),
    index === 0 && t('selling.photos.cover'),
    status && t(`selling.photos.${status}`),
  ];
  const sent = { width: `${Math.round((share ?? 0) * 100)}%` } as const;

  return (
    <View style={[styles.tile, isLifted && styles.lifted]}>
      <Touchable aria-label={name.filter(Boolean).join(', ')} onPress={onOpen} onLongPress={onDrag} style={styles.picture}>
        <DraftPicture photo={photo} size="thumb" style={StyleSheet.absoluteFill} />
        {status && (
          <View style={styles.veil}>
            <Icon path={status === 'refused' ? mdiAlertCircle : mdiCloudUploadOutline} colour="onPhoto" />
            {status === 'sending' && (
              <View style={styles.track}>
                <View style={[styles.sent, sent]} />
              </View>
            )}
          </View>
        )}
        {index === 0 && !status && (
          <AppText variant="tag" colour="onPrimary" centred style={styles.cover}>
            {t('selling.photos.cover')}
          </AppText>
        )}
      </Touchable>
      {/* The keyboard and screen readers reorder with the buttons of the photo's sheet. */}
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`photo-handle-${index + 1}`}
        hitSlop={SPACE.sm}
        onPressIn={onDrag}
        style={[styles.handle, DRAGGABLE]}
      >
        <Icon path={mdiDragHorizontal} colour="muted" />
      </Pressable>
    </View>
  );
}

export function PreparingTile() {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles.preparing]}>
      <Spinner />
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  tile: { minWidth: TILE, marginRight: SPACE.sm, borderRadius: RADIUS.md, overflow: 'hidden', backgroundColor: colours.sunken },
  lifted: { boxShadow: SHADOW.floating, opacity: 0.9 },
  preparing: { height: TILE + HANDLE, alignItems: 'center', justifyContent: 'center' },
  picture: { height: TILE, justifyContent: 'flex-end' },
  veil: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, backgroundColor: colours.scrim },
  track: { width: '70%', height: 4, borderRadius: RADIUS.sm, overflow: 'hidden', backgroundColor: colours.outline },
  sent: { height: '100%', backgroundColor: colours.onPhoto },
  cover: { paddingHorizontal: SPACE.xs, paddingVertical: SPACE.xxs, backgroundColor: colours.primary },
  handle: { height: HANDLE, alignItems: 'center', justifyContent: 'center' },
}));
