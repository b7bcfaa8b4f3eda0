import sharp from 'sharp';
import { newPhone } from '../server/testing/people';
import { holdStill } from './support/catalogue';
import { addPhotos, asFile, button, choose, field, fillEssentials, photoTiles, pictureFiles, submit } from './support/editor';
import { DESKTOP, enterPhoneAndCode, expect, expectAccessible, setUpProfile, shown, test } from './support/fixtures';
import { holdBack } from './support/network';
import { expectToast } from './support/toasts';

const widthsOf = listing => listing.photos.map(photo => photo.width);
const plain = (width, height) => sharp({ create: { width, height, channels: 3, background: 'teal' } });
async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('a guest signs in, opens a shop and reaches the editor without leaving Sell', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Sell' }).click();
  await expectAccessible(page);
  await button(page, 'Start selling').click();
  await enterPhoneAndCode(page, newPhone());
  await setUpProfile(page, 'Maman Wax', 'Goma');
  await field(page, 'Shop name').fill('Chez Maman Wax');
  await button(page, 'Open my shop').click();
  await button(page, 'Calls and WhatsApp').click();
  await expect(button(page, 'City, Goma')).toBeVisible();
  await expect(page).toHaveURL(/\/my\/sell$/);
});

test('the news that the shop is open leaves Submit clear', async ({ market, openAs }) => {
  const page = await openAs(await market.buyer(), '/my/sell', { clock: true });
  await field(page, 'Shop name').fill('Chez Mado');
  async function expectAboveSubmit(toast) {
    await page.clock.runFor(100);
    const [news, submitButton] = await Promise.all([toast.boundingBox(), button(page, 'Submit').boundingBox({ timeout: 1000 })]);
    expect(news.y + news.height).toBeLessThan(submitButton.y);
  }
  await button(page, 'Open my shop').click();
  const open = () => button(page, 'Calls only').click();
  await expectToast(page, 'Your shop is open', open, toast => expect(() => expectAboveSubmit(toast)).toPass({ timeout: 15_000 }));
});

test('check 2: eight photos disable adding, and the dragged one is first after approval', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/sell', DESKTOP);
  await fillEssentials(page, 'Robe en huit photos', { files: await pictureFiles(9) });
  await expect(photoTiles(page)).toHaveCount(8);
  await expect(button(page, 'Add photos')).toBeDisabled();
  await expect(button(page, 'Take a photo')).toBeDisabled();
  await expect(shown(page, /the last ones were left out/)).toBeVisible();
  await expect(shown(page, 'Draft saved')).toBeVisible();

  const saving = await holdBack(page, '**/draft');
  const [first, third] = [page.getByTestId('photo-handle-1'), page.getByTestId('photo-handle-3')];
  await third.hover();
  await page.mouse.down();
  await holdStill(page, 200);
  const target = await centreOf(first);
  await page.mouse.move(target.x - 30, target.y, { steps: 25 });
  await page.mouse.up();
  await expect(shown(page, 'Saving…')).toBeVisible();
  saving.release();

  const listing = await market.approve(await submit(page, seller));
  expect(widthsOf(listing)).toEqual([303, 301, 302, 304, 305, 306, 307, 308]);
  const visitor = await openAs(null, `/item/${listing.id}`);
  const cover = visitor.getByRole('button', { name: 'Enlarge photo 1 of 8' });
  await expect(cover.locator(`img[src*="${listing.photos[0].key}"]`).last()).toBeInViewport();
});

test('photos are reordered by a finger, and by buttons', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/sell', { hasTouch: true });
  await addPhotos(page, await pictureFiles(4));
  await expect(button(page, 'Photo 4')).toBeVisible();
  await expect(shown(page, 'Draft saved')).toBeVisible();

  const saving = await holdBack(page, '**/draft');
  const from = await centreOf(page.getByTestId('photo-handle-2'));
  const screen = await page.context().newCDPSession(page);
  await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  await holdStill(page, 200);
  for (let step = 1; step <= 24; step++)
    await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: from.x - step * 5, y: from.y }] });
  await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(shown(page, 'Saving…')).toBeVisible();
  saving.release();

  await button(page, 'Photo 3').click();
  await expectAccessible(page);
  await button(page, 'Move right').click();
  await button(page, 'Make cover').click();
  await button(page, 'Close').click();
  await button(page, 'Photo 3').click();
  await button(page, 'Remove').click();
  await expect.poll(async () => widthsOf((await seller.get('/me/listings')).items[0])).toEqual([303, 302, 304]);
});

