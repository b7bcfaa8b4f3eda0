import { testPicture } from '../server/testing/people';
import { card, cards, heart, scrollUntil, swipe, TOUCH } from './support/catalogue';
import { enterPhoneAndCode, expect, expectAccessible, shown, test } from './support/fixtures';
import { holdBack } from './support/network';

test.use({ site: 'browse' });

test('an item at 8,000 with an old price of 10,000 shows “−20%”, and one in dollars shows francs too', async ({ page, market }) => {
  const seller = await market.seller();
  await market.publish(seller, {
    title: 'Jupe plissée',
    priceMinor: 800_000,
    oldPriceMinor: 1_000_000,
    commune: 'lemba',
    condition: 'new',
  });
  await market.publish(seller, { title: 'Costume trois pièces', priceMinor: 10_000, currency: 'USD' });
  const { cdfPerUsd } = await market.guest.get('/exchange-rate');

  await page.goto('/');
  await expect(card(page.getByRole('region', { name: 'Today’s deals' }), 'Jupe plissée')).toContainText('−20%');
  await expect(card(page, 'Jupe plissée').last()).toContainText(/−20%8,000.FC10,000.FCJupe plisséeNewLemba, Kinshasa/);
  await expect(card(page, 'Costume trois pièces')).toContainText(`$100≈ ${(cdfPerUsd * 100).toLocaleString('en')} FC`);
});

test('a narrow card shortens a long commune and keeps its city, with JavaScript or without', async ({ openAs, market }) => {
  await market.publish(await market.seller(), { title: 'Tabouret sculpté', category: 'home', commune: 'mont-ngafula' });
  const isCut = text => text.evaluate(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth);
  for (const javaScriptEnabled of [true, false]) {
    const page = await openAs(null, '/browse?q=tabouret', { javaScriptEnabled, viewport: { width: 320, height: 640 } });
    if (javaScriptEnabled) await expect(card(page, 'Tabouret sculpté')).toBeVisible();
    await expect.poll(() => isCut(cards(page).getByText('Mont-Ngafula'))).toBe(true);
    expect(await isCut(cards(page).getByText('Kinshasa'))).toBe(false);
  }
});

test('a promotion ends on a cached card, with no network', async ({ page, market }) => {
  const discountEndsAt = new Date(Date.now() + 2.5 * 3_600_000).toISOString();
  await market.publish(await market.seller(), { title: 'Sac en raphia', priceMinor: 855_000, oldPriceMinor: 1_000_000, discountEndsAt });
  await page.clock.install();
  await page.goto('/');
  const inFeed = card(page, 'Sac en raphia').last();
  await expect(inFeed).toContainText(/−15%2 h left8,550.FC/);

  await page.context().setOffline(true);
  await page.clock.fastForward('03:00:00');
  await expect(card(page, 'Sac en raphia')).toHaveCount(1);
  await expect(inFeed).toHaveText(/^10,000.FCSac en raphia/);
});

test('the feed has my city first, and a guest finds theirs by location, which is sent nowhere', async ({ openAs, market }) => {
  const seller = await market.seller();
  await market.publish(seller, { title: 'Panier de Goma', city: 'goma' });
  await market.publish(seller, { title: 'Panier de Matadi', city: 'matadi' });
  const page = await openAs(null, '/', { geolocation: { latitude: -1.6543, longitude: 29.2187 }, permissions: ['geolocation'] });
  const sent = [];
  page.on('request', request => sent.push(request.url() + request.postData()));

  await page.getByRole('button', { name: 'Choose your city' }).click();
  await page.getByRole('button', { name: /^Use my location/ }).click();
  await expect(page.getByRole('button', { name: 'My city: Goma' })).toBeVisible();
  const top = async locator => (await locator.boundingBox()).y;
  const heading = page.getByRole('heading', { name: 'In other cities' });
  await expect(heading).toBeVisible();
  await expect(async () => {
    expect(await top(card(page, 'Panier de Goma'))).toBeLessThan(await top(heading));
    expect(await top(card(page, 'Panier de Matadi'))).toBeGreaterThan(await top(heading));
  }).toPass({ timeout: 15_000 });
  expect(sent.join()).not.toMatch(/1\.65|29\.21/);

  await page.reload();
  await expect(page.getByRole('button', { name: 'My city: Goma' })).toBeVisible();
});

test('pulling the feed down, or reloading, brings what was just published', async ({ openAs, market }) => {
  const seller = await market.seller();
  await market.publish(seller, { title: 'Foulard ancien' });
  const page = await openAs(null, '/', TOUCH);
  await expect(card(page, 'Foulard ancien')).toBeVisible();
  await market.publish(seller, { title: 'Foulard nouveau' });
  await swipe(page, { x: 180, y: 140 }, { x: 180, y: 460 });
  await expect(card(page, 'Foulard nouveau')).toBeVisible();

  await expect.poll(() => page.evaluate(() => localStorage.getItem('queries'))).toContain('Foulard nouveau');
  await market.publish(seller, { title: 'Foulard tout neuf' });
  await page.reload();
  await expect(card(page, 'Foulard tout neuf')).toBeVisible();
});

