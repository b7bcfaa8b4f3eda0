import { newPhone } from '../testing/people';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const cachingOf = async (person, ...request) => (await person.send(...request)).headers.get('cache-control');

test('a device may store what a guest reads, and nothing that an account reads or that holds a token', async () => {
  const seller = await market.seller();
  const { id } = await market.publish(seller);
  for (const path of ['/feed', '/search?q=robe', `/listings/${id}`]) {
    // The second time, a list comes from the server's own cache.
    for (let time = 0; time < 2; time++) {
      expect([await cachingOf(market.guest, 'GET', path), await cachingOf(seller, 'GET', path)]).toEqual(['private, no-cache', 'no-store']);
    }
  }
  for (const path of ['/me', '/orders', '/invoices', '/me/notices']) expect(await cachingOf(seller, 'GET', path)).toBe('no-store');

  const { phone } = await market.guest.post('/auth/otp/request', { phone: newPhone() });
  expect(await cachingOf(market.guest, 'POST', '/auth/otp/verify', { phone, code: '123456' })).toBe('no-store');
});
