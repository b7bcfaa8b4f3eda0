import fc from 'fast-check';
import { advanceOrder, placeOrder } from '../testing/shopping';
import { onPostgres, serverForTests } from '../testing/testServer';
import { askQuote, daysAhead, invoiceBody, offerService, paymentBody } from '../testing/trading';

const market = serverForTests();
const SLIP = { note: 'Un zéro de trop' };

const voidPayment = (seller, { id }, body = SLIP) => seller.send('POST', `/payments/${id}/void`, body);
const cancelInvoice = (seller, { id }) => seller.send('POST', `/invoices/${id}/cancel`, SLIP);
const revenueOf = async seller => (await seller.get('/me/business')).revenue.CDF ?? 0;
const lastNotice = async person => (await person.get('/me/notices')).items[0].event;

async function orderWithDeposit() {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const order = await placeOrder(buyer, [await market.publish(seller)]);
  const issue = () => seller.post('/invoices', invoiceBody(order.totalMinor, { orderId: order.id }));
  const invoice = await issue();
  const payment = await seller.post('/payments', paymentBody(invoice, 500_000));
  return { seller, order, issue, invoice, payment, current: () => buyer.get(`/orders/${order.id}`) };
}

test('a void payment keeps its number and its first note, and leaves the revenue', async () => {
  const seller = await market.seller();
  const record = amountMinor => seller.post('/payments', { method: 'cash', currency: 'CDF', amountMinor });
  const slip = await record(50_000_000);
  expect((await voidPayment(seller, slip, { note: ' ' })).body.fields).toEqual({ note: 'required' });
  await voidPayment(seller, slip);
  expect((await voidPayment(seller, slip, { note: 'Encore' })).body).toMatchObject({ voided: true, voidNote: SLIP.note });
  await record(5_000_000);
  expect(await revenueOf(seller)).toBe(5_000_000);
  expect((await seller.get('/payments')).items).toMatchObject([
    { receiptNo: 'REC-0002', voided: false },
    { receiptNo: 'REC-0001', voided: true },
  ]);
});

test('a payment names its payer and a date that has come', async () => {
  const seller = await market.seller();
  const fields = { method: 'cash', currency: 'USD', amountMinor: 500, payerName: 'Papa Léon', at: daysAhead(-3) };
  expect(await seller.post('/payments', fields)).toMatchObject(fields);
  expect((await seller.send('POST', '/payments', { ...fields, at: daysAhead(2) })).body.fields).toEqual({ at: 'in_the_future' });
});

test('a paid request steps back as its documents are undone, its client is told, and it takes another invoice', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const { id: requestId } = await askQuote(buyer, await offerService(seller));
  const request = () => buyer.get(`/service-requests/${requestId}`);
  const wrong = await seller.post('/invoices', invoiceBody(900_000, { requestId }));
  const payment = await seller.post('/payments', paymentBody(wrong));
  expect((await cancelInvoice(seller, wrong)).body.code).toBe('invoice_has_payments');
  expect([(await voidPayment(buyer, payment)).status, (await cancelInvoice(buyer, wrong)).status]).toEqual([404, 404]);

  await voidPayment(seller, payment);
  expect((await request()).status).toBe('invoiced');
  expect(await lastNotice(buyer)).toMatchObject({ type: 'invoice.corrected', number: 'REC-0001', ...SLIP });
  await cancelInvoice(seller, wrong);
  expect(await request()).toMatchObject({ status: 'open', invoiceId: null });
  expect((await seller.send('POST', '/payments', paymentBody(wrong))).body.code).toBe('wrong_state');

  const right = await seller.post('/invoices', invoiceBody(90_000, { requestId }));
  expect((await cancelInvoice(seller, wrong)).body).toMatchObject({
    number: 'INV-0001',
    cancelled: true,
    cancelNote: SLIP.note,
    dueMinor: 0,
  });
  expect((await buyer.get('/service-requests')).items).toMatchObject([{ status: 'invoiced', invoiceId: right.id }]);
});

