import { decide, openCase, report, reportAndDecide } from '../testing/reportScenes';
import { advanceOrder, checkoutBody, fillCart, placeOrder } from '../testing/shopping';
import { onPostgres, serverForTests } from '../testing/testServer';
import { askQuote, invoiceBody, offerService, paymentBody } from '../testing/trading';

const market = serverForTests();

const eventsOf = async (person, type) =>
  (await person.get('/me/notices')).items.map(({ event }) => event).filter(event => event.type === type);
const moving = async (person, order, status) => (await person.send('PATCH', `/orders/${order.id}/status`, { status })).body;
const reverse = async ({ id }) => (await market.moderator()).post(`/moderation/decisions/${id}/reversal`, { message: 'Erreur' });

async function trade() {
  const [seller, buyer] = await Promise.all([market.seller(), market.buyer()]);
  return { seller, buyer, listing: await market.publish(seller, { stock: 9 }) };
}

describe('a suspended shop', () => {
  test.each([
    [[], 'confirmed'],
    [['confirmed'], 'shipped'],
    [['confirmed', 'shipped'], 'delivered'],
  ])('after %j cannot mark an order %s, and its buyer is warned and may cancel', async (taken, next) => {
    const { seller, buyer, listing } = await trade();
    const order = await advanceOrder(seller, await placeOrder(buyer, [listing]), ...taken);
    await reportAndDecide(market, seller.shop, 'suspend');

    expect(await eventsOf(buyer, 'shop.warning')).toMatchObject([{ orderId: order.id, warning: 'shop_scam', lifted: false }]);
    expect(await buyer.get(`/orders/${order.id}`)).toMatchObject({ shopSuspended: true, warning: 'shop_scam' });
    expect(await moving(seller, order, next)).toMatchObject({ code: 'shop_suspended' });
    expect(await moving(buyer, order, 'cancelled')).toMatchObject({ status: 'cancelled', refundDue: false });
    expect((await seller.get(`/listings/${listing.id}`)).stock).toBe(9);
  });

  test('takes no payment, while an order on its way can still be received', async () => {
    const { seller, buyer, listing } = await trade();
    const shipped = await advanceOrder(seller, await placeOrder(buyer, [listing]), 'confirmed', 'shipped');
    const unpaid = await placeOrder(buyer, [listing], { payMethod: 'mpesa' });
    await reportAndDecide(market, seller.shop, 'suspend');
    expect((await buyer.send('POST', `/orders/${unpaid.id}/pay`, { operator: 'mpesa' })).body.code).toBe('shop_suspended');
    expect(await moving(buyer, shipped, 'received')).toMatchObject({ status: 'received', payStatus: 'cod_collected', dueMinor: 0 });
  });

  test('is called a scam only when it was one, and a reversal lifts the warning, for bookings too', async () => {
    const { seller, buyer, listing } = await trade();
    const [order, request] = [await placeOrder(buyer, [listing]), await askQuote(buyer, await offerService(seller))];
    await report(await market.buyer(), seller.shop, { reason: 'prohibited' });
    const { decisions } = await decide(market, seller.shop, 'suspend');
    expect(await market.guest.get(`/shops/${seller.shop.id}/warning`)).toEqual({ warning: 'shop_suspended' });

    await reverse(decisions[0]);
    expect(await market.guest.get(`/shops/${seller.shop.id}/warning`)).toEqual({ warning: null });
    const news = (await eventsOf(buyer, 'shop.warning')).map(({ orderId, requestId, lifted }) => `${orderId ?? requestId} ${lifted}`);
    expect(news.sort()).toEqual([order, request].flatMap(({ id }) => [`${id} false`, `${id} true`]).sort());
    await advanceOrder(seller, order, 'confirmed');
    expect(await moving(buyer, order, 'cancelled')).toMatchObject({ code: 'wrong_state' });
  });
});

