import type { Listing } from '@marketplace/contract/api/listings';
import { serverNow } from '@marketplace/contract/clock';
import type { Language } from '@marketplace/contract/language';
import { stockOf } from '@marketplace/contract/listings/stock';
import type { Draft, DraftForm } from '../../domain/listings/draftTypes';
import { failedWith } from '../../utils/failure';
import { log } from '../../utils/log';
import { randomKey } from '../../utils/randomKey';
import type { ApiClient } from '../api/client';
import { createBatches } from './batch/batches';
import { createIntake } from './batch/intake';
import { createDraftStore, newDraft } from './draftStore';
import { edited } from './edits';
import { deleteDraft, deleteListing, submitSaved } from './endings';
import { differingFields, fieldsOf, formOf, isBlank, isSynced } from './form';
import { createOutbox } from './outbox';
import { caughtUp, detached, knownListing, standingOf } from './saving';

/** A draft that the server holds too stays on the device this long, to be opened offline. */
const SYNCED_DRAFT_TTL_MS = 14 * 24 * 60 * 60 * 1000;

export type ConflictChoice = 'mine' | 'theirs' | 'both';
export type DraftSync = ReturnType<typeof createDraftSync>;

/** By its own id, or by its listing's. */
export const findDraft = (drafts: Record<string, Draft>, id: string): Draft | undefined =>
  drafts[id] ?? Object.values(drafts).find(({ listing }) => listing?.id === id);

/** Everything that a seller can do with drafts. The device has each change first; the server follows when it can. */
export function createDraftSync(api: ApiClient, language: () => Language) {
  const draftStore = createDraftStore();
  const outbox = createOutbox(api, draftStore, language);
  const batches = createBatches(draftStore, outbox);
  const intake = createIntake(draftStore, outbox);
  const find = (id: string) => findDraft(draftStore.store.getState().drafts, id);

  const adopt = (id: string, copy: Listing) =>
    draftStore.change(id, ({ form }) => ({
      form: formOf(copy, language(), form.photos),
      listing: knownListing(copy),
      conflict: undefined,
    }));

  const started = draftStore.loaded.then(async () => {
    const { drafts, sellTabId } = draftStore.store.getState();
    const isSpent = (draft: Draft) => isBlank(draft) || (isSynced(draft) && serverNow() - draft.editedAt > SYNCED_DRAFT_TTL_MS);
    const spent = Object.values(drafts).filter(draft => draft.id !== sellTabId && !draft.queued && isSpent(draft));
    await Promise.all(spent.map(draft => draftStore.forget(draft.id)));
    await batches.repair();
    intake.resume().catch(log.warn);
    outbox.sendAll();
  });

  async function takeFromServer(id: string) {
    const listingId = find(id) ? find(id)?.listing?.id : id;
    if (!listingId) return;
    const copy = await api.call('GET /listings/:id/draft', { params: { id: listingId } });
    const draft = find(id);
    if (!draft?.listing) return draftStore.put({ ...newDraft(randomKey(), formOf(copy, language())), listing: knownListing(copy) });

    const { listing, sending, conflict } = draft;
    const synced = isSynced(draft);
    if (synced && copy.state !== 'draft' && draft.id === draftStore.store.getState().sellTabId) draftStore.clearSellTab('elsewhere');
    if (synced && differingFields(fieldsOf(copy), { ...listing.saved, ...stockOf(copy) }).length > 0) return adopt(draft.id, copy);
    const isSameCopy = synced || (copy.version === listing.version && !sending && !conflict);
    // With changes on both sides, the version stays, so that the next save meets the other device's.
    return draftStore.change(draft.id, () =>
      isSameCopy ? caughtUp(draft, copy, listing.saved) : { listing: { ...listing, ...standingOf(copy) } }
    );
  }

  return {
    store: draftStore.store,
    started,
    batches,
    intake,
    send: outbox.send,
    sendAll: outbox.sendAll,
    clearSellTab: () => draftStore.clearSellTab(),

    /** `blank` is the form to start from, if this is the draft's first edit. An edit of a draft that has ended does nothing. */
    edit(id: string, blank: DraftForm, edit: (form: DraftForm) => Partial<DraftForm>): Promise<void> {
      outbox.sendAfterPause();
      return draftStore.put(edited(draftStore.get(id) ?? newDraft(id, blank), edit));
    },

    setAwaitingCamera: (id: string, awaitingCamera: boolean) => draftStore.change(id, () => ({ awaitingCamera })),

    /** Fetches the working copy of a listing, and takes it unless this device has changes of its own. */
    async open(id: string): Promise<void> {
      await started;
      await outbox
        .inTurn(find(id)?.id ?? id, () => takeFromServer(id))
        .catch(async (error: unknown) => {
          const draft = find(id);
          if (draft && isSynced(draft) && failedWith(error, 'not_found')) await draftStore.forget(draft.id, 'elsewhere');
          throw error;
        });
    },

    /** Waits for the photos. The draft leaves the device only once the server has confirmed. */
    async submit(id: string): Promise<Listing> {
      await outbox.send(id);
      return outbox.inTurn(id, async () => {
        try {
          return await submitSaved(api, draftStore, id, language());
        } catch (error) {
          // Invalid, though the form found nothing wrong: the last unit has just sold.
          if (failedWith(error, 'stale_version', 'invalid')) await takeFromServer(id);
          throw error;
        }
      });
    },

    async resolve(id: string, choice: ConflictChoice): Promise<void> {
      const { conflict: theirs, listing } = draftStore.get(id) ?? {};
      if (!theirs || !listing) return;
      // Even with "mine", a count that the seller left alone gives way to the server's.
      const keepMine = (draft: Draft) => ({
        ...caughtUp(draft, theirs, { ...fieldsOf(theirs), ...stockOf(listing.saved) }),
        conflict: undefined,
      });
      if (choice === 'theirs') await adopt(id, theirs);
      else await draftStore.change(id, choice === 'both' ? detached : keepMine);
      outbox.sendAll();
    },

    /** Goes back to what was last submitted. */
    discardChanges: (id: string) =>
      outbox.inTurn(id, async () => {
        const listingId = draftStore.get(id)?.listing?.id;
        if (!listingId) return;
        const copy = await api.call('DELETE /listings/:id/draft', { params: { id: listingId } });
        await draftStore.change(id, () => ({ sending: undefined }));
        await adopt(id, copy);
      }),

    /** Deletes a draft or withdraws a listing, here and on the server. */
    remove: (id: string) =>
      outbox.inTurn(find(id)?.id ?? id, async () => {
        const held = find(id);
        await (held ? deleteDraft(api, draftStore, held.id) : deleteListing(api, id));
      }),

    close() {
      intake.close();
      outbox.close();
      draftStore.close();
    },
  };
}
