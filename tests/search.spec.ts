import { card, titlesShown } from './support/catalogue';
import { DESKTOP, expect, shown, test } from './support/fixtures';
import { holdBack } from './support/network';

test.use({ site: 'search' });

const wax = { category: 'wax', kind: 'super_wax', brand: 'Vlisco', commune: 'lemba', attributes: { lengthYards: 6 } };
const phone = { category: 'phones', kind: 'smartphone', currency: 'USD' };
const GOODS = [
  { ...wax, title: 'Pagne hirondelle', priceMinor: 14_000_000 },
  { ...wax, title: 'Pagne paon', priceMinor: 19_000_000 },
  { ...wax, title: 'Pagne entier', priceMinor: 13_000_000, attributes: { lengthYards: 12 } },
  { ...wax, title: 'Pagne de Gombe', priceMinor: 12_000_000, commune: 'gombe' },
  { ...wax, title: 'Pagne Woodin', priceMinor: 9_000_000, brand: 'Woodin', city: 'goma', commune: null },
  { ...phone, title: 'Tecno Spark', brand: 'Tecno', priceMinor: 11_000, attributes: { storage: 128, sim: 'dual' }, city: 'bukavu' },
  { ...phone, title: 'Tecno Pop', brand: 'Tecno', priceMinor: 6000, oldPriceMinor: 7000, attributes: { storage: 64 } },
  { ...phone, title: 'Samsung Galaxy', brand: 'Samsung', priceMinor: 25_000_000, currency: 'CDF', attributes: { storage: 256 } },
];

let published;
test.beforeAll(async ({ market }) => {
  const seller = await market.seller();
  published = [];
  for (const fields of GOODS) published.push(await market.publish(seller, fields));
});

const tap = (within, name) => within.getByRole('button', { name }).click();
const expectTitles = (page, titles) => expect.poll(() => titlesShown(page)).toEqual(titles);
/** The exact matches, which the closest follow. */
async function expectFirst(page, titles) {
  await expect(page.getByRole('heading', { name: new RegExp(`^${titles.length} item`) })).toBeVisible();
  await expect.poll(async () => (await titlesShown(page)).slice(0, titles.length)).toEqual(titles);
}
const queryOf = page => Object.fromEntries(new URL(page.url()).searchParams);

test('Vlisco super wax, 6 yards, in Lemba, under 150,000 FC is a few taps away, and all in the address', async ({ openAs, market }) => {
  const page = await openAs(await market.buyer());
  await page.getByRole('link', { name: 'Wax fabric' }).click();
  await tap(page, 'Super wax (5)');
  await tap(page, 'Vlisco (4)');
  await tap(page, /^Filters/);
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('switch', { name: /^My city only/ }).click();
  await tap(sheet, /^6.yards \(3\)/);
  await tap(sheet, 'Lemba (2)');
  await sheet.getByRole('textbox', { name: 'Maximum' }).fill('150 000');
  await tap(sheet, 'Show 1 item');
  await expectTitles(page, ['Pagne hirondelle', 'Pagne de Gombe']);
  await expect(shown(page, 'From Lemba, Kinshasa outwards.')).toBeVisible();

  expect(new URL(page.url()).pathname).toBe('/browse/wax');
  const place = { city: 'kinshasa', commune: 'lemba' };
  await expect
    .poll(() => queryOf(page))
    .toEqual({
      kind: 'super_wax',
      brand: 'Vlisco',
      'attr.lengthYards': '6',
      ...place,
      maxPrice: '15000000',
      currency: 'CDF',
    });

  const friend = await openAs(null, page.url());
  await expectFirst(friend, ['Pagne hirondelle']);
  await tap(friend, /^Remove Up to 150,000/);
  await tap(friend, 'Remove Kinshasa');
  await expectTitles(friend, ['Pagne de Gombe', 'Pagne paon', 'Pagne hirondelle']);
  await expect.poll(() => queryOf(friend)).toEqual({ kind: 'super_wax', brand: 'Vlisco', 'attr.lengthYards': '6' });
});

test('a place and a price typed among the words become chips, which can be removed', async ({ page }) => {
  await page.goto('/browse');
  await page.getByRole('searchbox').fill('Vlisco super wax, 6 yards, in Lemba, under 150 000 FC');
  await expectFirst(page, ['Pagne hirondelle']);
  await tap(page, /^Remove Up to 150,000/);
  await expectFirst(page, ['Pagne paon', 'Pagne hirondelle']);
  await expect(page.getByRole('searchbox')).toHaveValue('Vlisco super wax, 6 yards');
  await expect(page.getByRole('button', { name: 'Remove Lemba' })).toBeVisible();
});

test('when nothing has every word, the closest follow “No items match”', async ({ page }) => {
  await page.goto('/browse?q=samsung étanche');
  await expectTitles(page, ['Samsung Galaxy']);
  await expect(shown(page, 'No items match')).toBeVisible();
  await expect(shown(page, 'They may lack “étanche”.')).toBeVisible();
});

