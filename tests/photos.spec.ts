import sharp from 'sharp';
import { cornerAndMiddle, transparentLogo } from '../server/testing/logo';
import { testPicture } from '../server/testing/people';
import { card } from './support/catalogue';
import { addPhotos, asFile, button, fillEssentials, photoTiles, submit } from './support/editor';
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

test('a JPEG without its end marker and a transparent logo arrive as they look, and half a JPEG is refused', async ({ market, openAs }) => {
  const seller = await market.seller();
  const whole = await sharp(await testPicture({ seed: 3 }))
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const [unended, logo] = [asFile(whole.subarray(0, -2)), asFile(await transparentLogo(), 'logo.png', 'image/png')];
  const coloursOf = path => cornerAndMiddle(market.url + path);

  const page = await openAs(seller, '/my/sell');
  await addPhotos(page, asFile(whole.subarray(0, -1000)));
  await expect(page.getByRole('alert')).toContainText('damaged');
  await fillEssentials(page, 'Logo brodé', { files: [unended, logo] });
  await expect(photoTiles(page)).toHaveCount(2);
  const { photos } = await seller.get(`/listings/${(await submit(page, seller)).id}`);
  expect(photos).toMatchObject([{ width: 400, height: 320 }, { width: 600 }]);
  expect(await coloursOf(`/media/${photos[1].key}/full`)).toEqual(['white', 'black']);

  // The first upload is told to wait.
  const busy = { status: 503, json: { code: 'unavailable', message: 'Busy', retryAfter: 1 } };
  await page.route('**/media', route => route.fulfill(busy), { times: 1 });
  await page.goto('/my/account');
  for (const file of [unended, logo]) {
    await button(page, 'Edit profile').click();
    await addPhotos(page, file, /^(Add a|Change) photo$/);
    await expect(page.locator('img[src^="blob:"]').last()).toBeVisible();
    await button(page, 'Save').click();
    await expect(page).toHaveURL('/my/account');
  }
  expect(await coloursOf((await seller.get('/me')).avatarUrl)).toEqual(['white', 'black']);
});
