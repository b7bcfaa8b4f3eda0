import { serverNow } from '@marketplace/contract/clock';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Draft, DraftForm } from '../../domain/listings/draftTypes';
import { draftPhotoFiles } from '../../repositories/draftPhotoFiles';
import { readDrafts, removeDraft, sellTabDraftId, watchDrafts, writeDraft } from '../../repositories/drafts';
import { log } from '../../utils/log';
import { randomKey } from '../../utils/randomKey';

export const newDraft = (id: string, form: DraftForm): Draft => ({ id, form, creationKey: randomKey(), editedAt: serverNow() });

export interface DraftStoreState {
  loaded: boolean;
  drafts: Record<string, Draft>;
  /** Names no draft until the first edit. */
  sellTabId: string;
  /** The Sell tab's last draft was submitted or deleted in another tab or on another device. */
  sellTabEndedElsewhere: boolean;
  /** The device refused the last write. */
  storageFailed: boolean;
  /** By draft: why the last attempt to send it failed. */
  sendErrors: Record<string, unknown>;
  /** By photo that is being sent: how much of it has left, from 0 to 1. */
  uploads: Record<string, number | undefined>;
}

/** The drafts on this device. Every change shows at once and is written at once; its promise waits for the write. A browser's tabs share them. */
export interface DraftStore {
  store: StoreApi<DraftStoreState>;
  loaded: Promise<void>;
  get(id: string): Draft | undefined;
  /** Does nothing for a draft that was forgotten, so that a photo which was still being prepared cannot bring it back. */
  put(draft: Draft): Promise<void>;
  /** Does nothing for a draft that is gone. */
  change(id: string, change: (draft: Draft) => Partial<Draft>): Promise<void>;
  forget(id: string, ended?: 'elsewhere'): Promise<void>;
  clearSellTab(ended?: 'elsewhere'): void;
  /** After this nothing is read or written, so that a late reply cannot leave data behind a sign-out. */
  close(): void;
}

export function createDraftStore(): DraftStore {
  const store = createStore<DraftStoreState>(() => ({
    loaded: false,
    drafts: {},
    sellTabId: randomKey(),
    sellTabEndedElsewhere: false,
    storageFailed: false,
    sendErrors: {},
    uploads: {},
  }));
  const get = (id: string) => store.getState().drafts[id];
  const forgotten = new Set<string>();
  let closed = false;

  async function load() {
    const [drafts, lastId] = await Promise.all([readDrafts(), sellTabDraftId.read()]);
    if (closed) return;
    const byId = Object.fromEntries(drafts.map(draft => [draft.id, draft]));
    store.setState({ drafts: byId, ...(lastId && byId[lastId] && { sellTabId: lastId }) });
  }

  function show(id: string, next: Draft | undefined) {
    const { drafts } = store.getState();
    const { [id]: _previous, ...others } = drafts;
    if (!next) forgotten.add(id);
    // A changed draft keeps its place, so that a batch is sent from the top.
    store.setState({ drafts: next ? { ...drafts, [id]: next } : others });
  }

  async function removeUnheldPhotos(draft: Draft | undefined) {
    const held = Object.values(store.getState().drafts).flatMap(({ form }) => form.photos.map(photo => photo.id));
    const dropped = draft?.form.photos.filter(photo => photo.onDevice && !held.includes(photo.id)) ?? [];
    await Promise.all(dropped.map(photo => draftPhotoFiles.remove(photo.id).catch(log.warn)));
  }

  async function write(id: string, next: Draft | undefined) {
    if (closed || forgotten.has(id)) return removeUnheldPhotos(next);
    const previous = get(id);
    const startsSellTab = !previous && id === store.getState().sellTabId;
    show(id, next);
    try {
      await Promise.all([next ? writeDraft(next) : removeDraft(id), startsSellTab && sellTabDraftId.write(id)]);
      store.setState({ storageFailed: false });
      if (!closed) await removeUnheldPhotos(previous);
    } catch (error) {
      log.warn('Could not store a draft', error);
      store.setState({ storageFailed: true });
    }
  }

  const renewSellTab = (ended?: 'elsewhere') => store.setState({ sellTabId: randomKey(), sellTabEndedElsewhere: ended === 'elsewhere' });

  function clearSellTab(ended?: 'elsewhere') {
    renewSellTab(ended);
    sellTabDraftId.clear().catch(log.warn);
  }

  const stopWatching = watchDrafts((id, theirs) => {
    if (closed || forgotten.has(id)) return;
    const ours = get(id);
    // The other tab wrote before our last keystroke had reached it.
    if (ours && theirs && theirs.editedAt < ours.editedAt) return void write(id, ours);
    if (!theirs && id === store.getState().sellTabId) renewSellTab('elsewhere');
    show(id, theirs);
  });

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
    forget(id, ended) {
      if (id === store.getState().sellTabId) clearSellTab(ended);
      return write(id, undefined);
    },
    clearSellTab,
    close() {
      closed = true;
      stopWatching();
      store.setState({ drafts: {} });
    },
  };
}