test('a listing removed as a scam warns those who ordered it or ask about it, and nobody else', async () => {
  const { seller, buyer, listing } = await trade();
  const [other, bystander] = [await market.publish(seller), await market.buyer()];
  const [order] = [await placeOrder(buyer, [listing]), await placeOrder(bystander, [other])];
  await reportAndDecide(market, listing, 'remove');
  const warningOn = async ({ id }) => (await market.guest.get(`/shops/${seller.shop.id}/warning?listingId=${id}`)).warning;
  expect([await warningOn(listing), await warningOn(other)]).toEqual(['listing_scam', null]);
  expect(await eventsOf(buyer, 'shop.warning')).toMatchObject([{ orderId: order.id, warning: 'listing_scam' }]);
  expect((await buyer.get('/orders')).items).toMatchObject([{ warning: 'listing_scam', shopSuspended: false }]);
  expect([await eventsOf(bystander, 'shop.warning'), (await bystander.get('/orders')).items[0].warning]).toEqual([[], null]);
});

test('a buyer warned of a scam can cancel, however far the seller has taken the order, until the removal is reversed', async () => {
  const { seller, buyer, listing } = await trade();
  const [first, second] = [await placeOrder(buyer, [listing]), await placeOrder(buyer, [listing])];
  const { decisions } = await reportAndDecide(market, listing, 'remove');
  for (const order of [first, second]) await advanceOrder(seller, order, 'confirmed', 'shipped');
  expect(await moving(buyer, first, 'cancelled')).toMatchObject({ status: 'cancelled', dueMinor: 0 });
  await reverse(decisions[0]);
  expect(await moving(buyer, second, 'cancelled')).toMatchObject({ code: 'wrong_state' });
});

test('the buyer says how an order ends once its seller has deleted the account', async () => {
  const { seller, buyer, listing } = await trade();
  const ship = async () => advanceOrder(seller, await placeOrder(buyer, [listing]), 'confirmed', 'shipped');
  const [arrived, lost] = [await ship(), await ship()];
  await seller.post('/payments', paymentBody(await seller.post('/invoices', invoiceBody(lost.totalMinor, { orderId: lost.id })), 500_000));
  await seller.delete('/me');

  expect((await eventsOf(buyer, 'shop.closed')).map(({ orderId }) => orderId).sort()).toEqual([arrived.id, lost.id].sort());
  expect(await moving(buyer, arrived, 'received')).toMatchObject({ status: 'received', shopClosed: true, dueMinor: 0 });
  expect(await moving(buyer, lost, 'cancelled')).toMatchObject({ status: 'cancelled', dueMinor: 0, refundDueMinor: 500_000 });
  expect((await market.guest.send('GET', `/listings/${listing.id}`)).status).toBe(404);
});

