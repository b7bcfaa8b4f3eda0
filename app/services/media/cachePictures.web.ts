/** The browser's cache keeps them. This spares the website's first download expo-image. */
export const cachePictures = (uris: string[]): void => uris.forEach(uri => (new Image().src = uri));
