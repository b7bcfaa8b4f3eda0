// Stands in for expo-image-manipulator. It "decodes" a name such as IMG-4032x3024.HEIC, and saves a real picture of the size asked for.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { File, Paths } from './phoneFiles';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

function manipulate(uri) {
  const [, width, height] = /(\d+)x(\d+)\.\w+$/.exec(uri) ?? [];
  let size = { width: Number(width), height: Number(height) };
  const release = () => {};

  async function saveAsync({ format }) {
    const file = new File(Paths.cache, `${randomUUID()}.${format}`);
    await sharp({ create: { ...size, channels: 3, background: 'teal' } }).toFile(file.path);
    return { uri: file.uri, ...size };
  }
  return {
    resize: next => void (size = next),
    renderAsync: async () => (width ? { ...size, saveAsync, release } : Promise.reject(new Error('Could not load the image'))),
    release,
  };
}

export const ImageManipulator = { manipulate };
