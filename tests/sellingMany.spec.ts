import { LIMITS } from '@marketplace/contract/limits';
import { cards } from './support/catalogue';
import { addPhotos, button, field, fillEssentials, pictureFiles, submit } from './support/editor';
import { expect, expectAccessible, shown, test } from './support/fixtures';
import { dropWrites } from './support/network';
import { stallOf } from './support/stall';

test.use({ site: 'stall' });

const row = (page, number) => page.getByRole('group', { name: `Item ${number}`, exact: true });
const ownListings = async seller => (await seller.get('/me/listings?limit=100')).items.sort((a, b) => a.priceMinor - b.priceMinor);

test('forty items go up within 100 taps and fields through drops and restarts, and are repriced in under ten', async ({
  market,
  openAs,
}) => {
  test.slow();
  const [seller, goods] = await Promise.all([market.seller(), stallOf(40)]);
  const page = await openAs(seller, '/');
  // Repricing is spared, since a person retries it: upkeep.spec.ts loses its reply.
  const dropped = await dropWrites(page, /\/(listings(?!\/prices)|media)/, 16);
  let taps = 0;
  const counted = action => action.then(() => taps++);

  await counted(page.getByRole('tab', { name: 'Sell' }).click());
  await counted(button(page, 'Many at once').click());
  await counted(
    addPhotos(
      page,
      goods.map(({ file }) => file)
    )
  );
  await expect(row(page, 2)).toBeVisible();
  await page.reload();
  await counted(button(page, /^Location and delivery/).click());
  await counted(button(page, 'Collection only').click());
  await counted(button(page, 'Done').click());
  for (const [index, { title, francs }] of goods.entries()) {
    if (index === 10 || index === 20) await page.context().setOffline(index === 10);
    await counted(field(row(page, index + 1), 'Title').fill(title));
    await counted(field(row(page, index + 1), 'Price').fill(String(francs)));
  }
  // A title that names no goods leaves its category to the seller.
  for (let unread = await button(page, 'Category').count(); unread > 0; unread--) {
    await counted(button(page, 'Category').first().click());
    await counted(page.getByRole('radio', { name: 'Home' }).click());
  }
  await counted(button(page, 'Submit 40 listings').click());
  await expect(page.getByText(/left to send/)).toBeVisible();
  await page.reload();

  const expected = goods.map(({ title, francs }) => ({
    // What a title cannot hold goes to the description.
    ...(title.length > LIMITS.titleMax
      ? { title: expect.stringContaining(title.slice(0, 4)), description: expect.stringContaining(title.slice(-4)) }
      : { title }),
    priceMinor: francs * 100,
    state: 'pending',
    deliveryMode: 'collection',
    photos: [{}],
  }));
  await expect.poll(() => ownListings(seller), { timeout: 0 }).toMatchObject(expected);
  test.info().annotations.push({ type: 'posting', description: `${taps} taps and fields; lost: ${JSON.stringify(dropped)}` });
  expect(taps).toBeLessThanOrEqual(100);
  expect(Math.min(dropped.requests, dropped.replies)).toBeGreaterThan(0);

  for (const listing of await ownListings(seller)) await market.approve(listing);
  await page.goto('/');
  taps = 0;
  await counted(page.getByRole('tab', { name: 'Sell' }).click());
  for (const name of ['My listings', 'Select', 'Select all', 'Change prices', '10%', 'Change 40 prices'])
    await counted(button(page, name).click());
  await expect(button(page, 'Select')).toBeVisible();
  const rises = (await ownListings(seller)).map(({ priceMinor }, index) => priceMinor / expected[index].priceMinor);
  expect(rises).toEqual(goods.map(() => expect.closeTo(1.1, 1)));
  test.info().annotations.push({ type: 'repricing', description: `${taps} taps` });
  expect(taps).toBeLessThan(10);
});

test('a pasted post fills the editor, whose first screen holds photo, title and price', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/sell', {
    viewport: { width: 360, height: 640 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  async function expectOnFirstScreen() {
    for (const control of [button(page, 'Add photos'), field(page, 'Title'), field(page, 'Price')])
      await expect(control).toBeInViewport({ ratio: 1 });
  }
  await expectOnFirstScreen();
  await addPhotos(page, await pictureFiles(1));
  await expect(button(page, 'Photo 1, Cover')).toBeVisible();
  await expectOnFirstScreen();

  await page.evaluate(
    post => navigator.clipboard.writeText(post),
    '🔥 *Baskets Puma*\nPointure 40-42\n~45$~ 35$\nLivraison 3$\nEn daim\n📞 0999999002'
  );
  await button(page, 'Paste a post').click();
  await expect(page.getByText('From your post')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Use this').click();
  expect(await submit(page, seller)).toMatchObject({
    title: 'Baskets Puma',
    description: 'En daim',
    category: 'shoes',
    attributes: { sizes: ['40', '41', '42'] },
    currency: 'USD',
    priceMinor: 3500,
    oldPriceMinor: 4500,
    deliveryMode: 'paid',
    deliveryFeeMinor: 300,
  });
});

test('three more colours take a photo and two taps each, and a buyer switches between them in place', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/sell');
  await fillEssentials(page, 'Red dress');
  await addPhotos(page, await pictureFiles(3), /^Add another colour/);
  for (const [index, name] of ['Blue', 'Green', 'Black'].entries()) {
    await button(row(page, index + 2), 'Colour').click();
    await page.getByRole('radio', { name, exact: true }).click();
  }
  await expectAccessible(page);
  await button(page, 'Submit 4 listings').click();
  await expect(page).toHaveURL(/state=pending$/);
  const listings = await ownListings(seller);
  expect(listings.map(({ title }) => title).sort()).toEqual(['Dress, black', 'Dress, blue', 'Dress, green', 'Red dress']);
  for (const listing of listings) await market.approve(listing);

  const buyer = await openAs(null, `/shop/${seller.shop.id}`);
  await cards(buyer).filter({ hasText: 'Red dress' }).click();
  await expect(shown(buyer, 'Delivery to be agreed')).toBeVisible();
  await button(buyer.getByRole('group', { name: 'Colours' }), 'Green').click();
  await expect(buyer.getByRole('heading', { name: 'Dress, green' })).toBeVisible();
  await expect(buyer).toHaveURL(`/item/${listings.find(({ colour }) => colour === 'green').id}`);
  await button(buyer, 'Back').click();
  await expect(buyer).toHaveURL(`/shop/${seller.shop.id}`);
});
