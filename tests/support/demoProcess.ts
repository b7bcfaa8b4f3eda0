import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT = path.resolve(__dirname, '../..');

export const AS_BUILT = ['dist/server/marketplace.js'];
export const FROM_SOURCE = ['--import', 'tsx', 'server/cli/main.ts'];

/** Runs `marketplace demo` on a free port with a data folder of its own. */
export async function startDemo(program, { samples = false } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'marketplace-'));
  const { DATABASE_URL, PUBLIC_URL, ...inherited } = process.env;
  const child = spawn(process.execPath, [...program, 'demo', ...(samples ? [] : ['--empty'])], {
    cwd: ROOT,
    env: { ...inherited, PORT: '0', DATA_DIR: folder },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  let printed = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', text => {
      const [, address] = /Ready at (\S+)\s/.exec((printed += text)) ?? [];
      if (address) resolve(address);
    });
    exited.then(() => reject(new Error(`The demo did not start:\n${printed}`)));
  });

  async function stop() {
    child.kill();
    await exited;
    await rm(folder, { recursive: true });
  }
  return { url, stop };
}
