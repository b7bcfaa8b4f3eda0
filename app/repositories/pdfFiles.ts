import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.cache, 'pdf');

/** Writes a PDF under the name that its recipient will see. It stays after sharing, as the other app may read it later. */
export function keepPdf(base64: string, name: string): string {
  folder().create({ idempotent: true });
  const kept = new File(folder(), `${name}.pdf`);
  kept.create({ overwrite: true });
  kept.write(base64, { encoding: 'base64' });
  return kept.uri;
}
