import { LISTS_COOKIE } from '@marketplace/contract/site/serverPage';
import { setTimeout as sleep } from 'node:timers/promises';
import { DESKTOP, expect, expectAccessible, shown, test } from './support/fixtures';
import { holdBack } from './support/network';
import { watchOutsideLinks } from './support/outsideLinks';
import { appTakesOver } from './support/pageGuards';
import { expectToast } from './support/toasts';

test.use({ site: 'samples' });

const BUNDLES = '**/assets/**';

/** Opens the server's view and holds the app back until `takeOver` is called. */
async function openServerPage(page, path) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  await page.route(BUNDLES, route => released.then(() => route.continue()));
  await page.goto(path, { waitUntil: 'domcontentloaded' });
  return () => (release(), appTakesOver(page));
}

const edgesOf = locator =>
  locator.evaluate(element => {
    // The text's own box, since its element may be wider in one view than in the other.
    const range = document.createRange();
    range[element.tagName === 'IMG' ? 'selectNode' : 'selectNodeContents'](element);
    const { left, top, width } = range.getBoundingClientRect();
    return [left, top, width];
  });

async function expectInPlace(page, path, partsOf) {
  const takeOver = await openServerPage(page, path);
  await expectAccessible(page);
  const before = await Promise.all(partsOf(page).map(edgesOf));
  await takeOver();
  const after = await Promise.all(partsOf(page).map(edgesOf));
  const moves = before.map((edges, part) => Math.max(...edges.map((edge, i) => Math.abs(edge - after[part][i]))));
  expect(moves.map(move => (move <= 2 ? 'in place' : { move, before, after }))).toEqual(moves.map(() => 'in place'));
}

const photo = (page, key) => page.locator(`img[src*="${key}"]`).filter({ visible: true }).first();

for (const [device, options] of Object.entries({ phone: {}, desktop: { ...DESKTOP, colorScheme: 'dark' as const } })) {
  test.describe(`on a ${device}, the app takes over without moving`, () => {
    test.use(options);

    test('a shared item’s photo, price and title', async ({ page, market }) => {
      const item = await market.publish(await market.seller(), { title: `Robe pour ${device}`, oldPriceMinor: 3_000_000 });
      const texts = ['25,000\u00A0FC', item.title];
      await expectInPlace(page, `/item/${item.ref}`, () => [
        photo(page, item.photos[0].key),
        ...texts.map(text => shown(page, text).first()),
      ]);
    });

    test('a tapped card’s photo and price, from the preview that first shows them', async ({ page, market }) => {
      const item = await market.publish(await market.seller(), { title: `Robe touchée sur ${device}`, oldPriceMinor: 3_000_000 });
      await page.clock.install();
      await page.goto('/');
      const card = page.locator(`a[href="/item/${item.ref}"]`).first();
      await expect(card).toBeVisible();
      // With no next frame, the preview stays.
      await page.clock.pauseAt(Date.now() + 60_000);
      await card.dispatchEvent('click');
      const parts = [photo(page, item.photos[0].key), ...['25,000\u00A0FC', item.title].map(text => shown(page, text).first())];
      await expect(card).toBeHidden();
      const glanced = await Promise.all(parts.map(edgesOf));
      expect(new URL(page.url()).pathname).toBe('/');
      await page.clock.resume();
      await expect(page.getByRole('button', { name: /^Enlarge photo 1/ })).toBeVisible();
      expect(await Promise.all(parts.map(edgesOf))).toEqual(glanced);
    });

    test('a shop’s name and first card', async ({ page, market }) => {
      const seller = await market.seller({ name: 'Maison Kin' });
      await market.publish(seller);
      await expectInPlace(page, `/shop/${seller.shop.id}`, () => [shown(page, 'Maison Kin'), photo(page, seller.photo.key)]);
    });

    for (const [path, call] of [
      ['/', '/deals?varied=true'],
      ['/browse/wax', '/search?category=wax'],
    ]) {
      test(`the first cards of ${path}`, async ({ page, market }) => {
        const { items } = await market.guest.get(call);
        await expectInPlace(page, path, () => items.slice(0, 2).map(card => photo(page, card.photo.key)));
      });
    }
  });
}

test('the app’s script is not asked for until the first photo is in', async ({ page, market }) => {
  const [{ id }] = (await market.guest.get('/feed')).items;
  const events = [];
  // So that the logo comes first.
  await page.route('**/media/**', route => sleep(200).then(() => route.continue()));
  page.on('response', response => response.url().includes('/media/') && events.push('photo'));
  page.on('request', request => request.resourceType() === 'script' && events.push('script'));
  await page.goto(`/item/${id}`);
  expect(events.indexOf('photo')).toBe(0);
  expect(events).toContain('script');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a guest’s app starts with the replies that the page was drawn from', async ({ page, market }) => {
  const [{ id, title }] = (await market.guest.get('/feed')).items;
  const asked = [];
  page.on('request', request => asked.push(new URL(request.url()).pathname));
  for (const path of ['/', '/browse/wax', '/browse?q=robe']) {
    await page.goto(path);
    await expect(page.locator('a[href^="/item/"]').first()).toBeVisible();
  }
  await holdBack(page, `**/listings/${id}`);
  await page.goto(`/item/${id}`);
  await expect(shown(page, title).first()).toBeVisible();
  expect(asked.filter(path => /^\/(feed|deals|search|exchange-rate)$|price-guide/.test(path))).toEqual([]);
});

