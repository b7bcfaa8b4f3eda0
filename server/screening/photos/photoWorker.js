// @ts-check
const { framesOf } = require('./frames');
const { BAND_COUNT, HASH_BYTES, bandsOf, fits, hashOf, integralOf, likeness, mirrored } = require('./hashes');
const { overlayAgreement } = require('./overlay');

/**
 * @typedef {import('./frames').Grey} Grey
 * @typedef {import('./overlay').Coloured} Coloured
 * @typedef {import('./hashes').Square} Square
 * @typedef {import('./hashes').Integral} Integral
 * @typedef {{ place: number, hash: Uint8Array, bands: number[] }} StoredHash `place` tells which of the photo's middles it is.
 * @typedef {{ squares: Square[], bands: Int32Array[] }} Sweep A band has two values for each square: plain, then mirrored.
 * @typedef {{ square: Square, isMirrored: boolean, likeness: number }} Fit Where a stored hash best fits a picture.
 */

/** Only squares in the middle of a photo are stored, which crops and banners leave alone. These are their shares of the short edge. */
const MIDDLES = [0.5, 0.64, 0.78];
const MOST_OF_IT = 0.9;
/** They may be anywhere near the middle of a copy, so a search tries these shares, each shifted in steps of a share of its side. */
const SEARCHED = Array.from({ length: 12 }, (_, step) => 0.46 * 1.07 ** step);
const SHIFT = 0.033;
const MOST_SHIFTS = 6;
/** The likeness from which a fit is improved, and from which it is worth comparing the photos. */
const PROMISING = 0.5;
const CLOSE = 0.65;

/**
 * @param {Grey} picture
 * @param {number[]} shares
 * @returns {Square[]}
 */
const middlesOf = (picture, shares) =>
  framesOf(picture).flatMap(({ left, top, width, height }) =>
    shares.map(share => ({ x: left + width / 2, y: top + height / 2, side: share * Math.min(width, height), stretch: 1 }))
  );

/**
 * The last has the picture's own proportions, so that it stays the same when the picture is stretched.
 * @param {Grey} picture
 * @returns {Square[]}
 */
function storedSquares(picture) {
  const { width, height } = picture;
  return [...middlesOf(picture, MIDDLES), { x: width / 2, y: height / 2, side: MOST_OF_IT * width, stretch: height / width }];
}

/**
 * What is stored of a photo, so that its copies find it.
 * @param {Grey} picture
 * @returns {StoredHash[]}
 */
function storedHashes(picture) {
  const integral = integralOf(picture);
  return storedSquares(picture).flatMap((middle, place) => {
    const hash = hashOf(integral, middle);
    return hash ? { place, hash: new Uint8Array(hash.buffer), bands: bandsOf(hash) } : [];
  });
}

/**
 * Places along one axis, a step apart, with the last ones drawn in to the picture's edge: a crop often ends just there.
 * @param {number} centre
 * @param {number} side
 * @param {number} length
 */
function placesAround(centre, side, length) {
  const places = Array.from({ length: 2 * MOST_SHIFTS + 1 }, (_, step) => centre + (step - MOST_SHIFTS) * SHIFT * side);
  return [...new Set(places.map(place => Math.max(side / 2 + 0.01, Math.min(length - side / 2 - 0.01, place))))];
}

/**
 * @param {Grey} picture
 * @param {Square} middle
 */
const shifted = ({ width, height }, { x, y, side }) =>
  placesAround(y, side, height)
    .flatMap(down => placesAround(x, side, width).map(across => ({ x: across, y: down, side, stretch: 1 })))
    .filter(square => Math.hypot(square.x - x, square.y - y) <= (MOST_SHIFTS + 0.5) * SHIFT * side);

/**
 * The bands of every square that could be another photo's middle.
 * @param {Grey} picture
 * @returns {Sweep}
 */
function sweep(picture) {
  const integral = integralOf(picture);
  // The stored squares themselves come last and so win ties: an exact copy is always found.
  const squares = [...middlesOf(picture, SEARCHED).flatMap(middle => shifted(picture, middle)), ...storedSquares(picture)];
  const hashed = squares.flatMap(square => {
    const hash = fits(integral, square) && hashOf(integral, square);
    return hash ? { square, sides: [bandsOf(hash), bandsOf(mirrored(hash))] } : [];
  });
  return {
    squares: hashed.map(({ square }) => square),
    bands: Array.from({ length: BAND_COUNT }, (_, band) =>
      Int32Array.from(hashed.flatMap(({ sides }) => sides.map(bands => bands[band] ?? 0)))
    ),
  };
}

/**
 * @param {Integral} integral
 * @param {Int8Array} hash
 * @param {Omit<Fit, 'likeness'>} place
 * @returns {Fit}
 */
function fitAt(integral, hash, { square, isMirrored }) {
  const seen = fits(integral, square) && hashOf(integral, square);
  return { square, isMirrored, likeness: seen ? likeness(isMirrored ? mirrored(seen) : seen, hash) : 0 };
}

/** @param {Fit[]} some */
const bestOf = some => some.reduce((best, fit) => (fit.likeness > best.likeness ? fit : best));

/**
 * Moves and resizes the square for as long as that improves the fit.
 * @param {Integral} integral
 * @param {Int8Array} hash
 * @param {Fit} fit
 */
function improved(integral, hash, fit) {
  for (let step = SHIFT / 2; fit.likeness >= PROMISING && step > SHIFT / 20;) {
    const { isMirrored, square } = fit;
    const by = step * square.side;
    const moves = /** @type {const} */ (['x', 'y', 'side']).flatMap(part =>
      [by, -by].map(move => ({ ...square, [part]: square[part] + move }))
    );
    const better = bestOf([fit, ...moves.map(moved => fitAt(integral, hash, { square: moved, isMirrored }))]);
    if (better === fit) step /= 2;
    fit = better;
  }
  return fit;
}

/**
 * The candidates that come close to some square of the picture, closest first.
 * @param {{ picture: Grey, swept: Sweep, hashes: Uint8Array }} task The candidates' stored hashes, end to end.
 * @returns {{ candidate: number, fit: Fit }[]}
 */
function closeFits({ picture, swept, hashes }) {
  const integral = integralOf(picture);
  const placesByBand = swept.bands.map(values => new Map([...values].map((value, place) => [value, place])));
  const all = Array.from({ length: hashes.length / HASH_BYTES }, (_, candidate) => {
    const hash = new Int8Array(hashes.buffer, hashes.byteOffset + candidate * HASH_BYTES, HASH_BYTES);
    const places = new Set(bandsOf(hash).flatMap((value, band) => placesByBand[band]?.get(value) ?? []));
    const starts = [...places].flatMap(place => {
      const square = swept.squares[place >> 1];
      return square ? fitAt(integral, hash, { square, isMirrored: place % 2 === 1 }) : [];
    });
    return starts.length ? [{ candidate, fit: improved(integral, hash, bestOf(starts)) }] : [];
  });
  return all
    .flat()
    .filter(({ fit }) => fit.likeness >= CLOSE)
    .sort((a, b) => b.fit.likeness - a.fit.likeness);
}

/**
 * Lays a photo over the original whose stored square `place` fits it, and gives the share of them that agrees.
 * @param {{ picture: Coloured, fit: Fit, original: Coloured, place: number }} task
 */
function agreement({ picture, fit, original, place }) {
  const middle = storedSquares(original)[place];
  return middle ? overlayAgreement(picture, original, { ...fit, middle }) : 0;
}

module.exports = { agreement, closeFits, storedHashes, sweep };
