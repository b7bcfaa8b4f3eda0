import { createHash } from 'node:crypto';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { giveUp, inRoot } from './shell.mjs';

const OLDEST_BROWSERS = { chrome: '80', safari: '14' };

// What those browsers lack, and neither the compiler nor app/browser/polyfills.js makes up for. The first is a regular expression's lookbehind.
const TOO_NEW =
  /\(\?<[=!]|\b((Object|Map)\.groupBy|Promise\.(withResolvers|try)|Array\.fromAsync|AbortSignal\.(any|timeout)|Intl\.(Segmenter|DisplayNames)|WeakRef)\(|\.(replaceChildren|roundRect|throwIfAborted|isWellFormed|toWellFormed|isSubsetOf)\(/;

const hashOf = text => createHash('md5').update(text).digest('hex');

async function bundle(entry, constants = {}) {
  const { build } = await import('esbuild');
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

// Not esbuild, whose output is 10 KB heavier once compressed.
async function lowerSyntax(file) {
  const { transform } = await import('@swc/core');
  const { code } = await transform(await readFile(file, 'utf8'), {
    isModule: false,
    minify: true,
    env: { targets: OLDEST_BROWSERS, bugfixes: true },
    jsc: { assumptions: { setPublicClassFields: true }, minify: { compress: false, mangle: false } },
  });
  const found = TOO_NEW.exec(code);
  if (found) giveUp(`Chrome 80 or Safari 14 cannot run "${found[0]}", in: ${code.slice(Math.max(0, found.index - 80), found.index + 80)}`);
  await writeFile(file, code);
}

/** Fits Expo's export to the oldest browsers supported, and adds the service worker. */
export async function finishScripts(folder) {
  const inSite = name => path.join(folder, name);
  const page = await readFile(inSite('index.html'), 'utf8');
  const FIRST_SCRIPTS = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, address]) => address);
  for (const name of await readdir(folder, { recursive: true })) if (name.endsWith('.js')) await lowerSyntax(inSite(name));

  const polyfills = await bundle('polyfills.js');
  const POLYFILLS = `/_expo/static/js/web/polyfills-${hashOf(polyfills)}.js`;
  await writeFile(inSite(POLYFILLS), polyfills);
  await writeFile(inSite('index.html'), page.replace('<script src=', `<script src="${POLYFILLS}" data-polyfills></script>$&`));

  await writeFile(
    inSite('service-worker.js'),
    await bundle('serviceWorker.js', { FIRST_SCRIPTS, POLYFILLS, RELEASE: hashOf(page + POLYFILLS) })
  );
}
