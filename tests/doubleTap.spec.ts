import { setTimeout as delay } from 'node:timers/promises';
import type { Locator, Page } from '@playwright/test';
import { newPhone } from '../server/testing/people';
import { openCase, report } from '../server/testing/reportScenes';
import { advanceOrder, DELIVERY, fillCart, placeOrder } from '../server/testing/shopping';
import { daysAhead, offerService } from '../server/testing/trading';
import { card, heart, TOUCH } from './support/catalogue';
import { button, field, fillEssentials, photoTiles, pictureFiles } from './support/editor';
import { DESKTOP, expect, shown, test } from './support/fixtures';
import { holdBack } from './support/network';
import { holdCalls, watchOutsideLinks } from './support/outsideLinks';

test.use({ site: 'taps' });
// These journeys spend much of their time between taps, so they share out among the workers.
test.describe.configure({ mode: 'parallel' });

const GAP_MS = 300;
/** What someone leaves between two taps that they mean, on one spot. */
const PAUSE_MS = 500;
const DECLINED_PHONE = '+243810000099';
// What the app sends in its own time.
const BACKGROUND =
  /^\/(auth\/(refresh|sign-out)|devices|media|listings|listings\/\w+\/(views|draft)|me\/notices\/read|moderation\/claims)$/;

const sheet = (page: Page) => page.getByRole('dialog');
const nextFrames = (page: Page) => page.evaluate(() => new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done))));

/**
 * Gives `tapTwice(control, writes)`. Its second tap comes once the server has answered and the screen has changed, but
 * states its own time, so the two are 300 ms apart however busy the machine is. The first must send that many writes,
 * and the second none. Nor may it open or close anything, which can be told unless the first moves on in its own time.
 */
async function doubleTapper(page: Page, pointer: 'finger' | 'mouse' = 'finger') {
  const device = await page.context().newCDPSession(page);
  const underWay = new Set();
  const sent: string[] = [];
  let last;
  page.on('request', request => {
    const { pathname } = new URL(request.url());
    // Scripts keep coming in the background. A screen that waits for its own says "Loading".
    if (!['image', 'script'].includes(request.resourceType())) underWay.add(request);
    if (request.method() !== 'GET' && !BACKGROUND.test(pathname)) sent.push(`${request.method()} ${pathname}`);
  });
  page.on('requestfinished', request => underWay.delete(request));
  page.on('requestfailed', request => underWay.delete(request));
  page.on('domcontentloaded', () => underWay.clear());

  async function press(point, at: number) {
    const timestamp = at / 1000;
    if (pointer === 'mouse') {
      for (const type of ['mousePressed', 'mouseReleased'] as const)
        await device.send('Input.dispatchMouseEvent', { type, ...point, button: 'left', clickCount: 1, timestamp });
    } else {
      await Promise.all([
        device.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp }),
        device.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp }),
      ]);
    }
  }

  async function awaited() {
    const screens = await page.getByRole('heading', { name: 'Loading' }).count();
    await nextFrames(page);
    return screens + underWay.size;
  }

  async function settled() {
    await nextFrames(page);
    await expect.poll(awaited, { intervals: [20] }).toBe(0);
    // Only the sheet in front has the role of a dialog.
    return { url: page.url(), sheets: await page.locator('[aria-modal]').count(), sent: [...sent] };
  }

  return async (control: Locator, writes = 1, { movesOnLater = writes > 0 } = {}) => {
    await expect(control).toBeVisible();
    await settled();
    await control.click({ trial: true });
    const { x, y, width, height } = await control.boundingBox();
    const point = { x: x + width / 2, y: y + height / 2 };
    // A touch takes away the disc that Playwright would have waited for.
    if (last && Math.hypot(point.x - last.x, point.y - last.y) < 48) await delay(Math.max(0, last.at + PAUSE_MS - Date.now()));
    sent.length = 0;

    const start = Date.now();
    await press(point, start);
    await expect.poll(() => Date.now() > start + GAP_MS && sent.length, { intervals: [20] }).toBe(writes);
    const afterOne = await settled();
    await press(point, start + GAP_MS);
    last = { ...point, at: Date.now() };
    expect(await settled(), `a second tap on ${control}`).toMatchObject(movesOnLater ? { sent: afterOne.sent } : afterOne);
  };
}

