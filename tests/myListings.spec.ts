import { button, field, fillEssentials, submit } from './support/editor';
import { expect, expectAccessible, shown, test } from './support/fixtures';
import { expectToast } from './support/toasts';

const row = (page, title) => page.getByRole('group', { name: title, exact: true });

test('check 4: a submitted listing is under review, and absent from other people’s search', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/sell');
  await fillEssentials(page, 'Boubou indigo brodé');
  const listing = await submit(page, seller);
  await expect(button(page, 'Under review (1)')).toHaveAttribute('aria-pressed', 'true');
  await expect(row(page, 'Boubou indigo brodé')).toContainText('Under review');

  const found = async () => (await (await market.buyer()).get('/search?q=boubou+indigo')).items.map(item => item.id);
  expect(await found()).toEqual([]);
  await market.approve(listing);
  await expect(button(page, 'Live (1)')).toBeVisible();
  await expect.poll(found).toEqual([listing.id]);
});

test('check 5: the seller sees the moderator’s note at once, and resubmitting returns to review', async ({ market, openAs }) => {
  const seller = await market.seller();
  const { id, version } = await market.submit(seller, { title: 'Sac à corriger' });
  const page = await openAs(seller, '/my/listings');
  await expect(row(page, 'Sac à corriger')).toContainText('Under review');
  await (
    await market.moderator()
  ).post(`/moderation/listings/${id}/decision`, { decision: 'needs_fix', version, note: 'Précisez la taille' });
  await expect(row(page, 'Sac à corriger')).toContainText('Needs correction');
  await expect(row(page, 'Sac à corriger')).toContainText('Précisez la taille');
  await expectAccessible(page);

  await button(page, 'Edit: Sac à corriger').click();
  await field(page, 'Title').fill('Sac 40 cm');
  await expect(shown(page, 'Précisez la taille')).toBeVisible();
  await button(page, 'Submit').click();
  await expect(row(page, 'Sac 40 cm')).toContainText('Under review');
  await expect(row(page, 'Sac 40 cm')).not.toContainText('Précisez la taille');
});

test('changes to a live listing stay private until submitted, and can be discarded', async ({ market, openAs }) => {
  const seller = await market.seller();
  const { id } = await market.publish(seller, { title: 'Veste grise' });
  const page = await openAs(seller, '/my/listings');
  await button(page, 'Edit: Veste grise').click();
  await expect(shown(page, /goes back to review/)).toBeVisible();
  await expect(button(page, 'Submit')).toBeDisabled();
  await field(page, 'Title').fill('Veste noire');
  await expect(shown(page, 'Draft saved')).toBeVisible();
  expect(await market.guest.get(`/listings/${id}`)).toMatchObject({ title: 'Veste grise', state: 'live' });
  await button(page, 'Back').click();
  await expect(row(page, 'Veste grise')).toContainText('Changes not submitted');

  await button(page, 'Edit: Veste grise').click();
  await button(page, 'Discard changes').click();
  await button(page.getByRole('dialog'), 'Discard changes').click();
  await expect(field(page, 'Title')).toHaveValue('Veste grise');
  await field(page, 'Price').fill('20000');
  await button(page, 'Submit').click();
  await expect(row(page, 'Veste grise')).toContainText('Under review');
});

test('a swipe marks an item sold, which can be undone', async ({ market, openAs }) => {
  const seller = await market.seller();
  await market.publish(seller, { title: 'Montre dorée' });
  const page = await openAs(seller, '/my/listings');
  await expect(row(page, 'Montre dorée')).toContainText('0 views');
  const { x, y, width } = await row(page, 'Montre dorée').boundingBox();
  await page.mouse.move(x + width - 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 40, { steps: 20 });
  await page.mouse.up();
  await page.getByTestId('swipe-markSold').click();
  await expect(button(page, 'Sold (1)')).toBeVisible();
  await button(page.getByRole('status'), 'Undo').click();
  await expect(button(page, 'Live (1)')).toBeVisible();
});

test('a copy opens as a new draft, and deleting asks first', async ({ market, openAs }) => {
  const seller = await market.seller();
  await market.publish(seller, { title: 'Jupe longue' });
  const page = await openAs(seller, '/my/listings');
  await button(page, 'Duplicate: Jupe longue').click();
  await expect(field(page, 'Title')).toHaveValue('Copy of Jupe longue');
  await button(page, 'Back').click();
  for (const title of ['Copy of Jupe longue', 'Jupe longue']) {
    await button(page, `Delete: ${title}`).click();
    await button(page.getByRole('dialog'), 'Delete').click();
    await expect(row(page, title)).toBeHidden();
  }
  await expect(shown(page, 'No items yet')).toBeVisible();
});

test('on their own listing, a seller shares its link and opens the editor', async ({ market, openAs }) => {
  const seller = await market.seller();
  const { id } = await market.publish(seller, { title: 'Robe à partager' });
  const page = await openAs(seller, `/item/${id}`, { clock: true, permissions: ['clipboard-read', 'clipboard-write'] });
  await expectToast(page, 'Link copied', () => button(page, 'Share').click());
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(`${market.url}/item/${id}`);
  await button(page, 'Edit listing').click();
  await expect(field(page, 'Title')).toHaveValue('Robe à partager');
});
