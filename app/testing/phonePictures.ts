// Stands in for expo-image-manipulator. It decodes a real file, or makes up a picture from a name such as IMG-4032x3024.HEIC.
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { File, Paths } from './phoneFiles';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** What the app has decoded, and how many native objects it has not released. */
export const phoneMemory = { decoded: [], held: 0 };

function releasable() {
  phoneMemory.held++;
  return () => void phoneMemory.held--;
}

function load(uri) {
  const file = new File(uri);
  if (file.exists) return sharp(file.path);
  const [, width, height] = /(\d+)x(\d+)\.\w+$/.exec(uri) ?? [];
  return sharp({ create: { width: Number(width), height: Number(height), channels: 3, background: 'teal' } });
}

function manipulate(uri) {
  phoneMemory.decoded.push(uri);
  const steps = [];
  async function renderAsync() {
    const shaped = () => steps.reduce((so, step) => step(so), load(uri));
    const { width, height } = steps.length ? (await shaped().raw().toBuffer({ resolveWithObject: true })).info : await load(uri).metadata();
    async function saveAsync({ format, compress }) {
      const file = new File(Paths.cache, `${randomUUID()}.${format}`);
      await shaped()
        .toFormat(format, { quality: Math.round(100 * compress) })
        .toFile(file.path);
      return { uri: file.uri, width, height };
    }
    return { width, height, saveAsync, release: releasable() };
  }
  return {
    crop: ({ originX, originY, ...size }) => void steps.push(image => image.extract({ left: originX, top: originY, ...size })),
    resize: size => void steps.push(image => image.resize({ ...size, fit: 'fill' })),
    rotate: degrees => void steps.push(image => image.rotate(degrees)),
    renderAsync,
    release: releasable(),
  };
}

/** The bytes of a plain JPEG. */
export const picture = (width, height) => load(`${width}x${height}.jpg`).jpeg().toBuffer();

export const ImageManipulator = { manipulate };