for (const height of [640, 740]) {
  test.describe(`on a screen ${height} high, two taps do what one does`, () => {
    async function onPhone(openAs, person, path) {
      const page = await openAs(person, path, { ...TOUCH, viewport: { width: 360, height } });
      return { page, tapTwice: await doubleTapper(page) };
    }

    test('signing in, opening a shop, posting, and leaving', async ({ market, openAs }) => {
      const { page, tapTwice } = await onPhone(openAs, null, '/sign-in');
      await field(page, 'Phone number').fill(newPhone());
      await tapTwice(button(page, 'Send code'));
      await field(page, '6-digit code').fill('123456');
      await field(page, 'Display name').fill('Mado');
      await tapTwice(button(page, /^City/), 0);
      await tapTwice(page.getByRole('radio', { name: /^Kinshasa/ }), 0);
      await tapTwice(button(page, 'Continue'));

      await tapTwice(page.getByRole('tab', { name: 'Sell' }), 0);
      await field(page, 'Shop name').fill(`Chez Mado ${height}`);
      await tapTwice(button(page, 'Open my shop'), 0);
      await tapTwice(button(page, 'Calls and WhatsApp'));
      await fillEssentials(page, 'Robe en double', { files: await pictureFiles(3) });
      await tapTwice(button(page, 'Photo 3'), 0);
      await tapTwice(button(page, 'Make cover'), 0);
      await tapTwice(button(page, 'Crop'), 0);
      await tapTwice(button(page, 'Square'), 0);
      await tapTwice(button(page, 'Done'), 0);
      await tapTwice(button(page, 'Remove'), 0);
      await expect(photoTiles(page)).toHaveCount(2);
      await tapTwice(button(page, 'Fill in for me'), 0);
      await field(page, 'Price').fill('25');
      await tapTwice(button(page, 'Submit'), 0);
      await tapTwice(button(page, /^Yes, submit/));
      await expect(button(page, 'Under review (1)')).toBeVisible();

      await page.goto('/my/settings');
      await tapTwice(button(page, 'Delete my account'), 0);
      await tapTwice(button(page, 'Delete for good'));

      const other = await onPhone(openAs, await market.buyer(), '/my/profile');
      await field(other.page, 'Display name').fill('Autre nom');
      await other.tapTwice(button(other.page, 'Save'));
      await other.page.goto('/my/settings');
      await other.tapTwice(button(other.page, 'Sign out'), 0);
      await other.tapTwice(button(sheet(other.page), 'Sign out'), 0, { movesOnLater: true });
    });

    test('saving, following, reporting and blocking', async ({ market, openAs }) => {
      const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
      await market.publish(seller, { title: 'Montre', stock: 3 });
      const { page, tapTwice } = await onPhone(openAs, buyer, `/shop/${seller.shop.id}`);
      const opened = await watchOutsideLinks(page);
      await tapTwice(button(page, 'Follow'));
      await tapTwice(heart(page, 'Montre'));
      await tapTwice(card(page, 'Montre'), 0);
      await tapTwice(button(page, 'Add to cart'));
      await tapTwice(button(page, 'WhatsApp'));
      const dialled = await holdCalls(page);
      await tapTwice(button(page, 'Call'));
      await expect.poll(() => opened).toHaveLength(1);
      expect(await dialled.jsonValue()).toEqual([`tel:${seller.phone}`]);

      for (const reason of [/^Scam/, /^Prohibited/, /^Wrong information/]) {
        await tapTwice(button(page, 'Report'), 0);
        await tapTwice(button(sheet(page), reason));
        await tapTwice(button(sheet(page), 'Undo'));
      }
      await button(page, 'Report').tap();
      await tapTwice(button(sheet(page), /^Other/));
      await tapTwice(button(page, 'Add details'), 0);
      await sheet(page).getByRole('textbox').fill('Il exige un acompte');
      await tapTwice(button(page, 'Send details'));
      await tapTwice(button(sheet(page), 'Block seller'));

      await buyer.put(`/me/blocks/${(await market.seller()).shop.id}`);
      await page.goto('/my/blocked');
      await tapTwice(button(page, /^Unblock/).first());
      await expect(button(page, /^Unblock/)).toHaveCount(1);
    });

    test('from the cart to the review, past a price that has changed', async ({ market, openAs }) => {
      const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
      const items = [];
      for (const title of ['Robe', 'Sac']) items.push(await market.publish(seller, { title, stock: 9, priceMinor: 10_000_000 }));
      const promotion = await seller.post('/promotions', { percent: 50, endsAt: daysAhead(2), listingIds: items.map(({ id }) => id) });
      await fillCart(buyer, items);
      const { page, tapTwice } = await onPhone(openAs, buyer, '/my/cart');
      await tapTwice(button(page, /^Remove/).first());
      await tapTwice(button(page, 'Checkout'), 0);
      await field(page, 'Address').fill(DELIVERY.address);
      await page.getByRole('radio', { name: 'Cash on delivery' }).tap();

      await seller.delete(`/promotions/${promotion.id}`);
      await tapTwice(button(page, 'Place order'));
      await expect(shown(page, /^100,000\sFC$/).last()).toBeInViewport();
      expect((await buyer.get('/orders')).items).toEqual([]);
      await tapTwice(button(page, 'Place order'));

      const [order] = (await buyer.get('/orders')).items;
      const shop = await onPhone(openAs, seller, `/my/orders/${order.id}`);
      for (const step of ['Confirm order', 'Mark as shipped', 'Mark as delivered']) await shop.tapTwice(button(shop.page, step));
      await tapTwice(button(page, 'Confirm receipt'));
      await tapTwice(button(page, /^Leave a review/), 0);
      await tapTwice(page.getByRole('radio', { name: '4 stars' }), 0);
      await tapTwice(button(page, 'Publish review'));

      const unpaid = await placeOrder(buyer, [items[0]], { payMethod: 'mpesa', phone: DECLINED_PHONE });
      await page.goto(`/my/orders/${unpaid.id}`);
      await tapTwice(button(page, 'Pay now'));
      await tapTwice(button(page, 'View order'), 0);
      await tapTwice(button(page, 'Retry payment'), 0);
      await field(page, 'Mobile money number').fill(buyer.phone);
      await tapTwice(button(page, 'Retry'));
      // Once paid, the app goes back by itself, which would cancel the next `goto`.
      await expect(page).toHaveURL(`/my/orders/${unpaid.id}`);
      const unwanted = await placeOrder(buyer, [items[0]]);
      await page.goto(`/my/orders/${unwanted.id}`);
      await tapTwice(button(page, 'Cancel order'), 0);
      await tapTwice(button(sheet(page), 'Cancel order'));

      await shop.tapTwice(button(shop.page, 'Refuse this buyer'), 0);
      await shop.tapTwice(button(shop.page, 'Refuse'));
      await shop.tapTwice(button(shop.page, /^Accept again/));
    });

    test('a seller’s listings, shop, stock and promotions', async ({ market, openAs }) => {
      const seller = await market.seller();
      for (const title of ['Robe', 'Sac', 'Pagne', 'Veste']) await market.publish(seller, { title });
      const { page, tapTwice } = await onPhone(openAs, seller, '/my/listings?state=live');
      await tapTwice(button(page, /^Mark (as )?sold: Veste/));
      await expect(button(page, 'Sold (1)')).toBeVisible();
      await tapTwice(button(page.getByRole('status'), 'Undo'));
      await tapTwice(button(page, /^Mark (as )?sold: Robe/));
      await tapTwice(button(page, /^All/), 0);
      await tapTwice(button(page, 'Put back on sale: Robe'));
      await tapTwice(button(page, 'Delete: Veste'), 0);
      await tapTwice(button(sheet(page), 'Delete'));
      await tapTwice(button(page, 'Duplicate: Pagne'));
      await expect(field(page, 'Title')).toHaveValue('Copy of Pagne');
      const drafts = async () => (await seller.get('/me/listings?state=draft')).items;
      const { release } = await holdBack(page, '**/draft');
      await field(page, 'Title').fill('Pagne d’ici');
      await seller.put(`/listings/${(await drafts())[0].id}/draft`, { title: 'Pagne d’ailleurs' });
      release();
      await tapTwice(button(page, 'Keep both'), 0, { movesOnLater: true });
      await expect.poll(drafts).toHaveLength(2);
      await tapTwice(button(page, 'Delete draft'), 0);
      await tapTwice(button(sheet(page), /^Delete/));
      await tapTwice(button(page, 'Edit: Sac'), 0);
      await field(page, 'Title').fill('Sac à main');
      await tapTwice(button(page, 'Discard changes'), 0);
      await tapTwice(button(sheet(page), 'Discard changes'), 0, { movesOnLater: true });
      await expect(field(page, 'Title')).toHaveValue('Sac');

      await page.goto('/my/shop');
      await field(page, 'Shop name').fill('Nouvelle enseigne');
      await tapTwice(button(page, 'Save'));

      await page.goto('/my/stock');
      await tapTwice(button(page, /^Sac.*1 in stock/), 0);
      await field(page, 'Units in stock').fill('15');
      await tapTwice(button(page, 'Save'));

      await page.goto('/my/promotions');
      await tapTwice(button(page, 'New promotion'), 0);
      await field(page, 'Discount').fill('20');
      await tapTwice(button(page, /^Last day,/), 0);
      await button(page, 'Next month').tap();
      await tapTwice(page.getByRole('radio', { name: /^\w+ 10 / }), 0);
      await tapTwice(page.getByRole('checkbox', { name: /^Robe/ }), 0);
      await tapTwice(button(page, 'Start promotion'));
      await tapTwice(button(page, 'Stop promotion'), 0);
      await tapTwice(button(sheet(page), 'Stop promotion'));
    });

    test('services, invoices and expenses', async ({ market, openAs }) => {
      const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
      const service = await offerService(seller);
      const client = await onPhone(openAs, buyer, `/my/book/${service.id}`);
      await field(client.page, 'Message').fill('Pour samedi');
      await client.tapTwice(button(client.page, 'Send request'));
      await client.tapTwice(button(client.page, 'Cancel request'), 0);
      await client.tapTwice(button(sheet(client.page), 'Cancel request'));

      const order = await advanceOrder(seller, await placeOrder(buyer, [await market.publish(seller)]), 'confirmed');
      const { page, tapTwice } = await onPhone(openAs, seller, `/my/orders/${order.id}`);
      await tapTwice(button(page, 'Create invoice'), 0);
      await tapTwice(button(page, 'Issue invoice'));
      await tapTwice(button(page, 'Record payment'), 0);
      await tapTwice(button(page, 'Save'));

      await page.goto('/my/expenses');
      await tapTwice(button(page, 'Add an expense'), 0);
      await field(page, 'Amount').fill('4 500');
      await tapTwice(button(page, 'Transport'), 0);
      await tapTwice(button(page, 'Save'));
      await tapTwice(button(page, /^Remove Transport/), 0);
      await tapTwice(button(sheet(page), 'Delete'));

      await page.goto('/my/services');
      await tapTwice(button(page, 'Add a service'), 0);
      await field(page, 'Title').fill('Tresses');
      await tapTwice(button(page, 'Packages'), 0);
      const prices = page.getByRole('textbox', { name: /^Price of package/ });
      for (const [name, count] of [
        ['Add a package', 2],
        ['Add a package', 3],
        ['Remove Package 1', 2],
      ]) {
        await tapTwice(button(page, name), 0);
        await expect(prices).toHaveCount(count);
      }
      await tapTwice(button(page, 'On quote'), 0);
      await tapTwice(button(page, 'Publish service'));
      await tapTwice(button(page, /^Tresses/), 0);
      await field(page, 'Title').fill('Tresses fines');
      await tapTwice(button(page, 'Save'));
      await tapTwice(button(page, /^Tresses/), 0);
      await tapTwice(button(page, /^Delete/), 0);
      await tapTwice(button(sheet(page), /^Delete/));
    });

    test('moderating, and answering a decision', async ({ market, openAs }) => {
      // Nobody else can take the name once the shop is verified.
      const seller = await market.seller({ name: height === 640 ? 'Atelier Mbila' : 'Comptoir Lokua' });
      const first = await market.submit(seller, { title: 'Premier' });
      for (const title of ['Deuxième', 'Troisième']) await market.submit(seller, { title });
      const { page, tapTwice } = await onPhone(openAs, await market.moderator(), `/staff/listings/${first.id}`);
      async function decide(action: string) {
        await tapTwice(button(page, action), 0);
        await sheet(page).getByRole('textbox').first().fill('Vu et vérifié');
        await tapTwice(button(sheet(page), action));
      }
      await tapTwice(button(page, 'Approve'));
      await decide('Needs correction');

      for (const [target, action] of [
        [first, 'Dismiss'],
        [first, 'Remove listing'],
        [seller.shop, 'Suspend shop'],
      ]) {
        await report(await market.buyer(), target);
        await page.goto(`/staff/cases/${(await openCase(market, target)).id}`);
        await decide(action);
      }

      const shop = await onPhone(openAs, seller, '/my/decisions');
      for (const [target, action] of [
        [seller.shop, 'Reverse'],
        [first, 'Uphold decision'],
      ]) {
        await shop.tapTwice(button(shop.page, 'Answer').first(), 0);
        await sheet(shop.page).getByRole('textbox').fill('J’ai livré');
        await shop.tapTwice(button(shop.page, 'Send answer'));
        await page.goto(`/staff/cases/${(await openCase(market, target)).id}`);
        await decide(action);
      }

      await page.goto(`/staff/shops/${seller.shop.id}`);
      await decide('Grant verified badge');
      await decide('Withdraw badge');
      await page.goto(`/staff/accounts/${(await market.buyer()).id}`);
      await decide('Suspend account');
      await page.goto('/staff/rate');
      await field(page, /^Francs for one dollar/).fill(String(2200 + height));
      await tapTwice(button(page, 'Save'));
    });
  });
}

