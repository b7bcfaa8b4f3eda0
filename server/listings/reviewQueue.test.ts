import { LIMITS } from '@marketplace/contract/limits';
import { everyItem } from '../testing/reportScenes';
import { serverForTests } from '../testing/testServer';

const market = serverForTests();
afterEach(() => jest.restoreAllMocks());

const queue = async () => (await everyItem(await market.moderator(), '/moderation/listings')).map(({ id }) => id);

test('a seller who comes after a large batch waits behind ten of it, and the batch is all there', async () => {
  const [trader, neighbour] = [await market.seller(), await market.seller()];
  const batch = [];
  while (batch.length < 25) batch.push((await market.submit(trader)).id);
  const { id } = await market.submit(neighbour);

  const first = batch.slice(0, LIMITS.queuePlacesPerHour);
  expect(await queue()).toEqual([...first, id, ...batch.slice(first.length)]);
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
