import { card } from './support/catalogue';
import { expect, test } from './support/fixtures';

test('a photo that failed is shown once the network is back', async ({ page, context, market }) => {
  const { shopId, title } = await market.publish(await market.seller());
  await page.route('**/media/**', route => route.abort());
  await page.goto(`/shop/${shopId}`);
  const photo = card(page, title).locator('img');
  await card(page, title).scrollIntoViewIfNeeded();
  await expect(photo).toHaveAttribute('hidden');

  await context.setOffline(true);
  await page.waitForFunction(() => !navigator.onLine);
  await page.unroute('**/media/**');
  await context.setOffline(false);
  await expect.poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  await expect(photo).toBeVisible();
});
