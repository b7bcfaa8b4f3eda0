import { DESKTOP, expect, expectAccessible, shown, test } from './support/fixtures';
import { doubleText } from './support/largeText';

test('Back, Forward and reload follow the address, also in quick succession on a slow phone', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page).toHaveURL('/my/account');
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(page).toHaveURL('/my/settings');
  await expect(page).toHaveTitle('Settings · Marché Congo');
  await expect(page.getByRole('tab')).toHaveCount(0);

  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Account', selected: true })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await page.goForward();
  await page.goForward();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();

  await page.goBack();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
  await page.goForward();
  await page.goForward();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a link opens with Home beneath it, which loads only when reached', async ({ page }) => {
  const feedCalls = [];
  page.on('request', request => request.url().includes('/feed') && feedCalls.push(request));
  await page.goto('/my/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(feedCalls).toEqual([]);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/');
  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('an unknown address offers the way home', async ({ page }) => {
  await page.goto('/my/nothing-here');
  await expect(shown(page, 'Page not found')).toBeVisible();
  await page.getByRole('button', { name: 'Go to Home' }).click();
  await expect(page).toHaveURL('/');
});

test('the language follows the device until one is chosen', async ({ openAs }) => {
  const page = await openAs(null, '/my/settings', { locale: 'sw-CD' });
  await expect(page.getByRole('heading', { name: 'Paramètres' })).toBeVisible();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'English' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});

test('on a desktop in the dark theme, the tabs stay above every screen and a sheet keeps the keyboard', async ({ market, openAs }) => {
  const page = await openAs(await market.buyer(), '/my/profile', { ...DESKTOP, colorScheme: 'dark' });
  const city = page.getByRole('button', { name: /^City/ });
  await city.press('Enter');
  const sheet = page.getByRole('dialog', { name: 'City' });
  await sheet.getByRole('textbox').fill("l'shi");
  await expect(sheet.getByRole('radio')).toHaveText([/Lubumbashi/]);
  await expectAccessible(page);
  for (let presses = 0; presses < 5; presses++) await page.keyboard.press('Tab');
  await expect(sheet.locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(city).toBeFocused();

  await city.press('Enter');
  await sheet.getByRole('radio', { name: /^Goma/ }).press('Space');
  await expect(city).toHaveAccessibleName('City, Goma');
  await page.getByRole('tab', { name: 'Account' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();
  await expect(page).toHaveURL('/my/account');
});

test('a notice arrives at once, and one missed offline is there on reconnecting', async ({ market, openAs }) => {
  const seller = await market.seller();
  const page = await openAs(seller, '/my/account');
  await market.publish(seller, { title: 'Pagne du matin' });
  await expect(page.getByRole('status')).toContainText('“Pagne du matin” is live.');
  await page.getByRole('status').getByRole('button', { name: 'Close' }).click();

  await page.context().setOffline(true);
  await expect(shown(page, 'Offline')).toBeVisible();
  await market.publish(seller, { title: 'Pagne du soir' });
  await page.context().setOffline(false);
  await expect(page.getByRole('tab', { name: 'Account (2)' })).toBeVisible();

  await page.getByRole('button', { name: /^Notifications/ }).click();
  await expect(shown(page, '“Pagne du soir” is live.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Account', exact: true })).toBeVisible();
});

test('screens that failed to download can be retried', async ({ page }) => {
  let attempts = 0;
  await page.route('**/assets/part-*', route => (++attempts === 1 ? route.abort() : route.continue()));
  await page.goto('/my/settings');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a computer with no network still uses the demo that runs on it', async ({ page }) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  const asked = page.waitForResponse('**/health');
  await page.goto('/sign-in');
  await asked;
  await page.getByRole('textbox', { name: 'Phone number' }).fill('0821234567');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('textbox', { name: '6-digit code' })).toBeVisible();
  await expect(shown(page, 'Offline')).toHaveCount(0);
});

test('with text doubled, the French tabs stay whole and the demo’s mark stays in the margin', async ({ openAs }) => {
  const page = await openAs(null, '/', { locale: 'fr-FR' });
  const mark = shown(page, 'Démo');
  await expect(mark).toBeVisible();
  await doubleText(page);

  for (const tab of await page.getByRole('tab').all()) {
    const label = tab.locator('[dir=auto]');
    await expect.poll(async () => (await label.boundingBox()).width).toBeLessThanOrEqual((await tab.boundingBox()).width);
    expect(await label.evaluate(text => text.scrollWidth - text.clientWidth)).toBe(0);
  }
  const field = await page.getByRole('main').getByRole('button').first().boundingBox();
  await expect.poll(() => mark.boundingBox().then(({ x, width }) => x + width)).toBeLessThan(Math.min(16, field.x));
});

test('a socket that falls silent is replaced, and what it missed is fetched', async ({ market, openAs }) => {
  const seller = await market.seller();
  const submitted = await market.submit(seller, { title: 'Robe sur ligne muette' });
  const page = await openAs(seller, '/');
  const lines = [];
  await page.routeWebSocket(/\/ws\?/, socket => {
    const line = { isDead: false, heard: [] };
    lines.push(line);
    socket.connectToServer().onMessage(message => line.isDead || (line.heard.push(message), socket.send(message)));
  });
  await page.clock.install();
  await Promise.all([page.waitForResponse('**/devices'), page.goto('/my/listings?state=pending')]);
  await expect(shown(page, submitted.title)).toBeVisible();

  await page.clock.fastForward(30_000);
  await expect.poll(() => lines[0].heard).toEqual(['{"type":"pong"}']);
  lines[0].isDead = true;
  await market.approve(submitted);
  await expect.poll(() => page.clock.fastForward(5000).then(() => lines.length), { intervals: [100] }).toBe(2);
  await expect(shown(page, submitted.title)).toBeHidden();
});
