// These scripts run before anything is installed, so they import only Node's own modules at the top.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...parts) => path.join(ROOT, ...parts);

// Progress goes to stderr: `npm pack` keeps stdout for the name of its tarball.
export const say = text => process.stderr.write(`${text}\n`);

export function giveUp(reason) {
  say(reason);
  process.exit(1);
}

/** Runs a program, the project's own tools included, and tells whether it succeeded. */
export function run(program, args, { cwd = ROOT, env = {}, stdout = process.stderr } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd,
    stdio: ['ignore', stdout, 'inherit'],
    shell: process.platform === 'win32',
    env: { ...process.env, PATH: inRoot('node_modules', '.bin') + path.delimiter + process.env.PATH, ...env },
  });
  if (error) say(error.message);
  return status === 0;
}

export function mustRun(program, args, options) {
  if (!run(program, args, options)) giveUp(`Stopped, because this failed: ${program} ${args.join(' ')}`);
}
