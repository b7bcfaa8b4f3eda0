import type { Page } from '@playwright/test';
import { placeOrder } from '../server/testing/shopping';
import { invoiceBody } from '../server/testing/trading';
import { enterPhoneAndCode, expect, expectAccessible, shown, test } from './support/fixtures';
import { loseReply } from './support/network';

test.use({ site: 'business' });

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function openFromBusiness(page: Page, tool: string) {
  await page.getByRole('tab', { name: /^Account/ }).click();
  await button(page, 'My business').click();
  await button(page, new RegExp(`^${tool}`)).click();
}

async function chooseDay(page: Page, label: string, turn: 'Next month' | 'Previous month', day: number) {
  await button(page, new RegExp(`^${label},`)).click();
  await button(page, turn).click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: new RegExp(`^\\w+ ${day} `) }).click();
}

/** Gives the page that the browser was asked to print. Only its dialog, which a headless browser lacks, is replaced. */
async function printed(page: Page, within = page.locator('body')) {
  await page.evaluate(() => {
    const append = document.body.appendChild.bind(document.body);
    document.body.appendChild = (frame => {
      append(frame);
      if (frame instanceof HTMLIFrameElement) frame.contentWindow.print = () => frame.setAttribute('data-printed', '');
      return frame;
    }) as typeof append;
  });
  await within.getByRole('button', { name: 'Print or save as PDF' }).click();
  return page.locator('iframe[data-printed]').contentFrame().locator('body');
}

test('a quote request is invoiced, exported, and paid in cash with a receipt number', async ({ market, openAs }) => {
  const [owner, client] = [await market.seller({ name: 'Atelier Élégance' }), await market.buyer({ name: '<b>Test</b>' })];
  const seller = await openAs(owner);
  await openFromBusiness(seller, 'Services');
  await button(seller, 'Add a service').click();
  await field(seller, 'Title').fill('Robe de mariée');
  await button(seller, 'On quote').click();
  await button(seller, 'Publish service').click();
  await expect(button(seller, /^Robe de mariée/)).toBeVisible();

  const buyer = await openAs(client, `/shop/${owner.shop.id}`);
  await button(buyer, /^Robe de mariée/).click();
  await button(buyer, 'Send request').click();
  await expect(shown(buyer, 'This is required.')).toBeVisible();
  await field(buyer, 'Message').fill('Pour le 14 février');
  await field(buyer, 'Phone number').fill('099 123 4567');
  await button(buyer, 'Send request').click();
  await expect(shown(buyer, 'Pour le 14 février')).toBeVisible();

  await seller.getByRole('status').filter({ hasText: 'New quote request' }).getByRole('button', { name: 'Open' }).click();
  await expect(button(seller, /^Call the client/)).toContainText('+243 991 234 567');
  await button(seller, 'Create invoice').click();
  await field(seller, 'Unit price, line 1').fill('250.000 FC');
  await button(seller, 'Add a line').click();
  await field(seller, 'Description, line 2').fill('Essayage à domicile');
  await field(seller, 'Quantity, line 2').fill('2');
  await field(seller, 'Unit price, line 2').fill('7,5k');
  await expectAccessible(seller);
  await button(seller, 'Issue invoice').click();
  await expect(shown(seller, 'Unpaid')).toBeVisible();
  const invoice = await printed(seller);
  await expect(invoice).toContainText(/Atelier Élégance.*INV-0001.*<b>Test<\/b>.*Essayage à domicile.*Amount due265,000\sFC/);
  await expect(invoice.locator('h1')).toHaveCSS('color', 'rgb(21, 101, 192)');

  await button(buyer, 'View invoice').click();
  await expect(shown(buyer, 'Invoice INV-0001')).toBeVisible();
  await expect(button(buyer, 'Record payment')).toHaveCount(0);

  await button(seller, 'Record payment').click();
  await field(seller, 'Amount').fill('300 000');
  await button(seller, 'Save').click();
  await expect(shown(seller, 'This is more than is due.')).toBeVisible();
  await field(seller, 'Amount').fill('265 000');
  await button(seller, 'Save').click();
  const receipt = seller.getByRole('dialog', { name: 'Receipt REC-0001' });
  await expect(await printed(seller, receipt)).toContainText(/REC-0001.*Cash.*INV-0001.*Amount received265,000\sFC/);
  await button(seller, 'Close').click();
  for (const page of [seller, buyer]) {
    await expect(button(page, /REC-0001/)).toBeVisible();
    await expect(shown(page, 'Unpaid')).toHaveCount(0);
  }
  await expectAccessible(seller);
  expect((await client.get('/service-requests')).items[0].status).toBe('paid');
});

