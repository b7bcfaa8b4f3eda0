import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { BUILT_COMMAND, ROOT } from '../../server/testing/builtCommand';
import { copyEmptyDatabase } from '../../server/testing/emptyDatabase';

/** Runs `marketplace demo` on a free port with a data folder of its own. Payments are answered at once. */
export async function startDemo({ samples = false, settings = {} } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'marketplace-'));
  await copyEmptyDatabase(folder);
  const { DATABASE_URL, PUBLIC_URL, ...inherited } = process.env;
  const child = spawn(process.execPath, [...BUILT_COMMAND, 'demo', ...(samples ? [] : ['--empty'])], {
    cwd: ROOT,
    env: { ...inherited, ...settings, PORT: '0', DATA_DIR: folder, DEMO_PAYMENT_SECONDS: '0' },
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
