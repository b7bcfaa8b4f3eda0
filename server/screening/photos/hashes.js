// @ts-check
// Stored hashes depend on this file, on frames.js and on the worker's `MIDDLES`: after a change, raise the version in backfill.ts.

/**
 * @typedef {{ x: number, y: number, side: number, stretch: number }} Square Its centre, its width, and its height as a multiple of that.
 * @typedef {{ sums: Float64Array, width: number, height: number }} Integral The sum of the pixels above and left of each corner.
 */

const CELLS = 24;
const WAVES = 12;
/** A hash is the strength of each of a square's broadest waves (its DCT), one signed byte each. */
const HASH_BYTES = WAVES * WAVES;
const BAND_COUNT = 8;
const BAND_BITS = 24;
const BANDED_WAVES = 72;
/** Below this a square is nearly plain, and would be like every other plain one. */
const FAINTEST = 150;
/** A symmetrical picture has many waves near zero, whose sign is noise. */
const ZERO = 2;

const COSINES = Float32Array.from({ length: WAVES * CELLS }, (_, at) =>
  Math.cos(((2 * (at % CELLS) + 1) * Math.floor(at / CELLS) * Math.PI) / (2 * CELLS))
);
/** Photos have weaker fine waves than broad ones. This evens them, so that every wave counts. */
const WEIGHTS = Float32Array.from({ length: HASH_BYTES }, (_, at) => Math.hypot(at % WAVES, Math.floor(at / WAVES)) ** 1.5);

/** Broadest first. Waves that run along one axis only are left out: a banner or a lamp changes them. */
const BY_BREADTH = [...WEIGHTS.keys()]
  .filter(at => at % WAVES > 0 && at >= WAVES)
  .sort((a, b) => (WEIGHTS[a] ?? 0) - (WEIGHTS[b] ?? 0) || a - b);
/** Each band takes one of every three waves, and no two bands take the same ones. */
const BAND_WAVES = Array.from({ length: BAND_COUNT }, (_, band) =>
  Array.from({ length: BAND_BITS }, (_, bit) => {
    const stride = BANDED_WAVES / BAND_BITS;
    return BY_BREADTH[bit * stride + ((band + bit * Math.floor(band / stride)) % stride)] ?? 0;
  })
);

/**
 * @param {import('./frames').Grey} picture
 * @returns {Integral}
 */
function integralOf({ pixels, width, height }) {
  const sums = new Float64Array((width + 1) * (height + 1));
  for (let y = 0; y < height; y++)
    for (let x = 0, row = 0; x < width; x++) {
      row += pixels[y * width + x] ?? 0;
      sums[(y + 1) * (width + 1) + x + 1] = (sums[y * (width + 1) + x + 1] ?? 0) + row;
    }
  return { sums, width, height };
}

/**
 * @param {Integral} picture
 * @param {Square} square
 */
const fits = ({ width, height }, { x, y, side, stretch }) => Math.min(x, width - x, y / stretch, (height - y) / stretch) >= side / 2;

// Reused, since a search hashes over a thousand squares.
const corners = new Float64Array((CELLS + 1) ** 2);
const cells = new Float32Array(CELLS * CELLS);
const halfway = new Float32Array(WAVES * CELLS);
const waves = new Float32Array(HASH_BYTES);

/**
 * Fills `cells` with the average shades of the square.
 * @param {Integral} picture
 * @param {Square} square
 */