test('a guest books a package, and each side reads the time in its own zone', async ({ market, openAs }) => {
  const [owner, client] = [await market.seller(), await market.buyer()];
  const seller = await openAs(owner, '/my/services/editor', { timezoneId: 'Africa/Lubumbashi' });
  await field(seller, 'Title').fill('Tresses');
  await button(seller, 'Packages').click();
  await button(seller, 'Add a package').click();
  for (const [number, name, price] of [
    [1, 'Courtes', '20k'],
    [2, 'Longues', '35 000'],
  ] as const) {
    await field(seller, `Package ${number}`).fill(name);
    await field(seller, `Price of package ${number}`).fill(price);
  }
  await expectAccessible(seller);
  await button(seller, 'Publish service').click();
  await seller.getByRole('tab', { name: /^Account/ }).click();
  await button(seller, 'Service requests').click();

  const buyer = await openAs(null, `/shop/${owner.shop.id}`, { timezoneId: 'Africa/Kinshasa' });
  await button(buyer, /^Tresses From 20,000/).click();
  await buyer.getByRole('radio', { name: /^Longues/ }).click();
  await chooseDay(buyer, 'Date', 'Next month', 15);
  await button(buyer, /^Time,/).click();
  await buyer.getByRole('radio', { name: '09:30' }).click();
  await expectAccessible(buyer);
  await button(buyer, 'Send booking').click();
  await enterPhoneAndCode(buyer, client.phone);
  await expect(shown(buyer, /^\w+ 15 .* 09:30$/)).toBeVisible();

  await button(seller, /^Tresses.* 10:30 Open$/).click();
  expect((await owner.get('/service-requests?side=seller')).items).toMatchObject([{ phone: client.phone }]);
  await expectAccessible(seller);
  await button(seller, 'Create invoice').click();
  await expect(field(seller, 'Description, line 1')).toHaveValue('Tresses · Longues');
  await button(seller, 'Issue invoice').click();
  await expect(shown(buyer, 'Invoiced')).toBeVisible();
  await button(buyer, 'Cancel request').click();
  await buyer.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();
  await expect(shown(seller, 'Cancelled')).toBeVisible();
});

test('a promotion puts an item among the deals until it is stopped', async ({ market, openAs, page }) => {
  const owner = await market.seller();
  await market.publish(owner, { title: 'Pagne étoilé', priceMinor: 1_000_000 });
  const late = await market.publish(owner, { title: 'Sac vendu entre-temps' });
  const seller = await openAs(owner);
  await openFromBusiness(seller, 'Promotions');
  await button(seller, 'New promotion').click();
  await field(seller, 'Discount').fill('20 %');
  await chooseDay(seller, 'Last day', 'Next month', 10);
  for (const name of [/^Pagne étoilé/, /^Sac vendu/]) await seller.getByRole('checkbox', { name }).click();
  await expectAccessible(seller);
  await owner.post(`/listings/${late.id}/sold`);
  await button(seller, 'Start promotion').click();
  await button(seller, 'Leave this item out').click();
  await button(seller, 'Start promotion').click();
  await expect(shown(seller, /^Until 10 .* 23:59$/)).toBeVisible();
  await expectAccessible(seller);

  await page.goto('/');
  // In the deals strip, and in the feed under it.
  await expect(shown(page, '−20%')).toHaveCount(2);
  await button(seller, 'Stop promotion').click();
  await seller.getByRole('dialog').getByRole('button', { name: 'Stop promotion' }).click();
  await expect(shown(seller, 'No promotion is running')).toBeVisible();
  await page.reload();
  await expect(shown(page, '−20%')).toHaveCount(0);
  await expect(shown(page, /^10,000\sFC$/)).toBeVisible();
});

