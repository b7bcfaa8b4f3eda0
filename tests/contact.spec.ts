import { newPhone } from '../server/testing/people';
import { openCase } from '../server/testing/reportScenes';
import { DESKTOP, enterPhoneAndCode, expect, expectAccessible, shown, test } from './support/fixtures';
import { watchOutsideLinks } from './support/outsideLinks';
import { expectToast } from './support/toasts';

const TITLE = 'Robe "été" & sac #2, 100% + 🎁';
const button = (page, name) => page.getByRole('button', { name, exact: true });
const numbersLoaded = page => page.waitForFunction(() => localStorage.getItem('my.contactBook')?.includes('callPhone'));

async function listed(market, fields = {}) {
  const seller = await market.seller();
  const item = await market.publish(seller, { title: TITLE, ...fields });
  const whatsapp = (opening, ...details) =>
    `https://wa.me/${seller.phone.slice(1)}?text=${encodeURIComponent([opening, TITLE, ...details, `${market.url}/item/${item.ref}`].join('\n'))}`;
  return { seller, item, path: `/item/${item.ref}`, whatsapp, taps: async () => (await seller.get(`/listings/${item.id}`)).taps };
}

test('a guest writes and calls in one tap each, and the seller sees the taps', async ({ page, market }) => {
  const { seller, item, path, whatsapp, taps } = await listed(market);
  const opened = await watchOutsideLinks(page);
  await page.goto(path);
  await expect(shown(page, 'See the item before you send any money.')).toBeInViewport();
  await expectAccessible(page);

  await button(page, 'WhatsApp').click();
  await expect.poll(() => opened).toEqual([whatsapp('Hello, I am interested in this item.', '25,000\u00A0FC', `Ref. ${item.ref}`)]);
  await button(page, 'See the number').scrollIntoViewIfNeeded();
  await expect(button(page, 'Call')).toBeInViewport();
  await button(page, 'Call').click();
  await expect.poll(() => opened[1]).toBe(`tel:${seller.phone}`);
  await expect.poll(taps).toEqual({ call: 1, whatsapp: 1 });
});

test('a signed-in buyer’s question is in French, with the size picked and their city', async ({ market, openAs }) => {
  const { seller, item, path, whatsapp } = await listed(market, { attributes: { sizes: ['M', 'L'] } });
  const page = await openAs(await market.buyer({ city: 'goma' }), path, { locale: 'fr-FR' });
  const opened = await watchOutsideLinks(page);
  await button(page, 'L').click();
  await page.getByRole('button', { name: /^Livraison chez moi/ }).click();
  await expect
    .poll(() => opened)
    .toEqual([whatsapp('Bonjour, livrez-vous à Goma ?', '25\u00A0000\u00A0FC', 'Taille : L', `Réf. ${item.ref}`)]);
  await button(page, 'Appeler').click();
  await expect.poll(() => opened[1]).toBe(`tel:${seller.phone}`);
});

test('offline, an opened listing still reaches the seller', async ({ page, market }) => {
  const { seller, item, path, whatsapp, taps } = await listed(market);
  const opened = await watchOutsideLinks(page);
  await page.goto(path);
  await numbersLoaded(page);
  await page.context().setOffline(true);
  await button(page, 'Still available?').click();
  await expect.poll(() => opened).toEqual([whatsapp('Hello, is this item still available?', '25,000\u00A0FC', `Ref. ${item.ref}`)]);
  await button(page, 'Call').click();
  await expect.poll(() => opened[1]).toBe(`tel:${seller.phone}`);

  expect(await taps()).toEqual({ call: 0, whatsapp: 0 });
  await page.context().setOffline(false);
  await expect.poll(taps).toEqual({ call: 1, whatsapp: 1 });
});

