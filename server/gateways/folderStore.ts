import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from './fileStore';

function unlessAbsent(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function filesIn(root: string, folder: string) {
  const files = [];
  for (const entry of await readdir(path.join(root, folder))) {
    // Absent if it was deleted since the folder was read.
    const facts = await stat(path.join(root, folder, entry)).catch(unlessAbsent);
    if (facts?.isFile()) files.push({ name: `${folder}/${entry}`, length: facts.size, writtenAt: facts.mtime });
  }
  return files;
}

export const folderStore = (root: string): FileStore => ({
  async write(name, bytes) {
    const file = path.join(root, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, bytes, { flush: true }).catch(async error => {
      await Promise.allSettled([rm(file)]);
      throw error;
    });
  },
  async read(name) {
    const file = path.join(root, name);
    const handle = await open(file).catch(unlessAbsent);
    return handle && { length: (await handle.stat()).size, body: handle.createReadStream() };
  },
  remove: name => rm(path.join(root, name), { force: true }),
  async *list() {
    for (const entry of (await readdir(root, { withFileTypes: true }).catch(unlessAbsent)) ?? []) {
      // A folder that is a disk of its own holds lost+found, which only root may read.
      if (entry.isDirectory() && entry.name !== 'lost+found') yield filesIn(root, entry.name);
    }
  },
});
