import { LIMITS } from '@marketplace/contract/limits';
import { EXPENSE, inAWeek, INVOICE, SERVICE } from '../testing/ownedThings';
import { newPhone } from '../testing/people';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
afterEach(() => jest.restoreAllMocks());

const WRITES = {
  profileChangesPerDay: (seller, n) => seller.send('PATCH', '/me', { name: `Vendeuse ${n}` }),
  savedSearchesPerDay: seller => seller.send('POST', '/me/searches', { query: 'q=robe' }),
  blocksPerDay: async seller => seller.send('PUT', `/me/blocks/${(await market.seller()).shop.id}`),
  repeatsPerDay: async seller =>
    seller.send('POST', '/reports', { targetType: 'shop', targetId: (await market.seller()).shop.id, reason: 'other' }),
  draftsPerDay: seller => seller.send('POST', '/listings', { title: 'Robe' }),
  submissionsPerDay: async seller => seller.send('POST', `/listings/${(await market.draft(seller)).id}/submit`),
  stockChangesPerDay: async seller => seller.send('POST', `/listings/${(await market.publish(seller)).id}/sold`),
  promotionsPerDay: async seller =>
    seller.send('POST', '/promotions', { percent: 10, endsAt: inAWeek(), listingIds: [(await market.publish(seller)).id] }),
  serviceChangesPerDay: seller => seller.send('POST', '/services', SERVICE),
  invoicesPerDay: seller => seller.send('POST', '/invoices', INVOICE),
  ledgerEntriesPerDay: seller => seller.send('POST', '/expenses', EXPENSE),
};

test.each(Object.keys(WRITES))('%s stops one account, names itself, and leaves the others alone', async limit => {
  const [flooder, neighbour] = [await market.seller(), await market.seller()];
  // Setting up a profile was the first change to it.
  jest.replaceProperty(LIMITS, limit, limit === 'profileChangesPerDay' ? 3 : 2);
  for (const n of [1, 2]) expect((await WRITES[limit](flooder, n)).status).toBeLessThan(300);

  expect(await WRITES[limit](flooder, 3)).toMatchObject({ status: 429, body: { code: 'too_many', limit, retryAfter: expect.any(Number) } });
  expect((await WRITES[limit](neighbour, 1)).status).toBeLessThan(300);
});

const COUNTED_BY_RULES = {
  reportsPerUserPerDay: WRITES.repeatsPerDay,
  serviceRequestsPerUserPerDay: async person => {
    const service = await (await market.seller()).post('/services', SERVICE);
    return person.send('POST', '/service-requests', { serviceId: service.id, kind: 'quote', message: 'Une robe pour samedi' });
  },
  shopCodesPerUserPerDay: person => person.send('POST', '/shops/number-code', { phone: newPhone() }),
};

test.each(Object.keys(COUNTED_BY_RULES))('%s does not start afresh with a new account', async limit => {
  jest.replaceProperty(LIMITS, limit, 1);
  const first = await market.buyer();
  expect((await COUNTED_BY_RULES[limit](first)).status).toBeLessThan(300);
  await first.delete('/me');
  expect((await COUNTED_BY_RULES[limit](await market.buyer({ phone: first.phone }))).status).toBe(429);
});

test('simultaneous writes stop at the limit, and a repeat of one that succeeded still gets its reply', async () => {
  jest.replaceProperty(LIMITS, 'invoicesPerDay', 5);
  const seller = await market.seller();
  const issue = key => seller.send('POST', '/invoices', INVOICE, { 'idempotency-key': key });
  const first = await issue('first');
  await Promise.all(Array.from({ length: 12 }, (_, n) => issue(`key-${n}`)));

  expect((await seller.get('/invoices')).items).toHaveLength(5);
  expect(await issue('first')).toMatchObject({ status: 201, body: { id: first.body.id } });
});

test('a new account on the same number does not start afresh', async () => {
  jest.replaceProperty(LIMITS, 'draftsPerDay', 1);
  const seller = await market.seller();
  await market.draft(seller);
  await seller.delete('/me');
  const again = await market.seller({ phone: seller.phone });
  expect((await again.send('POST', '/listings', {})).body.limit).toBe('draftsPerDay');
});
