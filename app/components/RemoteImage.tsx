import { Image } from 'expo-image';
import type { ImageStyle, StyleProp } from 'react-native';

export interface RemoteImageProps {
  uri: string;
  /** Leave it out where the text beside the picture already names it. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  /** In a browser, `lazy` waits until it is nearly on screen. */
  loading?: 'lazy' | 'eager';
  style?: StyleProp<ImageStyle>;
}

/** A picture from the server, kept on the device. Size it with `style`. */
export function RemoteImage({ uri, label = '', ...props }: RemoteImageProps) {
  return (
    <Image source={uri} recyclingKey={uri} cachePolicy="memory-disk" accessible={label !== ''} accessibilityLabel={label} {...props} />
  );
}
