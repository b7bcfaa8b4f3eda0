import { HEIC_HEAD_BYTES, isHeic } from '@marketplace/contract/heic';
import { CallFailure } from '../../utils/failure';
import { pixelsIn, uploadSize, WHOLE_PICTURE, type Retouch, type Size } from '../../utils/photoGeometry';
import { JPEG_QUALITY } from './photoSources';

async function decode(uri: string): Promise<ImageBitmap> {
  const file = await (await fetch(uri).catch(() => Promise.reject(new CallFailure('network')))).blob();
  return createImageBitmap(file).catch(async () => {
    const head = new Uint8Array(await file.slice(0, HEIC_HEAD_BYTES).arrayBuffer());
    throw new CallFailure(isHeic(head) ? 'photo_heic' : 'not_a_picture', 415);
  });
}

/** Not expo-image-manipulator, which in a browser resamples in JavaScript on the main thread and leaves transparency black. */
export async function preparePhoto(uri: string, { crop = WHOLE_PICTURE, quarterTurn }: Retouch = {}): Promise<Size & { uri: string }> {
  const picture = await decode(uri);
  const part = pixelsIn(crop, picture);
  const { width, height } = uploadSize(part);
  const size = quarterTurn ? { width: height, height: width } : { width, height };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = Object.assign(canvas.getContext('2d')!, { fillStyle: 'white', imageSmoothingQuality: 'high' as const });
  pen.fillRect(0, 0, size.width, size.height);
  if (quarterTurn) pen.setTransform(0, 1, -1, 0, size.width, 0);
  pen.drawImage(picture, part.originX, part.originY, part.width, part.height, 0, 0, width, height);
  picture.close();

  const jpeg = await new Promise<Blob | null>(resolve => canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY));
  if (!jpeg) throw new CallFailure('not_a_picture', 415);
  return { uri: URL.createObjectURL(jpeg), ...size };
}
