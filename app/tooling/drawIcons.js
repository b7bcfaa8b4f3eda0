// Draws the app's icon, splash mark and favicon into assets/: `npm run icons -w app`.
const path = require('node:path');
const { mdiStorefront } = require('@mdi/js');
const sharp = require('sharp');

const BLUE = '#1565C0';
const ORANGE = '#FF9800';
const WHITE = '#FFFFFF';

/** The shop front on a 24-unit square, scaled about its centre, with the awning in its own colour. */
const mark = (scale, awning) => `
  <g transform="translate(12 12) scale(${scale}) translate(-12 -12)">
    <clipPath id="awning"><rect width="24" height="13.5"/></clipPath>
    <clipPath id="shop"><rect y="13.5" width="24" height="10.5"/></clipPath>
    <path d="${mdiStorefront}" fill="${awning}" clip-path="url(#awning)"/>
    <path d="${mdiStorefront}" fill="${WHITE}" clip-path="url(#shop)"/>
  </g>`;
const tile = radius => `<rect width="24" height="24" rx="${radius}" fill="${BLUE}"/>`;

const PICTURES = {
  'icon.png': [1024, tile(0) + mark(0.68, ORANGE)],
  // Android's launcher masks all but the middle two thirds.
  'adaptive-icon.png': [1024, mark(0.46, ORANGE)],
  'monochrome-icon.png': [1024, mark(0.46, WHITE)],
  // Android's status bar keeps only the outline.
  'notification-icon.png': [96, mark(1, WHITE)],
  'splash-icon.png': [512, mark(0.8, ORANGE)],
  'favicon.png': [96, tile(5) + mark(0.8, ORANGE)],
};

for (const [name, [size, shapes]] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 24 24">${shapes}</svg>`;
  void sharp(Buffer.from(svg))
    .png({ compressionLevel: 9 })
    .toFile(path.join(__dirname, '../assets', name));
}
