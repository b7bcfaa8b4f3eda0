import { existsSync, readFileSync } from 'node:fs';
import { parse, populate } from 'dotenv';

// Node 20's own reader loses the setting that follows a line of spaces.
if (existsSync('.env')) populate(process.env, parse(readFileSync('.env')));
