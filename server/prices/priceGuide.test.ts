import { titleModel } from '@marketplace/contract/catalogue/titleModel';
import { farFromUsual } from '@marketplace/contract/listings/usualPrice';
import { reportAndDecide } from '../testing/reportScenes';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const guideOf = (listing, person = market.guest) => person.get(`/listings/${listing.id}/price-guide`);
const phone = (title, dollars, fields = {}) => ({
  title,
  category: 'phones',
  condition: 'used',
  currency: 'USD',
  priceMinor: dollars * 100,
  ...fields,
});
const sellers = count => Promise.all(Array.from({ length: count }, () => market.seller()));

test.each([
  ['iPhone 15 Pro Max 256 Go', 'iphone 15 pro max'],
  ['Vends IPHONE15 promax', 'iphone 15 pro max'],
  ['Samsung Galaxy A15 128Go 4G', 'a 15'],
  ['Samsung S23+ 8+256', 's 23 plus'],
  ['Tecno Spark 20C', 'spark 20 c'],
  ['iPhone XR 64 Go', 'iphone xr'],
  ['HP EliteBook 840 G5 Core i5', 'elitebook 840'],
  ['Tecno 128 Go RAM 8', undefined],
  ['Ordinateur Core i7 16 Go 15 pouces', undefined],
])('the model of "%s" is %s', (title, model) => expect(titleModel('phones', title)).toBe(model));

test('a guide needs five comparable listings from three shops, and never counts the listing itself', async () => {
  const [a, b, c] = await sellers(3);
  const own = await market.publish(a, phone('Tecno Spark 20', 10));
  for (const [seller, dollars] of [
    [a, 90],
    [a, 100],
    [b, 100],
    [b, 110],
  ])
    await market.publish(seller, phone('Tecno Spark 20', dollars));
  expect(await guideOf(own)).toEqual({ count: 4 });
  await market.publish(b, phone('Tecno Spark 20', 110));
  expect(await guideOf(own)).toEqual({ count: 5 });

  await market.publish(c, phone('TECNO SPARK20 propre', 120));
  const guide = await guideOf(own);
  expect(guide).toMatchObject({ count: 6, lowMinor: 10_000, typicalMinor: 11_000, highMinor: 12_000, currency: 'USD' });
  expect(await a.get(`/suggestions/price?title=spark 20&category=phones&condition=used&currency=USD&except=${own.id}`)).toEqual(guide);
  const dollarsSeenBy = async person => (await person.get(`/listings/${own.id}/comparables`)).items.map(card => card.priceMinor / 100);
  expect(await dollarsSeenBy(market.guest)).toEqual([90, 100, 100, 110, 110, 120]);
  await a.put(`/me/blocks/${b.shop.id}`);
  expect(await dollarsSeenBy(a)).toEqual([90, 100, 120]);

  await reportAndDecide(market, c.shop, 'suspend', 'Arnaque');
  expect(await guideOf(own)).toEqual({ count: 5 });
});

test('siblings, accessories, other memory and another condition are not comparable, and one shop cannot set the price', async () => {
  const [flooder, ...others] = await sellers(5);
  for (const seller of others) await market.publish(seller, phone('iPhone 13 128 Go', 400));
  for (let copy = 0; copy < 6; copy++) await market.publish(flooder, phone('iPhone 13', 50));
  await market.publish(flooder, phone('iPhone 13 Pro 128 Go', 600));
  await market.publish(flooder, phone('Coque iPhone 13', 5));
  await market.publish(flooder, phone('iPhone 13 512 Go', 550));
  await market.publish(flooder, phone('iPhone 13 128 Go', 650, { condition: 'new' }));

  const draft = await market.draft(flooder, phone('Apple iphone 13', 90, { attributes: { storage: 128 } }));
  const guide = await guideOf(draft, flooder);
  expect(guide).toMatchObject({ count: 10, lowMinor: 40_000, typicalMinor: 40_000, highMinor: 40_000 });
  expect([9000, 30_000, 400_000].map(price => farFromUsual(price, guide))).toEqual(['below', undefined, 'above']);
});

test('goods without a model are compared by kind and leading attributes, across currencies', async () => {
  const wax = (lengthYards, fields) => ({
    title: 'Beau pagne',
    category: 'wax',
    kind: 'wax_print',
    attributes: { lengthYards },
    ...fields,
  });
  const all = await sellers(5);
  for (const seller of all) await market.publish(seller, wax(6, { currency: 'USD', priceMinor: 2001 }));
  await market.publish(all[0], wax(12, { priceMinor: 12_000_000 }));
  const own = await market.publish(all[0], wax(6, { priceMinor: 5_000_000 }));
  await (await market.moderator()).put('/moderation/exchange-rate', { cdfPerUsd: 2250 });
  expect(await guideOf(own)).toMatchObject({ count: 5, typicalMinor: 4_500_000, currency: 'CDF' });
});

test('a fridge filed under appliances is compared with fridges alone, and a bare "appliance" with nothing', async () => {
  const appliance = (title, dollars) => ({ title, category: 'home', kind: 'appliance', currency: 'USD', priceMinor: dollars * 100 });
  const all = await sellers(5);
  for (const seller of all)
    for (const fields of [appliance('Frigo Hisense', 300), appliance('Ventilateur', 20)]) await market.publish(seller, fields);
  expect(await guideOf(await market.publish(all[0], appliance('Réfrigérateur', 280)))).toMatchObject({ count: 5, typicalMinor: 30_000 });
  expect(await guideOf(await market.publish(all[0], appliance('Très pratique', 280)))).toEqual({ count: 0 });
});
