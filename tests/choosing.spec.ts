import { DESKTOP, expect, expectAccessible, shown, test } from './support/fixtures';

test.use({ site: 'samples' });

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };

test('a small phone’s first screens show every category with goods, and a listing’s seller', async ({ market, openAs }) => {
  const seller = await market.seller({ name: 'Maison Lot' });
  for (let i = 0; i < 5; i++) await market.publish(seller, { title: `Robe du lot ${i}`, condition: 'new', commune: 'Mont-Ngafula' });
  const page = await openAs(null, '/', SMALL_PHONE);
  const tiles = page.getByRole('navigation', { name: 'Categories' }).getByRole('link');
  await expect(tiles).toHaveCount(7);
  for (const part of [...(await tiles.all()), page.locator('a[href^="/item/"]').first()])
    await expect(part).toBeInViewport({ ratio: 0.99 });
  await expect(page.getByRole('link', { name: /^Robe du lot/ })).toHaveCount(3);
  await expectAccessible(page);

  await page
    .getByRole('link', { name: '2 more from this shop' })
    .and(page.locator(`[href$="${seller.shop.id}"]`))
    .click();
  await page.getByRole('link', { name: /^Robe du lot 0/ }).click();
  await expect(page.getByRole('link', { name: /Maison Lot/ })).toBeInViewport({ ratio: 1 });
});

test('on a desktop a listing leads to its category, and its search box to a shop by name', async ({ market, openAs }) => {
  const { ref } = await market.publish(await market.seller({ name: 'Chez Bénédicte' }));
  const page = await openAs(null, `/item/${ref}`, DESKTOP);
  await page.getByRole('navigation', { name: 'You are here' }).getByRole('link', { name: 'Fashion' }).click();
  await expect(page).toHaveURL('/browse/fashion');
  await page.getByRole('banner').getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('benedicte');
  await page.getByRole('link', { name: /Chez Bénédicte/ }).click();
  await expect(shown(page, 'Follow')).toBeVisible();
});
