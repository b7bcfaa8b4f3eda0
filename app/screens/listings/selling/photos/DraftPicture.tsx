import type { PhotoSize } from '@marketplace/contract/references';
import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import type { DraftPhoto } from '../../../../domain/listings/draftTypes';
import { usePhotoAddress } from '../../../../hooks/listings/selling/usePhotoAddress';
import { useRestrictedPhoto } from '../../../../hooks/useRestrictedPhoto';
import { UNDER_PICTURES } from '../../../../utils/theme';

/** A draft's photo, from the device or else from the server. The control or text beside it names it. */
export function DraftPicture({ photo, size, style, ...props }: { photo: DraftPhoto; size: PhotoSize } & ImageProps) {
  const uri = usePhotoAddress(photo, size);
  const [failedUri, setFailedUri] = useState<string>();
  const restricted = useRestrictedPhoto(failedUri === uri ? failedUri : undefined);
  return (
    <Image
      source={restricted ?? uri}
      cachePolicy={restricted ? 'none' : undefined}
      onError={() => setFailedUri(uri ?? undefined)}
      recyclingKey={photo.id}
      draggable={false}
      accessible={false}
      accessibilityLabel=""
      contentFit="cover"
      style={[UNDER_PICTURES, style]}
      {...props}
    />
  );
}
