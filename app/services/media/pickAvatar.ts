import { launchImageLibraryAsync } from 'expo-image-picker';
import { preparePhoto } from './preparePhoto';

const AVATAR_EDGE = 512;

/** The middle square of a picture from the gallery, made small, or null if none was chosen. The system's picker needs no permission. */
export async function pickAvatar(): Promise<string | null> {
  const [chosen] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  return chosen ? (await preparePhoto(chosen.uri, { squareEdge: AVATAR_EDGE })).uri : null;
}
