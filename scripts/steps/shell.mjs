// These scripts run before anything is installed, so they import only Node's own modules at the top.
import { spawn, spawnSync } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const inRoot = (...parts) => path.join(ROOT, ...parts);

// Progress goes to stderr: `npm pack` keeps stdout for the name of its tarball.
export const say = text => process.stderr.write(`${text}\n`);

export function giveUp(reason) {
  say(reason);
  process.exit(1);
}

const spawnOptions = ({ cwd = ROOT, env = {} } = {}) => ({
  cwd,
  shell: process.platform === 'win32',
  env: { ...process.env, PATH: inRoot('node_modules', '.bin') + path.delimiter + process.env.PATH, ...env },
});

/** Runs a program, the project's own tools included, and stops the script if it fails. */
export function mustRun(program, args, options) {
  const { status, error } = spawnSync(program, args, { ...spawnOptions(options), stdio: ['ignore', process.stderr, 'inherit'] });
  if (error) say(error.message);
  if (status !== 0) giveUp(`Stopped, because this failed: ${program} ${args.join(' ')}`);
}

/** Runs a program beside others, with a label before each line that it prints, and tells whether it succeeded. */
export function runLabelled(label, program, args, env) {
  const child = spawn(program, args, { ...spawnOptions({ env }), stdio: ['ignore', 'pipe', 'pipe'] });
  const print = line => say(`[${label}] ${line}`);
  for (const input of [child.stdout, child.stderr]) createInterface({ input }).on('line', print);
  return new Promise(resolve => child.on('error', error => print(error.message)).on('close', status => resolve(status === 0)));
}
