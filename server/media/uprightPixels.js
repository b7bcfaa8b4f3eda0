// @ts-check
// JavaScript, because decoderProcess.js runs it with no compiler.
const sharp = require('sharp');

// Each picture is decoded once, so libvips' cache would only hold memory.
sharp.cache(false);
// Each thread has buffers of its own, so a picture's memory would grow with the machine's cores.
sharp.concurrency(1);
// An Ultra HDR photo is then read as the plain JPEG that it also is.
sharp.block({ operation: ['VipsForeignLoadUhdr'] });

/**
 * @typedef {{ longEdge: number, limitInputPixels?: number, failOn?: 'error' | 'warning' }} Decoding
 * @typedef {{ data: Buffer, info: import('sharp').OutputInfo }} Pixels
 */

/**
 * Shrunk, upright and on white. Going through bare pixels leaves every tag behind, GPS above all.
 * @param {string | Buffer} picture
 * @param {Decoding} decoding
 * @returns {Promise<Pixels>}
 */
const uprightPixels = async (picture, { longEdge, ...options }) =>
  sharp(picture, options)
    .autoOrient()
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });

module.exports = { uprightPixels };
