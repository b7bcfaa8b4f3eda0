import { card } from './support/catalogue';
import { field } from './support/editor';
import { expect, shown, test } from './support/fixtures';

test.use({ site: 'browse' });

const cachedPaths = page =>
  page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async name => (await caches.open(name)).keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('after one visit the website opens with no network, and its worker keeps nothing but code', async ({ openAs, market }) => {
  const [seller, other] = [await market.seller(), await market.seller()];
  await seller.put(`/me/favourites/${(await market.publish(other, { title: 'Robe sans réseau' })).id}`);
  const page = await openAs(seller, '/', { serviceWorkers: 'allow' });
  await page.getByRole('tab', { name: 'Sell' }).click();
  await field(page, 'Title').fill('Brouillon gardé');
  const downloads = await page.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => new URL(name).pathname));
  await expect.poll(() => cachedPaths(page)).toEqual(expect.arrayContaining(downloads.filter(path => path.startsWith('/assets/'))));
  await expect.poll(() => page.evaluate(() => localStorage.queries)).toMatch(/^(?=.*\/feed)(?=.*\/me\/favourites)/);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(other.phone);

  await page.context().setOffline(true);
  await page.context().route('**', route => (route.request().serviceWorker() ? route.abort() : route.fallback()));
  await page.reload();
  await expect(shown(page, 'Offline')).toBeVisible();
  await expect(field(page, 'Title')).toHaveValue('Brouillon gardé');
  for (const path of ['/', '/my/favourites']) {
    expect(await (await page.goto(path)).text()).not.toContain('Robe sans réseau');
    await expect(card(page, 'Robe sans réseau')).toBeVisible();
  }
  expect((await cachedPaths(page)).filter(path => !/^\/(assets|brand)\//.test(path))).toEqual(['/sign-in']);
});

test('a connection that is there but dead shows the banner, and the screen recovers by itself', async ({ page, market }) => {
  await market.publish(await market.seller(), { title: 'Chemise sans forfait' });
  await page.goto('/');
  await page.route('**', route => route.abort());
  await page.getByRole('link', { name: /^Fashion/ }).click();
  await expect(shown(page, 'Offline')).toBeVisible();
  await page.unroute('**');
  await expect(card(page, 'Chemise sans forfait')).toBeVisible();
  await expect(shown(page, 'Offline')).toBeHidden();
});

test('a tab left open over a release reloads when it needs code that is gone', async ({ page }) => {
  await page.goto('/');
  await page.route('**/assets/**', route => route.fulfill({ status: 404 }));
  await page.route('**/sign-in', route => page.unroute('**/assets/**').then(() => route.continue()));
  await page.getByRole('tab', { name: 'Account' }).click();
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name: 'Sign in' }).click()]);
  await expect(page.getByRole('textbox', { name: 'Phone number' })).toBeVisible();
});
