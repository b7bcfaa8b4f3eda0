import { onlineManager } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState } from 'react';
import type { ImageStyle, StyleProp } from 'react-native';
import { useRestrictedPhoto } from '../../hooks/useRestrictedPhoto';

export interface RemoteImageProps {
  uri: string;
  /** Leave it out where the text beside the picture already names it. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  /** In a browser, `lazy` waits until it is nearly on screen. */
  loading?: 'lazy' | 'eager';
  style?: StyleProp<ImageStyle>;
}

function RestrictedImage({ uri, ...props }: ImageProps & { uri: string }) {
  return <Image source={useRestrictedPhoto(uri)} cachePolicy="none" {...props} />;
}

/** A picture from the server, kept on the device unless it was taken down. Size it with `style`. */
export function RemoteImage({ uri, label = '', ...given }: RemoteImageProps) {
  const [failedUri, setFailedUri] = useState<string>();
  useEffect(() => (failedUri ? onlineManager.subscribe(online => online && setFailedUri(undefined)) : undefined), [failedUri]);
  const props = { recyclingKey: uri, accessible: label !== '', accessibilityLabel: label, ...given };
  if (failedUri === uri) return <RestrictedImage uri={uri} {...props} />;
  return <Image source={uri} cachePolicy="memory-disk" onError={() => setFailedUri(uri)} {...props} />;
}
