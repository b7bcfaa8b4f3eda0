import { parse } from 'csv-parse/sync';
import { eq } from 'drizzle-orm';
import { orders } from '../../db/tables/orders';
import { INVOICE, PAYMENT } from '../../testing/ownedThings';
import { decide, everyItem, report } from '../../testing/reportScenes';
import { scriptMobileMoney } from '../../testing/scriptedMobileMoney';
import { advanceOrder, placeOrder, receiveOrder } from '../../testing/shopping';
import { onPostgres, serverForTests } from '../../testing/testServer';

const market = serverForTests();
const PRICE = 2_500_000;
let gateway, moderator;
beforeAll(async () => {
  gateway = scriptMobileMoney(market.ctx);
  moderator = await market.moderator();
});

const ledger = () => everyItem(moderator, '/moderation/ledger');

let collected = 0;
afterEach(async () => {
  const [{ collectedMinor, currency: _currency, ...parts }] = (await moderator.get('/moderation/ledger')).totals;
  const sum = amounts => amounts.reduce((total, amount) => total + amount, 0);
  expect([collectedMinor, sum(Object.values(parts)), sum((await ledger()).map(entry => entry.amountMinor))]).toEqual(
    Array(3).fill(collected)
  );
});

async function sale({ payMethod = 'mpesa', shop = {}, person = {}, buyer: given = undefined } = {}) {
  const [seller, buyer] = await Promise.all([market.seller(shop), given ?? market.buyer(person)]);
  const item = await market.publish(seller, { stock: 3 });
  const order = await placeOrder(buyer, [item], { payMethod });
  let id = order.id;
  if (payMethod !== 'cod') {
    id = (await buyer.post(`/orders/${order.id}/pay`, { operator: payMethod })).paymentRef;
    await gateway.answer(id, 'paid');
    collected += PRICE;
  }
  async function deliver(daysAgo) {
    const { history } = await advanceOrder(seller, order, 'confirmed', 'shipped', 'delivered');
    const at = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
    await market.ctx.db
      .update(orders)
      .set({ history: history.map(step => ({ ...step, at })) })
      .where(eq(orders.id, order.id));
  }
  return {
    ...{ seller, buyer, item, order, id, deliver },
    entry: async () => (await ledger()).find(entry => entry.id === id),
    seenBy: person => person.get(`/orders/${order.id}`),
    record: (payee, reference = 'MP1') => moderator.send('PUT', `/moderation/ledger/${id}/transfer`, { payee, reference }),
    undo: () => moderator.send('DELETE', `/moderation/ledger/${id}/transfer`),
    refund: () => moderator.send('POST', `/moderation/ledger/${id}/refund`),
    move: (person, state, more = {}, transferId = id) =>
      person.send('PATCH', `/orders/${order.id}/transfers/${transferId}`, { state, ...more }),
  };
}

test('a payment is held until the buyer has the order, then due to the seller, sent once and received', async () => {
  const { seller, buyer, order, id, entry, record, move, seenBy } = await sale();
  expect(await entry()).toMatchObject({ state: 'held', payee: 'seller', amountMinor: PRICE, phone: seller.phone });
  expect((await record('seller')).body.code).toBe('wrong_state');
  await receiveOrder(seller, buyer, order);
  expect(await seller.get('/me/payouts')).toMatchObject({
    items: [{ id, state: 'due' }],
    totals: [{ dueToSellersMinor: PRICE, heldMinor: 0 }],
  });

  expect((await record('buyer')).body.code).toBe('stale_version');
  expect((await record('seller', '  MP 77 ')).body).toMatchObject({ state: 'sent', reference: 'MP 77', recordedBy: 'Modération (démo)' });
  expect([(await record('seller', 'MP 77')).status, (await record('seller', 'MP 78')).status]).toEqual([200, 409]);
  expect((await seenBy(buyer)).transfers).toEqual([]);
  expect([(await move(buyer, 'received')).status, (await move(seller, 'due')).status]).toEqual([404, 403]);
  await move(seller, 'received');
  expect(await seller.get('/me/payouts')).toMatchObject({
    items: [{ state: 'received', reference: 'MP 77' }],
    totals: [{ sentMinor: PRICE }],
  });
  expect(Object.keys((await seenBy(seller)).transfers[0])).not.toContain('recordedBy');
});

