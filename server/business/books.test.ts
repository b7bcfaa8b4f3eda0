import { advanceOrder, placeOrder, receiveOrder } from '../testing/shopping';
import { onPostgres, serverForTests } from '../testing/testServer';
import { askQuote, daysAhead, invoiceBody, offerService, paymentBody } from '../testing/trading';

const market = serverForTests();

const series = (prefix, length) => Array.from({ length }, (_, index) => `${prefix}-${String(index + 1).padStart(4, '0')}`);
const invoiceOrder = (seller, { id, currency, totalMinor }) => seller.post('/invoices', invoiceBody(totalMinor, { orderId: id, currency }));

test('numbers invoices for each shop, with no gap after a refusal and no repeat after a lost reply', async () => {
  const [seller, other] = [await market.seller(), await market.seller()];
  const first = await seller.post('/invoices', invoiceBody(100_000), { 'idempotency-key': 'first' });
  expect((await seller.post('/invoices', invoiceBody(100_000), { 'idempotency-key': 'first' })).id).toBe(first.id);
  expect((await seller.send('POST', '/invoices', invoiceBody(100_000, { orderId: 'none' }))).status).toBe(404);
  await seller.post('/invoices', invoiceBody(100_000));
  expect((await other.post('/invoices', invoiceBody(100_000))).number).toBe('INV-0001');

  const page = await seller.get('/invoices?limit=1');
  const next = await seller.get(`/invoices?limit=1&cursor=${page.nextCursor}`);
  expect([page.items[0].number, next.items[0].number, next.nextCursor]).toEqual(['INV-0002', 'INV-0001', null]);

  await seller.patch(`/shops/${seller.shop.id}`, { name: 'Nouveau nom' });
  expect(await seller.get(`/invoices/${first.id}`)).toEqual(first);
});

test.each([
  [[], { lines: 'required' }],
  [[{ label: 'Offert', qty: 1, unitMinor: 0 }], { lines: 'amount_zero' }],
  [[{ label: 'Robe', qty: 2, unitMinor: 150 }], { 'lines.0.unitMinor': 'amount_whole_francs' }],
  [[{ label: 'Or', qty: 100_000, unitMinor: 1e12 }], { lines: 'amount_too_large' }],
])('refuses the lines %j', async (lines, problems) => {
  const { body } = await (await market.seller()).send('POST', '/invoices', invoiceBody(0, { lines }));
  expect(body.fields).toEqual(problems);
});

test('part payments add up, each with its receipt, and more than is due is refused', async () => {
  const [seller, other] = [await market.seller(), await market.seller()];
  const invoice = await seller.post('/invoices', invoiceBody(1_000_000));
  const pay = (amountMinor, fields = {}, person = seller) =>
    person.send('POST', '/payments', { ...paymentBody(invoice, amountMinor), ...fields });

  expect((await pay(400_000)).body).toMatchObject({ receiptNo: 'REC-0001', invoiceNumber: 'INV-0001', balanceMinor: 600_000 });
  expect(await seller.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'unpaid', paidMinor: 400_000, dueMinor: 600_000 });
  expect((await pay(600_100)).body.fields).toEqual({ amountMinor: 'over_due' });
  expect((await pay(100, { currency: 'USD' })).body.fields).toEqual({ currency: 'amount_currency' });
  expect((await pay(100, {}, other)).status).toBe(404);
  expect((await pay(600_000)).body).toMatchObject({ receiptNo: 'REC-0002', balanceMinor: 0 });
  expect(await seller.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'paid', dueMinor: 0 });
  expect((await pay(100)).body.fields).toEqual({ amountMinor: 'over_due' });
  expect((await seller.get('/payments')).items.map(payment => payment.receiptNo)).toEqual(['REC-0002', 'REC-0001']);
});