describe('a seller who deletes the account and opens another shop', () => {
  async function reopen(seller) {
    await seller.delete('/me');
    return market.seller({ phone: seller.phone, name: 'Nouveau départ' });
  }
  const flagsOf = async seller => (await (await market.moderator()).get(`/moderation/listings/${(await market.submit(seller)).id}`)).flags;

  test('is flagged and stays blocked, however often, and a block of the old shop reaches the new one', async () => {
    const { seller, buyer, listing } = await trade();
    await report(buyer, listing);
    await buyer.put(`/me/blocks/${seller.shop.id}`);
    const again = await reopen(await reopen(seller));
    expect(await flagsOf(again)).toEqual([
      { kind: 'former_shop', shopId: seller.shop.id, shopName: seller.shop.name },
      { kind: 'open_case', caseId: (await openCase(market, listing)).id },
    ]);

    const [{ id }, late] = [await market.publish(again), await market.buyer()];
    const sees = async person => (await person.get('/feed')).items.some(card => card.id === id);
    expect([await sees(buyer), await sees(late)]).toEqual([false, true]);
    await late.put(`/me/blocks/${seller.shop.id}`);
    expect(await sees(late)).toBe(false);
  });

  test('carries no flag once the report is dismissed', async () => {
    const { seller, listing } = await trade();
    await reportAndDecide(market, listing, 'dismiss');
    expect(await flagsOf(await reopen(seller))).toEqual([]);
  });

  test('is suspended with the old shop, may answer, and comes back with it', async () => {
    const { seller, buyer } = await trade();
    await report(buyer, seller.shop);
    const again = await reopen(seller);
    const order = await placeOrder(buyer, [await market.publish(again)]);
    await decide(market, seller.shop, 'suspend', 'Fausses ventes');

    expect((await market.guest.send('GET', `/shops/${again.shop.id}`)).status).toBe(404);
    expect(await eventsOf(buyer, 'shop.warning')).toMatchObject([{ orderId: order.id }]);
    const [told] = (await again.get('/me/decisions')).items;
    expect(told).toMatchObject({ action: 'suspend', note: 'Fausses ventes', canAnswer: true });
    await again.post(`/me/decisions/${told.id}/answer`, { answer: 'Ce n’est pas moi' });
    expect(await openCase(market, seller.shop)).toMatchObject({ answered: true });

    await reverse(told);
    expect(await openCase(market, seller.shop)).toBeUndefined();
    expect((await market.guest.get(`/shops/${again.shop.id}`)).suspended).toBe(false);
    expect((await reopen(again)).shop.suspended).toBe(false);
  });

  onPostgres('never slips through by opening it as the old one is suspended', async () => {
    for (let round = 0; round < 8; round++) {
      const seller = await market.seller();
      await report(await market.buyer(), seller.shop);
      await seller.delete('/me');
      const [again, { id, version }] = [await market.buyer({ phone: seller.phone }), await openCase(market, seller.shop)];
      const [opening] = await Promise.all([
        again.send('POST', '/shops', { name: 'Nouveau départ' }),
        (await market.moderator()).post(`/moderation/cases/${id}/decision`, { outcome: 'suspend', version }),
      ]);
      expect(opening.body.code === 'shop_suspended' || (await again.get(`/shops/${opening.body.id}`)).suspended).toBe(true);
    }
  });
});