test.each([
  [6.9, 'held'],
  [7.1, 'due'],
])('%d days after delivery with no word from the buyer, it is %s', async (days, state) => {
  const { deliver, entry } = await sale();
  await deliver(days);
  expect(await entry()).toMatchObject({ state, payee: 'seller' });
});

test('only the buyer’s own report holds it longer, unseen by the seller, and until it is dismissed', async () => {
  const { seller, buyer, item, deliver, entry, seenBy } = await sale();
  await deliver(8);
  await report(await market.buyer(), item);
  await report(buyer, await market.publish(seller));
  expect((await entry()).state).toBe('due');

  await report(buyer, item);
  expect((await entry()).state).toBe('disputed');
  expect([(await seenBy(seller)).transfers[0].state, (await seller.get('/me/payouts')).items[0].state]).toEqual(['held', 'held']);
  await decide(market, item, 'dismiss');
  expect((await entry()).state).toBe('due');
});

test('moderators end a dispute either way, but pay only for what was delivered', async () => {
  const [delivered, neverSent] = [await sale(), await sale()];
  await delivered.deliver(1);
  await advanceOrder(neverSent.seller, neverSent.order, 'confirmed');
  for (const { buyer, item } of [delivered, neverSent]) {
    await report(buyer, item);
    await decide(market, item, 'remove');
  }
  expect((await delivered.record('seller')).body.state).toBe('sent');
  expect((await delivered.refund()).body.code).toBe('wrong_state');

  expect((await neverSent.record('seller')).body.code).toBe('wrong_state');
  for (let sent = 0; sent < 2; sent++)
    expect((await neverSent.refund()).body).toMatchObject({ state: 'due', payee: 'buyer', orderStatus: 'cancelled' });
  expect(await neverSent.seenBy(neverSent.buyer)).toMatchObject({ status: 'cancelled', refundDueMinor: PRICE });
});

test('a moderator decides nothing about their own order', async () => {
  expect((await (await sale({ buyer: moderator })).refund()).body.code).toBe('forbidden');
});

test('the site’s refund clears once sent, comes back if it is missing, and keeps the references that were replaced', async () => {
  const { seller, buyer, order, entry, record, undo, move, seenBy } = await sale();
  await advanceOrder(buyer, order, 'cancelled');
  expect(await entry()).toMatchObject({ state: 'due', payee: 'buyer', phone: order.phone });
  expect((await seller.get('/me/payouts')).items).toEqual([]);
  expect([(await move(seller, 'sent')).status, (await move(buyer, 'received')).status]).toEqual([403, 409]);

  await record('buyer', 'typo');
  expect(await seenBy(buyer)).toMatchObject({ refundDue: false, refundDueMinor: 0, transfers: [{ state: 'sent', reference: 'typo' }] });
  expect((await undo()).body.state).toBe('due');
  await record('buyer', 'first');
  expect((await move(buyer, 'missing')).body).toMatchObject({ refundDue: true, refundDueMinor: PRICE });
  expect((await moderator.get('/moderation/ledger?state=missing')).items).toMatchObject([{ orderId: order.id }]);
  await record('buyer', 'second');
  expect((await move(buyer, 'received')).body.refundDue).toBe(false);
  expect((await undo()).body.code).toBe('wrong_state');
  expect(await entry()).toMatchObject({ state: 'received', reference: 'second', voidedReferences: ['typo', 'first'] });
});

test('money already sent to a seller is the seller’s to refund, and the site does not owe it twice', async () => {
  const { seller, buyer, order, deliver, entry, record, undo, move, seenBy } = await sale();
  await deliver(8);
  await record('seller');
  await report(buyer, seller.shop);
  await decide(market, seller.shop, 'suspend');
  await advanceOrder(buyer, order, 'cancelled');
  expect(await entry()).toMatchObject({ state: 'sent', payee: 'seller' });
  expect(await seenBy(buyer)).toMatchObject({ refundDueMinor: PRICE, transfers: [{ sender: 'seller', state: 'due' }] });

  await move(seller, 'sent', {}, order.id);
  expect((await undo()).body.code).toBe('wrong_state');
  await move(seller, 'due', {}, order.id);
  await undo();
  expect(await seenBy(buyer)).toMatchObject({ refundDueMinor: PRICE, transfers: [{ sender: 'site', state: 'due' }] });
});

