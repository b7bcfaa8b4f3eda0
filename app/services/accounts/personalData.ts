import { eraseCachedFiles } from '../../repositories/cachedFiles';
import { eraseContactBook } from '../../repositories/contactBook';
import { eraseDrafts } from '../../repositories/drafts';
import { clearPersonalValues } from '../../repositories/storedValue';

/** What erases a person's data from the device. An area that keeps any outside `personalValue` adds its eraser here. */
const ERASERS: (() => Promise<void> | void)[] = [
  // Every `personalValue`.
  clearPersonalValues,
  eraseDrafts,
  eraseCachedFiles,
  eraseContactBook,
];

export async function erasePersonalData(): Promise<void> {
  await Promise.all(ERASERS.map(erase => erase()));
}
