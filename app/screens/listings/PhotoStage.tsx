import type { Photo } from '@marketplace/contract/api/media';
import { PHOTO_STAGE } from '@marketplace/contract/site/pageLayout';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';
import { useWidth } from '../../hooks/useWidth';
import { CONTENT_WIDTH, RADIUS, SPACE } from '../../utils/theme';
import { PhotoCarousel } from './PhotoCarousel';
import { WholePhoto } from './WholePhoto';

export function useStageSize() {
  const { width, isDesktop } = useWidth();
  const room = Math.max(useWindowDimensions().height - PHOTO_STAGE.phoneRest, PHOTO_STAGE.phoneMin);
  return isDesktop
    ? {
        width: Math.round((Math.min(width, CONTENT_WIDTH.wide) - 2 * SPACE.md) * PHOTO_STAGE.desktopShare),
        height: PHOTO_STAGE.desktopHeight,
      }
    : { width, height: Math.min(width, room, PHOTO_STAGE.phoneMax) };
}

interface Props {
  photos?: Photo[];
  /** The photo of the card that was tapped. */
  cover: Photo | undefined;
  /** `thumb` downloads nothing, since the card has shown it. */
  coverSize?: 'thumb' | 'medium';
}

/** The first photo shows at once and stays mounted, so it never blinks. The carousel is laid over it when the other photos are known. */
export function PhotoStage({ photos, cover, coverSize = 'medium' }: Props) {
  const styles = useStyles();
  const { isDesktop } = useWidth();
  const size = useStageSize();
  const first = photos ? photos[0] : cover;
  const isHeld = coverSize !== 'thumb' && first?.key === cover?.key;
  const firstPhoto = first && <WholePhoto photo={first} size={coverSize} held={isHeld ? 'thumb' : undefined} />;

  return (
    <View style={[styles.stage, isDesktop && styles.rounded, size]}>
      {firstPhoto}
      {photos?.length ? <PhotoCarousel photos={photos} {...size} firstPhoto={firstPhoto} /> : null}
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  stage: { overflow: 'hidden', backgroundColor: colours.sunken },
  rounded: { borderRadius: RADIUS.lg },
}));
