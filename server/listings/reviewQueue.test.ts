import { LIMITS } from '@marketplace/contract/limits';
import { everyItem } from '../testing/reportScenes';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
afterEach(() => jest.restoreAllMocks());

const queue = async () => (await everyItem(await market.moderator(), '/moderation/listings')).map(({ id }) => id);

test('shops take turns, also once the first have been decided', async () => {
  const [trader, rival, neighbour] = [await market.seller(), await market.seller(), await market.seller()];
  const submit = async (seller, count) => {
    const batch = [];
    while (batch.length < count) batch.push(await market.submit(seller));
    return batch;
  };
  const [a, b] = [await submit(trader, 4), await submit(rival, 3)];
  expect(await queue()).toEqual([a[0], b[0], a[1], b[1], a[2], b[2], a[3]].map(({ id }) => id));

  for (const listing of [a[0], b[0]]) await market.approve(listing);
  const [late] = await submit(neighbour, 1);
  expect(await queue()).toEqual([a[1], b[1], late, a[2], b[2], a[3]].map(({ id }) => id));
});

test('a shop’s new listings stop at the limit, even sent at once, until one is decided; its edits go on', async () => {
  jest.replaceProperty(LIMITS, 'newListingsAwaitingReview', 3);
  const seller = await market.seller();
  const live = await market.publish(seller);
  const drafts = await Promise.all(Array.from({ length: 8 }, () => market.draft(seller)));
  const submit = ({ id }) => seller.send('POST', `/listings/${id}/submit`);
  const replies = await Promise.all(drafts.map(submit));
  expect(replies.map(({ body }) => body.code ?? body.state).sort()).toEqual([
    ...Array(3).fill('pending'),
    ...Array(5).fill('review_queue_full'),
  ]);

  const waiting = replies.find(({ status }) => status === 200).body;
  const kept = drafts[replies.findIndex(({ status }) => status === 429)];
  expect((await seller.patch(`/listings/${live.id}`, { priceMinor: 100_000 })).state).toBe('pending');
  await market.approve(await seller.patch(`/listings/${waiting.id}`, { title: 'Robe bleue' }));
  expect((await submit(kept)).body).toMatchObject({ state: 'pending', title: 'Robe rouge' });
});

test('the limits leave room for a trader’s first day, twice over', () => {
  const [listings, photos] = [100, 800];
  expect(Math.min(LIMITS.newListingsAwaitingReview, LIMITS.draftsPerDay, LIMITS.submissionsPerDay)).toBeGreaterThanOrEqual(2 * listings);
  expect(Math.min(LIMITS.photosBeforeApproval, LIMITS.photosPerUserPerDay)).toBeGreaterThanOrEqual(2 * photos);
});