test.describe('someone signed in', () => {
  const listsAsked = page => async () => (await page.context().cookies()).find(({ name }) => name === LISTS_COOKIE)?.value;

  test('comes back to their own city’s feed, which the app takes over without moving', async ({ market, openAs }) => {
    const seller = await market.seller();
    for (let i = 0; i < 5; i++) await market.publish(seller, { title: `Robe de Kisangani ${i}`, city: 'kisangani' });
    await market.publish(await market.seller(), { title: 'Robe de la capitale' });
    const page = await openAs(await market.buyer({ city: 'kisangani' }), '/my/account');
    await expect.poll(listsAsked(page)).toBe('kisangani');
    expect(await (await page.request.get('/')).text()).not.toContain('Robe de la capitale');
    await expectInPlace(page, '/', () => [shown(page, 'Robe de Kisangani 4')]);
  });

  test('is shown lists without the shop they blocked or the listing they reported, until they sign out', async ({ market, openAs }) => {
    const { id, shopId, category } = await market.publish(await market.seller(), { title: 'Robe indésirable', oldPriceMinor: 3_000_000 });
    const [blocker, reporter] = [await market.buyer(), await market.buyer()];
    await blocker.put(`/me/blocks/${shopId}`);
    await reporter.post('/reports', { targetType: 'listing', targetId: id, reason: 'wrong_info' });
    for (const person of [blocker, reporter]) {
      const page = await openAs(person, '/my/settings');
      await expect.poll(listsAsked(page)).toBe('kinshasa');
      for (const path of ['/', `/browse/${category}`]) {
        const html = await (await page.request.get(path)).text();
        expect(html).toContain('href="/item/');
        expect(html).not.toContain(id);
      }
      await page.getByRole('button', { name: 'Sign out' }).click();
      await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
      await expect.poll(async () => (await page.request.get('/')).text()).toContain(id);
    }
  });

  test('is not offered a call to a shop they blocked, but still sees a listing they reported', async ({ market, openAs }) => {
    const [blocked, reported] = [await market.publish(await market.seller()), await market.publish(await market.seller())];
    const person = await market.buyer();
    await person.put(`/me/blocks/${blocked.shopId}`);
    await person.post('/reports', { targetType: 'listing', targetId: reported.id, reason: 'wrong_info' });
    const page = await openAs(person, '/my/account');
    await expect.poll(listsAsked(page)).toBe('kinshasa');
    const offersCall = async path => (await (await page.request.get(path)).text()).includes(`href="${path}/call`);
    const paths = [blocked, reported].flatMap(({ id, shopId }) => [`/item/${id}`, `/shop/${shopId}`]);
    expect(await Promise.all(paths.map(offersCall))).toEqual([false, false, true, true]);
  });

  test('is not shown the guests’ feed when the server knows nothing of them', async ({ market, openAs }) => {
    const page = await openAs(await market.buyer(), '/my/account');
    await expect.poll(listsAsked(page)).toBe('kinshasa');
    await page.context().clearCookies({ name: LISTS_COOKIE });
    await openServerPage(page, '/');
    await expect(page.getByRole('link')).toHaveCount(0);
  });
});

test('the whole site works over plain http, as a phone on the same network sees the demo', async ({ page, market }) => {
  const [{ id }] = (await market.guest.get('/feed')).items;
  await page.clock.install();
  await page.goto(`${market.url.replace('127.0.0.1', 'lan.test')}/item/${id}`);
  expect(await page.evaluate(() => isSecureContext)).toBe(false);
  await expectToast(page, 'Link copied', () => page.getByRole('button', { name: 'Share' }).click());
});

test('a tap made before the app has loaded is in Recently contacted', async ({ page, market }) => {
  const { ref } = await market.publish(await market.seller(), { title: 'Robe pressée' });
  const opened = await watchOutsideLinks(page);
  const takeOver = await openServerPage(page, `/item/${ref}`);
  await page.getByRole('link', { name: 'WhatsApp', exact: true }).click();
  await expect.poll(() => opened).toHaveLength(1);
  await takeOver();
  await page.goto('/my/contacted');
  await expect(shown(page, 'Robe pressée')).toBeVisible();
});

test('without JavaScript, a buyer searches, filters and turns the page', async ({ openAs }) => {
  const page = await openAs(null, '/', { javaScriptEnabled: false });
  await page.getByRole('searchbox').fill('wax');
  await page.keyboard.press('Enter');
  await page.getByRole('link', { name: 'Next page' }).click();
  await page.locator('summary').click();
  await page.getByRole('combobox', { name: 'City' }).selectOption('Kinshasa');
  await page.getByRole('textbox', { name: 'Maximum price' }).fill('$100');
  await page.getByRole('button', { name: 'Show results' }).click();
  await expect(page.getByRole('link', { name: 'Up to $100' })).toBeVisible();
  await expect(page.locator('.card').first()).toContainText('Kinshasa');
  await expect(page.locator('.card').filter({ hasNotText: 'Kinshasa' })).toHaveCount(0);
});

test('words typed before the app has loaded are not lost to it', async ({ page }) => {
  const takeOver = await openServerPage(page, '/');
  await page.getByRole('searchbox').fill('tec');
  const takenOver = takeOver();
  await expect(page.locator('#root a[href^="/item/"]').first()).toBeAttached();
  await page.keyboard.type('no', { delay: 300 });
  await page.keyboard.press('Enter');
  await page.waitForURL('/browse?q=tecno');
  await takenOver;
  await expect(page.getByRole('searchbox')).toHaveValue('tecno');
});
