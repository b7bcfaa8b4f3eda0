import { button, field } from './support/editor';
import { expect, expectAccessible, shown, test } from './support/fixtures';

test('forty listings are repriced in five taps, and a retry after a lost reply moves no price twice', async ({ market, openAs }) => {
  const seller = await market.seller();
  for (let n = 1; n <= 40; n++) await market.publish(seller, { title: `Pagne modèle ${n}`, priceMinor: 1_450_000 });
  const page = await openAs(seller, '/my/listings');
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Change prices').click();
  await button(page, '10%').click();
  await expect(page.getByRole('dialog').getByText(/→ 16,000/)).toHaveCount(40);
  await expectAccessible(page);

  await page.route('**/me/listings/prices', route => route.fetch().then(() => route.abort()));
  await button(page, 'Change 40 prices').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Change 40 prices').click();
  await expect(button(page, 'Select')).toBeVisible();
  const { items } = await seller.get('/me/listings?limit=100');
  expect(items.map(({ state, priceMinor }) => [state, priceMinor])).toEqual(Array(40).fill(['pending', 1_600_000]));
  await seller.post('/me/listings/deletions', { ids: items.map(({ id }) => id) });
});

test('a seller searches their listings, marks those found as sold, and deletes one', async ({ market, openAs }) => {
  const seller = await market.seller();
  for (const title of ['Sac doré', 'Sac noir', 'Ceinture tressée']) await market.publish(seller, { title });
  const page = await openAs(seller, '/my/listings?state=sold');
  await expect(button(page, 'Sold (0)')).toBeInViewport({ ratio: 0.9 });
  await button(page, 'All (3)').click();
  await field(page, 'Find an item').fill('SAC');
  await expect(shown(page, 'Ceinture tressée')).toBeHidden();
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Mark sold').click();
  await button(page.getByRole('dialog'), 'Mark sold').click();
  await expect(button(page, 'Sold (2)')).toBeVisible();

  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: 'Sac noir' }).click();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(button(page, 'All (2)')).toBeVisible();
});

test('a link says that its item is being updated, and recovers once a moderator approves the price', async ({ market, openAs }) => {
  const seller = await market.seller({ name: 'Chez Bijou' });
  const { id } = await market.publish(seller, { title: 'Jupe crayon', priceMinor: 2_000_000 });
  await seller.patch(`/listings/${id}`, { priceMinor: 1_800_000 });
  const buyer = await openAs(await market.buyer(), `/item/${id}`, { clock: true });
  await expect(button(buyer, 'Visit Chez Bijou')).toBeVisible();

  const desk = await openAs(await market.moderator(), '/staff/prices');
  await desk.getByRole('checkbox', { name: /Jupe crayon.*20,000.*18,000/ }).click();
  await expectAccessible(desk);
  await button(desk, 'Approve (1)').click();
  await expect(shown(desk, 'Jupe crayon')).toBeHidden();
  await buyer.clock.fastForward(30_000);
  await expect(buyer.getByRole('heading', { name: 'Jupe crayon' })).toBeVisible();
});

test('a seller counts each size in the editor and on the Stock screen, and buyers see the one that has run out', async ({
  market,
  openAs,
}) => {
  const seller = await market.seller();
  const { id } = await market.draft(seller, { title: 'Derbies', category: 'shoes', attributes: { sizes: ['41', '42'] } });
  const page = await openAs(seller, `/my/listings/${id}/edit`);
  await page.getByRole('switch', { name: 'Count each shoe size' }).click();
  await field(page, '41').fill('3');
  await field(page, '42').fill('1');
  await expect.poll(async () => (await seller.get(`/listings/${id}`)).sizeStock).toEqual({ 41: 3, 42: 1 });
  await market.approve(await seller.post(`/listings/${id}/submit`));

  await page.goto('/my/stock');
  await button(page, /^Derbies/).click();
  await field(page, '42').fill('0');
  await button(page, 'Save').click();
  await expect(shown(page, '42 × 0')).toBeVisible();
  await expect(button(await openAs(null, `/item/${id}`), '42 · sold out')).toBeDisabled();
});
