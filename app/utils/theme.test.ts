import { PALETTES, TONES } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(pair => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const INKS = ['text', 'muted', 'primary', 'deal', 'success', 'warning', 'danger'];
const PAIRS = [
  ...INKS.flatMap(ink => ['background', 'surface', 'sunken'].map(ground => [ink, ground])),
  ...Object.values(TONES).flatMap(({ ink, ground }) => [ink, 'text', 'muted'].map(text => [text, ground])),
  ['onPrimary', 'primary'],
  ['onDeal', 'dealFill'],
  ['onSuccess', 'success'],
  ['onDanger', 'danger'],
  ['onInverse', 'inverse'],
  ['inverseAction', 'inverse'],
];

test.each(Object.entries(PALETTES))('text in the %s theme has a contrast of 4.5', (_, colours) => {
  expect(PAIRS.filter(([ink, ground]) => contrast(colours[ink], colours[ground]) < 4.5)).toEqual([]);
});
