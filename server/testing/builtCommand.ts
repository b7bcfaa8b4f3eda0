import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** The `marketplace` command. Jest and Playwright build it, if it is stale, before any test. */
export const BUILT_COMMAND = path.join(ROOT, 'dist/server/marketplace.js');
