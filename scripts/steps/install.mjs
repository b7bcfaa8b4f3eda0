import { giveUp, mustRun } from './shell.mjs';
import { whenStale } from './staleness.mjs';

// No package here needs its install script. `npm install -g .` passes its --global down, hence --no-global.
const INSTALL = ['install', '--no-save', '--no-global', '--include=dev', '--ignore-scripts', '--loglevel=error'];

export async function install() {
  const [major, minor] = process.versions.node.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) giveUp(`This needs Node 20.19 or later, and this is ${process.version}.`);
  await whenStale({ label: 'Installing packages', inputs: ['package-lock.json'], output: 'node_modules' }, () => mustRun('npm', INSTALL));
}
