// @ts-check
const { averageOf, fits, hashOf, integralOf, likeness, mirrored, mirroredShades, shadesOf } = require('./hashes');

/**
 * @typedef {import('./frames').Grey & { reds: Uint8Array, blues: Uint8Array }} Coloured
 * @typedef {import('./hashes').Square} Square
 * @typedef {{ middle: Square, square: Square, isMirrored: boolean }} Alignment The original's `middle` lies on the copy's `square`.
 */

/** Two tiles agree from this likeness. A few alone prove nothing. */
const TILE_LIKENESS = 0.9;
const FEWEST_TILES = 8;
/** In a blurred tile the fine waves are only noise, so its shades may agree in their place. */
const SHADE_LIKENESS = 0.99;
/** A filter changes a tint by less than this, and a see-through banner changes fewer tiles than this. */
const OTHER_TINT = 28;
const MOST_OTHER_TINTS = 0.35;
const NO_TINT = 2;

/** @param {Coloured} picture */
function readerOf(picture) {
  const grey = integralOf(picture);
  const colours = [picture.reds, picture.blues].map(pixels => integralOf({ ...picture, pixels }));
  /** @param {Square} tile */
  const tintOf = tile => colours.map(colour => averageOf(colour, tile) - averageOf(grey, tile));
  return { grey, tintOf };
}

/**
 * Overlapping tiles of the original, each with the place that it has in the copy.
 * @param {Coloured} original
 * @param {Alignment} alignment
 */
function* tilePairs({ width, height }, { middle, square, isMirrored }) {
  const scale = square.side / middle.side;
  const stretch = square.stretch / middle.stretch;
  const side = Math.min(width, height) / 3;
  for (let y = side / 2; y < height; y += side / 3)
    for (let x = side / 2; x < width; x += side / 3) {
      const [across, down] = [(x - middle.x) * scale * (isMirrored ? -1 : 1), (y - middle.y) * scale * stretch];
      yield { tile: { x, y, side, stretch: 1 }, copied: { x: square.x + across, y: square.y + down, side: side * scale, stretch } };
    }
}

/**
 * The share of tiles in which two photos agree. One square cannot settle it: the middles of two plain T-shirts are alike.
 * @param {Coloured} copy
 * @param {Coloured} original
 * @param {Alignment} alignment
 */
function overlayAgreement(copy, original, alignment) {
  const [ours, theirs] = [readerOf(copy), readerOf(original)];
  let compared = 0;
  const tints = [];
  for (const { tile, copied } of tilePairs(original, alignment)) {
    const hash = fits(theirs.grey, tile) && fits(ours.grey, copied) && hashOf(theirs.grey, tile);
    if (!hash) continue;
    compared++;
    const seen = hashOf(ours.grey, copied);
    const shades = shadesOf(ours.grey, copied);
    const wavesAgree = seen && likeness(alignment.isMirrored ? mirrored(seen) : seen, hash) >= TILE_LIKENESS;
    if (wavesAgree || likeness(alignment.isMirrored ? mirroredShades(shades) : shades, shadesOf(theirs.grey, tile)) >= SHADE_LIKENESS)
      tints.push({ seen: ours.tintOf(copied), known: theirs.tintOf(tile) });
  }

  // A maker's pictures of one model in two colours are two photos, but a black-and-white copy is a copy.
  const isBlackAndWhite = tints.every(({ seen }) => Math.hypot(...seen) < NO_TINT);
  const recoloured = tints.filter(({ seen, known }) => Math.hypot(...seen.map((tint, at) => tint - (known[at] ?? 0))) > OTHER_TINT);
  return !isBlackAndWhite && recoloured.length > MOST_OTHER_TINTS * tints.length ? 0 : tints.length / Math.max(compared, FEWEST_TILES);
}

module.exports = { overlayAgreement };
