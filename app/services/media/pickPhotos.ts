import { getPendingResultAsync, launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { PhotoSource, Picked } from './photoSources';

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

/** What the camera gave after Android had ended the app behind it. */
export async function photosTakenMeanwhile(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result) : [];
}
