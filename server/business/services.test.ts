import { serverForTests } from '../testing/testServer';
import { askQuote, daysAhead, invoiceBody, offerService, paymentBody } from '../testing/trading';

const market = serverForTests();

const PACKAGES = [
  { name: 'Jupe', priceMinor: 3_000_000 },
  { name: 'Robe', priceMinor: 5_500_000 },
];
const titlesFor = async (person, { shop }) => (await person.get(`/shops/${shop.id}/services`)).items.map(service => service.title);
const stepsTold = async person =>
  (await person.get('/me/notices')).items.flatMap(({ event }) => (event.type === 'request.status' ? event.status : [])).reverse();

test.each([
  [{ pricingMode: 'fixed' }, { priceMinor: 'required' }],
  [{ pricingMode: 'fixed', priceMinor: 1050 }, { priceMinor: 'amount_whole_francs' }],
  [{ pricingMode: 'packages' }, { packages: 'required' }],
  [
    { pricingMode: 'packages', packages: [PACKAGES[0], { name: ' JUPE', priceMinor: 0 }] },
    { 'packages.1.name': 'repeated', 'packages.1.priceMinor': 'amount_zero' },
  ],
])('names what is wrong with the service %j', async (fields, problems) => {
  const seller = await market.seller();
  const { status, body } = await seller.send('POST', '/services', { title: 'Couture', currency: 'CDF', ...fields });
  expect([status, body.fields]).toEqual([422, problems]);
});

test('only its owner changes a service, and a change of mode drops the old prices', async () => {
  const [seller, other] = [await market.seller(), await market.seller()];
  const service = await offerService(seller, { pricingMode: 'packages', packages: PACKAGES });
  const fixed = { ...service, pricingMode: 'fixed', priceMinor: 100_000 };
  expect((await other.send('PUT', `/services/${service.id}`, fixed)).status).toBe(404);
  expect((await other.send('DELETE', `/services/${service.id}`)).status).toBe(404);
  expect(await seller.put(`/services/${service.id}`, fixed)).toMatchObject({ priceMinor: 100_000, packages: [] });
  expect(await seller.put(`/services/${service.id}`, { ...fixed, pricingMode: 'quote' })).toMatchObject({ priceMinor: null });
});

test('a booking keeps its package and price, and each step is told to the other side', async () => {
  const [seller, buyer, stranger] = [await market.seller(), await market.buyer(), await market.seller()];
  const service = await offerService(seller, { pricingMode: 'packages', packages: PACKAGES });
  const booking = { serviceId: service.id, kind: 'booking', slot: daysAhead(2), packageName: 'Robe' };
  const refusal = async (changes, person = buyer) => (await person.send('POST', '/service-requests', { ...booking, ...changes })).body;
  expect((await refusal({ packageName: null })).fields).toEqual({ packageName: 'required' });
  expect((await refusal({ slot: daysAhead(-1) })).fields).toEqual({ slot: 'in_the_past' });
  expect((await refusal({ slot: null })).fields).toEqual({ slot: 'required' });
  expect((await refusal({ expectedPriceMinor: 5_000_000 })).code).toBe('total_changed');
  expect((await refusal({}, seller)).code).toBe('own_shop');

  const { id } = await buyer.post('/service-requests', booking);
  await seller.delete(`/services/${service.id}`);
  expect((await seller.get('/service-requests?side=seller')).items).toMatchObject([
    { id, side: 'seller', status: 'open', slot: booking.slot, packageName: 'Robe', priceMinor: 5_500_000 },
  ]);

  const body = invoiceBody(5_500_000, { requestId: id });
  expect((await stranger.send('POST', '/invoices', body)).status).toBe(404);
  const invoice = await seller.post('/invoices', body);
  expect((await seller.send('POST', '/invoices', body)).body.code).toBe('already_invoiced');
  expect(await buyer.get(`/service-requests/${id}`)).toMatchObject({ status: 'invoiced', invoiceId: invoice.id });
  expect(await buyer.get(`/invoices/${invoice.id}`)).toMatchObject({ side: 'buyer', number: 'INV-0001' });
  for (const path of [`/invoices/${invoice.id}`, `/service-requests/${id}`]) expect((await stranger.send('GET', path)).status).toBe(404);

  await seller.post('/payments', paymentBody(invoice, 500_000));
  expect((await buyer.send('POST', `/service-requests/${id}/close`)).body.code).toBe('wrong_state');
  await seller.post('/payments', paymentBody(invoice, 5_000_000));
  expect([await stepsTold(seller), await stepsTold(buyer)]).toEqual([['open'], ['invoiced', 'paid']]);
});

test('turning a quote down cancels its invoice, once', async () => {
  const [seller, buyer] = [await market.seller(), await market.seller()];
  const { id } = await askQuote(buyer, await offerService(seller));
  expect((await buyer.send('POST', '/invoices', invoiceBody(100, { requestId: id }))).status).toBe(404);
  const invoice = await seller.post('/invoices', invoiceBody(900_000, { requestId: id }));
  await buyer.post(`/service-requests/${id}/close`);
  expect(await buyer.post(`/service-requests/${id}/close`)).toMatchObject({ status: 'closed', canClose: false });
  expect(await seller.get(`/invoices/${invoice.id}`)).toMatchObject({ cancelled: true, dueMinor: 0 });
  expect((await seller.send('POST', '/payments', paymentBody(invoice))).body.code).toBe('wrong_state');
  expect(await stepsTold(seller)).toEqual(['open', 'closed']);
});

test('services are evidence in a shop report, and go with a block or a suspension', async () => {
  const [seller, buyer, moderator] = [await market.seller(), await market.buyer(), await market.moderator()];
  const service = await offerService(seller, { pricingMode: 'packages', packages: PACKAGES });
  await seller.delete(`/services/${(await offerService(seller, { title: 'Visa express' })).id}`);
  await buyer.post('/reports', { targetType: 'shop', targetId: seller.shop.id, reason: 'scam' });

  await buyer.put(`/me/blocks/${seller.shop.id}`);
  expect([await titlesFor(buyer, seller), await titlesFor(market.guest, seller)]).toEqual([[], ['Couture sur mesure']]);
  await expect(askQuote(buyer, service)).rejects.toThrow('404');

  const { id, version } = (await moderator.get('/moderation/cases')).items.find(({ targetId }) => targetId === seller.shop.id);
  expect((await moderator.get(`/moderation/cases/${id}`)).reports[0].evidence.services).toMatchObject([
    { title: 'Visa express', pricesMinor: [] },
    { title: 'Couture sur mesure', pricesMinor: [3_000_000, 5_500_000] },
  ]);
  await moderator.post(`/moderation/cases/${id}/decision`, { outcome: 'suspend', version, note: 'Fraude' });
  expect([await titlesFor(market.guest, seller), await titlesFor(seller, seller)]).toEqual([[], ['Couture sur mesure']]);
  expect((await market.guest.send('GET', `/services/${service.id}`)).status).toBe(404);
  await expect(offerService(seller)).rejects.toThrow('shop_suspended');
});
