import type { PhotoSize } from '@marketplace/contract/references';
import { Image, type ImageProps } from 'expo-image';
import { usePhotoAddress } from '../../../hooks/selling/usePhotoAddress';
import type { DraftPhoto } from '../../../utils/draftTypes';

/** A draft's photo, from the device or else from the server. The control or text beside it names it. */
export function DraftPicture({ photo, size, ...props }: { photo: DraftPhoto; size: PhotoSize } & ImageProps) {
  const uri = usePhotoAddress(photo, size);
  return (
    <Image source={uri} recyclingKey={photo.id} draggable={false} accessible={false} accessibilityLabel="" contentFit="cover" {...props} />
  );
}
