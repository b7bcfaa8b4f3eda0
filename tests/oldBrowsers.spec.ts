import { card } from './support/catalogue';
import { field } from './support/editor';
import { expect, test } from './support/fixtures';

test.use({ site: 'browse' });

test('without the functions that Chrome 80 lacks, a seller browses and opens the editor', async ({ openAs, market }) => {
  const seller = await market.seller();
  await market.publish(seller, { title: 'Robe d’antan' });
  const page = await openAs(seller);
  await page.addInitScript(`
    for (const name of ['at', 'findLast', 'findLastIndex', 'toSorted', 'toReversed', 'toSpliced', 'with']) delete Array.prototype[name];
    for (const name of ['structuredClone', 'WeakRef', 'FinalizationRegistry', 'AggregateError']) delete window[name];
    delete String.prototype.at, delete String.prototype.replaceAll, delete Object.hasOwn, delete Promise.any;
    delete Crypto.prototype.randomUUID, delete URL.canParse;`);
  const errors = [];
  page.on('pageerror', error => errors.push(error.message));
  await page.reload();
  await card(page, 'Robe d’antan').click();
  await expect(page).toHaveURL(/\/item\//);
  await page.goBack();
  await page.getByRole('tab', { name: 'Sell' }).click();
  await field(page, 'Title').fill('Pagne ancien');
  expect(errors).toEqual([]);
});

test('an older browser downloads no app, keeps the server’s pages, and is told what needs a newer one', async ({ page, market }) => {
  await market.publish(await market.seller(), { title: 'Robe de jadis' });
  await page.addInitScript('delete Intl.RelativeTimeFormat');
  const scripts = [];
  page.on('request', request => request.resourceType() === 'script' && scripts.push(request.url()));
  await page.goto('/', { waitUntil: 'load' });
  await page.getByRole('link', { name: /Robe de jadis/ }).click();
  await expect(page.getByRole('link', { name: 'Call' })).toBeVisible();
  await page.goto('/sign-in', { waitUntil: 'load' });
  await expect(page.getByRole('paragraph')).toContainText('This browser is too old');
  expect(scripts).toEqual([]);
});
