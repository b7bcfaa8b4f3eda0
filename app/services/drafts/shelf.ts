import { createStore, type StoreApi } from 'zustand/vanilla';
import { draftPhotoFiles } from '../../repositories/draftPhotoFiles';
import { readDrafts, removeDraft, sellTabDraftId, writeDraft } from '../../repositories/drafts';
import type { Draft } from '../../utils/draftTypes';
import { log } from '../../utils/log';
import { randomKey } from '../../utils/randomKey';

export interface ShelfState {
  loaded: boolean;
  drafts: Record<string, Draft>;
  /** Names no draft until the first edit. */
  sellTabId: string;
  /** The device refused the last write. */
  storageFailed: boolean;
  /** By draft: why the last attempt to send it failed. */
  troubles: Record<string, unknown>;
  /** The photo being sent. */
  upload: { photoId: string; share: number } | null;
}

/** The drafts on this device. Every change shows at once and is written at once; its promise waits for the write. */
export interface Shelf {
  store: StoreApi<ShelfState>;
  loaded: Promise<void>;
  get(id: string): Draft | undefined;
  put(draft: Draft): Promise<void>;
  /** Does nothing for a draft that is gone. */
  change(id: string, change: (draft: Draft) => Partial<Draft>): Promise<void>;
  forget(id: string): Promise<void>;
  clearSellTab(): void;
  /** After this nothing is read or written, so that a late reply cannot leave data behind a sign-out. */
  close(): void;
}

export function createShelf(): Shelf {
  const store = createStore<ShelfState>(() => ({
    loaded: false,
    drafts: {},
    sellTabId: randomKey(),
    storageFailed: false,
    troubles: {},
    upload: null,
  }));
  const get = (id: string) => store.getState().drafts[id];
  let closed = false;

  async function load() {
    const [drafts, lastId] = await Promise.all([readDrafts(), sellTabDraftId.read()]);
    if (closed) return;
    const byId = Object.fromEntries(drafts.map(draft => [draft.id, draft]));
    store.setState({ drafts: byId, ...(lastId && byId[lastId] && { sellTabId: lastId }) });
  }

  async function write(id: string, next: Draft | undefined) {
    if (closed) return;
    const {
      drafts: { [id]: previous, ...others },
      sellTabId,
    } = store.getState();
    store.setState({ drafts: next ? { ...others, [id]: next } : others });
    try {
      await Promise.all([next ? writeDraft(next) : removeDraft(id), !previous && id === sellTabId && sellTabDraftId.write(id)]);
      store.setState({ storageFailed: false });
      const held = Object.values(store.getState().drafts).flatMap(draft => draft.form.photos.map(photo => photo.id));
      const dropped = previous?.form.photos.filter(photo => photo.onDevice && !held.includes(photo.id)) ?? [];
      await Promise.all(dropped.map(photo => draftPhotoFiles.remove(photo.id).catch(log.warn)));
    } catch (error) {
      log.warn('Could not store a draft', error);
      store.setState({ storageFailed: true });
    }
  }

  function clearSellTab() {
    store.setState({ sellTabId: randomKey() });
    sellTabDraftId.clear().catch(log.warn);
  }

  return {
    store,
    loaded: load()
      .catch(log.warn)
      .then(() => store.setState({ loaded: true })),
    get,
    put: draft => write(draft.id, draft),
    async change(id, change) {
      const draft = get(id);
      if (draft) await write(id, { ...draft, ...change(draft) });
    },
    forget(id) {
      if (id === store.getState().sellTabId) clearSellTab();
      return write(id, undefined);
    },
    clearSellTab,
    close() {
      closed = true;
      store.setState({ drafts: {} });
    },
  };
}
