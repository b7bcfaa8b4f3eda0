import { photoPath, type PhotoSize } from '@marketplace/contract/references';
import type { DraftPhoto } from '../../domain/listings/draftTypes';
import type { Retouch } from '../../domain/media/photoGeometry';
import { draftPhotoFiles } from '../../repositories/draftPhotoFiles';
import { randomKey } from '../../utils/randomKey';
import { serverUrl } from '../../utils/serverUrl';
import { preparePhoto } from '../media/preparePhoto';

/** Resizes a picture and keeps it on the device, ready to join a draft. */
export async function importPhoto(source: string, retouch?: Retouch): Promise<DraftPhoto> {
  const { uri, width, height } = await preparePhoto(source, retouch);
  const id = randomKey();
  await draftPhotoFiles.keep(id, uri);
  return { id, width, height, onDevice: true };
}

/** The device's own file where there is one, which costs no data and shows offline. */
export async function addressOf({ id, onDevice, uploaded }: DraftPhoto, size: PhotoSize): Promise<string | null> {
  const file = onDevice ? await draftPhotoFiles.uriOf(id) : null;
  return file ?? (uploaded ? serverUrl(photoPath(uploaded.key, size)) : null);
}
