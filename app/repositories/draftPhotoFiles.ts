import { Directory, File, Paths } from 'expo-file-system';
import type { ChosenPhoto } from '../domain/listings/batchTypes';

// Not the cache folder, where pickers leave their files and which the system empties when it is short of room.
const folder = () => new Directory(Paths.document, 'draft-photos');
// Whatever its format, which decoders tell from the bytes: drafts of release 0.1.0 have files of this name.
const fileOf = (id: string) => new File(folder(), `${id}.jpg`);

function deleteIfThere(entry: File | Directory) {
  if (entry.exists) entry.delete();
}

export const draftPhotoFiles = {
  async keep(id: string, uri: string): Promise<void> {
    folder().create({ idempotent: true });
    await new File(uri).move(fileOf(id));
  },
  /** Worked out each time, since iOS moves the app's folders at an update. Null when the file is gone. */
  async uriOf(id: string): Promise<string | null> {
    const file = fileOf(id);
    return file.exists ? file.uri : null;
  },
  remove: async (id: string): Promise<void> => deleteIfThere(fileOf(id)),
  clear: async (): Promise<void> => deleteIfThere(folder()),
};

const originalOf = (id: string) => fileOf(`${id}-original`);

/** The originals of a batch's photos, until each has been resized. */
export const chosenPhotoFiles = {
  async hold(photos: ChosenPhoto[]): Promise<void> {
    folder().create({ idempotent: true });
    // Only the app's own copies, which a picker or a share has made, are its to move.
    for (const { id, uri } of photos) if (uri.startsWith(Paths.cache.uri)) await new File(uri).move(originalOf(id));
  },
  uriOf: async ({ id, uri }: ChosenPhoto): Promise<string> => (originalOf(id).exists ? originalOf(id).uri : uri),
  release: async ({ id }: ChosenPhoto): Promise<void> => deleteIfThere(originalOf(id)),
};
