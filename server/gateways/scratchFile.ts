import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `work` with the path of a temporary file that only this user can read, and removes the file afterwards. */
export async function withScratchFile<T>(work: (file: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(path.join(tmpdir(), 'marketplace-upload-'));
  return work(path.join(folder, 'file')).finally(() => rm(folder, { recursive: true, force: true }));
}