test('a void deposit is due again, and its order can lapse and take another invoice', async () => {
  const { seller, order, issue, invoice, payment, current } = await orderWithDeposit();
  await voidPayment(seller, payment);
  expect(await current()).toMatchObject({ depositMinor: 0, dueMinor: order.totalMinor, lapsesAt: expect.any(String) });
  await cancelInvoice(seller, invoice);
  const { id } = await issue();
  expect((await advanceOrder(seller, order, 'confirmed', 'shipped', 'delivered')).invoiceId).toBe(id);
  expect((await seller.get('/invoices')).items).toMatchObject([{ status: 'paid' }, { cancelled: true, paidMinor: 0 }]);
  expect(await revenueOf(seller)).toBe(order.totalMinor);
});

test('a void deposit is no longer owed back on a cancelled order', async () => {
  const { seller, order, payment, current } = await orderWithDeposit();
  expect((await advanceOrder(seller, order, 'cancelled')).refundDueMinor).toBe(500_000);
  await voidPayment(seller, payment);
  expect(await current()).toMatchObject({ refundDue: false, transfers: [] });
});

onPostgres('two voids and a cancellation at once take the deposit back once', async () => {
  for (let round = 0; round < 4; round++) {
    const { seller, order, payment, current } = await orderWithDeposit();
    await Promise.all([voidPayment(seller, payment), advanceOrder(seller, order, 'cancelled'), voidPayment(seller, payment)]);
    expect(await current()).toMatchObject({ depositMinor: 0, refundDueMinor: 0 });
  }
});

test('whatever is recorded and undone, the revenue and the request follow the documents that stand', async () => {
  const buyer = await market.buyer();
  const step = fc.tuple(fc.constantFrom('issue', 'pay', 'pay', 'void', 'cancel'), fc.nat(1));
  const seen = new Set();
  const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 20 }), async steps => {
    const seller = await market.seller();
    const { id: requestId } = await askQuote(buyer, await offerService(seller));
    let [invoices, payments] = [[], []];
    for (const [kind, pick] of steps) {
      if (kind === 'issue') await seller.send('POST', '/invoices', invoiceBody(200, { requestId }));
      if (kind === 'pay' && invoices[0]) await seller.send('POST', '/payments', paymentBody(invoices[0], 100));
      if (kind === 'void' && payments[pick]) await voidPayment(seller, payments[pick]);
      if (kind === 'cancel' && invoices[pick]) await cancelInvoice(seller, invoices[pick]);
      [invoices, payments] = [(await seller.get('/invoices')).items, (await seller.get('/payments')).items];

      const paidMinor = 100 * payments.filter(({ voided }) => !voided).length;
      const standing = invoices.filter(({ cancelled }) => !cancelled);
      const status = paidMinor === 200 ? 'paid' : paidMinor || standing.length ? 'invoiced' : 'open';
      expect(standing).toMatchObject(status === 'open' ? [] : [{ paidMinor }]);
      expect(await revenueOf(seller)).toBe(paidMinor);
      expect((await buyer.get(`/service-requests/${requestId}`)).status).toBe(status);
      seen.add(status);
    }
  });
  await fc.assert(property, { seed: 243, numRuns: 5, endOnFailure: true });
  expect(seen.size).toBe(3);
});

test('the seller gets the number that a client gave, until that client deletes their account', async () => {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  const fields = { serviceId: (await offerService(seller)).id, kind: 'quote', message: 'Une robe' };
  expect((await buyer.send('POST', '/service-requests', { ...fields, phone: '12' })).body.fields).toEqual({ phone: 'phone_invalid' });
  await buyer.post('/service-requests', fields);
  await buyer.post('/service-requests', { ...fields, phone: '099 123 4567' });
  const numbers = async () => (await seller.get('/service-requests?side=seller')).items.map(({ phone }) => phone);
  expect(await numbers()).toEqual(['+243991234567', null]);
  await buyer.delete('/me');
  expect(await numbers()).toEqual([null, null]);
});
