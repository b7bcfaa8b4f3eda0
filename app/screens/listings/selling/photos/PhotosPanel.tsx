import { LIMITS } from '@marketplace/contract/limits';
import { mdiCameraOutline, mdiImagePlusOutline } from '@mdi/js';
import { useState } from 'react';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FieldFrame } from '../../../../components/forms/FieldFrame';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Callout } from '../../../../components/ui/Callout';
import { Icon } from '../../../../components/ui/Icon';
import { Row } from '../../../../components/ui/Layout';
import { Panel } from '../../../../components/ui/Panel';
import { Touchable } from '../../../../components/ui/Touchable';
import type { DraftPhotosState } from '../../../../hooks/listings/selling/useDraftPhotos';
import { themedStyles } from '../../../../hooks/useTheme';
import { useWords } from '../../../../hooks/useWords';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../../../utils/theme';
import { PhotoSheet } from './PhotoSheet';
import { PhotoTile, PreparingTile } from './PhotoTile';

const max = LIMITS.photosPerListing;
const SOURCES = [
  { source: 'gallery', icon: mdiImagePlusOutline, label: 'selling.photos.add' },
  { source: 'camera', icon: mdiCameraOutline, label: 'selling.photos.take' },
] as const;
// Below this, a sideways move scrolls the strip and an upward one the page.
const DRAG_FROM = 8;

interface Props {
  album: DraftPhotosState;
  error: string | undefined;
  /** Uploads are not getting through. */
  isStalled: boolean;
}

export function PhotosPanel({ album, error, isStalled }: Props) {
  const styles = useStyles();
  const { t } = useWords();
  const { photos, preparing, denied, messages } = album;
  const [openIndex, setOpenIndex] = useState<number>();
  const isEmpty = photos.length + preparing === 0;
  const refusal = photos.find(photo => photo.refusal)?.refusal;

  return (
    <Panel gap="sm">
      {!isEmpty && (
        <GestureHandlerRootView style={styles.strip}>
          <DraggableFlatList
            horizontal
            data={photos}
            keyExtractor={photo => photo.id}
            activationDistance={DRAG_FROM}
            onDragEnd={({ from, to }) => from !== to && album.move(from, to)}
            renderItem={({ item, drag, isActive }) => {
              const index = photos.findIndex(photo => photo.id === item.id);
              return <PhotoTile photo={item} index={index} isLifted={isActive} onDrag={drag} onOpen={() => setOpenIndex(index)} />;
            }}
            ListFooterComponent={
              <Row gap="none">
                {Array.from({ length: preparing }, (_, index) => (
                  <PreparingTile key={index} />
                ))}
              </Row>
            }
          />
        </GestureHandlerRootView>
      )}
      <FieldFrame
        hideLabel
        label={t('selling.field.photos')}
        error={error}
        hint={t(isEmpty ? 'selling.photos.invite' : 'selling.photos.hint', { max, count: photos.length })}
      >
        <Row align="stretch" wrap>
          {SOURCES.map(({ source, icon, label }) => (
            <Touchable
              key={source}
              disabled={album.isFull}
              onPress={() => album.add(source)}
              style={[styles.source, isEmpty && styles.inviting]}
            >
              <Icon path={icon} size={isEmpty ? 28 : 20} colour="primary" />
              <AppText variant="label" colour="primary" centred>
                {t(label)}
              </AppText>
            </Touchable>
          ))}
        </Row>
      </FieldFrame>
      {messages.map(message => (
        <Callout key={message} tone="danger" text={message} />
      ))}
      {refusal && <Callout tone="danger" text={t(`errors.refusal.${refusal}`)} />}
      {denied && (
        <Callout tone="warning" text={t(`selling.photos.denied.${denied}`)}>
          <Button label={t('selling.photos.settings')} variant="secondary" compact onPress={album.openSettings} />
        </Callout>
      )}
      {album.isShotLost && (
        <Callout tone="warning" text={t('selling.photos.shotLost')}>
          <Button label={t('selling.photos.openGallery')} variant="secondary" compact onPress={() => album.add('gallery')} />
        </Callout>
      )}
      {isStalled && photos.some(photo => !photo.uploaded && !photo.refusal) && (
        <Callout tone="warning" text={t('selling.photos.stalled')}>
          <Button label={t('common.retry')} variant="secondary" compact onPress={album.retry} />
        </Callout>
      )}
      {openIndex !== undefined && <PhotoSheet album={album} index={openIndex} onShow={setOpenIndex} />}
    </Panel>
  );
}

const useStyles = themedStyles(colours => ({
  strip: { flexGrow: 0 },
  source: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 'auto',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
    backgroundColor: colours.primarySoft,
  },
  inviting: { minHeight: 64, borderWidth: 1, borderStyle: 'dashed', borderColor: colours.primary },
}));
