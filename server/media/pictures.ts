import type { RefusalCode } from '@marketplace/contract/errors';
import { isHeic } from '@marketplace/contract/heic';
import { LIMITS } from '@marketplace/contract/limits';
import { PHOTO_SIZES, type PhotoSize } from '@marketplace/contract/references';
import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../http/refusal';
import { fingerprintOf } from './fingerprints';

// Each upload is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

export const SHARE_EDGE = 600;

const within = (edge: number) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true }) as const;

const RENDITIONS: Record<PhotoSize, (picture: Sharp) => Sharp> = {
  // Cards crop their picture, so it is the short edge that must be long enough.
  thumb: picture => picture.resize({ ...within(360), fit: 'outside' }).webp({ quality: 54, effort: 3 }),
  medium: picture => picture.resize(within(800)).webp({ quality: 68, effort: 2 }),
  full: picture => picture.webp({ quality: 75, effort: 1 }),
  // WhatsApp previews only a JPEG at least 300 px wide and under 300 KB.
  share: picture => picture.resize(SHARE_EDGE, SHARE_EDGE, { fit: 'contain', background: 'white' }).jpeg({ quality: 72 }),
};

export interface Renditions {
  width: number;
  height: number;
  placeholder: string;
  fingerprint: string;
  files: { size: PhotoSize; bytes: Buffer }[];
}

const refuse = (code: RefusalCode) => (): never => {
  throw new Refusal(code);
};

/** Upright pixels only: going through them leaves every tag behind, GPS above all. */
async function decode(upload: Buffer) {
  if (upload.length === 0) throw new Refusal('not_a_picture');
  if (isHeic(upload)) throw new Refusal('photo_heic');
  const picture = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await picture.metadata().catch(refuse('not_a_picture'));
  if (!ACCEPTED_FORMATS.includes(format)) throw new Refusal('not_a_picture');
  if (width * height > LIMITS.photoPixels) throw new Refusal('photo_too_many_pixels');
  return picture
    .autoOrient()
    .resize(within(LIMITS.photoLongEdge))
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuse('photo_damaged'));
}

export async function renderPicture(upload: Buffer): Promise<Renditions> {
  const { data, info } = await decode(upload);
  const pixels = () => sharp(data, { raw: info });
  const [average, files] = await Promise.all([
    pixels().resize(1, 1, { fit: 'fill' }).raw().toBuffer(),
    Promise.all(PHOTO_SIZES.map(async size => ({ size, bytes: await RENDITIONS[size](pixels()).toBuffer() }))),
  ]);
  const fingerprint = await fingerprintOf(pixels(), average);
  return { width: info.width, height: info.height, placeholder: `#${average.toString('hex', 0, 3)}`, fingerprint, files };
}
