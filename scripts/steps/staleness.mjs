import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { inRoot, say } from './shell.mjs';

const NOT_SOURCE = /^(node_modules|\.expo|android|ios|dist|testing)$|\.test\.tsx?$|\.tsbuildinfo$/;

function sourceFiles(entry) {
  if (!statSync(inRoot(entry)).isDirectory()) return [entry];
  return readdirSync(inRoot(entry))
    .filter(name => !NOT_SOURCE.test(name))
    .sort()
    .flatMap(name => sourceFiles(`${entry}/${name}`));
}

function fingerprint(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(sourceFiles)) hash.update(`${file}\0`).update(readFileSync(inRoot(file)));
  return hash.digest('hex');
}

/** Runs `make` unless `output` was made from these very inputs. The stamp is written last, so interrupted work is redone. */
export async function whenStale({ label, inputs, output }, make) {
  const stamp = inRoot(output, '.made-from');
  const current = fingerprint(inputs);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  say(`${label}…`);
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, current);
}