test('a desktop filters from its sidebar, and sorts francs with dollars', async ({ openAs }) => {
  const page = await openAs(null, '/browse', DESKTOP);
  await tap(page, 'Phones (3)');
  await tap(page, /^Sort/);
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expectTitles(page, ['Tecno Pop', 'Samsung Galaxy', 'Tecno Spark']);

  await tap(page, /^128.GB/);
  await tap(page, /^64.GB/);
  await expectTitles(page, ['Tecno Pop', 'Tecno Spark']);
  await page.getByRole('switch', { name: 'Discounted only' }).click();
  await expectTitles(page, ['Tecno Pop']);
  await expect.poll(() => queryOf(page)).toEqual({ category: 'phones', 'attr.storage': '128,64', discounted: 'true', sort: 'price_asc' });

  await tap(page, 'Remove Phones');
  await expect.poll(() => queryOf(page)).toEqual({ discounted: 'true', sort: 'price_asc' });
});

test('sorting by nearest asks a guest for their city', async ({ page }) => {
  await page.goto('/browse');
  await tap(page, /^Sort/);
  await page.getByRole('radio', { name: 'Nearest' }).click();
  await page.getByRole('radio', { name: /^Goma/ }).click();
  await expect.poll(async () => (await titlesShown(page)).slice(0, 2)).toEqual(['Pagne Woodin', 'Tecno Spark']);
});

test('typing searches after a pause, suggests, corrects a slip and remembers', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Search');
  const box = page.getByRole('searchbox');
  await expect(box).toBeFocused();
  await page.keyboard.type('sams');
  await expectTitles(page, ['Samsung Galaxy']);
  await page
    .getByRole('group', { name: 'Suggestions' })
    .getByRole('button', { name: /^samsung$/i })
    .click();
  await expect(page).toHaveURL(/\/browse\?q=samsung$/i);

  await box.fill('hirondlele');
  await expect(shown(page, /^Nothing for “hirondlele”\. Showing results for “hirondelle”/)).toBeVisible();
  await expectTitles(page, ['Pagne hirondelle']);

  await page.goto('/browse');
  await tap(page.getByRole('group', { name: 'Recent searches' }), /^samsung$/i);
  await expect(box).toHaveValue(/^samsung$/i);
  await tap(page, 'Clear search');
  await tap(page, 'Clear recent searches');
  await expect(page.getByRole('group', { name: 'Recent searches' })).toHaveCount(0);
});

test('a slow reply never replaces a newer one', async ({ page }) => {
  await page.goto('/browse');
  const isSlow = url => url.pathname === '/search' && url.searchParams.get('q') === 'pagne';
  const { release } = await holdBack(page, isSlow);
  const [slow] = await Promise.all([
    page.waitForRequest(request => isSlow(new URL(request.url()))),
    page.getByRole('searchbox').fill('pagne'),
  ]);
  await page.getByRole('searchbox').fill('galaxy');
  await expectTitles(page, ['Samsung Galaxy']);

  release();
  await slow.response();
  await expectTitles(page, ['Samsung Galaxy']);
  await expect(page.getByRole('heading', { name: '1 item' })).toBeVisible();
});

test('“No items match” clears the filters and keeps the words', async ({ page }) => {
  await page.goto('/browse?q=tecno&colour=pink&city=matadi');
  await expect(shown(page, 'No items match')).toBeVisible();
  await tap(page, 'Clear filters');
  await expectTitles(page, ['Tecno Pop', 'Tecno Spark']);
  await expect(page).toHaveURL('/browse?q=tecno');
});

test('a mangled address keeps what it can', async ({ page }) => {
  await page.goto('/browse/PHONES?kind=dress&attr.storage=128go,lots&attr.sizes=42&minPrice=-4&sort=best&city=atlantis&utm_source=x');
  await expectTitles(page, ['Tecno Spark']);
  await page.goto('/browse/cars');
  await expect(shown(page, 'Page not found').last()).toBeVisible();
});

test('a reference opens its listing, and Back stays on the search', async ({ page }) => {
  await page.goto('/browse');
  await page.getByRole('searchbox').fill(published[1].id.toLowerCase());
  await expect(page).toHaveURL(`/item/${published[1].id}`);
  await page.goBack();
  await expect(card(page, 'Pagne paon')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('offline, a new search says so rather than show the last one’s cards', async ({ page }) => {
  await page.goto('/browse?q=galaxy');
  await expectTitles(page, ['Samsung Galaxy']);
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('woodin');
  await expect(shown(page, 'This will load as soon as the connection is back.')).toBeVisible();
  await page.context().setOffline(false);
  await expectTitles(page, ['Pagne Woodin']);
});
