import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { CallFailure } from '../../utils/failure';
import { pixelsIn, uploadSize, type Retouch, type Size } from '../../utils/photoGeometry';
import { JPEG_QUALITY } from './photoSources';

async function localUri(uri: string): Promise<string> {
  if (!uri.startsWith('http')) return uri;
  const download = File.downloadFileAsync(uri, new File(Paths.cache, 'retouched-photo'), { idempotent: true });
  return (await download.catch(() => Promise.reject(new CallFailure('network')))).uri;
}

/** An upright JPEG of the size to upload, from anything that the phone can decode, HEIC included. */
export async function preparePhoto(uri: string, { crop, quarterTurn }: Retouch = {}): Promise<Size & { uri: string }> {
  const steps = ImageManipulator.manipulate(await localUri(uri));
  try {
    // The picker's own figures ignore the EXIF orientation on some phones.
    const original = await steps.renderAsync().catch(() => Promise.reject(new CallFailure('not_a_picture', 415)));
    const part = crop && pixelsIn(crop, original);
    if (part) steps.crop(part);
    steps.resize(uploadSize(part ?? original));
    if (quarterTurn) steps.rotate(90);
    const result = await steps.renderAsync();
    const saved = await result.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // Eight decoded camera pictures waiting for the garbage collector would end the app on a small phone.
    [original, result].forEach(image => image.release());
    return saved;
  } finally {
    steps.release();
  }
}
