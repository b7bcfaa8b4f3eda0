import { card } from './support/catalogue';
import { DESKTOP, expect, test } from './support/fixtures';

test.use({ site: 'browse' });

const control = (page, name) => page.getByRole('button', { name }).or(page.getByRole('link', { name })).first();

test('Back closes a sheet and keeps its filters, closes the photo viewer, and retraces a search from a category', async ({
  page,
  market,
}) => {
  await market.publish(await market.seller(), { title: 'Veste du retour' });
  await page.goto('/');
  await control(page, /^Fashion/).click();
  await control(page, /^Filters/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Kinshasa/ })
    .click();
  await expect(page).toHaveURL(/kinshasa/);
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/fashion\?.*kinshasa/);

  await control(page, /^Search/).click();
  await expect(page).toHaveURL(/\/browse(\?|$)/);
  await page.goBack();
  await expect(page).toHaveURL(/fashion\?.*kinshasa/);
  // A sheet that was closed by hand costs no press of Back.
  await control(page, /^Sort/).click();
  await control(page, 'Close').click();
  await page.goBack();
  await expect(page).toHaveURL('/');

  await card(page, 'Veste du retour').click();
  await control(page, /^Enlarge photo 1/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(/\/item\//);
});

test('coming back to a list restores the keyboard’s place, and the arrow finds the list after a reload', async ({ openAs, market }) => {
  await market.publish(await market.seller(), { title: 'Gilet du clavier' });
  const page = await openAs(null, '/browse/fashion', DESKTOP);
  await card(page, 'Gilet du clavier').press('Enter');
  await expect(page).toHaveURL(/\/item\//);
  await page.goBack();
  await expect(card(page, 'Gilet du clavier')).toBeFocused();

  await page.goForward();
  await page.reload();
  await control(page, 'Back').click();
  await expect(page).toHaveURL('/browse/fashion');
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page).toHaveURL('/browse');
  await page.goBack();
  await expect(card(page, 'Gilet du clavier')).toBeVisible();
});
