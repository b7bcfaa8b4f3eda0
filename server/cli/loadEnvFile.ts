import cluster from 'node:cluster';
import { existsSync, readFileSync } from 'node:fs';
import { parse, populate } from 'dotenv';

/** An unquoted value whose # touches other text, as in a password or an address, and so was hardly meant as a comment. */
const CUT_SHORT = /^\s*(\w+) *=(?! *["'`])[^#\n]*(?:(?<=\S)#|#\S)/gm;

// Workers inherit the settings, so that one which replaces another does not take up a half-edited file.
if (cluster.isPrimary && existsSync('.env')) {
  const text = readFileSync('.env', 'utf8');
  // Node 20's own reader loses the setting that follows a line of spaces.
  populate(process.env, parse(text));
  for (const [, name] of text.matchAll(CUT_SHORT))
    process.stderr.write(`In .env, ${name} ends at its #. If the rest belongs to it, put the value in quotes.\n`);
}