test('photos leave upright and at most 1600 px, and are cropped or turned only on request', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/sell');
  const sideways = await plain(4000, 3000).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const small = asFile(await plain(600, 400).png().toBuffer(), 'small.png', 'image/png');
  await fillEssentials(page, 'Photos retouchées', { files: [small, small, small, asFile(sideways)] });

  await button(page, /^Photo 2/).click();
  await button(page, 'Crop').click();
  await button(page, 'Square').click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page.getByRole('dialog', { name: 'Photo 2' }), 'Close').click();
  await button(page, /^Photo 3/).click();
  await button(page, 'Rotate').click();
  await expect(button(page, 'Crop')).toBeEnabled();
  await button(page, 'Close').click();

  const { photos } = await submit(page, seller);
  expect(photos.map(({ width, height }) => `${width}x${height}`)).toEqual(['600x400', '400x400', '400x600', '1200x1600']);
});

test('a crop follows the corners that are dragged', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/sell');
  await fillEssentials(page, 'Photo recadrée', { files: asFile(await plain(800, 800).jpeg().toBuffer()) });
  await button(page, /^Photo 1/).click();
  await button(page, 'Crop').click();
  const [start, end] = [page.getByTestId('crop-left-top'), page.getByTestId('crop-right-bottom')];
  await start.hover();
  const side = (await centreOf(end)).x - (await centreOf(start)).x;
  async function drag(corner, across, down) {
    const { x, y } = await centreOf(corner);
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + across * side, y + down * side, { steps: 5 });
    await page.mouse.up();
  }
  await drag(start, 0.25, 0);
  await drag(end, 0.1, -0.5);
  await button(page, 'Done').click();
  await button(page.getByRole('dialog', { name: 'Photo 1' }), 'Close').click();

  const [{ width, height }] = (await submit(page, seller)).photos;
  expect([width, height]).toEqual([expect.closeTo(600, -1), expect.closeTo(400, -1)]);
});

test('a file that the browser cannot read is named for what it is, and the others are kept', async ({ market, openAs }) => {
  const page = await openAs(await market.seller(), '/my/sell');
  const heic = asFile(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'), 'IMG_0001.HEIC', 'application/octet-stream');
  await addPhotos(page, [heic, ...(await pictureFiles(1))]);
  await expect(page.getByRole('alert')).toContainText('HEIC');
  await expect(photoTiles(page)).toHaveCount(1);
  await addPhotos(page, asFile(Buffer.from('not a picture')));
  await expect(page.getByRole('alert')).toContainText('not a picture we can read');
});

test('a failed upload stays and is sent again by itself', async ({ market, openAs }) => {
  const page = await openAs(await market.seller(), '/my/sell');
  await page.route('**/media', route => route.abort());
  await addPhotos(page, await pictureFiles(1));
  await expect(shown(page, /^Some photos are not sent yet/)).toBeVisible();
  await page.unroute('**/media');
  await expect(button(page, 'Photo 1, Cover')).toBeVisible({ timeout: 20_000 });
});

test('errors appear at their fields, and the first is brought into view', async ({ market, openAs }) => {
  const page = await openAs(await market.seller(), '/my/sell');
  await field(page, 'Price').fill('12,50');
  await field(page, 'Stock').fill('0');
  await expect(page.getByRole('alert')).toHaveText(['Francs have no decimals.']);
  await button(page, 'Submit').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Add at least one photo.',
    'Write a title of 3 to 80 characters.',
    'Francs have no decimals.',
    'This is required.',
    'Enter a whole number from 1 to 100,000.',
  ]);
  await expect(shown(page, 'Add at least one photo.')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Dollars ($)').click();
  await expect(shown(page, 'Francs have no decimals.')).toBeHidden();
});

test('the title fills the details in one tap without overwriting a choice, and the next listing starts from this one', async ({
  market,
  openAs,
}) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/sell');
  await addPhotos(page, await pictureFiles(1));
  await choose(page, 'Colour', 'Black');
  await field(page, 'Title').fill('Tecno Spark 10 128Go 8Go RAM bleu');
  await button(page, 'Fill in for me').click();
  await button(page, 'Dollars ($)').click();
  await field(page, 'Price').fill('110');
  await choose(page, 'Commune', 'Lemba');
  await button(page, 'Paid delivery').click();
  await field(page, 'Delivery fee').fill('2,5');
  await expect(page.getByRole('group', { name: 'Preview' })).toContainText(/\$110.*128\sGB.*Lemba/);
  await expectAccessible(page);

  expect(await submit(page, seller)).toMatchObject({
    category: 'phones',
    kind: 'smartphone',
    brand: 'Tecno',
    colour: 'black',
    attributes: { storage: 128, ram: 8 },
    priceMinor: 11_000,
    deliveryFeeMinor: 250,
  });
  await button(page, 'Back').click();
  await expect(field(page, 'Title')).toHaveValue('');
  await expect(button(page, 'Commune, Lemba')).toBeVisible();
  await expect(field(page, 'Delivery fee')).toHaveValue('2.50');
  await expect(button(page, 'Dollars ($)')).toHaveAttribute('aria-pressed', 'true');
});
