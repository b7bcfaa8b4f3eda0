import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { BUDGETS } from '../bench/phone/budgets';
import { cards } from './support/catalogue';
import { expect, test } from './support/fixtures';

test.use({ site: 'samples' });

/** What has come over the wire, compressed as it was sent. */
const downloads = (page, address: RegExp) =>
  page
    .evaluate(() =>
      [...performance.getEntriesByType('navigation'), ...performance.getEntriesByType('resource')].map(entry => entry.toJSON())
    )
    .then(entries =>
      entries.filter(({ name }) => address.test(name)).map(({ name, encodedBodySize }) => ({ name, bytes: encodedBodySize }))
    );

const weightOf = files => files.reduce((total, { bytes }) => total + bytes, 0);

test('the first JavaScript is within its budget', async ({ page }) => {
  await page.goto('/');
  const scripts = await downloads(page, /\.js$/);
  expect(scripts).not.toEqual([]);
  expect(weightOf(scripts)).toBeLessThan(BUDGETS.firstScript);
});

test('20 more cards, with their pictures, are within their budget', async ({ page, market }) => {
  await page.goto('/');
  const asked = page.waitForResponse(/\/feed\?.*cursor=/);
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    expect(await downloads(page, /\/feed\?.*cursor=/)).not.toEqual([]);
  }).toPass({ intervals: [50] });

  const { items } = await (await asked).json();
  const [json] = await downloads(page, /\/feed\?.*cursor=/);
  const sources = items.map(({ photo }) => `${market.url}/media/${photo.key}/thumb`);
  const pictures = await Promise.all(sources.map(async source => ({ bytes: (await (await fetch(source)).arrayBuffer()).byteLength })));
  expect(items).toHaveLength(20);
  expect(json.bytes).toBeLessThan(BUDGETS.pageOfCardsJson);
  expect(weightOf([json, ...pictures])).toBeLessThan(BUDGETS.pageOfCards);
  // The pictures weighed are those that cards ask for.
  expect((await downloads(page, /\/media\//)).filter(({ name }) => !name.endsWith('/thumb'))).toEqual([]);
});

/** The samples' drawings are light. This blur makes a card's picture as heavy as a photograph of goods does: about 9 KB. */
function asHeavyAsAPhoto() {
  const raw = { width: 41, height: 31, channels: 1 as const };
  const pixels = createHash('shake256', { outputLength: raw.width * raw.height })
    .update('photo')
    .digest();
  return sharp(pixels, { raw }).resize(1600, 1200).jpeg().toBuffer();
}

test('20 cards are still within their budget with pictures as heavy as photographs', async ({ market }) => {
  const { key } = await (await market.buyer()).upload(await asHeavyAsAPhoto());
  const picture = await (await fetch(`${market.url}/media/${key}/thumb`)).arrayBuffer();
  expect(picture.byteLength).toBeGreaterThan(5000);
  expect(20 * picture.byteLength + BUDGETS.pageOfCardsJson).toBeLessThan(BUDGETS.pageOfCards);
});

test('a shared link shows its photo and price within its budget', async ({ page, market }) => {
  const [{ id }] = (await market.guest.get('/feed')).items;
  await page.goto(`/item/${id}`);
  const [html, photo] = await downloads(page, /\/item\/|\/media\//);
  expect(photo.name).toContain('/media/');
  expect(weightOf([html, photo])).toBeLessThan(BUDGETS.sharedLink);
});

test('a guest who browses and opens a listing downloads no other JavaScript', async ({ page }) => {
  const scripts = [];
  page.on('request', request => request.resourceType() === 'script' && scripts.push(request.url()));
  await page.clock.install();
  await page.goto('/');
  await cards(page).first().click();
  await expect(page.getByRole('button', { name: /^Enlarge photo 1/ })).toBeVisible();
  await page.clock.runFor(60_000);
  await page.goBack();
  expect(scripts).toHaveLength(1);
});
