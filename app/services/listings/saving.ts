import type { Listing } from '@marketplace/contract/api/listings';
import { lessSales, stockOf } from '@marketplace/contract/listings/stock';
import type { Draft, DraftFields, KnownListing } from '../../domain/listings/draftTypes';
import { failedWith } from '../../utils/failure';
import { randomKey } from '../../utils/randomKey';
import type { ApiClient } from '../api/client';
import type { DraftStore } from './draftStore';
import { differingFields, fieldsOf, isBlank, readForm } from './form';
import { isSameStock, stockAsTyped } from './typedStock';

/** The parts of a listing that do not depend on its revision, such as its state and the moderator's note. */
export const standingOf = ({ state, modNote = null, hasUnsubmittedChanges = false, staysSold, promotion }: Listing) => ({
  state,
  modNote,
  hasChanges: hasUnsubmittedChanges,
  staysSold,
  promotion,
});

export const knownListing = (copy: Listing, saved: DraftFields = fieldsOf(copy)): KnownListing => ({
  ...standingOf(copy),
  id: copy.id,
  version: copy.version,
  unitsSold: copy.unitsSold,
  sizesSold: copy.sizesSold,
  saved,
});

/** Records that the server's `copy` holds the `agreed` fields. Sales may have changed its stock, so the form's stock is adjusted too. */
export function caughtUp({ form, listing }: Draft, copy: Listing, agreed: DraftFields): Partial<Draft> {
  const { fields: typed, problems } = readForm(form);
  const count = isSameStock(typed, agreed) ? copy : lessSales(typed, listing ?? copy, copy);
  const hasMoved = !problems.stock && !isSameStock(count, typed);
  return { form: hasMoved ? { ...form, ...stockAsTyped(count) } : form, listing: knownListing(copy, { ...agreed, ...stockOf(copy) }) };
}

/** Unlinks a draft from its listing, so that its next save creates a new one. */
export const detached = (): Partial<Draft> => ({ listing: undefined, sending: undefined, conflict: undefined, creationKey: randomKey() });

/** The server's copy, and which of our fields it holds: those sent, or those saved before. With neither, the two are in conflict. */
interface Outcome {
  copy: Listing;
  agreed?: DraftFields;
}

async function send(api: ApiClient, { listing, creationKey }: Draft, fields: DraftFields): Promise<Outcome> {
  if (!listing) return { copy: await api.call('POST /listings', { body: fields, idempotencyKey: creationKey }), agreed: fields };

  const params = { id: listing.id };
  // A count that the seller left alone is not sent, as it would undo the sales made meanwhile.
  const count = isSameStock(fields, listing.saved) ? undefined : stockOf(fields);
  try {
    const body = {
      ...fields,
      stock: count?.stock,
      sizeStock: count?.sizeStock,
      unitsSold: listing.unitsSold,
      sizesSold: listing.sizesSold,
      version: listing.version,
    };
    return { copy: await api.call('PUT /listings/:id/draft', { params, body, refetchesNothing: true }), agreed: fields };
  } catch (error) {
    if (!failedWith(error, 'stale_version')) throw error;
  }

  const copy = await api.call('GET /listings/:id/draft', { params });
  const countOf = (ours: DraftFields) => (count ? lessSales(ours, listing, copy) : stockOf(copy));
  const matches = (ours: DraftFields) => differingFields(fieldsOf(copy), { ...ours, ...countOf(ours) }).length === 0;
  // The server has a newer version. That is no conflict if it holds what we just sent (our reply was lost) or what we last saved.
  return { copy, agreed: [fields, listing.saved].find(matches) };
}

/** Brings the server's working copy up to the form. A save is noted on the device before it leaves, so it takes effect exactly once. */
export async function saveToServer(api: ApiClient, draftStore: DraftStore, id: string): Promise<void> {
  const draft = draftStore.get(id);
  if (!draft || draft.conflict || isBlank(draft)) return;
  const current = readForm(draft.form).fields;
  const isSaved = ({ listing }: Partial<Draft>) => listing && differingFields(current, listing.saved).length === 0;
  if (!draft.sending && (draft.queued === 'deletion' || isSaved(draft))) return;

  const sending = draft.sending ?? current;
  await draftStore.change(id, () => ({ sending }));
  const outcome = await send(api, draft, sending).catch(async (error: unknown) => {
    // Deleted on another device, or removed by a moderator: what was typed here lives on as a new draft.
    if (failedWith(error, 'key_reused') || (draft.listing && failedWith(error, 'not_found', 'wrong_state'))) return undefined;
    if (failedWith(error, 'invalid')) await draftStore.change(id, () => ({ sending: undefined }));
    throw error;
  });
  await draftStore.change(id, now => {
    // Another tab may have repeated this save, had its reply first, and gone on.
    if (!now.sending || now.creationKey !== draft.creationKey || now.listing?.version !== draft.listing?.version) return {};
    if (!outcome) return detached();
    const { copy, agreed } = outcome;
    return { sending: undefined, ...(agreed ? caughtUp(now, copy, agreed) : { conflict: copy }) };
  });
  if (!isSaved(draftStore.get(id) ?? {})) await saveToServer(api, draftStore, id);
}