test('offline, so does one that was saved on another device and never opened here', async ({ market, openAs }) => {
  const [{ seller, item }, buyer] = [await listed(market), await market.buyer()];
  await buyer.put(`/me/favourites/${item.id}`);
  const page = await openAs(buyer, '/my/favourites');
  const opened = await watchOutsideLinks(page);
  await numbersLoaded(page);
  await expect(shown(page, TITLE)).toBeVisible();
  await page.context().setOffline(true);
  await shown(page, TITLE).click();
  await button(page, 'Call').click();
  await expect.poll(() => opened).toEqual([`tel:${seller.phone}`]);
});

test('with JavaScript off, the shared page shows the item and its links work', async ({ market, openAs }) => {
  const { seller, item, path, whatsapp } = await listed(market);
  const page = await openAs(null, path, { javaScriptEnabled: false });
  const opened = await watchOutsideLinks(page);
  await expect(page.getByRole('img', { name: TITLE })).toBeInViewport();
  await expect(shown(page, '25,000\u00A0FC')).toBeInViewport();
  await expect(page.getByRole('link', { name: 'Report' })).toHaveAttribute('href', `${path}/report?version=${item.version}`);
  await page.getByRole('link', { name: 'WhatsApp', exact: true }).click();
  await expect.poll(() => opened).toEqual([whatsapp('Hello, I am interested in this item.', '25,000\u00A0FC', `Ref. ${item.ref}`)]);
  await page.getByRole('link', { name: 'Call', exact: true }).click();
  await expect.poll(() => opened[1]).toBe(`tel:${seller.phone}`);
});

test('on a desktop, Call shows the number, and the number and the link can be copied', async ({ market, openAs }) => {
  const item = await market.publish(await market.seller({ phone: '+243971234567' }));
  const page = await openAs(null, `/item/${item.ref}`, { ...DESKTOP, clock: true, permissions: ['clipboard-read', 'clipboard-write'] });
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expectToast(page, 'Link copied', () => button(page, 'Share').click());
  expect(await clipboard()).toBe(`${market.url}/item/${item.ref}`);

  await button(page, 'Call').click();
  await expect(page.getByRole('dialog')).toContainText(/Airtel.*\+243 971 234 567/);
  await expectAccessible(page);
  await button(page, 'Copy').click();
  await expect.poll(clipboard).toBe('+243971234567');
});

test('a button shows only with its number, and neither on one’s own or a sold listing', async ({ market, openAs }) => {
  const seller = await market.seller({ callPhone: null });
  const { ref } = await market.publish(seller);
  async function expectButtons(person, labels) {
    const page = await openAs(person, `/item/${ref}`);
    await expect(button(page, 'Share')).toBeVisible();
    await expect(page.getByRole('button', { name: /^(Call|WhatsApp)$/ })).toHaveText(labels);
  }
  await expectButtons(null, ['WhatsApp']);
  await expectButtons(seller, []);
  await seller.post(`/listings/${ref}/sold`);
  await expectButtons(null, []);
});

test('the shop page reaches the seller about the shop', async ({ page, market }) => {
  const { shop, phone } = await market.seller({ name: 'Wax & Co' });
  const opened = await watchOutsideLinks(page);
  await page.goto(`/shop/${shop.id}`);
  await button(page, 'WhatsApp').click();
  const text = encodeURIComponent(`Hello, I saw your shop Wax & Co on Marché Congo.\n${market.url}/s/${shop.handle}`);
  await expect.poll(() => opened).toEqual([`https://wa.me/${phone.slice(1)}?text=${text}`]);
});

test('Recently contacted outlasts the listing, to call again or report', async ({ market, openAs }) => {
  const [{ seller, item, path, taps }, buyer] = [await listed(market), await market.buyer()];
  const page = await openAs(buyer, path);
  const opened = await watchOutsideLinks(page);
  await button(page, 'WhatsApp').click();
  await expect.poll(taps).toEqual({ call: 0, whatsapp: 1 });
  await seller.delete(`/listings/${item.id}`);

  await page.goto('/my/account');
  await page.getByRole('button', { name: 'Recently contacted' }).click();
  await expect(shown(page, TITLE)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Report/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Scam/ }).click();
  await expect.poll(async () => (await buyer.get('/me/reports')).items.map(report => report.targetId)).toEqual([item.id]);
  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
  await page.keyboard.press('Escape');
  await button(page, 'Call').click();
  await expect.poll(() => opened[1]).toBe(`tel:${seller.phone}`);
});

