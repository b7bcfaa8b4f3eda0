import { clear, createStore, del, get, set, setMany } from 'idb-keyval';
import type { ChosenPhoto } from '../domain/listings/batchTypes';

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
    // With no type: it is a WebP or a JPEG, which a browser tells from the bytes.
    if (bytes && !addresses.has(id)) addresses.set(id, URL.createObjectURL(new Blob([bytes])));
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

const originalOf = (id: string) => `${id}-original`;

/** The originals of a batch's photos, until each has been resized. The address of a chosen file dies with its page. */
export const chosenPhotoFiles = {
  async hold(photos: ChosenPhoto[]): Promise<void> {
    const entryOf = async ({ id, uri }: ChosenPhoto): Promise<[string, Blob]> => [originalOf(id), await (await fetch(uri)).blob()];
    await setMany(await Promise.all(photos.map(entryOf)), files);
  },
  async uriOf({ id, uri }: ChosenPhoto): Promise<string> {
    const original = await get<Blob>(originalOf(id), files);
    if (original) addresses.set(originalOf(id), URL.createObjectURL(original));
    return addresses.get(originalOf(id)) ?? uri;
  },
  release: ({ id }: ChosenPhoto): Promise<void> => draftPhotoFiles.remove(originalOf(id)),
};
