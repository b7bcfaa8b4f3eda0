import { advanceOrder, DELIVERY, fillCart, placeOrder } from '../server/testing/shopping';
import { DESKTOP, expect, expectAccessible, shown, test } from './support/fixtures';
import { holdBack } from './support/network';

const DECLINED_PHONE = '081 000 0099';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const step = (page, name) => page.getByRole('list', { name: 'Progress' }).getByRole('listitem').filter({ hasText: name });
const A_TIME = /\d\d:\d\d/;

async function checkOut(page, { phone = DELIVERY.phone, method = undefined } = {}) {
  await button(page, 'Checkout').click();
  await page.getByRole('textbox', { name: 'Address' }).fill(DELIVERY.address);
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  if (method) await page.getByRole('radio', { name: method }).click();
  await button(page, 'Place order').click();
}

async function twoShops(market) {
  const [first, second, buyer] = await Promise.all([
    market.seller({ name: 'Chez Mado' }),
    market.seller({ name: 'Kin Tech' }),
    market.buyer(),
  ]);
  const dress = await market.publish(first, { title: 'Robe longue', stock: 3, deliveryMode: 'paid', deliveryFeeMinor: 300_000 });
  const charger = await market.publish(second, { title: 'Chargeur', category: 'phones', stock: 5, currency: 'USD', priceMinor: 1250 });
  await fillCart(buyer, [dress, charger]);
  const stocks = () => Promise.all([dress, charger].map(async ({ id }) => (await market.guest.get(`/listings/${id}`)).stock));
  return { first, buyer, dress, charger, stocks };
}

test('check 7: a cart from two shops, paid on delivery, makes two orders and takes the stock', async ({ market, openAs }) => {
  const { buyer, stocks } = await twoShops(market);
  const page = await openAs(buyer, '/my/cart');
  await button(page, 'One more: Robe longue').click();
  await button(page, 'One more: Robe longue').click();
  await expect(button(page, 'One more: Robe longue')).toBeDisabled();
  await button(page, 'One fewer: Robe longue').click();
  await expect(shown(page, '53,000 FC + $12.50')).toBeVisible();
  await expect(page.getByRole('tab', { name: /Cart.*3/ })).toBeVisible();
  await expectAccessible(page);

  await checkOut(page, { method: 'Cash on delivery' });
  await expect(page.getByRole('link', { name: /Cash due/ })).toHaveCount(2);
  await expect(page.getByRole('link', { name: /Chez Mado/ })).toContainText('53,000 FC');
  await expectAccessible(page);
  expect(await stocks()).toEqual([1, 4]);
});

test('check 8: a declined payment shows as failed, releases the stock and can be retried', async ({ market, openAs }) => {
  const [seller, buyer, rival] = await Promise.all([market.seller(), market.buyer(), market.buyer()]);
  const item = await market.publish(seller);
  await fillCart(buyer, [item]);
  const page = await openAs(buyer, '/my/cart');
  const charge = await holdBack(page, '**/pay');
  await checkOut(page, { phone: DECLINED_PHONE });
  await expect(page.getByRole('heading', { name: 'Approve on your phone' })).toBeVisible();
  await expectAccessible(page);
  charge.release();
  await expect(page.getByRole('heading', { name: 'Payment failed' })).toBeVisible();
  await expectAccessible(page);
  expect((await rival.put(`/cart/${item.id}`, { qty: 1 })).groups[0].lines[0].maxQty).toBe(1);

  await button(page, 'View order').click();
  await expect(shown(page, 'Payment failed')).toBeVisible();
  await button(page, 'Retry payment').click();
  await page.getByRole('textbox', { name: 'Mobile money number' }).fill('099 123 4567');
  await expect(page.getByRole('radio', { name: 'Airtel Money' })).toBeChecked();
  await button(page, 'Retry').click();
  await expect(shown(page, 'Paid')).toBeVisible();
  await expect(shown(page, 'Airtel Money')).toBeVisible();
  expect((await market.guest.get(`/listings/${item.id}`)).state).toBe('sold');
});