test('a count typed while an order arrives keeps the sale, and the order is invoiced as it was placed', async ({ market, openAs }) => {
  const owner = await market.seller();
  const item = await market.publish(owner, { title: 'Chemise en lin', stock: 5, deliveryMode: 'paid', deliveryFeeMinor: 300_000 });
  const seller = await openAs(owner);
  await openFromBusiness(seller, 'Stock');
  await button(seller, /^Chemise en lin.*5 in stock/).click();
  await field(seller, 'Units in stock').fill('15');
  const order = await placeOrder(await market.buyer(), [{ ...item, qty: 2 }]);
  await button(seller, 'Save').click();
  await expect(shown(seller, '13 in stock')).toBeVisible();
  await expectAccessible(seller);

  await seller.goto(`/my/orders/${order.id}`);
  await button(seller, 'Create invoice').click();
  await button(seller, 'Issue invoice').click();
  await expect(shown(seller, /^53,000\sFC$/)).toHaveCount(2);
  await button(seller, 'Back').click();
  await expect(button(seller, 'View invoice')).toBeVisible();
});

test('a count corrected after its reply was lost is not applied on top of the first', async ({ market, openAs }) => {
  const owner = await market.seller();
  const item = await market.publish(owner, { title: 'Chemise en soie', stock: 5 });
  const seller = await openAs(owner);
  await openFromBusiness(seller, 'Stock');
  await button(seller, /^Chemise en soie.*5 in stock/).click();
  await loseReply(seller, '**/counts');
  await field(seller, 'Units in stock').fill('15');
  await button(seller, 'Save').click();
  await expect(seller.getByRole('dialog').getByRole('alert')).toBeVisible();
  await field(seller, 'Units in stock').fill('16');
  await button(seller, 'Save').click();
  await expect(shown(seller, /first attempt was saved/)).toBeVisible();
  expect((await owner.get(`/listings/${item.id}`)).stock).toBe(15);
});

test('payments and expenses reach the figures, each in its currency', async ({ market, openAs }) => {
  const owner = await market.seller();
  await owner.post('/invoices', invoiceBody(900_000));
  const seller = await openAs(owner);
  await openFromBusiness(seller, 'Payments and receipts');
  await button(seller, 'Record payment').click();
  await field(seller, 'Amount').fill('12,50');
  await button(seller, 'Dollars ($)').click();
  await button(seller, 'Save').click();
  await expect(shown(seller, 'Receipt REC-0001')).toBeVisible();
  await button(seller, 'Close').click();
  await expectAccessible(seller);
  await button(seller, 'Back').click();
  await expect(shown(seller, '$12.50')).toBeVisible();
  await expect(shown(seller, /^0\sFC$/)).toBeVisible();
  await expectAccessible(seller);

  await button(seller, 'Expenses').click();
  await button(seller, 'Add an expense').click();
  await field(seller, 'Amount').fill('4 500');
  await button(seller, 'Transport').click();
  await chooseDay(seller, 'Date', 'Previous month', 20);
  await button(seller, 'Save').click();
  await expect(shown(seller, /^4,500\sFC$/)).toHaveCount(2);
  await expect(shown(seller, /^20 \w+ \d{4}$/)).toBeVisible();
  await expectAccessible(seller);
  await button(seller, /^Remove Transport/).click();
  await button(seller, 'Delete').click();
  await expect(shown(seller, 'No expenses yet')).toBeVisible();

  await button(seller, 'Back').click();
  await button(seller, 'Invoices').click();
  await expect(button(seller, /^Mme Ilunga.*INV-0001.*Unpaid$/)).toBeVisible();
  await expectAccessible(seller);
});
