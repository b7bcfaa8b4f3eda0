import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { cutOf, type Shaping, type Size } from '../../domain/media/photoGeometry';
import { CallFailure } from '../../utils/failure';

async function localUri(uri: string): Promise<string> {
  if (!uri.startsWith('http')) return uri;
  const download = File.downloadFileAsync(uri, new File(Paths.cache, 'retouched-photo'), { idempotent: true });
  return (await download.catch(() => Promise.reject(new CallFailure('network')))).uri;
}

/** Upright and of the size to upload, from anything that the phone can decode, HEIC included. The server turns transparency white. */
export async function preparePhoto(uri: string, shaping: Shaping = {}): Promise<Size & { uri: string }> {
  const steps = ImageManipulator.manipulate(await localUri(uri));
  const held: { release(): void }[] = [steps];
  try {
    // The picker's own figures ignore the EXIF orientation on some phones.
    const original = await steps.renderAsync().catch(() => Promise.reject(new CallFailure('not_a_picture', 415)));
    held.push(original);
    const { part, size, quality } = cutOf(original, shaping);
    if (part.width < original.width || part.height < original.height) steps.crop(part);
    steps.resize(size);
    if (shaping.quarterTurn) steps.rotate(90);
    const result = await steps.renderAsync();
    held.push(result);
    return await result.saveAsync({ format: SaveFormat.WEBP, compress: quality });
  } finally {
    // Eight decoded camera pictures waiting for the garbage collector would end the app on a small phone.
    held.forEach(thing => thing.release());
  }
}
