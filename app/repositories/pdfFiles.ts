import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'pdf');

/** Gives a printed file the name that its recipient will see. It stays after sharing, as the other app may read it later. */
export async function keepPdf(uri: string, name: string): Promise<string> {
  folder().create({ idempotent: true });
  const kept = new File(folder(), `${name}.pdf`);
  await new File(uri).move(kept, { overwrite: true });
  return kept.uri;
}
