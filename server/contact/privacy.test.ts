import { API } from '@marketplace/contract/api/index';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const NUMBERS = { signIn: '+243817654321', callPhone: '+243997654322', whatsappPhone: '+243847654323' };
const PAGES = ['/', '/browse/fashion', '/item/:ref', '/shop/:id', '/sitemap.xml', '/robots.txt', '/openapi.json'];
const QUERY = 'q=robe&title=robe&city=kinshasa';

test('no reply but the contact calls holds a seller’s number, and none holds the sign-in number', async () => {
  const { signIn, ...numbers } = NUMBERS;
  const seller = await market.seller({ phone: signIn });
  for (const phone of Object.values(numbers)) await seller.post('/shops/number-code', { phone });
  await seller.patch(`/shops/${seller.shop.id}`, { ...numbers, callPhoneCode: '123456', whatsappPhoneCode: '123456' });
  const item = await market.publish(seller, { oldPriceMinor: 3_000_000 });
  await market.publish(seller);
  const buyer = await market.buyer();

  // From the API table, so that a call added later is checked too.
  const reads = Object.keys(API).flatMap(call => (call.startsWith('GET ') ? call.slice(4) : []));
  const holding = new Set();
  for (const pattern of [...reads, ...PAGES]) {
    const address = pattern
      .replace(/(?<=^\/shops?\/):id/, seller.shop.id)
      .replace(':key/:size', `${seller.photo.key}/thumb`)
      .replace(/:\w+/g, item.id);
    for (const person of [market.guest, buyer]) {
      const { status, body, headers } = await person.send('GET', PAGES.includes(pattern) ? address : `${address}?${QUERY}`);
      expect([pattern, status < 500]).toEqual([pattern, true]);
      const reply = JSON.stringify([body, [...headers]]).replace(/[\s.-]|%20/g, '');
      expect(reply).not.toContain(signIn.slice(4));
      if (Object.values(numbers).some(phone => reply.includes(phone.slice(4)))) holding.add(pattern);
    }
  }
  expect([...holding].sort()).toEqual([
    '/item/:ref/call',
    '/item/:ref/whatsapp',
    '/listings/:id/contact',
    '/shop/:id/call',
    '/shop/:id/whatsapp',
    '/shops/:id/contact',
  ]);
});