function shrink({ sums, width, height }, { x, y, side, stretch }) {
  const step = side / CELLS;
  for (let row = 0; row <= CELLS; row++) {
    const down = y + (row * step - side / 2) * stretch;
    const top = Math.max(0, Math.min(height - 1, Math.floor(down)));
    for (let column = 0; column <= CELLS; column++) {
      const across = x - side / 2 + column * step;
      const left = Math.max(0, Math.min(width - 1, Math.floor(across)));
      const at = top * (width + 1) + left;
      const share = across - left;
      const above = (sums[at] ?? 0) * (1 - share) + (sums[at + 1] ?? 0) * share;
      const below = (sums[at + width + 1] ?? 0) * (1 - share) + (sums[at + width + 2] ?? 0) * share;
      corners[row * (CELLS + 1) + column] = above + (below - above) * (down - top);
    }
  }
  for (let cell = 0; cell < cells.length; cell++) {
    const at = cell + Math.floor(cell / CELLS);
    cells[cell] =
      ((corners[at] ?? 0) - (corners[at + 1] ?? 0) - (corners[at + CELLS + 1] ?? 0) + (corners[at + CELLS + 2] ?? 0)) /
      (step * step * stretch);
  }
}

/**
 * @param {Integral} picture
 * @param {Square} square
 */
function averageOf(picture, square) {
  shrink(picture, square);
  return cells.reduce((sum, cell) => sum + cell) / cells.length;
}

/**
 * How much lighter or darker than the whole square each of its cells is.
 * @param {Integral} picture
 * @param {Square} square
 */
function shadesOf(picture, square) {
  const average = averageOf(picture, square);
  return cells.map(cell => cell - average);
}

/**
 * Transforms each row of `from` into a column of `to`, so that twice makes the two-dimensional transform.
 * @param {Float32Array} from
 * @param {Float32Array} to
 */
function transform(from, to) {
  const rows = from.length / CELLS;
  for (let row = 0; row < rows; row++)
    for (let wave = 0; wave < WAVES; wave++) {
      let sum = 0;
      for (let at = 0; at < CELLS; at++) sum += (from[row * CELLS + at] ?? 0) * (COSINES[wave * CELLS + at] ?? 0);
      to[wave * rows + row] = sum;
    }
}

/**
 * @param {Integral} picture
 * @param {Square} square
 * @returns {Int8Array | undefined} Nothing for a plain square.
 */
function hashOf(picture, square) {
  shrink(picture, square);
  transform(cells, halfway);
  transform(halfway, waves);
  let energy = 0;
  for (let at = 0; at < HASH_BYTES; at++) energy += (waves[at] = (waves[at] ?? 0) * (WEIGHTS[at] ?? 0)) ** 2;
  const typical = Math.sqrt(energy / HASH_BYTES);
  if (typical < FAINTEST) return undefined;
  const hash = new Int8Array(HASH_BYTES);
  // Capped, so that a few strong waves, such as the edge of a banner, don't outweigh the rest.
  for (let at = 0; at < HASH_BYTES; at++) hash[at] = Math.max(-48, Math.min(48, Math.round(((waves[at] ?? 0) * 48) / typical)));
  return hash;
}

/**
 * The hash of the square's mirror image, in which every other wave across is upside down.
 * @param {Int8Array} hash
 */
const mirrored = hash => hash.map((wave, at) => (at % 2 ? -wave : wave));

/** @param {Float32Array} shades */
const mirroredShades = shades => shades.map((_, at) => shades[at + CELLS - 1 - 2 * (at % CELLS)] ?? 0);

/**
 * 1 for equal hashes, and about 0 for unrelated ones.
 * @param {ArrayLike<number>} a
 * @param {ArrayLike<number>} b
 */
function likeness(a, b) {
  let [ab, aa, bb] = [0, 0, 0];
  for (let at = 0; at < a.length; at++) {
    const [first, second] = [a[at] ?? 0, b[at] ?? 0];
    ab += first * second;
    aa += first * first;
    bb += second * second;
  }
  return ab / Math.sqrt(aa * bb);
}

/**
 * What the index holds. Hashes that are alike very probably share a band, and others very seldom do.
 * @param {Int8Array} hash
 */
const bandsOf = hash => BAND_WAVES.map(band => band.reduce((bits, at) => 2 * bits + Number((hash[at] ?? 0) > ZERO), 0));

module.exports = { BAND_COUNT, HASH_BYTES, averageOf, bandsOf, fits, hashOf, integralOf, likeness, mirrored, mirroredShades, shadesOf };
