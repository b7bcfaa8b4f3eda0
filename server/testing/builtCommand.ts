import path from 'node:path';

export const ROOT = path.resolve(__dirname, '../..');

/** A test's server ends before optimising the embedded database's WebAssembly could pay, and that took a third of its CPU time. */
export const OPTIMISE_WASM_LATE = '--wasm-tiering-budget=1000000000';

/** Node's arguments for the `marketplace` command. Jest and Playwright build it, if it is stale, before any test. */
export const BUILT_COMMAND = [OPTIMISE_WASM_LATE, path.join(ROOT, 'dist/server/marketplace.js')];
