import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the share sheet. The file stays in the cache folder, which signing out empties. */
export async function saveCsv(text: string, name: string): Promise<void> {
  const file = new File(Paths.cache, `${name}.csv`);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text', dialogTitle: name });
}
