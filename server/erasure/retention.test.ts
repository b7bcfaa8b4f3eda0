import { LIMITS } from '@marketplace/contract/limits';
import { eq, sql } from 'drizzle-orm';
import { revisions } from '../db/tables/listings';
import { devices, notices } from '../db/tables/notices';
import { daysAgo } from '../db/times';
import { decide, report } from '../testing/reportScenes';
import { placeOrder } from '../testing/shopping';
import { serverForTests } from '../testing/testServer';
import { clearOldNotices } from './oldNotices';
import { clearSupersededRevisions } from './supersededRevisions';

const market = serverForTests();

test('a notice goes once it is old, and an unread one much later', async () => {
  const seller = await market.seller();
  await market.publish(seller, { title: 'Lue' });
  await seller.post('/me/notices/read', { upTo: (await seller.get('/me/notices')).items[0].id });
  await market.publish(seller, { title: 'Non lue' });
  async function leftAfter(days) {
    await market.ctx.db.update(notices).set({ createdAt: daysAgo(days) });
    await clearOldNotices(market.ctx);
    return (await seller.get('/me/notices')).items.map(({ event }) => event.title).sort();
  }

  expect(await leftAfter(LIMITS.readNoticeDays - 1)).toEqual(['Lue', 'Non lue']);
  expect(await leftAfter(LIMITS.readNoticeDays + 1)).toEqual(['Non lue']);
  expect(await leftAfter(LIMITS.unreadNoticeDays + 1)).toEqual([]);
});

test('an account keeps its latest push tokens only', async () => {
  const buyer = await market.buyer();
  for (let n = 0; n <= LIMITS.devicesPerUser; n++) await buyer.post('/devices', { pushToken: `token-${n}`, platform: 'android' });
  const kept = (await market.ctx.db.select().from(devices)).map(({ pushToken }) => pushToken);
  expect(kept).toHaveLength(LIMITS.devicesPerUser);
  expect(kept).not.toContain('token-0');
});

describe('revisions', () => {
  async function leftAfter({ id }, days) {
    const { db } = market.ctx;
    const earlier = column => sql`${column} - make_interval(days => ${days})`;
    const isOfListing = eq(revisions.listingId, id);
    await db
      .update(revisions)
      .set({ submittedAt: earlier(revisions.submittedAt), approvedAt: earlier(revisions.approvedAt) })
      .where(isOfListing);
    await clearSupersededRevisions(market.ctx);
    return (await db.select().from(revisions).where(isOfListing).orderBy(revisions.version)).map(({ content }) => content.title);
  }

  test('go when nothing needs them: discarded ones first, then those never shown, then those shown long ago', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const item = await market.publish(seller, { title: 'Commandée', stock: 5 });
    const edit = title => seller.patch(`/listings/${item.id}`, { title });
    const save = title => seller.put(`/listings/${item.id}/draft`, { title });
    await placeOrder(buyer, [item]);
    await market.approve(await edit('Vue'));
    await save('Abandonnée');
    await seller.delete(`/listings/${item.id}/draft`);
    await edit('Jamais vue');
    await market.approve(await edit('Publiée'));
    await edit('Soumise');
    await save('Brouillon');

    const current = ['Publiée', 'Soumise', 'Brouillon'];
    expect(await leftAfter(item, 0)).toEqual(['Commandée', 'Vue', 'Jamais vue', ...current]);
    expect(await leftAfter(item, LIMITS.unseenRevisionDays + 1)).toEqual(['Commandée', 'Vue', ...current]);
    expect(await leftAfter(item, LIMITS.evidenceDays)).toEqual(['Commandée', ...current]);
  });

  test('stay while a case is open, and a version number is never used again', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const item = await market.publish(seller, { title: 'Première' });
    await report(buyer, item);
    await market.approve(await seller.patch(`/listings/${item.id}`, { title: 'Seconde' }));
    const discarded = await seller.put(`/listings/${item.id}/draft`, { title: 'Abandonnée' });
    await seller.delete(`/listings/${item.id}/draft`);
    expect(await leftAfter(item, LIMITS.evidenceDays + 1)).toEqual(['Première', 'Seconde', 'Abandonnée']);

    await decide(market, item, 'dismiss');
    expect(await leftAfter(item, 0)).toEqual(['Seconde', 'Abandonnée']);
    expect((await seller.put(`/listings/${item.id}/draft`, { title: 'Troisième' })).version).toBe(discarded.version + 1);
  });

  test('one stays if it alone keeps a deleted listing’s photo closed', async () => {
    const seller = await market.seller();
    const item = await market.publish(seller, { title: 'Première' });
    await market.approve(await seller.patch(`/listings/${item.id}`, { title: 'Même photo' }));
    await market.approve(await seller.patch(`/listings/${item.id}`, { title: 'Autre photo', photos: [await seller.upload()] }));
    await seller.delete(`/listings/${item.id}`);
    expect(await leftAfter(item, LIMITS.evidenceDays + 1)).toEqual(['Même photo', 'Autre photo']);
    expect((await market.guest.send('GET', `/media/${seller.photo.key}/full`)).status).toBe(404);
  });

  test('a report that names one that has gone is about the listing as it stands', async () => {
    const [seller, buyer] = [await market.seller(), await market.buyer()];
    const item = await market.publish(seller, { title: 'Première' });
    await market.approve(await seller.patch(`/listings/${item.id}`, { title: 'Seconde' }));
    await leftAfter(item, LIMITS.evidenceDays + 1);
    expect((await report(buyer, item, { version: item.version })).title).toBe('Seconde');
  });
});
