import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const AVATAR_EDGE = 512;

/** The middle square of a picture from the gallery, as a small JPEG, or null if none was chosen. The system's picker needs no permission. */
export async function pickAvatar(): Promise<string | null> {
  const [chosen] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!chosen) return null;
  const upright = await ImageManipulator.manipulate(chosen.uri).renderAsync();
  const side = Math.min(upright.width, upright.height);
  const square = await ImageManipulator.manipulate(chosen.uri)
    .crop({ originX: Math.floor((upright.width - side) / 2), originY: Math.floor((upright.height - side) / 2), width: side, height: side })
    .resize({ width: Math.min(side, AVATAR_EDGE) })
    .renderAsync();
  return (await square.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 })).uri;
}