test('an order has one invoice, within its total, which is paid when the order is', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const order = await placeOrder(buyer, [await market.publish(seller)]);
  const tooMuch = await seller.send('POST', '/invoices', invoiceBody(order.totalMinor + 100, { orderId: order.id }));
  expect(tooMuch.body.fields).toEqual({ lines: 'over_order' });
  const invoice = await invoiceOrder(seller, order);
  await expect(invoiceOrder(seller, order)).rejects.toThrow('already_invoiced');
  await receiveOrder(seller, buyer, order);
  expect(await buyer.get(`/invoices/${invoice.id}`)).toMatchObject({ status: 'paid', dueMinor: 0, unreceiptedMinor: order.totalMinor });
});

test('a deposit lowers what a cash order says is due, until the order is paid', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const order = await placeOrder(buyer, [await market.publish(seller, { priceMinor: 2_500_000 })]);
  expect(order).toMatchObject({ invoiceId: null, depositMinor: 0, dueMinor: 2_500_000 });
  const invoice = await invoiceOrder(seller, order);
  await seller.post('/payments', paymentBody(invoice, 1_000_000));
  for (const side of [buyer, seller])
    expect(await side.get(`/orders/${order.id}`)).toMatchObject({ invoiceId: invoice.id, depositMinor: 1_000_000, dueMinor: 1_500_000 });

  await receiveOrder(seller, buyer, order);
  await seller.post('/payments', paymentBody(invoice, 1_500_000));
  expect((await buyer.get('/orders')).items).toMatchObject([{ depositMinor: 0, dueMinor: 0, refundDue: false }]);
});

test('a deposit is owed back when its order is cancelled', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const order = await placeOrder(buyer, [await market.publish(seller)]);
  await seller.post('/payments', paymentBody(await invoiceOrder(seller, order), 1_000_000));
  await advanceOrder(seller, order, 'cancelled');
  expect(await buyer.get(`/orders/${order.id}`)).toMatchObject({ dueMinor: 0, refundDue: true, refundDueMinor: 1_000_000 });
});

onPostgres('a deposit that meets a cancellation is refused or owed back', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const item = await market.publish(seller);
  for (let round = 0; round < 10; round++) {
    const order = await placeOrder(buyer, [item]);
    const deposit = paymentBody(await invoiceOrder(seller, order), 100_000);
    const [{ status }] = await Promise.all([seller.send('POST', '/payments', deposit), advanceOrder(buyer, order, 'cancelled')]);
    expect([status, (await buyer.get(`/orders/${order.id}`)).refundDueMinor]).toEqual(status === 201 ? [201, 100_000] : [409, 0]);
  }
});

test('an order that awaits mobile money takes no deposit', async () => {
  const seller = await market.seller();
  const invoice = await invoiceOrder(
    seller,
    await placeOrder(await market.buyer(), [await market.publish(seller)], { payMethod: 'mpesa' })
  );
  expect(invoice).toMatchObject({ dueMinor: invoice.totalMinor, unreceiptedMinor: 0 });
  await expect(seller.post('/payments', paymentBody(invoice, 100_000))).rejects.toThrow('unpaid_order');
});

test('refuses an expense dated in the future', async () => {
  const expense = { amountMinor: 100_000, currency: 'CDF', category: 'rent', at: daysAhead(2) };
  expect((await (await market.seller()).send('POST', '/expenses', expense)).body.fields).toEqual({ at: 'in_the_future' });
});

