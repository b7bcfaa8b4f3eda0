import { LIMITS } from '@marketplace/contract/limits';
import { report } from '../testing/reportScenes';
import { serverForTests } from '../testing/testServer';
import { applyStandingApproval } from './standingApproval';

const market = serverForTests();
let seller, moderator;
beforeAll(async () => ([seller, moderator] = [await market.seller(), await market.moderator()]));
afterEach(async () => {
  jest.restoreAllMocks();
  await moderator.put('/moderation/standing-approval', { percent: null });
  await seller.post('/me/listings/deletions', { ids: (await seller.get('/me/listings/ids')).ids });
});

const publish = () => market.publish(seller, { priceMinor: 2_000_000 });
const edit = ({ id }, change) => seller.patch(`/listings/${id}`, change);
const idsAt = async path => (await moderator.get(path)).items.map(({ id }) => id);
async function stateAfter(listing, change) {
  await edit(listing, change);
  await applyStandingApproval(market.ctx);
  return (await seller.get(`/listings/${listing.id}`)).state;
}

test('a shop’s edits go ahead of new listings, up to the limit', async () => {
  jest.replaceProperty(LIMITS, 'editsAheadPerShop', 2);
  const [first, second, third, repriced] = await Promise.all([1, 2, 3, 4].map(publish));
  const fresh = await market.submit(seller);
  await edit(repriced, { priceMinor: 100_000 });
  for (const listing of [first, second, third]) await edit(listing, { title: 'Robe verte' });
  expect(await idsAt('/moderation/listings?priceEdits=false')).toEqual([first.id, second.id, fresh.id, third.id]);
  expect(await idsAt('/moderation/listings')).toContain(repriced.id);
  expect(await moderator.get('/moderation/waiting')).toMatchObject({ listings: 5, prices: 1 });
});

test('price edits are one list, approved together as they were seen, with one notice', async () => {
  const all = await Promise.all([1, 2, 3, 4, 5].map(publish));
  for (const listing of all) await edit(listing, { priceMinor: 1_500_000 });
  const { items } = await moderator.get('/moderation/price-edits');
  expect(items).toMatchObject(Array(5).fill({ before: { priceMinor: 2_000_000 }, after: { priceMinor: 1_500_000 } }));
  await edit(all[0], { priceMinor: 100_000 });
  await edit(all[1], { description: 'Ajouté en douce' });
  await edit(all[2], { currency: 'USD', priceMinor: 1_500_000 });

  const { done } = await moderator.post('/moderation/price-edits/approvals', { items });
  expect(done.map(({ id }) => id).sort()).toEqual([all[3].id, all[4].id].sort());
  expect((await market.guest.get(`/listings/${all[3].id}`)).priceMinor).toBe(1_500_000);
  expect(await idsAt('/moderation/price-edits')).toEqual([all[0].id]);
  expect((await seller.get('/me/notices')).items[0].event).toEqual({ type: 'prices.approved', count: 2 });
});

test('the standing approval is off until a moderator sets it', async () => {
  expect(await stateAfter(await publish(), { priceMinor: 1_990_000 })).toBe('pending');
});

describe('with a standing approval of 10%', () => {
  beforeEach(() => moderator.put('/moderation/standing-approval', { percent: 10 }));

  test('a submission is approved with nobody asking, is logged as such, and can be taken back for good', async () => {
    const listing = await publish();
    const { socket, next } = await market.listen(seller);
    await edit(listing, { priceMinor: 1_800_000 });
    await next('prices.approved');
    socket.close();
    expect((await market.guest.get(`/listings/${listing.id}`)).priceMinor).toBe(1_800_000);
    const [logged] = (await moderator.get('/moderation/decisions')).items;
    expect(logged).toMatchObject({ action: 'standing_approval', targetId: listing.id, moderator: { id: moderator.id } });

    await moderator.post(`/moderation/decisions/${logged.id}/reversal`, { note: 'Prix douteux' });
    expect(await stateAfter(listing, { priceMinor: 1_900_000 })).toBe('pending');
  });

  test('small steps do not add up past the bound, until a moderator has seen the price', async () => {
    const listing = await publish();
    expect(await stateAfter(listing, { priceMinor: 1_850_000 })).toBe('live');
    expect(await stateAfter(listing, { priceMinor: 1_750_000 })).toBe('pending');
    await market.approve(await seller.get(`/listings/${listing.id}`));
    expect(await stateAfter(listing, { priceMinor: 1_650_000, oldPriceMinor: 1_750_000 })).toBe('live');
  });

  test.each([
    ['an inflated old price', { oldPriceMinor: 9_000_000 }],
    ['a new title', { title: 'Robe verte' }],
    ['a new delivery fee', { deliveryMode: 'paid', deliveryFeeMinor: 500_000 }],
  ])('an edit with %s waits', async (_, change) => {
    expect(await stateAfter(await publish(), { priceMinor: 1_900_000, ...change })).toBe('pending');
  });

  test('so does one that answers a correction', async () => {
    const { id, version } = await edit(await publish(), { priceMinor: 100_000 });
    await moderator.post(`/moderation/listings/${id}/decision`, { decision: 'needs_fix', version, note: 'Photo floue' });
    await edit({ id }, { priceMinor: 1_900_000 });
    await seller.post(`/listings/${id}/submit`);
    expect(await stateAfter({ id }, { priceMinor: 1_950_000 })).toBe('pending');
  });

  test('and one with an open case, which the list shows as flagged', async () => {
    const listing = await publish();
    await report(await market.buyer(), listing);
    expect(await stateAfter(listing, { priceMinor: 1_900_000 })).toBe('pending');
    expect((await moderator.get('/moderation/price-edits')).items).toMatchObject([{ flagged: true }]);
  });
});
