import { LIMITS } from '@marketplace/contract/limits';
import { PHOTO_SIZES, type PhotoSize } from '@marketplace/contract/references';
import sharp, { type Sharp } from 'sharp';
import { concurrencyLimiter } from '../core/concurrency';
import { decode, inspect } from './decoding';
import { uprightPixels, type Pixels } from './uprightPixels';

export const SHARE_EDGE = 600;

const within = (edge: number) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

const RENDITIONS: Record<PhotoSize, (picture: Sharp) => Sharp> = {
  // Cards crop their picture, so it is the short edge that must be long enough: on a 720 px screen, a card takes 320.
  thumb: picture => picture.resize({ ...within(320), fit: 'outside' }).webp({ quality: 56, effort: 5 }),
  medium: picture => picture.resize(within(800)).webp({ quality: 68, effort: 2 }),
  // Well above the quality that the app sends, so that encoding it again loses little.
  full: picture => picture.webp({ quality: 82, effort: 1 }),
  // WhatsApp previews only a JPEG at least 300 px wide and under 300 KB.
  share: picture => picture.resize(SHARE_EDGE, SHARE_EDGE, { fit: 'contain', background: 'white' }).jpeg({ quality: 72 }),
};

export interface Renditions {
  width: number;
  height: number;
  placeholder: string;
  files: { size: PhotoSize; bytes: Buffer }[];
}

async function render({ data, info }: Pixels): Promise<Renditions> {
  const pixels = () => sharp(data, { raw: info });
  const [average, files] = await Promise.all([
    pixels().resize(1, 1, { fit: 'fill' }).raw().toBuffer(),
    Promise.all(PHOTO_SIZES.map(async size => ({ size, bytes: await RENDITIONS[size](pixels()).toBuffer() }))),
  ]);
  return { width: info.width, height: info.height, placeholder: `#${average.toString('hex', 0, 3)}`, files };
}

// A decoded picture takes tens of megabytes, and two already keep every picture thread busy.
const limited = concurrencyLimiter(2);
const withDecoderSlot = concurrencyLimiter(1);

export async function renderUpload(file: string): Promise<Renditions> {
  const upload = await inspect(file);
  if (upload.isLight) return limited(async () => render(await decode(upload)));
  // The slot is held until the decoded pixels have been used, so that they never pile up in memory.
  return withDecoderSlot(async () => {
    const pixels = await decode(upload);
    return limited(() => render(pixels));
  });
}

export const renderDrawing = (drawing: Buffer): Promise<Renditions> =>
  limited(async () => render(await uprightPixels(drawing, { longEdge: LIMITS.photoLongEdge })));
