import { clear, createStore, del, get, set } from 'idb-keyval';

const files = createStore('draft-photos', 'files');
const addresses = new Map<string, string>();

function release(id: string) {
  URL.revokeObjectURL(addresses.get(id) ?? '');
  addresses.delete(id);
}

export const draftPhotoFiles = {
  async keep(id: string, uri: string): Promise<void> {
    // Bytes, because Safari's private windows store no Blob.
    await set(id, await (await fetch(uri)).arrayBuffer(), files);
    addresses.set(id, uri);
  },
  async uriOf(id: string): Promise<string | null> {
    const bytes = addresses.has(id) ? undefined : await get<ArrayBuffer>(id, files);
    if (bytes && !addresses.has(id)) addresses.set(id, URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' })));
    return addresses.get(id) ?? null;
  },
  async remove(id: string): Promise<void> {
    release(id);
    await del(id, files);
  },
  async clear(): Promise<void> {
    [...addresses.keys()].forEach(release);
    await clear(files);
  },
};