test('check 9: a shipped order reaches the buyer as a push, and the timeline shows the step', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  await placeOrder(buyer, [await market.publish(seller)]);
  const buying = await openAs(buyer, '/my/account');
  const selling = await openAs(seller, '/my/orders', DESKTOP);
  await selling.getByRole('tab', { name: 'Sales', selected: false }).click();
  await expect(selling.getByRole('tab', { name: 'Sales', selected: true })).toBeVisible();
  await selling.getByRole('link', { name: /Robe rouge/ }).click();
  await button(selling, 'Confirm order').click();
  await button(selling, 'Mark as shipped').click();

  await buying.getByRole('status').filter({ hasText: 'has been shipped' }).getByRole('button', { name: 'Open' }).click();
  await expect(step(buying, 'Shipped')).toContainText(A_TIME);
  await expect(step(buying, 'Delivered')).not.toContainText(A_TIME);
  await expect(button(buying, 'Cancel order')).toBeHidden();
  await expectAccessible(buying);
  await expectAccessible(selling);
});

test('a checkout with several orders walks through paying each', async ({ market, openAs }) => {
  const { buyer, stocks } = await twoShops(market);
  const page = await openAs(buyer, '/my/cart');
  let firstPath;
  const isCharge =
    isFirst =>
    ({ pathname }) =>
      pathname.endsWith('/pay') && ((firstPath ??= pathname) === pathname) === isFirst;
  const [first, second] = [await holdBack(page, isCharge(true)), await holdBack(page, isCharge(false))];
  await checkOut(page, { phone: '084 123 4567' });
  await expect(page.getByRole('heading', { name: 'Payment 1 of 2' })).toBeVisible();
  await expect(shown(page, /Orange Money prompt/)).toBeVisible();
  first.release();
  await expect(page.getByRole('heading', { name: 'Payment 2 of 2' })).toBeVisible();
  second.release();
  await expect(page.getByRole('link', { name: /Paid/ })).toHaveCount(2);
  expect(await stocks()).toEqual([2, 4]);
});

test('a line that runs out during checkout is flagged, and what was typed is kept', async ({ market, openAs }) => {
  const { buyer, dress } = await twoShops(market);
  const page = await openAs(buyer, '/my/cart');
  await button(page, 'Checkout').click();
  await button(page, 'Place order').click();
  await expect(shown(page, 'This is required.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Address' }).fill(DELIVERY.address);
  await expectAccessible(page);
  await placeOrder(await market.buyer(), [{ ...dress, qty: 3 }]);
  await button(page, 'Place order').click();

  await expect(shown(page, 'Fix or remove to continue: Robe longue')).toBeInViewport();
  await button(page, 'Back to cart').click();
  await expect(shown(page, 'Out of stock.')).toBeVisible();
  await expect(button(page, 'Checkout')).toBeDisabled();
  await button(page, 'Remove Robe longue').click();
  await button(page, 'Checkout').click();
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(DELIVERY.address);
  await page.context().setOffline(true);
  await expect(button(page, 'Place order')).toBeDisabled();
});

test('after two minutes without an answer, a retry resumes the same charge', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const order = await placeOrder(buyer, [await market.publish(seller)], { payMethod: 'mpesa' });
  const charging = await buyer.post(`/orders/${order.id}/pay`, { operator: 'mpesa' });
  const page = await openAs(buyer, '/my/account');
  await page.clock.install();
  // The stand-in is never slow, so the page keeps hearing the reply from before it answered.
  await page.route(`${market.url}/orders/${order.id}`, route => route.fulfill({ json: charging }));
  await page.goto(`/my/orders/${order.id}`);
  await button(page, 'Cancel order').click();
  await expect(page.getByRole('dialog')).toContainText('the money may still go');
  await page.goto(`/my/orders/${order.id}/pay`);
  await expect(page.getByRole('heading', { name: 'Approve on your phone' })).toBeVisible();
  await page.clock.fastForward('02:01');
  await expect(page.getByRole('heading', { name: 'No answer yet' })).toBeVisible();

  await Promise.all([page.waitForResponse('**/pay'), button(page, 'Retry').click()]);
  await page.unrouteAll();
  await expect(shown(page, 'Paid')).toBeVisible();
  expect(await buyer.get(`/orders/${order.id}`)).toMatchObject({ paymentRef: charging.paymentRef, refundDue: false });
});