test('a seller chooses which numbers to publish, and confirms another one by SMS', async ({ market, openAs }) => {
  const [owner, other] = [await market.buyer(), newPhone()];
  const numbers = async () => market.guest.get(`/shops/${(await owner.get('/me')).shopId}/contact`);
  const page = await openAs(owner, '/my/shop', { clock: true });
  await expect(page.getByRole('switch', { checked: false })).toHaveCount(2);
  await button(page, 'Open my shop').click();
  await expect(shown(page, 'This is required.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Shop name' }).fill('Maison Kin');
  await page.getByRole('switch', { name: /^Buyers can call me/ }).click();
  await expect(shown(page, 'Buyers will see this number.')).toBeVisible();
  await expectAccessible(page);
  await expectToast(page, 'Your shop is open', () => button(page, 'Open my shop').click());
  expect(await numbers()).toMatchObject({ callPhone: owner.phone, whatsappPhone: null });

  await expect(button(page, 'Save')).toBeVisible();
  await page.getByRole('switch', { name: /^Buyers can call me/ }).click();
  await page.getByRole('switch', { name: /^Buyers can write/ }).click();
  await page.getByRole('textbox', { name: 'WhatsApp number' }).fill(`0${other.slice(4)}`);
  await button(page, 'Save').click();
  await page.getByRole('textbox', { name: '6-digit code' }).fill('000000');
  await expect(page.getByRole('dialog')).toContainText('Wrong code');
  expect(await numbers()).toMatchObject({ callPhone: owner.phone, whatsappPhone: null });
  await page.getByRole('textbox', { name: '6-digit code' }).fill('123456');
  await expect.poll(numbers).toMatchObject({ callPhone: null, whatsappPhone: other });
});

test('a guest sent to sign-in by the daily limit is told why, and comes back to the item', async ({ page, market, openAs }) => {
  const [{ item, path, seller }, buyer] = [await listed(market), await market.buyer()];
  await page.goto(`/sign-in?item=${item.ref}`);
  await expect(page.getByText('Many sellers were contacted from your network.')).toBeVisible();
  await enterPhoneAndCode(page, buyer.phone);
  await expect(page).toHaveURL(path);
  await expect(button(page, 'Call')).toBeVisible();

  // The server takes everyone on a shared page for a guest, so someone signed in can be sent there too.
  await expect(await openAs(await market.buyer(), `/sign-in?shop=${seller.shop.id}`)).toHaveURL(`/shop/${seller.shop.id}`);
});

test('a guest reports from Recently contacted after the seller has deleted their account', async ({ page, market }) => {
  const [{ item, path, seller, taps }, buyer] = [await listed(market), await market.buyer()];
  const opened = await watchOutsideLinks(page);
  await page.goto(path);
  await button(page, 'WhatsApp').click();
  await expect.poll(() => opened).toHaveLength(1);
  await expect.poll(taps).toEqual({ call: 0, whatsapp: 1 });
  await seller.delete('/me');

  await page.goto('/my/contacted');
  await expect(button(page, 'WhatsApp')).toHaveCount(0);
  await button(page, 'Report').click();
  await page.getByRole('dialog').getByRole('button', { name: /^Scam/ }).click();
  await enterPhoneAndCode(page, buyer.phone);
  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
  expect((await openCase(market, item)).reports).toMatchObject([
    { dealing: 'contacted', evidence: { listing: { title: TITLE }, formerly: [{ whatsappPhone: seller.phone }] } },
  ]);
});

test('without JavaScript, Report says what to do and is no dead end', async ({ market, openAs }) => {
  const page = await openAs(null, (await listed(market)).path, { javaScriptEnabled: false });
  await page.getByRole('link', { name: 'Report' }).click();
  await expect(page.getByRole('paragraph')).toContainText('turn JavaScript on');
  await page.getByRole('link').click();
  await expect(page).toHaveURL('/');
});
