import { eq } from 'drizzle-orm';
import { users } from '../db/tables/accounts';
import { daysAgo } from '../db/times';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const hours = { days: [1, 6], opens: '08:00', closes: '17:30' };

test('a shop describes itself, keeps that through other changes, and can clear it', async () => {
  const seller = await market.seller({
    stall: ' Marché  Gambela ',
    description: '<b>Wax</b> en gros',
    hours: { ...hours, days: [6, 1, 6] },
  });
  const path = `/shops/${seller.shop.id}`;
  expect(await seller.patch(path, { name: 'Autre nom' })).toMatchObject({
    stall: 'Marché Gambela',
    description: '<b>Wax</b> en gros',
    hours,
  });
  expect((await market.guest.send('GET', `/shop/${seller.shop.id}`)).body).not.toContain('<b>Wax');
  expect(await seller.patch(path, { stall: '', hours: null })).toMatchObject({ stall: '', hours: null });
});

test('unconfirmed numbers and impossible hours are refused', async () => {
  const seller = await market.seller();
  const problems = async change => (await seller.send('PATCH', `/shops/${seller.shop.id}`, change)).body.fields;
  expect(await problems({ description: 'Payez au O81 234 56 78', stall: '+243991234567' })).toEqual({
    description: 'holds_number',
    stall: 'holds_number',
  });
  expect(await problems({ description: 'Pagnes à 25 000, 080 234 56 75, Gombe' })).toEqual({ description: 'holds_number' });
  for (const description of [
    'Pointures 38, 39, 40, 41, 42, 43',
    'Pagnes à 25 000, 30 000, 80 000, 90 000 FC',
    'Tailles 80, 85, 90, 95, 100, 105',
    'Ouvert 08:00-12:00, 14:00-18:00',
  ])
    expect([description, await problems({ description })]).toEqual([description, undefined]);
  expect(await problems({ hours: { ...hours, days: [], opens: '25:00' } })).toEqual({ 'hours.days': 'required', 'hours.opens': 'invalid' });
});

test('when the seller was last active is told roughly, and renewed with their session', async () => {
  const seller = await market.seller();
  const lastActive = async () => (await market.guest.get(`/shops/${seller.shop.id}`)).lastActive;
  for (const [period, days] of Object.entries({ week: 2, month: 10, earlier: 40 })) {
    await market.ctx.db
      .update(users)
      .set({ activeAt: daysAgo(days) })
      .where(eq(users.id, seller.id));
    expect(await lastActive()).toBe(period);
  }
  await market.guest.post('/auth/refresh', { refreshToken: seller.refreshToken });
  expect(await lastActive()).toBe('day');
});

test('a shop’s goods are searched as typed, and by category', async () => {
  const seller = await market.seller();
  const dress = await market.publish(seller, { title: 'Robe d’été brodée' });
  const phone = await market.publish(seller, { title: 'Tecno Spark', category: 'phones' });
  await market.publish(await market.seller(), { title: 'Robe brodée' });
  await market.submit(seller, { title: 'Robe en attente', category: 'wax' });
  const found = async query =>
    (await market.guest.get(`/shops/${seller.shop.id}/listings?${new URLSearchParams(query)}`)).items.map(({ id }) => id);

  for (const q of [' ROBES  ete', 'robe brod', dress.id.toLowerCase()]) expect(await found({ q })).toEqual([dress.id]);
  expect(await found({ category: 'phones' })).toEqual([phone.id]);
  for (const query of [{ q: 'robe', category: 'phones' }, { q: '🙂' }, { q: "'&|" }]) expect(await found(query)).toEqual([]);
  expect((await market.guest.get(`/shops/${seller.shop.id}/categories`)).items).toMatchObject([
    { category: 'fashion', count: 1 },
    { category: 'phones', count: 1 },
  ]);
});

test('a block is found from the link of an item, and undoing it restores only a follow that it ended', async () => {
  const [seller, follower, passer] = [await market.seller(), await market.buyer(), await market.buyer()];
  const [item, draft, { id }] = [await market.publish(seller), await market.draft(seller), seller.shop];
  await follower.put(`/me/follows/${id}`);
  for (const person of [follower, follower, passer]) await person.put(`/me/blocks/${id}`);
  expect((await passer.get(`/me/blocks?listingId=${item.id}`)).items).toMatchObject([{ id }]);
  expect((await passer.get(`/me/blocks?listingId=${draft.id}`)).items).toEqual([]);

  for (const person of [follower, passer]) await person.delete(`/me/blocks/${id}`);
  expect([(await follower.get('/me/saved')).shopIds, (await passer.get('/me/saved')).shopIds]).toEqual([[id], []]);
  expect((await market.guest.get(`/shops/${id}`)).followerCount).toBe(1);
});
