// `npm start`: installs and builds whatever is stale, then becomes `marketplace demo`.
import { build } from './steps/build.mjs';
import { install } from './steps/install.mjs';

await install();
await build();
process.argv.splice(2, 0, 'demo');
await import(new URL('../dist/server/marketplace.js', import.meta.url));