test('a listing opens from its card before the server answers, and counts one view', async ({ page, market }) => {
  const seller = await market.seller({ name: 'Maison du pagne' });
  const wax = { category: 'wax', brand: 'vlisco', attributes: { lengthYards: 6 }, priceMinor: 15_000_000 };
  const { id } = await market.publish(seller, { ...wax, title: 'Super wax fleuri', deliveryMode: 'paid', deliveryFeeMinor: 500_000 });
  await market.publish(seller, { title: 'Boubou brodé' });
  await market.publish(await market.seller(), { ...wax, title: 'Super wax rayé' });
  const { release } = await holdBack(page, `**/listings/${id}`);

  await page.goto('/');
  await card(page, 'Super wax fleuri').click();
  await expect(page).toHaveURL(`/item/${id}`);
  await expect(page.getByRole('heading', { name: 'Super wax fleuri' })).toBeVisible();
  await expect(shown(page, /^≈.\$53 · 25,000.FC per yard$/)).toBeVisible();

  await Promise.all([page.waitForResponse(`**/${id}/views`), release()]);
  await expect(shown(page, /^Delivery: 5,000.FC$/)).toBeVisible();
  await expect(page.getByRole('table')).toContainText(new RegExp(`BrandVliscoLength6.yards.*Reference${id}`));
  await expect(card(page.getByRole('region', { name: 'More from this shop' }), 'Boubou brodé')).toBeVisible();
  await expect(card(page.getByRole('region', { name: 'Similar items' }), 'Super wax rayé')).toBeVisible();

  await Promise.all([page.waitForResponse(`**/${id}/views`), page.reload()]);
  expect((await seller.get(`/listings/${id}`)).views).toBe(1);
  await page.getByRole('link', { name: /^Maison du pagne/ }).click();
  await expect(page).toHaveURL(`/shop/${seller.shop.id}`);
});

test('photos swipe, and open full screen where they zoom', async ({ openAs, market }) => {
  const seller = await market.seller();
  const photos = [];
  for (const width of [400, 800, 1200]) photos.push({ key: (await seller.upload(await testPicture({ width, height: 800 }))).key });
  const { id } = await market.publish(seller, { photos });
  const page = await openAs(null, `/item/${id}`, TOUCH);

  await expect(page.getByRole('img', { name: 'Photo 1 of 3' })).toBeVisible();
  await swipe(page, { x: 290, y: 150 }, { x: 40, y: 150 });
  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByRole('button', { name: 'Enlarge photo 2 of 3' }).tap();

  const viewer = page.getByRole('dialog');
  const widthOf = async ({ key }) => Math.round((await viewer.locator(`img[src$="${key}/full"]`).boundingBox())?.width);
  await expect(viewer.getByRole('button', { name: 'Zoom in' })).toBeVisible();
  await expect.poll(() => widthOf(photos[1])).toBe(360);
  await expectAccessible(page);
  await viewer.getByRole('button', { name: 'Zoom in' }).tap();
  await expect.poll(() => widthOf(photos[1])).toBe(810);
  await viewer.getByRole('button', { name: 'Zoom out' }).tap();
  await expect.poll(() => widthOf(photos[1])).toBe(360);
  await swipe(page, { x: 290, y: 250 }, { x: 40, y: 250 });
  await expect.poll(() => widthOf(photos[2])).toBe(360);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Enlarge photo 3 of 3' })).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('button', { name: 'Enlarge photo 3 of 3' })).toBeFocused();
  await page.getByRole('button', { name: 'Previous photo' }).tap();
  await expect(page.getByRole('button', { name: 'Enlarge photo 2 of 3' })).toBeInViewport({ ratio: 0.9 });
});

test('a guest’s heart waits for sign-in, and favourites and follows are the same on a second device', async ({ page, openAs, market }) => {
  const [seller, buyer] = [await market.seller({ name: 'Atelier Bolingo' }), await market.buyer()];
  await market.publish(seller, { title: 'Chemise en lin' });
  const other = await openAs(buyer, '/my/favourites');
  await expect(shown(other, 'No items yet')).toBeVisible();

  await page.goto(`/shop/${seller.shop.id}`);
  await heart(page, 'Chemise en lin').click();
  await enterPhoneAndCode(page, buyer.phone);
  await expect(heart(page, 'Chemise en lin')).toHaveAttribute('aria-pressed', 'true');
  await expect(card(other, 'Chemise en lin')).toBeVisible();

  await heart(other, 'Chemise en lin').click();
  await expect(heart(page, 'Chemise en lin')).toHaveAttribute('aria-pressed', 'false');
  await other.getByRole('button', { name: 'Undo' }).click();
  await expect(heart(page, 'Chemise en lin')).toHaveAttribute('aria-pressed', 'true');

  await page.getByRole('button', { name: 'Follow', exact: true }).click();
  await expect(shown(page, '1 follower')).toBeVisible();
  await other.getByRole('button', { name: 'Shops (1)' }).click();
  await expect(other.getByRole('link', { name: /^Atelier Bolingo/ })).toBeVisible();
  await expectAccessible(other);
});

