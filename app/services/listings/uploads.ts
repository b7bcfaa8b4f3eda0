import type { DraftPhoto } from '../../domain/listings/draftTypes';
import { draftPhotoFiles } from '../../repositories/draftPhotoFiles';
import { CallFailure, failedWith } from '../../utils/failure';
import { randomKey } from '../../utils/randomKey';
import type { ApiClient } from '../api/client';
import type { DraftStore } from './draftStore';

const FILE_REFUSED = [413, 415];

async function upload(api: ApiClient, draftStore: DraftStore, { id: photoId, secondUploadKey }: DraftPhoto): Promise<Partial<DraftPhoto>> {
  const uri = await draftPhotoFiles.uriOf(photoId);
  if (!uri) return { refusal: 'photo_damaged' };
  const onProgress = (share: number) => draftStore.store.setState({ upload: { photoId, share } });
  onProgress(0);
  try {
    return { uploaded: await api.upload(uri, { idempotencyKey: secondUploadKey ?? photoId, onProgress }) };
  } catch (error) {
    if (error instanceof CallFailure && FILE_REFUSED.includes(error.status ?? 0)) return { refusal: error.code };
    throw error;
  } finally {
    draftStore.store.setState({ upload: null });
  }
}

/** One at a time and cover first: on a weak uplink, several at once would all time out. */
export async function uploadPhotos(api: ApiClient, draftStore: DraftStore, id: string): Promise<void> {
  const next = draftStore.get(id)?.form.photos.find(photo => !photo.uploaded && !photo.refusal);
  if (!next) return;
  const outcome = await upload(api, draftStore, next);
  await draftStore.change(id, ({ form }) => ({
    form: { ...form, photos: form.photos.map(photo => (photo.id === next.id ? { ...photo, ...outcome } : photo)) },
  }));
  await uploadPhotos(api, draftStore, id);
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
