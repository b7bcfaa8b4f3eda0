import { readdirSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';

const ROOT = path.resolve(__dirname, '../..');

/** The project's code that these modules reach without an `import()`, less what nothing calls. */
async function codeOf(modules: string[], { asWebsite = false } = {}): Promise<string> {
  const isOwn = (name: string) => /^(\.|@marketplace\/)/.test(name);
  const { outputFiles } = await build({
    stdin: { contents: modules.map((file, i) => `export * as m${i} from './${file}';`).join('\n'), resolveDir: ROOT },
    bundle: true,
    write: false,
    format: 'esm',
    minifyWhitespace: true,
    logLevel: 'silent',
    loader: { '.png': 'empty' },
    resolveExtensions: [...(asWebsite ? ['.web.tsx', '.web.ts'] : []), '.tsx', '.ts', '.js'],
    plugins: [
      {
        name: 'own code',
        setup: ({ onResolve }) =>
          onResolve({ filter: /./ }, ({ path: name, kind }) => (kind === 'dynamic-import' || !isOwn(name) ? { external: true } : null)),
      },
    ],
  });
  return outputFiles[0].text;
}

/** Finds keys as they are written: whole, or as a template that starts with its area, such as `orders.status.${status}`. */
function keysIn(code: string): (key: string) => boolean {
  const written = code.match(/(?<=["'`])\w+\.(?:[\w.]|\$\{[^}]*\})+(?=["'`])/g) ?? [];
  const patterns = [...new Set(written)].map(key => key.replace(/\$\{[^}]*\}|\./g, part => (part === '.' ? '\\.' : '.+')));
  const anyOfThem = new RegExp(`^(?:${patterns.join('|')})(?:_[a-z]+)?$`);
  return key => anyOfThem.test(key);
}

const onEveryPlatform = async (modules: string[]) => (await codeOf(modules)) + (await codeOf(modules, { asWebsite: true }));

/** Whether each part of the product can ask for a key. */
export async function keysInUse() {
  const screens = readdirSync(path.join(ROOT, 'app/screens'), { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith('Screen.tsx'))
    .map(file => `app/screens/${file.replaceAll(path.sep, '/')}`);
  return {
    byFirstScreens: keysIn(await onEveryPlatform(['app/index'])),
    byApp: keysIn(await onEveryPlatform(['app/index', 'app/screens/deferredModule', ...screens])),
    byServer: keysIn(await codeOf(['server/server'])),
  };
}
