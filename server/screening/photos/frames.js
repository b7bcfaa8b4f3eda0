// @ts-check
// This folder's JavaScript runs on a worker thread, which has no compiler.

/**
 * @typedef {{ pixels: Uint8Array, width: number, height: number }} Grey One byte a pixel, row by row.
 * @typedef {{ left: number, top: number, width: number, height: number }} Frame
 */

/** Compression leaves this much noise on a plain ground. */
const NOISE = 3;
/** Shares of a line that are of one shade: in a border, and in a line of an app's text and buttons. */
const BORDER = 0.97;
const INTERFACE = 0.55;
const SMALLEST_SHARE = 0.25;
const SAME_FRAME = 0.04;

/** @param {number[]} line */
function plainShare(line) {
  const counts = new Uint16Array(256 + 2 * NOISE);
  for (const shade of line) for (let near = shade; near <= shade + 2 * NOISE; near++) counts[near] = (counts[near] ?? 0) + 1;
  return Math.max(...counts) / line.length;
}

/** @typedef {(shares: number[]) => [start: number, length: number]} Cut */

/** @type {Cut} */
function withoutBorders(shares) {
  const start = shares.findIndex(share => share < BORDER);
  return [start, start < 0 ? 0 : shares.findLastIndex(share => share < BORDER) + 1 - start];
}

/** @type {Cut} */
function longestBusyRun(shares) {
  /** @type {[number, number]} */
  let longest = [0, 0];
  let start = 0;
  shares.forEach((share, at) => {
    if (share >= INTERFACE) start = at + 1;
    else if (at + 1 - start > longest[1]) longest = [start, at + 1 - start];
  });
  return longest;
}

/**
 * @param {number} length
 * @param {(at: number) => number} value
 */
const listOf = (length, value) => Array.from({ length }, (_, at) => value(at));

/**
 * @param {Grey} picture
 * @param {Cut} cutRows
 * @returns {Frame}
 */
function innerFrame({ pixels, width, height }, cutRows) {
  /** @type {(x: number, y: number) => number} */
  const shade = (x, y) => pixels[y * width + x] ?? 0;
  const [top, rows] = cutRows(listOf(height, y => plainShare(listOf(width, x => shade(x, y)))));
  const [left, columns] = withoutBorders(listOf(width, x => plainShare(listOf(rows, y => shade(x, top + y)))));
  return { left, top, width: columns, height: rows };
}

/**
 * Where the photo may be within a picture: all of it, the part inside plain borders, or the part of a screenshot that is not interface.
 * Most pictures have one frame.
 * @param {Grey} picture
 * @returns {Frame[]}
 */
function framesOf(picture) {
  const { width, height } = picture;
  const edge = Math.min(width, height);
  /** @type {Frame[]} */
  const frames = [{ left: 0, top: 0, width, height }];
  for (const frame of [withoutBorders, longestBusyRun].map(cut => innerFrame(picture, cut))) {
    const sides = /** @type {const} */ (['left', 'top', 'width', 'height']);
    const isKnown = frames.some(known => sides.every(side => Math.abs(known[side] - frame[side]) <= SAME_FRAME * edge));
    if (!isKnown && Math.min(frame.width, frame.height) >= SMALLEST_SHARE * edge) frames.push(frame);
  }
  return frames;
}

module.exports = { framesOf };
