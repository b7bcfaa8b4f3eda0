import { sql } from 'drizzle-orm';
import { eventually } from '../testing/commandLine';
import { placeOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
const overview = async () => (await market.moderator()).get('/overview');

test('counts each day’s people, listings, contacts, orders, reports and texts, and the wait for review', async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const listing = await market.publish(seller, { stock: 5 });
  await buyer.post(`/listings/${listing.id}/taps`, { channel: 'call' });
  await placeOrder(buyer, [listing]);
  await buyer.post('/reports', { targetType: 'listing', targetId: listing.id, reason: 'scam' });
  await market.ctx.db.execute(sql`update revisions set submitted_at = approved_at - interval '90 minutes' where approved_at is not null`);
  // Half past midnight in Kinshasa.
  const night = new Date(new Date().setUTCHours(23, 30) - 5 * 86_400_000);
  await market.ctx.db.execute(sql`update users set created_at = ${night.toISOString()} where id = ${seller.id}`);

  const { days, missingSettings } = await overview();
  const total = name => days.reduce((sum, { counts }) => sum + counts[name], 0);
  expect(['people', 'listings', 'contacts', 'orders', 'reports', 'texts'].map(total)).toEqual([3, 1, 1, 1, 1, 3]);
  expect(days.flatMap(({ waitMinutes }) => waitMinutes ?? [])).toEqual([90]);
  expect(days.find(({ day }) => day === new Date(+night + 3_600_000).toISOString().slice(0, 10)).counts.people).toBe(1);
  expect(days.map(({ day }) => day)).toEqual(
    days
      .map(({ day }) => day)
      .sort()
      .reverse()
  );
  expect([days.length, missingSettings.includes('OWNER_NAME')]).toEqual([30, true]);
});

test('lists the searches that found nothing, once for each address, and none that is half typed, holds a number or that a filter emptied', async () => {
  await market.publish(await market.seller(), { title: 'Robe verte' });
  const search = (query, address) => market.guest.get(`/search?${new URLSearchParams(query)}`, undefined, { 'x-forwarded-for': address });
  for (const q of ['robe', '081 234 56 78', 'zoe@example.cd']) await search({ q }, '192.0.2.1');
  await search({ q: 'robe', category: 'phones' }, '192.0.2.1');
  for (const [q, host] of [
    ['Tracteur ', 1],
    ['tracteur', 1],
    ['tracteur', 2],
    ['tracteur', 3],
    ['pirog', 1],
    ['pirogue', 1],
  ])
    await search({ q }, `192.0.2.${host}`);

  const counted = sql`select sum(count)::int as total from daily_counts where name = 'emptySearches'`;
  await eventually(async () => (await market.ctx.db.execute(counted)).rows[0].total >= 5);
  expect((await overview()).emptySearches).toEqual([
    { words: 'tracteur', count: 3 },
    { words: 'pirogue', count: 1 },
  ]);
});
