import { Directory, File, Paths } from 'expo-file-system';
import type { SharedPost } from '../domain/listings/sharedPost';
import { randomKey } from '../utils/randomKey';
import { personalValue } from './storedValue';

export const waitingPosts = personalValue<SharedPost[]>('sharedPosts');

// In the cache folder, so that the system clears a share that was never used. The originals are still in the other app.
const folder = () => new Directory(Paths.cache, 'shared-photos');

export const sharedPhotoFiles = {
  /** Gives the copy's name. Android lets the app read the original only until it is closed. */
  async copy(uri: string): Promise<string> {
    const name = randomKey();
    folder().create({ idempotent: true });
    await new File(uri).copy(new File(folder(), name));
    return name;
  },
  uriOf: (name: string): string => new File(folder(), name).uri,
  remove(name: string): void {
    const file = new File(folder(), name);
    if (file.exists) file.delete();
  },
};

/** The text that came with the photos of the latest share, on Android: see tooling/android/Shares.kt. */
export function takeSharedCaption(): string {
  const file = new File(Paths.cache, 'shared-caption.txt');
  if (!file.exists) return '';
  const caption = file.textSync();
  file.delete();
  return caption;
}
