import type { Listing } from '@marketplace/contract/api/listings';
import type { Language } from '@marketplace/contract/language';
import { CallFailure, failedWith } from '../../utils/failure';
import type { ApiClient } from '../api/client';
import type { DraftStore } from './draftStore';
import { isSynced } from './form';
import { saveToServer } from './saving';

const BRIEF_WAIT_SECONDS = 60;

/** For a draft that has just been saved. It leaves the device only once the server has confirmed. */
export async function submitSaved(api: ApiClient, draftStore: DraftStore, id: string, language: Language): Promise<Listing> {
  const { listing, conflict, form } = draftStore.get(id) ?? {};
  const refusal = form?.photos.find(photo => photo.refusal)?.refusal;
  if (refusal || conflict || !listing) throw new CallFailure(refusal ?? 'stale_version', 409);
  const submitted = await api.call('POST /listings/:id/submit', {
    params: { id: listing.id },
    body: { version: listing.version, language },
  });
  await draftStore.forget(id);
  return submitted;
}

function unlessGone(error: unknown): undefined {
  if (!failedWith(error, 'not_found')) throw error;
}

export const deleteListing = (api: ApiClient, id: string): Promise<void> =>
  api.call('DELETE /listings/:id', { params: { id } }).catch(unlessGone);

export async function deleteDraft(api: ApiClient, draftStore: DraftStore, id: string): Promise<void> {
  const draft = draftStore.get(id);
  // A creation that was never confirmed may have happened: only its reply tells what to delete.
  if (draft?.sending && !draft.listing) await saveToServer(api, draftStore, id);
  const listingId = draftStore.get(id)?.listing?.id;
  if (listingId) await deleteListing(api, listingId);
  await draftStore.forget(id);
}

/** A row may have been submitted from another device since this one last heard. Deleting the row must not withdraw that listing. */
async function deleteIfStillDraft(api: ApiClient, draftStore: DraftStore, id: string): Promise<void> {
  const listing = draftStore.get(id)?.listing;
  const copy = listing && (await api.call('GET /listings/:id/draft', { params: { id: listing.id } }).catch(unlessGone));
  if (draftStore.get(id)?.queued !== 'deletion') return;
  await (!listing || copy?.state === 'draft' ? deleteDraft(api, draftStore, id) : draftStore.forget(id));
}

/** Submits or deletes a draft, if it is queued for that. */
export async function endAsQueued(api: ApiClient, draftStore: DraftStore, id: string, language: Language): Promise<void> {
  if (draftStore.get(id)?.queued === 'deletion') return deleteIfStillDraft(api, draftStore, id);
  // The save that came before may have left before the seller's last edit.
  await saveToServer(api, draftStore, id);
  const draft = draftStore.get(id);
  const isStuck = draft?.conflict || draft?.form.photos.some(photo => photo.refusal);
  if (!draft?.queued || draft.queued === 'deletion' || !(isStuck || isSynced(draft))) return;
  if (draft.queued === 'confirmation' && draft.listing) {
    // Submitting again would be harmless, unless a moderator has already sent the listing back.
    const { state } = await api.call('GET /listings/:id/draft', { params: { id: draft.listing.id } });
    if (state !== 'draft' && draftStore.get(id) === draft && isSynced(draft)) return draftStore.forget(id);
  }
  if (draftStore.get(id) !== draft) return;
  await draftStore.change(id, () => ({ queued: 'confirmation' }));
  await submitSaved(api, draftStore, id, language);
}

/** A submission that trying again would not help goes back to the seller, with the reason. */
export async function giveUpIfRefused(draftStore: DraftStore, id: string, error: unknown): Promise<void> {
  const queued = draftStore.get(id)?.queued;
  if (!queued || queued === 'deletion' || !(error instanceof CallFailure) || error.isPassing) return;
  const { code, reply } = error;
  const isBrief = code === 'too_many' && (reply?.retryAfter ?? 0) <= BRIEF_WAIT_SECONDS;
  if (!isBrief) await draftStore.change(id, () => ({ queued: undefined, submitError: { code, reply } }));
}