test('cancelling a paid order shows both sides the refund, and the buyer can report the item', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const item = await market.publish(seller);
  const order = await placeOrder(buyer, [item], { payMethod: 'mpesa' });
  const buying = await openAs(buyer, `/my/orders/${order.id}`);
  await button(buying, 'Pay now').click();
  const selling = await openAs(seller, `/my/orders/${order.id}`);
  await expect(button(selling, 'Confirm order')).toBeVisible();
  await button(selling, 'Cancel order').click();
  await button(selling.getByRole('dialog'), 'Cancel order').click();
  await expect(shown(selling, /^The site refunds the buyer/)).toBeVisible();
  await expect(shown(buying, /^The site will send this to/)).toBeVisible();

  await seller.delete(`/listings/${item.id}`);
  await button(buying, 'Report: Robe rouge').click();
  await buying.getByRole('dialog').getByRole('button', { name: /^Scam/ }).click();
  await expect.poll(async () => (await buyer.get('/me/reports')).items).toMatchObject([{ targetId: item.id }]);
});

test('from cart to review, with the buyer on two devices', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer({ name: 'Grâce Mbuyi' })]);
  const item = await market.publish(seller, { title: 'Robe en wax', stock: 4, attributes: { sizes: ['M', 'L'] } });
  const laptop = await openAs(buyer, '/my/cart', DESKTOP);
  await expect(shown(laptop, 'No items yet')).toBeVisible();
  const phone = await openAs(buyer, `/item/${item.id}`);
  await button(phone, 'Add to cart').click();
  await button(phone.getByRole('dialog'), 'L').click();

  await expect(shown(laptop, 'Size L')).toBeVisible();
  await button(phone.getByRole('status'), 'View cart').click();
  await checkOut(laptop, { method: 'Cash on delivery' });
  await expect(step(laptop, 'Placed')).toContainText(A_TIME);
  await expect(shown(phone, 'No items yet')).toBeVisible();

  const [order] = (await seller.get('/orders?side=seller')).items;
  await advanceOrder(seller, order, 'confirmed', 'shipped', 'delivered');
  await expect(shown(laptop, 'Cash collected')).toBeVisible();
  await button(phone, 'Orders').click();
  await phone.getByRole('link', { name: /Robe en wax/ }).click();
  await button(phone, 'Confirm receipt').click();

  await button(laptop, /^Leave a review/).click();
  await laptop.getByRole('radio', { name: '4 stars' }).click();
  await laptop.getByRole('textbox', { name: 'Your review' }).fill('Beau tissu, taille juste.');
  await expectAccessible(laptop);
  await button(laptop, 'Publish review').click();
  await expect(shown(phone, 'Beau tissu, taille juste.')).toBeVisible();
  await expect(button(phone, /^Leave a review/)).toBeHidden();

  const visitor = await openAs(null, `/item/${item.id}`);
  await expect(shown(visitor, 'Beau tissu, taille juste.')).toBeVisible();
  await expect(shown(visitor, 'Grâce')).toBeVisible();
  await expectAccessible(visitor);
});

test('a first order past the limit leads to the seller, who can refuse a buyer and undo it', async ({ market, openAs }) => {
  const [seller, buyer] = await Promise.all([market.seller({ name: 'Chez Mado' }), market.buyer({ name: 'Patrice' })]);
  const item = await market.publish(seller, { title: 'Pagne', stock: 100 });
  await fillCart(buyer, [{ ...item, qty: 51 }]);
  const page = await openAs(buyer, '/my/cart');
  await checkOut(page, { method: /Cash on delivery/ });
  await expect(shown(page, /For a large order, call or WhatsApp the seller/)).toBeInViewport();
  await expect(button(page, 'WhatsApp')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Back to cart').click();
  await button(page, 'One fewer: Pagne').click();
  await expect(shown(page, '1,250,000 FC').first()).toBeVisible();
  await checkOut(page, { method: /Cash on delivery/ });
  await expect(shown(page, /cancelled if the seller has not confirmed it by/)).toBeVisible();

  const [order] = (await buyer.get('/orders')).items;
  const shop = await openAs(seller, `/my/orders/${order.id}`);
  await expect(shown(shop, /^Confirm this order by/)).toBeVisible();
  await button(shop, 'Refuse this buyer').click();
  await button(shop, 'Refuse').click();
  await expect(shown(shop, 'This buyer can no longer order or book from your shop.')).toBeVisible();
  await expect(step(page, 'Cancelled')).toContainText(A_TIME);

  await shop.goto('/my/settings');
  await button(shop, 'Refused buyers').click();
  await button(shop, 'Accept again: Patrice').click();
  await expect(shown(shop, 'No refused buyers')).toBeVisible();
  expect((await placeOrder(buyer, [item])).status).toBe('placed');
});
