import { photoPath, type PhotoSize } from '@marketplace/contract/references';
import { usePalette } from '../../hooks/useTheme';
import { serverUrl } from '../../utils/serverUrl';
import { RemoteImage, type RemoteImageProps } from './RemoteImage';

interface Props extends Omit<RemoteImageProps, 'uri'> {
  photo: { key: string; placeholder?: string };
  size: PhotoSize;
}

/** An uploaded photo, over its average colour while it loads. Size it with `style`. */
export function Picture({ photo, size, contentFit = 'cover', style, ...props }: Props) {
  const colours = usePalette();
  const ground = contentFit === 'cover' && { backgroundColor: photo.placeholder ?? colours.sunken };
  return <RemoteImage uri={serverUrl(photoPath(photo.key, size))} contentFit={contentFit} {...props} style={[ground, style]} />;
}
