import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FileStore } from '../gateways/fileStore';
import { showProgress } from './progress';

const AT_ONCE = 16;

export async function namesIn(store: FileStore): Promise<Set<string>> {
  const names = new Set<string>();
  for await (const files of store.list()) files.forEach(({ name }) => names.add(name));
  return names;
}

/** A file that was deleted since it was listed is skipped. */
export async function copyFile(from: FileStore, to: FileStore, name: string): Promise<void> {
  const file = await from.read(name);
  if (file) await to.write(name, await buffer(file.body));
}

/** Copies those that `to` lacks, so that a second run carries on from the first. */
export async function copyPhotos(from: FileStore, to: FileStore, label: string): Promise<void> {
  const [wanted, present] = await Promise.all([namesIn(from), namesIn(to)]);
  const missing = [...wanted].filter(name => !present.has(name));
  let done = 0;
  await Readable.from(missing).forEach(
    async (name: string) => {
      await copyFile(from, to, name);
      showProgress(label, ++done, missing.length);
    },
    { concurrency: AT_ONCE }
  );
}