test('a shop’s week adds up to the figures worked out by hand', async () => {
  const [seller, amina, bosco] = [await market.seller(), await market.buyer(), await market.buyer()];
  const pagne = await market.publish(seller, { priceMinor: 2_500_000, stock: 20, deliveryMode: 'paid', deliveryFeeMinor: 300_000 });
  const phone = await market.publish(seller, { priceMinor: 11_999, currency: 'USD', stock: 5 });
  const pay = (invoice, amountMinor = undefined) => seller.post('/payments', paymentBody(invoice, amountMinor));
  const spend = (amountMinor, currency) => seller.post('/expenses', { amountMinor, currency, category: 'transport' });

  // Monday: two pagnes delivered, 53,000 FC, also invoiced and receipted.
  const monday = await placeOrder(amina, [{ ...pagne, qty: 2 }]);
  await receiveOrder(seller, amina, monday);
  await pay(await invoiceOrder(seller, monday));
  // Tuesday: a phone, with $50 down on its invoice before the delivery brings the whole $119.99.
  const tuesday = await placeOrder(bosco, [phone]);
  await pay(await invoiceOrder(seller, tuesday), 5000);
  expect((await seller.get('/me/business')).revenue).toEqual({ CDF: 5_300_000, USD: 5000 });
  await receiveOrder(seller, bosco, tuesday);
  // Wednesday: 10,000 FC down on an order that is then cancelled.
  const wednesday = await placeOrder(bosco, [pagne]);
  await pay(await invoiceOrder(seller, wednesday), 1_000_000);
  await advanceOrder(bosco, wednesday, 'cancelled');
  // Thursday: two phones shipped with $20 down, and a mobile money order never paid.
  const thursday = await placeOrder(amina, [{ ...phone, qty: 2 }]);
  await advanceOrder(seller, thursday, 'confirmed', 'shipped');
  await pay(await invoiceOrder(seller, thursday), 2000);
  await placeOrder(bosco, [pagne], { payMethod: 'mpesa' });
  // Friday: tailoring at 80,000 FC, of which 30,000 and 15,500 come in; another request waits.
  const service = await offerService(seller);
  const tailoring = await seller.post('/invoices', invoiceBody(8_000_000, { requestId: (await askQuote(amina, service)).id }));
  await pay(tailoring, 3_000_000);
  await pay(tailoring, 1_550_000);
  await askQuote(bosco, service);
  // Saturday: $7.50 over the counter, expenses of which one was a mistake, a promotion, and some attention.
  await seller.post('/payments', { method: 'mobile_money', amountMinor: 750, currency: 'USD' });
  await Promise.all([spend(450_000, 'CDF'), spend(1_200_000, 'CDF'), spend(2550, 'USD')]);
  await seller.delete(`/expenses/${(await spend(9900, 'USD')).id}`);
  await seller.post('/promotions', { percent: 10, endsAt: daysAhead(2), listingIds: [pagne.id] });
  await amina.put(`/me/follows/${seller.shop.id}`);
  for (const [person, { id }] of [
    [amina, pagne],
    [amina, phone],
    [bosco, phone],
  ])
    await person.post(`/listings/${id}/views`, {});
  await amina.post(`/listings/${pagne.id}/taps`, { channel: 'call' });
  await bosco.post(`/listings/${phone.id}/taps`, { channel: 'whatsapp' });

  const expenses = { CDF: (4500 + 12_000) * 100, USD: 2550 };
  expect(await seller.get('/me/business')).toEqual({
    revenue: { CDF: (53_000 + 30_000 + 15_500) * 100, USD: 11_999 + 2000 + 750 },
    expenses,
    ...{ sales: 3, openOrders: 2, openRequests: 1, activePromotions: 1, followers: 1, views: 3, contactTaps: 2 },
  });
  expect((await seller.get('/expenses?limit=1')).totals).toEqual(expenses);
  expect((await seller.get('/me/stock')).items.map(item => item.stock)).toEqual([2, 18]);
});

onPostgres('simultaneous invoices, repeats and refusals leave neither gap nor repeat', async () => {
  const seller = await market.seller();
  const issue = (key, fields = {}) => seller.send('POST', '/invoices', invoiceBody(100_000, fields), { 'idempotency-key': key });
  await Promise.all(series('key', 25).flatMap(key => [issue(key), issue(`bad-${key}`, { orderId: 'none' }), issue(key)]));
  const { items } = await seller.get('/invoices?limit=100');
  expect(items.map(invoice => invoice.number).reverse()).toEqual(series('INV', 25));
});

onPostgres('simultaneous payments never pass the total', async () => {
  const seller = await market.seller();
  const invoice = await seller.post('/invoices', invoiceBody(500_000));
  await Promise.all(Array.from({ length: 12 }, () => seller.send('POST', '/payments', paymentBody(invoice, 100_000))));
  const { paidMinor, payments } = await seller.get(`/invoices/${invoice.id}`);
  expect([paidMinor, payments.map(payment => payment.receiptNo)]).toEqual([500_000, series('REC', 5)]);
});
