import { Image } from 'expo-image';

/** Downloads them now, to be shown later without a network. */
export const cachePictures = (uris: string[]): void => void Image.prefetch(uris, 'disk');