describe('a deposit that the seller holds', () => {
  async function cancelledWithDeposit() {
    const scene = await sale({ payMethod: 'cod' });
    const lines = [{ label: 'Robe', qty: 1, unitMinor: PRICE }];
    const invoice = await scene.seller.post('/invoices', { ...INVOICE, currency: 'CDF', lines, orderId: scene.order.id });
    await scene.seller.post('/payments', { ...PAYMENT, currency: 'CDF', amountMinor: 500_000, invoiceId: invoice.id });
    expect(await advanceOrder(scene.seller, scene.order, 'cancelled')).toMatchObject({ refundDue: true, refundDueMinor: 500_000 });
    return scene;
  }

  test('is recorded as sent by the seller, and as received by the buyer', async () => {
    const { seller, buyer, move, entry } = await cancelledWithDeposit();
    expect([(await move(buyer, 'sent')).status, (await move(seller, 'received')).status]).toEqual([403, 403]);
    for (let sent = 0; sent < 2; sent++)
      expect((await move(seller, 'sent')).body).toMatchObject({ refundDue: false, transfers: [{ state: 'sent' }] });
    expect((await move(buyer, 'missing')).body.refundDueMinor).toBe(500_000);
    await move(seller, 'sent', { reference: 'PP12' });
    expect((await move(buyer, 'received')).body).toMatchObject({ refundDue: false, transfers: [{ state: 'received', reference: 'PP12' }] });
    expect(await entry()).toBeUndefined();
  });

  test('can be cleared by the buyer alone', async () => {
    const { seller, buyer, move, seenBy } = await cancelledWithDeposit();
    await move(buyer, 'received');
    expect(await seenBy(seller)).toMatchObject({ refundDue: false, transfers: [{ state: 'received', amountMinor: 500_000 }] });
  });
});

test('deleting an account loses neither the debt nor the number to send it to', async () => {
  const [sold, cancelled] = [await sale(), await sale()];
  await receiveOrder(sold.seller, sold.buyer, sold.order);
  await Promise.all([sold.seller.delete('/me'), cancelled.buyer.delete('/me')]);
  expect(await sold.entry()).toMatchObject({ state: 'due', payee: 'seller', phone: sold.seller.phone });
  expect(await cancelled.entry()).toMatchObject({ state: 'due', payee: 'buyer', phone: cancelled.order.phone });
  expect((await sold.record('seller')).status).toBe(200);
});

onPostgres('of two transfers recorded at once, one stands', async () => {
  const { buyer, order, record } = await sale();
  await advanceOrder(buyer, order, 'cancelled');
  const replies = await Promise.all(['A', 'B', 'C', 'D'].map(reference => record('buyer', reference)));
  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409, 409]);
});

test.each([
  ['fr', ';', 'Montant', ['25000,00', 'Envoyé']],
  ['en', ',', 'Amount', ['25000.00', 'Sent']],
])('the export in %s adds up, and what people typed stays text', async (language, delimiter, amountTitle, cells) => {
  const { buyer, order, id, record } = await sale({ shop: { name: '=SUM(A1;"x", 2)' }, person: { name: '@Mado' } });
  await advanceOrder(buyer, order, 'cancelled');
  await record('buyer', '00123456789012345678');
  const { body, headers } = await moderator.send('GET', `/moderation/ledger.csv?language=${language}`);
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  const rows = parse(body, { delimiter, columns: true, bom: true });
  expect(rows.reduce((sum, row) => sum + Number(row[amountTitle].replace(/[.,]/, '')), 0)).toBe(collected);
  expect(rows.map(Object.values).find(row => row.some(cell => cell.endsWith(id)))).toEqual(
    expect.arrayContaining([...cells, `'=SUM(A1;"x", 2)`, "'@Mado", "'00123456789012345678", `'${order.phone}`])
  );
});
