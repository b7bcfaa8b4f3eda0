// @ts-check
// A process that decodes one picture for decoding.ts, and kills itself if that takes too much. It is JavaScript so that it starts quickly.
const sharp = require('sharp');
const { uprightPixels } = require('./uprightPixels');

const WATCH_MS = 2;

sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Heif'].map(format => `VipsForeignLoad${format}`) });

/** @type {{ file: string, decoding: import('./uprightPixels').Decoding, mostBytes: number, mostSeconds: number }} */
const { file, decoding, mostBytes, mostSeconds } = JSON.parse(process.argv[2] ?? '');

const watch = setInterval(() => {
  // Processor time, not the clock's, so that a busy machine refuses no honest picture.
  const { user, system } = process.cpuUsage();
  // A plain exit would wait for the decoding thread.
  if (process.memoryUsage.rss() > mostBytes || user + system > mostSeconds * 1e6) process.kill(process.pid, 'SIGKILL');
}, WATCH_MS);

/** @param {object} outcome */
function answer(outcome) {
  clearInterval(watch);
  process.send?.(outcome);
}
uprightPixels(file, decoding).then(
  pixels => answer({ pixels }),
  error => answer({ failure: error.message })
);
