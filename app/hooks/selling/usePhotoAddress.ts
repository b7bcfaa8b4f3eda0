import type { PhotoSize } from '@marketplace/contract/references';
import { useEffect, useState } from 'react';
import { addressOf } from '../../services/drafts/draftPhotos';
import type { DraftPhoto } from '../../utils/draftTypes';
import { log } from '../../utils/log';

export function usePhotoAddress(photo: DraftPhoto | undefined, size: PhotoSize): string | null {
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    if (photo) addressOf(photo, size).then(uri => wanted && setFound({ id: photo.id, uri }), log.warn);
    return () => void (wanted = false);
  }, [photo, size]);
  return found && found.id === photo?.id ? found.uri : null;
}
