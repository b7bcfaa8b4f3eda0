import type { PhotoSize } from '@marketplace/contract/references';
import { useEffect, useState } from 'react';
import type { DraftPhoto } from '../../../domain/listings/draftTypes';
import { addressOf } from '../../../services/listings/draftPhotos';
import { log } from '../../../utils/log';

export function usePhotoAddress(photo: DraftPhoto | undefined, size: PhotoSize): string | null {
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    if (photo) addressOf(photo, size).then(uri => wanted && setFound({ id: photo.id, uri }), log.warn);
    return () => void (wanted = false);
  }, [photo, size]);
  return found && found.id === photo?.id ? found.uri : null;
}
