import { onlineManager } from '@tanstack/react-query';
import { useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRestrictedPhoto } from '../../hooks/useRestrictedPhoto';
import type { RemoteImageProps } from './RemoteImage';

const FILL: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };
const FITS = { cover: { ...FILL, objectFit: 'cover' }, contain: { ...FILL, objectFit: 'contain' } } as const;

// A browser never asks again for an image that failed, unless its address is set anew.
onlineManager.subscribe(online => {
  if (!online) return;
  for (const image of document.querySelectorAll<HTMLImageElement>('img[hidden]')) Object.assign(image, { hidden: false, src: image.src });
});

function RestrictedImage({ uri, ...props }: { uri: string; alt: string; style: CSSProperties }) {
  const src = useRestrictedPhoto(uri);
  return src && <img {...props} draggable={false} src={src} />;
}

/** The browser's own image: see docs/adr/photos-on-the-website.md. */
export function RemoteImage({ uri, label = '', contentFit = 'cover', loading = 'lazy', style }: RemoteImageProps) {
  const [failedUri, setFailedUri] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {/* Keyed, so that a recycled card never shows the last one's photo. One that fails leaves the ground showing. */}
      <img
        key={uri}
        alt={label}
        loading={loading}
        draggable={false}
        style={FITS[contentFit]}
        src={uri}
        onError={({ currentTarget }) => {
          currentTarget.toggleAttribute('hidden', true);
          if (onlineManager.isOnline()) setFailedUri(uri);
        }}
        onLoad={() => setFailedUri(undefined)}
      />
      {failedUri === uri && <RestrictedImage uri={uri} alt={label} style={FITS[contentFit]} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
