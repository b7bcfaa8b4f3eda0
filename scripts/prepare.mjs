// npm runs this after `npm install` in a clone, before `npm pack`, and when the package is installed from a git URL.
import { build } from './steps/build.mjs';
import { install } from './steps/install.mjs';

await install();
const { default: installCommitHooks } = await import('husky');
installCommitHooks();
await build();
