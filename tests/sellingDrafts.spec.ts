import { addPhotos, button, field, fillEssentials, photoTiles, pictureFiles, submit } from './support/editor';
import { expect, expectAccessible, shown, test } from './support/fixtures';

const draftTitles = async seller => (await seller.get('/me/listings?state=draft')).items.map(item => item.title).sort();

test('check 3: a half-filled draft that never reached the server is back, photos included, after the app is killed', async ({
  market,
  openAs,
}) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/sell');
  const device = page.context();
  await device.route(/\/(media|listings)$/, route => route.abort());
  await fillEssentials(page, 'Pagne à moitié décrit', { category: 'Wax fabric', files: await pictureFiles(2) });
  await expect(photoTiles(page)).toHaveCount(2);
  await field(page, 'Old price').fill('3o ooo');
  await field(page, 'Description').fill('Jamais coupé');
  await page.close();

  const reopened = await device.newPage();
  await reopened.goto('/my/sell');
  await expect(field(reopened, 'Title')).toHaveValue('Pagne à moitié décrit');
  await expect(field(reopened, 'Price')).toHaveValue('25,000');
  await expect(field(reopened, 'Old price')).toHaveValue('3o ooo');
  await expect(field(reopened, 'Description')).toHaveValue('Jamais coupé');
  await expect(button(reopened, 'Wax fabric')).toHaveAttribute('aria-pressed', 'true');
  const widths = () =>
    photoTiles(reopened)
      .locator('img')
      .evaluateAll(images => images.map(image => (image as HTMLImageElement).naturalWidth));
  await expect.poll(widths).toEqual([301, 302]);
});

test('check 12: offline, Submit is disabled and drafts queue; each then reaches the server once', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/sell');
  await expect(button(page, 'Submit')).toBeEnabled();
  await page.context().setOffline(true);
  await field(page, 'Title').fill('Premier hors ligne');
  await button(page, 'New listing').click();
  await fillEssentials(page, 'Second hors ligne');
  await expect(button(page, 'Submit')).toBeDisabled();
  await expect(shown(page, /^Saved on this device/)).toBeVisible();
  await button(page, 'My listings').click();
  await expect(shown(page, 'Only on this device')).toHaveCount(2);

  await page.context().setOffline(false);
  await expect(shown(page, 'Only on this device')).toHaveCount(0);
  await expect.poll(() => draftTitles(seller)).toEqual(['Premier hors ligne', 'Second hors ligne']);
  await button(page, 'Back').click();
  expect((await submit(page, seller)).photos).toHaveLength(1);
});

test('a draft left waiting is sent at the next launch, without opening Sell', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/sell');
  await page.route('**/listings', route => route.abort());
  await field(page, 'Title').fill('Oublié hier');
  await page.close();
  await (await page.context().newPage()).goto('/');
  await expect.poll(() => draftTitles(seller)).toEqual(['Oublié hier']);
});

test('a draft changed on two devices loses neither version', async ({ market, openAs }) => {
  const seller = await market.seller();
  const { id } = await market.draft(seller, { title: 'Robe' });
  const [phone, laptop] = [await openAs(seller, `/my/listings/${id}/edit`), await openAs(seller, `/my/listings/${id}/edit`)];
  await expect(field(laptop, 'Title')).toHaveValue('Robe');
  await field(phone, 'Title').fill('Robe du téléphone');
  await expect.poll(() => draftTitles(seller)).toEqual(['Robe du téléphone']);

  await field(laptop, 'Title').fill('Robe de l’ordinateur');
  await expect(shown(laptop, /^Other device: Robe du téléphone/)).toBeVisible();
  await expectAccessible(laptop);
  await button(laptop, 'Keep both').click();
  await expect.poll(() => draftTitles(seller)).toEqual(['Robe de l’ordinateur', 'Robe du téléphone']);
  await expect(field(laptop, 'Title')).toHaveValue('Robe de l’ordinateur');
});

test('signing out leaves no draft or photo in the browser', async ({ market, openAs }) => {
  const page = await openAs(await market.seller(), '/my/sell');
  await addPhotos(page, await pictureFiles(1));
  await field(page, 'Title').fill('Secret');
  await expect(photoTiles(page)).toHaveCount(1);
  await page.goto('/my/settings');
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  async function leftOver() {
    const [{ localStorage = [], indexedDB = [] } = {}] = (await page.context().storageState({ indexedDB: true })).origins as never[];
    return [
      ...localStorage.filter(({ value }) => value.includes('Secret')),
      ...indexedDB.flatMap(({ stores }) => stores.flatMap(store => store.records)),
    ];
  }
  await expect.poll(leftOver).toEqual([]);
});
