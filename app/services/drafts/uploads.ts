import { draftPhotoFiles } from '../../repositories/draftPhotoFiles';
import type { DraftPhoto } from '../../utils/draftTypes';
import { CallFailure, failedWith } from '../../utils/failure';
import { randomKey } from '../../utils/randomKey';
import type { ApiClient } from '../api/client';
import type { Shelf } from './shelf';

const FILE_REFUSED = [413, 415];

async function upload(api: ApiClient, shelf: Shelf, { id: photoId, secondUploadKey }: DraftPhoto): Promise<Partial<DraftPhoto>> {
  const uri = await draftPhotoFiles.uriOf(photoId);
  if (!uri) return { refusal: 'photo_damaged' };
  const onProgress = (share: number) => shelf.store.setState({ upload: { photoId, share } });
  onProgress(0);
  try {
    return { uploaded: await api.upload(uri, { idempotencyKey: secondUploadKey ?? photoId, onProgress }) };
  } catch (error) {
    if (error instanceof CallFailure && FILE_REFUSED.includes(error.status ?? 0)) return { refusal: error.code };
    throw error;
  } finally {
    shelf.store.setState({ upload: null });
  }
}

/** One at a time and cover first: on a weak uplink, several at once would all time out. */
export async function uploadPhotos(api: ApiClient, shelf: Shelf, id: string): Promise<void> {
  const next = shelf.get(id)?.form.photos.find(photo => !photo.uploaded && !photo.refusal);
  if (!next) return;
  const outcome = await upload(api, shelf, next);
  await shelf.change(id, ({ form }) => ({
    form: { ...form, photos: form.photos.map(photo => (photo.id === next.id ? { ...photo, ...outcome } : photo)) },
  }));
  await uploadPhotos(api, shelf, id);
}

/** The server clears away uploads that no listing holds, so a draft that waited long sends its own again. False if that cannot help. */
export async function forgetClearedUploads(shelf: Shelf, id: string, error: unknown): Promise<boolean> {
  const canResend = (photo: DraftPhoto) => photo.onDevice && photo.uploaded && !photo.secondUploadKey;
  if (!failedWith(error, 'invalid') || error.fields.photos !== 'photo_not_yours' || !shelf.get(id)?.form.photos.some(canResend))
    return false;
  const unsent = (photo: DraftPhoto) => (canResend(photo) ? { ...photo, uploaded: undefined, secondUploadKey: randomKey() } : photo);
  await shelf.change(id, ({ form }) => ({ form: { ...form, photos: form.photos.map(unsent) } }));
  return true;
}
