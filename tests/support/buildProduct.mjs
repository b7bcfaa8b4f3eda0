// Builds whatever is stale, so that one journey can be run by itself.
export { build as default } from '../../scripts/steps/build.mjs';
