import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, where pickers leave their files and which the system empties when it is short of room.
const folder = () => new Directory(Paths.document, 'draft-photos');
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
