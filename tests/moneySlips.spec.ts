import { DECLINED_PHONE } from '../server/demo/standInMobileMoney';
import { advanceOrder, DELIVERY, fillCart, placeOrder } from '../server/testing/shopping';
import { invoiceBody, offerService, paymentBody } from '../server/testing/trading';
import { expect, expectAccessible, shown, test } from './support/fixtures';
import { loseReply } from './support/network';

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('an order whose reply is lost is placed once, and opens by itself', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  await fillCart(buyer, [await market.publish(seller, { stock: 5 })]);
  const page = await openAs(buyer, '/my/checkout');
  await page.getByRole('textbox', { name: 'Address' }).fill(DELIVERY.address);
  await loseReply(page, `${market.url}/orders`);
  await button(page, 'Place order').dblclick();
  await expect(shown(page, 'Paid')).toBeVisible();
  const { items } = await buyer.get('/orders');
  expect(items).toHaveLength(1);
  await expect(page).toHaveURL(`/my/orders/${items[0].id}`);
});

test('a declined charge whose reply was lost shows as declined, and Retry starts another', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const order = await placeOrder(buyer, [await market.publish(seller)], { payMethod: 'mpesa', phone: DECLINED_PHONE });
  const page = await openAs(buyer, `/my/orders/${order.id}`);
  await loseReply(page, `${market.url}/orders/${order.id}/pay`);
  await button(page, 'Pay now').click();
  await expect(page.getByRole('heading', { name: 'Payment failed' })).toBeVisible();

  const { paymentRef } = await buyer.get(`/orders/${order.id}`);
  await Promise.all([page.waitForResponse('**/pay'), button(page, 'Retry').click()]);
  expect((await buyer.get(`/orders/${order.id}`)).paymentRef).not.toBe(paymentRef);
});

test('an open invoice follows its order', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const order = await placeOrder(buyer, [await market.publish(seller)]);
  const invoice = await seller.post('/invoices', invoiceBody(order.totalMinor, { orderId: order.id }));
  const page = await openAs(seller, `/my/invoices/${invoice.id}`);
  await expect(shown(page, 'Unpaid')).toBeVisible();
  await advanceOrder(buyer, order, 'cancelled');
  await expect(shown(page, 'Cancelled')).toBeVisible();
  await expect(button(page, 'Record payment')).toBeHidden();
});

test('a deposit lowers the cash due on the buyer’s open order, which leads to its invoice', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const order = await placeOrder(buyer, [await market.publish(seller)]);
  const page = await openAs(buyer, `/my/orders/${order.id}`);
  await expect(shown(page, 'Cash due')).toBeVisible();
  await expect(page.getByRole('button', { name: /invoice/ })).toHaveCount(0);
  const invoice = await seller.post('/invoices', invoiceBody(order.totalMinor, { orderId: order.id }));
  await expect(button(page, 'View invoice')).toBeVisible();

  await seller.post('/payments', paymentBody(invoice, 1_000_000));
  await expect(shown(page, /^Cash due: 15,000\sFC$/)).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/Total25,000\sFCAlready paid10,000\sFCLeft to pay15,000\sFC/);
  await expectAccessible(page);
  await seller.post('/payments', paymentBody(invoice, 1_500_000));
  await expect(shown(page, 'Paid')).toBeVisible();
  await button(page, 'View invoice').click();
  await expect(shown(page, 'Invoice INV-0001')).toBeVisible();
});

test('a request reworded after its reply was lost is not sent a second time', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  await offerService(seller);
  const page = await openAs(buyer, `/shop/${seller.shop.id}`);
  await button(page, /^Couture sur mesure/).click();
  await loseReply(page, '**/service-requests');
  const message = page.getByRole('textbox', { name: 'Message' });
  await message.fill('Pour samedi');
  await button(page, 'Send request').click();
  await expect(shown(page, /^No connection/)).toBeVisible();
  await message.fill('Pour dimanche');
  await button(page, 'Send request').click();
  await expect(shown(page, /first attempt was saved/)).toBeVisible();
  expect((await buyer.get('/service-requests')).items).toMatchObject([{ message: 'Pour samedi' }]);
});

test('a half-typed invoice says what is wrong with a quantity, and asks before a reload', async ({ market, openAs }) => {
  const page = await openAs(await market.seller(), '/my/invoices/new');
  const quantity = page.getByRole('textbox', { name: 'Quantity, line 1' });
  await quantity.fill('1,5');
  await button(page, 'Issue invoice').click();
  await expect(shown(page, 'Enter a whole number.')).toBeVisible();

  const question = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await question).dismiss();
  await expect(quantity).toHaveValue('1,5');
});
