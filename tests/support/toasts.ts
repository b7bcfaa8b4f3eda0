import { expect, type Locator, type Page } from '@playwright/test';

const STEP_MS = 100;

/**
 * Does `cause` and waits for the toast with this text. The page's clock moves only a step at a time until then, and stands still
 * during `whileShown`, so the toast cannot expire unseen however slow the machine. The clock must have been installed before the
 * page loaded: `openAs(person, path, { clock: true })`.
 */
export async function expectToast(page: Page, text: string, cause: () => Promise<unknown>, whileShown = async (_toast: Locator) => {}) {
  const toast = page.getByRole('status').filter({ hasText: text });
  // The clock can be paused only at a time still to come.
  await expect(async () => page.clock.pauseAt((await page.evaluate(() => Date.now())) + STEP_MS)).toPass({ intervals: [0] });
  const isShownAfterStep = () => page.clock.runFor(STEP_MS).then(() => toast.isVisible());
  await Promise.all([cause(), expect.poll(isShownAfterStep, { intervals: [STEP_MS], message: `the toast “${text}”` }).toBe(true)]);
  await whileShown(toast);
  await page.clock.resume();
}
