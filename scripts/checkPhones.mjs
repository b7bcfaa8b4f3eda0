// `npm run check:phones`: what can be checked of the phone apps' builds with no platform SDK.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { checkPrebuild } from './steps/prebuild.mjs';
import { inRoot, mustRun, say } from './steps/shell.mjs';

const COMPILERS = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

function compileBundles() {
  const compiler = COMPILERS[`${process.platform}-${process.arch}`];
  if (!compiler) return say('Bytecode is not checked: React Native has no Hermes compiler for this machine.');
  const hermesc = path.join(createRequire(import.meta.url).resolve('hermes-compiler/package.json'), '../hermesc', compiler);
  const { fileMetadata } = JSON.parse(readFileSync(inRoot('dist/phones/metadata.json'), 'utf8'));
  for (const [platform, { bundle }] of Object.entries(fileMetadata))
    mustRun(hermesc, ['-O0', '-w', '-emit-binary', '-out', `${platform}.hbc`, bundle], { cwd: inRoot('dist/phones') });
}

// Bundling catches an import that only the web accepts. Minifying and optimising would take twice as long, and catch no more.
mustRun('npm', ['run', 'build:phones', '--workspace=app', '--', '--no-minify', '--max-workers=1']);
compileBundles();
checkPrebuild();