test('two clicks of a mouse do what one does', async ({ market, openAs }) => {
  const { shopId } = await market.publish(await market.seller(), { title: 'Robe doublée' });
  const page = await openAs(await market.buyer(), `/shop/${shopId}`, DESKTOP);
  const clickTwice = await doubleTapper(page, 'mouse');
  await clickTwice(button(page, 'Follow'));
  await clickTwice(card(page, 'Robe doublée'), 0);
  await clickTwice(button(page, 'Report'), 0);
  await expect(sheet(page)).toBeVisible();
});

test('a tap that comes just after a slow answer approves nothing unread', async ({ market, openAs }) => {
  const seller = await market.seller();
  const first = await market.submit(seller, { title: 'Déjà lu' });
  await market.submit(seller, { title: 'Pas encore lu' });
  const page = await openAs(await market.moderator(), `/staff/listings/${first.id}`, TOUCH);
  const decisions = [];
  page.on('request', request => request.url().endsWith('/decision') && decisions.push(request));
  const { release } = await holdBack(page, '**/decision');
  await button(page, 'Approve').tap();
  await expect(page.locator('#waiting-spot')).toHaveCount(0);

  // Made in the page, in the frame that shows the next listing, so that a busy machine cannot make it late.
  const hastyTap = button(page, 'Approve').evaluate(async pressed => {
    const { x, y, width, height } = pressed.getBoundingClientRect();
    const next = () => document.querySelector('[aria-label=Approve]:not([aria-busy=true])');
    while (!next()) await new Promise(requestAnimationFrame);
    next().dispatchEvent(new MouseEvent('click', { bubbles: true, detail: 1, clientX: x + width / 2, clientY: y + height / 2 }));
  });
  await nextFrames(page);
  release();
  await hastyTap;
  await button(page, 'Approve').tap({ trial: true });
  expect(decisions).toHaveLength(1);
});

test('a quantity’s + takes every tap, and a report takes two however quick', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const item = await market.publish(seller, { stock: 9 });
  await fillCart(buyer, [item]);
  const page = await openAs(buyer, '/my/cart', TOUCH);
  // Forced, so that nothing waits for the control to be ready.
  await expect(button(page, /^One more/)).toBeEnabled();
  for (let tap = 0; tap < 3; tap++) await button(page, /^One more/).tap({ force: true });
  await expect.poll(async () => (await buyer.get('/cart')).groups[0].lines[0].qty).toBe(4);

  await page.goto(`/item/${item.id}`);
  await button(page, 'Report').tap();
  await button(page, /^Scam/).tap({ force: true });
  await expect(page.getByRole('heading', { name: 'Report sent' })).toBeVisible();
});
