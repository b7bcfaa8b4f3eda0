import type { Listing } from '@marketplace/contract/api/listings';
import type { Draft, DraftFields, KnownListing } from '../../utils/draftTypes';
import { failedWith } from '../../utils/failure';
import { randomKey } from '../../utils/randomKey';
import type { ApiClient } from '../api/client';
import { differingFields, fieldsOf, isBlank, readForm } from './form';
import type { Shelf } from './shelf';

export const knownListing = (copy: Listing, saved: DraftFields = fieldsOf(copy)): KnownListing => ({
  id: copy.id,
  version: copy.version,
  state: copy.state,
  modNote: copy.modNote ?? null,
  hasChanges: copy.hasUnsubmittedChanges ?? false,
  saved,
});

/** Makes it a draft that the server has yet to hear of. */
export const detached = (): Partial<Draft> => ({ listing: undefined, sending: undefined, conflict: undefined, creationKey: randomKey() });

/** Gives what the draft becomes: confirmed, in conflict, or ready to be sent again on a newer version. */
async function send(api: ApiClient, { listing, creationKey }: Draft, fields: DraftFields): Promise<Partial<Draft>> {
  if (!listing) return { listing: knownListing(await api.call('POST /listings', { body: fields, idempotencyKey: creationKey }), fields) };

  const params = { id: listing.id };
  // A count that the seller left alone is not sent, as it would undo the sales made meanwhile.
  const stock = fields.stock === listing.saved.stock ? undefined : fields.stock;
  try {
    const saved = await api.call('PUT /listings/:id/draft', { params, body: { ...fields, stock, version: listing.version } });
    return { listing: knownListing(saved, fields) };
  } catch (error) {
    if (!failedWith(error, 'stale_version')) throw error;
  }

  const theirs = await api.call('GET /listings/:id/draft', { params });
  const matches = (ours: DraftFields) => differingFields(fieldsOf(theirs), ours).every(name => name === 'stock' && stock === undefined);
  // The newer version is this very save if its reply was lost, or else may say what the older one said.
  const agreed = [fields, listing.saved].find(matches);
  return agreed ? { listing: knownListing(theirs, agreed) } : { conflict: theirs };
}

/** Brings the server's working copy up to the form. A save is noted on the device before it leaves, so it takes effect exactly once. */
export async function saveToServer(api: ApiClient, shelf: Shelf, id: string): Promise<void> {
  const draft = shelf.get(id);
  if (!draft || draft.conflict || isBlank(draft)) return;
  const current = readForm(draft.form).fields;
  const isSaved = ({ listing }: Partial<Draft>) => listing && differingFields(current, listing.saved).length === 0;
  if (!draft.sending && isSaved(draft)) return;

  const sending = draft.sending ?? current;
  await shelf.change(id, () => ({ sending }));
  const outcome = await send(api, draft, sending).catch(async (error: unknown) => {
    // Deleted on another device, or removed by a moderator: what was typed here lives on as a new draft.
    if (failedWith(error, 'key_reused') || (draft.listing && failedWith(error, 'not_found', 'wrong_state'))) return detached();
    if (failedWith(error, 'invalid')) await shelf.change(id, () => ({ sending: undefined }));
    throw error;
  });
  await shelf.change(id, () => ({ sending: undefined, ...outcome }));
  if (!isSaved(outcome)) await saveToServer(api, shelf, id);
}
