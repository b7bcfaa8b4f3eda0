import type { Sharp } from 'sharp';

const EDGE = 32;
const WAVES = 8;
const SHAPE_BYTES = (WAVES * WAVES) / 8;
export const FINGERPRINT_BYTES = SHAPE_BYTES + 3;

const MOST_BITS_APART = 10;
const MOST_COLOUR_APART = 24;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const COSINES = Array.from({ length: WAVES }, (_, wave) =>
  Array.from({ length: EDGE }, (_, at) => Math.cos(((2 * at + 1) * (wave + 1) * Math.PI) / (2 * EDGE)))
);
const transform = (line: number[]) => COSINES.map(cosines => sum(line.map((value, at) => value * (cosines[at] ?? 0))));

/**
 * A perceptual hash, in hex: the signs of the picture's 64 lowest-frequency DCT coefficients, then its average colour. Resizing and
 * recompressing change neither.
 */
export async function fingerprintOf(picture: Sharp, averageColour: Buffer): Promise<string> {
  const grey = [...(await picture.resize(EDGE, EDGE, { fit: 'fill' }).greyscale().raw().toBuffer())];
  const rows = Array.from({ length: EDGE }, (_, y) => transform(grey.slice(y * EDGE, (y + 1) * EDGE)));
  const waves = COSINES.map((_, wave) => transform(rows.map(row => row[wave] ?? 0)));
  // A symmetrical picture has many coefficients near zero, whose signs would be noise.
  const noise = Math.max(1, sum(waves.flat().map(Math.abs)) / (WAVES * WAVES) / 10);
  const shape = waves.map(column => sum(column.map((wave, bit) => (wave > noise ? 1 << bit : 0))));
  return Buffer.concat([Buffer.from(shape), averageColour.subarray(0, 3)]).toString('hex');
}

const ONES = Uint8Array.from({ length: 256 }, (_, byte) => byte.toString(2).replaceAll('0', '').length);

/** The first of `known`, which is fingerprints laid end to end, that looks like `fingerprint`. */
export function findLookalike(fingerprint: string, known: Buffer): string | undefined {
  const wanted = Buffer.from(fingerprint, 'hex');
  for (let start = 0; start < known.length; start += FINGERPRINT_BYTES) {
    let isAlike = true;
    for (let at = SHAPE_BYTES; isAlike && at < FINGERPRINT_BYTES; at++)
      isAlike = Math.abs(wanted[at]! - known[start + at]!) <= MOST_COLOUR_APART;
    for (let at = 0, apart = 0; isAlike && at < SHAPE_BYTES; at++)
      isAlike = (apart += ONES[wanted[at]! ^ known[start + at]!]!) <= MOST_BITS_APART;
    if (isAlike) return known.toString('hex', start, start + FINGERPRINT_BYTES);
  }
  return undefined;
}
