import cluster from 'node:cluster';
import { existsSync, readFileSync } from 'node:fs';
import { parse, populate } from 'dotenv';

// Node 20's own reader loses the setting that follows a line of spaces.
// Workers inherit the settings, so that one which replaces another does not take up a half-edited file.
if (cluster.isPrimary && existsSync('.env')) populate(process.env, parse(readFileSync('.env')));
