import path from 'node:path';
import { build } from 'esbuild';

const ROOT = path.resolve(__dirname, '../..');

/** The project's code that these modules reach, less what nothing calls. */
async function codeOf(modules: string[], { asWebsite = false, withDeferred = false } = {}): Promise<string> {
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
          onResolve({ filter: /./ }, ({ path: name, kind }) =>
            (kind === 'dynamic-import' && !withDeferred) || !isOwn(name) ? { external: true } : null
          ),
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

const appCode = async (options: { withDeferred: boolean }) =>
  (await codeOf(['app/index'], options)) + (await codeOf(['app/index'], { ...options, asWebsite: true }));

/** Whether each part of the product can ask for a key. */
export async function keysInUse() {
  return {
    byFirstScreens: keysIn(await appCode({ withDeferred: false })),
    byApp: keysIn(await appCode({ withDeferred: true })),
    byServer: keysIn(await codeOf(['server/server'])),
  };
}
