import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import type { FileStore } from '../gateways/fileStore';
import { showProgress } from './progress';

const AT_ONCE = 16;

/** Each photo file's length, by name. */
export async function lengthsIn(store: FileStore): Promise<Map<string, number>> {
  const lengths = new Map<string, number>();
  for await (const files of store.list()) files.forEach(({ name, length }) => lengths.set(name, length));
  return lengths;
}

/** A file that was deleted since it was listed is skipped. */
export async function copyFile(from: FileStore, to: FileStore, name: string): Promise<void> {
  const file = await from.read(name);
  if (file) await to.write(name, await buffer(file.body));
}

/** A second run carries on from the first, and copies again any file that was still being written then. */
export async function copyPhotos(from: FileStore, to: FileStore, label: string): Promise<void> {
  const [wanted, present] = await Promise.all([lengthsIn(from), lengthsIn(to)]);
  const missing = [...wanted.keys()].filter(name => present.get(name) !== wanted.get(name));
  let done = 0;
  await Readable.from(missing).forEach(
    async (name: string) => {
      await copyFile(from, to, name);
      showProgress(label, ++done, missing.length);
    },
    { concurrency: AT_ONCE }
  );
}
