import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { log } from '../../utils/log';
import { CAMERA_VISIT_MS, type PhotoSource, type Picked } from './photoSources';

const urisOf = (result: { assets?: { uri: string }[] | null }) => result.assets?.map(asset => asset.uri) ?? [];

/** The gallery is the system's own picker, which asks for a permission only on old phones. */
export async function pickPhotos(source: PhotoSource, most: number): Promise<Picked> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  try {
    if (source === 'camera') return urisOf(await launchCameraAsync({ mediaTypes: 'images' }));
    return urisOf(
      await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true, orderedSelection: true, selectionLimit: most })
    );
  } catch (error) {
    if (/PERMISSION/.test((error as { code?: string }).code ?? '')) return 'denied';
    throw error;
  }
}

/** Android's camera writes straight into a file that the picker made for it, whether or not the app is still running. */
function shotOnDisk(openedAt: number): string | undefined {
  const folder = new Directory(Paths.cache, 'ImagePicker');
  const isShot = (file: File) =>
    file.size > 0 && (file.lastModified ?? 0) > openedAt && (file.lastModified ?? 0) < openedAt + CAMERA_VISIT_MS;
  return (folder.exists ? folder.list() : []).find(entry => entry instanceof File && isShot(entry))?.uri;
}

/**
 * What the camera gave after Android had ended the app behind it. The picker remembers only if Android destroyed the screen in an
 * orderly way, which it does not when short of memory. `openedAt` is by the device's clock.
 */
export async function photosTakenMeanwhile(openedAt: number): Promise<string[] | 'lost'> {
  const result = await getPendingResultAsync().catch(log.warn);
  const [shot = shotOnDisk(openedAt)] = result && 'assets' in result ? urisOf(result) : [];
  return shot ? [shot] : 'lost';
}
