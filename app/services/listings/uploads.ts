import type { DraftPhoto } from '../../domain/listings/draftTypes';
import { draftPhotoFiles } from '../../repositories/draftPhotoFiles';
import { CallFailure, failedWith } from '../../utils/failure';
import { randomKey } from '../../utils/randomKey';
import type { ApiClient } from '../api/client';
import type { DraftStore } from './draftStore';

const FILE_REFUSED = [413, 415];
// The rest leaves in the time that a slow phone takes to start the next photo.
const MOSTLY_LEFT = 0.7;

async function upload(api: ApiClient, draftStore: DraftStore, photo: DraftPhoto, onLeft: () => void): Promise<Partial<DraftPhoto>> {
  const uri = await draftPhotoFiles.uriOf(photo.id);
  if (!uri) return { refusal: 'photo_damaged' };
  const show = (share?: number) => draftStore.store.setState(({ uploads }) => ({ uploads: { ...uploads, [photo.id]: share } }));
  function onProgress(share: number) {
    show(share);
    if (share >= MOSTLY_LEFT) onLeft();
  }
  show(0);
  try {
    return { uploaded: await api.upload(uri, { idempotencyKey: photo.secondUploadKey ?? photo.id, onProgress }) };
  } catch (error) {
    if (error instanceof CallFailure && FILE_REFUSED.includes(error.status ?? 0)) return { refusal: error.code };
    throw error;
  } finally {
    show(undefined);
  }
}

interface Sending {
  photoId: string;
  /** Most of it has left. */
  left: Promise<void>;
  /** The server's answer is in the draft. */
  answered: Promise<void>;
}

function startSending(api: ApiClient, draftStore: DraftStore, id: string, photo: DraftPhoto): Sending {
  let onLeft = () => {};
  const left = new Promise<void>(resolve => (onLeft = resolve));
  const answered = upload(api, draftStore, photo, onLeft).then(outcome =>
    draftStore.change(id, ({ form }) => ({
      form: { ...form, photos: form.photos.map(other => (other.id === photo.id ? { ...other, ...outcome } : other)) },
    }))
  );
  return { photoId: photo.id, left: Promise.race([left, answered]), answered };
}

/**
 * In turn and cover first: on a weak uplink, many at once would all time out. The next photo starts as the one before ends, so
 * that the line is never idle.
 */
export async function uploadPhotos(api: ApiClient, draftStore: DraftStore, id: string, before?: Sending): Promise<void> {
  const next = draftStore.get(id)?.form.photos.find(photo => !photo.uploaded && !photo.refusal && photo.id !== before?.photoId);
  if (!next && !before) return;
  const sending = next && startSending(api, draftStore, id, next);
  try {
    await Promise.all([before?.answered, sending?.left]);
  } catch (error) {
    // Otherwise the next attempt could send a photo that is still on its way.
    await Promise.allSettled([before?.answered, sending?.answered]);
    throw error;
  }
  await uploadPhotos(api, draftStore, id, sending);
}

/** The server clears away uploads that no listing holds, so a draft that waited long sends its own again. False if that cannot help. */
export async function forgetClearedUploads(draftStore: DraftStore, id: string, error: unknown): Promise<boolean> {
  const canResend = (photo: DraftPhoto) => photo.onDevice && photo.uploaded && !photo.secondUploadKey;
  if (!failedWith(error, 'invalid') || error.fields.photos !== 'photo_not_yours' || !draftStore.get(id)?.form.photos.some(canResend))
    return false;
  const unsent = (photo: DraftPhoto) => (canResend(photo) ? { ...photo, uploaded: undefined, secondUploadKey: randomKey() } : photo);
  await draftStore.change(id, ({ form }) => ({ form: { ...form, photos: form.photos.map(unsent) } }));
  return true;
}
