import { StyleSheet } from 'react-native';
import { Row } from '../../../../components/ui/Layout';
import type { DraftPhoto } from '../../../../domain/listings/draftTypes';
import { useWords } from '../../../../hooks/useWords';
import { RADIUS, SPACE } from '../../../../utils/theme';
import { DraftPicture } from '../photos/DraftPicture';

const COVER = 104;
const SMALL = (COVER - 2 * SPACE.xs) / 3;

/** A row's cover, with its other photos in small beneath. */
export function RowPhotos({ photos }: { photos: DraftPhoto[] }) {
  const { t } = useWords();
  return (
    <Row wrap gap="xs" accessible role="img" aria-label={t('selling.batch.photos', { count: photos.length })} style={styles.photos}>
      {photos.map((photo, index) => (
        <DraftPicture key={photo.id} photo={photo} size="thumb" style={index === 0 ? styles.cover : styles.small} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photos: { width: COVER },
  cover: { width: COVER, height: COVER, borderRadius: RADIUS.md },
  small: { width: SMALL, height: SMALL, borderRadius: RADIUS.sm },
});
