import type { Locator, Page } from '@playwright/test';
import { newPhone, testPicture } from '../server/testing/people';
import { decide, openCase } from '../server/testing/reportScenes';
import { DESKTOP, enterPhoneAndCode, expect, expectAccessible, shown, test } from './support/fixtures';
import { loseReply } from './support/network';

test.use({ site: 'reporting' });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const offline = (page: Page) => shown(page, 'Offline');
const card = (page: Page, title: string) => page.getByRole('link', { name: new RegExp(title) });
const reason = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name: new RegExp(`^${name}`) });
const sent = (page: Page) => page.getByRole('heading', { name: 'Report sent' });

async function scene(market, title: string) {
  const seller = await market.seller({ name: `Chez ${title}` });
  return { seller, listing: await market.publish(seller, { title }), buyer: await market.buyer() };
}

/** Lifts the finger only once the page has seen a long press, however busy it is. */
async function holdDown(control: Locator) {
  const page = control.page();
  await control.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

/** Counts what the person does from now on, as the browser sees it. */
async function countGestures(page: Page) {
  await page.evaluate(() => {
    const tally = Object.assign(window, { gestures: 0 });
    for (const type of ['pointerdown', 'keydown', 'wheel']) addEventListener(type, () => tally.gestures++, true);
  });
  return () => page.evaluate(() => window['gestures']);
}

test('two gestures store a report from an open listing, a card and a shop page', async ({ market, openAs }) => {
  const { seller, listing, buyer } = await scene(market, 'Montre dorée');
  const onCard = await market.publish(seller, { title: 'Sac à longpress' });
  const starts = [
    { path: `/item/${listing.id}`, target: listing, control: page => button(page, 'Report') },
    { path: '/', target: onCard, control: page => card(page, 'Sac à longpress'), isCard: true },
    { path: `/shop/${seller.shop.id}`, target: seller.shop, control: page => button(page, 'Report seller') },
  ];
  for (const { path, target, control, isCard } of starts) {
    const page = await openAs(buyer, path);
    await expect(control(page)).toBeInViewport({ ratio: isCard ? 0.3 : 1 });
    const gestures = await countGestures(page);
    await (isCard ? holdDown(control(page)) : control(page).click());
    await reason(page, 'Wrong information').click();
    await expect(sent(page)).toBeVisible();
    expect(await gestures()).toBe(2);
    expect((await buyer.get('/me/reports')).items[0]).toMatchObject({ targetId: target.id, reason: 'wrong_info' });

    await button(page, 'Close').click();
    await expect(isCard ? control(page) : button(page, 'Reported')).toHaveCount(isCard ? 0 : 1);
    expect(new URL(page.url()).pathname).toBe(path);
  }
});

test('lifting the finger from a long press does not pick the reason that has appeared under it', async ({ market, openAs }) => {
  const { buyer } = await scene(market, 'Sous le doigt');
  const page = await openAs(buyer, '/', { hasTouch: true, isMobile: true, viewport: { width: 360, height: 520 } });
  const { x, y, height } = await card(page, 'Sous le doigt').boundingBox();
  const finger = { x: x + 40, y: y + height / 2 };
  await page.evaluate(() => addEventListener('click', () => (window['wasClicked'] = true), true));
  const device = await page.context().newCDPSession(page);
  await device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [finger] });
  await page.getByRole('dialog').waitFor();
  await device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(reason(page, 'Other')).toBeEnabled();
  expect(await page.evaluate(({ x, y }) => document.elementFromPoint(x, y).closest('[aria-modal] button') !== null, finger)).toBe(true);
  expect(await page.evaluate(() => window['wasClicked'])).toBeUndefined();

  await reason(page, 'Other').tap();
  await expect(sent(page)).toBeVisible();
  expect((await buyer.get('/me/reports')).items).toMatchObject([{ reason: 'other' }]);
});

