import { createHash } from 'node:crypto';
import { cp, readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { giveUp, inRoot } from './shell.mjs';

// Imported late, since this file is loaded before the packages are installed.
const appConfig = () => import('../../app/rspack.config.mjs');

// What those browsers lack, and neither the compiler nor app/browser/polyfills.js makes up for. The first is a regular expression's lookbehind.
const TOO_NEW =
  /\(\?<[=!]|\b((Object|Map)\.groupBy|Promise\.(withResolvers|try)|Array\.fromAsync|AbortSignal\.(any|timeout)|Intl\.(Segmenter|DisplayNames)|WeakRef)\(|\.(replaceChildren|roundRect|throwIfAborted|isWellFormed|toWellFormed|isSubsetOf)\(/;

const hashOf = text => createHash('md5').update(text).digest('hex');

async function bundle(entry, constants = {}) {
  const { build } = await import('esbuild');
  const { OLDEST_BROWSERS } = await appConfig();
  const define = Object.fromEntries(Object.entries(constants).map(([name, value]) => [name, JSON.stringify(value)]));
  const { outputFiles } = await build({
    target: Object.entries(OLDEST_BROWSERS).map(browser => browser.join('')),
    minify: true,
    entryPoints: [inRoot('app/browser', entry)],
    bundle: true,
    write: false,
    define,
  });
  return outputFiles[0].text;
}

/** Gives the addresses of the first download's scripts. */
async function bundleApp(folder) {
  const { rspack } = await import('@rspack/core');
  const { default: config } = await appConfig();
  const stats = await promisify(rspack)({ ...config, output: { ...config.output, path: folder } });
  if (stats.hasErrors() || stats.hasWarnings()) giveUp(stats.toString('errors-warnings'));
  return stats.compilation.entrypoints
    .get('app')
    .getFiles()
    .map(file => `/${file}`);
}

function refuseTooNew(code) {
  const found = TOO_NEW.exec(code);
  if (found) giveUp(`Chrome 80 or Safari 14 cannot run "${found[0]}", in: ${code.slice(Math.max(0, found.index - 80), found.index + 80)}`);
}

/** Fills the folder with the app, its polyfills, its service worker and the page that starts them. */
export async function writeWebsite(folder) {
  const inSite = (...names) => path.join(folder, ...names);
  const FIRST_SCRIPTS = await bundleApp(folder);
  const scripts = (await readdir(inSite('assets'))).filter(name => name.endsWith('.js'));
  for (const name of scripts) refuseTooNew(await readFile(inSite('assets', name), 'utf8'));

  const polyfills = await bundle('polyfills.js');
  const POLYFILLS = `/assets/polyfills-${hashOf(polyfills)}.js`;
  await writeFile(inSite(POLYFILLS), polyfills);

  await cp(inRoot('app/public'), folder, { recursive: true });
  const tags = [`<script src="${POLYFILLS}" data-polyfills></script>`, ...FIRST_SCRIPTS.map(script => `<script src="${script}"></script>`)];
  const page = (await readFile(inSite('index.html'), 'utf8')).replace('</body>', `${tags.join('')}$&`);
  await writeFile(inSite('index.html'), page);

  const constants = { FIRST_SCRIPTS, POLYFILLS, SCRIPT_COUNT: scripts.length, RELEASE: hashOf(page) };
  await writeFile(inSite('service-worker.js'), await bundle('serviceWorker.js', constants));
}
