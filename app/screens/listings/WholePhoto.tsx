import type { Photo } from '@marketplace/contract/api/media';
import type { PhotoSize } from '@marketplace/contract/references';
import { StyleSheet } from 'react-native';
import { Picture } from '../../components/ui/Picture';

interface Props {
  photo: Photo;
  size: PhotoSize;
  /** A smaller size that the device already holds. It shows at once, and stays if there is no network. */
  held?: PhotoSize;
  label?: string;
}

/** A photo, uncropped, filling its parent. */
export function WholePhoto({ photo, size, held, label }: Props) {
  return (
    <>
      {held && <Picture photo={photo} size={held} contentFit="contain" loading="eager" style={StyleSheet.absoluteFill} />}
      <Picture photo={photo} size={size} label={label} contentFit="contain" loading="eager" style={StyleSheet.absoluteFill} />
    </>
  );
}
