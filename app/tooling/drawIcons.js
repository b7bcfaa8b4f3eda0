// Draws the app's icons and splash mark, from the file at SITE_LOGO if that is set: `npm run icons -w app`.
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

const PICTURES = {
  'assets/icon.png': { size: 1024, scale: 0.68, isTile: true },
  'assets/mark.png': { size: 144, scale: 0.8, isTile: true },
  'public/logo.png': { size: 512, scale: 0.72, isTile: true },
  // Android's launcher masks all but the middle two thirds.
  'assets/adaptive-icon.png': { size: 1024, scale: 0.46 },
  'assets/monochrome-icon.png': { size: 1024, scale: 0.46, awning: WHITE },
  // Android's status bar keeps only the outline.
  'assets/notification-icon.png': { size: 96, scale: 1, awning: WHITE },
  'assets/splash-icon.png': { size: 512, scale: 0.8 },
};

function builtIn({ size, scale, isTile, awning = ORANGE }) {
  const shapes = (isTile ? `<rect width="24" height="24" fill="${BLUE}"/>` : '') + mark(scale, awning);
  return sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 24 24">${shapes}</svg>`));
}

function fromLogo({ size, scale, isTile }) {
  const margin = isTile ? 0 : Math.round((size * (1 - scale)) / 2);
  const background = isTile ? WHITE : 'transparent';
  return sharp(path.resolve(process.env.INIT_CWD ?? '', process.env.SITE_LOGO), { autoOrient: true })
    .flatten(isTile ? { background } : false)
    .resize(size - 2 * margin, size - 2 * margin, { fit: 'contain', background })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background });
}

const draw = process.env.SITE_LOGO ? fromLogo : builtIn;
for (const [name, picture] of Object.entries(PICTURES))
  void draw(picture)
    .png({ compressionLevel: 9 })
    .toFile(path.join(__dirname, '..', name));
