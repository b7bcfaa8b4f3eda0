import { HEAD_BYTES, isHeic, isJpeg } from '@marketplace/contract/media/pictureFormats';
import { File, FileMode, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { cutOf, type Shaping, type Size } from '../../domain/media/photoGeometry';
import { CallFailure } from '../../utils/failure';
import { JPEG_QUALITY } from './photoSources';

async function localUri(uri: string): Promise<string> {
  if (!uri.startsWith('http')) return uri;
  const download = File.downloadFileAsync(uri, new File(Paths.cache, 'retouched-photo'), { idempotent: true });
  return (await download.catch(() => Promise.reject(new CallFailure('network')))).uri;
}

/**
 * expo-image-manipulator cannot fill a background, and Android's JPEG encoder turns transparency black. So a picture that may be
 * transparent is sent as WebP, which the server flattens on white. A PNG would cost several times the data.
 */
function formatFor(uri: string): SaveFormat {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    const head = handle.readBytes(HEAD_BYTES);
    return isJpeg(head) || isHeic(head) ? SaveFormat.JPEG : SaveFormat.WEBP;
  } finally {
    handle.close();
  }
}

/** Upright and of the size to upload, from anything that the phone can decode, HEIC included. */
export async function preparePhoto(uri: string, shaping: Shaping = {}): Promise<Size & { uri: string }> {
  const source = await localUri(uri);
  const steps = ImageManipulator.manipulate(source);
  const held: { release(): void }[] = [steps];
  try {
    // The picker's own figures ignore the EXIF orientation on some phones.
    const original = await steps.renderAsync().catch(() => Promise.reject(new CallFailure('not_a_picture', 415)));
    held.push(original);
    const { part, size } = cutOf(original, shaping);
    if (part.width < original.width || part.height < original.height) steps.crop(part);
    steps.resize(size);
    if (shaping.quarterTurn) steps.rotate(90);
    const result = await steps.renderAsync();
    held.push(result);
    return await result.saveAsync({ format: formatFor(source), compress: JPEG_QUALITY });
  } finally {
    // Eight decoded camera pictures waiting for the garbage collector would end the app on a small phone.
    held.forEach(thing => thing.release());
  }
}
