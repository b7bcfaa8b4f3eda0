// `npm run build`, or `npm run build -- server` to leave the website alone.
import { build, buildServer } from './steps/build.mjs';
import { install } from './steps/install.mjs';

await install();
await (process.argv[2] === 'server' ? buildServer() : build());