describe('suspending an account', () => {
  const suspend = async ({ id }, message = 'Fausses commandes') =>
    (await market.moderator()).post(`/moderation/accounts/${id}/suspension`, { message });
  const found = async q =>
    (await (await market.moderator()).get(`/moderation/accounts?q=${encodeURIComponent(q)}`)).items.map(({ id }) => id);

  test('cancels its open orders and bookings, frees the stock and tells the seller', async () => {
    const { seller, buyer, listing } = await trade();
    for (const steps of [['confirmed', 'shipped'], ['confirmed'], []])
      await advanceOrder(seller, await placeOrder(buyer, [listing]), ...steps);
    const request = await askQuote(buyer, await offerService(seller));
    const invoice = await seller.post('/invoices', invoiceBody(5000, { requestId: request.id }));

    expect(await suspend(buyer)).toMatchObject({ suspended: true, openOrders: 1, cancelledOrders: 2 });
    expect((await seller.get(`/listings/${listing.id}`)).stock).toBe(8);
    expect((await eventsOf(seller, 'order.status')).filter(({ status }) => status === 'cancelled')).toHaveLength(2);
    expect(await seller.get(`/invoices/${invoice.id}`)).toMatchObject({ cancelled: true, dueMinor: 0 });
    expect((await suspend(buyer)).decisions).toHaveLength(1);
  });

  test('lets it create nothing, even as a new account, until it is reversed', async () => {
    const { buyer, listing } = await trade();
    const { decisions } = await suspend(buyer);
    await buyer.delete('/me');
    const again = await market.buyer({ phone: buyer.phone });
    await fillCart(again, [listing]);
    const attempts = [
      await again.send('POST', '/orders', checkoutBody()),
      await again.send('POST', '/shops', { name: 'Autre essai' }),
      await again.send('POST', '/reports', { targetType: 'listing', targetId: listing.id, reason: 'scam' }),
    ];
    expect(attempts.map(({ body }) => body.code)).toEqual(attempts.map(() => 'account_suspended'));
    expect((await again.get('/me')).suspended).toBe(true);
    expect((await again.get('/me/decisions')).items).toMatchObject([{ action: 'suspend_account', note: 'Fausses commandes' }]);

    await reverse(decisions[0]);
    expect(await eventsOf(again, 'shop.decision')).toMatchObject([{ action: 'reverse' }]);
    expect((await placeOrder(again, [listing])).status).toBe('placed');
  });

  test('can be answered once, which waits in the queue until it is upheld', async () => {
    const [buyer, moderator] = [await market.buyer(), await market.moderator()];
    const [{ id }] = (await suspend(buyer)).decisions;
    await buyer.post(`/me/decisions/${id}/answer`, { answer: 'Je revends ces articles' });
    expect([await found(''), (await moderator.get('/moderation/waiting')).accounts]).toEqual([[buyer.id], 1]);
    await suspend(buyer, 'Maintenu');
    expect([await found(''), (await moderator.get('/moderation/waiting')).accounts]).toEqual([[], 0]);
    expect((await buyer.get('/me/decisions')).items).toMatchObject([{ action: 'uphold', note: 'Maintenu' }, { canAnswer: false }]);
    await reverse({ id });
    expect((await buyer.get('/me')).suspended).toBe(false);
  });

  test('lets it upload only for its answer, and only for moderators to see', async () => {
    const [buyer, moderator] = [await market.buyer(), await market.moderator()];
    const [{ id }] = (await suspend(buyer)).decisions;
    const { key } = await buyer.upload();
    const statusFor = async person => (await person.send('GET', `/media/${key}/full`)).status;
    expect([await statusFor(market.guest), await statusFor(buyer), await statusFor(moderator)]).toEqual([404, 200, 200]);

    await buyer.post(`/me/decisions/${id}/answer`, { answer: 'Voici le reçu', photoKey: key });
    expect((await moderator.get(`/moderation/accounts/${buyer.id}`)).decisions).toMatchObject([{ answerPhotoKey: key }]);
    expect((await buyer.sendPhoto()).body.code).toBe('account_suspended');
    await reverse({ id });
  });

  test('for a scam warns whoever checks its shop’s number or follows its link', async () => {
    const { seller, buyer, listing } = await trade();
    const { decisions } = await (await market.moderator()).post(`/moderation/accounts/${seller.id}/suspension`, { readyNote: 'scam' });
    const check = async () => (await buyer.post('/number-checks', { phone: seller.phone })).status;
    expect(decisions).toMatchObject([{ reason: 'scam', message: 'La modération a conclu à une arnaque.' }]);
    expect([await check(), await market.guest.get(`/listings/${listing.id}/warning`)]).toEqual(['scam', { warning: 'shop_scam' }]);
    await reverse(decisions[0]);
    expect(await check()).toBe('shop');
  });

  test('takes its shop with it, and never a moderator', async () => {
    const [seller, moderator] = [await market.seller(), await market.moderator()];
    const shopStatus = async () => (await market.guest.send('GET', `/shops/${seller.shop.id}`)).status;
    const { decisions } = await suspend(seller);
    expect(await shopStatus()).toBe(404);
    await reverse(decisions[0]);
    expect(await shopStatus()).toBe(200);
    expect((await moderator.send('POST', `/moderation/accounts/${moderator.id}/suspension`, {})).status).toBe(403);
  });

  test('finds it by its number as typed, an order’s number or a delivery number', async () => {
    const [{ listing }, buyer] = [await trade(), await market.buyer({ phone: '+243971112233' })];
    const order = await placeOrder(buyer, [listing], { phone: '+243994445566' });
    for (const q of ['097 111 22 33', '099-444-5566', ` #${order.id.slice(0, 6).toLowerCase()}`])
      expect(await found(q)).toEqual([buyer.id]);
    expect(await found('097')).toEqual([]);
  });

  onPostgres('leaves no order open when it races a checkout', async () => {
    for (let round = 0; round < 8; round++) {
      const { buyer, listing } = await trade();
      await fillCart(buyer, [listing]);
      const [{ status }] = await Promise.all([buyer.send('POST', '/orders', checkoutBody()), suspend(buyer)]);
      expect((await buyer.get('/orders')).items.map(order => order.status)).toEqual({ 201: ['cancelled'], 403: [] }[status]);
    }
  });
});
