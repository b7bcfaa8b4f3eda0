import { saveFile } from '../site/saveFile';
import type { PictureFile, PictureSharing } from './pictureSharingTypes';

// Chrome refuses to share more files than this, and drops the downloads past it.
const atOnce = 10;

const asFile = ({ name, bytes }: PictureFile) => new File([bytes], name, { type: 'image/jpeg' });

const saving: PictureSharing = {
  way: 'save',
  atOnce,
  carriesCaption: false,
  async send(pictures) {
    pictures.map(asFile).forEach(saveFile);
    return true;
  },
};

export function pictureSharing(): PictureSharing {
  if (!navigator.canShare?.({ files: [asFile({ name: 'status.jpg', bytes: new Uint8Array() })] })) return saving;
  // Given pictures and text, WhatsApp for iOS keeps only the text.
  const carriesCaption = !/iPhone|iPad|Macintosh/.test(navigator.userAgent);
  return {
    way: 'share',
    atOnce,
    carriesCaption,
    async send(pictures, caption) {
      try {
        await navigator.share({ files: pictures.map(asFile), ...(carriesCaption && { text: caption }) });
        return true;
      } catch (error) {
        if (error instanceof DOMException && error.name === 'AbortError') return false;
        throw error;
      }
    },
  };
}
