import type { Language } from '@marketplace/contract/language';
import { focusManager, onlineManager } from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import { oneTabAtATime } from '../../repositories/otherTabs';
import { withTabLease } from '../../repositories/tabLease';
import { createQueue } from '../../utils/createQueue';
import { CallFailure } from '../../utils/failure';
import type { ApiClient } from '../api/client';
import type { DraftStore } from './draftStore';
import { endAsQueued, giveUpIfRefused } from './endings';
import { saveToServer } from './saving';
import { forgetClearedUploads, uploadPhotos } from './uploads';

export const AUTOSAVE_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

export interface Outbox {
  /** Runs after the calls already under way, in any tab, so that no two of them work on one version of that draft. */
  inTurn<Result>(id: string, task: () => Promise<Result>): Promise<Result>;
  /** Sends a draft's fields and photos, then does what it is queued for. It rejects with what went wrong, and tries again later by itself. */
  send(id: string): Promise<void>;
  /** Sends every draft that waits, unless the device is offline. */
  sendAll(): void;
  sendAfterPause(): void;
  close(): void;
}

/** Decides when drafts leave: after a pause in typing, on going to the background, on reconnecting, and after a failure. */
export function createOutbox(api: ApiClient, draftStore: DraftStore, language: () => Language): Outbox {
  const inTurn = createQueue();
  const afterOtherUploads = createQueue();
  let retry: ReturnType<typeof setTimeout> | undefined;
  let retryMs = AUTOSAVE_MS;

  const noteTrouble = (id: string, error: unknown) =>
    draftStore.store.setState(({ sendErrors }) => ({ sendErrors: { ...sendErrors, [id]: error } }));

  function retryLater() {
    if (retry) return;
    retry = setTimeout(sendAll, retryMs);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  }

  // Two tabs sending one draft would each overwrite the other's record of its save, and then take that save for another device's.
  const send = (id: string) => withTabLease(`draft ${id}`, () => sendFromThisTab(id));

  async function sendFromThisTab(id: string): Promise<void> {
    // Named, so that on a dead network each new attempt does not add a whole batch to the queues.
    const save = () => inTurn(() => saveToServer(api, draftStore, id), `save ${id}`);
    try {
      await Promise.all([save(), afterOtherUploads(() => oneTabAtATime(`photos of ${id}`, () => uploadPhotos(api, draftStore, id)), id)]);
      await save();
      if (draftStore.get(id)?.queued) await inTurn(() => endAsQueued(api, draftStore, id, language()), `end ${id}`);
      if (draftStore.store.getState().sendErrors[id]) retryMs = AUTOSAVE_MS;
      noteTrouble(id, undefined);
    } catch (error) {
      if (await forgetClearedUploads(draftStore, id, error)) return send(id);
      noteTrouble(id, error);
      await giveUpIfRefused(draftStore, id, error);
      if (draftStore.get(id) && error instanceof CallFailure && (error.isPassing || error.code === 'too_many')) retryLater();
      throw error;
    }
  }

  function stopWaiting() {
    sendAfterPause.cancel();
    clearTimeout(retry);
    retry = undefined;
  }

  function sendAll() {
    stopWaiting();
    // The editor shows a failure from `sendErrors`.
    if (onlineManager.isOnline()) void Promise.allSettled(Object.keys(draftStore.store.getState().drafts).map(send));
  }

  const sendAfterPause = debounce(sendAll, AUTOSAVE_MS);
  const subscriptions = [onlineManager.subscribe(sendAll), focusManager.subscribe(sendAll)];

  return {
    inTurn: (id, task) => withTabLease(`draft ${id}`, () => inTurn(task)),
    send,
    sendAll,
    sendAfterPause,
    close() {
      stopWaiting();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