test('by keyboard: report, add details, and undo', async ({ market, openAs }) => {
  const { listing, buyer } = await scene(market, 'Clavier');
  const page = await openAs(buyer, `/item/${listing.id}`, DESKTOP);
  await button(page, 'Report').press('Enter');
  await expectAccessible(page);
  await reason(page, 'Scam').press('Enter');
  await expect(shown(page, 'Already sent money?')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.press('Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);

  await button(page, 'Add details').press('Enter');
  await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
  await page.keyboard.type('Il exige un acompte');
  await button(page, 'Send details').press('Enter');
  await expect(button(page, 'Edit details')).toBeVisible();
  expect((await openCase(market, listing)).reports).toMatchObject([{ reason: 'scam', note: 'Il exige un acompte' }]);

  await button(page, 'Undo').press('Enter');
  await expect(button(page, 'Report')).toBeVisible();
  expect(await openCase(market, listing)).toBeUndefined();
});

test('a guest follows a shared page’s link, picks the reason, signs in, and is not asked again', async ({ market, page }) => {
  const { listing } = await scene(market, 'Invité');
  await page.goto(`/item/${listing.id}/report`);
  await reason(page, 'Prohibited').click();
  await enterPhoneAndCode(page, newPhone());
  await expect(sent(page)).toBeVisible();
  expect((await openCase(market, listing)).reports).toMatchObject([{ reason: 'prohibited' }]);
  await button(page, 'Close').click();
  await expect(button(page, 'Reported')).toBeVisible();
  await expect(page).toHaveURL(`/item/${listing.id}`);
});

test('a shop’s report link opens on the reasons', async ({ market, page }) => {
  const { seller } = await scene(market, 'Lien');
  await page.goto(`/shop/${seller.shop.id}/report`);
  await expect(page.getByRole('dialog', { name: 'Report this seller' })).toBeVisible();
  await expect(page).toHaveURL(`/shop/${seller.shop.id}`);
});

test('offline it says "not sent", and one tap sends the reason kept, once', async ({ market, openAs }) => {
  const { listing, buyer } = await scene(market, 'Hors ligne');
  const page = await openAs(buyer, `/item/${listing.id}`);
  await expect(button(page, 'Report')).toBeVisible();
  await page.context().setOffline(true);
  await expect(offline(page)).toBeVisible();
  await button(page, 'Report').click();
  await reason(page, 'Scam').click();
  await expect(shown(page, 'Report not sent')).toBeVisible();
  await expectAccessible(page);
  expect(await openCase(market, listing)).toBeUndefined();

  await button(page, 'Close').click();
  await page.context().setOffline(false);
  await expect(offline(page)).toBeHidden();
  await button(page, 'Report').click();
  await button(page, 'Retry: Scam').click();
  await expect(sent(page)).toBeVisible();
  expect(await openCase(market, listing)).toMatchObject({ reportCount: 1, reason: 'scam' });
});

test('another reason, chosen after the reply was lost, amends the report', async ({ market, openAs }) => {
  const { listing, buyer } = await scene(market, 'Réponse perdue');
  const page = await openAs(buyer, `/item/${listing.id}`);
  await loseReply(page, '**/reports');
  // The app must not learn of the first report by another way.
  await page.route('**/me/reports/open', route => route.fulfill({ json: { items: [] } }));
  await button(page, 'Report').click();
  await reason(page, 'Scam').click();
  await expect(shown(page, 'Report not sent')).toBeVisible();
  await reason(page, 'Prohibited').click();
  await expect.poll(async () => (await buyer.get('/me/reports')).items).toMatchObject([{ reason: 'prohibited' }]);
});

test('an order is reported after its listing was rewritten and withdrawn', async ({ market, openAs }) => {
  const seller = await market.seller();
  const listing = await market.publish(seller, { title: 'Téléphone promis', stock: 3 });
  const buyer = await market.buyer();
  await buyer.put(`/cart/${listing.id}`, { qty: 1 });
  const { orders } = await buyer.post('/orders', {
    address: '12 avenue du Marché',
    city: 'kinshasa',
    phone: buyer.phone,
    payMethod: 'cod',
  });
  await market.approve(await seller.patch(`/listings/${listing.id}`, { title: 'Coque seule' }));
  await seller.delete(`/listings/${listing.id}`);

  const page = await openAs(buyer, `/my/orders/${orders[0].id}`);
  await button(page, 'Report: Téléphone promis').click();
  await reason(page, 'Scam').click();
  await expect(sent(page)).toBeVisible();
  expect((await openCase(market, listing)).reports).toMatchObject([
    { dealing: 'ordered', evidence: { listing: { title: 'Téléphone promis' } } },
  ]);
});

test('a blocked shop’s listings leave feed and search on every device, and return on unblocking', async ({ market, openAs }) => {
  await scene(market, 'Témoin');
  const { seller, buyer } = await scene(market, 'Parapluie');
  const otherDevice = await openAs(buyer, '/browse?q=parapluie');
  await expect(card(otherDevice, '^Parapluie')).toBeVisible();
  const page = await openAs(buyer, '/');
  await card(page, 'Parapluie').click();
  await page.getByRole('link', { name: /Chez Parapluie/ }).click();

  // With no list able to load again, only the purge of what is cached can hide the card.
  await page.route('**/feed*', route => route.abort());
  await button(page, 'About').click();
  await button(page, 'Block seller').click();
  await expect(button(page, 'Unblock Chez Parapluie')).toBeVisible();
  await expect(shown(otherDevice, 'No items match')).toBeVisible();
  await expect(card(otherDevice, 'Chez Parapluie')).toHaveCount(0);
  await page.goBack();
  await page.goBack();
  await expect(card(page, 'Témoin')).toBeVisible();
  await expect(card(page, 'Parapluie')).toHaveCount(0);
  expect((await seller.get('/me/notices')).items.map(({ event }) => event.state)).toEqual(['live']);

  await page.goto('/my/settings');
  await button(page, 'Blocked sellers').click();
  await expect(shown(page, 'Chez Parapluie')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unblock Chez Parapluie').click();
  await expect(shown(page, 'No blocked sellers')).toBeVisible();
  await expect(card(otherDevice, '^Parapluie')).toBeVisible();
});

test('a number is checked, reported with a payment and a screenshot, and then known as a scam', async ({ market, openAs }) => {
  const phone = newPhone();
  const page = await openAs(await market.buyer(), '/my/account');
  const press = name => page.getByRole('button', { name, exact: true }).click();
  await press('Check or report a number');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone.replace('+243', '0'));
  await press('Check');
  await expect(shown(page, 'Nothing is known of this number')).toBeVisible();
  await press('Report this number');
  await press(/^Scam/);
  await press('Add details');
  await press('Payment and screenshots');
  await page.getByRole('textbox', { name: /Amount paid/ }).fill('20$');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press('Add screenshots')]);
  await chooser.setFiles({ name: 'sms.jpg', mimeType: 'image/jpeg', buffer: await testPicture() });
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await expectAccessible(page);
  await press('Send details');
  await expect(page.getByRole('dialog', { name: 'Report sent' })).toBeVisible();
  await press('Close');
  expect((await openCase(market, { id: phone })).reports).toMatchObject([
    { paidMinor: 2000, paidCurrency: 'USD', screenshotKeys: [expect.any(String)] },
  ]);

  await decide(market, { id: phone }, 'suspend');
  await press('Check');
  await expect(shown(page, 'Moderators upheld a scam against this number')).toBeVisible();
});
