import type { PhotoSize } from '@marketplace/contract/references';
import { Image, type ImageProps } from 'expo-image';
import { usePhotoAddress } from '../../../hooks/selling/usePhotoAddress';
import type { DraftPhoto } from '../../../utils/draftTypes';
import { UNDER_PICTURES } from '../../../utils/theme';

/** A draft's photo, from the device or else from the server. The control or text beside it names it. */
export function DraftPicture({ photo, size, style, ...props }: { photo: DraftPhoto; size: PhotoSize } & ImageProps) {
  const uri = usePhotoAddress(photo, size);
  return (
    <Image
      source={uri}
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
