import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { BUILT_COMMAND, ROOT } from './builtCommand';
import { scratchPostgres } from './scratchPostgres';

/** Asks again until the answer is truthy, and gives it. */
export async function eventually(ask, what = 'the condition') {
  for (let tries = 0; tries < 1200; tries++) {
    const answer = await ask();
    if (answer) return answer;
    await sleep(100);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** The first code block of that language in the operator's manual, with these replacements. */
export async function documented(language, replacements) {
  const [, block] = new RegExp(`\`\`\`${language}\n(.*?)\`\`\``, 's').exec(await readFile(path.join(ROOT, 'docs/operating.md'), 'utf8'));
  return block.replace(new RegExp(Object.keys(replacements).join('|'), 'g'), found => replacements[found]);
}

/** A place to run the `marketplace` command and its neighbours. `clear` ends and removes all that was made in it. */
export function workshop() {
  const folder = mkdtempSync(path.join(tmpdir(), 'marketplace-'));
  const undo = [() => rm(folder, { recursive: true })];

  function launch(program, args, env = {}) {
    const child = spawn(program, args, { cwd: folder, env: { PATH: process.env.PATH, TMPDIR: tmpdir(), ...env } });
    let output = '';
    for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (output += text));
    let hasEnded = false;
    const ended = once(child, 'close').then(([code]) => ((hasEnded = true), { code, output }));
    const stop = (signal = 'SIGTERM') => (child.kill(signal), ended);
    undo.push(() => stop('SIGKILL'));
    const printed = pattern =>
      eventually(() => {
        const match = pattern.exec(output);
        if (!match && hasEnded) throw new Error(`${program} ended before printing ${pattern}:\n${output}`);
        return match;
      }, pattern);
    return { pid: child.pid, ended, stop, printed, output: () => output };
  }
  const marketplace = (args, env) => launch(process.execPath, [...BUILT_COMMAND, ...args], { PORT: '0', ...env });

  async function postgres() {
    const { url, drop } = await scratchPostgres();
    undo.push(drop);
    return url;
  }

  let dataFolders = 0;
  return {
    folder,
    launch,
    postgres,
    atEnd: step => undo.push(step),
    start: marketplace,
    /** Gives `{ code, output }`. */
    run: (args, env = {}) => marketplace(args, env).ended,
    /** Settings for a demo with nothing in it yet: on PostgreSQL if TEST_DATABASE_URL is set, else embedded. */
    newStorage: async () => ({
      DATA_DIR: path.join(folder, `data-${++dataFolders}`),
      ...(process.env.TEST_DATABASE_URL && { DATABASE_URL: await postgres() }),
    }),
    async demo(env) {
      const running = marketplace(['demo', '--empty'], env);
      return { ...running, url: (await running.printed(/Ready at (\S+)\n/))[1] };
    },
    async serve(env) {
      const running = marketplace(['serve'], env);
      return { ...running, url: `http://127.0.0.1:${(await running.printed(/"port":(\d+),/))[1]}` };
    },
    /** All that `serve` needs. Its gateway is a port on which nothing listens. */
    serveSettings: async () => ({
      DATABASE_URL: await postgres(),
      PUBLIC_URL: 'https://market.example',
      SECRET: 'a secret for tests, long enough to pass',
      MEDIA_DIR: path.join(folder, `media-${++dataFolders}`),
      CDF_PER_USD: '2900',
      KANNEL_URL: `http://127.0.0.1:${await freePort()}/cgi-bin/sendsms`,
      KANNEL_USER: 'marketplace',
      KANNEL_PASSWORD: 'kannel-password',
      WORKERS: '1',
    }),
    async clear() {
      for (const step of undo.reverse()) await step();
    },
  };
}
