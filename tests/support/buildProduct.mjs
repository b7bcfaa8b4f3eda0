import { browser } from '../../scripts/steps/browser.mjs';
import { buildWebsite } from '../../scripts/steps/build.mjs';
import prepareTestData from '../../scripts/steps/testData.mjs';

/** Builds whatever is stale and finds a browser, so that one journey can be run by itself. */
export default async function buildProduct() {
  await prepareTestData();
  await buildWebsite();
  process.env.CHROMIUM_PATH = await browser();
}
