import { HEAD_BYTES, isHeic, isJpeg, JPEG_END_MARKER } from '@marketplace/contract/media/pictureFormats';
import { cutOf, type Shaping, type Size } from '../../domain/media/photoGeometry';
import { CallFailure } from '../../utils/failure';

const JPEG_QUALITY = 0.8;

/** Safari reads WebP, but asked to write one it gives a PNG. */
const writesWebp = () =>
  Object.assign(document.createElement('canvas'), { width: 1, height: 1 }).toDataURL('image/webp').startsWith('data:image/webp');

/** Detects a truncated JPEG: decoders fill the missing end with mid grey. Which corner that is depends on the picture's orientation. */
function isCutShort(picture: ImageBitmap): boolean {
  const pen = document.createElement('canvas').getContext('2d', { willReadFrequently: true })!;
  return [0, picture.width - 1].some(x =>
    [0, picture.height - 1].some(y => {
      pen.drawImage(picture, x, y, 1, 1, 0, 0, 1, 1);
      return pen.getImageData(0, 0, 1, 1).data.join() === '128,128,128,255';
    })
  );
}

async function decodeWithEndMarker(file: Blob): Promise<ImageBitmap> {
  const picture = await createImageBitmap(new Blob([file, JPEG_END_MARKER])).catch(() => undefined);
  if (picture && !isCutShort(picture)) return picture;
  picture?.close();
  throw new CallFailure('photo_damaged', 415);
}

async function decode(uri: string): Promise<ImageBitmap> {
  const file = await (await fetch(uri).catch(() => Promise.reject(new CallFailure('network')))).blob();
  return createImageBitmap(file).catch(async () => {
    const head = new Uint8Array(await file.slice(0, HEAD_BYTES).arrayBuffer());
    if (isJpeg(head)) return decodeWithEndMarker(file);
    throw new CallFailure(isHeic(head) ? 'photo_heic' : 'not_a_picture', 415);
  });
}

/** Not expo-image-manipulator, which in a browser resamples in JavaScript on the main thread and leaves transparency black. */
export async function preparePhoto(uri: string, shaping: Shaping = {}): Promise<Size & { uri: string }> {
  const picture = await decode(uri);
  const { part, size: cut, quality } = cutOf(picture, shaping);
  const { width, height } = cut;
  const size = shaping.quarterTurn ? { width: height, height: width } : { width, height };
  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = Object.assign(canvas.getContext('2d')!, { fillStyle: 'white', imageSmoothingQuality: 'high' as const });
  pen.fillRect(0, 0, size.width, size.height);
  if (shaping.quarterTurn) pen.setTransform(0, 1, -1, 0, size.width, 0);
  pen.drawImage(picture, part.originX, part.originY, part.width, part.height, 0, 0, width, height);
  picture.close();

  const format: [string, number] = writesWebp() ? ['image/webp', quality] : ['image/jpeg', JPEG_QUALITY];
  const file = await new Promise<Blob | null>(resolve => canvas.toBlob(resolve, ...format));
  if (!file) throw new CallFailure('not_a_picture', 415);
  return { uri: URL.createObjectURL(file), ...size };
}