test('a sold item leaves the feed, and stays marked in the shop, in favourites and at its link', async ({ openAs, market }) => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const { id } = await market.publish(seller, { title: 'Veste en jean' });
  await market.publish(seller, { title: 'Veste en cuir' });
  await buyer.put(`/me/favourites/${id}`);
  await seller.post(`/listings/${id}/sold`);

  const page = await openAs(buyer);
  await expect(card(page, 'Veste en cuir')).toBeVisible();
  await expect(card(page, 'Veste en jean')).toHaveCount(0);
  for (const path of [`/shop/${seller.shop.id}`, '/my/favourites']) {
    await page.goto(path);
    await expect(card(page, 'Veste en jean')).toContainText('Sold');
  }
  await card(page, 'Veste en jean').click();
  await expect(shown(page, 'This item has been sold.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Call|WhatsApp|Add to cart/ })).toHaveCount(0);

  await seller.delete(`/listings/${id}`);
  await page.reload();
  await expect(shown(page, 'This item is no longer available')).toBeVisible();
});

test('offline, the feed, favourites and an opened listing show with their photos under the banner', async ({ openAs, market }) => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const saved = await market.publish(seller, { title: 'Robe de soirée', photos: [{ key: (await seller.upload()).key }] });
  await buyer.put(`/me/favourites/${saved.id}`);
  const opened = await market.publish(seller, { title: 'Robe de plage', description: 'Coton léger.' });
  const page = await openAs(buyer);
  await card(page, 'Robe de plage').click();
  await expect(shown(page, 'Coton léger.')).toBeVisible();
  const downloaded = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join()
    );
  for (const path of ['/me/favourites', `${saved.photos[0].key}/thumb`]) await expect.poll(downloaded).toContain(path);
  const photo = page.getByRole('button', { name: 'Enlarge photo 1 of 1' }).locator(`img[src*="${opened.photos[0].key}"]`).last();
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await page.goBack();

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  const hasPhoto = async place => expect(place.locator('img').last()).not.toHaveJSProperty('naturalWidth', 0);
  await hasPhoto(card(page, 'Robe de plage'));

  await card(page, 'Robe de plage').click();
  await expect(shown(page, 'Coton léger.')).toBeVisible();
  await hasPhoto(page.getByRole('button', { name: 'Enlarge photo 1 of 1' }));
  await page.goBack();

  await page.getByRole('button', { name: 'Favourites' }).click();
  await hasPhoto(card(page, 'Robe de soirée'));
  await heart(page, 'Robe de soirée').click();
  await expect(page.getByRole('status').getByText(/connection/i)).toBeVisible();
  await expect(heart(page, 'Robe de soirée')).toHaveAttribute('aria-pressed', 'true');
});

test('a finger opens a card once with a tap, and never with a drag', async ({ openAs, market }) => {
  const { id } = await market.publish(await market.seller(), { title: 'Robe du bout du doigt' });
  const page = await openAs(null, '/', { hasTouch: true, isMobile: true });
  const wanted = card(page, 'Robe du bout du doigt');
  await wanted.scrollIntoViewIfNeeded();
  const { x, y } = await wanted.boundingBox();
  await page.evaluate(() => addEventListener('click', () => (window['clicks'] = (window['clicks'] ?? 0) + 1), true));

  const device = await page.context().newCDPSession(page);
  await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: x + 20, y: y + 80 }] });
  await device.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: x + 90, y: y + 80 }] });
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  expect(await page.evaluate(() => window['clicks'])).toBeUndefined();

  await page.reload();
  await wanted.tap();
  await expect(page).toHaveURL(`/item/${id}`);
  await expect(page.getByRole('heading', { name: 'Robe du bout du doigt' })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL('/');
  await expect(wanted).toBeVisible();
});

test('a long feed keeps few cards mounted, and Back returns to the same place', async ({ page, market }) => {
  const sellers = [await market.seller(), await market.seller(), await market.seller()];
  for (let number = 70; number > 0; number--) await market.publish(sellers[number % 3], { title: `Modèle ${number} bis` });
  await page.goto('/');
  const wanted = card(page, 'Modèle 65 bis');
  await scrollUntil(page, wanted);
  expect(await cards(page).count()).toBeLessThan(35);

  await wanted.hover();
  const before = await wanted.boundingBox();
  await wanted.click();
  await expect(page.getByRole('heading', { name: 'Modèle 65 bis' })).toBeVisible();
  await page.goBack();
  await expect.poll(() => wanted.boundingBox()).toEqual(before);
});
