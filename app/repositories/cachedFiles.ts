import { Paths } from 'expo-file-system';
import { log } from '../utils/log';

/**
 * Empties the app's cache folder, as the system itself may at any time. It holds PDFs, the pictures shown, and the copies of photos
 * that the picker and the manipulator make under names of their own.
 */
export function eraseCachedFiles(): void {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch (error) {
      // iOS keeps folders of its own there, which an app may not delete.
      log.warn(error);
    }
  }
}
