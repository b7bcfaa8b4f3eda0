import { LIMITS } from '@marketplace/contract/limits';
import { isRunningInExpoGo } from 'expo';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PictureFile, PictureSharing } from './pictureSharingTypes';

/** The file stays in the cache after sharing, as the other app may read it later. */
function fileUri({ name, bytes }: PictureFile): string {
  const folder = new Directory(Paths.cache, 'status');
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.write(bytes);
  return file.uri;
}

// Expo Go lacks react-native-share, and expo-sharing takes one file and no text.
const inExpoGo: PictureSharing = {
  way: 'share',
  atOnce: 1,
  carriesCaption: false,
  async send(pictures) {
    for (const picture of pictures) await shareAsync(fileUri(picture), { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
    return true;
  },
};

export function pictureSharing(): PictureSharing {
  if (isRunningInExpoGo()) return inExpoGo;
  // Given pictures and text, WhatsApp for iOS keeps only the text.
  const carriesCaption = Platform.OS === 'android';
  return {
    way: 'share',
    atOnce: LIMITS.picturesSharedAtOnce,
    carriesCaption,
    async send(pictures, caption) {
      // Not imported at the top, since it throws as it loads where its native half is missing.
      const { default: Share } = await import('react-native-share');
      const content = { urls: pictures.map(fileUri), type: 'image/jpeg', ...(carriesCaption && { message: caption }) };
      return (await Share.open({ ...content, failOnCancel: false })).success;
    },
  };
}
