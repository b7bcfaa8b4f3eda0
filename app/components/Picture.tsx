import { photoPath, type PhotoSize } from '@marketplace/contract/references';
import { Image, type ImageProps } from 'expo-image';
import { usePalette } from '../hooks/useTheme';
import { serverUrl } from '../utils/serverUrl';

interface Props extends Omit<ImageProps, 'source'> {
  photo: { key: string; placeholder?: string };
  size: PhotoSize;
  /** Leave it out where the text beside the photo already names it. */
  label?: string;
}

/** An uploaded photo, over its average colour while it loads. Size it with `style`. */
export function Picture({ photo, size, label = '', contentFit = 'cover', style, ...props }: Props) {
  const colours = usePalette();
  const ground = contentFit === 'cover' && { backgroundColor: photo.placeholder ?? colours.sunken };
  return (
    <Image
      source={serverUrl(photoPath(photo.key, size))}
      recyclingKey={photo.key}
      cachePolicy="memory-disk"
      draggable={false}
      accessible={label !== ''}
      accessibilityLabel={label}
      contentFit={contentFit}
      {...props}
      style={[ground, style]}
    />
  );
}
